import { dayOf } from '@bakinama/core/days';

import { addCashEntry } from '@/data/cash/writes';
import { addContact } from '@/data/contacts/writes';

import { seedEntry } from '../support/entries';
import { expect, test } from './support/app';
import { dueButton, dueRow } from './support/dues';
import { expectBalance, record } from './support/ledger';
import { takeReceived } from './support/tray';

const SHOP_WORDS = /দোকান|কাস্টমার|সাপ্লায়ার|স্টক|লাভ|shop|customer|supplier|stock|profit/i;

test('a personal-only user lends, borrows, is reminded and tracks spending @tour', async ({
  app,
}) => {
  const { t, format, page } = app;
  async function look(name) {
    await expect(app.text(SHOP_WORDS)).toHaveCount(0);
    await app.look(name);
  }
  async function addRelative(name, phone, term, amounts) {
    await app.tap(t('contacts.addPerson'));
    await app.fill(t('common.name'), name);
    await app.fill(t('common.phone'), phone);
    await app.tap(t('common.save'));
    for (const amount of amounts) await record(app, term, amount);
    await app.tap(t('dues.setDate'));
    await app.choose(t('common.today'));
  }

  await app.signIn();
  await app.choose(t('shops.personalOnly'));
  await app.fill(t('shops.yourName'), 'সালমা');
  await app.tap(t('shops.startBook'));
  await expect(app.text(t('ledger.nobody'))).toBeVisible();
  await look('personal-first');

  await addRelative('ছোট মামা', '01700000001', 'lent', ['500', '200']);
  await expectBalance(app, 'owesYou', 700);
  await app.back();
  await addRelative('বড় আপা', '01700000002', 'borrowed', ['1000', '200']);
  await expectBalance(app, 'youOwe', 1200);
  await look('personal-relative');
  await app.back();
  await expect(app.testId('receivable')).toHaveText(format.money(700_00));
  await expect(app.testId('payable')).toHaveText(format.money(1200_00));

  await app.row(t('dues.personalTitle')).click();
  await expect(app.text(t('dues.toPaySection'))).not.toHaveCount(0);
  await expect(dueRow(app, 'বড় আপা')).toContainText(format.money(1200_00));
  await dueButton(app, 'ছোট মামা', t('messages.personalSms')).click();
  const { text } = await takeReceived(page, 'sms');
  expect(text).toContain(format.digits(700));
  expect(text).not.toMatch(SHOP_WORDS);
  await look('personal-dues');
  await app.back();

  await app.tab(t('common.tabSpending'));
  await expect(app.testId('spent')).toHaveText(format.money(0));
  await look('personal-no-spending');
  for (const [direction, category, amount] of [
    ['in', 'salary', '5000'],
    ['out', 'groceries', '300'],
    ['out', 'health', '150'],
  ]) {
    await app.tap(t(`cash.${direction}`));
    await app.fill(t('common.amount'), amount);
    await app.choose(t(`categories.${category}`));
    await app.tap(t('common.save'));
  }
  await expect(app.testId('spent')).toHaveText(format.money(450_00));
  await expect(app.testId('left-over')).toHaveText(format.money(4550_00));
  await expect(app.testId('bars-out')).toContainText(
    t('categories.groceries') + format.money(300_00),
  );
  await look('personal-spending');

  await app.tab(t('common.tabReports'));
  await expect(app.text(t('terms.borrowed'))).toBeVisible();
  await look('personal-report');
  await app.tab(t('common.tabMore'));
  await expect(app.row(t('shops.yourName'))).toContainText('সালমা');
  await app.look('personal-more');
});

test('a shop owner’s personal book is in both selectors, and outside the shop’s figures', async ({
  app,
}) => {
  const { t, format } = app;
  await app.startWith(async ({ store, personalBookId: bookId }) => {
    const date = store.now();
    await seedEntry(store, await addContact(store, { bookId, name: 'ছোট মামা' }), 5000);
    await addCashEntry(store, {
      bookId,
      direction: 'out',
      category: 'groceries',
      amountPaisa: 300_00,
      date,
      day: dayOf(date),
    });
  });
  await expect(app.testId('receivable')).toHaveText(format.money(0));
  await app.row('বাকির খাতা').click();
  await app.row('ব্যক্তিগত হিসাব').click();
  await expect(app.testId('receivable')).toHaveText(format.money(5000_00));

  await app.tab(t('common.tabCashbook'));
  await expect(app.testId('cash-out')).toHaveText(format.money(0));
  await app.row('মায়ের দোয়া স্টোর').click();
  await app.tap('ব্যক্তিগত হিসাব');
  await expect(app.testId('spent')).toHaveText(format.money(300_00));
});
