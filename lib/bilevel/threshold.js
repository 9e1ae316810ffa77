// One-bit rows are `{ bits, width, height, stride }`, as `encodeGroup4` takes them. Hermes has no JIT, so
// pixels are worked on four to a word, the leftmost in the low byte.
import { toGray } from '../images/grayscale';
import { thresholdMap } from './thresholdMap';

/**
 * Compares every pixel with its cell's threshold. Both are halved, so that subtracting a word of thresholds
 * sets the high bit of each darker pixel; one multiplication then gathers eight such bits in a byte.
 */
function packBits({ shades, width, height, stride }, { values, columns, side }) {
  const { imul, min, floor } = Math;
  const words = new Int32Array(shades.buffer, shades.byteOffset, shades.length / 4);
  const [wordsInRow, bytesInRow] = [stride / 4, stride / 8];
  const bits = new Uint8Array(bytesInRow * height);
  for (let top = 0, cellRow = 0; top < height; top += side, cellRow += columns) {
    const end = min(top + side, height) * wordsInRow;
    for (let byte = 0; byte < bytesInRow; byte++) {
      const cuts = imul(values[cellRow + floor((byte * 8) / side)] >> 1, 0x01010101);
      for (let at = top * wordsInRow + byte * 2; at < end; at += wordsInRow) {
        const left = ((words[at] >> 1) & 0x7f7f7f7f) - cuts;
        const right = ((words[at + 1] >> 1) & 0x7f7f7f7f) - cuts;
        if (((left | right) & ~0x7f7f7f7f) === 0) continue;
        bits[at >> 1] = imul(((left >> 3) & 0x10101010) | ((right >> 7) & 0x01010101), 0x08040201) >> 24;
      }
    }
  }
  return { bits, width, height, stride: bytesInRow };
}

/** A grey picture of a page as one-bit rows, by a local threshold. */
export const thresholdPage = (gray) => packBits(gray, thresholdMap(gray));

/** An opaque Skia image as one-bit rows, by one `threshold` between 0 and 1. */
export function toBitRows(skia, image, threshold) {
  const gray = toGray(skia, image);
  return packBits(gray, { values: [threshold * 255], columns: 1, side: Math.max(gray.stride, gray.height) });
}
