import { weekdayOf, type Day } from './days';
import { toThousandths } from './money';
import type { DigitStyle, Language } from './records';
import { toBengaliDigits } from './text';

export interface Locale {
  language: Language;
  digitStyle: DigitStyle;
}

const BENGALI_MONTHS = 'জানুয়ারি ফেব্রুয়ারি মার্চ এপ্রিল মে জুন জুলাই আগস্ট সেপ্টেম্বর অক্টোবর নভেম্বর ডিসেম্বর';

const MONTHS = {
  bn: BENGALI_MONTHS.split(' '),
  en: 'January February March April May June July August September October November December'.split(
    ' ',
  ),
};

const SHORT_MONTHS = {
  bn: 'জানু ফেব্রু মার্চ এপ্রিল মে জুন জুলাই আগস্ট সেপ্টে অক্টো নভে ডিসে'.split(' '),
  en: MONTHS.en.map((month) => month.slice(0, 3)),
};

const WEEKDAYS = {
  bn: 'শনি রবি সোম মঙ্গল বুধ বৃহঃ শুক্র'.split(' '),
  en: 'Sat Sun Mon Tue Wed Thu Fri'.split(' '),
};

function bengaliPartOfDay(hour: number): string {
  if (hour < 4 || hour >= 20) return 'রাত';
  if (hour < 6) return 'ভোর';
  if (hour < 12) return 'সকাল';
  if (hour < 15) return 'দুপুর';
  return hour < 18 ? 'বিকাল' : 'সন্ধ্যা';
}

function groupLakh(whole: string): string {
  return whole.replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
}

/** Splits an integer count of hundredths or thousandths as text, so no float is involved. */
function splitScaled(scaled: number, places: number) {
  const text = String(Math.abs(scaled)).padStart(places + 1, '0');
  return {
    sign: scaled < 0 ? '−' : '',
    whole: text.slice(0, -places),
    fraction: `.${text.slice(-places)}`,
  };
}

function withoutTrailingZeros(fraction: string): string {
  return fraction.replace(/\.?0*$/, '');
}

/** The one formatter for screens, documents and messages. `Intl` differs between phones. */
export function createFormatter({ language, digitStyle }: Locale) {
  /** Puts any text's digits into the user's style. Not for text that the user typed. */
  function digits(value: string | number): string {
    return digitStyle === 'bn' ? toBengaliDigits(String(value)) : String(value);
  }

  /** `−৳1,250` and `.50`, for drawing the paisa lighter. */
  function moneyParts(paisa: number) {
    const { sign, whole, fraction } = splitScaled(paisa, 2);
    return { taka: digits(`${sign}৳${groupLakh(whole)}`), paisa: digits(fraction) };
  }

  /** `৳12,34,567.00` */
  function money(paisa: number): string {
    const parts = moneyParts(paisa);
    return parts.taka + parts.paisa;
  }

  /** `12,34,567.00`, for a template that holds its own ৳. */
  function amount(paisa: number): string {
    return money(paisa).replace('৳', '');
  }

  /** `1250.50` or `360`, as it would be typed into an amount field. */
  function typedAmount(paisa: number): string {
    const { sign, whole, fraction } = splitScaled(paisa, 2);
    return digits(sign + whole + (fraction === '.00' ? '' : fraction));
  }

  /** A count or a quantity: `1,250` or `2.5`. */
  function number(value: number): string {
    const { sign, whole, fraction } = splitScaled(toThousandths(value), 3);
    return digits(sign + groupLakh(whole) + withoutTrailingZeros(fraction));
  }

  function monthIndex(value: Day): number {
    return Number(value.slice(5, 7)) - 1;
  }

  function year(value: Day): string {
    return digits(value.slice(0, 4));
  }

  /** `January 2027` */
  function month(value: Day): string {
    return `${MONTHS[language][monthIndex(value)]} ${year(value)}`;
  }

  /** `7 January 2027` */
  function day(value: Day): string {
    return `${digits(Number(value.slice(8)))} ${month(value)}`;
  }

  /** `7 Jan 2027`, or `7 Jan` in the year of `today`. */
  function shortDay(value: Day, today?: Day): string {
    const text = `${digits(Number(value.slice(8)))} ${SHORT_MONTHS[language][monthIndex(value)]}`;
    return today && year(today) === year(value) ? text : `${text} ${year(value)}`;
  }

  function weekday(value: Day): string {
    return WEEKDAYS[language][weekdayOf(value)] ?? '';
  }

  /** `9:05 AM` or `সকাল ৯:০৫` */
  function time(instant: number): string {
    const date = new Date(instant);
    const hour = date.getHours();
    const clock = digits(`${hour % 12 || 12}:${String(date.getMinutes()).padStart(2, '0')}`);
    if (language === 'bn') return `${bengaliPartOfDay(hour)} ${clock}`;
    return `${clock} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  /** A stored number as people write it at home: `01712-345678`. */
  function phone(stored: string): string {
    return digits(stored.replace(/^\+880/, '0').replace(/^(01\d{3})(\d{6})$/, '$1-$2'));
  }

  return {
    digits,
    moneyParts,
    money,
    amount,
    typedAmount,
    number,
    year,
    month,
    day,
    shortDay,
    weekday,
    weekdays: WEEKDAYS[language],
    time,
    phone,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
