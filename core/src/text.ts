const BENGALI_DIGITS = '০১২৩৪৫৬৭৮৯';

/** NUL and halves of surrogate pairs, which PostgreSQL and UTF-8 cannot hold. */
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

/** Direction marks and zero-width spaces that come along with pasted text. Joiners are not here. */
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

export function toLatinDigits(text: string): string {
  return text.replace(/[০-৯]/g, (digit) => String(BENGALI_DIGITS.indexOf(digit)));
}

export function toBengaliDigits(text: string): string {
  return text.replace(/[0-9]/g, (digit) => BENGALI_DIGITS.charAt(Number(digit)));
}

export function isStorable(text: string): boolean {
  return text.search(UNSTORABLE) === -1;
}

/** Typed or pasted text without its outer spaces and the characters that nobody can see. */
export function tidy(text: string): string {
  return text.replace(UNSTORABLE, '').replace(INVISIBLE, '').trim();
}

/** A flag, or a letter with its marks and whatever a hasanta or a joiner binds to it. */
const CLUSTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\u200d?\u09cd\u200d?\p{L}|\u200d[^]|[\p{M}\u200c\u{1f3fb}-\u{1f3ff}])*/gu;

/** Splits text at the only places where it may be cut. Hermes has no `Intl.Segmenter`. */
export function letterClusters(text: string): string[] {
  return text.match(CLUSTER) ?? [];
}
