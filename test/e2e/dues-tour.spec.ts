import { addDue } from '../dues/support';
import { addShop } from '../support/shop';
import { expect, test } from './support/app';
import { dueButton, dueRow } from './support/dues';
import { takeReceived } from './support/tray';

const LONG_NAME = 'হাজী মোহাম্মদ আব্দুর রহমান চৌধুরী অ্যান্ড সন্স';

test('the morning round goes through every shop and book @tour', async ({ app }) => {
  const { t, format, page } = app;
  await app.startWith(async (shop) => {
    const { store, personalBookId } = shop;
    await addDue(shop, 'রহিম', 500, 0, { address: 'পূর্ব পাড়া' });
    await addDue(shop, 'রহিম', 12500, -3, { phone: '+8801712345678', address: 'বাজার' });
    await addDue(shop, 'প্রাণ ডিলার', -3000, 0, { phone: '+8801812345678' });
    const personal = { store, bookId: personalBookId };
    await addDue(personal, 'ছোট মামা', 2000, -1, { phone: '+8801912345678' });
    await addDue(personal, 'খালা', -1200, 0);
    const branch = { store, ...(await addShop(store, 'নতুন বাজার শাখা')) };
    await addDue(branch, LONG_NAME, 999_999_999, -400, {
      address: LONG_NAME,
      phone: '+8801612345678',
    });
    for (let count = 0; count < 5; count++) await addDue(branch, 'করিম', 100, 0);
    await addDue(branch, 'মহাজন', -700, 0);
  });
  await app.open('/dues');

  await expect(app.testId('due-row')).toHaveText([/বাজার/, /পূর্ব পাড়া/, /প্রাণ ডিলার/]);
  await expect(app.testId('due-toGet')).toHaveText(format.money(13000_00));
  await expect(app.testId('due-toPay')).toHaveText(format.money(3000_00));
  await expect(dueRow(app, 'বাজার')).toContainText(t('dues.overdue', { count: 3 }));
  await expect(dueButton(app, 'পূর্ব পাড়া', t('dues.call'))).toBeDisabled();
  await expect(dueButton(app, 'পূর্ব পাড়া', t('messages.sms'))).toBeDisabled();
  await app.look('dues-restored');

  await app.tap(t('reminders.allow'));
  await dueButton(app, 'বাজার', t('dues.call')).click();
  expect(await takeReceived(page, 'call')).toMatchObject({ phone: '+8801712345678' });
  await dueButton(app, 'বাজার', t('messages.sms')).click();
  await expect(dueRow(app, t('dues.reminded'))).toHaveText([/বাজার/]);
  await app.look('dues');

  await app.row('ব্যক্তিগত হিসাব').click();
  await expect(app.testId('due-row')).toHaveText([/ছোট মামা/, /খালা/]);
  await expect(app.text(t('dues.toPaySection'))).toBeVisible();
  await expect(dueButton(app, 'খালা', t('messages.share'))).toHaveCount(0);
  await dueButton(app, 'খালা', t('terms.paidBack')).scrollIntoViewIfNeeded();
  await app.look('dues-personal');

  await app.row('নতুন বাজার শাখা').click();
  await expect(dueRow(app, LONG_NAME)).toBeVisible();
  await app.look('dues-long');
  await app.choose(t('dues.toPaySection'));
  await expect(app.testId('due-row')).toHaveText([/মহাজন/]);
});
