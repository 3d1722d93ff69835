import type { Catalog } from '../catalog';

export const stock = {} as const satisfies Catalog;
