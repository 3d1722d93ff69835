import { MAX_AMOUNT_PAISA } from '@bakinama/core/limits';

import { problemLimits } from '@/i18n/messages/problems';

import { addLine, LONG_CONTACT, LONG_PRODUCT, openLine, startInStock } from '../trade/screens';
import { expect, test } from './support/app';

test('every screen of a sale, a purchase and their invoices @tour', async ({ app }) => {
  const { t, format } = app;
  await startInStock(app, async (counter) => {
    await counter.product();
    await counter.product({
      name: LONG_PRODUCT,
      unit: 'বস্তা',
      sellPricePaisa: 540_00,
      lowStockAt: 10,
    });
    await counter.contact({ name: LONG_CONTACT });
  });
  await app.tap(t('invoices.title'));
  await expect(app.text(t('invoices.empty'))).toBeVisible();
  await app.look('invoices-empty');

  await app.tap(t('invoices.newSale'));
  await app.tap(t('common.save'));
  await expect(app.text(t('invoices.noLines'))).toBeVisible();
  await app.look('sale-empty');
  await app.tap(t('invoices.addProduct'));
  await app.row('চাল').waitFor();
  await app.look('sale-chooser');
  await app.row('চাল').click();
  await app.fill(t('stock.quantity'), '12.5');
  await expect(app.testId('line-amount')).toHaveText(format.money(625_00));
  await app.look('sale-line');
  await app.tap(t('invoices.addLine'));
  await app.look('sale-one-line');

  await addLine(app, LONG_PRODUCT, '2');
  await openLine(app);
  await app.tap(t('invoices.addLine'));
  await expect(app.text(t('problems.amountEmpty'))).toBeVisible();
  await app.look('sale-free-line');
  await app.fill(t('invoices.itemName'), 'ভ্যান ভাড়া');
  await app.fill(t('invoices.unitPrice'), '150');
  await app.fill(t('invoices.unitCost'), '120');
  await app.tap(t('invoices.addLine'));
  await app.look('sale-lines');
  await app.fill(t('invoices.discount'), '55');
  await app.fill(t('invoices.paid'), '1000');
  await app.text(t('invoices.customerNeeded')).scrollIntoViewIfNeeded();
  await app.look('sale-unpaid');
  await app.tap(t('common.save'));
  await app.tap(t('invoices.choose'));
  await app.row(LONG_CONTACT).click();
  await app.button(t('invoices.clearContact')).waitFor();
  await app.look('sale-ready');
  await app.tap(t('common.save'));
  await expect(app.testId('invoice-due')).toHaveText(format.money(800_00));
  await app.look('invoice');
  await app.back();

  await app.tap(t('invoices.newPurchase'));
  await openLine(app, LONG_PRODUCT);
  await app.fill(t('stock.quantity'), '2');
  await app.fill(t('invoices.unitPrice'), '999999999');
  await app.tap(t('invoices.addLine'));
  await expect(app.text(t('invoices.totalTooLarge', problemLimits))).toBeVisible();
  await app.fill(t('stock.quantity'), '1');
  await app.tap(t('invoices.addLine'));
  await app.choose(t('invoices.allOnCredit'));
  await app.row(LONG_PRODUCT).click();
  await app.look('purchase-line-largest');
  await app.tap(t('invoices.keepLine'));
  await expect(app.testId('preview-due')).toHaveText(format.money(MAX_AMOUNT_PAISA));
  await app.look('purchase-largest');
  await app.choose(t('invoices.paidInFull'));
  await app.tap(t('common.save'));
  await app.tap(t('invoices.delete'));
  await app.look('invoice-delete');
  await app.tap(t('common.delete'));
  await expect(app.text(t('invoices.deletedNotice'))).toBeInViewport();
  await app.look('invoice-deleted');
  await app.back();
  await expect(app.row('INV-000')).toHaveCount(2);
  await app.look('invoices');
  await app.choose(t('invoices.purchases'));
  await expect(app.row('INV-000')).toContainText(['INV-0002B']);
  await expect(app.row('INV-0001B')).toBeHidden();
});
