import { blankPicture, pixelsOf } from './picture';

export const longSideOf = ({ width, height }) => Math.max(width, height);

/** The size of the same shape whose longer side is `longSide`. */
export function withLongSide({ width, height }, longSide) {
  const scale = longSide / Math.max(width, height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** For each of `to` pixels, the `first` of `from` pixels that it is made of and the `weights` of `taps` of them. */
function weigh(from, to, spread) {
  const step = from / to;
  const span = step > 1 ? Math.min(step * spread, from) : 1;
  const taps = Math.min(Math.ceil(span) + 1, from);
  const first = new Int32Array(to);
  const weights = new Int32Array(to * taps);
  for (let at = 0; at < to; at++) {
    const start = Math.min(Math.max((at + 0.5) * step - span / 2, 0), from - span);
    first[at] = Math.min(Math.floor(start), from - taps);
    // Rounding the running sum makes the weights add up to exactly 256.
    const upTo = (tap) => Math.round(256 * Math.min(Math.max((first[at] + tap - start) / span, 0), 1));
    for (let tap = 0; tap < taps; tap++) weights[at * taps + tap] = upTo(tap + 1) - upTo(tap);
  }
  return { first, weights, taps };
}

const ALTERNATE_BYTES = 0x00ff00ff;
const HALVES = 0x00800080;

/** The weighted mean of pixels `step` apart. Alternate bytes are summed in one word, two channels at a time. */
function blend(pixels, from, step, weights, firstWeight, taps) {
  let even = HALVES;
  let odd = HALVES;
  for (let tap = 0; tap < taps; tap++, from += step) {
    const pixel = pixels[from];
    const weight = weights[firstWeight + tap];
    even = (even + Math.imul(pixel & ALTERNATE_BYTES, weight)) | 0;
    odd = (odd + Math.imul((pixel >> 8) & ALTERNATE_BYTES, weight)) | 0;
  }
  return ((even >> 8) & ALTERNATE_BYTES) | (odd & ~ALTERNATE_BYTES);
}

/**
 * The picture at another size. Enlarging interpolates; otherwise each pixel is the mean of the area that it
 * covers, or of one `spread` times as wide.
 */
export function resize(picture, { width, height }, spread = 1) {
  if (width === picture.width && height === picture.height) return picture;
  const across = weigh(picture.width, width, spread);
  const down = weigh(picture.height, height, spread);
  const resized = blankPicture({ width, height }, picture.channels);
  const [source, target] = [picture, resized].map(pixelsOf);
  const row = pixelsOf(blankPicture({ width: picture.width, height: 1 }, picture.channels));
  for (let y = 0, to = 0; y < height; y++) {
    const top = down.first[y] * row.length;
    for (let x = 0; x < row.length; x++) {
      row[x] = blend(source, top + x, row.length, down.weights, y * down.taps, down.taps);
    }
    for (let x = 0; x < width; x++) {
      target[to++] = blend(row, across.first[x], 1, across.weights, x * across.taps, across.taps);
    }
  }
  return resized;
}
