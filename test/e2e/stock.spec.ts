import { MAX_AMOUNT_PAISA, MAX_QUANTITY } from '@bakinama/core/limits';

import { adjustStock } from '@/data/products/writes';

import { LONG_PRODUCT, startInStock } from '../trade/screens';
import { line } from '../trade/support';
import { expect, test } from './support/app';
import { setSwitch } from './support/tray';

test('a product is added, adjusted, edited and deleted, offline @tour', async ({ app }) => {
  const { t, format } = app;
  const kilos = (qty) => `${format.number(qty)} ${t('stock.kilo')}`;
  await app.startFresh();
  await setSwitch(app.page, 'offline');
  await app.tab(t('common.tabStock'));
  await expect(app.text(t('stock.empty'))).toBeVisible();
  await app.look('stock-empty');

  await app.tap(t('stock.newProduct'));
  await app.fill(t('stock.buyPrice'), '12,50');
  await app.fill(t('stock.openingStock'), '1.2345');
  await app.tap(t('common.save'));
  for (const problem of ['nameBlank', 'misplacedComma', 'quantityDecimals']) {
    await expect(app.text(t(`problems.${problem}`))).toBeVisible();
  }
  await app.look('product-form-errors');
  await app.fill(t('stock.name'), ' মসুর  ডাল ');
  await app.choose(t('stock.kilo'));
  await app.fill(t('stock.buyPrice'), '১১০');
  await app.fill(t('stock.sellPrice'), '৳ 125.50');
  await app.fill(t('stock.openingStock'), '১০.৫');
  await app.fill(t('stock.lowStockAt'), '10');
  await app.tap(t('common.save'));

  const row = app.row('মসুর ডাল');
  for (const text of [kilos(10.5), format.money(110_00), format.money(125_50)]) {
    await expect(row).toContainText(text);
  }
  await expect(row).not.toContainText(t('stock.low'));

  await row.click();
  await app.tap(t('stock.adjust'));
  await app.choose(t('stock.decrease'));
  await app.fill(t('stock.quantity'), '0.625');
  await app.tap(t('common.save'));
  await expect(app.text(t('stock.reasonNeeded'))).toBeVisible();
  await expect(app.text(t('stock.stockAfter', { quantity: kilos(9.875) }))).toBeVisible();
  await app.look('stock-adjust');
  await app.choose(t('stock.damaged'));
  await app.tap(t('common.save'));
  await expect(app.testId('product-stock')).toHaveText(kilos(9.875));
  for (const text of [t('stock.damaged'), kilos(-0.625), t('stock.openingStock'), t('stock.low')]) {
    await expect(app.text(text)).toBeVisible();
  }
  await app.look('product');

  await app.tap(t('common.edit'));
  await app.fill(t('stock.sellPrice'), '130');
  await app.back();
  await app.tap(t('common.keepEditing'));
  await app.tap(t('common.save'));
  await expect(app.text(format.money(130_00))).toBeVisible();

  await app.tap(t('common.edit'));
  await app.tap(t('stock.deleteProduct'));
  await app.look('product-delete');
  await app.tap(t('common.delete'));
  await expect(app.text(t('stock.empty'))).toBeVisible();
});

test('the list flags low and negative stock, and searches across scripts @tour', async ({
  app,
}) => {
  const { t, format } = app;
  await startInStock(app, async (counter, { store }) => {
    await counter.product({ name: 'আটা', lowStockAt: 10 });
    await counter.sell([line(await counter.product({ name: 'চিনি' }), 12.5)]);
    await counter.product({
      name: 'মিনিকেট চাল',
      buyPricePaisa: 3200_00,
      sellPricePaisa: 3450_00,
      unit: 'বস্তা',
    });
    const productId = await counter.product({
      name: LONG_PRODUCT,
      buyPricePaisa: MAX_AMOUNT_PAISA,
      sellPricePaisa: MAX_AMOUNT_PAISA,
      openingQty: MAX_QUANTITY,
    });
    await adjustStock(store, {
      productId,
      qtyDelta: -0.001,
      note: 'বৃষ্টিতে গুদামের পেছনের সারি ভিজে গেছে',
    });
  });
  await expect(app.row('আটা')).toContainText(t('stock.low'));
  await expect(app.row('চিনি')).toContainText(`${format.number(-2.5)} কেজি${t('stock.negative')}`);
  await app.look('stock');

  const search = app.front.getByRole('searchbox', { name: t('stock.search') });
  await search.fill('chini');
  await expect(app.row('আটা')).toBeHidden();
  await expect(app.row('চিনি')).toBeVisible();

  await search.fill('সিমেন্ট');
  await expect(app.row('চিনি')).toBeHidden();
  await app.look('stock-largest');
  await app.row(LONG_PRODUCT).click();
  await expect(app.text('বৃষ্টিতে')).toBeVisible();
  await app.look('product-largest');
  await app.back();

  await search.fill('হলুদ গুঁড়া');
  await expect(app.text(t('common.nothingFound'))).toBeVisible();
  await app.look('stock-nothing-found');
  await app.tap(t('stock.newProduct'));
  await expect(app.field(t('stock.name'))).toHaveValue('হলুদ গুঁড়া');
});
