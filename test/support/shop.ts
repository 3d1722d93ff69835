import { randomBytes, randomUUID } from 'node:crypto';

import { defaultSettings } from '@bakinama/core/records';

import { createShop } from '@/data/shops';
import { applyChanges } from '@/data/store/rows';
import { openStore } from '@/data/store/store';
import { readWorkspace } from '@/data/workspace';

import { openNodeSqlite } from '../../dev/node/sqlite';

/** Creates a shop in a store and returns the ids of what came with it. */
export async function addShop(store, name = 'মায়ের দোয়া স্টোর') {
  const bookNames = { ledger: 'বাকির খাতা', cash: 'ক্যাশ', personal: 'ব্যক্তিগত হিসাব' };
  const shopId = await createShop(store, { name, type: 'grocery', address: null, bookNames });
  const { book, cashBook, allBooks } = await store.read(readWorkspace);
  const personalBookId = allBooks.find(({ kind }) => kind === 'personal').id;
  return { shopId, bookId: book.id, cashBookId: cashBook.id, personalBookId };
}

/** An in-memory account with one empty shop. Set `clock.now` to move its time. */
export async function openShop(connection = openNodeSqlite()) {
  const clock = { now: Date.parse('2027-01-15T10:00:00+06:00') };
  const store = await openStore(connection, { now: () => clock.now, randomBytes });
  const user = { id: randomUUID(), updatedAt: 0, ...defaultSettings };
  await store.transact((tx) => applyChanges(tx, 'User', [{ after: user }]));
  return { store, clock, ...(await addShop(store)) };
}
