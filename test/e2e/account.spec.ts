import { readWorkspace } from '@/data/workspace';

import { expect, test } from './support/app';
import { openCustomer, record } from './support/ledger';
import { setSwitch } from './support/tray';

async function openAccount(app) {
  await app.tab(app.t('common.tabMore'));
  await app.row(app.t('account.title')).click();
}

test('signing out with three unsent entries warns, and keeps them for that account only', async ({
  app,
}) => {
  const { t, format, page } = app;
  await openCustomer(app);
  await setSwitch(page, 'offline');
  for (const amount of ['100', '20', '3']) await record(app, 'gaveCredit', amount);
  await app.back();
  await openAccount(app);
  await app.tap(t('account.signOut'));
  await expect(app.text(t('account.unsentActions', { count: 3 }))).toBeVisible();
  await app.look('sign-out-warning');
  await app.tap(t('account.signOut'));
  await expect(app.button(t('auth.sendCode'))).toBeVisible();
  await expect(app.button(t('auth.continueOffline'))).toBeHidden();
  await setSwitch(page, 'offline', false);

  await app.signIn(app.phone.replace('017', '018'));
  await app.fill(t('shops.name'), 'অন্য দোকান');
  await app.tap(t('shops.create'));
  await expect(app.text(t('ledger.noCustomers'))).toBeVisible();
  await app.backedUp();
  await openAccount(app);
  await app.tap(t('account.signOut'));
  await expect(app.text(t('account.signOutSafe'))).toBeVisible();
  await app.tap(t('account.signOut'));

  await app.signIn();
  await expect(app.testId('receivable')).toHaveText(format.money(123_00));
  await app.backedUp();
});

test('an expired sign-in keeps the queue, and work can go on offline', async ({ app }) => {
  const { t, format, page } = app;
  await openCustomer(app);
  await setSwitch(page, 'offline');
  await record(app, 'gaveCredit', '500');
  const expired = { status: 401, json: { error: { code: 'unauthorized', message: 'Expired' } } };
  await page.route(/\/sync\/|\/auth\/refresh/, (route) => route.fulfill(expired));
  await setSwitch(page, 'offline', false);
  await expect(app.text(t('auth.expired'))).toBeVisible();
  await app.look('sign-in-expired');

  await app.tap(t('auth.continueOffline'));
  await expect(app.testId('receivable')).toHaveText(format.money(500_00));
  await page.unrouteAll();
  await app.tap(t('backup.pending', { count: 1 }));
  await app.tap(t('auth.signIn'));
  await app.signIn();

  await app.backedUp();
  await expect(app.testId('receivable')).toHaveText(format.money(500_00));
});

test('an account is deleted only after its number is typed and the server agrees @tour', async ({
  app,
}) => {
  const { t, page } = app;
  await app.startWith(() => undefined);
  await openAccount(app);
  await app.look('account');
  await app.tap(t('account.delete'));
  await app.fill(t('account.typeNumber'), '01900000000');
  await app.tap(t('account.deleteForever'));
  await expect(app.text(t('account.otherNumber'))).toBeVisible();

  await setSwitch(page, 'offline');
  await app.fill(t('account.typeNumber'), app.phone);
  await app.tap(t('account.deleteForever'));
  await expect(app.text(t('account.deleteFailed'))).toBeVisible();
  await app.look('delete-account');

  await setSwitch(page, 'offline', false);
  await app.tap(t('account.deleteForever'));
  await expect(app.button(t('auth.sendCode'))).toBeVisible();
  expect(await app.onOtherPhone(({ store }) => store.read(readWorkspace))).toBeNull();
  await app.signIn();
  await expect(app.button(t('shops.create'))).toBeVisible();
});

test('a second phone is warned that signing in again ends its copy of a deleted account', async ({
  app,
  install,
}) => {
  const { t } = app;
  await app.startWith(() => undefined);
  const other = await install();
  await other.signIn();
  await openAccount(other);
  await other.tap(t('account.delete'));
  await other.fill(t('account.typeNumber'), app.phone);
  await other.tap(t('account.deleteForever'));
  await expect(other.button(t('auth.sendCode'))).toBeVisible();

  await app.open();

  await expect(app.text(t('auth.accountDeleted'))).toBeVisible();
  await app.look('sign-in-deleted');
  await app.tap(t('auth.continueOffline'));
  await expect(app.text(t('ledger.noCustomers'))).toBeVisible();
});
