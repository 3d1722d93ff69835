import { deleteInvoice } from '@/data/invoices/delete';
import { updateProduct } from '@/data/products/writes';
import { readWorkspace } from '@/data/workspace';

import { lines } from '../support/phone';
import { openAccount, signedInPhone, time } from '../sync/setup';
import { counterOf, line } from './support';

/** Two phones of one shop that both know of ten kilos of rice. */
async function twoPhones() {
  const account = await openAccount();
  const { shop } = await account.phone.store.read(readWorkspace);
  const counter = (phone) => counterOf({ ...phone.session, shopId: shop.id });
  const rice = await counter(account.phone).product();
  await account.phone.syncNow();
  const phones = [account.phone, await signedInPhone(account.number)];

  async function syncBoth() {
    for (const phone of [...phones, ...phones]) {
      phone.line = lines.good;
      await phone.syncNow();
    }
  }
  const goOffline = () => phones.forEach((phone) => (phone.line = lines.offline));
  return { ...account, phones, counter, rice, syncBoth, goOffline };
}

test('two offline phones each sell one: two numbers, both unchanged, and stock 8', async () => {
  const { phones, counter, rice, syncBoth, goOffline } = await twoPhones();
  goOffline();
  const printed = [];
  for (const phone of phones) printed.push((await counter(phone).sell([line(rice, 1)])).number);
  await syncBoth();

  expect(printed).toEqual(['INV-0001', 'INV-0001B']);
  for (const phone of phones) {
    expect((await phone.sql('SELECT number FROM Invoice ORDER BY 1')).flat()).toEqual(printed);
    expect(await counter(phone).stockOf(rice)).toBe(8);
  }
});

test('two offline phones delete one invoice, and everything returns once', async () => {
  const { phones, counter, rice, contactId, balance, syncBoth, goOffline } = await twoPhones();
  const sale = await counter(phones[0]).sell([line(rice, 3)], { contactId, paidPaisa: 100_00 });
  await syncBoth();
  goOffline();
  for (const phone of phones) {
    await deleteInvoice(phone.store, sale.id);
    await time.pass(1000);
  }
  await syncBoth();

  for (const phone of phones) {
    expect(await counter(phone).stockOf(rice)).toBe(10);
    expect(await balance(phone)).toBe(0);
    expect(await phone.sql('SELECT deleted FROM CashEntry')).toEqual([[1]]);
    expect(phone.status).toMatchObject({ pending: 0, lostEdits: 0 });
  }
});

test('the server takes an invoice of 200 rounded lines, sold at the cost the phone knew', async () => {
  const { phones, counter, rice, syncBoth, goOffline } = await twoPhones();
  goOffline();
  await updateProduct(phones[1].store, rice, { buyPricePaisa: 45_00 });
  await counter(phones[0]).sell(Array(200).fill(line(rice, 0.005, 1_00)), { discountPaisa: 1 });
  await syncBoth();

  expect(await phones[1].sql('SELECT totalPaisa, costPaisa FROM Invoice')).toEqual([[199, 40_00]]);
  expect(await counter(phones[1]).stockOf(rice)).toBe(9);
});
