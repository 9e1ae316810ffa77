import { meanOf } from '../numbers';

const GROUND_RADIUS = 12;

/** The faintest stroke or edge, in grey levels. */
export const INK_RELIEF = 12;

/** Two grey pictures of one size, with their relief, at one exposure and contrast. */
export function evenlyLit(first, second) {
  const gain = meanOf(second.data) / meanOf(first.data) || 1;
  // The darker is brightened, so that it loses the highlights that the other has lost.
  const [a, b] = [withRelief(first, Math.max(1, gain)), withRelief(second, Math.max(1, 1 / gain))];
  const contrast = Math.sqrt(energyOf(a.relief) / energyOf(b.relief));
  return [a, { ...b, relief: b.relief.map((value) => value * contrast) }];
}

const energyOf = (values) => values.reduce((sum, value) => sum + value * value, values.length);

/** `relief` is how far each pixel is above or below those around it: writing has much, and shade has none. */
export function withRelief({ data, width, height }, gain = 1) {
  const shades = new Uint8ClampedArray(data).map((shade) => gain * shade);
  const relief = blurred(shades, { width, height }, GROUND_RADIUS);
  for (let at = 0; at < relief.length; at++) relief[at] = shades[at] - relief[at];
  return { shades, relief, width, height, gain };
}

export const blurred = (values, { width, height }, radius) =>
  blurRowsIntoColumns(blurRowsIntoColumns(values, width, height, radius), height, width, radius);

function blurRowsIntoColumns(values, width, height, radius) {
  const result = new Float32Array(values.length);
  for (let y = 0, row = 0; y < height; y++, row += width) {
    for (let x = -radius, sum = 0, count = 0; x < width; x++) {
      if (x + radius < width) {
        sum += values[row + x + radius];
        count++;
      }
      if (x > radius) {
        sum -= values[row + x - radius - 1];
        count--;
      }
      if (x >= 0) result[x * height + y] = sum / count;
    }
  }
  return result;
}
