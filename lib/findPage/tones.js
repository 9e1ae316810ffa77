// A tone is three numbers: brightness, red against blue, and green against both. A unit is about one per
// cent and white is zero, so a step between two surfaces is nearly as large in shadow as in full light.

export const BRIGHTNESS = Float32Array.from(
  { length: 256 },
  (_, shade) => 100 * Math.log((shade + 40) / 295),
);

// Light changes brightness far more than hue, so hue says more about where a surface ends.
const HUE_WEIGHT = 1.2;

const lightness = (red, green, blue) => (red + 2 * green + blue) / 4;
const warmth = (red, blue) => HUE_WEIGHT * (red - blue);
const greenness = (red, green, blue) => HUE_WEIGHT * (green - (red + blue) / 2);

const toneOf = (red, green, blue) => [
  lightness(red, green, blue),
  warmth(red, blue),
  greenness(red, green, blue),
];

/** The tone of the RGBA pixel that starts `at`. */
export const toneAt = (data, at) =>
  toneOf(BRIGHTNESS[data[at]], BRIGHTNESS[data[at + 1]], BRIGHTNESS[data[at + 2]]);

export function tonesOf({ data, width, height }) {
  const values = new Float32Array(width * height * 3);
  for (let from = 0, to = 0; to < values.length; from += 4, to += 3) {
    const red = BRIGHTNESS[data[from]];
    const green = BRIGHTNESS[data[from + 1]];
    const blue = BRIGHTNESS[data[from + 2]];
    values[to] = lightness(red, green, blue);
    values[to + 1] = warmth(red, blue);
    values[to + 2] = greenness(red, green, blue);
  }
  return { width, height, values };
}

export const difference = (a, b) => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2);

export const isWithin = ({ width, height }, [x, y], inset = 0) =>
  x >= inset && y >= inset && x < width - inset && y < height - inset;

/** The index of the pixel nearest to a place. */
export const pixelAt = (width, height, x, y) =>
  Math.min(Math.max(y | 0, 0), height - 1) * width + Math.min(Math.max(x | 0, 0), width - 1);

export const brightnessAt = ({ data, width, height }, [x, y]) =>
  BRIGHTNESS[data[4 * pixelAt(width, height, x, y) + 1]];

const STROKE_REACH = 3;

/** The mean tone of a short stroke through a point. */
export function toneAlong({ data, width, height }, point, along) {
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let step = -STROKE_REACH; step <= STROKE_REACH; step++) {
    const at = 4 * pixelAt(width, height, point[0] + step * along[0], point[1] + step * along[1]);
    red += BRIGHTNESS[data[at]];
    green += BRIGHTNESS[data[at + 1]];
    blue += BRIGHTNESS[data[at + 2]];
  }
  const count = 2 * STROKE_REACH + 1;
  return toneOf(red / count, green / count, blue / count);
}
