// What is known of a page's words is `{ own, lines, turn, isLaid }`, each of which may be missing.
// - `own` is the text that a page of a PDF has by itself.
// - `lines` are those recognised, in reading order. Each is a list of `[text, x, y, width, height]`: a word
//   with its middle and its size, in UNITS of the page's sides when it is turned to be read.
// - `turn` is that turn, clockwise from the page's source.
// - `isLaid` says that `lines` are in the PDF, as its invisible layer.

export const UNITS = 10_000;

export const textOf = (words) =>
  [words?.own, ...(words?.lines ?? []).map((line) => line.map(([text]) => text).join(' '))]
    .filter(Boolean)
    .join('\n');

export const isUnlaid = (words) => Boolean(words?.lines) && !words.isLaid;

/** The words of a page that has become a picture. Text of its own now has to be recognised. */
export const onceRasterized = (words) => (words && !words.own ? { ...words, isLaid: false } : null);

/** The words of a page whose source has been turned clockwise by `rotation`. */
export const turnedBy = (words, rotation) =>
  words?.lines ? { ...words, turn: (words.turn - rotation + 360) % 360 } : words;

/** A box in fractions of a page, when the page is turned back by `turn`. */
function turnedBack(box, turn) {
  const { x, y, width, height } = box;
  return turn ? turnedBack({ x: y, y: 1 - x - width, width: height, height: width }, turn - 90) : box;
}

/** A recognised word as `readPdfText` gives one: with its box in fractions of the page, from its top left. */
export function placedWord([text, ...numbers], turn) {
  const [x, y, width, height] = numbers.map((number) => number / UNITS);
  return { text, ...turnedBack({ x: x - width / 2, y: y - height / 2, width, height }, turn) };
}

// The box of a watermark spans much of the page, and the print beneath it is no part of it.
const LARGEST_OF_SAME_PRINT = 3;

const thicknessOf = ({ width, height }) => Math.min(width, height);

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** A PDF page's words, from the lines that it has by itself and what was recognised anywhere else on it. */
export function withOwnText(ownLines, { lines = [], ...recognised } = {}) {
  const own = ownLines.map((line) => line.map(({ text }) => text).join(' ')).join('\n');
  const ownWords = ownLines.flat();
  function isNew(word) {
    const [box, typeSize] = [placedWord(word, recognised.turn), word[4] / UNITS];
    const isSamePrint = (other) =>
      overlap(other, box) && thicknessOf(other) <= LARGEST_OF_SAME_PRINT * typeSize;
    return !ownWords.some(isSamePrint);
  }
  const added = lines.map((line) => line.filter(isNew)).filter((line) => line.length > 0);
  return added.length > 0 ? { own, ...recognised, lines: added } : { own };
}
