import { addContact, archiveContact } from '@/data/contacts/writes';
import { saveInvoice } from '@/data/invoices/save';
import { dayOf } from '@bakinama/core/days';

import { expect, test } from './support/app';
import {
  expectBalance,
  expectRunning,
  fromMenu,
  openCustomer,
  record,
  tapKeys,
} from './support/ledger';

async function creditThenPayment(app) {
  const { t } = app;
  await app.startFresh();
  await app.button(t('contacts.addCustomer')).first().click();
  await app.fill(t('common.name'), 'Rahim Store');
  await app.tap(t('common.save'));
  await record(app, 'gaveCredit', '500');
  await record(app, 'gotPayment', '200');
}

test('acceptance 1: a new shop’s ledger is empty, with nothing receivable', async ({ app }) => {
  await app.startFresh();

  await expect(app.text(app.t('ledger.noCustomers'))).toBeVisible();
  await expect(app.testId('receivable')).toHaveText(app.format.money(0));
});

test('acceptance 2: credit 500 and payment 200 leave 300, also on a second phone', async ({
  app,
  install,
}) => {
  await creditThenPayment(app);

  await expectBalance(app, 'owesYou', 300);
  await expectRunning(app, [500, 300]);

  await app.back();
  await app.backedUp();
  const second = await install();
  await second.signIn();
  await second.row('Rahim Store').click();

  await expectBalance(second, 'owesYou', 300);
  await expectRunning(second, [500, 300]);
});

test('acceptance 3: deleting the credit leaves "you owe 200", until it is undone', async ({
  app,
}) => {
  await creditThenPayment(app);

  await app.row(app.format.money(500_00)).click();
  await app.tap(app.t('common.delete'));

  await expectBalance(app, 'youOwe', 200);

  await app.tap(app.t('common.undo'));

  await expectRunning(app, [500, 300]);
});

test('a credit takes three taps besides its digits, and nothing scrolls', async ({ app }) => {
  const { t, format, page } = app;
  await openCustomer(app, (add) => add(100));
  await app.tap(t('terms.gaveCredit'));
  await tapKeys(app, '250');

  await expect(app.testId('resulting-balance')).toHaveText(format.money(350_00));
  for (const part of [
    app.field(t('common.amount')),
    app.testId('resulting-balance'),
    app.button(t('calculator.plus')),
    app.button(t('common.save')),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  const scrolling = await page.evaluate(
    () =>
      [...document.querySelectorAll('#root *')].filter(
        (box) => getComputedStyle(box).overflowY === 'auto' && box.scrollHeight > box.clientHeight,
      ).length,
  );
  expect(scrolling).toBe(0);

  await app.tap(t('common.save'));

  await expectBalance(app, 'owesYou', 350);
  await expect(app.toast()).toContainText(format.money(350_00));
});

test('a long account opens at its newest entry and loads older ones without a jump', async ({
  app,
}) => {
  const { t, format, page } = app;
  await openCustomer(app, async (add) => {
    for (let count = 1; count <= 130; count++)
      await add(10, { note: count % 7 ? null : `চাল, ডাল, তেল, লবণ, চিনি, সাবান ${count}` });
  });
  const line = (taka) =>
    app
      .testId('entry')
      .filter({ has: page.getByTestId('running-balance').getByText(format.money(taka * 100)) });
  await expect(line(1300)).toBeInViewport({ ratio: 1 });
  await expect(line(1270)).toBeInViewport({ ratio: 1 });

  await line(1300).hover();
  for (let taka = 1270; taka > 60; taka -= 30) {
    const { y } = await line(taka).boundingBox();
    const step = (await line(taka + 30).boundingBox()).y - y;
    await page.mouse.wheel(0, -step);
    await expect.poll(async () => (await line(taka).boundingBox()).y).toBeCloseTo(y + step, -1);
  }
  await page.mouse.wheel(0, -1000);
  await expect(line(10)).toBeInViewport();

  await record(app, 'gaveCredit', '5');
  await expect(line(1305)).toBeInViewport({ ratio: 1 });
  await expect(app.toast()).toBeVisible();

  await line(1290).hover();
  await page.mouse.wheel(0, -700);
  await line(1180).click();
  await app.tap(t('common.delete'));
  await app.tap(t('common.undo'));
  await expect(line(1180)).toBeInViewport({ ratio: 1 });

  await app.tap(t('entries.search'));
  await app.front.getByRole('searchbox').fill('সাবান ১৪');
  await expectRunning(app, [140]);
});

test('a debt is written off in its own direction, and never counts as received', async ({
  app,
}) => {
  const { t, format } = app;
  await openCustomer(app, (add) => add(2000).then(() => add(-1500)));
  await expect(app.button(t('messages.sms'))).toBeDisabled();

  await fromMenu(app, 'terms.wroteOff');
  await expect(app.field(t('common.amount'))).toHaveValue(format.digits(500));
  await tapKeys(app, '0');
  await app.tap(t('common.save'));
  await expect(app.text(t('entries.overBalance'))).toBeVisible();
  await tapKeys(app, '<');
  await app.tap(t('common.save'));
  await expectBalance(app, 'settled', 0);

  await fromMenu(app, 'terms.boughtOnCredit');
  await tapKeys(app, '80');
  await app.tap(t('common.save'));
  await expectBalance(app, 'youOwe', 80);
  await fromMenu(app, 'terms.wasForgiven');
  await app.tap(t('common.save'));
  await expectBalance(app, 'settled', 0);

  await fromMenu(app, 'entries.totals');
  await app.choose(t('common.allTime'));
  await expect(app.testId('total-regular-credit')).toHaveText(format.money(2000_00));
  await expect(app.testId('total-regular-payment')).toHaveText(format.money(1500_00));
  await expect(app.testId('total-writeOff-payment')).toHaveText(format.money(500_00));
});

test('an archived account can be brought back, and an invoice’s entry leads to it', async ({
  app,
}) => {
  const { t } = app;
  const id = await app.startWith(async ({ store, shopId, bookId, account }) => {
    const contactId = await addContact(store, { bookId, name: 'Rahim Store' });
    const lines = [{ name: 'মিনিকেট চাল', qty: 2, unitPricePaisa: 70_00, unitCostPaisa: 60_00 }];
    const sale = { shopId, kind: 'sale', contactId, lines, discountPaisa: 0, paidPaisa: 0 };
    const date = store.now();
    await saveInvoice(store, { ...sale, date, day: dayOf(date), invoiceMark: account.invoiceMark });
    await archiveContact(store, contactId);
    return contactId;
  });
  await app.open(`/contacts/${id}`);

  await app.tap(t('common.unarchive'));
  await expect(app.text(t('entries.accountArchived'))).toBeHidden();

  await app.row(t('entries.invoice')).click();
  await expect(app.text(t('entries.fromInvoice'))).toBeVisible();
  await expect(app.button(t('common.edit'))).toBeHidden();
  await app.tap(t('entries.openInvoice'));
  await expect(app.text('মিনিকেট চাল')).toBeVisible();
});
