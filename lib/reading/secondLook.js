import { joinedPieces } from './readingOrder';
import { confidenceOf, lettersIn, sureShareOf } from './trustedWords';

// In heights of the type.
const REACH = 2.2;
const ROOM = { side: 0.6, top: 0.2 };
// Words between these confidences are print, but may be wrong.
const [HOPELESS, GOOD] = [45, 85];
// Amid clear print, a line that reads as rubbish has more likely been cut out along with a table's rule.
const CLEAR_PRINT = { share: 0.6, letters: 3 };
// One reading of a whole line is preferred to its pieces unless it is this much less confident.
const WHOLE_LINE_BONUS = 4;

function boxAround(words) {
  const height = Math.min(...words.map((word) => word.height));
  return {
    left: words[0].x - ROOM.side * height,
    right: words.at(-1).x + words.at(-1).width + ROOM.side * height,
    top: Math.min(...words.map(({ y }) => y)) - ROOM.top * height,
    bottom: Math.max(...words.map((word) => word.y + word.height)) + ROOM.top * height,
  };
}

const lengthOf = (words) => words.map(({ text }) => text).join('').length;

/**
 * Sparse segmentation breaks a line at a full stop and drops the stop, which makes "51.45" two numbers.
 * So each line that came in pieces, or is in doubt, is read again as a whole.
 */
export function withSecondLook({ pieces, readLine }) {
  const lengths = new Map(pieces.map((piece) => [piece[0], piece.length]));
  const hopeless = pieces.filter((piece) => confidenceOf(piece) < HOPELESS / 2);
  const others = pieces.filter((piece) => !hopeless.includes(piece));
  const isClearPrint = sureShareOf(pieces) >= CLEAR_PRINT.share;

  return [...joinedPieces(others, REACH), ...hopeless].map((words) => {
    const [isWhole, confidence] = [lengths.get(words[0]) === words.length, confidenceOf(words)];
    const isPrint = confidence >= HOPELESS || (isClearPrint && lettersIn(words) >= CLEAR_PRINT.letters);
    if (!isPrint || (isWhole && confidence >= GOOD)) return words;
    const again = readLine(boxAround(words));
    const isBetter = confidenceOf(again) + (isWhole ? 0 : WHOLE_LINE_BONUS) > confidence;
    return isBetter && lengthOf(again) >= 0.8 * lengthOf(words) ? again : words;
  });
}
