import { memoize } from 'es-toolkit/function';

import { soundOfSpelling, soundOfTitle, type Sound } from './sounds';
import { toLatinDigits } from './text';

/** The form in which search compares text. What the user typed is stored unchanged beside it. */
export function searchKey(text: string): string {
  return toLatinDigits(text.normalize('NFC').toLowerCase())
    .replace(/ত্\u200d/g, 'ৎ')
    .replace(/অা/g, 'আ')
    .replace(/[^\p{L}\p{M}\p{N}\s]|\ufe0f/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Names that are written both joined and apart: Nuruddin and নূর উদ্দিন, Al Amin and আলামিন. */
const COMPOUNDS = [
  /(\S+?) ?(udd?in|ull?ah?|u[zj]+aman|[ুউ](?:দ্দ[িী]ন|ল্লাহ?|জ্জামান))(?= |$)/g,
  /((?:^| )(?:nur|noor|shah|al|abu|ন[ুূ]র|শাহ|আল|আবু)) ?(\S{4,}|[^ a-z]{3})/g,
];

/** The words of a key, with `Md.Rahim`, `মোঃরহিম` and `Al-Amin` taken apart. */
export function spacedKey(text: string): string {
  return searchKey(text.replace(/[.,:ঃ/(-]/g, '$& '));
}

/** A restore keys every row, and the same few hundred words make up most names. */
const keyOfWord = memoize((word: string) => {
  const { skeleton, voiced } = soundOfTitle(word) ?? soundOfSpelling(word);
  return `${skeleton}:${voiced}`;
});

/** The sound of each word of a name, as ` skeleton:voiced `. Search it with `searchTerms`. */
export function soundKey(text: string): string {
  const key = spacedKey(text);
  const compound = COMPOUNDS.find((pattern) => key.search(pattern) !== -1);
  const words = compound ? key.replace(compound, '$1 $1$2 $2') : key;
  return ` ${words
    .split(/ +/)
    .map((word) => keyOfWord(word))
    .join(' ')} `;
}

/** One typed word, as the pieces of text to look for in keys. */
export interface SearchTerm {
  /** In a search key. */
  spelling: string;
  /** In a sound key, from the closest likeness to the loosest, which the others imply. */
  sounds: string[];
}

function soundPieces({ skeleton, voiced }: Sound): string[] {
  return skeleton === '' ? [] : [`:${voiced} `, ` ${skeleton}:`, `:${voiced}`, ` ${skeleton}`];
}

/** Longer than any name with its address. It bounds the query that a pasted page would make. */
const MAX_TERMS = 8;

/** What to look for in keys. A match holds every term, in any order. */
export function searchTerms(typed: string): SearchTerm[] {
  const words = spacedKey(typed).split(' ').filter(Boolean).slice(0, MAX_TERMS);
  return words.map((spelling, index) => {
    // The last word may be unfinished: "most" on the way to Mostafa is not the title Mst.
    const mayGoOn = index === words.length - 1 && /^(most|মো|মো[ছস]া)$/.test(spelling);
    const title = mayGoOn ? undefined : soundOfTitle(spelling);
    return { spelling, sounds: soundPieces(title ?? soundOfSpelling(spelling)) };
  });
}

const MIN_PHONE_DIGITS = 3;

/** Typed text as part of a phone number without Bangladesh's 88, or null if it cannot be one. */
export function phonePart(typed: string): string | null {
  const digits = searchKey(typed).replace(/ /g, '');
  if (!/^\d+$/.test(digits)) return null;
  const part = digits.replace(/^00(?=[1-9]\d{3})/, '').replace(/^88(?=0\d)/, '');
  return part.length >= MIN_PHONE_DIGITS || part.startsWith('0') ? part : null;
}
