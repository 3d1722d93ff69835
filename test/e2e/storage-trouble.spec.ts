import { dayOf } from '@bakinama/core/days';

import { addContact } from '@/data/contacts/writes';
import { saveInvoice } from '@/data/invoices/save';
import { addProduct } from '@/data/products/writes';

import { seedEntry } from '../support/entries';
import { expect, test } from './support/app';
import { expectBalance, openCustomer, record } from './support/ledger';
import { setSwitch } from './support/tray';

/** Each screen that reads, with something that it shows once it has read. */
async function fillScreens({ store, shopId, bookId }) {
  const date = store.now();
  const day = dayOf(date);
  const contactId = await addContact(store, { bookId, name: 'রহিম', nextPayDate: day });
  const entry = await seedEntry(store, contactId, 500, { note: 'চিনি' });
  const productId = await addProduct(store, {
    shopId,
    name: 'আটা',
    unit: 'কেজি',
    buyPricePaisa: 40_00,
    sellPricePaisa: 50_00,
  });
  const lines = [{ productId, qty: 1, unitPricePaisa: 50_00 }];
  const invoiceId = await saveInvoice(store, {
    shopId,
    kind: 'sale',
    lines,
    discountPaisa: 0,
    date,
    day,
    invoiceMark: '',
  });
  return {
    cashbook: ['/cashbook', 'INV-'],
    stock: ['/stock', 'আটা'],
    reports: ['/reports', '৳'],
    dues: ['/dues', 'রহিম'],
    contact: [`/contacts/${contactId}`, 'চিনি'],
    entry: [`/entries/${entry.id}`, 'চিনি'],
    product: [`/products/${productId}`, 'আটা'],
    invoices: ['/invoices', 'INV-'],
    invoice: [`/invoices/${invoiceId}`, 'আটা'],
  };
}

/** Follows an address without restarting the app. */
function goTo(page, path) {
  return page.evaluate((path) => {
    history.pushState({}, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

test('each screen shows that it is loading, says when it fails, and recovers @tour', async ({
  app,
}) => {
  const { t, page } = app;
  const tryAgain = app.button(t('common.tryAgain'));
  for (const [name, [path, content]] of Object.entries(await app.startWith(fillScreens))) {
    await setSwitch(page, 'storageStalls');
    await goTo(page, path);
    await expect(
      page.getByRole('progressbar', { name: t('common.loading') }).first(),
    ).toBeVisible();
    await app.look(`loading-${name}`);

    await setSwitch(page, 'storageFails');
    await setSwitch(page, 'storageStalls', false);
    await expect(tryAgain).toHaveCount(1);
    await app.look(`failed-${name}`);

    await setSwitch(page, 'storageFails', false);
    await tryAgain.click();
    await expect(app.text(content).first()).toBeVisible();
    await expect(tryAgain).toHaveCount(0);
  }
});

test('a crash shows a Bengali message, and trying again finds everything', async ({
  app,
  complaints,
}) => {
  const { page } = app;
  await openCustomer(app);
  await setSwitch(page, 'offline');
  await record(app, 'gaveCredit', '500');
  await setSwitch(page, 'storageFails');
  await page.reload();
  await expect(app.text('সেভ করা সব হিসাব ফোনে ঠিক আছে।')).toBeVisible();
  await app.look('crash');

  await setSwitch(page, 'storageFails', false);
  await app.button('আবার চেষ্টা করুন').dispatchEvent('click');

  await expectBalance(app, 'owesYou', 500);
  expect(complaints.splice(0).join()).toContain('disk I/O error');
});

test('Save tapped again and again while storage stalls makes one entry', async ({ app }) => {
  const { t, page } = app;
  await openCustomer(app);
  await app.tap(t('terms.gaveCredit'));
  await app.fill(t('common.amount'), '500');

  await setSwitch(page, 'storageStalls');
  await app.button(t('common.save')).click({ clickCount: 3, delay: 50 });
  await setSwitch(page, 'storageStalls', false);

  await expectBalance(app, 'owesYou', 500);
  await expect(app.toast()).toBeVisible();
  await app.back();
  await expect(app.testId('receivable')).toHaveText(app.format.money(500_00));
  expect(await app.toast().count()).toBe(0);
});
