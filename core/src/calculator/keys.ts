import { letterClusters, toLatinDigits } from '../text';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';

/** A key that edits the text of a sum. */
export type SumKey = Digit | '00' | '.' | '+' | '−' | '×' | '÷' | '%' | 'erase' | 'clear';

export function lastNumberOf(sum: string): string {
  return sum.split(/[-+−*×/÷]/).at(-1) ?? '';
}

/** The sum after a key, in Latin digits. A key that would make nonsense does nothing. */
export function typeKey(typed: string, key: SumKey): string {
  const sum = toLatinDigits(typed);
  const last = lastNumberOf(sum);
  const isClosed = last.endsWith('%');
  switch (key) {
    case 'clear':
      return '';
    case 'erase':
      return letterClusters(sum).slice(0, -1).join('');
    case '+':
    case '−':
    case '×':
    case '÷': {
      const before = sum.replace(/[+−×÷]+$/, '');
      return before && before + key;
    }
    case '%':
      return last === '' || isClosed ? sum : `${sum}%`;
    case '.':
      if (isClosed || last.includes('.')) return sum;
      return last === '' ? `${sum}0.` : `${sum}.`;
    default:
      if (isClosed) return sum;
      return sum.slice(0, sum.length - last.length) + (last + key).replace(/^0+(?=\d)/, '');
  }
}
