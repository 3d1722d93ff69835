import { randomUUID } from 'node:crypto';

export const T0 = Date.parse('2027-01-15T10:00:00+06:00');
const dated = { date: T0, day: '2027-01-15' };
export const JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

export function upsert(table, payload, updatedAt = T0) {
  return { id: randomUUID(), table, op: 'upsert', payload, updatedAt };
}

export function remove(table, id, updatedAt = T0 + 1) {
  return { id: randomUUID(), table, op: 'delete', payload: { id }, updatedAt };
}

/** The smallest shop, book and contact, with the ops that create them and makers of their rows. */
export function smallShop() {
  const shop = {
    id: randomUUID(),
    name: 'মায়ের দোয়া',
    type: 'grocery',
    invoicePrefix: 'INV-',
    nextInvoiceNo: 1,
    createdAt: T0,
  };
  const book = { id: randomUUID(), shopId: shop.id, kind: 'ledger', name: 'খাতা', archived: false };
  const contact = {
    id: randomUUID(),
    bookId: book.id,
    name: 'রহিম',
    archived: false,
    deleted: false,
  };
  return {
    shop,
    book,
    contact,
    ops: [upsert('Shop', shop), upsert('Book', book), upsert('Contact', contact)],
    entry: (fields) => ({
      id: randomUUID(),
      contactId: contact.id,
      bookId: book.id,
      type: 'credit',
      purpose: 'regular',
      amountPaisa: 500_00,
      ...dated,
      deleted: false,
      ...fields,
    }),
    invoice: (fields) => ({
      id: randomUUID(),
      shopId: shop.id,
      number: 'INV-0001',
      kind: 'sale',
      lines: [{ productId: null, name: 'চাল', qty: 1.005, unitPricePaisa: 100, unitCostPaisa: 80 }],
      discountPaisa: 1,
      totalPaisa: 100,
      paidPaisa: 100,
      status: 'active',
      ...dated,
      ...fields,
    }),
  };
}

/** Signs in a new account that already holds a small shop. */
export async function ownerWithShop(api) {
  const owner = await api.signIn();
  const shop = smallShop();
  await owner.push(shop.ops);
  const rows = async (table) => (await owner.pull()).body.changes[table] ?? [];
  return { ...owner, ...shop, rows };
}

/** Creates one row of each table that a small shop lacks, with values at the edges of their range. */
export function everyOtherRecord({ shop, book, entry, invoice }) {
  const sale = invoice({ runningNo: 999_999_999 });
  const credit = entry({ invoiceId: sale.id, date: -8.64e15, day: '0001-01-01', note: '' });
  const before = { type: 'credit', purpose: 'debt', amountPaisa: 1, ...dated, deleted: false };
  const productId = randomUUID();
  const create = (table, fields) => upsert(table, { id: randomUUID(), ...fields });
  return [
    create('Product', {
      id: productId,
      shopId: shop.id,
      name: 'চাল',
      unit: 'কেজি',
      buyPricePaisa: 0,
      sellPricePaisa: 999_999_999_00,
      lowStockAt: 0.001,
      deleted: false,
    }),
    create('Invoice', sale),
    create('LedgerEntry', credit),
    create('EntryEdit', {
      entryId: credit.id,
      kind: 'edit',
      before,
      after: { ...before, note: null },
      ...dated,
    }),
    create('CashEntry', {
      bookId: book.id,
      direction: 'in',
      category: 'null',
      amountPaisa: 1,
      date: 8.64e15,
      day: '9999-12-31',
      deleted: true,
    }),
    create('StockMove', { productId, qtyDelta: -999_999_998.999, reason: 'adjust', ...dated }),
  ];
}
