import { readPixelsAs, sizeOfImage } from './drawing';

/**
 * An opaque Skia image as one-bit rows, by a `threshold` between 0 and 1. This runs without a JIT, so pixels
 * go four to a word. They and the threshold are halved, so that a subtraction sets the high bit of each
 * darker pixel; one multiplication then gathers eight such bits in a byte.
 */
export function toBitRows({ AlphaType, ColorType }, image, threshold) {
  const { imul } = Math;
  const { width, height } = sizeOfImage(image);
  const stride = Math.ceil(width / 8);
  const format = { width: stride * 8, height, colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque };
  const shades = readPixelsAs(image, format);
  const words = new Int32Array(shades.buffer, shades.byteOffset, shades.length / 4);
  const cuts = imul((threshold * 255) >> 1, 0x01010101);
  const bits = new Uint8Array(stride * height);
  for (let at = 0, end = words.length; at < end; at += 2) {
    const left = ((words[at] >> 1) & 0x7f7f7f7f) - cuts;
    const right = ((words[at + 1] >> 1) & 0x7f7f7f7f) - cuts;
    if (((left | right) & ~0x7f7f7f7f) === 0) continue;
    bits[at >> 1] = imul(((left >> 3) & 0x10101010) | ((right >> 7) & 0x01010101), 0x08040201) >> 24;
  }
  return { bits, width, height, stride };
}
