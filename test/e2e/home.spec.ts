import { range } from 'es-toolkit/math';

import { act } from '@/data/store/action';

import { addShop } from '../support/shop';
import { expect, test } from './support/app';
import { addPeople, addPerson, expectRows, LONG_NAME } from './support/contacts';
import { setSwitch } from './support/tray';

const people = [
  { name: 'রহিম মিয়া', address: 'উত্তর পাড়া', phone: '+8801712345678', taka: 1250 },
  { name: 'রহিম মিয়া', phone: '+8801812345699', taka: 340, daysAgo: 1, dueIn: 0 },
  { name: 'আমেনা বেগম', address: 'বড় মসজিদের পেছনে, স্কুল রোড', taka: 12_600, daysAgo: 4, dueIn: -3 },
  { name: 'Shafiq Traders', role: 'supplier', taka: -8000, daysAgo: 5 },
  { name: 'কাশেম চাচা', taka: 500, daysAgo: 400, isArchived: true },
];

function addBook({ store, shopId }, name) {
  const book = { shopId, kind: 'ledger', name, archived: true };
  return act(store, (action) => action.create('Book', book));
}

test('acceptance 1: a new shop shows the empty state and nothing receivable @tour', async ({
  app,
}) => {
  const { t, format } = app;
  await app.startFresh();

  await expect(app.text(t('ledger.noCustomers'))).toBeVisible();
  await expect(app.testId('receivable')).toHaveText(format.money(0));
  await expect(app.button(t('contacts.addCustomer'))).toBeInViewport({ ratio: 1 });
  await app.look('home-empty');

  await app.row(t('books.ledger')).click();
  await app.row(t('books.personal')).click();
  await expect(app.text(t('ledger.nobody'))).toBeVisible();
  await app.look('home-personal-empty');
  await app.tap(t('contacts.addPerson'));
  await expect(app.field(t('contacts.openingLoan'))).toBeVisible();
  await expect(app.choice(t('contacts.supplier'))).toHaveCount(0);
  await app.look('form-personal');
});

test('the list sorts, filters and adds up, book by book @tour', async ({ app }) => {
  const { t, format } = app;
  await app.startWith(async (shop) => {
    await addPeople(shop, people);
    await addPeople({ ...shop, bookId: shop.personalBookId }, [
      { name: 'ছোট মামা', taka: 700 },
      { name: 'বড় আপা', taka: -1200 },
    ]);
    await addBook(shop, 'শোধ হওয়া খাতা');
    const oldBook = { ...shop, bookId: await addBook(shop, 'পুরনো খাতা') };
    await addPerson(oldBook, { ...people[2], name: LONG_NAME, taka: 999_999_999 });
    await addPerson(oldBook, { ...people[1], taka: -999_999_999 });
    await addShop(shop.store, 'নতুন বাজার শাখা');
  });

  await expectRows(app, ['উত্তর পাড়া', format.phone(people[1].phone), 'আমেনা', 'Shafiq']);
  await expect(app.testId('receivable')).toHaveText(format.money(14_690_00));
  await expect(app.testId('payable')).toHaveText(format.money(8000_00));
  await app.look('home');

  await app.tap(t('ledger.hideAmounts'));
  await expect(app.text(/৳[\d০-৯]/)).toHaveCount(0);
  await app.tap(t('ledger.showAmounts'));

  await app.tap(t('ledger.sort'));
  await app.look('home-sort');
  await app.row(t('ledger.balanceFirst')).click();
  await expectRows(app, ['আমেনা', 'উত্তর পাড়া', 'রহিম', 'Shafiq']);
  await app.choose(t('ledger.iOwe'));
  await expectRows(app, ['Shafiq']);
  await app.choose(t('ledger.overdue'));
  await expectRows(app, ['আমেনা']);
  await app.look('home-overdue');

  await app.choose(t('ledger.all'));
  await expect(app.testId('archived-row')).toContainText(format.money(500_00));
  await app.testId('archived-row').click();
  await expectRows(app, ['কাশেম']);
  await app.look('home-archived');

  await app.row('বাকির খাতা').click();
  await expect(app.row('পুরনো খাতা')).toBeVisible();
  await expect(app.row('শোধ হওয়া খাতা')).toHaveCount(0);
  await app.look('home-books');
  await app.row('পুরনো খাতা').click();
  await expect(app.testId('payable')).toHaveText(format.money(999_999_999_00));
  await app.look('home-largest');

  await app.row('পুরনো খাতা').click();
  await app.row('ব্যক্তিগত হিসাব').click();
  await expect(app.testId('receivable')).toHaveText(format.money(700_00));
  await expect(app.testId('payable')).toHaveText(format.money(1200_00));
  await app.look('home-personal');

  await app.row('ব্যক্তিগত হিসাব').click();
  await app.row('নতুন বাজার শাখা').click();
  await expect(app.text(t('ledger.noCustomers'))).toBeVisible();
});

test('a list that is slow shows that it loads, and one that fails can be tried again @tour', async ({
  app,
}) => {
  const { t, page } = app;
  await app.startWith((shop) => addPerson(shop, people[0]));
  await app.open('/more');
  await page.getByRole('tablist').waitFor();
  await setSwitch(page, 'storageStalls');
  await app.tab(t('common.tabLedger'));
  await expect(app.front.getByRole('progressbar')).toBeVisible();
  await expect(app.text(t('ledger.noCustomers'))).toHaveCount(0);
  await app.look('home-loading');

  await setSwitch(page, 'storageFails');
  await setSwitch(page, 'storageStalls', false);
  await expect(app.text(t('common.readFailed'))).toBeVisible();
  await app.look('home-error');

  await setSwitch(page, 'storageFails', false);
  await app.tap(t('common.tryAgain'));
  await expectRows(app, ['রহিম']);
});

test('three customers show at once, and a long list scrolls to its last row', async ({ app }) => {
  const { t } = app;
  const customers = range(120).map((n) => ({
    name: `Customer ${n}.`,
    address: 'বাজার',
    taka: 10,
    daysAgo: n,
  }));
  await app.startWith((shop) => addPeople(shop, [...customers, people[4]]));

  const third = await app.row('Customer 2.').boundingBox();
  const floating = await app.button(t('contacts.addCustomer')).boundingBox();
  expect(third.y + third.height / 2).toBeLessThan(floating.y);
  await expect(app.row('Customer 2.')).toBeInViewport({ ratio: 1 });

  await app.row('Customer 1.').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 20_000);
    await expect(app.testId('archived-row')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(app.row('Customer 119.')).toBeInViewport();
  await expect(app.testId('receivable')).not.toBeInViewport();
  await app.look('home-end');
});
