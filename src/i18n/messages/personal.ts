import type { Catalog } from '../catalog';

export const personal = {} as const satisfies Catalog;
