import type { Locale } from '@bakinama/core/format';
import { MAX_PULL_ROWS } from '@bakinama/core/limits';
import type { PullReply } from '@bakinama/core/protocol';
import { tableNames } from '@bakinama/core/records';
import { noop } from 'es-toolkit/function';

import { shops, users } from '@/data/schema/shops';
import { actIn } from '@/data/store/action';
import { rebuildIndexes, setIndexesAside } from '@/data/store/indexes';
import { localValue } from '@/data/store/local-value';
import { upsertRows } from '@/data/store/rows';
import type { Store, Tx } from '@/data/store/store';
import { recountTallies } from '@/data/store/tallies';

import type { Link } from './link';
import { notePage } from './pull';
import { isQueueEmpty } from './queue';
import { receiveRows } from './receive';
import { cursor, isRepairDue, restoredAt, restoreProgress } from './stored';

/** What the sign-in screen was set to. */
export const signInLocale = localValue<Locale | null>('signInLocale', null);

async function giveNewAccountItsLocale(store: Store, tx: Tx): Promise<void> {
  const locale = await signInLocale.read(tx);
  const user = await tx.select().from(users).get();
  const isNew = user?.updatedAt === 0 && !(await tx.select().from(shops).limit(1).get());
  if (locale && isNew) await actIn(store, tx, (action) => action.update('User', user.id, locale));
}

async function finish(store: Store, tx: Tx): Promise<void> {
  await rebuildIndexes(tx.connection);
  await recountTallies(tx);
  await giveNewAccountItsLocale(store, tx);
  await restoredAt.write(tx, store.now());
  await restoreProgress.write(tx, null);
  for (const table of tableNames) tx.touch(table);
}

/** Signals no table until the last page, so that nothing reads half a ledger. */
async function storePage(store: Store, tx: Tx, page: PullReply): Promise<void> {
  await notePage(tx, page, store.now());
  if (page.hasMore) await setIndexesAside(tx.connection);

  const hasNothingToMerge = (await isQueueEmpty(tx)) && !(await isRepairDue.read(tx));
  const progress = await restoreProgress.read(tx);
  let count = progress?.rows ?? 0;
  for (const table of tableNames) {
    const rows = page.changes[table] ?? [];
    await (hasNothingToMerge ? upsertRows : receiveRows)(tx, table, rows);
    count += rows.length;
  }
  if (!page.hasMore) return finish(store, tx);

  // Another phone can add rows while this one restores.
  const total = page.total ?? progress?.total ?? null;
  await restoreProgress.write(tx, { rows: count, total: total && Math.max(total, count) });
}

/** The account's first pull, from wherever it stopped. The next page travels while one is stored. */
export async function restore(store: Store, link: Link): Promise<void> {
  let next = link.pull(await store.read(cursor.read), MAX_PULL_ROWS);
  for (;;) {
    const page = await next;
    if (page.hasMore) {
      next = link.pull(page.until, MAX_PULL_ROWS);
      // It may fail before it is awaited.
      next.catch(noop);
    }
    await store.transact((tx) => storePage(store, tx, page));
    if (!page.hasMore) return;
  }
}
