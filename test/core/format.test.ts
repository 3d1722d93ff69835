import { instantAt } from '@bakinama/core/days';
import { createFormatter } from '@bakinama/core/format';

const bn = createFormatter({ language: 'bn', digitStyle: 'bn' });
const en = createFormatter({ language: 'en', digitStyle: 'latin' });
const at = (time) => instantAt('2027-01-07', time);

test.each([
  ['money', 0, '৳০.০০', '৳0.00'],
  ['money', 5, '৳০.০৫', '৳0.05'],
  ['money', 999_00, '৳৯৯৯.০০', '৳999.00'],
  ['money', -1250_50, '−৳১,২৫০.৫০', '−৳1,250.50'],
  ['money', 1_234_567_00, '৳১২,৩৪,৫৬৭.০০', '৳12,34,567.00'],
  ['money', 999_999_999_00, '৳৯৯,৯৯,৯৯,৯৯৯.০০', '৳99,99,99,999.00'],
  ['amount', 1250_50, '১,২৫০.৫০', '1,250.50'],
  ['typedAmount', 3600_00, '৩৬০০', '3600'],
  ['number', 0, '০', '0'],
  ['number', 100_000, '১,০০,০০০', '1,00,000'],
  ['number', 0.1 + 0.2, '০.৩', '0.3'],
  ['number', -2.005, '−২.০০৫', '−2.005'],
  ['day', '2027-02-01', '১ ফেব্রুয়ারি ২০২৭', '1 February 2027'],
  ['shortDay', '2026-12-31', '৩১ ডিসে ২০২৬', '31 Dec 2026'],
  ['weekday', '2027-01-08', 'শুক্র', 'Fri'],
  ['time', at('00:05'), 'রাত ১২:০৫', '12:05 AM'],
  ['time', at('05:30'), 'ভোর ৫:৩০', '5:30 AM'],
  ['time', at('12:00'), 'দুপুর ১২:০০', '12:00 PM'],
  ['time', at('18:45'), 'সন্ধ্যা ৬:৪৫', '6:45 PM'],
  ['phone', '+8801712345678', '০১৭১২-৩৪৫৬৭৮', '01712-345678'],
  ['phone', '+966501234567', '+৯৬৬৫০১২৩৪৫৬৭', '+966501234567'],
])('%s of %s is %s or %s', (kind, value, bengali, english) => {
  expect([bn[kind](value), en[kind](value)]).toEqual([bengali, english]);
});

test('the digits are chosen apart from the language', () => {
  expect(createFormatter({ language: 'bn', digitStyle: 'latin' }).day('2027-05-07')).toBe(
    '7 মে 2027',
  );
  expect(createFormatter({ language: 'en', digitStyle: 'bn' }).day('2027-05-07')).toBe(
    '৭ May ২০২৭',
  );
});

test('a short day names its year only when that is not this year', () => {
  expect(en.shortDay('2027-01-02', '2027-12-31')).toBe('2 Jan');
  expect(en.shortDay('2026-12-31', '2027-01-01')).toBe('31 Dec 2026');
});

test('a negated zero has no sign', () => {
  expect(en.money(-0)).toBe('৳0.00');
});
