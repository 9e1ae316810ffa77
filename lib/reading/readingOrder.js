// A gap this many times the type's height parts two runs of words: it is a gutter or a tab, and no space.
const WIDEST_SPACE = 1.3;
// Columns are told from a table, which is read row by row, by runs this long on both sides.
const PROSE = { letters: 18, runs: 3, share: 0.5 };

function runOf(words) {
  const last = words.at(-1);
  const middle = words.reduce((total, { y, height }) => total + y + height / 2, 0) / words.length;
  const isProse = words.map(({ text }) => text).join(' ').length >= PROSE.letters;
  return { words, left: words[0].x, right: last.x + last.width, middle, height: last.height, isProse };
}

function runsIn(piece) {
  const runs = [[piece[0]]];
  piece.slice(1).forEach((word, before) => {
    if (word.x - piece[before].x - piece[before].width > WIDEST_SPACE * word.height) runs.push([]);
    runs.at(-1).push(word);
  });
  return runs.map(runOf);
}

/** How far apart in height two runs are where they face each other, which holds on a curved page too. */
function stepBetween(left, right) {
  const [a, b] = [left.words.at(-1), right.words[0]];
  return Math.abs(a.y + a.height / 2 - b.y - b.height / 2) / Math.max(a.height, b.height);
}

/** Joins runs that stand side by side, with gaps of up to `reach` times their height. Gives them from the top. */
function joined(runs, reach) {
  const rows = [];
  for (const run of [...runs].sort((a, b) => a.left - b.left)) {
    const gapTo = (row) => (run.left - row.right) / run.height;
    const [row] = rows
      .filter((other) => gapTo(other) > -0.5 && gapTo(other) <= reach && stepBetween(other, run) < 0.6)
      .sort((a, b) => stepBetween(a, run) - stepBetween(b, run));
    if (row) rows[rows.indexOf(row)] = runOf([...row.words, ...run.words]);
    else rows.push(run);
  }
  return rows.sort((a, b) => a.middle - b.middle);
}

function proseIn(runs) {
  const count = runs.filter(({ isProse }) => isProse).length;
  return count >= PROSE.runs && count >= PROSE.share * runs.length ? count : 0;
}

/** The longest stretch of `runs` that has a gutter with prose on both sides, if any. */
function findColumns(runs) {
  let best = { prose: 0 };
  for (const { right: gutter } of runs) {
    for (let start = 0, end = 0; end <= runs.length; end++) {
      if (end < runs.length && (runs[end].right <= gutter || runs[end].left > gutter)) continue;
      const stretch = runs.slice(start, end);
      const sides = [
        stretch.filter(({ right }) => right <= gutter),
        stretch.filter(({ left }) => left > gutter),
      ];
      const prose = Math.min(...sides.map(proseIn));
      if (prose > best.prose) best = { prose, parts: [runs.slice(0, start), ...sides, runs.slice(end)] };
      start = end + 1;
    }
  }
  return best.parts;
}

const inOrder = (runs) => findColumns(runs)?.flatMap(inOrder) ?? joined(runs, Infinity);

/** The pieces, with those that stand within `reach` times their height of each other on a line made one. */
export const joinedPieces = (pieces, reach) => joined(pieces.map(runOf), reach).map(({ words }) => words);

/** Makes whole lines, in the order in which they are read, out of pieces: lists of `{ text, x, y, width, height }`. */
export const inReadingOrder = (pieces) =>
  inOrder(joined(pieces.flatMap(runsIn), 1)).map(({ words }) => words);
