import { datedOn, periodAround, shiftDay } from '@bakinama/core/days';
import { MAX_AMOUNT_PAISA } from '@bakinama/core/limits';
import { entryPurposes, entryTypes } from '@bakinama/core/records';
import fc from 'fast-check';

import { readContact } from '@/data/contacts/reads';
import { addContact } from '@/data/contacts/writes';
import { readEntryPage } from '@/data/entries/reads';
import { searchBookEntries } from '@/data/entries/search';
import { readLedgerTotals } from '@/data/entries/totals';
import { addEntry, deleteEntry, editEntry, restoreEntry } from '@/data/entries/writes';
import { PAGE_SIZE } from '@/data/page';

import { openShop } from '../support/shop';

const NOON = Date.parse('2027-01-01T12:00:00+06:00');

/** Few days and instants, across a year's end, so that many entries tie. */
const when = fc
  .tuple(fc.integer({ min: -3, max: 3 }), fc.nat(1))
  .map(([days, ms]) => datedOn(shiftDay('2027-01-01', days), NOON + ms));
const fields = {
  type: fc.constantFrom(...entryTypes),
  purpose: fc.constantFrom(...entryPurposes),
  amountPaisa: fc.integer({ min: 1, max: MAX_AMOUNT_PAISA }),
  note: fc.constantFrom(null, 'চাল'),
  when,
};
const flat = ({ when, ...rest }) => ({ ...rest, ...when });
const step = fc.record({
  kind: fc.constantFrom('add', 'add', 'add', 'add', 'edit', 'delete', 'restore'),
  pick: fc.nat(),
  values: fc.record(fields).map(flat),
  patch: fc.record(fields, { requiredKeys: [] }).map(flat),
});

const sum = (entries) =>
  entries.reduce(
    (total, { type, amountPaisa }) => total + (type === 'credit' ? 1 : -1) * amountPaisa,
    0,
  );

/** Does the steps both in the store and in a plain list, and returns the list's live entries. */
async function play(store, contactIds, steps) {
  const model = [];
  for (const { kind, pick, values, patch } of steps) {
    const candidates = kind === 'restore' ? model.filter(({ deleted }) => deleted) : model;
    const entry = candidates[pick % (candidates.length + 1)];
    if (kind === 'add' || !entry) {
      const added = { ...values, contactId: contactIds[pick % 4 === 0 ? 0 : 1] };
      model.push({ ...added, id: (await addEntry(store, added)).id });
    } else if (kind === 'edit') {
      await editEntry(store, entry.id, patch);
      Object.assign(entry, patch);
    } else {
      entry.deleted = kind === 'delete';
      await (entry.deleted ? deleteEntry : restoreEntry)(store, entry.id);
    }
  }
  return model.filter(({ deleted }) => !deleted).sort((a, b) => a.date - b.date);
}

async function balancesOnEveryPage(store, readPage) {
  const balances = [];
  let cursor = null;
  do {
    const { items, next } = await store.read((db) => readPage(db, cursor));
    balances.push(...items.map((line) => [line.id, line.balanceAfterPaisa]));
    cursor = next;
  } while (cursor);
  return balances.reverse();
}

async function expectTotals(store, scope, entries) {
  for (const kind of ['day', 'month', 'year', 'all']) {
    const period = periodAround(kind, '2027-01-01');
    const expected = Object.fromEntries(
      entryPurposes.map((each) => [each, { credit: 0, payment: 0 }]),
    );
    for (const { day, purpose, type, amountPaisa } of entries) {
      if (period.from <= day && day <= period.to) expected[purpose][type] += amountPaisa;
    }
    expect(await store.read((db) => readLedgerTotals(db, scope, period))).toEqual(expected);
  }
}

test('cached, running and total balances equal a plain sum after any changes', async () => {
  let longest = 0;
  const holds = fc.asyncProperty(fc.array(step, { maxLength: 200, size: 'max' }), async (steps) => {
    const { store, bookId } = await openShop();
    const contactIds = [
      await addContact(store, { bookId, name: 'রহিম' }),
      await addContact(store, { bookId, name: 'করিম' }),
    ];
    const live = await play(store, contactIds, steps);
    const running = (entry) => [
      entry.id,
      sum(
        live.slice(0, live.indexOf(entry) + 1).filter((each) => each.contactId === entry.contactId),
      ),
    ];

    for (const contactId of contactIds) {
      const own = live.filter((entry) => entry.contactId === contactId);
      expect((await store.read((db) => readContact(db, contactId))).balancePaisa).toBe(sum(own));
      expect(
        await balancesOnEveryPage(store, (db, last) => readEntryPage(db, contactId, last)),
      ).toEqual(own.map(running));
      await expectTotals(store, { contactId }, own);
    }
    const noted = live.filter(({ note }) => note);
    expect(
      await balancesOnEveryPage(store, (db, last) => searchBookEntries(db, bookId, 'চাল', last)),
    ).toEqual(noted.map(running));
    await expectTotals(store, { bookIds: [bookId] }, live);
    longest = Math.max(longest, noted.length);
    await store.close();
  });

  await fc.assert(holds, { seed: 2027, numRuns: 40 });

  expect(longest).toBeGreaterThan(PAGE_SIZE);
}, 120_000);
