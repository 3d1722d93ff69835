import type { Catalog } from '../catalog';

export const contacts = {} as const satisfies Catalog;
