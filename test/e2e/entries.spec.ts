import { deleteEntry } from '@/data/entries/writes';

import { expect, test } from './support/app';
import { expectBalance, expectRunning, fromMenu, openCustomer, tapKeys } from './support/ledger';
import { setSwitch, takeReceived } from './support/tray';

test('bad input and a full disk keep the form, and a double tap saves once', async ({ app }) => {
  const { t, page } = app;
  await openCustomer(app);
  await app.tap(t('terms.gaveCredit'));
  const amount = app.field(t('common.amount'));

  for (const [typed, problem] of [
    ['12,50', 'misplacedComma'],
    ['0', 'amountZero'],
    ['5/0', 'divideByZero'],
  ]) {
    await amount.fill(typed);
    await amount.press('Enter');
    await expect(app.text(t(`problems.${problem}`))).toBeVisible();
    await expect(amount).toHaveValue(typed);
  }

  await setSwitch(page, 'diskFull');
  await amount.fill('১,২৫০.৫০ টাকা');
  await app.fill(t('common.note'), '<b>চাল</b>');
  await app.tap(t('common.save'));
  await expect(app.toast()).toContainText('ফোনে জায়গা নেই');
  await expect(amount).toHaveValue('১,২৫০.৫০ টাকা');

  await setSwitch(page, 'diskFull', false);
  // Every tap lands before storage has answered the first.
  await app.button(t('common.save')).evaluate((save) => [1, 2, 3].forEach(() => save.click()));
  await expectRunning(app, [1250.5]);
  await app.open(new URL(page.url()).pathname);
  await expectRunning(app, [1250.5]);
  await expect(app.text('<b>চাল</b>')).toBeVisible();
});

test('"Paid now" saves two entries that Undo takes back, and a full payment has a receipt', async ({
  app,
}) => {
  const { t, format } = app;
  await openCustomer(app, (add) => add(40), { phone: '+8801712345678' });
  await app.tap(t('terms.gaveCredit'));
  await tapKeys(app, '120×3+140');
  await expect(app.testId('amount-result')).toContainText(format.money(500_00));
  await app.tap(t('entries.paidNow'));
  await tapKeys(app, '200');
  await app.tap(t('common.save'));
  await expectRunning(app, [40, 540, 340]);

  await app.tap(t('common.undo'));
  await expectRunning(app, [40]);

  await app.tap(t('terms.gotPayment'));
  await app.tap(t('entries.fullAmount'));
  await app.tap(t('common.save'));
  await app.tap(t('messages.sendReceipt'));

  await expectBalance(app, 'settled', 0);
  expect((await takeReceived(app.page, 'sms')).text).toContain(format.money(40_00));
});

test('a draft survives a kill and is marked, but not once it is saved or discarded', async ({
  app,
}) => {
  const { t, format } = app;
  const id = await openCustomer(app);
  const amount = app.field(t('common.amount'));
  const mark = app.text(t('entries.draftRestored'));
  async function typeThenKill(keys) {
    await tapKeys(app, keys);
    await app.tap(t('contacts.addPhoto', { label: t('entries.slip') }));
    await app.row(t('contacts.takePhoto')).click();
    await app.button(t('contacts.changePhoto', { label: t('entries.slip') })).waitFor();
    await app.open(`/contacts/${id}`);
    // The second tap lands where Save is, and must not save the old amount.
    await app.button(t('terms.gaveCredit')).dblclick({ delay: 80 });
    await expect(amount).toHaveValue(format.digits(keys));
    await expect(mark).toBeInViewport();
  }
  async function expectBlankForm() {
    await app.tap(t('terms.gaveCredit'));
    await expect(amount).toHaveValue('');
    await expect(mark).toBeHidden();
  }

  await expectBlankForm();
  await typeThenKill('75');
  await app.tap(t('common.save'));
  await expectBalance(app, 'owesYou', 75);
  await expectBlankForm();

  await typeThenKill('8');
  await app.tap(t('common.discard'));
  await expect(mark).toBeHidden();
  await app.back();
  await expectBlankForm();

  await tapKeys(app, '9');
  await app.back();
  await app.tap(t('common.keepEditing'));
  await expect(amount).toHaveValue(format.digits(9));
  await app.back();
  await app.tap(t('common.discard'));
  await expectBlankForm();
});

test('an entry is back-dated and corrected, keeps its history, and returns from the deleted', async ({
  app,
}) => {
  const { t, format } = app;
  await openCustomer(app, (add) => add(500).then(() => add(20, { note: 'ডাল' })));
  await app.row('ডাল').click();
  await app.tap(t('common.edit'));
  await tapKeys(app, '0');
  await expect(app.testId('resulting-balance')).toHaveText(format.money(700_00));
  await app.row(`${t('common.date')}:`).click();
  await app.choose(t('common.yesterday'));
  await app.tap(t('common.save'));

  await expect(
    app.text(`${t('entries.before')}: ${t('terms.gaveCredit')} ${format.money(20_00)}`),
  ).toBeVisible();
  await app.back();
  await expectRunning(app, [200, 700]);

  await app.row(t('entries.edited')).click();
  await app.tap(t('common.delete'));
  await expectRunning(app, [500]);
  await fromMenu(app, 'entries.deletedEntries');
  await app.testId('deleted-entry').getByRole('button').click();

  await expectRunning(app, [200, 700]);
});

test('an entry that another phone deletes mid-edit says so, and the typing is kept', async ({
  app,
}) => {
  const { t, page } = app;
  let id;
  await openCustomer(app, async (add) => ({ id } = await add(480)));
  await app.testId('entry').click();
  await app.tap(t('common.edit'));
  await app.fill(t('common.amount'), '600');

  await setSwitch(page, 'offline');
  await app.onOtherPhone(({ store }) => deleteEntry(store, id));
  await setSwitch(page, 'offline', false);
  await expect(app.text(t('entries.isDeleted'))).toBeVisible();
  await app.tap(t('entries.restore'));
  await app.tap(t('common.edit'));
  await app.tap(t('common.save'));
  await app.row(t('entries.openAccount')).click();

  await expectBalance(app, 'owesYou', 600);
});

test('a clock that has gone back makes the form ask about its date', async ({ app }) => {
  const { t } = app;
  await openCustomer(app);
  await setSwitch(app.page, 'offline');
  await app.page.clock.setSystemTime('2010-01-01T10:00:00+06:00');
  await app.tap(t('terms.gaveCredit'));
  await tapKeys(app, '50');
  await app.tap(t('common.save'));

  await expect(app.text(app.format.day('2010-01-01'))).toBeVisible();
  await app.tap(t('entries.chooseDate'));
  await app.tap(t('common.close'));
  await app.tap(t('common.save'));

  await expectBalance(app, 'owesYou', 50);
  await expect(app.testId('entry')).not.toContainText(app.format.digits(2010));
});

test('a back-dated entry is brought into view far up the account', async ({ app }) => {
  const { t } = app;
  await openCustomer(app, async (add) => {
    for (let count = 0; count < 45; count++) await add(10);
  });
  await app.tap(t('terms.gaveCredit'));
  await tapKeys(app, '7');
  await app.row(`${t('common.date')}:`).click();
  await app.choose(t('common.yesterday'));
  await app.tap(t('common.save'));

  await expect(app.row(app.format.money(7_00))).toBeInViewport({ ratio: 1 });
});
