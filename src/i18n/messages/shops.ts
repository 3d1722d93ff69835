import type { Catalog } from '../catalog';

export const shops = {} as const satisfies Catalog;
