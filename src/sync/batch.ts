import { MAX_PUSH_BYTES } from '@bakinama/core/limits';
import type { Op } from '@bakinama/core/protocol';
import { isNotNull } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';

import { pendingOps } from '@/data/schema/local';
import type { Db, Tx } from '@/data/store/store';

import { actionsOf, isOneOf, rowsNeededBy } from './queue';

/** In characters of payload. One takes three bytes at most, which leaves room for the rest. */
export const MAX_BATCH_LENGTH = MAX_PUSH_BYTES / 4;

export interface Queued {
  seq: number;
  actionId: string;
  length: number;
  op: Op;
}

/** Whole actions, oldest first. */
export type Batch = Queued[][];

/** The rows of refused and waiting actions, each with the place of the first op that holds it. */
export type HeldRows = Map<unknown, number>;

export function holdRows(held: HeldRows, action: Queued[]): void {
  for (const { seq, op } of action) {
    held.set(op.payload.id, Math.min(seq, held.get(op.payload.id) ?? seq));
  }
}

export function mustWait(held: HeldRows, action: Queued[]): boolean {
  return (
    held.size > 0 &&
    action.some(({ seq, op }) => rowsNeededBy(op).some((id) => (held.get(id) ?? seq) < seq))
  );
}

type Columns = [number, string, string, Op['table'], Op['op'], string, number];

/** In plain SQL, because Drizzle's mapping would take as long as all the rest of a push. */
async function readFreeOps(db: Db, count: number): Promise<Queued[]> {
  const rows = await db.connection.query(
    `SELECT seq, actionId, id, "table", op, payload, updatedAt
     FROM PendingOp WHERE hold IS NULL ORDER BY seq LIMIT ?`,
    [count],
  );
  return (rows as Columns[]).map(([seq, actionId, id, table, op, json, updatedAt]) => ({
    seq,
    actionId,
    length: json.length,
    op: { id, table, op, payload: JSON.parse(json) as Op['payload'], updatedAt },
  }));
}

/** The oldest whole actions with at most `size` ops together, or else just the first. */
async function readFreeActions(db: Db, size: number): Promise<Batch> {
  const ops = await readFreeOps(db, size + 1);
  const actions = actionsOf(ops);
  if (ops.length <= size) return actions;
  if (actions.length > 1) return actions.slice(0, -1);
  return (await readFreeActions(db, size * 4)).slice(0, 1);
}

async function readHeldRows(db: Db): Promise<HeldRows> {
  const ops = await db
    .select({ rowId: pendingOps.rowId, seq: pendingOps.seq })
    .from(pendingOps)
    .where(isNotNull(pendingOps.hold));
  const newestFirst = ops.sort((a, b) => b.seq - a.seq);
  return new Map(newestFirst.map(({ rowId, seq }) => [rowId, seq]));
}

/** The next actions to push. Those that must wait are marked, so that no batch reads them again. */
export async function takeBatch(tx: Tx, size: number): Promise<Batch> {
  const held = await readHeldRows(tx);
  const batch: Batch = [];
  const waiting: Queued[] = [];
  let length = 0;
  for (const action of await readFreeActions(tx, size)) {
    if (mustWait(held, action)) {
      holdRows(held, action);
      waiting.push(...action);
      continue;
    }
    length += sumBy(action, (queued) => queued.length);
    if (batch.length > 0 && length > MAX_BATCH_LENGTH) break;
    batch.push(action);
  }
  if (waiting.length === 0) return batch;
  await tx.update(pendingOps).set({ hold: 'waiting' }).where(isOneOf(waiting));
  return batch.length > 0 ? batch : takeBatch(tx, size);
}
