import { readTaka } from '../input/numbers';
import type { Reading } from '../input/problems';
import { tidy, toLatinDigits } from '../text';
import {
  absolute,
  add,
  divide,
  fraction,
  multiply,
  negate,
  shown,
  SHOWN_DECIMALS,
  type Fraction,
} from './fraction';

const MAX_SUM_LENGTH = 300;

/** An operator, the number's own minus sign, the number, and its percent sign. */
const STEP = /([+−×÷])\s*(−?)([^+−×÷]*?)(%?)\s*(?=[+−×÷]|$)/g;

/** `500/-` is how people write an amount, not a division. */
const TAKA_STROKE = /\/[-=]/g;

/** Keyboards' operators become the keypad's. One that still waits for its number is dropped. */
function normalised(typed: string): string {
  return tidy(typed)
    .replace(TAKA_STROKE, ' ')
    .replace(/[-–]/g, '−')
    .replace(/[*x]/gi, '×')
    .replace(/\//g, '÷')
    .replace(/[+−×÷=\s]+$/, '');
}

/** Whether there is anything to work out, as against a lone number. */
export function isSum(typed: string): boolean {
  return /^\D*\d[^]*[-–−+*x×/÷%]/i.test(toLatinDigits(typed).replace(TAKA_STROKE, ''));
}

/**
 * Works out a sum exactly, × and ÷ before + and −. A percentage that is added or taken away is of
 * the total so far, as in a shop: 500 + 10% is 550. `results` are earlier ones that were shown
 * shortened: a number that reads as one of them stands for its exact value.
 */
export function evaluate(typed: string, results: Fraction[] = []): Reading<Fraction> {
  if (typed.length > MAX_SUM_LENGTH) return { problem: 'sumTooLong' };
  const text = normalised(typed);
  if (text === '') return { problem: 'amountEmpty' };

  const steps = [...`+${text.replace(/^\+/, '')}`.matchAll(STEP)];
  let total = fraction(0);
  let term = fraction(0);
  for (const [index, [, operator, minus, digits = '', percent]] of steps.entries()) {
    if (digits.trim() === '') return { problem: 'sumIncomplete' };
    const reading = readTaka(digits);
    if ('problem' in reading) return reading;
    const { number, decimals } = reading.value;
    const exact = results
      .map(absolute)
      .find((result) => decimals === SHOWN_DECIMALS && shown(result).number.eq(number));
    const value = multiply(exact ?? fraction(number), fraction(minus ? -1 : 1, percent ? 100 : 1));

    if (operator === '×') {
      term = multiply(term, value);
    } else if (operator === '÷') {
      if (value.top.eq(0)) return { problem: 'divideByZero' };
      term = divide(term, value);
    } else {
      total = add(total, term);
      const isFactor = /[×÷]/.test(steps[index + 1]?.[1] ?? '');
      const size = percent && index > 0 && !isFactor ? multiply(total, value) : value;
      term = operator === '+' ? size : negate(size);
    }
  }
  return { value: add(total, term) };
}
