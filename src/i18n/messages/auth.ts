import type { Catalog } from '../catalog';

export const auth = {} as const satisfies Catalog;
