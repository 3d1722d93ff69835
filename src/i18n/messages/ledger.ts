import type { Catalog } from '../catalog';

export const ledger = {} as const satisfies Catalog;
