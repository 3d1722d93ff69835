import type { Catalog } from '../catalog';

export const calculator = {} as const satisfies Catalog;
