import { range } from 'es-toolkit/math';

import { expect, test } from './support/app';
import { addPeople } from './support/contacts';
import { expectBalance, record } from './support/ledger';

test('a covered screen does no work during a save, and shows the change when it is back', async ({
  app,
}) => {
  const { t, page, format } = app;
  const customers = range(120).map((n) => ({ name: `Customer ${n}.`, taka: 10, daysAgo: n + 40 }));
  await app.startWith((shop) => addPeople(shop, customers));
  await app.tab(t('common.tabReports'));
  await expect(app.testId('report-main')).toBeVisible();
  await app.tab(t('common.tabLedger'));

  await app.row('Customer 1.').click();
  await record(app, 'gaveCredit', '555');
  await expectBalance(app, 'owesYou', 565);
  await expect(page.getByTestId('receivable')).toHaveText(format.money(1200_00));
  expect(await page.getByTestId('contact-row').count()).toBeLessThan(30);

  await app.back();
  await expect(app.testId('receivable')).toHaveText(format.money(1755_00));
  await expect(app.row('Customer 1.')).toContainText(format.money(565_00));
  await app.row('Customer 1.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.row('Customer 119.')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await app.tab(t('common.tabReports'));
  await expect(app.text(format.money(555_00))).toBeVisible();
});
