import { range } from 'es-toolkit/math';

import { expect, test } from './support/app';
import { addPeople, expectRows } from './support/contacts';

const people = [
  { name: 'Rahim Store', phone: '+8801912000111', taka: 90, daysAgo: 9 },
  { name: 'মোঃ রহিম', address: 'উত্তর পাড়া', phone: '+8801712345678', taka: 1250, daysAgo: 1 },
  { name: 'রহীম মিয়া', address: 'দক্ষিণ পাড়া', taka: 340, daysAgo: 2, isArchived: true },
  { name: 'আমেনা বেগম', taka: 765, bought: 'চাল ১০ কেজি' },
  ...range(7).map((n) => ({ name: `চালের আড়ত ${n}` })),
];

test('one search finds people in either script, numbers and entries @tour', async ({ app }) => {
  const { t, page, format } = app;
  await app.startWith((shop) => addPeople(shop, people));
  const box = app.front.getByRole('searchbox');

  await box.click();
  await page.keyboard.type('rahim');
  await expectRows(app, ['Rahim Store', 'মোঃ রহিম', t('common.archived')]);
  await expect(app.testId('receivable')).toHaveCount(0);
  await app.look('search-names');
  await page.keyboard.type(' uttor');
  await expectRows(app, ['মোঃ রহিম']);
  await page.keyboard.type(' zzz');
  await expect(app.text(t('common.nothingFound'))).toBeVisible();
  await expect(box).toBeFocused();
  await expect(box).toHaveValue('rahim uttor zzz');

  await box.fill('+৮৮০ ১৭১২-৩৪');
  await expectRows(app, ['মোঃ রহিম']);
  await box.fill('৭৬৫');
  await expect(app.row('চাল ১০ কেজি')).toContainText(format.money(765_00));

  await box.fill('চাল');
  await expect(app.testId('contact-row')).toHaveCount(5);
  await app.look('search-entries');
  await app.tap(t('contacts.showAll'));
  await expect(app.testId('contact-row')).toHaveCount(7);

  await box.fill("%_'");
  await expect(app.text(t('common.nothingFound'))).toBeVisible();
  await box.fill('জসিম 100% & Sons');
  await app.button(t('contacts.addCustomer')).waitFor();
  await app.look('search-nothing');
  await app.tap(t('contacts.addCustomer'));
  await expect(app.field(t('common.name'))).toHaveValue('জসিম 100% & Sons');

  await app.back();
  await app.tap(t('ledger.closeSearch'));
  await expect(app.testId('receivable')).toBeVisible();
  await expect(box).toHaveValue('');
});

test('a sale finds its customer, or adds one without leaving @tour', async ({ app }) => {
  const { t } = app;
  await app.startWith(async (shop) => {
    await addPeople(shop, people.slice(0, 4));
    await addPeople({ ...shop, bookId: shop.personalBookId }, [{ name: 'রহিম মামা' }]);
  });
  await app.open('/invoices/new?kind=sale');
  await app.row(t('invoices.chooseContact')).click();
  await app.front.getByRole('searchbox').fill('রহিম');
  await expectRows(app, ['মোঃ রহিম', 'রহীম মিয়া', 'Rahim Store']);
  await app.look('chooser');

  await app.tap(t('contacts.addCustomer'));
  await expect(app.field(t('common.name'))).toHaveValue('রহিম');
  await app.fill(t('common.name'), 'রহিম মাস্টার');
  await app.look('chooser-add');
  await app.tap(t('common.save'));
  await app.row('রহিম মাস্টার').click();
  await app.row('আমেনা বেগম').click();
  await expect(app.row(': আমেনা বেগম')).toBeVisible();
});
