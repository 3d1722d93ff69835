import { writeFile } from 'node:fs/promises';

import { LONG_CONTACT, LONG_PRODUCT, openInvoice, startInStock } from '../trade/screens';
import { line } from '../trade/support';
import { expect, test } from './support/app';
import { received, setSwitch, takePdf, takeReceived } from './support/tray';

async function startOnInvoice(app) {
  await startInStock(app, async (counter) => {
    const lines = [
      line(await counter.product(), 2, 70_00),
      line(await counter.product({ name: LONG_PRODUCT, unit: 'বস্তা' }), 250, 540_50),
    ];
    const contactId = await counter.contact({ name: LONG_CONTACT });
    await counter.sell(lines, { contactId, discountPaisa: 265_00, paidPaisa: 100_000_00 });
  });
  await openInvoice(app, 'INV-0001');
}

/** Waits for a printout. With SCREENSHOTS set, saves its picture there. */
async function takePrintout({ page }, name) {
  const printout = await takeReceived(page, 'receipt');
  if (process.env.SCREENSHOTS) {
    const bytes = await page.evaluate(async (url) => (await fetch(url)).bytes(), printout.url);
    await writeFile(`${process.env.SCREENSHOTS}/${test.info().project.name}/${name}.png`, bytes);
  }
  return printout;
}

test('acceptance 10: with no printer paired, thermal print says so and offers the PDF', async ({
  app,
}) => {
  const { t } = app;
  await startOnInvoice(app);
  await app.tap(t('invoices.thermalPrint'));
  await expect(app.text(t('printer.notConnected'))).toBeVisible();
  await app.tap(t('printer.pdfInstead'));
  expect((await takePdf(app.page)).fileName).toContain('INV-0001');
});

test('a printer is paired, tested, used and forgotten, and each fault is named @tour', async ({
  app,
}) => {
  const { t, page } = app;
  await startOnInvoice(app);
  await app.tap(t('invoices.thermalPrint'));
  await app.button(t('printer.setUp')).waitFor();
  await app.look('print-unpaired');
  await app.tap(t('printer.setUp'));
  await expect(app.text(t('printer.none'))).toBeVisible();
  await app.look('printer-none');

  await setSwitch(page, 'denyBluetooth');
  await app.tap(t('printer.scan'));
  await app.tap(t('common.openSettings'));
  await takeReceived(page, 'settings');
  await app.look('printer-denied');
  await setSwitch(page, 'denyBluetooth', false);
  await app.tap(t('common.tryAgain'));
  await app.row('POS-80').waitFor();
  await app.look('printer-scan');
  await app.row('POS-80').click();
  await app.choose(t('printer.millimetres', { width: 80 }));
  await expect(app.choice(t('printer.millimetres', { width: 80 }))).toBeChecked();
  await app.look('printer');
  await app.tap(t('printer.testPrint'));
  expect(await takePrintout(app, 'paper-test')).toMatchObject({ printer: 'POS-80', width: 512 });

  await app.choose(t('printer.millimetres', { width: 58 }));
  await app.back();
  await app.tap(t('invoices.thermalPrint'));
  expect(await takePrintout(app, 'paper-invoice')).toMatchObject({ width: 384 });

  for (const [fault, message] of [
    ['bluetoothOff', 'bluetoothOff'],
    ['printerOff', 'notConnected'],
  ]) {
    await setSwitch(page, fault);
    await app.tap(t('invoices.thermalPrint'));
    await expect(app.text(t(`printer.${message}`))).toBeVisible();
    await expect(app.button(t('printer.pdfInstead'))).toBeInViewport();
    await app.look(`print-${message}`);
    await app.tap(t('common.close'));
    await setSwitch(page, fault, false);
  }

  await app.open('/settings/printer');
  await app.tap(t('printer.forget'));
  await expect(app.text(t('printer.none'))).toBeVisible();
});

test('a search that finds nothing ends, and a print can be cancelled halfway', async ({ app }) => {
  const { t, page } = app;
  await page.clock.install();
  await app.startFresh();
  await app.open('/settings/printer');
  await setSwitch(page, 'printerOff');
  await app.tap(t('printer.scan'));
  await app.text(t('printer.tapYours')).waitFor();
  await page.clock.fastForward(15_000);
  await expect(app.text(t('printer.noneFound'))).toBeVisible();
  await setSwitch(page, 'printerOff', false);
  await app.tap(t('printer.scanAgain'));
  await app.row('POS-58').click();

  // Tapped from inside the page, so that no slow machine lets the job end first.
  await page.evaluate((cancel) => {
    new MutationObserver((_changes, observer) => {
      observer.disconnect();
      document.querySelector(`[aria-label="${cancel}"]`).click();
    }).observe(document.body, { subtree: true, attributeFilter: ['aria-valuenow'] });
  }, t('common.cancel'));
  await app.tap(t('printer.testPrint'));
  await expect(app.text(t('printer.interruptedHelp'))).toBeVisible({ timeout: 60_000 });
  expect(await received(page, 'receipt')).toEqual([]);

  await app.tap(t('common.tryAgain'));
  expect(await takeReceived(page, 'receipt')).toMatchObject({ printer: 'POS-58' });
});
