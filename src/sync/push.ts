import type { PushReply } from '@bakinama/core/protocol';
import { tableNames } from '@bakinama/core/records';
import { eq, sql } from 'drizzle-orm';

import { refusalOf, type Refusal } from '@/api/errors';
import { pendingOps } from '@/data/schema/local';
import type { Store, Tx } from '@/data/store/store';

import { holdRows, mustWait, takeBatch, type Batch, type HeldRows, type Queued } from './batch';
import type { Link } from './link';
import { recordLostEdits } from './lost-edits';
import { isOneOf } from './queue';
import { noteServerTime, receiveRows } from './receive';

/** Any other status says nothing about the ops, so they are retried. */
const REFUSING_STATUSES = [400, 413, 422];
const MISSING_REASONS = ['missingRow', 'missingParent'];

type Fault = NonNullable<Refusal['ops']>[number];

interface Refused {
  action: Queued[];
  faults: Fault[];
}

async function acknowledge(tx: Tx, sent: Queued[], { conflicts }: PushReply): Promise<void> {
  if (conflicts.length > 0) await recordLostEdits(tx, conflicts);
  await tx.delete(pendingOps).where(isOneOf(sent));
  tx.touch('Delivery');
  for (const table of tableNames) {
    const ofTable = conflicts.filter((conflict) => conflict.table === table);
    const latest = new Map(ofTable.map(({ row }) => [row.id, row]));
    if (latest.size > 0) await receiveRows(tx, table, [...latest.values()]);
  }
}

/** The actions at fault, without those that failed only because an earlier one did. */
function refusedIn(batch: Batch, { status, ops: named = [] }: Refusal): Refused[] {
  const faultOf = new Map(named.map((fault) => [fault.id, fault]));
  const held: HeldRows = new Map();
  const refused: Refused[] = [];
  for (const action of batch) {
    const faults = action.flatMap(({ op }) => faultOf.get(op.id) ?? []);
    const waits = mustWait(held, action);
    if (waits || faults.length > 0) holdRows(held, action);
    if (!waits && faults.length > 0) refused.push({ action, faults });
  }
  if (refused.length > 0 || batch.length > 1) return refused;

  const reason = status === 413 ? 'tooLarge' : 'invalid';
  return batch.map((action) => ({
    action,
    faults: action.map(({ op }) => ({ id: op.id, reason })),
  }));
}

async function markRefused(tx: Tx, refused: Refused[]): Promise<void> {
  for (const { action, faults } of refused) {
    for (const { seq, op } of action) {
      const fault = faults.find(({ id }) => id === op.id) ?? null;
      await tx.update(pendingOps).set({ hold: 'refused', fault }).where(eq(pendingOps.seq, seq));
    }
  }
  tx.touch('Delivery');
}

async function countTry(tx: Tx, sent: Queued[]): Promise<void> {
  await tx
    .update(pendingOps)
    .set({ tries: sql`${pendingOps.tries} + 1` })
    .where(isOneOf(sent));
}

/** The phone only builds on rows that it holds, so a server that misses one has lost it. */
function showsLostRows({ faults }: Refused): boolean {
  return faults.every(({ reason }) => MISSING_REASONS.includes(reason));
}

/** Sends every action that is free to go. `repair` gives the server back the rows that it lost. */
export async function pushQueue(store: Store, link: Link, repair: () => Promise<void>) {
  let hasRepaired = false;

  async function answerRefusal(batch: Batch, refusal: Refusal) {
    const refused = refusedIn(batch, refusal);
    if (refused.length === 0) {
      link.halveBatch(batch.flat().length);
    } else if (!hasRepaired && refused.some(showsLostRows)) {
      hasRepaired = true;
      await repair();
    } else {
      await store.transact((tx) => markRefused(tx, refused));
    }
  }

  for (;;) {
    const batch = await store.transact((tx) => takeBatch(tx, link.batchSize()));
    const sent = batch.flat();
    if (sent.length === 0) return;
    try {
      const reply = await link.push(sent.map(({ op }) => op));
      await store.transact(async (tx) => {
        await noteServerTime(tx, reply.serverTime, store.now());
        await acknowledge(tx, sent, reply);
      });
    } catch (error) {
      await store.transact((tx) => countTry(tx, sent));
      const refusal = refusalOf(error);
      if (!refusal || !REFUSING_STATUSES.includes(refusal.status)) throw error;
      await answerRefusal(batch, refusal);
    }
  }
}
