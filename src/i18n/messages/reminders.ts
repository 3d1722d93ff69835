import type { Catalog } from '../catalog';

export const reminders = {} as const satisfies Catalog;
