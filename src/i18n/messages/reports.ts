import type { Catalog } from '../catalog';

export const reports = {} as const satisfies Catalog;
