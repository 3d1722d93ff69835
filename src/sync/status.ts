import { countDistinct, eq, inArray } from 'drizzle-orm';
import { asyncNoop, noop } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';

import { lostEdits, pendingOps, photos } from '@/data/schema/local';
import { clockOffset } from '@/data/store/action';
import type { Db, Store, Topic } from '@/data/store/store';

import { isRepairDue, lastSyncAt, lastVerification, restoreProgress } from './stored';
import type { SyncStatus } from './types';

/** A clock that is out by less than this is not worth a notice or a question. */
const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

/** Whether removing the account's data from this phone could lose any of it. */
export function hasUnsentWork(status: SyncStatus): boolean {
  const { activity, pending, unsentPhotos, isRepairing, verification } = status;
  // A server that was restored from a dump shows first as a refused sign-in.
  const mayLackRows =
    isRepairing || verification?.outcome === 'differs' || activity === 'needsSignIn';
  return pending > 0 || unsentPhotos > 0 || mayLackRows;
}

/** Whether the clock reads earlier than at the last sync, as after the battery was taken out. */
export function hasClockGoneBack(status: SyncStatus, now: number): boolean {
  if (status.lastSyncAt === null) return false;
  // A clock that was ahead at the last sync and has been put right has not gone back.
  const wasAheadMs = Math.max(0, status.clockAheadMs ?? 0);
  return now < status.lastSyncAt - wasAheadMs - CLOCK_TOLERANCE_MS;
}

async function countRefused(db: Db): Promise<number> {
  const [row] = await db
    .select({ actions: countDistinct(pendingOps.actionId) })
    .from(pendingOps)
    .where(eq(pendingOps.hold, 'refused'));
  return row?.actions ?? 0;
}

function countUnsentPhotos(db: Db): Promise<number> {
  return db.$count(photos, inArray(photos.state, ['unsent', 'unsure', 'refused']));
}

async function readClockAhead(db: Db): Promise<number | null> {
  const offset = await clockOffset.read(db);
  return Math.abs(offset) > CLOCK_TOLERANCE_MS ? -offset : null;
}

/** Counts only the ops that are new to it, so that a save costs the same behind any backlog. */
function createPendingCounter() {
  let actions = 0;
  let lastSeq = 0;
  async function count(db: Db, clause: string, params: number[]): Promise<number> {
    const [row] = await db.connection.query(
      `SELECT count(DISTINCT actionId), (SELECT max(seq) FROM PendingOp) FROM PendingOp ${clause}`,
      params,
    );
    lastSeq = Number(row?.[1] ?? lastSeq);
    return Number(row?.[0]);
  }
  return {
    countNew: async (db: Db) =>
      (actions += await count(db, 'NOT INDEXED WHERE seq > ?', [lastSeq])),
    countAll: async (db: Db) => (actions = await count(db, '', [])),
  };
}

type Source = [Topic, (db: Db) => Promise<Partial<SyncStatus>>];

function createSources(): Source[] {
  const { countNew, countAll } = createPendingCounter();
  return [
    ['Delivery', async (db) => ({ pending: await countAll(db), refused: await countRefused(db) })],
    ['PendingOp', async (db) => ({ pending: await countNew(db) })],
    ['Photo', async (db) => ({ unsentPhotos: await countUnsentPhotos(db) })],
    ['LostEdit', async (db) => ({ lostEdits: await db.$count(lostEdits) })],
    [lastSyncAt.topic, async (db) => ({ lastSyncAt: await lastSyncAt.read(db) })],
    [clockOffset.topic, async (db) => ({ clockAheadMs: await readClockAhead(db) })],
    [lastVerification.topic, async (db) => ({ verification: await lastVerification.read(db) })],
    [isRepairDue.topic, async (db) => ({ isRepairing: await isRepairDue.read(db) })],
    [restoreProgress.topic, async (db) => ({ restore: await restoreProgress.read(db) })],
  ];
}

async function readFrom(db: Db, sources: Source[]) {
  const values: Partial<SyncStatus> = {};
  for (const [, read] of sources) Object.assign(values, await read(db));
  return values;
}

export async function readStatus(db: Db, sources = createSources()): Promise<SyncStatus> {
  return { activity: 'idle', ...(await readFrom(db, sources)) } as SyncStatus;
}

/** Reads the status, and keeps it true after each commit. */
export async function watchStatus(store: Store) {
  const sources = createSources();
  const initial = await store.read((db) => readStatus(db, sources));
  const status = createStore(() => initial);
  store.onChange((topics) => {
    const changed = sources.filter(([topic]) => topics.has(topic));
    if (changed.length === 0) return;
    // Set inside the job, so that any later job sees it. It fails only if the store has closed.
    store.read(async (db) => status.setState(await readFrom(db, changed))).catch(noop);
  });
  return { status, whenFresh: () => store.read(asyncNoop) };
}
