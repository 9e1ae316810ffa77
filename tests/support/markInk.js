const CHANNELS = { red: 0, blue: 2 };
// A 30 % mark tints white paper by about 60; JPEG noise stays under this.
const TINTED = 25;

/**
 * Finds a red or blue mark by comparing two renders of a page, and gives null if there is none. `x`, `y`,
 * `width` and `height` are the centre and size of its box as shares of the page, `slope` is in degrees
 * above the horizontal, and `strength` is the usual change of tint.
 */
export function markInk(before, after, color = 'red') {
  const tintOf = ({ pixels, width }, x, y) =>
    pixels[(y * width + x) * 3 + CHANNELS[color]] - pixels[(y * width + x) * 3 + 1];
  const points = [];
  for (let y = 0; y < Math.min(before.height, after.height); y++) {
    for (let x = 0; x < Math.min(before.width, after.width); x++) {
      const change = tintOf(after, x, y) - tintOf(before, x, y);
      if (change > TINTED) points.push({ x, y, change });
    }
  }
  if (points.length === 0) return null;

  const sorted = (key) => points.map((point) => point[key]).sort((a, b) => a - b);
  const [xs, ys] = [sorted('x'), sorted('y')];
  const mean = (valueOf) => points.reduce((sum, point) => sum + valueOf(point), 0) / points.length;
  const [meanX, meanY] = [mean(({ x }) => x), mean(({ y }) => y)];
  const together = mean(({ x, y }) => (x - meanX) * (meanY - y));
  const apart = mean(({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2);
  return {
    x: (xs[0] + xs.at(-1) + 1) / 2 / after.width,
    y: (ys[0] + ys.at(-1) + 1) / 2 / after.height,
    width: (xs.at(-1) - xs[0] + 1) / after.width,
    height: (ys.at(-1) - ys[0] + 1) / after.height,
    slope: (Math.atan2(2 * together, apart) * 90) / Math.PI,
    strength: sorted('change')[points.length >> 1],
  };
}

/** How far a mark is from the middle, as a share of the page. Infinity if there is no mark. */
export const offCentre = (ink) => (ink ? Math.max(Math.abs(ink.x - 0.5), Math.abs(ink.y - 0.5)) : Infinity);
