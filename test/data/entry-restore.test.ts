import { createFormatter } from '@bakinama/core/format';

import { readEntry, readEntryPage } from '@/data/entries/reads';
import { editEntry } from '@/data/entries/writes';

import { seedEntry } from '../support/entries';
import { dated, openAccount, signedInPhone } from '../sync/setup';

/** Writes entries on one phone, and returns it with a fresh install of the same account. */
async function onBothPhones(write) {
  const { phone, number, contactId } = await openAccount();
  await write((taka) => seedEntry(phone.store, contactId, taka, dated), phone.store);
  await phone.sync();
  const phones = [phone, await signedInPhone(number)];
  return Promise.all(
    phones.map(async ({ store }) => {
      const { items } = await store.read((db) => readEntryPage(db, contactId, null));
      return { store, lines: items.reverse() };
    }),
  );
}

test('entries with one timestamp keep their order on a fresh install', async () => {
  const phones = await onBothPhones(async (add) => {
    for (const taka of [500, -200, 100]) await add(taka);
  });

  for (const { lines } of phones) {
    expect(lines.map((line) => line.balanceAfterPaisa)).toEqual([500_00, 300_00, 400_00]);
  }
});

test('the largest credit is intact after sync', async () => {
  const [, { lines }] = await onBothPhones((add) => add(999_999_999));

  const { money } = createFormatter({ language: 'bn', digitStyle: 'bn' });
  expect(money(lines[0].balanceAfterPaisa)).toBe('৳৯৯,৯৯,৯৯,৯৯৯.০০');
});

test('an edit’s earlier values can be read on a fresh install', async () => {
  const [, { store, lines }] = await onBothPhones(async (add, first) =>
    editEntry(first, (await add(500)).id, { amountPaisa: 550_00 }),
  );

  expect(lines).toMatchObject([{ isEdited: true, amountPaisa: 550_00 }]);
  expect((await store.read((db) => readEntry(db, lines[0].id))).history).toMatchObject([
    { before: { amountPaisa: 500_00 }, after: { amountPaisa: 550_00 } },
  ]);
});
