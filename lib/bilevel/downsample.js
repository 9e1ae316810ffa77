import { resize } from '../pixels/resize';

const MIDDLE = 128;
// Of the shade that a line one pixel wide has once it is scaled.
const HAIRLINE_SHARE = 0.8;

/** How far a pixel and its closer neighbour together stand out from the other side, or 0 unless it is a peak. */
const peak = (before, own, after) =>
  own > before && own >= after ? own + Math.abs(before - after) - Math.min(before, after) : 0;

/**
 * A black-and-white picture with fewer pixels. A hairline, or a gap as thin, covers less than half of any
 * new pixel, so it is given the one that it covers most.
 */
export function downsampleBilevel(picture, size) {
  const { data: shades, width, height } = resize(picture, size);
  const data = shades.map((shade) => (shade < MIDDLE ? 0 : 255));
  const [leastAcross, leastDown] = [width / picture.width, height / picture.height].map(
    (scale) => 255 * scale * HAIRLINE_SHARE,
  );
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1, end = at + width - 2; at < end; at++) {
      const ground = data[at];
      const own = shades[at] ^ ground;
      if (own === 0) continue;
      const across = peak(shades[at - 1] ^ ground, own, shades[at + 1] ^ ground);
      const down = peak(shades[at - width] ^ ground, own, shades[at + width] ^ ground);
      if (across >= leastAcross || down >= leastDown) data[at] = ~ground;
    }
  }
  return { data, width, height, channels: 1 };
}

const CELL = 64;
// Small print changes colour at about one pixel in eight.
const DITHER_CHANGES = 0.2;
const DITHERED_CELLS = 8;

/** Whether part of a picture shows greys as patterns of dots, which fewer pixels would turn to blots. */
export function isDithered({ data, width, height }) {
  const columns = Math.ceil(width / CELL);
  const changes = new Uint16Array(columns * Math.ceil(height / CELL));
  for (let y = 0; y < height; y++) {
    const row = Math.floor(y / CELL) * columns;
    for (let x = 1, at = y * width + 1; x < width; x++, at++) {
      if (data[at] !== data[at - 1]) changes[row + Math.floor(x / CELL)]++;
    }
  }
  return changes.filter((count) => count > DITHER_CHANGES * CELL * CELL).length >= DITHERED_CELLS;
}
