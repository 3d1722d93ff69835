import { evaluate } from './evaluate';
import { add, fraction, negate, round, type Fraction } from './fraction';
import { lastNumberOf, typeKey, type SumKey } from './keys';

export type CalculatorKey = SumKey | '=' | 'MC' | 'MR' | 'M+' | 'M−';

export interface Calculator {
  sum: string;
  /** The sum is a finished result: a digit starts a new one, and an operator goes on from it. */
  isResult: boolean;
  memory: Fraction | null;
}

const SHOWN_DECIMALS = 8;

export function resultText(value: Fraction): string {
  const { number } = round(value, SHOWN_DECIMALS);
  return (number.lt(0) ? '−' : '') + number.abs().toFixed();
}

function finish(calculator: Calculator, key: '=' | 'M+' | 'M−'): Calculator {
  const reading = evaluate(calculator.sum);
  if ('problem' in reading) return calculator;
  const { value } = reading;
  const memory =
    key === '='
      ? calculator.memory
      : add(calculator.memory ?? fraction(0), key === 'M+' ? value : negate(value));
  return { sum: resultText(value), isResult: true, memory };
}

/** Puts the memory in place of the number that is being typed. */
function recall({ sum, isResult }: Calculator, memory: Fraction): Calculator {
  const before = isResult ? '' : sum.slice(0, sum.length - lastNumberOf(sum).length);
  return { sum: before + resultText(memory), isResult: before === '', memory };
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
      return { sum: typeKey(startsAfresh ? '' : sum, key), isResult: false, memory };
    }
  }
}
