import { z } from 'zod';

import { latestAllowedDay, type Day } from '../days';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { tidy } from '../text';
import { problemKey, typedField, type InputProblem } from './problems';

export const nameInput = typedField<string>((typed) => {
  const name = tidy(typed).replace(/\s+/g, ' ');
  if (/^(\s|\u200c|\u200d)*$/.test(name)) return { problem: 'nameBlank' };
  return name.length > MAX_NAME_LENGTH ? { problem: 'nameTooLong' } : { value: name };
});

/** Text that may be left empty, which stores null. */
function optionalText(maxLength: number, tooLong: InputProblem) {
  return typedField<string | null>((typed) => {
    const text = tidy(typed);
    return text.length > maxLength ? { problem: tooLong } : { value: text || null };
  });
}

export const noteInput = optionalText(MAX_NOTE_LENGTH, 'noteTooLong');
export const addressInput = optionalText(MAX_ADDRESS_LENGTH, 'addressTooLong');

export function dayInput(today: Day) {
  return z.iso.date().refine((day) => day <= latestAllowedDay(today), problemKey('dayTooFar'));
}
