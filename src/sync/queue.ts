import { mergeRow, wholeRow, type Row } from '@bakinama/core/merge';
import type { Op } from '@bakinama/core/protocol';
import { tableRules } from '@bakinama/core/tables';
import { asc, eq, sql, type Column } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';

import { pendingOps, type PendingOp } from '@/data/schema/local';
import type { Db, Tx } from '@/data/store/store';

/** Takes one parameter however long the list is. */
export function isAmong(column: Column, values: (string | number)[]) {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

export function isOneOf(ops: { seq: number }[]) {
  return isAmong(
    pendingOps.seq,
    ops.map(({ seq }) => seq),
  );
}

/** Splits ops, given oldest first, into their actions. */
export function actionsOf<T extends { actionId: string }>(ops: T[]): T[][] {
  return Object.values(groupBy(ops, ({ actionId }) => actionId));
}

/** The ids of an op's row and of the parents that it points at. */
export function rowsNeededBy({ table, payload }: Op): unknown[] {
  return [payload.id, ...Object.keys(tableRules[table].parents).map((field) => payload[field])];
}

/** The part of a row that an op sets. */
export function writeOf({ table, op, payload, updatedAt }: Op): Row {
  return { ...payload, ...(op === 'delete' && tableRules[table].deletion), updatedAt };
}

/** The queued ops of each of these rows, oldest first. */
export async function readOpsByRow(db: Db, ids: string[]): Promise<Record<string, PendingOp[]>> {
  const ops = await db
    .select()
    .from(pendingOps)
    .where(isAmong(pendingOps.rowId, ids))
    .orderBy(asc(pendingOps.seq));
  return groupBy(ops, ({ rowId }) => rowId);
}

export async function isQueueEmpty(db: Db): Promise<boolean> {
  return !(await db.select({ seq: pendingOps.seq }).from(pendingOps).limit(1).get());
}

/** Lays one row's queued ops over `base`, renews their `before`, and returns the row they make. */
export async function replay(tx: Tx, base: Row | null, ops: PendingOp[]): Promise<Row | null> {
  let row = base;
  for (const op of ops) {
    await tx.update(pendingOps).set({ before: row }).where(eq(pendingOps.seq, op.seq));
    row = row ? mergeRow(op.table, row, writeOf(op)).row : wholeRow(op.table, writeOf(op));
  }
  return row;
}
