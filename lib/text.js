/** Counts code points, so that an emoji is one character and not two. */
export const countCharacters = (text) => Array.from(text).length;

export const firstCharacters = (text, count) => Array.from(text).slice(0, count).join('');

/** Trims, and turns pasted line breaks and other control characters into spaces. */
export const singleLine = (text) =>
  text
    .normalize('NFC')
    .replace(/[\u0000-\u001f\u007f\u2028\u2029]+/g, ' ')
    .trim();

// Letters whose accent is not a combining mark, and the quotes that phone keyboards substitute.
const PLAIN = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const NOT_PLAIN = new RegExp(`[\\u0300-\\u036f${Object.keys(PLAIN).join('')}]`, 'g');

/** The form in which searches compare text: no case, no accents, single spaces. */
export const foldForSearch = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(NOT_PLAIN, (character) => PLAIN[character] ?? '')
    .replace(/\s+/g, ' ')
    .trim();
