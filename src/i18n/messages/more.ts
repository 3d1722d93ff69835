import type { Catalog } from '../catalog';

export const more = {} as const satisfies Catalog;
