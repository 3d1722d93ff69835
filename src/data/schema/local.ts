import type { Row } from '@bakinama/core/merge';
import type { Op } from '@bakinama/core/protocol';
import type { TableName } from '@bakinama/core/records';
import type { Fields } from '@bakinama/core/tables';
import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Writes that the server has not acknowledged, oldest first. */
export const pendingOps = sqliteTable(
  'PendingOp',
  {
    seq: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull(),
    actionId: text().notNull(),
    table: text().$type<TableName>().notNull(),
    rowId: text().notNull(),
    op: text().$type<Op['op']>().notNull(),
    payload: text({ mode: 'json' }).$type<Op['payload']>().notNull(),
    updatedAt: integer().notNull(),
    /** The row without this op and later ones, kept up to date by pulls. Null for a create. */
    before: text({ mode: 'json' }).$type<Row>(),
    createdAt: integer().notNull(),
    tries: integer().notNull().default(0),
    /** Set on every op of an action that was refused, or that waits behind one. */
    hold: text({ enum: ['refused', 'waiting'] }),
    /** Set on the ops that the server named in its refusal. */
    fault: text({ mode: 'json' }).$type<{ reason: string; field?: string }>(),
  },
  (op) => [
    index('PendingOp_row').on(op.rowId),
    index('PendingOp_action').on(op.actionId),
    index('PendingOp_hold').on(op.hold).where(isNotNull(op.hold)),
  ],
);

/** This phone's edits that lost to another phone's, until the user dismisses them. */
export const lostEdits = sqliteTable('LostEdit', {
  /** The id of the op that lost. */
  id: text().primaryKey(),
  table: text().$type<TableName>().notNull(),
  rowId: text().notNull(),
  lost: text({ mode: 'json' }).$type<Fields>().notNull(),
  kept: text({ mode: 'json' }).$type<Fields>().notNull(),
  editedAt: integer().notNull(),
});

/** The photos on this phone that a row has used. One that was only picked is not listed. */
export const photos = sqliteTable(
  'Photo',
  {
    url: text().primaryKey(),
    /** `unsure` follows a repair, until the server has said that it still holds the photo. */
    state: text({ enum: ['unsent', 'unsure', 'refused', 'backedUp'] }).notNull(),
    tries: integer().notNull().default(0),
  },
  (photo) => [index('Photo_queue').on(photo.state, photo.tries)],
);

/** The indexes that a running restore has dropped. */
export const droppedIndexes = sqliteTable('DroppedIndex', {
  name: text().primaryKey(),
  definition: text().notNull(),
});

/** The account's values that never leave this phone: cursor, drafts, the open shop. */
export const localValues = sqliteTable('LocalValue', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});

export type PendingOp = typeof pendingOps.$inferSelect;
export type Photo = typeof photos.$inferSelect;
