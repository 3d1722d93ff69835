import type { FieldTimes } from '@bakinama/core/merge';
import { integer, text } from 'drizzle-orm/sqlite-core';

export const syncedColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  fieldTimes: text({ mode: 'json' }).$type<FieldTimes>(),
};

/** An instant, and the calendar day that the user saw at it. Periods use `day`. */
export const datedColumns = { date: integer().notNull(), day: text().notNull() };

export function flag() {
  return integer({ mode: 'boolean' });
}
