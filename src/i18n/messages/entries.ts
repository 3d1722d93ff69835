import type { Catalog } from '../catalog';

export const entries = {} as const satisfies Catalog;
