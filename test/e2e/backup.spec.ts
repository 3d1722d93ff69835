import { addContact, updateContact } from '@/data/contacts/writes';

import { seedEntry } from '../support/entries';
import { addShop } from '../support/shop';
import { expect, test } from './support/app';
import { expectBalance, openCustomer, record } from './support/ledger';
import { setSwitch } from './support/tray';

function pendingBadge(app, count) {
  return app.button(app.t('backup.pending', { count }));
}

/** Has every push that holds one of these amounts refused, as the server would refuse it. */
function refuseAmounts(page, takas) {
  return page.route('**/sync/push', (route) => {
    const ops = route
      .request()
      .postDataJSON()
      .ops.filter(({ payload }) => takas.includes(payload.amountPaisa / 100))
      .map(({ id }) => ({ id, reason: 'invalid', field: 'amountPaisa' }));
    if (ops.length === 0) return route.continue();
    return route.fulfill({
      status: 422,
      json: { error: { code: 'invalidOps', message: 'Refused', ops } },
    });
  });
}

test('acceptance 7: two entries made offline are backed up, and return after a reinstall', async ({
  app,
  install,
}) => {
  await openCustomer(app);
  await setSwitch(app.page, 'offline');
  await record(app, 'gaveCredit', '500');
  await record(app, 'gotPayment', '200');
  await app.open();
  await expect(pendingBadge(app, 2)).toHaveText(/২/);

  await setSwitch(app.page, 'offline', false);
  await app.backedUp();

  const reinstalled = await install();
  await reinstalled.signIn();
  await reinstalled.row('Rahim Store').click();
  await expectBalance(reinstalled, 'owesYou', 300);
  await expect(reinstalled.testId('entry')).toHaveCount(2);
});

test('a refused entry is corrected and resent, and another is discarded @tour', async ({ app }) => {
  const { t, format } = app;
  await openCustomer(app);
  await refuseAmounts(app.page, [666, 777]);
  for (const amount of ['666', '777', '100']) await record(app, 'gaveCredit', amount);
  await app.back();
  await pendingBadge(app, 2).click();
  await expect(app.text(t('backup.invalidField', { field: t('common.amount') }))).toHaveCount(2);
  await app.look('backup-refused');

  await app.button(t('common.discard')).last().click();
  await app.look('backup-discard');
  await app.tap(t('common.discard'));
  await expect(app.button(t('backup.correct'))).toHaveCount(1);
  await app.tap(t('backup.correct'));
  await app.fill(t('common.amount'), '600');
  await app.tap(t('common.save'));
  await app.tap(t('backup.resend'));
  await expect(app.text(t('backup.nothingPending'))).toBeVisible();

  await app.tap(t('backup.syncNow'));
  await expect(app.text(t('backup.matched', { when: '|' }).split('|')[0])).toBeVisible();
  await app.look('backup-verified');
  await app.back();
  await expect(app.testId('receivable')).toHaveText(format.money(700_00));
});

test('Backup status tells of being offline, of a lost edit and of a wrong clock @tour', async ({
  app,
}) => {
  const { t, page } = app;
  const id = await openCustomer(app);
  await setSwitch(page, 'offline');
  await app.open(`/contacts/${id}/edit`);
  await app.fill(t('common.address'), 'পূর্বপাড়া');
  await app.tap(t('common.save'));
  await expect(app.field(t('common.address'))).toBeHidden();
  await app.onOtherPhone(({ store }) => updateContact(store, id, { address: 'নদীর ঘাট' }));
  await page.clock.setSystemTime(Date.now() + 365 * 86_400_000);
  await app.open('/backup');
  await expect(app.text(t('backup.offline'))).toBeVisible();
  await app.look('backup-offline');

  await setSwitch(page, 'offline', false);
  await expect(app.text(t('backup.lostValue', { value: 'পূর্বপাড়া' }))).toBeVisible();
  await expect(app.text(t('backup.keptValue', { value: 'নদীর ঘাট' }))).toBeVisible();
  await expect(app.text(t('backup.clockAhead'))).toBeVisible();
  await app.look('backup-lost-edit');
  await app.tap(t('backup.dismiss'));
  await expect(app.text(t('backup.lostTitle'))).toBeHidden();
});

test('a restore that is cut off waits, and resumes after a kill without Create shop @tour', async ({
  app,
}) => {
  const { t, format, page } = app;
  await app.onOtherPhone(async ({ store }) => {
    const { bookId } = await addShop(store);
    await seedEntry(store, await addContact(store, { bookId, name: 'রহিম' }), 500);
  });
  await page.route('**/sync/pull*', (route) => route.abort());
  await app.signIn();
  await expect(app.text(t('backup.restorePaused'))).toBeVisible();
  await app.look('restore-paused');

  await app.open();
  await expect(app.text(t('backup.restorePaused'))).toBeVisible();
  await page.unroute('**/sync/pull*');
  await setSwitch(page, 'offline');
  await setSwitch(page, 'offline', false);

  await expect(app.testId('receivable')).toHaveText(format.money(500_00));
});
