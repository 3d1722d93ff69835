import { readAmount } from '../input/numbers';
import { problemKey, typedField, type Reading } from '../input/problems';
import { MAX_AMOUNT_PAISA } from '../limits';
import { tidy } from '../text';
import { evaluate, isSum } from './evaluate';
import { round, type Fraction } from './fraction';

interface WorkedAmount {
  paisa: number;
  /** The text was a sum, so its result needs showing. */
  isSum: boolean;
  /** The exact result was not a whole number of paisa. */
  isRounded: boolean;
}

/** The result of a sum as an amount, rounded half up to the paisa. */
export function workOutAmount(sum: string, results?: Fraction[]): Reading<WorkedAmount> {
  const reading = evaluate(sum, results);
  if ('problem' in reading) return reading;
  const { number, isRounded } = round(reading.value, 2);
  const paisa = number.times(100);
  if (paisa.lt(0)) return { problem: 'sumNegative' };
  if (paisa.gt(MAX_AMOUNT_PAISA)) return { problem: 'amountTooLarge' };
  return { value: { paisa: paisa.abs().toNumber(), isSum: true, isRounded } };
}

/** Reads a plain amount by its own strict rules, and anything with an operator as a sum. */
export function readAmountOrSum(typed: string): Reading<WorkedAmount> {
  const plain = readAmount(typed);
  if ('value' in plain) return { value: { paisa: plain.value, isSum: false, isRounded: false } };
  return isSum(typed) ? workOutAmount(typed) : plain;
}

function readPaisa(typed: string): Reading<number> {
  const reading = readAmountOrSum(typed);
  return 'value' in reading ? { value: reading.value.paisa } : reading;
}

/** Paisa, more than zero. */
export const sumInput = typedField(readPaisa).refine(
  (paisa) => paisa > 0,
  problemKey('amountZero'),
);

/** Paisa; an empty field is zero. */
export const optionalSumInput = typedField((text) => (tidy(text) ? readPaisa(text) : { value: 0 }));
