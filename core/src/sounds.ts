/** How a word sounds, in letters that are the same across scripts and spellings. */
export interface Sound {
  /** Its consonants, after an `a` if it opens with a vowel: `slm` for Salam, Salma and সেলিম. */
  skeleton: string;
  /** With the vowels that most spellings agree on, which tell those apart: `slm`, `slmo`, `silim`. */
  voiced: string;
}

type Rule = [pattern: RegExp, replacement: string];

/** Letters that sound alike, under the one that stands for them. Any other letter is silent. */
const ALIKE = {
  k: 'কখkqc',
  g: 'গঘg',
  s: 'চছশষসs',
  j: 'জঝযjz',
  t: 'টঠতথৎt',
  d: 'ডঢদধd',
  n: 'ণনn',
  p: 'পp',
  f: 'ফf',
  b: 'বভbv',
  m: 'মm',
  r: 'রr',
  ri: 'ঋৃ',
  l: 'লl',
  h: 'হh',
  i: 'িীেৈইঈএঐie',
  u: 'ুূৌউঊঔu',
};

const soundOfLetter = new Map(
  Object.entries(ALIKE).flatMap(([sound, letters]) => [...letters].map((each) => [each, sound])),
);

const LATIN_RULES: Rule[] = [
  [/(ksh|x)m|ksh/g, 'k'], // Lakshmi, Laxmi, Minakshi
  [/x/g, 'ks'],
  [/^shah(?=[^aeiou])/, 'sha'], // Shahjahan, Shajahan
  [/ahud/, 'aud'], // Salahuddin, Salauddin
  [/u(iy?|y)an$/, 'uia'], // Bhuiyan
  [/^broth/, 'brad'],
  [/^gen/, 'jen'],
  [/ph/g, 'f'],
  [/t?c+h+|cc|c(?=[eiy])/g, 's'],
  [/[cq]/g, 'k'],
  [/z/g, 'j'],
  [/([kgjtdbs])h/g, '$1'],
  [/^hr/, 'r'],
  [/ngk/g, 'nk'],
  [/ise$/, 'ij'], // Enterprise
  [/oo/g, 'u'],
  [/([^aeiou])y$/, '$1i'],
  [/(.)\1+/g, '$1'],
];

/** NFC writes য়, ড় and ঢ় as a letter and a nukta, U+09BC. */
const BENGALI_RULES: Rule[] = [
  [/য\u09bc/g, 'অ'],
  [/[ডঢ]\u09bc/g, 'র'],
  [/ক্ষ(্ম)?/g, 'ক'],
  [/(.)ক্?শ/g, '$1ক'], // বকশি, because Bakshi reads as ক্ষ
  [/জ্ঞ/g, 'গ'],
  [/ঞ্|[ংঙ]্?(?=[কখগঘ])/g, 'ন্'],
  [/[ংঙ]/g, 'ন্গ'],
  [/([^র])্য/g, '$1'], // য-ফলা is silent, but not in সূর্য
  [/([^মরল])্ব/g, '$1'], // ব-ফলা is silent, but not in আম্বিয়া
  [/ঁদ/, 'ন্দ'], // Chand spells the চন্দ্রবিন্দু, and Akhi does not
  [/াহ(?=[ুউ]দ)/, 'া'],
  [/^হৃ/, 'ঋ'],
  [/^শাহ(?=[ক-হ])/, 'শা'],
  [/(.[কগজযতদবভসশ])হ/g, '$1'], // আজহার and সোবহান, because zh and bh read as one letter
  [/(.)্(?=\1)|ক্(?=খ)|চ্(?=ছ)|ত্(?=থ)|দ্(?=ধ)|র(?=র)/g, ''],
];

/** Titles, whose short forms share no skeleton with the long ones. Mahmud is not Mohammad. */
const TITLES: Rule[] = [
  [/^(md|mohd|m[ou]ham+[aeo]d|ম[োু](হা)?ঃ|মো|ম[োু]হাম্ম[াে]?দ)$/, 'mhmmd'],
  [/^(mst|most|mo(s+|ch+)am+[aeo]t|মো[ছস]া(ঃ|ম্মা?[ৎত])?)$/, 'msmt'],
  [/^(abd(u[lrs])?|আঃ|আব্?দু[লরসছ])$/, 'abdul'],
  [/^sk$/, 'sik'],
  [/^(dr|doctor|ডাঃ)$/, 'dktr'],
];

/** The second part of a compound name may open with a vowel sign. */
const OPENING_VOWEL = /^[aeiouywঅ-ঊএ-ঔ\u09be-\u09c2\u09c7-\u09cc]/;

function fromVoiced(voiced: string): Sound {
  return { skeleton: voiced.replace(/[iuo]/g, ''), voiced };
}

/** The sound of a word of a search key, letter by letter. It is empty for digits and other scripts. */
export function soundOfSpelling(word: string): Sound {
  const rules = /[a-z]/.test(word) ? LATIN_RULES : BENGALI_RULES;
  const spoken = rules
    .reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word)
    .replace(/(.)[hহ]্?$/, '$1');

  let voiced = '';
  for (const letter of spoken) voiced += soundOfLetter.get(letter) ?? '';
  // An opening vowel is spelt too many ways to tell apart: Yusuf, Eusuf, ইউসুফ; Wahid, Ohid.
  if (OPENING_VOWEL.test(spoken)) voiced = voiced.replace(/^[iu]*/, 'a');
  return fromVoiced(/.[aাআ]$/.test(spoken) ? `${voiced}o` : voiced);
}

/** The one sound of Md, মোঃ and Mohammad, or of another title. Undefined for any other word. */
export function soundOfTitle(word: string): Sound | undefined {
  const title = TITLES.find(([pattern]) => pattern.test(word));
  return title && fromVoiced(title[1]);
}
