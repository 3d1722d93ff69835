import type { Catalog } from '../catalog';

export const documents = {} as const satisfies Catalog;
