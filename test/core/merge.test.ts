import { addToDigest, emptyDigest } from '@bakinama/core/digest';
import { editedFields, mergeRow, wholeRow } from '@bakinama/core/merge';
import fc from 'fast-check';

const id = 'row';
const contact = wholeRow('Contact', {
  id,
  updatedAt: 10,
  bookId: 'book',
  name: 'রহিম',
  archived: false,
  deleted: false,
});
const applyAll = (writes) => writes.reduce((row, w) => mergeRow('Contact', row, w).row, contact);

const text = fc.option(fc.constantFrom('ক', 'খ', 'গ'));
const writes = fc.uniqueArray(
  fc.record(
    { id: fc.constant(id), updatedAt: fc.nat(60), note: text, phone: text, deleted: fc.boolean() },
    { requiredKeys: ['id', 'updatedAt'] },
  ),
  { selector: ({ updatedAt }) => updatedAt },
);

test('the later write wins field by field, and only older fields keep a time', () => {
  const stored = applyAll([{ id, updatedAt: 30, note: 'new' }]);

  const { row, changed, lost } = mergeRow('Contact', stored, {
    id,
    updatedAt: 20,
    note: 'old',
    phone: '017',
  });

  expect(row).toMatchObject({ note: 'new', phone: '017', name: 'রহিম', updatedAt: 30 });
  expect(row.fieldTimes).toMatchObject({ phone: 20, name: 10 });
  expect([changed, lost, row.fieldTimes.note]).toEqual([true, ['note'], undefined]);
});

test('on a tie the stored value stands, and losing to an equal value is no loss', () => {
  const merged = mergeRow('Contact', contact, { id, updatedAt: 10, name: 'করিম', archived: false });

  expect(merged).toEqual({ row: contact, changed: false, lost: ['name'] });
});

test('a later edit does not bring a deleted row back', () => {
  const row = applyAll([
    { id, updatedAt: 20, deleted: true },
    { id, updatedAt: 30, name: 'করিম' },
  ]);

  expect(row).toMatchObject({ deleted: true, name: 'করিম' });
});

test('an invoice changes only by being deleted, and that is for good', () => {
  const invoice = { id, updatedAt: 10, totalPaisa: 100, status: 'active' };
  const deleted = mergeRow('Invoice', invoice, { id, updatedAt: 20, status: 'deleted' }).row;

  const merged = mergeRow('Invoice', deleted, { ...invoice, updatedAt: 30, totalPaisa: 5 });

  expect(merged.row).toMatchObject({ totalPaisa: 100, status: 'deleted', updatedAt: 20 });
});

test('writes give the same row in any order and however often they arrive', () => {
  fc.assert(
    fc.property(writes, (all) => {
      const byTime = [...all].sort((a, b) => a.updatedAt - b.updatedAt);
      expect(applyAll([...all, ...all])).toEqual(applyAll(byTime));
    }),
  );
});

test('merging two whole rows gives what all their writes would', () => {
  fc.assert(
    fc.property(writes, fc.nat(5), (all, cut) => {
      const { row } = mergeRow('Contact', applyAll(all.slice(0, cut)), applyAll(all.slice(cut)));
      expect(row).toEqual(applyAll(all));
    }),
  );
});

test('an edit sends what differs, with the fields that belong to it', () => {
  const entry = { amountPaisa: 1, type: 'credit', purpose: 'debt', date: 5, day: 'd', note: 'ক' };

  expect(editedFields('LedgerEntry', entry, entry)).toEqual({});
  expect(editedFields('LedgerEntry', entry, { ...entry, date: 6, note: null })).toEqual({
    date: 6,
    day: 'd',
    note: null,
  });
});

test('a digest ignores order, pages and left-out nulls, and notices any value or time', () => {
  const digestOf = (...pages) =>
    pages.reduce((digest, rows) => addToDigest(digest, 'Contact', rows), emptyDigest);
  const other = { ...contact, id: 'other' };
  const digest = digestOf([contact, other]);

  expect(digestOf([other], [{ ...contact, note: undefined }])).toEqual(digest);
  for (const change of [{ name: 'করিম' }, { deleted: true }, { updatedAt: 11 }, { id: 'third' }]) {
    expect(digestOf([contact, { ...other, ...change }])).not.toEqual(digest);
  }
});
