import type { Row } from '@bakinama/core/merge';
import type { Op } from '@bakinama/core/protocol';
import type { TableName } from '@bakinama/core/records';
import { ne } from 'drizzle-orm';

import { refusalOf } from '@/api/errors';
import { photos } from '@/data/schema/local';
import type { Store, Tx } from '@/data/store/store';

import { MAX_BATCH_LENGTH } from './batch';
import type { Link } from './link';
import { pullChanges } from './pull';
import { cursor, isRepairDue } from './stored';
import { forEachAcknowledgedPage } from './table-pages';

async function begin(tx: Tx): Promise<void> {
  await isRepairDue.write(tx, true);
  await cursor.write(tx, 0);
  await tx.update(photos).set({ state: 'unsure' }).where(ne(photos.state, 'unsent'));
  tx.touch('Photo');
}

function uploadOf(store: Store, table: TableName, { updatedAt, fieldTimes, ...payload }: Row): Op {
  return { id: store.newId(), table, op: 'upsert', payload, updatedAt, fieldTimes };
}

/** Leaves out the rows that the server refuses. The next comparison reports them. */
async function pushWhatIsTaken(link: Link, ops: Op[]): Promise<void> {
  if (ops.length === 0) return;
  try {
    await link.push(ops);
  } catch (error) {
    const refused = new Set(refusalOf(error)?.ops?.map(({ id }) => id));
    const rest = ops.filter(({ id }) => !refused.has(id));
    if (rest.length === ops.length) throw error;
    await pushWhatIsTaken(link, rest);
  }
}

async function uploadAllBut(store: Store, link: Link, intact: Set<string>): Promise<void> {
  const batch: Op[] = [];
  let length = 0;
  await forEachAcknowledgedPage(store, async (table, rows) => {
    for (const row of rows.filter(({ id }) => !intact.has(id))) {
      batch.push(uploadOf(store, table, row));
      length += JSON.stringify(row).length;
      if (batch.length < link.batchSize() && length < MAX_BATCH_LENGTH) continue;
      length = 0;
      await pushWhatIsTaken(link, batch.splice(0));
    }
  });
  await pushWhatIsTaken(link, batch);
}

/**
 * Returns the job that pulls everything by the usual merge, then pushes what the server lacks or
 * holds older, with the original times. After a failed call it goes on from where it stopped, and
 * after a kill it starts again.
 */
export function createRepair(store: Store, link: Link): () => Promise<void> {
  let unfinished: Set<string> | undefined;

  return async function repair() {
    if (!unfinished) await store.transact(begin);
    const intact = (unfinished ??= new Set());
    await pullChanges(store, link, (ids) => ids.forEach((id) => intact.add(id)));
    await uploadAllBut(store, link, intact);
    await store.transact(isRepairDue.clear);
    unfinished = undefined;
  };
}
