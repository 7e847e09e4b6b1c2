const NON_ASCII = /[^\0-\x7f]/;

/** Accents, Arabic vowel and Quranic marks, tatweel, and invisible formatting characters. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\ufe00-\ufe0f\ufe20-\ufe2f\u0640\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Variants that Unicode decomposition leaves alone. It already reduces أ, إ and آ to ا. */
const EQUIVALENT_CHARACTERS: [variants: string, replacement: string][] = [
  ['‘’‛ʼʻʾʿ′', "'"],
  ['“”„', '"'],
  ['‐–—', '-'],
  ['ٱ', 'ا'],
  ['ىی', 'ي'],
  ['ة', 'ه'],
  ['ک', 'ك'],
  ['ς', 'σ'],
  ['ß', 'ss'],
  ['æ', 'ae'],
  ['œ', 'oe'],
  ['ø', 'o'],
  ['ł', 'l'],
  ['đ', 'd'],
  ['ı', 'i'],
];
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

const REPLACEMENTS = new Map([
  ...EQUIVALENT_CHARACTERS.flatMap(([variants, replacement]) =>
    [...variants].map((variant) => [variant, replacement] as const),
  ),
  ...[...ARABIC_DIGITS].map((digit, value) => [digit, String(value)] as const),
]);
const REPLACED_CHARACTERS = new RegExp(`[${[...REPLACEMENTS.keys()].join('')}]`, 'g');

/** ASCII and Arabic punctuation, as `foldText` leaves it, except the apostrophe. */
const SEPARATORS = '-!"(),./:;?[\\]_{}«»¡¿·،؛؟';
const PUNCTUATION = new RegExp(`[${SEPARATORS}']`, 'g');
const LETTER_PAIR = `[^${SEPARATORS}\\s\\d]{2}`;
/** Matches in "drop-off" and "St.Mark", but not in "x-ray", "U.S." or "10:30". */
const WORD_SEPARATOR = new RegExp(`(${LETTER_PAIR})[${SEPARATORS}]+(?=${LETTER_PAIR})`, 'g');

/** Folds each character independently of its neighbours, and leaves white space as it is. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .replaceAll('´', "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS.get(character) ?? character);
}

/** Removes differences of case, marks, letter variants and extra spaces. */
export function normalizeSearchText(text: string): string {
  return foldText(text).replace(/\s+/g, ' ').trim();
}

/** `foldText` without punctuation. */
export function foldSearchText(text: string): string {
  return foldText(text).replace(PUNCTUATION, '');
}

/** A text matches `query` when its `foldSearchText` form contains every one of these terms. */
export function listSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .replace(WORD_SEPARATOR, '$1 ')
    .replace(PUNCTUATION, '')
    .split(' ')
    .filter(Boolean);
}
