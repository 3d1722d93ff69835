import type { Catalog } from '../catalog';

export const books = {} as const satisfies Catalog;
