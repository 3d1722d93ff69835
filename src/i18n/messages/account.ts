import type { Catalog } from '../catalog';

export const account = {} as const satisfies Catalog;
