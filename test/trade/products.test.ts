import { deleteInvoice } from '@/data/invoices/delete';
import { readInvoicePage } from '@/data/invoices/reads';
import { readMovePage, searchProducts } from '@/data/products/reads';
import { stockAfterSale, stockLevel } from '@/data/products/stock-level';
import { adjustStock, deleteProduct } from '@/data/products/writes';

import { openNodeSqlite } from '../../dev/node/sqlite';
import { addShop, openShop } from '../support/shop';
import { counterOf, line } from './support';

let connection, shop, store, counter;

beforeEach(async () => {
  connection = openNodeSqlite();
  shop = await openShop(connection);
  store = shop.store;
  counter = counterOf(shop);
});

async function everyItem(readPage, cursor = null) {
  const { items, next } = await store.read((db) => readPage(db, cursor));
  return next ? [...items, ...(await everyItem(readPage, next))] : items;
}

async function namesFound(typed) {
  const found = await everyItem((db, last) => searchProducts(db, shop.shopId, typed, last));
  return found.map(({ name }) => name);
}

test('tenths add up exactly, and the moves keep their reasons, newest first', async () => {
  const productId = await counter.product({ openingQty: 6 });
  for (let count = 1; count <= 60; count++) {
    await adjustStock(store, { productId, qtyDelta: -0.1, note: `নষ্ট ${count}` });
  }

  expect(await counter.stockOf(productId)).toBe(0);
  const moves = await everyItem((db, last) => readMovePage(db, productId, last));
  expect(moves.map(({ note }) => note)).toEqual([
    ...Array.from({ length: 60 }, (_, index) => `নষ্ট ${60 - index}`),
    null,
  ]);
});

test('search puts spelling before sound, and leaves out deleted and other shops’ products', async () => {
  for (const name of ['চিনি', 'Chini Gura', 'আটা']) await counter.product({ name });
  await deleteProduct(store, await counter.product({ name: 'লাল চিনি' }));
  await counterOf({ store, ...(await addShop(store, 'শাখা')) }).product({ name: 'সাদা চিনি' });

  expect(await namesFound('চিনি')).toEqual(['চিনি', 'Chini Gura']);
  expect(await namesFound(' CHINI ')).toEqual(['Chini Gura', 'চিনি']);
  expect(await namesFound("%'")).toEqual([]);
});

test.each(['', 'সাবান'])('the pages for "%s" hold each product once', async (typed) => {
  const names = Array.from({ length: 110 }, (_, index) => (index < 55 ? 'Saban' : 'সাবান'));
  for (const name of names) await counter.product({ name, openingQty: null });
  expect(await namesFound(typed)).toEqual(typed ? names.reverse() : names);
});

test.each([
  [-1, null, 'negative'],
  [0, null, 'enough'],
  [0, 0, 'low'],
  [1005, 1.005, 'low'],
  [1006, 1.005, 'enough'],
])('%i thousandths with a limit of %s is %s', (stockThousandths, lowStockAt, level) => {
  expect(stockLevel({ stockThousandths, lowStockAt })).toBe(level);
});

test('the stock left after a sale counts every line of the product, exactly', () => {
  const lines = [line('rice', 0.1), line('salt', 5), line('rice', 0.2)];
  expect(stockAfterSale({ id: 'rice', stockThousandths: 300 }, lines)).toBe(0);
});

test('no read scans a table that grows, and no list is sorted outside its index', async () => {
  const productId = await counter.product();
  const contactId = await counter.contact();
  const query = jest.spyOn(connection, 'query');
  async function plansOf(job) {
    query.mockClear();
    await job();
    const reads = query.mock.calls.filter(([sql]) => sql.startsWith('select'));
    const plans = reads.map(([sql, params]) =>
      connection.query(`EXPLAIN QUERY PLAN ${sql}`, params),
    );
    return String(await Promise.all(plans));
  }

  const writing = await plansOf(async () => {
    const { id } = await counter.sell([line(productId, 1)], { contactId, paidPaisa: 1 });
    await deleteInvoice(store, id);
  });
  const last = { id: '', day: '2027-01-15', date: 0, searchKey: '' };
  const listing = await plansOf(() =>
    store.read(async (db) => {
      await searchProducts(db, shop.shopId, '', last);
      await readMovePage(db, productId, last);
      await readInvoicePage(db, shop, last);
      await readInvoicePage(db, { ...shop, kind: 'purchase' }, last);
    }),
  );

  expect(writing).toContain('Invoice_number');
  expect(writing).not.toMatch(/SCAN (?!Book)/);
  expect(listing).toMatch(/Product_shop.*StockMove_product.*Invoice_shop.*Invoice_kind/);
  expect(listing).not.toMatch(/SCAN|TEMP B-TREE/);
});
