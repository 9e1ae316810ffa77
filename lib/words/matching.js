import { foldForSearch } from '../text';

// Chinese and Japanese have no spaces, so each of their characters counts as a word.
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff]/g;
const BETWEEN_WORDS = /[^\p{L}\p{N}\p{M}]+/u;

/** The different words of a text, as searches compare them. */
export const termsOf = (text) =>
  [...new Set(foldForSearch(text).replace(UNSPACED, ' $& ').split(BETWEEN_WORDS))].filter(Boolean);

/** A text's words in one string, which the runtime searches natively. */
export const indexOf = (text) => ` ${termsOf(text).join(' ')}`;

/** Whether a word in an index starts with the term. */
export const holds = (index, term) => index.includes(` ${term}`);

function countIn(text, terms) {
  const index = indexOf(text);
  return terms.filter((term) => holds(index, term)).length;
}

export const matches = (text, terms) => countIn(text, terms) > 0;

/** The index of the first of `texts` that has the most of the terms, or -1. */
export function bestMatch(texts, terms) {
  let [best, most] = [-1, 0];
  for (let index = 0; index < texts.length && most < terms.length; index++) {
    const count = countIn(texts[index], terms);
    if (count > most) [best, most] = [index, count];
  }
  return best;
}

const EXCERPT = { before: 3, after: 16 };

/** The line of a text that matches best, from shortly before the match, as `{ word, isMatch }`. */
export function excerptOf(text, terms) {
  const lines = text.split('\n');
  const words = lines[bestMatch(lines, terms)].trim().split(/\s+/);
  const first = words.findIndex((word) => matches(word, terms));
  const start = Math.max(0, first - EXCERPT.before);
  return [...(start > 0 ? ['…'] : []), ...words.slice(start, first + EXCERPT.after)].map((word) => ({
    word,
    isMatch: matches(word, terms),
  }));
}
