import { totalOf } from '../numbers';

// Confidences are Tesseract's, from 0 to 100.
const SURE = 88;
const LEAST = { word: 50, piece: 65, sign: 80 };
// With a smaller share of its letters in sure words, a page is a picture, handwriting or another script.
const LEGIBLE_SHARE = 0.15;
// Below this it is neat handwriting or blurred print, of which only the sure words are right.
const PRINT_SHARE = 0.33;
// What is kept on any page, such as a printed caption.
const CAPTION = { confidence: 91, letters: 10 };

const lettersOf = ({ text }) => text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;
export const lettersIn = (words) => totalOf(words, lettersOf);
export const confidenceOf = (words) =>
  totalOf(words, ({ text, confidence }) => text.length * confidence) /
  totalOf(words, ({ text }) => text.length);

/** Short words don't count: any speck reads as one. */
export const sureLettersIn = (pieces) =>
  lettersIn(pieces.flat().filter((word) => word.confidence >= SURE && lettersOf(word) >= 3));

export const sureShareOf = (pieces) => sureLettersIn(pieces) / Math.max(1, lettersIn(pieces.flat()));

export const isLegible = (pieces) => sureShareOf(pieces) >= LEGIBLE_SHARE;

function isLikely(piece) {
  const letters = lettersIn(piece);
  if (letters >= 4) return confidenceOf(piece) >= LEAST.piece;
  return (
    confidenceOf(piece) >= LEAST.sign &&
    (letters > 1 || piece.some(({ text }) => /[\p{N}\p{Sc}]/u.test(text)))
  );
}

const isCaption = (piece) => confidenceOf(piece) >= CAPTION.confidence && lettersIn(piece) >= CAPTION.letters;

// A bar is a table's rule or the edge of the sheet.
const isLikelyWord = (word) =>
  word.confidence >= (lettersOf(word) ? LEAST.word : LEAST.sign) && !/^[|_\s]*$/.test(word.text);

/** Pieces of lines without their doubtful words. A word is judged with its piece, and a piece with its page. */
export function trustedWords(pieces) {
  const share = sureShareOf(pieces);
  function trustedIn(piece) {
    if (share >= PRINT_SHARE ? isLikely(piece) : isCaption(piece)) return piece.filter(isLikelyWord);
    // A row of dots or a signature drags down the print beside it.
    return share >= LEGIBLE_SHARE ? piece.filter((word) => sureLettersIn([[word]]) > 0) : [];
  }
  return pieces.map(trustedIn).filter((piece) => piece.length > 0);
}
