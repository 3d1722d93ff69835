import { receiptText } from '@/documents/messages/receipt';
import { canRemind, reminderText } from '@/documents/messages/reminder';
import { templateProblem, tidyTemplate } from '@/documents/messages/template';

import { bn, en } from './support';

const today = '2027-01-15';
const rahim = {
  name: 'Rahim',
  role: null,
  shopName: 'মা স্টোর',
  bookKind: 'ledger',
  balancePaisa: 1250_50,
  nextPayDate: '2027-01-20',
};

describe('a reminder', () => {
  const remind = (wording, changes, smsTemplate) =>
    reminderText(wording, { ...rahim, ...changes }, { today, smsTemplate });

  test('names the shop, the balance and the date', () => {
    expect(remind(en)).toBe('মা স্টোর: your due balance is ৳1,250.50. Please pay by 20 Jan.');
    expect(remind(bn, { nextPayDate: today })).toBe(
      'মা স্টোর: আপনার বাকি ৳১,২৫০.৫০। দয়া করে ১৫ জানু তারিখের মধ্যে পরিশোধ করবেন।',
    );
  });

  test.each([null, '2027-01-14'])('gives no date when it is %s', (nextPayDate) => {
    expect(remind(bn, { nextPayDate })).toBe(
      'মা স্টোর: আপনার বাকি ৳১,২৫০.৫০। দয়া করে পরিশোধ করবেন।',
    );
  });

  test.each([
    [
      '{name}, due Tk. {amount}. Pay by {date}! bKash 0171',
      'Rahim, due Tk. 1,250.50. Please pay soon. bKash 0171',
    ],
    ['{amount}\nDate: {date}\nReally, {date}\n{shop}', '1,250.50\nPlease pay soon.\nমা স্টোর'],
    ['Due {amount}', 'Due 1,250.50'],
    ['Due {amount}.Pay by {date}. bKash 0171', 'Due 1,250.50.Please pay soon. bKash 0171'],
    ['Due {amount}. Pay by {date}.bKash 0171', 'Due 1,250.50. Please pay soon.bKash 0171'],
    ['Due {amount}| Pay by {date}| bKash 0171', 'Due 1,250.50| Please pay soon. bKash 0171'],
    ['Pay {amount} by {date}', 'মা স্টোর: your due balance is ৳1,250.50. Please pay soon.'],
    [
      'Pay {amount} by {date}. bKash 0171',
      'মা স্টোর: your due balance is ৳1,250.50. Please pay soon. bKash 0171',
    ],
  ])('in the wording %j keeps what it can without a date', (template, text) => {
    expect(remind(en, { nextPayDate: null }, template)).toBe(text);
  });

  test("to a relative is gentle and names no shop, whatever the shop's template", () => {
    expect(remind(bn, { bookKind: 'personal' }, '{shop}: pay now')).toBe(
      'একটু মনে করিয়ে দিচ্ছি, ধারের ৳১,২৫০.৫০ সুবিধামতো দিলে উপকার হয়।',
    );
  });

  test.each(['{amount}', '{date}', '$&', '{{amount}}', '$t(common.save)', 'Shop 24'])(
    'keeps the shop name %s as it is',
    (shopName) => {
      expect(remind(bn, { shopName, nextPayDate: null }).split(': ')[0]).toBe(shopName);
      expect(receiptText(bn, { ...rahim, shopName }, [], today).split(': ')[0]).toBe(shopName);
    },
  );

  test('is only for someone who owes', () => {
    expect([1, 0, -1].map((balancePaisa) => canRemind({ balancePaisa }))).toEqual([
      true,
      false,
      false,
    ]);
  });
});

describe('a typed template', () => {
  test('takes placeholders as people type them', () => {
    const typed = ' { Shop }: {{amount}} {DATE}\u200e ';
    expect([templateProblem(typed), tidyTemplate(typed)]).toEqual([
      null,
      '{shop}: {amount} {date}',
    ]);
  });

  test.each([
    ['{shop} {amout}', '{amout}'],
    ['বাকি {টাকা}', '{টাকা}'],
    ['{shop}: {amount by {date}', '{amount'],
    ['{shop}: amount}', 'amount}'],
    ['{constructor}', '{constructor}'],
  ])('%s names what is unknown', (typed, placeholder) => {
    expect(templateProblem(typed)).toEqual({ kind: 'unknownPlaceholder', placeholder });
  });

  test('is neither blank nor too long', () => {
    expect(templateProblem(' \n')).toEqual({ kind: 'templateBlank' });
    expect(templateProblem('ক'.repeat(500))).toBeNull();
    expect(templateProblem('ক'.repeat(501))).toEqual({ kind: 'templateTooLong' });
  });
});

describe('a receipt', () => {
  const credit = { type: 'credit', purpose: 'regular', amountPaisa: 500_00, day: today };
  const payment = { ...credit, type: 'payment', amountPaisa: 200_00 };
  const earlier = { day: '2027-01-05' };
  const debt = { purpose: 'debt' };
  const receipt = (wording, entries, taka, changes) =>
    receiptText(wording, { ...rahim, balancePaisa: taka * 100, ...changes }, entries, today);

  test.each([
    [[credit], 800, 'আজ বাকি ৳৫০০.০০। মোট বাকি ৳৮০০.০০।'],
    [[payment], 300, 'জমা পেলাম ৳২০০.০০। এখন বাকি ৳৩০০.০০। ধন্যবাদ।'],
    [[credit, payment], 300, 'আজ বাকি ৳৫০০.০০। জমা পেলাম ৳২০০.০০। এখন বাকি ৳৩০০.০০। ধন্যবাদ।'],
    [[{ ...credit, ...earlier }], 800, '৫ জানু তারিখে বাকি ৳৫০০.০০। মোট বাকি ৳৮০০.০০।'],
    [[payment], 0, 'জমা পেলাম ৳২০০.০০। আর কোনো বাকি নেই। ধন্যবাদ।'],
    [[payment], -50, 'জমা পেলাম ৳২০০.০০। আপনার অগ্রিম জমা ৳৫০.০০। ধন্যবাদ।'],
    [[{ ...credit, ...debt }], -50, 'আপনাকে দিলাম ৳৫০০.০০। আপনি পাবেন ৳৫০.০০।'],
  ])('from a shop, case %#', (entries, balance, text) => {
    expect(receipt(bn, entries, balance)).toBe(`মা স্টোর: ${text}`);
  });

  test.each([
    [credit, 500, 'I lent you ৳500.00. ৳500.00 remains.'],
    [{ ...payment, ...earlier }, 0, 'I got back ৳200.00 on 5 Jan. We are settled. Thank you.'],
    [{ ...payment, ...debt }, -200, 'I borrowed ৳200.00 from you. You are owed ৳200.00.'],
    [{ ...payment, purpose: 'writeOff' }, 0, 'You need not pay ৳200.00. We are settled.'],
  ])('from a personal book, case %#', (entry, balance, text) => {
    expect(receipt(en, [entry], balance, { bookKind: 'personal' })).toBe(text);
  });
});
