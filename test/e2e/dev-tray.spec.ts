import { expect, test } from './support/app';

test('the tray keeps its switches over a reload, and shows a new code unopened', async ({
  app,
}) => {
  const { t, page, phone } = app;
  const tab = page.getByRole('button', { name: 'Dev tray' });
  const offline = page.getByRole('checkbox', { name: 'Offline' });
  await app.open();
  await tab.click();
  await offline.check();

  await app.open();
  await app.fill(t('common.phone'), phone);
  await app.tap(t('auth.sendCode'));
  await expect(app.text(t('auth.offline'))).toBeVisible();

  await tab.click();
  await offline.uncheck();
  await tab.click();
  await app.tap(t('auth.sendCode'));
  await expect(page.getByText(/^SMS: \d{6}$/)).toBeVisible();
});

test('a second tab says why it waits, and starts when the first closes', async ({ app }) => {
  await app.startFresh();
  const second = await app.page.context().newPage();
  await second.goto(process.env.APP_URL);
  await expect(second.getByText('Bakinama is open in another tab')).toBeVisible();

  await app.page.close();
  await expect(second.getByRole('tablist')).toBeVisible();
});
