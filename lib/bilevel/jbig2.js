// JBIG2 (ITU-T T.88) with one generic region, which is lossless. Its symbol matching can swap digits, and is not used.
import { ArithmeticCoder } from './arithmeticCoder';

const PAGE_INFORMATION = 48;
const LOSSLESS_GENERIC_REGION = 39;
const PAGE_IS_LOSSLESS = 1;
// Template 0 with its four movable pixels in their usual places, for which readers have a fast path.
const TEMPLATE = [0, 3, -1, -3, -1, 2, -2, -2, -2];

const uint32s = (...values) => values.flatMap((value) => [value >> 24, value >> 16, value >> 8, value]);

const segment = (number, type, data) =>
  [...uint32s(number), type, 0, 1, ...uint32s(data.length)].concat(data);

/** A pixel's context is five pixels of the row before last, seven of the last row and the four to its left. */
function codePixels({ data, width, height }) {
  const coder = new ArithmeticCoder(2 ** 16);
  const isBlack = (x, y) => (y >= 0 && x < width && data[y * width + x] < 128 ? 1 : 0);
  for (let y = 0; y < height; y++) {
    let context = 0;
    for (let x = -3; x < width; x++) {
      context |= ((x >= -2 ? isBlack(x + 2, y - 2) : 0) << 11) | (isBlack(x + 3, y - 1) << 4);
      const bit = x >= 0 ? isBlack(x, y) : 0;
      if (x >= 0) coder.put(context, bit);
      context = ((context << 1) & 0xf7ee) | bit;
    }
  }
  return coder.finish();
}

/** A black-and-white picture of one channel as the stream of a PDF's JBIG2Decode filter. */
export function encodeJbig2(picture) {
  const area = uint32s(picture.width, picture.height, 0, 0);
  const page = segment(0, PAGE_INFORMATION, [...area, PAGE_IS_LOSSLESS, 0, 0]);
  const region = segment(1, LOSSLESS_GENERIC_REGION, [...area, 0, ...TEMPLATE].concat(codePixels(picture)));
  return new Uint8Array(page.concat(region));
}
