import type { Catalog } from '../catalog';

export const backup = {} as const satisfies Catalog;
