import type { Catalog } from '../catalog';

export const dues = {} as const satisfies Catalog;
