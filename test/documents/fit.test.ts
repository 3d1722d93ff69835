import { chromium } from '@playwright/test';

import { readDuesList } from '@/data/reports/dues-list';
import { readReport } from '@/data/reports/report';
import { readWorkspace } from '@/data/workspace';
import { duesListPaper } from '@/documents/dues-list';
import { invoicePaper } from '@/documents/invoice';
import { textWidth } from '@/documents/paper/text-width';
import { loadTypeface } from '@/documents/receipt/typeface';
import { reportPaper } from '@/documents/report';

import { findChromium } from '../../dev/node/chromium';
import { fonts } from '../receipt/support';
import { countSheets, pagesOf } from './read-pdf';
import { bn, en, JANUARY, openHardOffice, render, TODAY } from './support';

/** Runs in the page. */
function measurePages() {
  const box = (element) => element.getBoundingClientRect();
  const overflowing = [...document.querySelectorAll('p')]
    .filter(
      (line) =>
        line.scrollWidth > line.clientWidth + 1 ||
        box(line).bottom > box(line.closest('.row')).bottom,
    )
    .map((line) => line.textContent);
  const roomLeft = [...document.querySelectorAll('footer')].map(
    (foot) => box(foot).top - box(foot.previousElementSibling).bottom,
  );
  return { overflowing, roomLeft };
}

let browser, office, workspace;
beforeAll(async () => {
  browser = await chromium.launch({ executablePath: findChromium() });
  office = await openHardOffice();
  workspace = await office.store.read(readWorkspace);
});
afterAll(() => browser.close());

async function expectToFit(html) {
  const page = await browser.newPage();
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  const { overflowing, roomLeft } = await page.evaluate(measurePages);
  expect(overflowing).toEqual([]);
  expect(Math.min(...roomLeft)).toBeGreaterThan(0);
  expect(countSheets(await page.pdf({ format: 'A4' }))).toBe(pagesOf(html).length);
  await page.close();
  return roomLeft;
}

const papers = {
  statement: (wording) => office.statement(wording, office.contactId, JANUARY),
  invoice: (wording) => invoicePaper(wording, office.invoice),
  async 'list of dues'(wording) {
    const list = await office.store.read((db) => readDuesList(db, workspace.book));
    return duesListPaper(wording, list, TODAY);
  },
  async report(wording) {
    const scope = { kind: 'personal', shopId: office.shopId };
    const report = await office.store.read((db) => readReport(db, scope, JANUARY));
    return reportPaper(wording, report, workspace.shop, JANUARY);
  },
};

describe.each([bn, en])(
  'with every text and amount at its limit, in $locale.language',
  (wording) => {
    test.each(Object.keys(papers))('the %s fills exactly its planned sheets', async (name) => {
      const roomLeft = await expectToFit(render(wording, await papers[name](wording)));

      expect(roomLeft.length).toBeGreaterThan(2);
      expect(Math.max(...roomLeft.slice(0, -1))).toBeLessThan(350);
    });

    test('each volume of all records fills exactly its planned sheets', async () => {
      const volumes = await office.volumes(wording);

      expect(volumes).toHaveLength(2);
      for (const { file } of volumes) await expectToFit(file.html);
    });
  },
);

test('no letter, sign or pair of joined letters is wider in the font than planned', async () => {
  const shape = await loadTypeface(fonts.regular);
  const span = (first, last) =>
    Array.from({ length: last - first + 1 }, (_, index) => String.fromCharCode(first + index));
  const consonants = span(0x995, 0x9b9).filter((letter) => /\p{L}/u.test(letter));
  const signs = span(0x981, 0x9cd).filter((sign) => /\p{M}/u.test(sign));
  const endings = [...signs, ...consonants.map((second) => `্${second}`)];
  const texts = [
    ...span(0x20, 0x7e),
    ...span(0x985, 0x9f3).filter((letter) => !/\p{M}/u.test(letter)),
    ...consonants.flatMap((first) => endings.map((ending) => first + ending)),
  ];

  const planned = (text) => textWidth(text, { size: 1, isBold: false });
  expect(texts.filter((text) => shape(text).width > planned(text) + 0.01)).toEqual([]);
});
