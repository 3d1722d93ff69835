import type { PullReply } from '@bakinama/core/protocol';
import { tableNames } from '@bakinama/core/records';

import type { Store, Tx } from '@/data/store/store';

import type { Link } from './link';
import { noteServerTime, receiveRows } from './receive';
import { cursor, isRepairDue, lastSyncAt } from './stored';

/** A page is one transaction, and a tap waits for it. */
const PAGE_ROWS = 500;

/** Commits with the page's rows. */
export async function notePage(tx: Tx, page: PullReply, now: number): Promise<void> {
  // The server's stamps go back only when it was restored from a dump.
  if (page.until < (await cursor.read(tx))) await isRepairDue.write(tx, true);
  await cursor.write(tx, page.until);
  if (page.hasMore) return;
  await noteServerTime(tx, page.serverTime, now);
  await lastSyncAt.write(tx, now);
}

/** Merges every change after the cursor. `onIntact` hears the ids of rows that need no repair. */
export async function pullChanges(store: Store, link: Link, onIntact?: (ids: string[]) => void) {
  for (;;) {
    const since = await store.read(cursor.read);
    const page = await link.pull(since, PAGE_ROWS);
    const intact = await store.transact(async (tx) => {
      await notePage(tx, page, store.now());
      const ids: string[][] = [];
      for (const table of tableNames) {
        const rows = page.changes[table];
        if (rows?.length) ids.push(await receiveRows(tx, table, rows));
      }
      return ids.flat();
    });
    onIntact?.(intact);
    if (!page.hasMore) return;
  }
}
