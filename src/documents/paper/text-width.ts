import { memoize } from 'es-toolkit/function';

/** The characters of Noto Sans Bengali, by their width in ems rounded up. The first match counts. */
const WIDTHS: [number, RegExp][] = [
  [0, /[\u0981\u09bc\u09cd\u200c-\u200d\ufe0f]/],
  [0.25, /[\u09c1-\u09c4]/],
  [0.3, /[ '‘’!(),.:;Jijl·\u09be-\u09c0\u09d7]/],
  [0.4, /[-If/[\\\]`।\u09c7-\u09c8]/],
  [0.45, /["“”_rt{}\u0982-\u0983]/],
  [0.55, /[?FLScksvxyz–ইচটঠঢহৎ\u09dd]/],
  [0.6, /[\d০-৯৳−×$*+<=>^|~ETVYZaeদধবর]/],
  [0.65, /[#ABCKPRXbdghnopquগঘছণথনমযষস\u09df\u09cb-\u09cc]/],
  [0.75, /[&DGHUঈখশউএওঙডতপভল\u09dc]/],
  [0.85, /[%NOQwঊঝঋকফ]/],
  [1, /[@MWmঅঐঔজঞ]/],
];

/** Room for an emoji, or for a letter that the phone draws in a font of its own. */
const OTHER_EMS = 1.3;

const BOLD_GROWTH = 1.12;

const emsOf = memoize(
  (character: string) => WIDTHS.find(([, kind]) => kind.test(character))?.[0] ?? OTHER_EMS,
);

/** The most pixels that a text takes. Joined letters take less, so lines err on the short side. */
export function textWidth(text: string, { size, isBold }: { size: number; isBold: boolean }) {
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return ems * size * (isBold ? BOLD_GROWTH : 1);
}
