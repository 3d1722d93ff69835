import { readTaka } from '../input/numbers';
import type { Reading } from '../input/problems';
import { tidy } from '../text';
import { add, divide, fraction, multiply, negate, type Fraction } from './fraction';

const MAX_SUM_LENGTH = 300;

/** An operator, the number's own minus sign, the number, and its percent sign. */
const STEP = /([+−×÷])\s*(−?)([^+−×÷]*?)(%?)\s*(?=[+−×÷]|$)/g;

/** Keyboards' operators become the keypad's. One that still waits for its number is dropped. */
function normalised(typed: string): string {
  return tidy(typed)
    .replace(/\/[-=](?!\s*[\d০-৯.])/g, '')
    .replace(/[-–]/g, '−')
    .replace(/[*x]/gi, '×')
    .replace(/\//g, '÷')
    .replace(/[+−×÷=\s]+$/, '');
}

/**
 * Works out a sum exactly, × and ÷ before + and −. A percentage that is added or taken away is of
 * the total so far, as in a shop: 500 + 10% is 550.
 */
export function evaluate(typed: string): Reading<Fraction> {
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
    const value = fraction(reading.value.number.times(minus ? -1 : 1), percent ? 100 : 1);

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
