import { MAX_AMOUNT_PAISA } from '@bakinama/core/limits';

import { deleteInvoice } from '@/data/invoices/delete';
import { readInvoice, readInvoicePage } from '@/data/invoices/reads';
import { deleteProduct, updateProduct } from '@/data/products/writes';
import { act } from '@/data/store/action';

import { addShop, openShop } from '../support/shop';
import { counterOf, freeLine, line } from './support';

let shop, store, counter, rice, contactId;

const sql = (text) => store.read((db) => db.connection.query(text, []));
const pendingOps = () => sql('SELECT actionId, "table" FROM PendingOp ORDER BY seq');

async function books() {
  const [[cash, balance]] = await sql(
    'SELECT (SELECT total(signedPaisa) FROM CashEntry), sum(balancePaisa) FROM Contact',
  );
  return { stock: await counter.stockOf(rice), cash, balance };
}

beforeEach(async () => {
  shop = await openShop();
  store = shop.store;
  counter = counterOf(shop);
  rice = await counter.product();
  contactId = await counter.contact();
  await sql('DELETE FROM PendingOp');
});

describe('postings', () => {
  test('a part-paid sale posts stock, cash and credit in one action, invoice first', async () => {
    const { id } = await counter.sell([line(rice, 3)], { contactId, paidPaisa: 100_00 });

    expect(await books()).toEqual({ stock: 7, cash: 100_00, balance: 50_00 });
    expect(await sql('SELECT bookId, category, invoiceId FROM CashEntry')).toEqual([
      [shop.cashBookId, 'sale', id],
    ]);
    expect(await sql('SELECT type, purpose, note, invoiceId FROM LedgerEntry')).toEqual([
      ['credit', 'regular', 'INV-0001', id],
    ]);
    const ops = await pendingOps();
    expect(ops).toEqual(
      ['Invoice', 'StockMove', 'CashEntry', 'LedgerEntry'].map((table) => [ops[0][0], table]),
    );
  });

  test('the unpaid part of a purchase is the owner’s own debt', async () => {
    await counter.buy([line(rice, 20, 42_00)], {
      contactId,
      discountPaisa: 40_00,
      paidPaisa: 300_00,
    });

    expect(await books()).toEqual({ stock: 30, cash: -300_00, balance: -500_00 });
    expect(await sql('SELECT type, purpose FROM LedgerEntry')).toEqual([['payment', 'debt']]);
    expect(await sql('SELECT category FROM CashEntry')).toEqual([['purchase']]);
  });

  test.each([
    ['paid in full', {}, ['Invoice', 'CashEntry']],
    ['wholly on credit', { paidPaisa: 0 }, ['Invoice', 'LedgerEntry']],
    ['given away', { discountPaisa: 80_00 }, ['Invoice']],
  ])('a free-text sale %s posts no row of zero', async (_, fields, tables) => {
    await counter.sell([freeLine(1, 80_00)], { contactId, ...fields });
    expect((await pendingOps()).map(([, table]) => table)).toEqual(tables);
  });

  test('cash goes to the main cash book, whichever others exist', async () => {
    const book = { shopId: shop.shopId, kind: 'cash', name: 'বিকাশ', archived: false };
    const id = '00000000-0000-7000-8000-000000000000';
    await act(store, (action) => action.create('Book', { ...book, id }));
    await counter.sell([line(rice, 1)]);
    expect(await sql('SELECT bookId FROM CashEntry')).toEqual([[shop.cashBookId]]);
  });

  test('a sale on credit at a zero balance clears a payment date that has passed', async () => {
    await act(store, (action) =>
      action.update('Contact', contactId, { nextPayDate: '2027-01-01' }),
    );
    await counter.sell([line(rice, 1)], { contactId, paidPaisa: 0 });
    expect(await sql('SELECT nextPayDate FROM Contact')).toEqual([[null]]);
  });

  test('a failure at the last posting leaves nothing behind', async () => {
    await sql(
      `CREATE TRIGGER fail BEFORE INSERT ON LedgerEntry BEGIN SELECT RAISE(ABORT, 'full'); END`,
    );
    const sale = counter.sell([line(rice, 3)], { contactId, paidPaisa: 1 });
    await expect(sale).rejects.toMatchObject({ message: 'full' });
    expect(await books()).toEqual({ stock: 10, cash: 0, balance: 0 });
    expect(await pendingOps()).toEqual([]);
  });
});

describe('figures', () => {
  test('each line is rounded once, half up, before the lines are added', async () => {
    const lines = [
      line(rice, 1.005, 1_00),
      line(rice, 0.5, 1),
      line(rice, 0.5, 1),
      line(rice, 0.333, 10_01),
    ];
    expect((await counter.sell(lines)).totalPaisa).toBe(101 + 1 + 1 + 333);
    expect(await counter.stockOf(rice)).toBe(7.662);
  });

  test('a sale keeps its names and costs when the product changes or goes', async () => {
    const sale = await counter.sell([line(rice, 3), freeLine(2, 30_00, { unitCostPaisa: 10_00 })]);
    await updateProduct(store, rice, { name: 'আটা', buyPricePaisa: 99_00 });
    await deleteProduct(store, rice);

    expect(sale).toMatchObject({ totalPaisa: 210_00, costPaisa: 140_00, contact: null });
    expect(sale.lines[0]).toMatchObject({ name: 'চাল', unit: 'কেজি', unitCostPaisa: 40_00 });
    expect(await store.read((db) => readInvoice(db, sale.id))).toEqual(sale);
  });

  test('200 lines and the largest total are saved', async () => {
    await counter.sell(Array(200).fill(line(rice, 0.1)));
    await counter.sell([freeLine(1, MAX_AMOUNT_PAISA)]);
    expect(await books()).toMatchObject({ stock: -10, cash: MAX_AMOUNT_PAISA + 1000_00 });
  });

  test.each([
    ['noLines', [], {}],
    ['tooManyLines', Array(201).fill(freeLine(1, 1)), {}],
    ['totalTooLarge', [freeLine(1, MAX_AMOUNT_PAISA), freeLine(1, 1)], {}],
    ['totalTooLarge', [freeLine(999_999_999, 0, { unitCostPaisa: MAX_AMOUNT_PAISA })], {}],
    ['discountTooLarge', [freeLine(1, 100)], { discountPaisa: 101 }],
    ['discountPaisa', [freeLine(1, 100)], { discountPaisa: -1 }],
    ['paidTooLarge', [freeLine(1, 100)], { discountPaisa: 1, paidPaisa: 100 }],
    ['contactNeeded', [freeLine(1, 100)], { paidPaisa: 99 }],
    ['qty', [freeLine(0, 100)], {}],
    ['qty', [freeLine(0.0005, 100)], {}],
  ])('an invoice is refused for %s, and nothing is written', async (cause, lines, fields) => {
    await expect(counter.sell(lines, fields)).rejects.toThrow(cause);
    expect(await pendingOps()).toEqual([]);
  });

  test('an invoice takes no product or contact from another shop or a personal book', async () => {
    const friend = await counter.contact({ bookId: shop.personalBookId });
    const branch = counterOf({ store, ...(await addShop(store, 'শাখা')) });

    await expect(branch.sell([line(rice, 1)])).rejects.toThrow('product');
    await expect(branch.sell([freeLine(1, 1)], { contactId })).rejects.toThrow('contact');
    await expect(counter.sell([line(rice, 1)], { contactId: friend })).rejects.toThrow('contact');
  });
});

describe('deleting', () => {
  test.each(['sell', 'buy'])('reverses all that "%s" posted, and only once', async (trade) => {
    const lines = [line(rice, 3), line(rice, 0.125), freeLine(1, 5_00)];
    const { id } = await counter[trade](lines, { contactId, paidPaisa: 100_00 });

    await deleteInvoice(store, id);
    const ops = await pendingOps();
    await deleteInvoice(store, id);

    expect(await books()).toEqual({ stock: 10, cash: 0, balance: 0 });
    expect(await pendingOps()).toEqual(ops);
    expect((await store.read((db) => readInvoice(db, id))).status).toBe('deleted');
  });

  test('does not repeat a reversal that arrived before the invoice’s status', async () => {
    const { id } = await counter.sell([line(rice, 3)]);
    await deleteInvoice(store, id);
    await sql(`UPDATE Invoice SET status = 'active'`);
    await deleteInvoice(store, id);
    expect(await counter.stockOf(rice)).toBe(10);
  });
});

describe('numbers and the list', () => {
  const setNext = (nextInvoiceNo) =>
    act(store, (action) => action.update('Shop', shop.shopId, { nextInvoiceNo }));

  test('from 451: sell, delete, sell gives 451, then 452', async () => {
    await setNext(451);
    const first = await counter.sell([line(rice, 1)]);
    await deleteInvoice(store, first.id);
    const second = await counter.sell([line(rice, 1)]);
    expect([first.number, second.number]).toEqual(['INV-0451', 'INV-0452']);
  });

  test('a lower setting reuses no number, and each shop counts for itself', async () => {
    await setNext(9999);
    await counter.buy([line(rice, 1)]);
    await setNext(1);
    const branch = counterOf({ store, ...(await addShop(store, 'শাখা')) });

    expect((await counter.sell([line(rice, 1)])).number).toBe('INV-10000');
    expect((await branch.sell([freeLine(1, 1)])).number).toBe('INV-0001');
  });

  test('pages hold each invoice once, newest first, though all share one instant', async () => {
    await counter.buy([line(rice, 1)], { contactId });
    for (let count = 0; count < 59; count++) await counter.sell([freeLine(1, 1)]);
    const page = (kind, last) => store.read((db) => readInvoicePage(db, { ...shop, kind }, last));

    const first = await page(undefined, null);
    const second = await page(undefined, first.next);
    expect([...first.items, ...second.items].map(({ runningNo }) => runningNo)).toEqual(
      Array.from({ length: 60 }, (_, index) => 60 - index),
    );
    expect(second.next).toBeNull();
    expect((await page('purchase', null)).items).toMatchObject([{ contactName: 'মোহন' }]);
  });
});
