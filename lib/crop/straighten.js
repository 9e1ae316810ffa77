import { blankPicture, pixelsOf } from '../pixels/picture';
import { resize, withLongSide } from '../pixels/resize';
import { areaOf, homographyOf, inPixels } from './geometry';

// Reading pixels further apart than this would skip parts of thin strokes.
const MAX_STEP = 1.4;
const ALTERNATE_BYTES = 0x00ff00ff;
const HALVES = 0x00800080;

/** The pixel that is `share` 256ths of the way from one to another, two channels at a time. */
function mix(from, to, share) {
  const rest = 256 - share;
  const even =
    (Math.imul(from & ALTERNATE_BYTES, rest) + Math.imul(to & ALTERNATE_BYTES, share) + HALVES) | 0;
  const odd =
    (Math.imul((from >> 8) & ALTERNATE_BYTES, rest) +
      Math.imul((to >> 8) & ALTERNATE_BYTES, share) +
      HALVES) |
    0;
  return ((even >> 8) & ALTERNATE_BYTES) | (odd & ~ALTERNATE_BYTES);
}

function warpRow(source, { width, height }, row, start, step) {
  // Places are in 256ths of a pixel, from the middle of the first.
  const [lastX, lastY] = [(width - 1) << 8, (height - 1) << 8];
  const [startX, startY, startW] = start;
  const [stepX, stepY, stepW] = step;
  for (let to = 0; to < row.length; to++) {
    const scale = 256 / (startW + to * stepW);
    const x = Math.min(Math.max(((startX + to * stepX) * scale - 127.5) | 0, 0), lastX);
    const y = Math.min(Math.max(((startY + to * stepY) * scale - 127.5) | 0, 0), lastY);
    const above = (y >> 8) * width + (x >> 8);
    const below = y < lastY ? above + width : above;
    const next = x < lastX ? 1 : 0;
    const upper = mix(source[above], source[above + next], x & 255);
    row[to] = mix(upper, mix(source[below], source[below + next], x & 255), y & 255);
  }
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
