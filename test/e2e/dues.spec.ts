import { dayOf, instantAt, shiftDay } from '@bakinama/core/days';

import { addDue } from '../dues/support';
import { expect, test } from './support/app';
import { dueButton, dueRow, expectNextDigest, returnToApp } from './support/dues';
import { setSwitch, takeReceived } from './support/tray';

test('acceptance 4: a contact whose date is set to today is on Due today @tour', async ({
  app,
}) => {
  const { t, format, page } = app;
  await app.startWith((shop) =>
    addDue(shop, 'Rahim Store', 500, null, { phone: '+8801712345678' }),
  );
  await expect(app.testId('due-card')).toContainText(t('dues.nobody'));
  await app.look('card-empty');

  await app.row('Rahim Store').click();
  await app.tap(t('dues.setDate'));
  await app.look('set-date');
  await app.choose(t('common.today'));
  await expect(app.toast()).toContainText(t('dues.dateSet'));
  await app.back();
  await expect(app.testId('due-card')).toContainText(format.money(500_00));
  await app.look('card');
  await app.testId('due-card').click();
  await expect(dueRow(app, 'Rahim Store')).toContainText(format.money(500_00));
  await expect(app.text(t('reminders.off'))).toBeHidden();
  await expectNextDigest(page).toMatchObject({ body: expect.stringContaining('Rahim Store') });
});

test('a part payment offers the next date beside Undo and the receipt @tour', async ({ app }) => {
  const { t, format, page } = app;
  async function pay(taka) {
    await dueButton(app, 'রহিম', t('terms.gotPayment')).click();
    await app.fill(t('common.amount'), taka);
    await app.tap(t('common.save'));
  }
  await app.startWith(async (shop) => {
    await addDue(shop, 'রহিম', 12500, -1, { phone: '+8801712345678' });
    await addDue(shop, 'মহাজন', -30000, 0);
  });
  await expect(app.testId('due-card')).toContainText(format.money(30000_00));
  await app.look('card-both-sides');
  await app.testId('due-card').click();

  await pay('100');
  await app.tap(t('common.undo'));
  await expect(dueRow(app, 'রহিম')).toContainText(format.money(12500_00));
  await pay('500');
  await app.tap(t('messages.sendReceipt'));
  expect((await takeReceived(page, 'sms')).text).toContain(format.money(12000_00));

  await pay('2000');
  await app.tap(t('dues.offerNextDate'));
  await app.look('next-date');
  await app.choose(t('dues.inAWeek'));
  await expect(app.testId('due-row')).toHaveText([/মহাজন/]);

  await dueButton(app, 'মহাজন', t('terms.paidThem')).click();
  await app.fill(t('common.amount'), '1000');
  await app.tap(t('common.save'));
  await app.tap(t('dues.offerNextDate'));
  await app.tap(t('dues.clearDate'));
  await expect(app.text(t('dues.emptyTitle'))).toBeVisible();
  await expectNextDigest(page).toMatchObject({
    fireAt: instantAt(shiftDay(dayOf(Date.now()), 7), '09:00'),
    body: expect.stringContaining(format.money(10000_00)),
  });
});

test('the second half of a double tap neither switches the book nor undoes a payment', async ({
  app,
}) => {
  const { t, format } = app;
  const secondTapDelay = { delay: 90 };
  await app.startWith(async (shop) => {
    await addDue(shop, 'রহিম', 500, 0);
    await addDue({ ...shop, bookId: shop.personalBookId }, 'মামা', 900, 0);
  });

  await app.testId('due-card').dblclick(secondTapDelay);
  await dueButton(app, 'রহিম', t('terms.gotPayment')).click();
  await app.tap(t('entries.fullAmount'));
  // The toast's Undo appears under this end of the button.
  await app.button(t('common.save')).dblclick({ ...secondTapDelay, position: { x: 270, y: 30 } });

  await expect(app.button(t('common.undo'))).toBeVisible();
  await app.back();
  await expect(app.testId('receivable')).toHaveText(format.money(0));
});

test('with notifications denied, the page works and links to the settings', async ({ app }) => {
  const { t, page } = app;
  await app.startWith((shop) => addDue(shop, 'রহিম', 500, null));
  await setSwitch(page, 'denyNotifications');
  await app.row('রহিম').click();
  await app.tap(t('dues.setDate'));
  await app.choose(t('common.today'));
  await app.back();
  await app.testId('due-card').click();

  await expect(dueRow(app, 'রহিম')).toBeVisible();
  await app.tap(t('common.openSettings'));
  expect(await takeReceived(page, 'settings')).toEqual({ kind: 'settings' });
});

test('the round rolls over at midnight, and on returning to the app days later', async ({
  app,
}) => {
  const { t, page } = app;
  const nextPayDate = shiftDay(dayOf(Date.now()), 2);
  await app.startWith((shop) => addDue(shop, 'রহিম', 500, null, { nextPayDate }));
  await page.clock.install({ time: instantAt(shiftDay(nextPayDate, -1), '23:50') });
  await app.open('/dues');
  await expect(app.text(t('dues.emptyTitle'))).toBeVisible();

  await page.clock.fastForward('10:00');
  await dueButton(app, 'রহিম', t('messages.share')).click();
  await expect(dueRow(app, 'রহিম')).toContainText(t('dues.reminded'));

  await page.clock.setSystemTime(instantAt(shiftDay(nextPayDate, 2), '07:00'));
  await returnToApp(page);
  await expect(dueRow(app, 'রহিম')).toContainText(t('dues.overdue', { count: 2 }));
  await expect(dueRow(app, 'রহিম')).not.toContainText(t('dues.reminded'));
});

test('a long round loads to its end, and the closed eye hides its amounts', async ({ app }) => {
  await app.startWith(async (shop) => {
    await addDue(shop, 'শেষজন', 1, 0);
    for (let count = 0; count < 60; count++) await addDue(shop, 'রহিম', 500, 0);
  });
  await app.tap(app.t('ledger.hideAmounts'));
  await expect(app.testId('due-card')).toContainText('••••');
  await app.testId('due-card').click();
  await app.testId('due-row').first().hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 20_000);
    expect(await dueRow(app, 'শেষজন').count()).toBe(1);
  }).toPass();
  await expect(app.text(/৳[০-৯\d]/)).toHaveCount(0);
});
