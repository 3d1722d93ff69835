import { dayOf } from '@bakinama/core/days';

import { addCashEntry, deleteCashEntry } from '@/data/cash/writes';

import { addLine, openLine, startInStock } from '../trade/screens';
import { line } from '../trade/support';
import { expect, test } from './support/app';
import { setSwitch } from './support/tray';

test('a sale takes typing at once, a new product on the way, and a double tap on Add', async ({
  app,
}) => {
  const { t, format, page } = app;
  await startInStock(app, (counter) => counter.product());
  await app.tap(t('invoices.newSale'));
  await openLine(app, 'চাল');
  await expect(app.field(t('stock.quantity'))).toBeFocused();
  await expect(app.field(t('stock.quantity'))).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('2.555');
  await app.button(t('invoices.addLine')).dblclick({ position: { x: 260, y: 24 } });

  await app.tap(t('invoices.addProduct'));
  await app.tap(t('stock.newProduct'));
  await app.fill(t('stock.name'), 'আটা');
  await app.fill(t('stock.sellPrice'), '60');
  await app.tap(t('common.save'));
  await app.row(/^আটা /).click();
  await app.tap(t('invoices.addLine'));

  await expect(app.testId('preview-total')).toHaveText(format.money(187_75));
});

test('a double tap on Save adjusts stock once, and opens no second sheet', async ({ app }) => {
  const { t, format, page } = app;
  await startInStock(app, (counter) => counter.product());
  await app.row(/^চাল /).click();
  await app.tap(t('stock.adjust'));
  await app.fill(t('stock.quantity'), '2');
  await app.choose(t('stock.recounted'));
  const { x, y, width } = await app.button(t('common.save')).boundingBox();
  // With the clock stopped, the second tap is a quick one however slow the machine is.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.mouse.click(x + width - 20, y + 24);
  await expect(app.field(t('stock.quantity'))).toBeHidden();
  await page.mouse.click(x + width - 20, y + 24);
  await page.clock.resume();

  await expect(app.testId('product-stock')).toHaveText(`${format.number(12)} কেজি`);
  await expect(app.field(t('stock.quantity'))).toBeHidden();
});

test('a category that is typed again stays one category', async ({ app }) => {
  const { t } = app;
  await app.startWith(() => undefined);
  await app.tab(t('common.tabCashbook'));

  for (const typed of ['Generator', 'generator ']) {
    await app.tap(t('cash.out'));
    await app.fill(t('common.amount'), '100');
    await app.choose(t('cash.ownCategory'));
    await app.fill(t('cash.ownCategoryName'), typed);
    await app.tap(t('common.save'));
  }

  await expect(app.testId('cash-row')).toHaveText([/Generator/, /Generator/]);
});

test('a cash entry that another phone deleted offers Undo instead of a form', async ({ app }) => {
  const { t, format } = app;
  const id = await app.startWith(async ({ store, cashBookId: bookId }) => {
    const date = store.now();
    const entry = { bookId, direction: 'in', category: 'sale', amountPaisa: 500_00 };
    const id = await addCashEntry(store, { ...entry, date, day: dayOf(date) });
    await deleteCashEntry(store, id);
    return id;
  });

  await app.open(`/cash/${id}`);
  await expect(app.text(t('cash.deleted'))).toBeVisible();
  await expect(app.button(t('common.save'))).toBeHidden();
  await app.look('cash-deleted');
  await app.tap(t('common.undo'));

  await expect(app.field(t('common.amount'))).toHaveValue(format.typedAmount(500_00));
});

test('a sale and an expense ask about the date when the clock has gone back', async ({ app }) => {
  const { t, format, page } = app;
  await startInStock(app, (counter) => counter.product());
  await setSwitch(page, 'offline');
  await page.clock.setSystemTime(Date.now() - 400 * 86_400_000);
  await app.open('/invoices/new?kind=sale');
  await addLine(app, 'চাল', '1');
  await app.tap(t('common.save'));
  await expect(app.text(t('entries.clockWentBack'))).toBeVisible();
  await app.tap(t('common.cancel'));
  await app.tap(t('common.save'));
  await app.tap(t('entries.dateIsRight'));
  await expect(app.testId('invoice-total')).toHaveText(format.money(50_00));

  await app.open('/cashbook');
  await app.tap(t('cash.out'));
  await app.fill(t('common.amount'), '20');
  await app.tap(t('common.save'));
  await app.tap(t('entries.dateIsRight'));
  await expect(app.testId('cash-closing')).toHaveText(format.money(30_00));
});

test('the closed eye hides every amount of a report', async ({ app }) => {
  const { t } = app;
  await startInStock(app, async (counter) => counter.sell([line(await counter.product(), 3)]));
  await app.tab(t('common.tabLedger'));
  await app.tap(t('ledger.hideAmounts'));

  await app.tab(t('common.tabReports'));

  await expect(app.testId('report-main')).toHaveText('৳ ••••');
  await expect(app.text(/৳[\d০-৯]/)).toHaveCount(0);
});
