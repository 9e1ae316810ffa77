// A mask has one bit a pixel, so one threshold would drop a light emoji and blot out a dark one.

const PAPER = 0.95;
// Rows take these in turn, so that a darker colour inks more of them.
const HATCHING = [0.3, 0.72, 0.52, 0.86];

/** The edge of whatever is set in one-bit rows, `thickness` (at most 8) pixels thick. */
function edgeOf({ bits, stride }, thickness) {
  const rows = thickness * stride;
  return bits.map((byte, at) => {
    if (byte === 0) return 0;
    const left = (byte >> thickness) | (bits[at - 1] << (8 - thickness));
    const right = (byte << thickness) | (bits[at + 1] >> (8 - thickness));
    return byte & ~(left & right & bits[at - rows] & bits[at + rows]);
  });
}

/**
 * A picture in colour as one-bit rows: outlined, and shaded with fine lines. `draw(thresholds)` gives, for
 * each threshold, the rows in which whatever is darker is set.
 */
export function engrave(draw, pixelsPerEm) {
  const [shape, ...tones] = draw([PAPER, ...HATCHING]);
  const { height, stride } = shape;
  const bits = edgeOf(shape, Math.min(8, Math.ceil(pixelsPerEm / 30)));
  for (let row = 0; row < height; row++) {
    const tone = tones[row % tones.length].bits;
    for (let at = row * stride, end = at + stride; at < end; at++) bits[at] |= tone[at];
  }
  return { ...shape, bits };
}
