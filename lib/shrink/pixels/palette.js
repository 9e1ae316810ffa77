import { pixelsOf } from '../../pixels/picture';

const MAX_COLOURS = 256;

/** A picture as packed `rows` of indexes into a `palette`, or null if it has too many colours for one. */
export function withPalette(picture) {
  const { width, height, channels } = picture;
  const pixels = pixelsOf(picture);
  const indexes = new Map();
  for (let at = 0, last; at < pixels.length; last = pixels[at++]) {
    if (pixels[at] === last || indexes.has(pixels[at])) continue;
    if (indexes.size === MAX_COLOURS) return null;
    indexes.set(pixels[at], indexes.size);
  }

  const depth = [1, 2, 4, 8].find((bits) => 2 ** bits >= indexes.size);
  const stride = Math.ceil((width * depth) / 8);
  const rows = new Uint8Array(stride * height);
  for (let y = 0, at = 0, last, index; y < height; y++) {
    for (let bit = 0; bit < width * depth; bit += depth, last = pixels[at++]) {
      if (pixels[at] !== last) index = indexes.get(pixels[at]);
      rows[y * stride + (bit >> 3)] |= index << (8 - depth - (bit & 7));
    }
  }
  const bytesOf = (pixel) => (channels === 1 ? pixel : [pixel, pixel >> 8, pixel >> 16]);
  return {
    rows,
    depth,
    colours: indexes.size,
    palette: Uint8Array.from([...indexes.keys()].flatMap(bytesOf)),
  };
}
