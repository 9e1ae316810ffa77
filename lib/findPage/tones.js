// A tone is three numbers: brightness, red against blue, and green against both. A unit is about one per
// cent and white is zero, so a step between two surfaces is nearly as large in shadow as in full light.

export const BRIGHTNESS = Float32Array.from(
  { length: 256 },
  (_, shade) => 100 * Math.log((shade + 40) / 295),
);

// Light changes brightness far more than hue, so hue says more about where a surface ends.
const HUE_WEIGHT = 1.2;

/** Adds a `share` of the tone of the RGBA pixel at `from` to the three `values` at `to`. */
export function addTone(data, from, values, to, share) {
  const red = BRIGHTNESS[data[from]] * share;
  const green = BRIGHTNESS[data[from + 1]] * share;
  const blue = BRIGHTNESS[data[from + 2]] * share;
  values[to] += (red + 2 * green + blue) / 4;
  values[to + 1] += HUE_WEIGHT * (red - blue);
  values[to + 2] += HUE_WEIGHT * (green - (red + blue) / 2);
}

export function tonesOf({ data, width, height }) {
  const values = new Float32Array(width * height * 3);
  for (let pixel = 0; pixel < width * height; pixel++) addTone(data, pixel * 4, values, pixel * 3, 1);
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
  const tone = [0, 0, 0];
  for (let step = -STROKE_REACH; step <= STROKE_REACH; step++) {
    const pixel = pixelAt(width, height, point[0] + step * along[0], point[1] + step * along[1]);
    addTone(data, pixel * 4, tone, 0, 1 / (2 * STROKE_REACH + 1));
  }
  return tone;
}
