import { periodAround } from '@bakinama/core/days';

import { deleteInvoice } from '@/data/invoices/delete';
import { deleteProduct, updateProduct } from '@/data/products/writes';
import { readReport } from '@/data/reports/report';
import { reportPaper } from '@/documents/report';

import { rowsOf } from '../documents/read-pdf';
import { ALL_TIME, en, JANUARY, on, openOffice, render } from '../documents/support';
import { addShop } from '../support/shop';
import { counterOf, freeLine, line } from '../trade/support';

let office, productId;

/** Sales of 1,000 that cost 600, and an expense of 100. */
beforeEach(async () => {
  office = await openOffice();
  productId = await office.product({ buyPricePaisa: 60_00 });
  await office.sell([line(productId, 10, 100_00)]);
  await office.cash([{ amountPaisa: 100_00 }]);
});

function report(period = JANUARY, kind = 'shop') {
  return office.store.read((db) => readReport(db, { kind, shopId: office.shopId }, period));
}

test('profit is sales less the cost of goods less expenses', async () => {
  expect(await report()).toMatchObject({
    salesPaisa: 1000_00,
    costPaisa: 600_00,
    expensesPaisa: 100_00,
    profitPaisa: 300_00,
  });
});

test('a purchase invoice and loose income move cash, and not profit', async () => {
  await office.buy([line(productId, 5, 60_00)]);
  await office.cash([{ direction: 'in', category: 'sale', amountPaisa: 50_00 }]);

  expect(await report()).toMatchObject({
    profitPaisa: 300_00,
    cash: { inPaisa: 1050_00, outPaisa: 400_00 },
  });
});

test('a sale on credit counts in full, after its discount', async () => {
  const contactId = await office.contact();
  await office.sell([line(productId, 1, 100_00)], { contactId, discountPaisa: 1, paidPaisa: 0 });

  expect(await report()).toMatchObject({
    profitPaisa: 339_99,
    cash: { inPaisa: 1000_00 },
    ledger: { regular: { credit: 99_99 } },
  });
});

test('deleted rows, new prices and other shops change nothing', async () => {
  const before = await report();
  const contactId = await office.contact();
  const sale = await office.sell([line(productId, 2)], { contactId, paidPaisa: 10_00 });
  await deleteInvoice(office.store, sale.id);
  await office.cash([{ amountPaisa: 7_00, deleted: true }]);
  await office.entries(contactId, [{ amountPaisa: 9_00, deleted: true }]);
  await updateProduct(office.store, productId, { buyPricePaisa: 99_00 });
  await deleteProduct(office.store, productId);
  const branch = await addShop(office.store, 'Branch');
  await counterOf({ store: office.store, ...branch }).sell([freeLine(1, 5_00)]);
  await office.cash([{ bookId: branch.cashBookId, amountPaisa: 3_00 }]);

  expect(await report()).toEqual(before);
});

test('archived books count', async () => {
  const till = await office.book({ kind: 'cash', name: 'Till', archived: true });
  const bookId = await office.book({ kind: 'ledger', name: 'Old', archived: true });
  await office.cash([{ bookId: till, amountPaisa: 20_00 }]);
  await office.entries(await office.contact({ bookId }), [{ bookId, amountPaisa: 8_00 }]);

  expect(await report()).toMatchObject({
    profitPaisa: 280_00,
    ledger: { regular: { credit: 8_00 } },
  });
});

test('a period holds both its ends, and nothing beyond them', async () => {
  const days = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'];
  await office.cash(days.map((day, index) => ({ amountPaisa: 2 ** index, ...on(day) })));
  const expenses = async (period) => (await report(period)).expensesPaisa;

  expect(await expenses(periodAround('day', '2027-01-31'))).toBe(4);
  expect(await expenses(JANUARY)).toBe(100_06);
  expect(await expenses(periodAround('year', '2027-01-31'))).toBe(100_14);
  expect(await expenses(ALL_TIME)).toBe(100_15);
  expect(await report({ from: '2026-12-31', to: '2027-01-01' })).toMatchObject({ profitPaisa: -3 });
});

test('lending 5,000, getting it back and spending 300 leaves the shop’s profit unchanged', async () => {
  const before = await report();
  const bookId = office.personalBookId;
  await office.entries(await office.contact({ bookId }), [
    { bookId, amountPaisa: 5000_00 },
    { bookId, amountPaisa: 5000_00, type: 'payment' },
  ]);
  await office.cash([{ bookId, category: 'groceries', amountPaisa: 300_00 }]);

  expect(await report()).toEqual(before);
  expect(await report(JANUARY, 'personal')).toMatchObject({
    cash: { inPaisa: 0, outPaisa: 300_00 },
    categories: [{ category: 'groceries', paisa: 300_00 }],
    ledger: { regular: { credit: 5000_00, payment: 5000_00 } },
  });
});

test('the PDF calls a loss a loss, and gives other purposes their own lines', async () => {
  await office.cash([{ amountPaisa: 350_00 }]);
  await office.entries(await office.contact(), [
    { amountPaisa: 70_00 },
    { amountPaisa: 20_00, type: 'payment', purpose: 'writeOff' },
  ]);

  const rows = rowsOf(render(en, reportPaper(en, await report(), { name: 'Shop' }, JANUARY)));

  expect(rows[1]).toEqual(['Loss (invoiced sales)\n৳50.00', 'Income − expense\n৳550.00']);
  expect(rows.filter((row) => row.length === 3).slice(3, 6)).toEqual([
    ['Gave credit', '', '৳70.00'],
    ['Got payment', '', '৳0.00'],
    ['Write off', '', '৳20.00'],
  ]);
});
