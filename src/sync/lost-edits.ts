import { mergeRow, wholeRow } from '@bakinama/core/merge';
import type { PushReply } from '@bakinama/core/protocol';
import type { Fields } from '@bakinama/core/tables';
import { desc } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';

import { lostEdits } from '@/data/schema/local';
import type { Db, Store, Topic, Tx } from '@/data/store/store';

import { isAmong, readOpsByRow, writeOf } from './queue';
import { readSubject, type Subject } from './subject';

export interface LostEdit {
  id: string;
  subject: Subject;
  /** What this phone wrote, by field. */
  lost: Fields;
  /** What another phone wrote later in the same fields. */
  kept: Fields;
  editedAt: number;
}

export const lostEditTopics: Topic[] = ['LostEdit'];

/** Call it while the ops are still queued: a field that a later op sets again was not lost. */
export async function recordLostEdits(tx: Tx, conflicts: PushReply['conflicts']): Promise<void> {
  const opsByRow = await readOpsByRow(
    tx,
    conflicts.map(({ row }) => row.id),
  );
  for (const { id, table, row } of conflicts) {
    const ops = opsByRow[row.id] ?? [];
    const op = ops.find((each) => each.id === id);
    // A create conflicts only when it had already arrived, from here or under a derived id.
    if (!op?.before) continue;

    const stored = wholeRow(table, row);
    const laterWrites = ops.filter(({ seq }) => seq > op.seq).map(writeOf);
    const fields = mergeRow(table, stored, writeOf(op)).lost.filter(
      (field) => !laterWrites.some((write) => field in write),
    );
    if (fields.length === 0) continue;
    await tx.insert(lostEdits).values({
      id,
      table,
      rowId: row.id,
      lost: pick(writeOf(op), fields),
      kept: pick(stored, fields),
      editedAt: op.createdAt,
    });
    tx.touch('LostEdit');
  }
}

/** Newest first. */
export async function readLostEdits(db: Db): Promise<LostEdit[]> {
  const edits: LostEdit[] = [];
  const stored = await db.select().from(lostEdits).orderBy(desc(lostEdits.id));
  for (const { table, rowId, ...edit } of stored) {
    const subject = await readSubject(db, table, rowId);
    if (subject) edits.push({ ...edit, subject });
  }
  return edits;
}

export function dismissLostEdits(store: Store, ids: string[]): Promise<void> {
  return store.transact(async (tx) => {
    await tx.delete(lostEdits).where(isAmong(lostEdits.id, ids));
    tx.touch('LostEdit');
  });
}
