import { letterClusters } from '@bakinama/core/text';

import { encodeReceipt } from '@/documents/receipt/encode-receipt';
import { wrap } from '@/documents/wrap';

import { decodeEscPos } from '../../dev/devices/escpos-decoder';
import { fonts, inkBox, print } from './support';

const ROW = 38;
const rice = { kind: 'pair', left: 'চাল ২ কেজি', right: '৳১৪০' };

test.each([
  [58, 384],
  [80, 512],
])('on %i mm paper a pair spans one row of %i dots', async (paperWidth, width) => {
  const paper = await print([rice], paperWidth);
  expect([paper.width, paper.height]).toEqual([width, ROW]);
  expect(inkBox(paper).left).toBeLessThan(10);
  expect(inkBox(paper).right).toBeGreaterThan(width - 10);
});

test('centred text has equal margins, and bold and large text take more ink', async () => {
  const line = { kind: 'centre', text: 'মোহন ট্রেডার্স' };
  const { left, right } = inkBox(await print([line]));
  expect(Math.abs(left - (383 - right))).toBeLessThanOrEqual(3);

  const ink = async (style) => (await print([{ ...line, ...style }])).dots.filter(Boolean).length;
  expect(await ink({ bold: true })).toBeGreaterThan(1.2 * (await ink()));
  expect(await ink({ large: true })).toBeGreaterThan(1.2 * (await ink()));
});

test.each([
  { kind: 'left', text: 'মোহাম্মদ আব্দুর রহমান চৌধুরী অ্যান্ড ব্রাদার্স এন্টারপ্রাইজ' },
  { kind: 'centre', text: 'র্কিঁস্ক্রূলক্ষ্মী'.repeat(8), bold: true, large: true },
  { kind: 'pair', left: 'সর্বমোট', right: '৳৯৯,৯৯,৯৯,৯৯৯.০০', bold: true, large: true },
])('a long $kind line wraps, and no ink reaches an edge', async (line) => {
  const paper = await print([line]);
  const { left, right, top, bottom } = inkBox(paper);
  expect(paper.height).toBeGreaterThanOrEqual(2 * ROW);
  expect(Math.min(left, top, 383 - right, paper.height - 1 - bottom)).toBeGreaterThan(0);
});

test('text breaks between words, and a word too long for a line between letter clusters', () => {
  const upTo = (count) => (line) => letterClusters(line).length <= count;
  expect(wrap(' চাল  ডাল তেল\r\nচিনি', upTo(6))).toEqual(['চাল ডাল', 'তেল', 'চিনি']);
  expect(wrap('লক্ষ্মীট্রেডার্স', upTo(2))).toEqual(['লক্ষ্মী', 'ট্রেডা', 'র্স']);
});

test('the longest invoices fit in the shaper’s heap, print after print', async () => {
  const longest = Array.from({ length: 200 }, (_, index) => ({
    ...rice,
    left: `${index} মোহন নির্মাণ ট্রেডার্স 😀 `.repeat(2),
  }));
  const first = Buffer.from(await encodeReceipt(longest, 58, fonts));
  for (let copy = 0; copy < 30; copy++) await encodeReceipt([rice], 58, { ...fonts });
  expect(first.equals(await encodeReceipt(longest, 58, fonts))).toBe(true);
  expect(first.length).toBeGreaterThan(200 * 2 * ROW * 48);
});

test('a job resets, centres, sends `GS v 0` with the top bit leftmost, and feeds', async () => {
  const hex = Buffer.from(await encodeReceipt([{ kind: 'rule' }], 58, fonts)).toString('hex');
  const blank = '00'.repeat(48 * 7);
  const bar = `0f${'ff'.repeat(46)}f0`;
  expect(hex).toBe(`1b401b61011d76300030001000${blank}${bar}${bar}${blank}1b6404`);
});

test('the stand-in printer refuses a job that is too wide, cut short or followed by text', async () => {
  const bytes = await encodeReceipt([rice], 80, fonts);
  expect(() => decodeEscPos(bytes, 384)).toThrow('do not fit');
  expect(() => decodeEscPos(bytes.subarray(0, 900), 576)).toThrow('ends inside');
  expect(() => decodeEscPos(Uint8Array.of(...bytes, 65), 576)).toThrow('Unknown command');
});
