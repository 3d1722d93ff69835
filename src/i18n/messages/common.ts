import type { Catalog } from '../catalog';

export const common = {} as const satisfies Catalog;
