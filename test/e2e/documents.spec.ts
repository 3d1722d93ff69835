import { datedOn, dayOf, periodAround, shiftDay } from '@bakinama/core/days';
import { MAX_AMOUNT_PAISA } from '@bakinama/core/limits';

import { addContact } from '@/data/contacts/writes';
import { addEntry } from '@/data/entries/writes';

import { countSheets, rowsOf, textOf } from '../documents/read-pdf';
import { expect, test } from './support/app';
import { received, setSwitch, takePdf } from './support/tray';

const LONG_NAME = 'মেসার্স হাজী আব্দুল করিম অ্যান্ড সন্স জেনারেল ট্রেডার্স';

/** A credit of 1,000 last month, and a payment of 300 today. */
async function addLakshmi({ store, bookId }) {
  const today = dayOf(store.now());
  const lastMonth = shiftDay(periodAround('month', today).from, -1);
  const contactId = await addContact(store, { bookId, name: 'লক্ষ্মী স্টোর' });
  const add = (type, amountPaisa, day) =>
    addEntry(store, {
      contactId,
      type,
      purpose: 'regular',
      amountPaisa,
      ...datedOn(day, store.now()),
    });
  await add('credit', 1000_00, lastMonth);
  await add('payment', 300_00, today);
}

test('acceptance 9: a statement with entries and balances opens in the share sheet, offline', async ({
  app,
}) => {
  const { t, format, page } = app;
  await app.startWith(addLakshmi);
  await setSwitch(page, 'offline');
  await app.row('লক্ষ্মী স্টোর').click();

  await app.tap(t('entries.statement'));
  await app.tap(t('common.share'));

  const shared = await takePdf(page);
  expect(shared).toMatchObject({
    action: 'shared',
    fileName: `${t('documents.statement')} - লক্ষ্মী স্টোর - ${t('common.allTime')}.pdf`,
  });
  expect(
    rowsOf(shared.html)
      .slice(3, 5)
      .map((row) => row.slice(1)),
  ).toEqual([
    [t('documents.youBought'), format.money(1000_00), '', format.money(1000_00)],
    [t('documents.youPaid'), '', format.money(300_00), format.money(700_00)],
  ]);
  expect(countSheets(shared.bytes)).toBe(1);
  // Joined letters and ৳ are right only if every glyph comes from the app's own font.
  expect(new Set(shared.bytes.toString('latin1').match(/(?<=\/FontName \/\w+\+)\w+/g))).toEqual(
    new Set(['NotoSansBengali']),
  );

  await app.choose(t('common.month'));
  await app.tap(t('common.print'));

  const printed = await takePdf(page);
  expect(printed.action).toBe('printed');
  expect(rowsOf(printed.html)[3]).toEqual([t('documents.broughtForward'), format.money(1000_00)]);
  expect(rowsOf(printed.html).at(-1)).toEqual([t('documents.yourDue'), format.money(700_00)]);
});

test('the list of dues and a statement, which a full phone only delays @tour', async ({ app }) => {
  const { t, format, page } = app;
  await app.startWith(async ({ store, bookId }) => {
    await addContact(store, { bookId, name: LONG_NAME, openingPaisa: MAX_AMOUNT_PAISA });
    await addContact(store, { bookId, name: 'রাইস মিল', openingPaisa: -900_00 });
  });

  await app.tap(t('ledger.pdf'));
  await expect(app.text(format.money(900_00))).toBeVisible();
  await app.look('dues-list');
  await app.tap(t('common.share'));
  expect(rowsOf((await takePdf(page)).html).at(-1)).toEqual([
    t('documents.total'),
    format.money(900_00),
  ]);
  await app.tap(t('common.close'));

  await app.row(LONG_NAME).click();
  await app.tap(t('entries.statement'));
  await expect(app.text(t('documents.entryCount', { count: 1 }))).toBeVisible();
  await app.look('statement');
  await app.choose(t('common.customRange'));
  await app.look('statement-range');

  await setSwitch(page, 'diskFull');
  await app.tap(t('common.share'));
  await expect(app.text(t('common.diskFull'))).toBeVisible();
  await app.look('statement-failed');
  await setSwitch(page, 'diskFull', false);
  await app.tap(t('common.share'));
  expect(textOf((await takePdf(page)).html)).toContain(format.money(MAX_AMOUNT_PAISA));
});

test('all records are downloaded, past an empty period, a failure and a cancel @tour', async ({
  app,
}) => {
  const { t, format, page } = app;
  const volume = (number, action) => `${t('documents.volume', { number })}: ${t(action)}`;
  await app.startWith(async (shop) => {
    await addLakshmi(shop);
    await addContact(shop.store, {
      bookId: shop.personalBookId,
      name: 'মামা',
      openingPaisa: 50_00,
    });
  });
  await app.tab(t('common.tabReports'));
  await app.row(t('more.download')).click();
  await expect(app.text(t('documents.recordsHint'))).toBeVisible();
  await app.look('records');

  await app.choose(t('common.year'));
  await app.tap(t('common.previous'));
  await app.tap(t('common.previous'));
  await app.tap(t('documents.makePdf'));
  await expect(app.text(t('documents.noRecords'))).toBeVisible();
  await app.look('records-empty');

  await app.choose(t('common.allTime'));
  await page.route('**/dev/pdf', () => undefined, { times: 1 });
  const stalled = page.waitForRequest('**/dev/pdf');
  await app.tap(t('documents.makePdf'));
  await stalled;
  await expect(app.front.getByRole('progressbar', { name: t('documents.making') })).toBeVisible();
  await app.look('records-making');
  await app.tap(t('common.cancel'));

  await setSwitch(page, 'diskFull');
  await app.tap(t('documents.makePdf'));
  await expect(app.text(t('common.diskFull'))).toBeVisible();
  await app.look('records-failed');
  await setSwitch(page, 'diskFull', false);

  await app.tap(t('documents.makePdf'));
  await expect(app.text(t('documents.ready', { count: 2 }))).toBeVisible();
  await app.look('records-ready');
  expect(await received(page, 'pdf')).toEqual([]);

  await app.tap(volume(1, 'common.share'));
  const shop = await takePdf(page);
  await app.tap(volume(2, 'common.print'));
  const personal = await takePdf(page);
  expect([shop, personal].map(({ action, html }) => [action, rowsOf(html).at(-1)[1]])).toEqual([
    ['shared', format.money(700_00)],
    ['printed', format.money(50_00)],
  ]);
});
