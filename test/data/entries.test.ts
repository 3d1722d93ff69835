import { periodAround } from '@bakinama/core/days';

import { readContact } from '@/data/contacts/reads';
import { addContact, updateContact } from '@/data/contacts/writes';
import { isDueOn } from '@/data/dues/due';
import { readDeletedPage, readEntry, readEntryPage } from '@/data/entries/reads';
import { readLedgerTotals } from '@/data/entries/totals';
import { addEntry, deleteEntry, editEntry, restoreEntry, undoEntry } from '@/data/entries/writes';
import { contacts } from '@/data/schema/ledger';
import { pendingOps } from '@/data/schema/local';
import { changesTo, entrySchema, typedEntry } from '@/features/entries/entry-form';
import { createWording } from '@/i18n/wording';

import { seedEntry } from '../support/entries';
import { openShop } from '../support/shop';

const photoUrl = `/media/${'a'.repeat(64)}`;

let store, clock, bookId, contactId;
beforeEach(async () => {
  ({ store, clock, bookId } = await openShop());
  contactId = await addContact(store, { bookId, name: 'রহিম' });
});

const add = (taka, fields?) => seedEntry(store, contactId, taka, fields);
const contact = () => store.read((db) => readContact(db, contactId));
const lines = async () =>
  (await store.read((db) => readEntryPage(db, contactId, null))).items.reverse();
const balances = async () => (await lines()).map((line) => line.balanceAfterPaisa);
const totals = (kind, day) =>
  store.read((db) => readLedgerTotals(db, { bookIds: [bookId] }, periodAround(kind, day)));

async function opsOfLastAction() {
  const ops = await store.read((db) => db.select().from(pendingOps).orderBy(pendingOps.seq));
  return ops.filter(({ actionId }) => actionId === ops.at(-1).actionId);
}

test('32.45 and 167.55 less 200 is exactly zero, and 19.99 is 1,999 paisa', async () => {
  for (const taka of [32.45, 167.55, -200, 19.99]) await add(taka);

  expect(await balances()).toEqual([32_45, 200_00, 0, 19_99]);
});

test('a credit at 05:30 on 1 February counts in February, and is due that day', async () => {
  clock.now = Date.parse('2027-02-01T05:30:00+06:00');
  await updateContact(store, contactId, { nextPayDate: '2027-02-01' });
  await add(120);

  expect((await totals('month', '2027-02-01')).regular.credit).toBe(120_00);
  expect((await totals('month', '2027-01-01')).regular.credit).toBe(0);
  expect(await store.read((db) => db.$count(contacts, isDueOn('2027-02-01')))).toBe(1);
});

test('a deleted credit comes back in its place, with its photo', async () => {
  const { id } = await add(500, { photoUrl });
  await add(-200);

  expect(await deleteEntry(store, id)).toBe(-200_00);
  expect((await store.read((db) => readDeletedPage(db, contactId, null))).items).toMatchObject([
    { id },
  ]);
  expect(await restoreEntry(store, id)).toBe(300_00);

  expect(await lines()).toMatchObject([
    { id, photoUrl, balanceAfterPaisa: 500_00, isEdited: false },
    { balanceAfterPaisa: 300_00 },
  ]);
});

test('only regular entries count as credit given and received', async () => {
  await add(1000, { purpose: 'opening' });
  await add(2000);
  await add(-1500);
  await add(-500, { purpose: 'writeOff' });
  await add(-70, { purpose: 'debt' });

  expect(await totals('day', '2027-01-15')).toEqual({
    regular: { credit: 2000_00, payment: 1500_00 },
    debt: { credit: 0, payment: 70_00 },
    opening: { credit: 1000_00, payment: 0 },
    writeOff: { credit: 0, payment: 500_00 },
  });
});

test('"Paid now" is one action, and Undo takes back both entries and the cleared date', async () => {
  await updateContact(store, contactId, { nextPayDate: '2027-01-10' });
  const credit = { contactId, type: 'credit', purpose: 'regular', amountPaisa: 500_00 };

  const saved = await addEntry(store, { ...credit, date: clock.now, day: '2027-01-15' }, 200_00);

  expect(saved.balancePaisa).toBe(300_00);
  expect(await balances()).toEqual([500_00, 300_00]);
  expect((await opsOfLastAction()).map(({ table }) => table)).toEqual([
    'LedgerEntry',
    'LedgerEntry',
    'Contact',
  ]);

  await undoEntry(store, saved);

  expect(await lines()).toEqual([]);
  expect(await contact()).toMatchObject({ balancePaisa: 0, nextPayDate: '2027-01-10' });
});

test.each([
  ['a credit at zero clears a passed date', 0, [100], '2027-01-14', null],
  ['a credit beyond an advance clears it', -20, [100], '2027-01-14', null],
  ['borrowing at zero clears it', 0, [-100, { purpose: 'debt' }], '2027-01-14', null],
  ['a back-dated credit clears it', 0, [100, { daysAgo: 9 }], '2027-01-14', null],
  ['a credit at zero keeps today', 0, [100], '2027-01-15', '2027-01-15'],
  ['a credit on a debt keeps it', 50, [100], '2027-01-14', '2027-01-14'],
  ['an overpayment clears any date', 480, [-500], '2027-01-20', null],
  ['an opening balance keeps it', 0, [100, { purpose: 'opening' }], '2027-01-14', '2027-01-14'],
  ['settling keeps it', 50, [-50], '2027-01-14', '2027-01-14'],
])('payment date: %s', async (_, opening, entry, nextPayDate, expected) => {
  if (opening) await add(opening);
  await updateContact(store, contactId, { nextPayDate });

  await add(...entry);

  expect((await contact()).nextPayDate).toBe(expected);
});

test.each([
  ['beyond the whole debt clears the date', 480, 600, null],
  ['in full leaves an advance’s date alone', -10, 20, '2027-01-20'],
])('"Paid now" %s, and after Undo the date is as it was', async (_, owed, paid, expected) => {
  await add(owed);
  await updateContact(store, contactId, { nextPayDate: '2027-01-20' });
  const credit = { contactId, type: 'credit', purpose: 'regular', amountPaisa: 20_00 };

  const saved = await addEntry(
    store,
    { ...credit, date: clock.now, day: '2027-01-15' },
    paid * 100,
  );
  expect((await contact()).nextPayDate).toBe(expected);

  await undoEntry(store, saved);
  expect((await contact()).nextPayDate).toBe('2027-01-20');
});

test('an edit cannot make a write-off forgive more than is owed', async () => {
  await add(500);
  await add(-300, { purpose: 'writeOff' });
  const { format } = createWording({ language: 'bn', digitStyle: 'bn' });
  const typed = typedEntry((await lines())[1], format);
  const accepts = (owed, change) =>
    entrySchema('2027-01-15', owed * 100).safeParse({ ...typed, ...change }).success;

  expect(accepts(500, { amount: '500' })).toBe(true);
  expect(accepts(500, { amount: '3000' })).toBe(false);
  expect(accepts(0, { note: 'পরে পুরোটাই দিয়েছে' })).toBe(true);
});

test('history holds each real change with its earlier values, even if the clock goes back', async () => {
  const { id } = await add(500, { note: 'চাল' });
  await editEntry(store, id, { amountPaisa: 500_00 });
  await editEntry(store, id, { type: 'payment', note: null });
  clock.now -= 86_400_000;
  await deleteEntry(store, id);
  await deleteEntry(store, id);
  await restoreEntry(store, id);

  const { entry, history } = await store.read((db) => readEntry(db, id));

  expect(history).toMatchObject([
    { kind: 'restore', before: { deleted: true }, after: { deleted: false } },
    { kind: 'delete' },
    {
      kind: 'edit',
      before: { type: 'credit', note: 'চাল' },
      after: { type: 'payment', note: null },
    },
  ]);
  expect(entry.balanceAfterPaisa).toBe(-500_00);
  expect(await lines()).toMatchObject([{ isEdited: true }]);
});

test('the edit form sends only what the user changed, though the entry changed under it', async () => {
  const { id } = await add(500);
  const { format } = createWording({ language: 'bn', digitStyle: 'bn' });
  const typed = { ...typedEntry((await lines())[0], format), note: 'ডাল' };
  await editEntry(store, id, { amountPaisa: 550_00 });

  const values = entrySchema('2027-01-15', 0).parse(typed);
  await editEntry(store, id, changesTo(values.original, values));

  expect((await opsOfLastAction())[0].payload).toEqual({ id, note: 'ডাল' });
  expect(await balances()).toEqual([550_00]);
});

test('an entry posted by an invoice cannot be changed by hand', async () => {
  const { id } = await add(50, { invoiceId: store.newId() });

  await expect(editEntry(store, id, { amountPaisa: 1 })).rejects.toThrow('invoice');
  await expect(deleteEntry(store, id)).rejects.toThrow('invoice');
  await expect(restoreEntry(store, id)).rejects.toThrow('invoice');
  expect(await balances()).toEqual([50_00]);
});
