import { toLatinDigits } from './text';

/** The form in which search compares text. What the user typed is stored unchanged beside it. */
export function searchKey(text: string): string {
  return toLatinDigits(text.normalize('NFC').toLowerCase())
    .replace(/ত্\u200d/g, 'ৎ')
    .replace(/অা/g, 'আ')
    .replace(/[^\p{L}\p{M}\p{N}\s]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Letters of both scripts that sound alike, under the consonant that stands for them. */
const SOUNDS = {
  k: 'কখkqc',
  g: 'গঘg',
  s: 'চছশষসs',
  j: 'জঝযjz',
  t: 'টঠতথৎt',
  d: 'ডঢদধd',
  n: 'ঙঞণনংn',
  p: 'পp',
  f: 'ফf',
  b: 'বভbv',
  m: 'মm',
  r: 'রঋৃr',
  l: 'লl',
  h: 'হh',
};

const soundOf = new Map(
  Object.entries(SOUNDS).flatMap(([sound, letters]) =>
    [...letters].map((letter) => [letter, sound]),
  ),
);

/** The consonant skeleton of a name, the same across scripts and spellings. */
export function soundKey(text: string): string {
  return searchKey(text)
    .replace(/ph/g, 'f')
    .replace(/ch+/g, 's')
    .replace(/([kgjtdbs])h/g, '$1')
    .replace(/[^\s\d]/gu, (letter) => soundOf.get(letter) ?? '')
    .replace(/([a-z])\1+/g, '$1');
}
