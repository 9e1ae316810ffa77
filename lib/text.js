/** Counts code points, so that an emoji is one character and not two. */
export const countCharacters = (text) => Array.from(text).length;

export const firstCharacters = (text, count) => Array.from(text).slice(0, count).join('');

// Unseen passengers of pasted text and file names. Joiners and variation selectors shape text, and stay.
const STRAY_MARKS = /[\p{Bidi_Control}\u00ad\u200b\u2060\ufeff]/gu;
const BREAKS_AND_FIXED_SPACES = /[\p{Cc}\u00a0\u2028\u2029\u202f]+/gu;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Trimmed and on one line, so that texts that look the same are the same. Empty if nothing would show. */
export function singleLine(text) {
  const line = text.replace(STRAY_MARKS, '').replace(BREAKS_AND_FIXED_SPACES, ' ').normalize('NFC').trim();
  return VISIBLE.test(line) ? line : '';
}

const DIGIT = /\p{Nd}/u;

// Unicode gives each script's digits in a run from zero to nine.
function valueOfDigit(digit) {
  let zero = digit.codePointAt(0);
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return (digit.codePointAt(0) - zero) % 10;
}

/** With the digits of any script, and full-width signs, as ASCII. */
export const withPlainDigits = (text) => text.normalize('NFKC').replace(/\p{Nd}/gu, valueOfDigit);

/** Alphabetical order. On a phone, `localeCompare` would set up a new collator for every comparison. */
export const compareText = new Intl.Collator().compare;

// Letters whose accent is not a combining mark, and the quotes and dashes that keyboards substitute.
const SPELLINGS = {
  l: 'ł',
  o: 'ø',
  d: 'đ',
  i: 'ı',
  ss: 'ß',
  ae: 'æ',
  oe: 'œ',
  σ: 'ς',
  "'": '’‘‚ʼ',
  '"': '“”„«»',
  '-': '\u2010\u2012\u2013\u2014\u2212',
};
const PLAIN = Object.fromEntries(
  Object.entries(SPELLINGS).flatMap(([plain, others]) => Array.from(others, (other) => [other, plain])),
);
// Latin, Greek and Cyrillic accents, and the vowel marks that Hebrew and Arabic are mostly typed without.
const ACCENTS = '\\u0300-\\u036f\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c7\\u0640\\u064b-\\u065f\\u0670';
const NOT_PLAIN = new RegExp(
  `[${ACCENTS}${Object.keys(PLAIN).join('')}\\p{Default_Ignorable_Code_Point}]`,
  'gu',
);

/** The form in which searches compare text: no case, no accents, nothing invisible. */
export const foldForSearch = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(NOT_PLAIN, (character) => PLAIN[character] ?? '');
