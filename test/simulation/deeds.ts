import { dayOf } from '@bakinama/core/days';

import { addCashEntry } from '@/data/cash/writes';
import { addContact, deleteContact, updateContact } from '@/data/contacts/writes';
import { addEntry, deleteEntry, editEntry, restoreEntry } from '@/data/entries/writes';
import { deleteInvoice } from '@/data/invoices/delete';
import { saveInvoice } from '@/data/invoices/save';
import { addProduct, adjustStock } from '@/data/products/writes';
import { updateSettings } from '@/data/settings';
import { createShop } from '@/data/shops';

import { JPEG } from '../support/ops';
import { FORBIDDEN } from './faulty-line';

/** What a user has at hand: the phone's own rows, and things to type. */
async function userOf({ random, isCalm }, phone) {
  /** Favours the oldest, so that phones often change the same row. */
  async function pick(table, where = 'true') {
    const ids = (await phone.sql(`SELECT id FROM ${table} WHERE ${where} ORDER BY id`)).flat();
    return random.chance(0.6) ? ids[0] : random.pick(ids);
  }
  const date = phone.store.now();
  return {
    ...phone.session,
    random,
    pick,
    shopId: await pick('Shop'),
    bookId: await pick('Book', "kind = 'ledger'"),
    cashBookId: await pick('Book', "kind = 'cash'"),
    dated: { date, day: dayOf(date) },
    amountPaisa: random.int(1, 5000_00),
    text: !isCalm && random.chance(0.06) ? FORBIDDEN : `ক${random.int(1, 1e6)}`,
  };
}

async function trade(user, kind) {
  const { random, store, shopId, dated, account } = user;
  const contactId = await user.pick('Contact', 'NOT deleted');
  const productId = await user.pick('Product');
  if (!contactId || !productId) return;
  const line = { productId, qty: random.int(1, 5), unitPricePaisa: user.amountPaisa };
  const extra = { name: user.text, qty: 1, unitPricePaisa: 100, unitCostPaisa: 0 };
  const total = line.qty * line.unitPricePaisa + extra.unitPricePaisa;
  const paidPaisa = random.pick([0, random.int(0, total), total]);
  const id = await saveInvoice(store, {
    shopId,
    kind,
    contactId,
    lines: [line, extra],
    discountPaisa: 0,
    paidPaisa,
    ...dated,
    invoiceMark: account.invoiceMark,
  });
  const sign = kind === 'sale' ? 1 : -1;
  const effects = {
    [productId]: -sign * line.qty,
    CashEntry: sign * paidPaisa,
    LedgerEntry: sign * (total - paidPaisa),
  };
  return { table: 'Invoice', id, isCreate: true, uses: [contactId, productId], effects };
}

async function changeEntry(user, where, fields, change) {
  const id = await user.pick('LedgerEntry', `invoiceId IS NULL AND ${where}`);
  if (!id) return;
  await change(user.store, id, fields);
  return { table: 'LedgerEntry', id, fields };
}

/**
 * Each deed goes through the app's own write function, and describes what the user meant: the row
 * and `fields` to be saved, the other rows that it `uses`, and its `effects` on totals.
 */
const deeds = {
  async openShop({ store }) {
    const bookNames = { ledger: 'খাতা', cash: 'ক্যাশ', personal: 'নিজের' };
    const id = await createShop(store, { name: 'দোকান', type: 'grocery', bookNames });
    return { table: 'Shop', id, isCreate: true };
  },
  async addContact({ store, bookId, text: name }) {
    const id = await addContact(store, { bookId, name });
    return { table: 'Contact', id, isCreate: true, fields: { name } };
  },
  async editContact({ store, random, text, dated, pick }) {
    const id = await pick('Contact');
    const fields = random.pick([{ name: text }, { note: text }, { nextPayDate: dated.day }]);
    return (await updateContact(store, id, fields)) && { table: 'Contact', id, fields };
  },
  async deleteContact({ store, pick }) {
    const id = await pick('Contact');
    return (await deleteContact(store, id)) && { table: 'Contact', id, fields: { deleted: true } };
  },
  async addEntry({ store, random, amountPaisa, text: note, dated, pick, photos }) {
    const contactId = await pick('Contact');
    const photo = random.chance(0.1) && Buffer.concat([JPEG, random.bytes(8)]);
    const photoUrl = photo ? await photos.keep(photo) : null;
    const fields = { type: random.pick(['credit', 'payment']), amountPaisa, note, photoUrl };
    const { id } = await addEntry(store, { ...fields, ...dated, contactId, purpose: 'regular' });
    return { table: 'LedgerEntry', id, isCreate: true, uses: [contactId], fields };
  },
  editEntry(user) {
    const fields = user.random.pick([{ amountPaisa: user.amountPaisa }, { note: user.text }]);
    return changeEntry(user, 'true', fields, editEntry);
  },
  deleteEntry: (user) => changeEntry(user, 'NOT deleted', { deleted: true }, deleteEntry),
  restoreEntry: (user) => changeEntry(user, 'deleted', { deleted: false }, restoreEntry),
  async spend({ store, cashBookId: bookId, amountPaisa, dated }) {
    const fields = { bookId, direction: 'out', category: 'rent', amountPaisa };
    const id = await addCashEntry(store, { ...fields, ...dated });
    return { table: 'CashEntry', id, isCreate: true, fields };
  },
  async addProduct({ store, shopId }) {
    const fields = { shopId, name: 'চাল', unit: 'kg', buyPricePaisa: 60_00, sellPricePaisa: 70_00 };
    const id = await addProduct(store, { ...fields, openingQty: 10 });
    return { table: 'Product', id, isCreate: true, fields, effects: { [id]: 10 } };
  },
  async adjustStock({ store, random, pick }) {
    const fields = { productId: await pick('Product'), qtyDelta: random.pick([-3, -1, 2, 7]) };
    const id = await adjustStock(store, { ...fields, note: 'গণনা' });
    const effects = { [fields.productId]: fields.qtyDelta };
    return { table: 'StockMove', id, isCreate: true, fields, effects };
  },
  sell: (user) => trade(user, 'sale'),
  buy: (user) => trade(user, 'purchase'),
  async deleteInvoice({ store, pick }) {
    const id = await pick('Invoice', "status = 'active'");
    if (!id) return;
    await deleteInvoice(store, id);
    return { table: 'Invoice', id, undoes: id, fields: { status: 'deleted' } };
  },
  async setReminderTime({ store, random, account }) {
    const fields = { reminderTime: `${random.int(10, 23)}:${random.int(10, 59)}` };
    await updateSettings(store, fields);
    return { table: 'User', id: account.id, fields };
  },
};

const weights = {
  addContact: 5,
  editContact: 16,
  deleteContact: 3,
  setReminderTime: 2,
  addEntry: 22,
  editEntry: 22,
  deleteEntry: 6,
  restoreEntry: 4,
  spend: 3,
  addProduct: 1,
  adjustStock: 4,
  sell: 11,
  buy: 5,
  deleteInvoice: 10,
};

/** An account first gets a shop, a customer and a product. */
export async function doSomething(world, phone) {
  const user = await userOf(world, phone);
  if (!user.shopId) return deeds.openShop(user);
  if (!(await user.pick('Contact'))) return deeds.addContact(user);
  if (!(await user.pick('Product'))) return deeds.addProduct(user);
  // The same deed on another phone is what makes a conflict.
  if (!world.lastDeed || world.random.chance(0.65)) world.lastDeed = world.random.weighted(weights);
  return deeds[world.lastDeed](user);
}

/** Retypes the text that the server refused, in the row's own form. */
export async function correct({ store }, { table, id, fields: typed }) {
  const fields = typed.name === FORBIDDEN ? { name: 'ঠিক' } : { note: 'ঠিক' };
  await (table === 'Contact' ? updateContact : editEntry)(store, id, fields);
  return { table, id, fields };
}
