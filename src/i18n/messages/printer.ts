import type { Catalog } from '../catalog';

export const printer = {} as const satisfies Catalog;
