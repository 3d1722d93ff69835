import { periodAround } from '@bakinama/core/days';
import { range } from 'es-toolkit/math';

import { deleteInvoice } from '@/data/invoices/delete';
import { adjustStock, deleteProduct } from '@/data/products/writes';
import { BATCH_SIZE } from '@/data/reports/batch';

import { addShop } from '../support/shop';
import { freeLine, line } from '../trade/support';
import { pagesOf, rowsOf, textOf } from './read-pdf';
import { en, JANUARY, on, openOffice } from './support';

let office;
beforeEach(async () => {
  office = await openOffice();
});

const marks = (kind, count) => range(count).map((index) => `#${kind}${index}`);
const noted = (notes) => notes.map((note) => ({ note, amountPaisa: 1_00 }));

test('the volumes together hold every row once', async () => {
  const notes = {
    entry: marks('entry', 13 * BATCH_SIZE),
    contact: marks('contact', BATCH_SIZE + 1),
    cash: marks('cash', BATCH_SIZE + 1),
    move: marks('move', BATCH_SIZE + 1),
    product: marks('product', BATCH_SIZE + 1),
    invoice: marks('invoice', BATCH_SIZE + 1),
  };
  await office.entries(await office.contact(), noted(notes.entry));
  for (const note of notes.contact) await office.entries(await office.contact(), noted([note]));
  await office.cash(noted(notes.cash));
  const productId = await office.product();
  for (const note of notes.move) await adjustStock(office.store, { productId, qtyDelta: 1, note });
  for (const name of notes.product) await office.product({ name, openingQty: null });
  for (const name of notes.invoice) await office.sell([freeLine(1, 1_00, { name })]);
  const onProgress = jest.fn();

  const volumes = await office.volumes(en, { onProgress });

  const printed = volumes.flatMap(({ file }) => textOf(file.html).match(/#[a-z]+\d+/g));
  expect(printed.sort()).toEqual(Object.values(notes).flat().sort());
  const [first, second] = volumes.map(({ file }) => pagesOf(file.html));
  expect([volumes[0].pageCount, first.length]).toEqual([150, 150]);
  expect(second[0]).toContainEqual(['From the previous page', first.at(-1).at(-1)[1]]);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('a period starts each ledger, cash book and product from its balance before', async () => {
  office.clock.now = on('2026-12-20').date;
  const productId = await office.product();
  const contactId = await office.contact({ openingPaisa: 1000_00 });
  await office.contact({ name: 'Quiet', openingPaisa: -40_00 });
  await office.contact({ name: 'Nobody' });
  await office.cash([{ direction: 'in', amountPaisa: 70_00, ...on('2026-12-31') }]);
  office.clock.now = on('2027-01-10').date;
  await office.sell([line(productId, 3)], { contactId, paidPaisa: 100_00 });
  await office.cash([
    { amountPaisa: 1, ...on('2027-02-01') },
    { amountPaisa: 2, deleted: true },
  ]);

  const [{ file }] = await office.volumes(en, { period: JANUARY });

  const rows = rowsOf(file.html);
  expect(rows.filter(([label]) => /^(Brought|Opening|Closing)/.test(label))).toEqual([
    ['Brought forward', 'You owe ৳40.00'],
    ['Closing balance', 'You owe ৳40.00'],
    ['Brought forward', '৳1,000.00'],
    ['Closing balance', '৳1,050.00'],
    ['Opening balance', '৳70.00'],
    ['Closing balance', '৳170.00'],
    ['Opening balance', '10'],
    ['Closing balance', '7'],
  ]);
  expect(rows.at(-1)).toEqual([
    '10 Jan 2027',
    'Sale · INV-0001 · Rahim Store\nচাল · 3 কেজি × ৳50.00',
    '৳150.00',
    '৳100.00',
  ]);
  expect(file.fileName).toBe('All records, Volume 1 - মায়ের দোয়া স্টোর - January 2027.pdf');
});

test('archived books and a deleted product’s moves are kept, and a deleted invoice is not', async () => {
  const bookId = await office.book({ kind: 'cash', name: 'Old till', archived: true });
  await office.cash([{ bookId, amountPaisa: 5_00 }]);
  await deleteProduct(office.store, await office.product({ name: 'Salt' }));
  await deleteInvoice(office.store, (await office.sell([freeLine(1, 77_00)])).id);

  const [{ file }] = await office.volumes(en);

  expect(textOf(file.html)).toMatch(/Old till[^]*Salt\n.*Deleted product/);
  expect(textOf(file.html)).not.toContain('77.00');
});

test('each shop has its own file, and the personal books have one that names no shop', async () => {
  const branch = await addShop(office.store);
  const bookId = office.personalBookId;
  await office.cash([
    { note: '#main', amountPaisa: 1 },
    { note: '#branch', amountPaisa: 1, bookId: branch.cashBookId },
    { note: '#spent', amountPaisa: 1, bookId },
  ]);
  await office.entries(await office.contact({ bookId }), [
    { note: '#lent', amountPaisa: 1, bookId },
  ]);

  const files = (await office.volumes(en)).map(({ file }) => file);

  expect(files.map(({ html }) => textOf(html).match(/#\w+/g))).toEqual([
    ['#main'],
    ['#branch'],
    ['#lent', '#spent'],
  ]);
  expect(new Set(files.map(({ fileName }) => fileName)).size).toBe(3);
  expect(files[2].html + files[2].fileName).not.toContain('স্টোর');
});

test('a period with nothing in it makes no file', async () => {
  await office.cash([{ amountPaisa: 1 }]);

  expect(await office.volumes(en, { period: periodAround('year', '2020-01-01') })).toEqual([]);
});

test('an entry that arrives behind the reading is not missed', async () => {
  const contactId = await office.contact();
  await office.entries(contactId, noted(marks('entry', 2 * BATCH_SIZE)));
  let arrival;
  function onProgress(fraction) {
    if (fraction > 0.4)
      arrival ??= office.entries(contactId, [{ amountPaisa: 7, ...on('2026-01-01') }]);
  }

  const [{ file }] = await office.volumes(en, { onProgress });

  expect(rowsOf(file.html).at(-1)).toEqual(['Closing balance', '৳500.07']);
});

test('cancelling stops the reading', async () => {
  await office.cash(noted(marks('cash', 4 * BATCH_SIZE)));
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  expect(await office.volumes(en, { signal: controller.signal, onProgress })).toBeNull();
  expect(onProgress.mock.calls).toEqual([[0.25]]);
});
