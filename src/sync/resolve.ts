import { syncedFields, tableRules, type Fields } from '@bakinama/core/tables';
import { and, eq, notExists, or, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

import { pendingOps, photos, type PendingOp } from '@/data/schema/local';
import { applyChanges } from '@/data/store/rows';
import type { Store, Tx } from '@/data/store/store';

import { isAmong, isOneOf, readOpsByRow, replay } from './queue';
import { dependentsOf, readActionsFromRefusal } from './refusals';
import { loadRow } from './subject';

/** Runs `job` if the action is still refused, then lets the next push see what must still wait. */
function resolve(
  store: Store,
  actionId: string,
  job: (tx: Tx, action: PendingOp[], actions: PendingOp[][]) => Promise<void>,
): Promise<void> {
  return store.transact(async (tx) => {
    const actions = await readActionsFromRefusal(tx);
    const action = actions.find(([op]) => op?.actionId === actionId && op.hold === 'refused');
    if (!action) return;
    await job(tx, action, actions);
    await tx
      .update(pendingOps)
      .set({ hold: null, fault: null })
      .where(or(isOneOf(action), eq(pendingOps.hold, 'waiting')));
    tx.touch('Delivery');
    tx.touch('PendingOp');
  });
}

/** Makes the rows of these ops again from what the server knows and what stays queued. */
async function rebuildRows(tx: Tx, ops: PendingOp[], stays: (op: PendingOp) => boolean) {
  const opsByRow = await readOpsByRow(tx, uniq(ops.map(({ rowId }) => rowId)));
  for (const [first, ...rest] of Object.values(opsByRow)) {
    if (!first) continue;
    const before = await loadRow(tx, first.table, first.rowId);
    const after = await replay(tx, first.before, [first, ...rest].filter(stays));
    await applyChanges(tx, first.table, [{ before, after: after ?? undefined }]);
  }
}

/** The op with the values that its row holds now. A later delete stays an action of its own. */
async function corrected(tx: Tx, op: PendingOp): Promise<PendingOp> {
  const row = await loadRow(tx, op.table, op.rowId);
  const deletion = tableRules[op.table].deletion ?? {};
  const fields = syncedFields[op.table].filter(
    (field) => field in op.payload && !(field in deletion),
  );
  return { ...op, payload: { ...op.payload, ...(row && pick(row, fields)) } };
}

/** An entry's history repeats its values, and would be refused in turn for the same one. */
function correctedHistory(ops: PendingOp[], refused: PendingOp, payload: Fields): PendingOp[] {
  const field = refused.fault?.field;
  if (!field || !(field in refused.payload)) return [];
  const correct = (values: unknown) => {
    const fields = values as Fields;
    return fields[field] === refused.payload[field]
      ? { ...fields, [field]: payload[field] }
      : fields;
  };
  return ops
    .filter((op) => op.table === 'EntryEdit' && op.payload.entryId === refused.rowId)
    .map((op) => {
      const { before, after } = op.payload;
      return { ...op, payload: { ...op.payload, before: correct(before), after: correct(after) } };
    });
}

/** Sends a refused action again, with whatever the user has since corrected in its rows. */
export function resendAction(store: Store, actionId: string): Promise<void> {
  return resolve(store, actionId, async (tx, action, actions) => {
    const own: PendingOp[] = [];
    const history: PendingOp[] = [];
    for (const op of action) {
      const fixed = await corrected(tx, op);
      own.push(fixed);
      history.push(...correctedHistory(actions.flat(), op, fixed.payload));
    }
    const rewritten = [...own, ...history];
    for (const { seq, payload } of rewritten) {
      await tx.update(pendingOps).set({ payload }).where(eq(pendingOps.seq, seq));
    }
    await rebuildRows(tx, rewritten, () => true);
  });
}

async function forgetPhotos(tx: Tx, discarded: PendingOp[]): Promise<void> {
  const urls = discarded.flatMap(({ payload }) => (payload.photoUrl as string | null) ?? []);
  if (urls.length === 0) return;
  const usingRows = sql`(SELECT 1 FROM Contact WHERE photoUrl = ${photos.url}
    UNION ALL SELECT 1 FROM LedgerEntry WHERE photoUrl = ${photos.url})`;
  await tx.delete(photos).where(and(isAmong(photos.url, urls), notExists(usingRows)));
  tx.touch('Photo');
}

/**
 * Undoes a refused action, and the later ones that use a row which it created. Other actions that
 * waited behind it are kept and sent.
 */
export function discardAction(store: Store, actionId: string): Promise<void> {
  return resolve(store, actionId, async (tx, action, actions) => {
    const discarded = [action, ...dependentsOf(actions, action)].flat();
    const gone = new Set(discarded.map(({ seq }) => seq));
    await rebuildRows(tx, discarded, ({ seq }) => !gone.has(seq));
    await tx.delete(pendingOps).where(isOneOf(discarded));
    await forgetPhotos(tx, discarded);
  });
}
