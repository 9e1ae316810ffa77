// One-bit rows are `{ bits, width, height, stride }`: the leftmost pixel in the high bit, 1 for black.
import { blankPicture } from '../pixels/picture';

export function pictureOfRows({ bits, width, height, stride }) {
  const picture = blankPicture({ width, height }, 1);
  const { data } = picture;
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data[to++] = ((bits[y * stride + (x >> 3)] >> (~x & 7)) & 1) - 1;
  }
  return picture;
}

/** A grey picture's darker half of the shades as black. */
export function rowsOfPicture({ data, width, height }) {
  const stride = Math.ceil(width / 8);
  const bits = new Uint8Array(stride * height);
  for (let y = 0, from = 0; y < height; y++) {
    for (let x = 0; x < width; x++) if (data[from++] < 128) bits[y * stride + (x >> 3)] |= 0x80 >> (x & 7);
  }
  return { bits, width, height, stride };
}
