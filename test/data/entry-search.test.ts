import { periodAround } from '@bakinama/core/days';

import { addContact } from '@/data/contacts/writes';
import { readDeletedPage, readEntry, readEntryPage } from '@/data/entries/reads';
import { searchBookEntries, searchContactEntries } from '@/data/entries/search';
import { readLedgerTotals } from '@/data/entries/totals';
import { deleteEntry } from '@/data/entries/writes';

import { openNodeSqlite } from '../../dev/node/sqlite';
import { seedEntry } from '../support/entries';
import { openShop } from '../support/shop';

const connection = openNodeSqlite();
let store, bookId, rahim;

beforeAll(async () => {
  const shop = await openShop(connection);
  ({ store, bookId } = shop);
  rahim = await addContact(store, { bookId, name: 'রহিম' });
  const karim = await addContact(store, { bookId, name: 'করিম' });
  const uncle = await addContact(store, { bookId: shop.personalBookId, name: 'মামা' });
  await seedEntry(store, rahim, 500, { note: 'চাল ৫ কেজি, ডাল' });
  await seedEntry(store, rahim, -200);
  await seedEntry(store, rahim, 1250.5, { note: 'Oil 200 ml' });
  await seedEntry(store, karim, 200, { note: 'চাল' });
  await seedEntry(store, uncle, 200, { note: 'চাল' });
  await deleteEntry(store, (await seedEntry(store, rahim, 200, { note: 'চাল' })).id);
});

const summary = ({ items }) =>
  items.map((line) => `${line.contactName} ${line.balanceAfterPaisa / 100}`);

test.each([
  ['চাল', ['করিম 200', 'রহিম 500']],
  ['ডাল চাল', ['রহিম 500']],
  ['5 কেজি', ['রহিম 500']],
  ['OIL', ['রহিম 1550.5']],
  ['৳১,২৫০.৫০', ['রহিম 1550.5']],
  ['২০০', ['করিম 200', 'রহিম 1550.5', 'রহিম 300']],
  ['*', []],
  ["%' OR 1=1 --", []],
  ['', []],
])('"%s" finds entries with their true balances', async (typed, expected) => {
  const inBook = await store.read((db) => searchBookEntries(db, bookId, typed, null));
  const ofRahim = await store.read((db) => searchContactEntries(db, rahim, typed, null));

  expect(summary(inBook)).toEqual(expected);
  expect(summary(ofRahim)).toEqual(expected.filter((line) => line.startsWith('রহিম')));
});

test('a pasted page of words finds nothing, and does not fail', async () => {
  const found = await store.read((db) => searchBookEntries(db, bookId, 'z '.repeat(5000), null));

  expect(found.items).toEqual([]);
});

test('every read of entries uses its own index', async () => {
  const [last] = (await store.read((db) => readEntryPage(db, rahim, null))).items;
  const year = periodAround('year', last.day);
  const reads = [
    [(db) => readEntryPage(db, rahim, last), 'INDEX LedgerEntry_contact'],
    [(db) => readDeletedPage(db, rahim, last), 'INDEX LedgerEntry_contact'],
    [(db) => readEntry(db, last.id), 'COVERING INDEX LedgerEntry_contact'],
    [(db) => searchContactEntries(db, rahim, '7', last), 'INDEX LedgerEntry_contact'],
    [(db) => searchBookEntries(db, bookId, 'তেল', last), 'INDEX LedgerEntry_note'],
    [(db) => searchBookEntries(db, bookId, '7', last), 'INDEX LedgerEntry_amount'],
    [(db) => readLedgerTotals(db, { bookIds: [bookId] }, year), 'COVERING INDEX LedgerEntry_book'],
    [
      (db) => readLedgerTotals(db, { contactId: rahim }, year),
      'COVERING INDEX LedgerEntry_contact',
    ],
  ];
  for (const [read, index] of reads) {
    const spy = jest.spyOn(connection, 'query');
    await store.read(read);
    const statements = [...spy.mock.calls];
    spy.mockRestore();
    const plans = statements.map(([sql, params]) =>
      connection.query(`EXPLAIN QUERY PLAN ${sql}`, params),
    );
    const plan = (await Promise.all(plans)).join();

    expect(plan).toContain(index);
    expect(plan).not.toMatch(/SCAN (LedgerEntry|EntryEdit|Contact)/);
  }
});
