import { pixelAt, tonesOf } from './tones';

const MIN_STEP = 1.5;
// A step of this size is half as convincing as the largest.
const FAIR_STEP = 3;
const MIN_WEIGHT = 0.18;
// The most that a thin line weighs. It is mostly print or grain, but on white a sheet shows only by its shadow.
const LINE_WEIGHT = 0.33;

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

/** The mean size of the steps a little way off from a place. */
function unrestBeside(sizes, width, height, x, y, towardsX, towardsY) {
  const near = sizes[pixelAt(width, height, x + 3 * towardsX, y + 3 * towardsY)];
  const middle = sizes[pixelAt(width, height, x + 4 * towardsX, y + 4 * towardsY)];
  return (near + middle + sizes[pixelAt(width, height, x + 6 * towardsX, y + 6 * towardsY)]) / 3;
}

/** The largest change in any part of the tone, from a little before a place to a little after it. */
function riseAcross({ values, width, height }, x, y, acrossX, acrossY) {
  const before = 3 * pixelAt(width, height, x - 3.5 * acrossX, y - 3.5 * acrossY);
  const after = 3 * pixelAt(width, height, x + 3.5 * acrossX, y + 3.5 * acrossY);
  let rise = 0;
  for (let part = 0; part < 3; part++) {
    const change = values[after + part] - values[before + part];
    if (Math.abs(change) > Math.abs(rise)) rise = change;
  }
  return rise;
}

/**
 * The crests of a picture's edges: `{ x, y, angle, weight }`, where the tone rises towards `angle`, from 0 to
 * 2π. A sheet has a margin, so an edge weighs up to 1 if one of its sides is calm, and little amid print.
 */
export function edgePoints(picture) {
  const { width, height } = picture;
  const tones = tonesOf(picture);
  const { sizes, cosines, sines } = stepsOf(tones);
  const points = [];
  for (let pixel = 0; pixel < sizes.length; pixel++) {
    const size = sizes[pixel];
    if (size < MIN_STEP) continue;
    const x = (pixel % width) + 0.5;
    const y = Math.floor(pixel / width) + 0.5;
    const cosine = cosines[pixel] / (Math.sqrt(cosines[pixel] ** 2 + sines[pixel] ** 2) + 1e-6);
    const acrossX = Math.sqrt((1 + cosine) / 2) * (sines[pixel] < 0 ? -1 : 1);
    const acrossY = Math.sqrt((1 - cosine) / 2);
    const next = pixelAt(width, height, x + acrossX, y + acrossY);
    if (size <= sizes[next] || size < sizes[2 * pixel - next]) continue;
    const unrest = Math.min(
      unrestBeside(sizes, width, height, x, y, acrossX, acrossY),
      unrestBeside(sizes, width, height, x, y, -acrossX, -acrossY),
    );
    const clarity = (size - unrest) / (size + unrest + FAIR_STEP);
    if (clarity < MIN_WEIGHT) continue;
    const rise = riseAcross(tones, x, y, acrossX, acrossY);
    const angle = Math.atan2(acrossY, acrossX) + (rise < 0 ? Math.PI : 0);
    points.push({ x, y, angle, weight: Math.min(clarity, LINE_WEIGHT + (rise / size) ** 2) });
  }
  return points;
}
