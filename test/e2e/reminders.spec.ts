import { dayOf, instantAt, shiftDay } from '@bakinama/core/days';

import { addDue } from '../dues/support';
import { expect, test } from './support/app';
import { dueRow, expectNextDigest, returnToApp } from './support/dues';
import {
  dropAlarms,
  setSwitch,
  shownNotifications,
  takeReceived,
  tapNotification,
} from './support/tray';

test('reminder settings mend a denied permission, change the time and send a test @tour', async ({
  app,
}) => {
  const { t, format, page } = app;
  const nextPayDate = shiftDay(dayOf(Date.now()), 5);
  await app.startWith((shop) => addDue(shop, 'রহিম', 500, null, { nextPayDate }));
  await expect(app.testId('due-card')).toContainText(t('reminders.off'));
  await setSwitch(page, 'denyNotifications');
  await app.open('/settings/reminders');

  await app.tap(t('reminders.allow'));
  const banner = app.front.getByRole('alert');
  await banner.getByRole('button', { name: t('common.openSettings') }).click();
  await takeReceived(page, 'settings');
  await app.look('reminders-blocked');
  await setSwitch(page, 'denyNotifications', false);
  await returnToApp(page);
  await expect(banner).toBeHidden();

  await app.row(t('reminders.time')).click();
  await app.choose(format.time(instantAt(nextPayDate, '17:00')));
  await app.tap(t('reminders.later'));
  await app.look('reminder-time');
  await app.tap(t('common.save'));
  await expectNextDigest(page).toMatchObject({ fireAt: instantAt(nextPayDate, '17:30') });
  await app.look('reminders');

  await app.tap(t('reminders.sendTest'));
  await expect
    .poll(() => shownNotifications(page))
    .toMatchObject([{ body: t('reminders.testBody') }]);
  await tapNotification(page);
  await expect(app.text(t('dues.emptyTitle'))).toBeVisible();
  await app.look('dues-empty');
});

test('a tap from a cold start opens Due today, and dropped alarms are rebuilt', async ({ app }) => {
  const { page } = app;
  await app.startWith((shop) => addDue(shop, 'রহিম', 500, -1));
  await expectNextDigest(page).toBeDefined();
  await dropAlarms(page);

  await tapNotification(page, { coldStart: true });

  await expect(dueRow(app, 'রহিম')).toContainText(app.t('dues.overdue', { count: 1 }), {
    timeout: 60_000,
  });
  await expectNextDigest(page).toMatchObject({ body: expect.stringContaining('রহিম') });
  await dropAlarms(page);
  await returnToApp(page);
  await expectNextDigest(page).toBeDefined();
  await app.back();
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('a date set on another phone is scheduled, and signing out cancels it', async ({ app }) => {
  const { t, page } = app;
  const bookId = await app.startWith((shop) => shop.bookId);
  await app.onOtherPhone(({ store }) => addDue({ store, bookId }, 'রহিম', 500, 3));
  await app.open('/settings/account');
  await expectNextDigest(page).toBeDefined();

  await app.row(t('account.signOut')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('account.signOut') })
    .click();

  await expect(app.button(t('auth.sendCode'))).toBeVisible();
  await expectNextDigest(page).toBeUndefined();
});
