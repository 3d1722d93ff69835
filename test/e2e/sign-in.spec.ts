import { toBengaliDigits } from '@bakinama/core/text';

import { lastCode } from '../../dev/sample/headless-account';
import { expect, test } from './support/app';
import { setSwitch } from './support/tray';

test('a new user signs in past each mistake and creates a shop @tour', async ({
  app,
  language,
}) => {
  const { t, page, phone } = app;
  await app.open();
  if (language === 'en') await app.choose('English');
  await app.look('sign-in');

  await app.fill(t('common.phone'), '0171234');
  await app.tap(t('auth.sendCode'));
  await expect(app.text(t('problems.phoneTooShort'))).toBeVisible();
  await expect(app.field(t('common.phone'))).toHaveValue('0171234');

  await setSwitch(page, 'offline');
  await app.fill(t('common.phone'), toBengaliDigits(`+88 ${phone}`));
  await app.tap(t('auth.sendCode'));
  await expect(app.text(t('auth.offline'))).toBeVisible();
  await app.look('sign-in-offline');

  await setSwitch(page, 'offline', false);
  await app.tap(t('auth.sendCode'));
  await app.field(t('auth.code')).waitFor();
  const code = await lastCode(process.env.API_URL, phone);
  await app.fill(t('auth.code'), code === '000000' ? '111111' : '000000');
  await app.tap(t('auth.signIn'));
  await expect(app.text(t('auth.wrongCode'))).toBeVisible();
  await app.look('sign-in-wrong-code');

  await app.fill(t('auth.code'), toBengaliDigits(` ${code.slice(0, 3)} ${code.slice(3)}`));
  await app.tap(t('auth.signIn'));
  await app.tap(t('shops.create'));
  await expect(app.text(t('problems.nameBlank'))).toBeVisible();
  await app.look('create-shop');

  await app.fill(t('shops.name'), 'লক্ষ্মী স্টোর');
  await app.tap(t('shops.create'));
  await app.backedUp();
  await app.look('first-ledger');
});

test('language and digits switch at once before sign-in, and are remembered', async ({ app }) => {
  await app.open();
  await expect(app.button('কোড পাঠান')).toBeVisible();

  await app.choose('English');
  await expect(app.field('Mobile number')).toHaveAttribute('placeholder', '01XXX-XXXXXX');
  await app.choose('১২৩');
  await app.open();

  await expect(app.field('Mobile number')).toHaveAttribute('placeholder', '০১XXX-XXXXXX');
});

test('an address that leads nowhere offers the way home', async ({ app }) => {
  await app.startFresh();
  await app.open('/no-such-page');

  await app.tap(app.t('common.goHome'));

  await expect(app.page.getByRole('tablist')).toBeVisible();
});
