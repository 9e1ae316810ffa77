// Scripts without spaces are compared a character at a time.
const UNSPACED = '\\u0E00-\\u0E7F\\u3040-\\u30FF\\u3400-\\u9FFF';
const WORD = new RegExp(`[${UNSPACED}]|[^\\s${UNSPACED}]+`, 'g');
const PUNCTUATION = /\p{P}/gu;

const wordsOf = (text) =>
  Array.from(text.matchAll(WORD), (match) => ({
    key: match[0].replace(PUNCTUATION, '').toLowerCase(),
    start: match.index,
  })).filter(({ key }) => key);

/** Row i, column j: how many edits turn the first i of `before` into the first j of `again`. */
function editDistances(before, again) {
  const rows = [Array.from({ length: again.length + 1 }, (_, j) => j)];
  before.forEach(({ key }, i) => {
    const above = rows[i];
    const row = [i + 1];
    again.forEach((word, j) =>
      row.push(Math.min(above[j] + (word.key === key ? 0 : 1), above[j + 1] + 1, row[j] + 1)),
    );
    rows.push(row);
  });
  return rows;
}

/**
 * Lines up two hearings that start at the same moment and may differ in some words. Gives the end of the
 * one that goes further: `added` from the second, or `ahead` from the first. In doubt a word counts as
 * added, since a repeated word is better than a lost one.
 */
export function compareHearings(first, second) {
  if (!first) return { added: second, ahead: '' };
  const [before, again] = [first, second].map(wordsOf);
  const rows = editDistances(before, again);
  const endOf = (text, words, distances) => {
    const edits = Math.min(...distances);
    return { edits, rest: text.slice(words[distances.indexOf(edits)]?.start ?? text.length) };
  };
  const added = endOf(second, again, rows[before.length]);
  const ahead = endOf(
    first,
    before,
    rows.map((row) => row[again.length]),
  );
  const fellShort = ahead.edits < added.edits && ahead.edits <= again.length / 2;
  return fellShort ? { added: '', ahead: ahead.rest } : { added: added.rest, ahead: '' };
}
