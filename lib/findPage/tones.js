import { toRgba } from '../pixels/gray';
import { longSideOf, resize, withLongSide } from '../pixels/resize';

// On this scale a step between two surfaces is about as large in shadow as in full light.
const TONES = Float32Array.from({ length: 256 }, (_, shade) => 100 * Math.log((shade + 40) / 295));
// Light changes brightness far more than hue, so hue says more about where a surface ends.
const HUE_WEIGHT = 1.2;

/**
 * A picture at no more than `longSide`, as three numbers a pixel: brightness, red against blue, and green
 * against both. A unit is about one per cent, and white is zero.
 */
export function tonesOf(picture, longSide) {
  const size = withLongSide(picture, Math.min(longSide, longSideOf(picture)));
  const { data } = toRgba(resize(picture, size));
  const values = new Float32Array(size.width * size.height * 3);
  for (let from = 0, to = 0; to < values.length; from += 4, to += 3) {
    const red = TONES[data[from]];
    const green = TONES[data[from + 1]];
    const blue = TONES[data[from + 2]];
    values[to] = (red + 2 * green + blue) / 4;
    values[to + 1] = HUE_WEIGHT * (red - blue);
    values[to + 2] = HUE_WEIGHT * (green - (red + blue) / 2);
  }
  return { ...size, values };
}

export const isWithin = ({ width, height }, x, y) => x >= 0 && y >= 0 && x < width && y < height;

export const difference = (a, b) => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2);

/** The mean tone of a stroke through a point that reaches `reach` pixels either way `along`. */
export function toneAlong({ values, width, height }, [x, y], [alongX, alongY], reach) {
  const tone = [0, 0, 0];
  for (let step = -reach; step <= reach; step++) {
    const column = Math.min(Math.max(x + step * alongX, 0), width - 1) | 0;
    const row = Math.min(Math.max(y + step * alongY, 0), height - 1) | 0;
    for (let part = 0; part < 3; part++)
      tone[part] += values[(row * width + column) * 3 + part] / (2 * reach + 1);
  }
  return tone;
}
