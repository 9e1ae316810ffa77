import { READING } from '../../config/reading';
import { evenLight } from '../picture/evenLight';
import { toGray } from '../pixels/gray';
import { resize, withLongSide } from '../pixels/resize';
import { turn as turned } from '../pixels/turn';
import { UNITS } from '../words/pageWords';
import { clearBands } from './clearBands';
import { findSlant } from './findSlant';
import { inReadingOrder } from './readingOrder';
import { withSecondLook } from './secondLook';
import { isLegible, sureLettersIn, sureShareOf, trustedWords } from './trustedWords';

const MAX_ENLARGEMENT = 3;
// A reading this good cannot have been made the wrong way up.
const CONVINCING = { share: 0.3, letters: 12 };
// The other ways up are tried on a band that is this share of the page.
const SAMPLE_SHARE = 1 / 6;

function prepared(picture) {
  const pixels = picture.width * picture.height;
  const wanted = Math.min(Math.max(pixels, READING.minPixels), READING.maxPixels);
  const longSide =
    Math.max(picture.width, picture.height) * Math.min(Math.sqrt(wanted / pixels), MAX_ENLARGEMENT);
  return evenLight(resize(toGray(picture), withLongSide(picture, longSide)));
}

/** The band across a picture that has the most strokes. */
function busiestBand(picture) {
  const { data, width } = picture;
  const height = Math.min(picture.height, Math.ceil(SAMPLE_SHARE * Math.max(width, picture.height)));
  const strokesAbove = [0];
  let top = 0;
  for (let y = 0, most = 0; y < picture.height; y++) {
    let strokes = strokesAbove[y];
    for (let at = y * width + 1; at < (y + 1) * width; at++) strokes += (data[at] ^ data[at - 1]) >> 7;
    strokesAbove.push(strokes);
    const inBand = strokes - strokesAbove[y + 1 - height];
    if (inBand > most) [most, top] = [inBand, y + 1 - height];
  }
  return { ...picture, height, data: data.subarray(top * width, (top + height) * width) };
}

/** Reads the page as the user has it, and where that gives little, the way up that a sample reads best. */
function readAnyWayUp(page, rotation, recognize) {
  const { across, down } = findSlant(page);
  const slantAt = (turn) => (turn % 180 ? down : across);

  function readAt(turn) {
    const picture = clearBands(turned(page, turn));
    const found = recognize(picture, slantAt(turn));
    const pieces = isLegible(found.pieces) ? withSecondLook(found) : found.pieces;
    return { turn, slant: slantAt(turn), pieces, width: picture.width, height: picture.height };
  }

  const first = readAt(rotation);
  if (sureShareOf(first.pieces) >= CONVINCING.share && sureLettersIn(first.pieces) >= CONVINCING.letters)
    return first;
  const sampleAt = (turn) => recognize(busiestBand(turned(page, turn)), slantAt(turn)).pieces;
  const otherTurns = [90, 270, 180].map((step) => (rotation + step) % 360);
  const turn = otherTurns.find((other) => sureShareOf(sampleAt(other)) >= CONVINCING.share);
  const second = turn === undefined ? first : readAt(turn);
  return sureLettersIn(second.pieces) > sureLettersIn(first.pieces) ? second : first;
}

/**
 * The words on a picture that is shown turned by `rotation`, as lib/words/pageWords describes them.
 * `recognize` is engine/reading/tesseract's.
 */
export function readPicture(picture, rotation, recognize) {
  const { pieces, turn, slant, ...page } = readAnyWayUp(prepared(picture), rotation, recognize);
  const [sin, cos] = [Math.sin(slant), Math.cos(slant)];

  function stored({ text, x, y, width, height }) {
    const [right, below] = [x + width / 2, y + height / 2];
    const middle = [right * cos - below * sin + page.width / 2, right * sin + below * cos + page.height / 2];
    const inUnits = (length, index) => Math.round((UNITS * length) / (index % 2 ? page.height : page.width));
    return [text, ...[...middle, width, height].map(inUnits)];
  }

  const lines = inReadingOrder(trustedWords(pieces)).map((line) => line.map(stored));
  return lines.length > 0 ? { lines, turn } : {};
}
