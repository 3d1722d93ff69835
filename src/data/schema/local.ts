import type { Row } from '@bakinama/core/merge';
import type { Op } from '@bakinama/core/protocol';
import type { TableName } from '@bakinama/core/records';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Writes that the server has not acknowledged, oldest first. */
export const pendingOps = sqliteTable('PendingOp', {
  seq: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull(),
  actionId: text().notNull(),
  table: text().$type<TableName>().notNull(),
  rowId: text().notNull(),
  op: text().$type<Op['op']>().notNull(),
  payload: text({ mode: 'json' }).$type<Op['payload']>().notNull(),
  updatedAt: integer().notNull(),
  /** The row as it stood before this op; null for a create. */
  before: text({ mode: 'json' }).$type<Row>(),
  createdAt: integer().notNull(),
  tries: integer().notNull().default(0),
});

/** The account's values that never leave this phone: cursor, drafts, the open shop. */
export const localValues = sqliteTable('LocalValue', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});

export type PendingOp = typeof pendingOps.$inferSelect;
