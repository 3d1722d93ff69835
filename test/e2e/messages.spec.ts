import { addDue } from '../dues/support';
import { expect, test } from './support/app';
import { dueButton } from './support/dues';
import { setSwitch, takeReceived } from './support/tray';

const phone = '+8801712345678';

test('the template is edited, used for SMS and sharing, and reset @tour', async ({ app }) => {
  const { t, format, page } = app;
  const field = app.field(t('messages.template'));
  const preview = app.front.getByRole('group', { name: t('messages.preview') });
  await app.startWith((shop) => addDue(shop, 'Rahim $&', 500, 0, { phone }));
  await app.open('/settings/sms-template');
  await expect(preview).toContainText('মায়ের দোয়া স্টোর: ');
  await app.look('template');

  for (const [letter, length, parts] of [
    ['a', 160, 1],
    ['a', 161, 2],
    ['৳', 70, 1],
    ['ক', 71, 2],
    ['ক', 135, 3],
  ]) {
    await field.fill(letter.repeat(length));
    await expect(preview).toContainText(t('messages.parts', { length, parts }));
  }

  await field.fill('Due {taka}');
  await app.tap(t('common.save'));
  await expect(app.text(t('messages.unknownPlaceholder', { placeholder: '{taka}' }))).toBeVisible();
  await app.look('template-error');

  await field.fill(', due Tk ');
  await app.tap(t('messages.amount'));
  await field.press('Control+Home');
  await app.tap(t('messages.name'));
  await expect(field).toHaveValue('{name}, due Tk {amount}');
  await app.tap(t('common.save'));
  await expect(app.toast()).toContainText(t('common.saved'));

  const text = `Rahim $&, due Tk ${format.amount(500_00)}`;
  await app.open('/dues');
  await dueButton(app, 'Rahim', t('messages.sms')).click();
  expect(await takeReceived(page, 'sms')).toMatchObject({ phone, text });
  await expect(app.text(t('dues.reminded'))).toBeVisible();
  await dueButton(app, 'Rahim', t('messages.share')).click();
  expect(await takeReceived(page, 'sharedText')).toMatchObject({ text });

  await app.open('/settings/sms-template');
  await app.tap(t('messages.reset'));
  await expect(field).toHaveValue(t('messages.reminder'));
});

test('without an SMS app the reminder opens in the share sheet', async ({ app }) => {
  await app.startWith((shop) => addDue(shop, 'রহিম', 500, -2, { phone }));
  await setSwitch(app.page, 'noSmsApp');
  await app.open('/dues');

  await dueButton(app, 'রহিম', app.t('messages.sms')).click();

  const { text } = await takeReceived(app.page, 'sharedText');
  expect(text).toContain(app.format.money(500_00));
  expect(text).toContain(app.t('messages.pleasePay'));
});
