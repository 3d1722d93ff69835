import type { Catalog } from '../catalog';

export const cash = {} as const satisfies Catalog;
