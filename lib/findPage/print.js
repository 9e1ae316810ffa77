// Where a picture shows writing, in a grid of small cells.
import { flood, patchesOf } from '../picture/walks';
import { difference } from './tones';

const CELL = 4;
// Steps in tone from pixel to pixel: the most on bare ground, and the least in a letter's weakest direction.
const MAX_BARE = 3;
const MIN_LETTER = 3;
const GROUND_REACH = 7;
const SAME_GROUND = 8;
const MIN_WORD_CELLS = 6;

function measureCells({ values, width, height }) {
  const [columns, rows] = [width, height].map((side) => Math.floor((side - 1) / CELL));
  const [isBare, isKnotty] = [0, 0].map(() => new Uint8Array(columns * rows));
  const means = [];
  for (let cell = 0; cell < columns * rows; cell++) {
    const corner = (Math.floor(cell / columns) * width + (cell % columns)) * CELL;
    const mean = [0, 0, 0];
    let xx = 0;
    let yy = 0;
    let xy = 0;
    for (let pixel = 0; pixel < CELL * CELL; pixel++) {
      const at = (corner + Math.floor(pixel / CELL) * width + (pixel % CELL)) * 3;
      const falling = values[at + width * 3 + 3] - values[at];
      const rising = values[at + 3] - values[at + width * 3];
      xx += falling * falling;
      yy += rising * rising;
      xy += falling * rising;
      for (let part = 0; part < 3; part++) mean[part] += values[at + part] / (CELL * CELL);
    }
    // Letters have strokes in every direction. Grain, cables and the edges of things have one.
    const weakest = (xx + yy) / 2 - Math.sqrt(((xx - yy) / 2) ** 2 + xy * xy);
    isKnotty[cell] = weakest > (MIN_LETTER * CELL) ** 2 && weakest > 0.08 * (xx + yy);
    isBare[cell] = (xx + yy) / 2 < (MAX_BARE * CELL) ** 2;
    means.push(mean);
  }
  return { columns, rows, means, isBare, isKnotty };
}

/** A bare cell of the ground that lies on two opposite sides of `cell`, or -1. */
function groundAround({ columns, means, isBare }, cell) {
  function nextBare(step) {
    for (let far = 1; far <= GROUND_REACH; far++) if (isBare[cell + far * step]) return cell + far * step;
    return -1;
  }
  for (const step of [columns, 1]) {
    const [before, after] = [nextBare(-step), nextBare(step)];
    if (before >= 0 && after >= 0 && difference(means[before], means[after]) < SAME_GROUND) return before;
  }
  return -1;
}

/**
 * `marks` are the cells that look like writing: `{ point, ground, tone }`, with a cell and the tone of what
 * it is written on. `surfaceOf(mark, allows)` gives the cells of all of that ground, at the points allowed.
 */
export function printOf(tones) {
  const cells = measureCells(tones);
  const { columns, rows, means } = cells;
  const pointOf = (cell) => [((cell % columns) + 0.5) * CELL, (Math.floor(cell / columns) + 0.5) * CELL];
  const marks = patchesOf({ columns, rows, values: cells.isKnotty })
    .filter((patch) => patch.length >= MIN_WORD_CELLS)
    .flat()
    .flatMap((cell) => {
      const ground = groundAround(cells, cell);
      return ground < 0
        ? []
        : { point: pointOf(cell), ground, tone: means[ground], isDark: means[cell][0] < means[ground][0] };
    });

  function surfaceOf({ ground, tone }, allows) {
    const seen = new Uint8Array(means.length);
    const enter = (cell) =>
      !seen[cell]++ && difference(means[cell], tone) < 2 * SAME_GROUND && allows(pointOf(cell));
    const surface = flood(cells, [ground], enter);
    const isOnBorder = (cell) => cell < columns || cell >= means.length - columns || (cell + 1) % columns < 2;
    return {
      cells: new Set(surface),
      area: surface.length * CELL * CELL,
      leavesFrame: surface.some(isOnBorder),
    };
  }
  return { marks, surfaceOf };
}
