const MIN_STEP = 1.5;
// A step of this size is half as convincing as the largest.
const FAIR_STEP = 3;
const CALM_DISTANCES = [3, 4, 6];

/** For each pixel, the size of the step in tone across it, and twice the angle of that direction as a vector. */
function stepsOf({ values, width, height }) {
  const [sizes, cosines, sines] = [0, 0, 0].map(() => new Float32Array(width * height));
  const row = width * 3;
  for (let y = 1; y < height - 1; y++) {
    for (let pixel = y * width + 1; pixel < (y + 1) * width - 1; pixel++) {
      let xx = 0;
      let yy = 0;
      let xy = 0;
      for (let at = pixel * 3; at < pixel * 3 + 3; at++) {
        const falling = values[at + row + 3] - values[at - row - 3];
        const rising = values[at - row + 3] - values[at + row - 3];
        const across = falling + rising + 2 * (values[at + 3] - values[at - 3]);
        const down = falling - rising + 2 * (values[at + row] - values[at - row]);
        xx += across * across;
        yy += down * down;
        xy += across * down;
      }
      sizes[pixel] = Math.sqrt(xx + yy) / 4;
      cosines[pixel] = xx - yy;
      sines[pixel] = 2 * xy;
    }
  }
  return { sizes, cosines, sines };
}

/**
 * The crests of a picture's edges: `{ x, y, angle, weight }`, where `angle` is across the edge, from 0 to π.
 * A sheet has a margin, so an edge weighs up to 1 if one of its sides is calm, and little amid print or weave.
 */
export function edgePoints(tones) {
  const { width, height } = tones;
  const { sizes, cosines, sines } = stepsOf(tones);
  const sizeAt = (x, y) =>
    x < 0 || y < 0 || x >= width || y >= height ? 0 : sizes[(y | 0) * width + (x | 0)];
  function unrest(x, y, towardsX, towardsY) {
    let sum = 0;
    for (const distance of CALM_DISTANCES) sum += sizeAt(x + distance * towardsX, y + distance * towardsY);
    return sum / CALM_DISTANCES.length;
  }

  const points = [];
  for (let pixel = 0; pixel < sizes.length; pixel++) {
    const size = sizes[pixel];
    if (size < MIN_STEP) continue;
    const x = (pixel % width) + 0.5;
    const y = Math.floor(pixel / width) + 0.5;
    const cosine = cosines[pixel] / (Math.sqrt(cosines[pixel] ** 2 + sines[pixel] ** 2) + 1e-6);
    const acrossX = Math.sqrt((1 + cosine) / 2) * (sines[pixel] < 0 ? -1 : 1);
    const acrossY = Math.sqrt((1 - cosine) / 2);
    if (size <= sizeAt(x + acrossX, y + acrossY) || size < sizeAt(x - acrossX, y - acrossY)) continue;
    const calmest = Math.min(unrest(x, y, acrossX, acrossY), unrest(x, y, -acrossX, -acrossY));
    const weight = (size - calmest) / (size + calmest + FAIR_STEP);
    if (weight > 0.15) points.push({ x, y, angle: Math.atan2(acrossY, acrossX), weight });
  }
  return points;
}
