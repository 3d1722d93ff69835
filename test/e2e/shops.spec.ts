import { dayOf } from '@bakinama/core/days';

import { addCashEntry } from '@/data/cash/writes';
import { addContact } from '@/data/contacts/writes';
import { addProduct } from '@/data/products/writes';
import { readSettings } from '@/data/settings';

import { expect, test } from './support/app';

async function fillFirstShop({ store, shopId, bookId, cashBookId }) {
  const date = store.now();
  await addContact(store, { bookId, name: 'রহিম', openingPaisa: 500_00 });
  await addProduct(store, {
    shopId,
    name: 'মিনিকেট',
    unit: 'কেজি',
    buyPricePaisa: 60_00,
    sellPricePaisa: 70_00,
  });
  await addCashEntry(store, {
    bookId: cashBookId,
    direction: 'in',
    category: 'sale',
    amountPaisa: 900_00,
    date,
    day: dayOf(date),
  });
}

test('acceptance 11: after switching shops, the lists show only that shop’s data', async ({
  app,
}) => {
  const { t, format } = app;
  async function expectFirstShopsData(isShown) {
    await expect(app.testId('receivable')).toHaveText(format.money(isShown ? 500_00 : 0));
    await expect(app.row('রহিম')).toHaveCount(Number(isShown));
    await app.tab(t('common.tabCashbook'));
    await expect(app.testId('cash-in')).toHaveText(format.money(isShown ? 900_00 : 0));
    await app.tab(t('common.tabStock'));
    await expect(app.row('মিনিকেট')).toHaveCount(Number(isShown));
    await app.tab(t('common.tabMore'));
    await app.row(t('shops.title')).click();
  }
  await app.startWith(fillFirstShop);
  await expectFirstShopsData(true);

  await app.tap(t('shops.add'));
  await app.fill(t('shops.name'), 'নতুন শাখা');
  await app.tap(t('common.save'));
  await expectFirstShopsData(false);

  await app.tap('মায়ের দোয়া স্টোর');
  await expectFirstShopsData(true);
});

test('a shop is edited, and books are added, renamed and archived @tour', async ({ app }) => {
  const { t, format } = app;
  await app.startWith(fillFirstShop);
  await app.tab(t('common.tabMore'));
  await app.look('more');
  await app.row(t('shops.title')).click();
  await app.tap(t('shops.editNamed', { name: 'মায়ের দোয়া স্টোর' }));
  await app.fill(t('shops.name'), 'মেসার্স লক্ষ্মী ট্রেডার্স অ্যান্ড জেনারেল স্টোর');
  await app.fill(t('shops.nextInvoiceNo'), '4.5');
  await app.tap(t('common.save'));
  await expect(app.text(t('shops.numberNotWhole'))).toBeVisible();
  await app.look('shop-form');
  await app.fill(t('shops.nextInvoiceNo'), '৪৫১');
  await app.tap(t('common.save'));
  await expect(app.row(t('shops.isOpen'))).toContainText('লক্ষ্মী ট্রেডার্স');
  await app.look('shops');
  await app.back();

  await app.tap(t('books.title'));
  await app.tap(t('books.add'));
  await app.choose(t('books.cashKind'));
  await app.fill(t('books.name'), 'ক্যাশ');
  await app.tap(t('common.save'));
  await expect(app.text(t('books.nameTaken'))).toBeVisible();
  await app.look('book-sheet');
  await app.fill(t('books.name'), 'মোবাইল');
  await app.tap(t('common.save'));
  await app.tap('মোবাইল');
  await app.fill(t('books.name'), 'মোবাইল ব্যাংক');
  await app.tap(t('common.save'));
  await app.tap('ক্যাশ');
  await expect(app.text(t('books.takesInvoices'))).toBeVisible();
  await app.tap(t('common.close'));
  await app.back();

  await app.tab(t('common.tabCashbook'));
  await app.row('লক্ষ্মী ট্রেডার্স').click();
  await app.look('cash-books');
  await app.tap('মোবাইল ব্যাংক');
  await expect(app.testId('cash-in')).toHaveText(format.money(0));
  await app.row('মোবাইল ব্যাংক').click();
  await app.tap(t('books.title'));
  await app.tap('মোবাইল ব্যাংক');
  await app.tap(t('common.archive'));
  await expect(app.row('মোবাইল ব্যাংক')).toContainText(t('common.archived'));
  await app.look('books');
  await app.back();
  await expect(app.testId('cash-in')).toHaveText(format.money(900_00));
});

test('language and digits switch at once, and reach the account’s other phones', async ({
  app,
}) => {
  await app.startWith(fillFirstShop);
  await app.tab('আরও');

  await app.choose('English');
  await app.tab('Ledger');

  await expect(app.testId('receivable')).toHaveText('৳500.00');
  await expect
    .poll(() => app.onOtherPhone(({ store }) => store.read(readSettings)))
    .toMatchObject({ language: 'en', digitStyle: 'latin' });
});
