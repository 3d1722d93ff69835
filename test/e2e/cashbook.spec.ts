import { datedOn, dayOf, shiftMonth } from '@bakinama/core/days';

import { addCashEntry } from '@/data/cash/writes';
import { addContact } from '@/data/contacts/writes';
import { addEntry } from '@/data/entries/writes';

import { expect, test } from './support/app';

async function fillLastMonth({ store, bookId, cashBookId }) {
  const now = store.now();
  const lastMonth = datedOn(shiftMonth(dayOf(now), -1), now);
  await addCashEntry(store, {
    bookId: cashBookId,
    direction: 'in',
    category: 'sale',
    amountPaisa: 999_999_999_00,
    ...lastMonth,
  });
  await addCashEntry(store, {
    bookId: cashBookId,
    direction: 'out',
    category: 'rent',
    amountPaisa: 999_998_999_00,
    ...lastMonth,
  });
  const contactId = await addContact(store, { bookId, name: 'রহিম' });
  await addEntry(store, {
    contactId,
    type: 'payment',
    purpose: 'regular',
    amountPaisa: 200_00,
    date: now,
    day: dayOf(now),
  });
}

test('income and expenses are added, edited and deleted between the day’s balances @tour', async ({
  app,
}) => {
  const { t, format } = app;
  const shows = (id, taka) => expect(app.testId(id)).toHaveText(format.money(taka * 100));
  await app.startWith(fillLastMonth);
  await app.tab(t('common.tabCashbook'));
  await shows('cash-opening', 1000);
  await shows('cash-in', 0);
  await expect(app.text(t('cash.emptyTitle'))).toBeVisible();
  await app.look('cash-empty');

  await app.tap(t('cash.in'));
  await app.fill(t('common.amount'), '12,50');
  await app.tap(t('common.save'));
  await expect(app.text(t('problems.misplacedComma'))).toBeVisible();
  await app.look('cash-form-error');
  await app.fill(t('common.amount'), '১,২৫০ টাকা');
  await app.choose(t('categories.sale'));
  await app.tap(t('common.save'));
  await shows('cash-in', 1250);

  await app.tap(t('cash.out'));
  await app.fill(t('common.amount'), '300');
  await app.choose(t('cash.ownCategory'));
  await app.fill(t('cash.ownCategoryName'), 'জেনারেটর');
  await app.fill(t('common.note'), 'তেল');
  await app.tap(t('common.save'));
  await shows('cash-closing', 1950);
  await shows('cash-combined', 2150);
  await app.look('cash-day');

  await app.row('জেনারেটর').click();
  await expect(app.choice('জেনারেটর')).toBeChecked();
  await app.fill(t('common.amount'), '350');
  await app.look('cash-edit');
  await app.back();
  await app.look('discard-question');
  await app.tap(t('common.keepEditing'));
  await app.tap(t('common.save'));
  await shows('cash-out', 350);

  await app.row('জেনারেটর').click();
  await app.tap(t('common.delete'));
  await shows('cash-out', 0);
  await app.tap(t('common.undo'));
  await shows('cash-out', 350);

  await app.tap(t('common.today'));
  await app.look('calendar');
  await app.choose(t('common.today'));
  await app.choose(t('common.month'));
  await app.tap(t('common.previous'));
  await shows('cash-in', 999_999_999);
  await shows('cash-closing', 1000);
  await app.look('cash-month');
});

test('the Back button closes a sheet first, then asks before a typed form is left', async ({
  app,
}) => {
  const { t, page } = app;
  const browser = await page.context().newCDPSession(page);
  // Playwright's own goBack waits for a navigation, which the app may refuse.
  async function pressBack() {
    const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
    await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  }
  await app.startFresh();
  await app.tab(t('common.tabCashbook'));
  await app.tap(t('cash.in'));
  await app.fill(t('common.amount'), '500');
  await app.button(t('calculator.title')).dblclick({ delay: 80 });
  await expect(page.getByRole('dialog')).toBeVisible();

  await pressBack();
  await app.field(t('common.amount')).click();
  await pressBack();
  await app.tap(t('common.discard'));

  await expect(app.testId('cash-in')).toHaveText(app.format.money(0));
  await expect(page).toHaveURL(/cashbook$/);
});
