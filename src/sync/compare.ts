import { addToDigest, emptyDigest, type TableDigest } from '@bakinama/core/digest';
import { tableNames, type TableName } from '@bakinama/core/records';

import type { Store } from '@/data/store/store';

import type { Link } from './link';
import { pullChanges } from './pull';
import { cursor } from './stored';
import { forEachAcknowledgedPage } from './table-pages';
import type { Difference } from './types';

const MOST_ATTEMPTS = 3;

async function differencesFrom(store: Store, server: Record<TableName, TableDigest>) {
  const phone: Partial<Record<TableName, TableDigest>> = {};
  await forEachAcknowledgedPage(store, (table, rows) => {
    phone[table] = addToDigest(phone[table] ?? emptyDigest, table, rows);
  });
  return tableNames.flatMap((table): Difference[] => {
    const { count, checksum } = phone[table] ?? emptyDigest;
    const isSame = count === server[table].count && checksum === server[table].checksum;
    return isSame ? [] : [{ table, onPhone: count, onServer: server[table].count }];
  });
}

/** Compares digests at the same stamp. Null if another phone keeps moving it. */
export async function compareWithServer(store: Store, link: Link): Promise<Difference[] | null> {
  for (let attempt = 0; attempt < MOST_ATTEMPTS; attempt += 1) {
    const { tables, until } = await link.digest();
    if (until === (await store.read(cursor.read))) return differencesFrom(store, tables);
    await pullChanges(store, link);
  }
  return null;
}
