import Big from 'big.js';

import { MAX_AMOUNT_PAISA, MAX_QUANTITY } from '../limits';
import { tidy, toLatinDigits } from '../text';
import { problemKey, typedField, type Reading } from './problems';

const CURRENCY_BEFORE = /^(৳|taka|tk\.?|bdt|টাকা)\s*/i;
const CURRENCY_AFTER = /(\s?(৳|taka|tk\.?|bdt|টাকা|\/[-=]?)){1,2}$/i;

/** Commas where lakh or thousand grouping puts them. `12,50` could mean 12.50 or 1250. */
const GROUPED = /^[1-9]\d?(,\d\d)*,\d{3}$|^[1-9]\d{0,2}(,\d{3})+$/;

function plain(text: string): string {
  return toLatinDigits(tidy(text)).replace(/\s+/g, ' ');
}

function readDecimal(text: string): Reading<{ number: Big; decimals: number }> {
  if (/^[-−–]/.test(text)) return { problem: 'negative' };
  if (/[^\d., ]/.test(text) || !/\d/.test(text)) return { problem: 'notANumber' };
  if (text.includes(' ')) return { problem: 'misplacedSpace' };
  const [whole = '', fraction = '', ...extra] = text.split('.');
  if (extra.length > 0) return { problem: 'manyPoints' };
  if (fraction.includes(',') || (whole.includes(',') && !GROUPED.test(whole))) {
    return { problem: 'misplacedComma' };
  }
  const number = Big(`0${whole.replace(/,/g, '')}.${fraction}0`);
  return { value: { number, decimals: fraction.length } };
}

/** Reads a number of any size and precision, with or without a sign for taka. */
export function readTaka(typed: string): Reading<{ number: Big; decimals: number }> {
  const text = plain(typed).replace(CURRENCY_BEFORE, '').replace(CURRENCY_AFTER, '');
  return text === '' ? { problem: 'amountEmpty' } : readDecimal(text);
}

/** Reads typed taka as paisa. Zero is read; whether it is allowed is the field's rule. */
export function readAmount(typed: string): Reading<number> {
  const reading = readTaka(typed);
  if ('problem' in reading) return reading;
  if (reading.value.decimals > 2) return { problem: 'amountDecimals' };
  const paisa = reading.value.number.times(100);
  return paisa.gt(MAX_AMOUNT_PAISA) ? { problem: 'amountTooLarge' } : { value: paisa.toNumber() };
}

function readQuantity(typed: string): Reading<number> {
  const text = plain(typed)
    .replace(/ ?([.,]) ?/g, '$1')
    .replace(/ (?=\d{3}\b)/g, '');
  if (text === '') return { problem: 'quantityEmpty' };
  const reading = readDecimal(text);
  if ('problem' in reading) return reading;
  const { number, decimals } = reading.value;
  if (decimals > 3) return { problem: 'quantityDecimals' };
  return number.gt(MAX_QUANTITY) ? { problem: 'quantityTooLarge' } : { value: number.toNumber() };
}

/** Paisa, more than zero. */
export const amountInput = typedField(readAmount).refine(
  (paisa) => paisa > 0,
  problemKey('amountZero'),
);

/** Paisa; an empty field is zero. */
export const optionalAmountInput = typedField((text) =>
  tidy(text) ? readAmount(text) : { value: 0 },
);

/** A quantity of up to three decimals, more than zero. */
export const quantityInput = typedField(readQuantity).refine(
  (qty) => qty > 0,
  problemKey('quantityZero'),
);

/** A quantity; an empty field is null. */
export const optionalQuantityInput = typedField<number | null>((text) =>
  tidy(text) ? readQuantity(text) : { value: null },
);
