import { evaluate, isSum } from './evaluate';
import { add, fraction, negate, shown, SHOWN_DECIMALS, type Fraction } from './fraction';
import { lastNumberOf, typeKey, type SumKey } from './keys';

export type CalculatorKey = SumKey | '=' | 'MC' | 'MR' | 'M+' | 'M−';

export interface Calculator {
  sum: string;
  /** The sum is a finished result: a digit starts a new one, and an operator goes on from it. */
  isResult: boolean;
  memory: Fraction | null;
  /** The exact values of results that had too many decimals to show, the latest first. */
  shortened: Fraction[];
}

/** Opens on what the calling field holds. */
export function startCalculator(sum: string): Calculator {
  return { sum, isResult: !isSum(sum), memory: null, shortened: [] };
}

export function resultText(value: Fraction): string {
  const { number, isRounded } = shown(value);
  return (number.lt(0) ? '−' : '') + number.abs().toFixed(isRounded ? SHOWN_DECIMALS : undefined);
}

/** Writes a value after the text `before`, and keeps it whole if the display cannot. */
function show(calculator: Calculator, before: string, value: Fraction): Calculator {
  const shortened = [...(shown(value).isRounded ? [value] : []), ...calculator.shortened];
  return { ...calculator, sum: before + resultText(value), isResult: before === '', shortened };
}

function finish(calculator: Calculator, key: '=' | 'M+' | 'M−'): Calculator {
  const reading = evaluate(calculator.sum, calculator.shortened);
  if ('problem' in reading) return calculator;
  const { value } = reading;
  const memory =
    key === '='
      ? calculator.memory
      : add(calculator.memory ?? fraction(0), key === 'M+' ? value : negate(value));
  return show({ ...calculator, memory }, '', value);
}

/** Puts the memory in place of the last number and its sign. */
function recall(calculator: Calculator, memory: Fraction): Calculator {
  const { sum, isResult } = calculator;
  const before = isResult ? '' : sum.slice(0, sum.length - lastNumberOf(sum).length);
  return show(calculator, before.replace(/(^|[+−×÷])−$/, '$1'), memory);
}

export function pressKey(calculator: Calculator, key: CalculatorKey): Calculator {
  const { sum, isResult, memory } = calculator;
  switch (key) {
    case '=':
    case 'M+':
    case 'M−':
      return finish(calculator, key);
    case 'MR':
      return memory ? recall(calculator, memory) : calculator;
    case 'MC':
      return { ...calculator, memory: null };
    default: {
      const startsAfresh = isResult && /[\d.]/.test(key);
      return { ...calculator, sum: typeKey(startsAfresh ? '' : sum, key), isResult: false };
    }
  }
}
