import {
  optionalSumInput,
  readAmountOrSum,
  sumInput,
  workOutAmount,
} from '@bakinama/core/calculator/amount';
import { pressKey, resultText, startCalculator } from '@bakinama/core/calculator/calculator';
import { evaluate } from '@bakinama/core/calculator/evaluate';
import fc from 'fast-check';

function result(sum) {
  const reading = evaluate(sum);
  return reading.problem ?? resultText(reading.value);
}

function pressed(keys) {
  return keys.split(' ').reduce(pressKey, startCalculator(''));
}

test.each([
  ['120×3', '360'],
  ['2+3×4', '14'],
  ['100−20÷4−5', '90'],
  ['100÷5÷4', '5'],
  ['0.1+0.2', '0.3'],
  ['100÷3×3', '100'],
  ['1.255×80', '100.4'],
  ['500+10%', '550'],
  ['500−10%', '450'],
  ['200+100×3+10%', '550'],
  ['500+10%+10%', '605'],
  ['500×10%', '50'],
  ['500+10%×200', '520'],
  ['50%', '0.5'],
  ['20−50', '−30'],
  ['−30+50', '20'],
  ['10−−5', '15'],
  ['10×−5', '−50'],
  ['120+', '120'],
  ['১২০ x ৩ + ১,২৫০.৫০ টাকা =', '1610.5'],
  ['100/4*2-1', '49'],
  ['500/- + 200/-', '700'],
  ['999999999×999999999', '999999998000000001'],
  ['5÷0', 'divideByZero'],
  ['5÷0.00+1', 'divideByZero'],
  ['5+×2', 'sumIncomplete'],
  ['×2', 'sumIncomplete'],
  ['12,50+1', 'misplacedComma'],
  ['10%5', 'notANumber'],
  ['(1+2)', 'notANumber'],
  ['500/- 200/-', 'misplacedSpace'],
])('%s gives %s', (sum, expected) => {
  expect(result(sum)).toBe(expected);
});

test('a pasted page of sums is refused', () => {
  expect(readAmountOrSum('7÷'.repeat(50_000))).toEqual({ problem: 'sumTooLong' });
});

test.each([
  ['100÷3', 33_33, true],
  ['200÷3', 66_67, true],
  ['2.01÷2', 1_01, true],
  ['1.004999999999999999999999', 1_00, true],
  ['10÷4', 2_50, false],
])('as an amount, %s is rounded half up to %i paisa', (sum, paisa, isRounded) => {
  expect(workOutAmount(sum).value).toMatchObject({ paisa, isRounded });
});

test.each([
  '1250.5',
  '১,২৫০.৫০',
  '৳ 1,250.50',
  '১2৫0.৫',
  '1250.50 tk',
  '১২৫০.৫০ টাকা',
  '1250.50/-',
  '1000+250.5',
])('the keypad’s box reads %s', (typed) => {
  expect(sumInput.parse(typed)).toBe(1250_50);
});

test.each([
  ['', 'amountEmpty'],
  ['0', 'amountZero'],
  ['5−5', 'amountZero'],
  ['-5', 'negative'],
  ['5−6', 'sumNegative'],
  ['12,50', 'misplacedComma'],
  ['1.234', 'amountDecimals'],
  ['1.234/-', 'amountDecimals'],
  ['1.2.3', 'manyPoints'],
  ['1e3', 'notANumber'],
  ['৳-৫', 'negative'],
  ['1000000000', 'amountTooLarge'],
  ['999999999+0.01', 'amountTooLarge'],
])('the keypad’s box refuses "%s" as %s', (typed, problem) => {
  expect(sumInput.safeParse(typed).error.issues[0].message).toBe(`problems.${problem}`);
});

test('an empty "Paid now" is zero', () => {
  expect(optionalSumInput.parse(' ')).toBe(0);
});

test.each([
  ['1 2 . 5', '12.5'],
  ['. 5 . 5', '0.55'],
  ['0 00 7', '7'],
  ['5 + × 2', '5×2'],
  ['× % 5', '5'],
  ['5 % % 3', '5%'],
  ['1 2 erase', '1'],
  ['1 2 clear', ''],
  ['2 + 3 = × 2 =', '10'],
  ['2 + 3 = 7', '7'],
  ['5 ÷ 0 =', '5÷0'],
  ['1 00 ÷ 3 = × 3 =', '100'],
  ['1 ÷ 3 = × 3 00 00 00 00 =', '100000000'],
  ['6 × 5 M+ 4 × 2 M+ 3 M− MR', '35'],
  ['5 M− clear 9 − MR =', '14'],
  ['1 ÷ 3 M+ 6 × MR =', '2'],
  ['5 M+ MC clear MR', ''],
])('the keys %s leave "%s"', (keys, sum) => {
  expect(pressed(keys).sum).toBe(sum);
});

test('a bill of quantities and prices equals the sum in whole paisa', () => {
  const line = fc.tuple(fc.integer({ min: 1, max: 500 }), fc.integer({ min: 1, max: 99_999_99 }));
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 15 }), (lines) => {
      const sum = lines.map(([qty, paisa]) => `${qty}×${(paisa / 100).toFixed(2)}`).join('+');
      const paisa = lines.reduce((total, [qty, each]) => total + qty * each, 0);
      expect(workOutAmount(sum).value).toMatchObject({ paisa, isRounded: false });
    }),
    { seed: 12 },
  );
});

test('no run of keys makes a sum that cannot be read', () => {
  const key = fc.constantFrom(...'0 00 3 7 . + − × ÷ % = erase M+ M− MR'.split(' '));
  fc.assert(
    fc.property(fc.array(key, { minLength: 1, maxLength: 25, size: 'max' }), (keys) => {
      const { problem } = evaluate(pressed(keys.join(' ')).sum);
      expect([undefined, 'amountEmpty', 'divideByZero']).toContain(problem);
    }),
    { seed: 12, numRuns: 1000 },
  );
});
