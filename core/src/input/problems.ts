import { z } from 'zod';

/** Why typed input was refused. Each has a message in both languages. */
export type InputProblem =
  | 'amountEmpty'
  | 'amountZero'
  | 'amountDecimals'
  | 'amountTooLarge'
  | 'quantityEmpty'
  | 'quantityZero'
  | 'quantityDecimals'
  | 'quantityTooLarge'
  | 'negative'
  | 'misplacedComma'
  | 'misplacedSpace'
  | 'manyPoints'
  | 'notANumber'
  | 'sumIncomplete'
  | 'sumTooLong'
  | 'sumNegative'
  | 'divideByZero'
  | 'phoneEmpty'
  | 'phoneLetters'
  | 'phoneTooShort'
  | 'phoneTooLong'
  | 'phoneStart'
  | 'phoneInvalid'
  | 'phoneNotMobile'
  | 'codeLength'
  | 'nameBlank'
  | 'nameTooLong'
  | 'addressTooLong'
  | 'noteTooLong'
  | 'dayTooFar';

/** A schema's error message is the key of its translation. */
export function problemKey<P extends InputProblem>(problem: P) {
  return `problems.${problem}` as const;
}

export type Reading<T> = { value: T } | { problem: InputProblem };

/** The schema of a text field that `read` turns into a value. */
export function typedField<T>(read: (text: string) => Reading<T>) {
  return z.string().transform((text, context) => {
    const reading = read(text);
    if ('value' in reading) return reading.value;
    context.addIssue({ code: 'custom', message: problemKey(reading.problem) });
    return z.NEVER;
  });
}
