import { expect, test } from './support/app';
import { expectBalance, openCustomer, tapKeys } from './support/ledger';

test.beforeEach(async ({ app }) => {
  await openCustomer(app);
  await app.tap(app.t('terms.gaveCredit'));
  await app.tap(app.t('calculator.title'));
});

test('acceptance 12: 120 × 3 and "Use amount" put 360 in the form', async ({ app }) => {
  await tapKeys(app, '120×3');
  await app.tap(app.t('calculator.useAmount'));

  await expect(app.field(app.t('common.amount'))).toHaveValue(app.format.digits(360));
});

test('a double tap on "Use amount" does not reach Save beneath it', async ({ app }) => {
  await tapKeys(app, '50');
  await app.button(app.t('calculator.useAmount')).dblclick({ delay: 80 });
  await tapKeys(app, '0');
  await app.tap(app.t('common.save'));

  await expectBalance(app, 'owesYou', 500);
});

test('the calculator explains what it refuses, remembers, and shows its rounding', async ({
  app,
}) => {
  const { t, format } = app;
  await tapKeys(app, '5÷0=');
  await expect(app.text(t('problems.divideByZero'))).toBeVisible();

  await tapKeys(app, 'C5−9');
  await app.tap(t('calculator.useAmount'));
  await expect(app.text(t('problems.sumNegative'))).toBeVisible();

  await tapKeys(app, 'C500+10%');
  await app.tap(t('calculator.memoryAdd'));
  await expect(app.text(t('calculator.memory', { value: format.digits(550) }))).toBeVisible();

  await tapKeys(app, 'C');
  await app.tap(t('calculator.memoryRecall'));
  await tapKeys(app, '÷6');
  await expect(app.text(t('calculator.rounded', { amount: format.money(91_67) }))).toBeVisible();
  await app.tap(t('calculator.useAmount'));

  await expect(app.field(t('common.amount'))).toHaveValue(format.digits('91.67'));
});
