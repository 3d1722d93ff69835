import type { Catalog } from '../catalog';

export const messages = {} as const satisfies Catalog;
