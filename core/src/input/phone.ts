import { parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js/min';

import { tidy, toLatinDigits } from '../text';
import { typedField, type Reading } from './problems';

export const CODE_LENGTH = 6;

const MOBILE_DIGITS = 10;
const HOME_MOBILE = /^(?:\+880?|00880|880)?0?(1\d*)$/;

function withoutSeparators(typed: string): string {
  return toLatinDigits(tidy(typed)).replace(/[\s().\u200c\u2010-\u2015−-]|\u200d/g, '');
}

/** Reads any phone number as E.164. One without a country code is Bangladeshi. */
export function readPhone(typed: string): Reading<string> {
  const text = withoutSeparators(typed);
  if (text === '') return { problem: 'phoneEmpty' };
  if (!/^\+?\d+$/.test(text)) return { problem: 'phoneLetters' };

  // By length alone, a mobile number with a digit missing would pass as a landline.
  const mobile = HOME_MOBILE.exec(text)?.[1];
  if (mobile?.length === MOBILE_DIGITS) return { value: `+880${mobile}` };
  if (mobile) return { problem: mobile.length < MOBILE_DIGITS ? 'phoneTooShort' : 'phoneTooLong' };

  // Taken as a landline, a foreign number without its plus would reach a stranger.
  if (!/^(\+|0|880)/.test(text)) return { problem: 'phoneStart' };

  const fault = validatePhoneNumberLength(text, 'BD');
  if (fault === 'TOO_SHORT' || fault === 'NOT_A_NUMBER') return { problem: 'phoneTooShort' };
  if (fault === 'TOO_LONG') return { problem: 'phoneTooLong' };
  const phone = fault ? undefined : parsePhoneNumberFromString(text, 'BD');
  return phone ? { value: phone.number } : { problem: 'phoneInvalid' };
}

/** Reads a Bangladeshi mobile number (013–019), the only kind that can sign in. */
function readMobile(typed: string): Reading<string> {
  const reading = readPhone(typed);
  if ('problem' in reading || /^\+8801[3-9]\d{8}$/.test(reading.value)) return reading;
  return { problem: 'phoneNotMobile' };
}

function readCode(typed: string): Reading<string> {
  const code = withoutSeparators(typed);
  return code.length === CODE_LENGTH && /^\d+$/.test(code)
    ? { value: code }
    : { problem: 'codeLength' };
}

export const mobileInput = typedField(readMobile);
export const codeInput = typedField(readCode);

/** A contact's number; an empty field is null. */
export const optionalPhoneInput = typedField<string | null>((text) =>
  tidy(text) ? readPhone(text) : { value: null },
);
