import { addLine, openInvoice, openLine, startInStock } from '../trade/screens';
import { line } from '../trade/support';
import { expect, test } from './support/app';
import { setSwitch, takePdf } from './support/tray';

async function riceAndMohan(counter) {
  return { rice: await counter.product(), contactId: await counter.contact() };
}

/** Starts on the Stock tab and ends there. Amounts are in taka. */
async function expectBooks(app, { stock, cashIn = 0, cashOut = 0, balance, direction }) {
  const { t, format } = app;
  await expect(
    app.row(/^চাল /).getByText(`${format.number(stock)} কেজি`, { exact: true }),
  ).toBeVisible();
  await app.tab(t('common.tabCashbook'));
  await expect(app.testId('cash-in')).toHaveText(format.money(cashIn * 100));
  await expect(app.testId('cash-out')).toHaveText(format.money(cashOut * 100));
  await app.tab(t('common.tabLedger'));
  await app.row('মোহন').click();
  await expect(app.testId('balance')).toContainText(format.money(balance * 100));
  await expect(app.testId('balance')).toContainText(t(`terms.${direction}`));
  await expect(app.testId('entry')).toHaveCount(balance === 0 ? 0 : 1);
  await app.back();
  await app.tab(t('common.tabStock'));
}

test('acceptance 5: selling 3 at ৳50 with ৳100 paid posts stock, cash and credit', async ({
  app,
}) => {
  const { t, format } = app;
  await startInStock(app, riceAndMohan);
  await app.tap(t('invoices.newSale'));
  await addLine(app, 'চাল', '3');
  await app.fill(t('invoices.paid'), '100');
  await app.row(t('invoices.chooseContact')).click();
  await app.row('মোহন').click();
  await app.button(t('common.save')).dblclick();

  await expect(app.testId('invoice-due')).toHaveText(format.money(50_00));
  await app.open('/stock');
  await expectBooks(app, { stock: 7, cashIn: 100, balance: 50, direction: 'owesYou' });
});

test('acceptance 6: deleting the invoice reverses stock, cash and credit', async ({ app }) => {
  const { t } = app;
  await startInStock(app, async (counter) => {
    const { rice, contactId } = await riceAndMohan(counter);
    await counter.sell([line(rice, 3)], { contactId, paidPaisa: 100_00 });
  });
  await expectBooks(app, { stock: 7, cashIn: 100, balance: 50, direction: 'owesYou' });

  await openInvoice(app, 'INV-0001');
  await app.tap(t('invoices.delete'));
  await app.tap(t('common.delete'));
  await expect(app.text(t('invoices.deletedNotice'))).toBeVisible();
  await expect(app.button(t('invoices.delete'))).toBeHidden();
  await app.back();
  await expect(app.row('INV-0001')).toContainText(t('invoices.deleted'));
  await app.back();
  await expectBooks(app, { stock: 10, balance: 0, direction: 'settled' });
});

test('a part-paid purchase, made offline, adds stock and leaves the owner owing', async ({
  app,
}) => {
  const { t, format, page } = app;
  await startInStock(app, riceAndMohan);
  await setSwitch(page, 'offline');
  await app.tap(t('invoices.newPurchase'));
  await addLine(app, 'চাল', '২০');
  await app.fill(t('invoices.paid'), '৩০০');
  await app.tap(t('common.save'));
  await expect(app.front.getByRole('heading')).toHaveText(t('invoices.supplierNeeded'));
  await app.tap(t('invoices.choose'));
  await app.row('মোহন').click();
  await app.tap(t('common.save'));

  for (const [label, action] of [
    ['sharePdf', 'share'],
    ['standardPrint', 'print'],
  ]) {
    await app.tap(t(`invoices.${label}`));
    const pdf = await takePdf(page);
    expect(pdf.action).toContain(action);
    expect(pdf.fileName).toContain('INV-0001B');
    expect(pdf.html).toContain(format.money(800_00));
  }
  await app.back();
  await expectBooks(app, { stock: 30, cashOut: 300, balance: 500, direction: 'youOwe' });
});

test('paid follows the total until it is typed, and each rule shows beside its field', async ({
  app,
}) => {
  const { t, format } = app;
  const paid = app.field(t('invoices.paid'));
  await startInStock(app, riceAndMohan);
  await app.tap(t('invoices.newSale'));
  await addLine(app, 'চাল', '6');
  await app.fill(t('invoices.discount'), '20.50');
  await expect(paid).toHaveValue(format.typedAmount(279_50));

  const warning = app.text(t('invoices.belowZero', { quantity: `${format.number(-0.5)} কেজি` }));
  await openLine(app, 'চাল');
  await app.fill(t('stock.quantity'), '4.5');
  await expect(warning).toHaveCount(1);
  await app.tap(t('invoices.addLine'));
  await expect(warning).toHaveCount(2);
  await expect(paid).toHaveValue(format.typedAmount(504_50));

  await app.button(t('calculator.title')).last().click();
  await app.tap(t('calculator.useAmount'));
  await expect(app.choice(t('invoices.paidInFull'))).not.toBeChecked();
  await expect(paid).toHaveValue(format.typedAmount(504_50));
  await app.choose(t('invoices.paidInFull'));

  await paid.click();
  await paid.pressSequentially('500');
  await expect(app.text(t('invoices.customerNeeded'))).toBeVisible();
  await expect(app.testId('preview-due')).toHaveText(format.money(4_50));

  await app.row(format.money(225_00)).click();
  await app.tap(t('invoices.removeLine'));
  await expect(paid).toHaveValue('500');
  await expect(app.front.getByRole('alert')).toHaveText(t('invoices.paidTooLarge'));
  await app.fill(t('invoices.discount'), '300.01');
  await expect(app.front.getByRole('alert')).toHaveText(t('invoices.discountTooLarge'));

  await app.fill(t('invoices.discount'), '');
  await app.choose(t('invoices.paidInFull'));
  await app.row(/^চাল /).click();
  await app.fill(t('stock.quantity'), '11');
  await app.tap(t('invoices.keepLine'));
  await app.tap(t('common.save'));
  await expect(app.testId('invoice-paid')).toHaveText(format.money(550_00));
  await app.back();
  await expect(app.row(/^চাল /)).toContainText(t('stock.negative'));
});

test('a half-filled invoice outlives leaving, a kill and a full disk, and is saved once', async ({
  app,
}) => {
  const { t, format, page } = app;
  const expectTotal = (paisa) =>
    expect(app.testId('preview-total')).toHaveText(format.money(paisa));
  await startInStock(app, riceAndMohan);
  await app.tap(t('invoices.newSale'));
  await addLine(app, 'চাল', '2');
  await app.fill(t('invoices.discount'), '5');
  await app.back();
  await app.tap(t('invoices.newSale'));
  await expectTotal(95_00);

  await app.open('/stock');
  await app.tap(t('invoices.newSale'));
  await expect(app.text(t('invoices.draftRestored'))).toBeVisible();
  await app.look('sale-restored');
  await setSwitch(page, 'diskFull');
  await app.tap(t('common.save'));
  await expect(app.toast()).toContainText(t('common.diskFull'));
  await setSwitch(page, 'diskFull', false);
  await app.tap(t('common.save'));
  await expect(app.testId('invoice-total')).toHaveText(format.money(95_00));

  await app.back();
  await app.tap(t('invoices.newSale'));
  await expectTotal(0);
  await addLine(app, 'চাল', '1');
  await app.back();
  await app.tap(t('invoices.newSale'));
  await app.tap(t('common.discard'));
  await app.text(t('invoices.startOverTitle')).waitFor();
  await app.tap(t('common.discard'));
  await expectTotal(0);
  await app.back();
  await app.tap(t('invoices.newSale'));
  await expectTotal(0);
  await expect(app.text(t('invoices.draftRestored'))).toBeHidden();
});
