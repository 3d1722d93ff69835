import { dayOf, shiftDay } from '@bakinama/core/days';

import { addContact, archiveContact } from '@/data/contacts/writes';
import { editEntry } from '@/data/entries/writes';

import { seedEntry } from '../support/entries';
import { expect, test } from './support/app';
import { expectBalance, fromMenu, record, tapKeys } from './support/ledger';

test('a customer’s account, the entry form and the calculator @tour', async ({ app }) => {
  const { t, format } = app;
  await app.startWith(async ({ store, bookId }) => {
    const nextPayDate = shiftDay(dayOf(store.now()), -3);
    const details = { name: 'রহিম মিয়া', phone: '+8801712345678', address: 'পূর্ব পাড়া' };
    const id = await addContact(store, { bookId, nextPayDate, ...details });
    await seedEntry(store, id, 1250, { daysAgo: 40, purpose: 'opening' });
    await seedEntry(store, id, 480, { daysAgo: 12, note: 'চাল ৫ কেজি, ডাল' });
    await seedEntry(store, id, -1000, { daysAgo: 9 });
    const oil = await seedEntry(store, id, 175, { daysAgo: 4, note: 'সয়াবিন তেল' });
    await editEntry(store, oil.id, { amountPaisa: 185_50, note: 'সয়াবিন তেল, লবণ' });
    await seedEntry(store, id, 60, { daysAgo: 1 });
  });
  await app.row('রহিম মিয়া').click();
  await expect(app.row(format.money(975_50))).toBeInViewport();
  await app.look('contact');

  await app.tap(t('terms.gaveCredit'));
  await app.tap(t('common.save'));
  await expect(app.text(t('problems.amountEmpty'))).toBeVisible();
  await app.look('entry-form-error');
  await tapKeys(app, '120×3+45');
  await app.look('entry-form');
  await app.tap(t('calculator.title'));
  await app.tap(t('calculator.memoryAdd'));
  await tapKeys(app, '1000÷3');
  await app.look('calculator');
  await app.tap(t('calculator.useAmount'));
  await app.tap(t('contacts.addPhoto', { label: t('entries.slip') }));
  await app.row(t('contacts.takePhoto')).click();
  await app.tap(t('entries.paidNow'));
  await tapKeys(app, '500');
  await expect(app.field(t('entries.paidNow'))).toBeInViewport();
  await app.look('entry-form-paid-now');
  await app.tap(t('common.save'));
  await expectBalance(app, 'owesYou', 808.83);
  await expect(app.row(format.money(808_83))).toBeInViewport();
  await app.look('contact-saved');

  await app.row(format.money(333_33)).click();
  await app.tap(t('common.edit'));
  await app.fill(t('common.note'), 'চিনি');
  await app.tap(t('entries.changeKind'));
  await app.look('entry-kinds');
  await app.row(t('terms.gotPayment')).click();
  await app.tap(t('common.save'));
  await expect(app.text(t('entries.history'))).toBeVisible();
  await app.look('entry');
  await app.tap(t('common.delete'));

  await app.tap(t('common.moreActions'));
  await app.look('contact-menu');
  await app.row(t('entries.totals')).click();
  await app.choose(t('common.allTime'));
  await expect(app.testId('total-opening-credit')).toBeVisible();
  await app.look('contact-totals');
  await app.tap(t('common.close'));
  await fromMenu(app, 'entries.deletedEntries');
  await expect(app.testId('deleted-entry')).toBeVisible();
  await app.look('deleted-entries');
  await app.tap(t('common.close'));

  await app.tap(t('entries.search'));
  await app.front.getByRole('searchbox').fill('পেঁয়াজ');
  await expect(app.text(t('common.nothingFound'))).toBeVisible();
  await app.look('entry-search-empty');
});

test('an empty personal account, a draft, and the largest amounts @tour', async ({ app }) => {
  const { t } = app;
  const { uncle, trader } = await app.startWith(async ({ store, bookId, personalBookId }) => {
    const name = 'মেসার্স হাজী মোহাম্মদ আব্দুর রাজ্জাক অ্যান্ড সন্স ট্রেডার্স';
    const trader = await addContact(store, { bookId, name, role: 'supplier' });
    await seedEntry(store, trader, -999_999_999, {
      purpose: 'debt',
      note: 'মিনিকেট চাল '.repeat(20),
    });
    await archiveContact(store, trader);
    return { trader, uncle: await addContact(store, { bookId: personalBookId, name: 'ছোট মামা' }) };
  });

  await app.open(`/contacts/${uncle}`);
  await expect(app.text(t('entries.empty'))).toBeVisible();
  await app.look('personal-contact-empty');
  await record(app, 'borrowed', '2000');
  await expectBalance(app, 'youOwe', 2000);
  await expect(app.testId('entry')).toBeInViewport();
  await app.look('personal-contact');

  await app.open(`/contacts/${trader}`);
  await expect(app.testId('entry')).toBeVisible();
  await app.look('supplier-archived');
  await app.testId('entry').click();
  await app.button(t('common.edit')).waitFor();
  await app.look('entry-largest');
  await app.row(t('entries.openAccount')).click();
  await app.tap(t('terms.boughtOnCredit'));
  // A draft is written a moment after the last key, so a quick kill can come before it.
  await expect(async () => {
    await app.fill(t('common.amount'), '999990000+1250+340.50+85×12+460+1200+75');
    await app.look('entry-form-long-sum');
    await app.open(`/contacts/${trader}/entry?type=payment&purpose=debt`);
    await expect(app.text(t('entries.draftRestored'))).toBeVisible();
  }).toPass();
  await app.look('entry-form-draft');
});
