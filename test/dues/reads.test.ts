import { dayOf } from '@bakinama/core/days';

import { readContact } from '@/data/contacts/reads';
import { archiveContact } from '@/data/contacts/writes';
import { dueSides, isPartPaymentOfDue, shownPayDate } from '@/data/dues/due';
import { hasDatedDues, readDatedDues, readDuePage, readDueTotals } from '@/data/dues/reads';
import { act } from '@/data/store/action';

import { openNodeSqlite } from '../../dev/node/sqlite';
import { addShop, openShop } from '../support/shop';
import { addDue, record } from './support';

async function wholeRound({ store, bookId }, sides = dueSides) {
  const round = { bookId, today: dayOf(store.now()), sides };
  const rows = [];
  let next = null;
  do {
    const page = await store.read((db) => readDuePage(db, round, next));
    rows.push(...page.items);
    next = page.next;
  } while (next);
  return rows;
}

async function dueNames(shop, sides) {
  return (await wholeRound(shop, sides)).map(({ name }) => name);
}

test('the round holds open balances whose date has come, the largest first on each side', async () => {
  const shop = await openShop();
  await addDue(shop, 'today', 100, 0);
  await addDue(shop, 'overdue', 900, -40);
  await addDue(shop, 'I owe little', -50, 0);
  await addDue(shop, 'I owe much', -5000, -1);
  await addDue(shop, 'tomorrow', 100, 1);
  await addDue(shop, 'no date', 100, null);
  await addDue(shop, 'settled', 0, 0);
  await archiveContact(shop.store, await addDue(shop, 'archived', 100, 0));
  const deletedId = await addDue(shop, 'deleted elsewhere', 100, 0);
  await act(shop.store, (action) => action.remove('Contact', deletedId));

  expect(await dueNames(shop)).toEqual(['overdue', 'today', 'I owe much', 'I owe little']);
  expect(await dueNames(shop, ['toPay'])).toEqual(['I owe much', 'I owe little']);
  expect((await shop.store.read(readDatedDues)).map(({ name }) => name)).toEqual([
    'overdue',
    'I owe much',
    'today',
    'I owe little',
    'tomorrow',
  ]);
});

test('totals keep books and sides apart', async () => {
  const shop = await openShop();
  const { store, bookId, personalBookId } = shop;
  const branch = { store, ...(await addShop(store, 'শাখা')) };
  await addDue(shop, 'A', 500, 0);
  await addDue(shop, 'B', 200, -3);
  await addDue(shop, 'C', -1200, 0);
  await addDue({ store, bookId: personalBookId }, 'D', 30, 0);
  await addDue(branch, 'E', 40, 0);

  expect(await store.read((db) => readDueTotals(db, '2027-01-15'))).toEqual([
    { bookId, side: 'toGet', count: 2, paisa: 700_00 },
    { bookId, side: 'toPay', count: 1, paisa: 1200_00 },
    { bookId: personalBookId, side: 'toGet', count: 1, paisa: 30_00 },
    { bookId: branch.bookId, side: 'toGet', count: 1, paisa: 40_00 },
  ]);
  expect(await dueNames(branch)).toEqual(['E']);
});

test('a credit at 05:30 on 1 February with that payment date is on Due today', async () => {
  const shop = await openShop();
  shop.clock.now = Date.parse('2027-02-01T05:30:00+06:00');
  const id = await addDue(shop, 'Rahim', 0, null, { nextPayDate: '2027-02-01' });
  await record(shop, id, 'credit', 120);

  expect(await dueNames(shop)).toEqual(['Rahim']);
});

test('a date shows on an account that has no entry yet', async () => {
  const shop = await openShop();
  const id = await addDue(shop, 'Rahim', 0, 1);

  expect(shownPayDate(await shop.store.read((db) => readContact(db, id)))).toBe('2027-01-16');
});

test('settling hides a date without erasing it', async () => {
  const shop = await openShop();
  const id = await addDue(shop, 'Rahim', 500, 0);
  await record(shop, id, 'payment', 500);

  const settled = await shop.store.read((db) => readContact(db, id));
  expect([settled.nextPayDate, shownPayDate(settled)]).toEqual(['2027-01-15', null]);
  expect(await dueNames(shop)).toEqual([]);
  expect(await shop.store.read(hasDatedDues)).toBe(false);

  await record(shop, id, 'credit', 20);
  expect(await dueNames(shop)).toEqual(['Rahim']);
});

test('paying too much does not turn their date into one on money that I owe', async () => {
  const shop = await openShop();
  await record(shop, await addDue(shop, 'Rahim', 480, 0), 'payment', 500);

  expect(await shop.store.read(readDatedDues)).toEqual([]);
});

test.each([49, 50, 120])(
  'pages lose and repeat nobody among %i equal-ish dues and 60 debts',
  async (size) => {
    const shop = await openShop();
    const owed = Array.from({ length: size }, (_, index) => 1 + (index % 3));
    const debts = Array.from({ length: 60 }, (_, index) => -1 - (index % 2));
    for (const taka of [...debts, ...owed]) await addDue(shop, 'রহিম', taka, 0);

    const rows = await wholeRound(shop);

    expect(rows.map((row) => row.balancePaisa / 100)).toEqual([
      ...owed.sort((a, b) => b - a),
      ...debts.sort((a, b) => a - b),
    ]);
    expect(new Set(rows.map(({ id }) => id)).size).toBe(size + 60);
  },
);

test('every read searches an index', async () => {
  const connection = openNodeSqlite();
  const shop = await openShop(connection);
  for (let count = 0; count < 51; count++) await addDue(shop, 'রহিম', 5, 0);
  const query = jest.spyOn(connection, 'query');
  await wholeRound(shop);
  await shop.store.read((db) => readDueTotals(db, '2027-01-15'));
  await shop.store.read(readDatedDues);
  await shop.store.read(hasDatedDues);

  const statements = [...query.mock.calls];
  expect(statements).toHaveLength(6);
  for (const [sql, params] of statements) {
    expect(String(await connection.query(`EXPLAIN QUERY PLAN ${sql}`, params))).toContain(
      'SEARCH Contact USING INDEX',
    );
  }
});

test.each([
  ['part of a due', '2027-01-15', 500, 300, true],
  ['part of my own overdue debt', '2027-01-01', -500, -300, true],
  ['all of it', '2027-01-15', 500, 0, false],
  ['more than all', '2027-01-15', 500, -100, false],
  ['nothing, taking more credit', '2027-01-15', 500, 600, false],
  ['early', '2027-01-16', 500, 300, false],
  ['without a date', null, 500, 300, false],
])(
  'paying %s decides whether the next date is offered',
  (_, nextPayDate, balancePaisa, after, offered) => {
    expect(isPartPaymentOfDue({ nextPayDate, balancePaisa }, after, '2027-01-15')).toBe(offered);
  },
);
