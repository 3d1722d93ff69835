import type { Catalog } from '../catalog';

export const invoices = {} as const satisfies Catalog;
