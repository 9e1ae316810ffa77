import { clamp } from '../numbers';
import { blankPicture, pixelsOf } from '../pixels/picture';
import { resize, withLongSide } from '../pixels/resize';
import { areaOf, homographyOf, inPixels } from './geometry';

// Reading pixels further apart than this would skip parts of thin strokes.
const MAX_STEP = 1.4;
const ALTERNATE_BYTES = 0x00ff00ff;
const HALVES = 0x00800080;
// Within one of these a perspective is as good as even, which spares a division for each pixel.
const RUNS_IN_A_ROW = 128;
// Places are whole numbers of these parts of a pixel, from the middle of the first.
const PLACE_BITS = 12;

/** The blend of the four pixels around a place. Alternate bytes are summed in one word. */
function pixelAt(source, width, x, y) {
  const at = (y >> PLACE_BITS) * width + (x >> PLACE_BITS);
  const across = (x >> (PLACE_BITS - 8)) & 255;
  const down = (y >> (PLACE_BITS - 8)) & 255;
  const shareD = (across * down) >> 8;
  const shareB = across - shareD;
  const shareC = down - shareD;
  const shareA = 256 - across - shareC;
  // A neighbour without a share is not read, since it may lie outside the picture.
  const next = across ? 1 : 0;
  const below = down ? at + width : at;
  const a = source[at];
  const b = source[at + next];
  const c = source[below];
  const d = source[below + next];
  const even =
    (Math.imul(a & ALTERNATE_BYTES, shareA) +
      Math.imul(b & ALTERNATE_BYTES, shareB) +
      Math.imul(c & ALTERNATE_BYTES, shareC) +
      Math.imul(d & ALTERNATE_BYTES, shareD) +
      HALVES) |
    0;
  const odd =
    (Math.imul((a >> 8) & ALTERNATE_BYTES, shareA) +
      Math.imul((b >> 8) & ALTERNATE_BYTES, shareB) +
      Math.imul((c >> 8) & ALTERNATE_BYTES, shareC) +
      Math.imul((d >> 8) & ALTERNATE_BYTES, shareD) +
      HALVES) |
    0;
  return ((even >> 8) & ALTERNATE_BYTES) | (odd & ~ALTERNATE_BYTES);
}

const placeOf = (pixels, side) => (clamp(pixels - 0.5, 0, side - 1) * (1 << PLACE_BITS) + 0.5) | 0;

function warpRow(source, { width, height }, row, [startX, startY, startW], [stepX, stepY, stepW]) {
  const run = Math.ceil(row.length / RUNS_IN_A_ROW);
  let x = placeOf(startX / startW, width);
  let y = placeOf(startY / startW, height);
  for (let to = 0, last = row.length - 1; to < last;) {
    const end = Math.min(to + run, last);
    const scale = 1 / (startW + end * stepW);
    const endX = placeOf((startX + end * stepX) * scale, width);
    const endY = placeOf((startY + end * stepY) * scale, height);
    const byX = ((endX - x) / (end - to)) | 0;
    const byY = ((endY - y) / (end - to)) | 0;
    for (; to < end; to++, x = (x + byX) | 0, y = (y + byY) | 0) row[to] = pixelAt(source, width, x, y);
    x = endX;
    y = endY;
  }
  row[row.length - 1] = pixelAt(source, width, x, y);
}

function warp(picture, crop, { width, height }) {
  const { origin, across, down } = homographyOf(inPixels(crop, picture));
  const straight = blankPicture({ width, height }, picture.channels);
  const [source, target] = [picture, straight].map(pixelsOf);
  const step = across.map((part) => part / width);
  for (let y = 0; y < height; y++) {
    const start = origin.map((part, axis) => part + step[axis] / 2 + (down[axis] * (y + 0.5)) / height);
    warpRow(source, picture, target.subarray(y * width, (y + 1) * width), start, step);
  }
  return straight;
}

/** What a crop holds of a picture, as a rectangle of `size`. */
export function straighten(picture, crop, size) {
  const step = Math.sqrt(areaOf(inPixels(crop, picture)) / (size.width * size.height));
  if (step <= MAX_STEP) return warp(picture, crop, size);
  const longSide = (Math.max(picture.width, picture.height) * MAX_STEP) / step;
  return warp(resize(picture, withLongSide(picture, longSide)), crop, size);
}
