import { readContact } from '@/data/contacts/reads';
import { updateContact } from '@/data/contacts/writes';

import { expect, test } from './support/app';
import { addPeople, addPerson, expectRows, LONG_NAME } from './support/contacts';
import { setNextContact, setSwitch, takeReceived } from './support/tray';

const rahim = {
  name: 'রহিম মিয়া',
  phone: '+8801712345678',
  address: 'উত্তর পাড়া',
  taka: 1250,
  daysAgo: 1,
};

function photoButton(app, key) {
  return app.button(app.t(key, { label: app.t('contacts.photo') }));
}

test('a paper book moves over, past mistakes and namesakes @tour', async ({ app }) => {
  const { t, format } = app;
  await app.startWith((shop) => addPerson(shop, rahim));
  await app.tap(t('contacts.addCustomer'));
  await app.field(t('common.name')).waitFor();
  await app.look('form-empty');

  await app.fill(t('common.phone'), '০১৭১২');
  await app.fill(t('contacts.opening'), '12,50');
  await app.tap(t('common.save'));
  for (const problem of ['nameBlank', 'phoneTooShort', 'misplacedComma']) {
    await expect(app.text(t(`problems.${problem}`))).toBeVisible();
  }
  await expect(app.field(t('common.phone'))).toHaveValue('০১৭১২');
  await app.look('form-errors');

  await app.fill(t('contacts.opening'), '১,২৫০.৫০ টাকা');
  await app.fill(t('common.phone'), '০১৭১২-৩৪৫৬৭৮');
  await app.fill(t('common.name'), 'Rohim Mia');
  await expect(app.text(t('contacts.sameName'))).toBeVisible();
  await expect(app.text(t('contacts.samePhone'))).toBeVisible();
  await app.look('form-repeats');
  await app.tap(t('contacts.saveAndNext'));
  await expect(app.toast()).toContainText(format.money(1250_50));
  await expect(app.field(t('common.name'))).toBeFocused();
  await expect(app.field(t('contacts.opening'))).toHaveValue('');
  await app.look('form-next');

  await app.choose(t('contacts.supplier'));
  await app.fill(t('common.name'), LONG_NAME);
  await app.fill(t('common.phone'), '018');
  await expect(app.text(t('problems.phoneTooShort'))).toHaveCount(0);
  await app.fill(t('common.phone'), '');
  await app.fill(t('contacts.opening'), '8000');
  await app.choose(t('terms.youOwe'));
  await photoButton(app, 'contacts.addPhoto').click();
  await app.row(t('contacts.takePhoto')).click();
  await photoButton(app, 'contacts.changePhoto').click();
  await app.look('photo-menu');
  await app.row(t('contacts.viewPhoto')).click();
  await app.front.getByRole('img').waitFor();
  await app.look('photo-viewer');
  await app.tap(t('common.close'));
  await app.look('form-full');
  await app.tap(t('common.save'));
  await expect(app.page).toHaveURL(/contacts\/[\da-f-]{36}$/);

  await app.back();
  await expect(app.testId('receivable')).toHaveText(format.money(2500_50));
  await expect(app.testId('payable')).toHaveText(format.money(8000_00));
  await app.tap(t('contacts.addCustomer'));
  await expect(app.field(t('common.name'))).toHaveValue('');
});

test('suppliers added in a row are owed, and stay suppliers through a kill', async ({ app }) => {
  const { t, format } = app;
  await app.startFresh();
  await app.tap(t('contacts.addCustomer'));
  await app.choose(t('contacts.supplier'));
  await app.fill(t('common.name'), 'মদিনা ট্রেডার্স');
  await app.fill(t('contacts.opening'), '3000');
  await app.tap(t('contacts.saveAndNext'));
  await expect(app.toast()).toContainText(`${t('terms.youOwe')} ${format.money(3000_00)}`);

  await app.tap(t('contacts.saveAndNext'));
  await app.fill(t('contacts.opening'), '500');
  await expect(app.text(t('problems.nameBlank'))).toHaveCount(0);
  await app.fill(t('common.name'), 'হক ভাণ্ডার');
  await photoButton(app, 'contacts.addPhoto').click();
  await app.row(t('contacts.takePhoto')).click();
  await photoButton(app, 'contacts.changePhoto').waitFor();

  await app.open('/contacts/new');
  await expect(app.choice(t('contacts.supplier'))).toBeChecked();
  await app.tap(t('contacts.saveAndNext'));
  await expect(app.field(t('common.name'))).toHaveValue('');
  await app.back();
  await expect(app.testId('payable')).toHaveText(format.money(3500_00));
  await app.tap(t('contacts.addCustomer'));
  await expect(app.choice(t('contacts.customer'))).toBeChecked();
});

test('refusals, a full disk and a kill lose nothing that was typed', async ({ app }) => {
  const { t, page, format } = app;
  const [name, phone] = [app.field(t('common.name')), app.field(t('common.phone'))];
  async function importContact(index) {
    await setNextContact(page, index);
    await app.tap(t('contacts.import'));
  }
  await app.startFresh();
  await app.tap(t('contacts.addCustomer'));

  await importContact(0);
  await expect(phone).toHaveValue(format.phone('+8801712345601'));
  await importContact(-1);
  await expect(name).toHaveValue('জামাল উদ্দিন');
  await importContact(2);
  await expect(app.toast()).toContainText(t('contacts.noNumber'));
  await expect(phone).toHaveValue('');
  await importContact(3);
  await expect(app.text(t('problems.nameTooLong', { maxName: 60 }))).toBeVisible();
  await expect(phone).toHaveValue(format.phone('+8801612345605'));
  await importContact(1);
  await app.look('import-numbers');
  await app.row(format.phone('+8801912345603')).click();
  await expect(name).toHaveValue('Shafiq Traders');

  await setSwitch(page, 'denyContacts');
  await app.tap(t('contacts.import'));
  await expect(app.toast()).toContainText(t('contacts.phoneBookDenied'));
  await setSwitch(page, 'denyCamera');
  await photoButton(app, 'contacts.addPhoto').click();
  await app.row(t('contacts.takePhoto')).click();
  await expect(app.toast()).toContainText(t('contacts.cameraDenied'));
  await app.look('camera-denied');
  await app.tap(t('common.openSettings'));
  await takeReceived(page, 'settings');

  await app.open();
  await app.tap(t('contacts.addCustomer'));
  await expect(phone).toHaveValue(format.phone('+8801912345603'));
  await app.back();
  await app.tap(t('common.keepEditing'));

  await setSwitch(page, 'diskFull');
  await app.tap(t('common.save'));
  await expect(app.toast()).toContainText(t('common.diskFull'));
  await setSwitch(page, 'diskFull', false);
  await app.button(t('common.save')).dblclick();
  await expect(page).toHaveURL(/contacts\/[\da-f-]{36}/);
  await app.open();
  await expectRows(app, ['Shafiq Traders']);

  await app.tap(t('contacts.addCustomer'));
  await name.fill('ভুল নাম');
  await app.back();
  await app.tap(t('common.discard'));
  await app.tap(t('contacts.addCustomer'));
  await expect(name).toHaveValue('');
});

test('an edit clears fields, and keeps a change that was pulled meanwhile', async ({ app }) => {
  const { t, page } = app;
  const id = await app.startWith((shop) => addPerson(shop, { ...rahim, note: 'চাচা', dueIn: 3 }));
  await app.open(`/contacts/${id}/edit`);
  await app.fill(t('common.name'), 'রহিম শেখ');
  await app.fill(t('common.phone'), '');
  await app.fill(t('common.note'), ' ');
  await app.row(t('terms.paymentDate')).click();
  await app.tap(t('dues.clearDate'));

  await setSwitch(page, 'offline');
  await app.onOtherPhone(({ store }) => updateContact(store, id, { address: 'নতুন বাজার' }));
  const pulled = page.waitForResponse(/sync\/pull/);
  await setSwitch(page, 'offline', false);
  await pulled;
  await app.tap(t('common.save'));
  await expect(page).toHaveURL(new RegExp(`${id}$`));
  await app.back();
  await expectRows(app, ['নতুন বাজার']);
  await app.backedUp();

  const saved = await app.onOtherPhone(({ store }) => store.read((db) => readContact(db, id)));
  expect(saved).toMatchObject({
    name: 'রহিম শেখ',
    phone: null,
    note: null,
    nextPayDate: null,
    address: 'নতুন বাজার',
  });
});

test('a settled contact is deleted with Undo, and any other is archived @tour', async ({ app }) => {
  const { t, format } = app;
  const [owing, settled] = await app.startWith((shop) =>
    addPeople(shop, [rahim, { name: 'জামাল' }]),
  );

  await app.open(`/contacts/${settled}/edit`);
  await app.fill(t('common.address'), 'অর্ধেক লেখা');
  await app.row(t('common.delete')).click();
  await expectRows(app, ['রহিম']);
  await app.tap(t('common.undo'));
  await expectRows(app, ['জামাল', 'রহিম']);

  await app.open(`/contacts/${owing}/edit`);
  await app.row(t('common.archive')).scrollIntoViewIfNeeded();
  await expect(app.row(t('common.delete'))).toHaveCount(0);
  await app.look('edit-end');
  await app.row(t('common.archive')).click();
  await app.look('archive-question');
  await app.tap(t('common.archive'));
  await expectRows(app, ['জামাল']);
  await expect(app.testId('receivable')).toHaveText(format.money(1250_00));

  await app.open(`/contacts/${owing}/edit`);
  await app.row(t('common.unarchive')).click();
  await app.back();
  await expectRows(app, ['জামাল', 'রহিম']);
});

test('the form comes back with its photo after the camera ends the app', async ({ app }) => {
  const { t, page } = app;
  const id = await app.startWith((shop) => addPerson(shop, rahim));
  await app.open(`/contacts/${id}/edit`);
  await setSwitch(page, 'cameraEndsApp');
  await app.fill(t('common.name'), 'রহিম শেখ');
  await photoButton(app, 'contacts.addPhoto').click();
  await app.row(t('contacts.takePhoto')).click();

  const photo = photoButton(app, 'contacts.changePhoto');
  const taken = await photo.locator('img').getAttribute('src', { timeout: 60_000 });
  await expect(app.field(t('common.name'))).toHaveValue('রহিম শেখ');
  await app.tap(t('common.save'));
  await expect(page).toHaveURL(new RegExp(`${id}$`));

  await setSwitch(page, 'cameraEndsApp', false);
  await app.tap(t('common.moreActions'));
  await app.row(t('entries.editDetails')).click();
  await photo.click();
  await app.row(t('contacts.pickPhoto')).click();
  await expect(photo.locator('img')).not.toHaveAttribute('src', taken);
  await photo.click();
  await app.row(t('contacts.removePhoto')).click();
  await app.tap(t('common.save'));
  await expect(page).toHaveURL(new RegExp(`${id}$`));
  await app.back();
  await expectRows(app, ['রহিম শেখ']);
  await expect(app.testId('contact-row').locator('img')).toHaveCount(0);
});
