import { periodAround } from '@bakinama/core/days';
import { MAX_AMOUNT_PAISA } from '@bakinama/core/limits';
import { entryPurposes, entryTypes } from '@bakinama/core/records';

import { readStatementOutline } from '@/data/reports/statement';
import { updateSettings } from '@/data/settings';
import { fileNameOf } from '@/documents/paper/file-name';
import { createWording } from '@/i18n/wording';

import { pagesOf, rowsOf, textOf } from './read-pdf';
import { bn, en, JANUARY, on, openOffice, render } from './support';

let office;
beforeEach(async () => {
  office = await openOffice();
});

async function statementOf(entries, { wording = en, period, contact } = {}) {
  const contactId = await office.contact(contact);
  await office.entries(contactId, entries);
  const paper = await office.statement(wording, contactId, period);
  const html = render(wording, paper);
  return { contactId, paper, html, rows: rowsOf(html) };
}

const isEntry = (row) => row.length === 5 && row[4].includes('৳');

const acrossNewYear = [
  { amountPaisa: 1000_00, ...on('2026-12-20') },
  { amountPaisa: 300_00, type: 'payment', ...on('2027-01-05') },
];

test('January’s statement brings 1,000 forward and closes at 700', async () => {
  const { rows, contactId } = await statementOf(acrossNewYear, { period: JANUARY });

  expect(rows).toEqual([
    ['মায়ের দোয়া স্টোর', 'Statement\nJanuary 2027'],
    ['Rahim Store', 'Your due balance\n৳700.00'],
    ['Date', 'Details', 'You got', 'You gave', 'Balance'],
    ['Brought forward', '৳1,000.00'],
    ['5 Jan 2027', 'Paid', '', '৳300.00', '৳700.00'],
    ['Brought forward', '৳1,000.00'],
    ['Paid', '−৳300.00'],
    ['Your due balance', '৳700.00'],
  ]);
  expect(await office.store.read((db) => readStatementOutline(db, contactId, JANUARY))).toEqual({
    entryCount: 1,
    closingPaisa: 700_00,
  });
});

test('a past period closes at its own balance, and says of which day', async () => {
  const { rows } = await statementOf(acrossNewYear, {
    period: periodAround('month', '2026-12-01'),
    contact: { nextPayDate: '2027-01-20' },
  });

  expect(rows[1][1]).toBe('Your due balance\n৳1,000.00\nAs of 31 December 2026');
});

test('a period without entries still shows what is owed', async () => {
  const { rows } = await statementOf(acrossNewYear, { period: periodAround('day', '2027-01-15') });

  expect(rows).toContainEqual(['No entries in this period']);
  expect(rows.at(-1)).toEqual(['Your due balance', '৳700.00']);
});

test('entries with one timestamp run 500, 300, 400, and a deleted one is left out', async () => {
  const { rows } = await statementOf([
    { amountPaisa: 500_00 },
    { amountPaisa: 200_00, type: 'payment' },
    { amountPaisa: 999_00, deleted: true },
    { amountPaisa: 100_00 },
  ]);

  expect(rows.filter(isEntry).map((row) => row[4])).toEqual(['৳500.00', '৳300.00', '৳400.00']);
});

test('every purpose has its own total, in the contact’s voice', async () => {
  const kinds = entryPurposes.flatMap((purpose) => entryTypes.map((type) => ({ purpose, type })));
  const entries = kinds.map((kind, index) => ({ ...kind, amountPaisa: (index + 1) * 100 }));

  const { rows, html } = await statementOf(entries, { wording: bn });

  expect(rows.slice(-9)).toEqual([
    ['বাকিতে নিলেন', '৳১.০০'],
    ['জমা দিলেন', '−৳২.০০'],
    ['বাকিতে দিলেন', '−৳৪.০০'],
    ['টাকা পেলেন', '৳৩.০০'],
    ['শুরুর বাকি', '৳৫.০০'],
    ['শুরুর পাওনা', '−৳৬.০০'],
    ['মাফ পেলেন', '−৳৮.০০'],
    ['মাফ করলেন', '৳৭.০০'],
    ['আপনি পাবেন', '৳৪.০০'],
  ]);
  expect(rows.filter(isEntry).at(-1)[4]).toBe('পাবেন ৳৪.০০');
  expect(textOf(html)).not.toMatch(/লাম|পাবো|দেবো|\d/);
});

test('digits follow their own setting, and what the user typed stays as typed', async () => {
  const wording = createWording({ language: 'bn', digitStyle: 'latin' });

  const { rows } = await statementOf([{ amountPaisa: MAX_AMOUNT_PAISA, note: 'চাল ২\nডাল 3' }], {
    wording,
  });

  const largest = '৳99,99,99,999.00';
  expect(rows).toContainEqual(['15 জানু 2027', 'বাকিতে নিলেন\nচাল ২\nডাল 3', largest, '', largest]);
});

test('a personal book’s statement names the person or nobody, never a shop', async () => {
  const bookId = office.personalBookId;
  const { html, contactId } = await statementOf([{ bookId, amountPaisa: 500_00 }], {
    contact: { bookId, name: 'Mama' },
  });
  expect(html).not.toContain('স্টোর');
  expect(textOf(html)).toContain('You borrowed');

  await updateSettings(office.store, { displayName: 'Karim' });

  expect(rowsOf(render(en, await office.statement(en, contactId)))[0][0]).toBe('Karim');
});

test('5,000 entries appear once each, and every page carries the balance on', async () => {
  const entries = Array.from({ length: 5000 }, (_, index) => ({ amountPaisa: index + 1 }));

  const { html, rows } = await statementOf(entries);

  expect(rows.filter(isEntry).map((row) => row[4])).toEqual(
    entries.map(({ amountPaisa }) => en.format.money((amountPaisa * (amountPaisa + 1)) / 2)),
  );
  const pages = pagesOf(html);
  pages.slice(1).forEach((page, before) => {
    const balance = pages[before].findLast(isEntry)[4];
    expect(pages[before].at(-1)).toEqual(['Carried to the next page', balance]);
    expect(page.slice(0, 3)).toEqual([
      ['মায়ের দোয়া স্টোর', 'Statement · Rahim Store · All time'],
      ['Date', 'Details', 'You got', 'You gave', 'Balance'],
      ['From the previous page', balance],
    ]);
  });
  expect(html.match(/Page \d+ of \d+/g)).toEqual(
    pages.map((_, index) => `Page ${index + 1} of ${pages.length}`),
  );
});

test('a note taller than a page goes on overleaf, and loses no line', async () => {
  const lines = Array.from({ length: 120 }, (_, index) => String(index));

  const { rows, paper } = await statementOf([{ amountPaisa: 100, note: lines.join('\n') }]);

  const details = rows.filter((row) => row.length === 5 && row[0] !== 'Date').map((row) => row[1]);
  expect(paper.pages.length).toBeGreaterThan(2);
  expect(details.join('\n').split('\n')).toEqual(['Bought on credit', ...lines]);
  expect(rows).toContainEqual(['Carried to the next page', '৳1.00']);
});

test('markup in a name or a note stays text, in the page and in the file name', async () => {
  const name = '../</title><b>A&B "x" {{date}}';
  const note = "<img src='x'> &amp; $&";

  const { html, paper } = await statementOf([{ amountPaisa: 100, note }], { contact: { name } });

  expect(html).not.toMatch(/<b>|<img|<\/title>[^]*<\/title>/);
  expect(textOf(html)).toContain(name);
  expect(textOf(html)).toContain(note);
  expect(fileNameOf(paper)).toBe('Statement - title b A&B x {{date}} - All time.pdf');
});

test('a long name is cut between letters, to keep the file name within 255 bytes', async () => {
  const { paper } = await statementOf([], {
    wording: bn,
    period: { kind: 'custom', from: '2026-09-10', to: '2027-02-20' },
    contact: { name: 'ক্ষ্মী'.repeat(10) },
  });

  expect(fileNameOf(paper)).toMatch(/^হিসাব বিবরণী - (ক্ষ্মী)+ - ১০ সেপ্টে ২০২৬ – ২০ ফেব্রু ২০২৭\.pdf$/);
  expect(Buffer.byteLength(fileNameOf(paper))).toBeLessThanOrEqual(255);
});
