import { dayOf } from '@bakinama/core/days';
import { MAX_AMOUNT_PAISA } from '@bakinama/core/limits';
import { PERSONAL_SHOP_TYPE } from '@bakinama/core/records';

import { addCashEntry } from '@/data/cash/writes';
import { addContact } from '@/data/contacts/writes';
import { addEntry } from '@/data/entries/writes';
import { createShop } from '@/data/shops';
import { readWorkspace } from '@/data/workspace';

import { rowsOf, textOf } from '../documents/read-pdf';
import { counterOf, line } from '../trade/support';
import { expect, test } from './support/app';
import { takePdf } from './support/tray';

function now(store) {
  return { date: store.now(), day: dayOf(store.now()) };
}

function spend(store, bookId, category, amountPaisa, direction = 'out') {
  return addCashEntry(store, { bookId, direction, category, amountPaisa, ...now(store) });
}

/** Expects a card to hold these labels and amounts, in this order. */
function expectCard({ t, format, front }, title, sums) {
  return expect(front.getByRole('group', { name: t(title), exact: true })).toContainText(
    Object.entries(sums)
      .map(([key, paisa]) => t(key) + format.money(paisa))
      .join(''),
  );
}

test('acceptance 8: sales of 1,000, cost of 600 and an expense of 100 are a profit of 300 @tour', async ({
  app,
}) => {
  const { t, format, page } = app;
  await app.startWith(async (shop) => {
    const counter = counterOf(shop);
    const lines = [line(await counter.product({ buyPricePaisa: 60_00 }), 10, 100_00)];
    await counter.sell(lines, { contactId: await counter.contact(), paidPaisa: 750_00 });
    await spend(shop.store, shop.cashBookId, 'rent', 100_00);
    await spend(shop.store, shop.personalBookId, 'health', MAX_AMOUNT_PAISA);
  });

  await app.tab(t('common.tabReports'));

  await expect(app.choice(t('common.month'))).toBeChecked();
  await expect(app.testId('report-main')).toHaveText(format.money(300_00));
  await expect(app.testId('report-beside')).toHaveText(format.money(650_00));
  await expectCard(app, 'reports.profitParts', {
    'reports.sales': 1000_00,
    'reports.costOfGoods': 600_00,
    'reports.expenses': 100_00,
  });
  await expectCard(app, 'reports.credit', { 'terms.gaveCredit': 250_00, 'terms.gotPayment': 0 });
  await app.look('report');
  await app.row(t('more.download')).scrollIntoViewIfNeeded();
  await app.look('report-end');

  await app.tap(t('reports.sharePdf'));
  const { action, html } = await takePdf(page);
  expect(action).toBe('shared');
  expect(rowsOf(html)[1][0]).toBe(`${t('reports.profit')}\n${format.money(300_00)}`);

  await app.tap(t('common.previous'));
  await expect(app.testId('report-main')).toHaveText(format.money(0));
  await app.look('report-empty');
  for (const kind of ['allTime', 'year', 'day', 'customRange']) {
    await app.choose(t(`common.${kind}`));
    await expect(app.testId('report-main')).toHaveText(format.money(300_00));
  }
  await app.look('report-range');

  await app.row(t('common.tabReports')).click();
  await app.look('report-choice');
  await app.row(t('reports.personalReport')).click();
  await expect(app.testId('report-main')).toHaveText(format.money(MAX_AMOUNT_PAISA));
  await app.look('report-largest');
});

test('a personal-only user’s report has loans and spending, and no shop or profit @tour', async ({
  app,
}) => {
  const { t, page } = app;
  await app.onOtherPhone(async ({ store }) => {
    const bookNames = { personal: t('books.personal') };
    await createShop(store, { name: 'করিম', type: PERSONAL_SHOP_TYPE, address: null, bookNames });
    const bookId = (await store.read(readWorkspace)).book.id;
    const loan = { contactId: await addContact(store, { bookId, name: 'মামা' }), ...now(store) };
    await addEntry(store, { ...loan, type: 'credit', purpose: 'regular', amountPaisa: 5000_00 });
    await addEntry(store, { ...loan, type: 'payment', purpose: 'debt', amountPaisa: 1200_00 });
    await spend(store, bookId, 'groceries', 300_00);
    await spend(store, bookId, 'transport', 120_00);
    await spend(store, bookId, 'salary', 18_000_00, 'in');
  });
  await app.signIn();

  await app.tab(t('common.tabReports'));

  await expectCard(app, 'reports.loans', {
    'terms.lent': 5000_00,
    'terms.gotBack': 0,
    'terms.borrowed': 1200_00,
    'terms.paidBack': 0,
  });
  await expectCard(app, 'personal.spendingByCategory', {
    'categories.groceries': 300_00,
    'categories.transport': 120_00,
  });
  const shopWords = /লাভ|দোকান|বিক্রি|profit|shop|sale/i;
  await expect(app.text(shopWords)).toHaveCount(0);
  await app.look('report-personal');

  await app.tap(t('common.print'));
  const { action, html } = await takePdf(page);
  expect([action, rowsOf(html)[0][0]]).toEqual(['printed', 'করিম']);
  expect(textOf(html)).not.toMatch(shopWords);
});
