import { chromium } from '@playwright/test';

import { findChromium } from '../../dev/node/chromium';
import { fonts, print } from './support';

let browser;
let page;

beforeAll(async () => {
  browser = await chromium.launch({ executablePath: findChromium() });
  page = await browser.newPage();
  await page.evaluate(
    (font) =>
      new FontFace('Bengali', `url(data:font/ttf;base64,${font})`)
        .load()
        .then((face) => void document.fonts.add(face)),
    fonts.regular,
  );
});

afterAll(() => browser.close());

/** The dots of one row of a receipt, as Chromium lays out and draws the same text. */
async function drawnByChromium(text) {
  const dots = await page.evaluate((text) => {
    const context = new OffscreenCanvas(384, 38).getContext('2d');
    context.font = '24px Bengali';
    context.textRendering = 'geometricPrecision';
    context.fillText(text, 4, 26);
    const alphas = context.getImageData(0, 0, 384, 38).data.filter((_, index) => index % 4 === 3);
    return alphas.map((alpha) => (alpha > 110 ? 1 : 0)).join('');
  }, text);
  return Uint8Array.from(dots);
}

/** How many black dots of either picture have no black dot of the other beside them. */
async function strayDots(printedText, drawnText) {
  const printed = (await print([{ kind: 'left', text: printedText }])).dots;
  const drawn = await drawnByChromium(drawnText);
  const around = [-385, -384, -383, -1, 0, 1, 383, 384, 385];
  const strays = (a, b) =>
    a.filter((dot, at) => dot && !around.some((step) => b[at + step])).length;
  return strays(printed, drawn) + strays(drawn, printed);
}

test.each([
  'চাল ২ কেজি ৳১৪০',
  'মোহন',
  'নির্মাণ',
  'ট্রেডার্স',
  'লক্ষ্মী',
  'চৌধুরী কৃষ্ণ চাঁদ র\u200d্যাব',
  'Rahim মোহন 500',
])('%s on a 58 mm printer looks as it does in a browser', async (text) => {
  expect(await strayDots(text, text)).toBeLessThanOrEqual(2);
});

test.each([
  ['নির্\u200cমাণ', 'নির্মাণ'],
  ['নিমাণ', 'নির্মাণ'],
  ['মেহান', 'মোহন'],
])('the comparison tells %s from %s', async (wrong, right) => {
  expect(await strayDots(wrong, right)).toBeGreaterThan(2);
});
