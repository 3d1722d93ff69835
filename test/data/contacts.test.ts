import { datedOn } from '@bakinama/core/days';
import { range } from 'es-toolkit/math';

import { standingOf } from '@/data/contacts/conditions';
import { contactSorts, readContactPage } from '@/data/contacts/list';
import { readContact } from '@/data/contacts/reads';
import { readRepeats } from '@/data/contacts/repeats';
import { readBookBalances, readUnsettledBookIds } from '@/data/contacts/totals';
import {
  addContact,
  archiveContact,
  deleteContact,
  unarchiveContact,
  undoDeleteContact,
  updateContact,
} from '@/data/contacts/writes';
import { addEntry } from '@/data/entries/writes';
import { pendingOps } from '@/data/schema/local';
import { soughtContact } from '@/features/contacts/contact-form';

import { openBook, readAll } from './contact-support';

const today = '2027-01-15';

async function list({ store, bookId }, view) {
  const listing = { bookId, today, sort: 'recent', filter: 'all', ...view };
  const rows = await readAll(store, (db, cursor) => readContactPage(db, listing, cursor));
  return rows.map(({ name }) => name);
}

const balancesOf = ({ store, bookId }) => store.read((db) => readBookBalances(db, bookId));
const opsOf = ({ store }) => store.read((db) => db.select().from(pendingOps));

function giveCredit({ store, clock }, contactId, amountPaisa) {
  clock.now += 1000;
  return addEntry(store, {
    contactId,
    type: 'credit',
    purpose: 'regular',
    amountPaisa,
    ...datedOn(today, clock.now),
  });
}

test('an opening balance is saved in its contact’s action, and keeps a date that has passed', async () => {
  const book = await openBook([
    { name: 'মহাজন', openingPaisa: -800_00, nextPayDate: '2027-01-01' },
  ]);
  const [contact, entry] = (await opsOf(book)).slice(-2);
  expect(entry).toMatchObject({
    actionId: contact.actionId,
    payload: {
      contactId: contact.rowId,
      type: 'payment',
      purpose: 'opening',
      amountPaisa: 800_00,
      day: today,
    },
  });
  expect(await list(book, { filter: 'overdue' })).toEqual(['মহাজন']);
});

test('an opening balance that is refused leaves no contact', async () => {
  const book = await openBook();
  const adding = addContact(book.store, { bookId: book.bookId, name: 'রহিম', openingPaisa: 0.5 });
  await expect(adding).rejects.toThrow();
  expect(await list(book)).toEqual([]);
});

test('an edit sends only what differs, and null clears a field', async () => {
  const book = await openBook([{ name: 'রহিম', phone: '+8801712345678', note: 'চাচা' }]);
  const [id] = book.ids;
  await updateContact(book.store, id, { name: 'রহিম', phone: null });
  expect((await opsOf(book)).at(-1).payload).toEqual({ id, phone: null });
});

test('sorts and filters, with archived balances out of the list but in the totals', async () => {
  const book = await openBook([
    { name: 'ক', openingPaisa: 100, nextPayDate: '2027-01-14' },
    { name: 'গ', openingPaisa: 900, nextPayDate: today },
    { name: 'খ', nextPayDate: '2027-01-01' },
    { name: 'B', openingPaisa: -700 },
    { name: 'a', openingPaisa: -200 },
    { name: 'ঘ', openingPaisa: 50, nextPayDate: '2027-01-01' },
    { name: 'ঙ', openingPaisa: -50 },
  ]);
  for (const id of book.ids.slice(-2)) await archiveContact(book.store, id);
  await giveCredit(book, book.ids[0], 1);

  expect(await list(book)).toEqual([...'কaBখগ']);
  expect(await list(book, { sort: 'name' })).toEqual([...'aBকখগ']);
  expect(await list(book, { sort: 'balance' })).toEqual([...'গকখaB']);
  expect(await list(book, { filter: 'owesMe' })).toEqual([...'কগ']);
  expect(await list(book, { filter: 'iOwe', sort: 'balance' })).toEqual([...'Ba']);
  expect(await list(book, { filter: 'overdue' })).toEqual(['ক']);
  expect(await list(book, { filter: 'archived' })).toEqual([...'ঙঘ']);
  expect(await balancesOf(book)).toEqual({
    receivablePaisa: 1051,
    payablePaisa: 950,
    listedCount: 5,
    archivedCount: 2,
    archivedReceivablePaisa: 50,
    archivedPayablePaisa: 50,
  });
});

test('a personal book keeps both sides apart, and out of the shop’s totals', async () => {
  const book = await openBook();
  const { store, personalBookId: bookId } = book;
  await addContact(store, { bookId, name: 'মামা', openingPaisa: 700 });
  await addContact(store, { bookId, name: 'আপা', openingPaisa: -700 });

  expect(await balancesOf({ store, bookId })).toMatchObject({
    receivablePaisa: 700,
    payablePaisa: 700,
  });
  expect(await balancesOf(book)).toMatchObject({ receivablePaisa: 0, payablePaisa: 0 });
  expect(await store.read((db) => readUnsettledBookIds(db, [book.bookId, bookId]))).toEqual([
    bookId,
  ]);
});

test('a credit that is queued just before a delete stops it', async () => {
  const book = await openBook(['রহিম']);
  const [id] = book.ids;
  const [, wasDeleted] = await Promise.all([
    giveCredit(book, id, 500),
    deleteContact(book.store, id),
  ]);
  expect(wasDeleted).toBe(false);
  expect(await list(book)).toEqual(['রহিম']);
});

test('a deleted contact can be brought back, and shows as archived once it has a balance', async () => {
  const book = await openBook(['রহিম']);
  const {
    store,
    ids: [id],
  } = book;
  const standing = async () => standingOf(await store.read((db) => readContact(db, id)));

  await deleteContact(store, id);
  expect(await standing()).toBe('deleted');
  expect(await balancesOf(book)).toMatchObject({ listedCount: 0, archivedCount: 0 });
  await undoDeleteContact(store, id);
  expect(await standing()).toBe('listed');

  await deleteContact(store, id);
  await giveCredit(book, id, 500);
  expect(await standing()).toBe('archived');
  expect(await list(book, { filter: 'archived' })).toEqual(['রহিম']);
  expect(await book.find('রহিম')).toEqual(['রহিম']);
  expect(await balancesOf(book)).toMatchObject({ receivablePaisa: 500, archivedCount: 1 });
  await unarchiveContact(store, id);
  expect(await list(book)).toEqual(['রহিম']);
});

test.each(contactSorts)(
  'pages by %s follow an index and hold each contact once, ties too',
  async (sort) => {
    const book = await openBook();
    const { store, bookId } = book;
    const ids = await Promise.all(
      range(120).map((n) => addContact(store, { bookId, name: `রহিম ${n % 2}` })),
    );
    const listing = { bookId, sort, filter: 'all', today };
    const connection = await store.read(async (db) => db.connection);
    const query = jest.spyOn(connection, 'query');

    const rows = await readAll(store, (db, cursor) => readContactPage(db, listing, cursor));

    expect(rows.map(({ id }) => id).sort()).toEqual(ids.sort());
    const [sql, params] = query.mock.lastCall;
    const plan = await connection.query(`EXPLAIN QUERY PLAN ${sql}`, params);
    expect(plan.map((step) => step.at(-1))).toEqual([
      expect.stringContaining(`INDEX Contact_${sort} (bookId=? AND`),
    ]);
  },
);

test('a repeat is the same number, or the same name in either script', async () => {
  const { store, bookId, ids } = await openBook([
    { name: 'মোঃ রহিম', phone: '+8801712345678' },
    'সালাম',
    'দোকান ১',
    '王伟',
  ]);
  async function repeats(field, value, exceptId) {
    const found = await store.read((db) => readRepeats(db, { bookId, field, value, exceptId }));
    return found.map(({ name }) => name);
  }
  expect(await repeats('name', 'Md. Rohim')).toEqual(['মোঃ রহিম']);
  expect(await repeats('name', 'দোকান 1')).toEqual(['দোকান ১']);
  expect(await repeats('phone', '+8801712345678')).toEqual(['মোঃ রহিম']);
  expect(await repeats('phone', '+8801712345678', ids[0])).toEqual([]);
  for (const other of ['সেলিম', 'সালমা', 'দোকান ২', '李娜']) {
    expect(await repeats('name', other)).toEqual([]);
  }
});

test.each([
  ['রহিম ২', 'name'],
  ['০১৭১২-৩৪৫৬৭৮', 'phone'],
  ['0171234', 'phone'],
])('a search for %s that finds nobody starts the new contact’s %s', (typed, field) => {
  expect(soughtContact(typed)).toMatchObject({ name: '', phone: '', [field]: typed });
});
