// Divides a picture, in a grid of cells, into surfaces such as a desk or a sheet, and finds the writing on each.
import { gridOf } from '../picture/grid';
import { borderCells, flood, patchesOf } from '../picture/walks';
import { BRIGHTNESS, difference, pixelAt, toneAt } from './tones';

export const CELL = 8;
const MIN_SURFACE_CELLS = 16;
// How far a surface's tone may change from cell to cell, and in all.
const MAX_STEP = 9;
const MAX_DRIFT = 45;
const MAX_BLEED = 22;
// Writing stands out from the texture of what it is written on.
const CALM_SHARE = 0.15;
const OVER_TEXTURE = 3;
const MIN_KNOTS = 0.5;
// A surface that is knotty all over may be dense print, most of all if it lies within the picture.
const MAX_TEXTURE = { within: 2.5, leavingFrame: 8 };
const MIN_INK = 10;
const MIN_WORD_CELLS = 3;
const MOST_SAMPLED = 1000;

/** Each cell's `lightest` and `darkest` pixel, its `mean` brightness, and its `knots` and `strokes`. */
export function cellsOf({ data, width, height }) {
  const [columns, rows] = [width, height].map((side) => Math.floor((side - 1) / CELL));
  const [mean, knots, strokes] = [0, 0, 0].map(() => new Float32Array(columns * rows));
  const [lightest, darkest] = [0, 0].map(() => new Int32Array(columns * rows));
  const row = width * 4;
  for (let cell = 0; cell < columns * rows; cell++) {
    // Green stands for brightness.
    const corner = (Math.floor(cell / columns) * row + (cell % columns) * 4) * CELL + 1;
    let most = corner;
    let least = corner;
    let total = 0;
    let xx = 0;
    let yy = 0;
    let xy = 0;
    for (let left = corner; left < corner + CELL * row; left += row) {
      for (let at = left; at < left + CELL * 4; at += 4) {
        const falling = BRIGHTNESS[data[at + row + 4]] - BRIGHTNESS[data[at]];
        const rising = BRIGHTNESS[data[at + 4]] - BRIGHTNESS[data[at + row]];
        xx += falling * falling;
        yy += rising * rising;
        xy += falling * rising;
        total += data[at];
        if (data[at] > data[most]) most = at;
        if (data[at] < data[least]) least = at;
      }
    }
    // Letters have strokes in every direction. Grain, cables and the edges of things have them in one.
    const lean = Math.sqrt(((xx - yy) / 2) ** 2 + xy * xy);
    knots[cell] = Math.sqrt(Math.max(0, (xx + yy) / 2 - lean)) / CELL;
    strokes[cell] = Math.sqrt((xx + yy) / 2 + lean) / CELL;
    mean[cell] = BRIGHTNESS[Math.round(total / CELL ** 2)];
    lightest[cell] = most - 1;
    darkest[cell] = least - 1;
  }
  return {
    columns,
    rows,
    mean,
    knots,
    strokes,
    lightest: Array.from(lightest, (at) => toneAt(data, at)),
    darkest: Array.from(darkest, (at) => toneAt(data, at)),
  };
}

export const middleOf = ({ columns }, cell) => [
  ((cell % columns) + 0.5) * CELL,
  (Math.floor(cell / columns) + 0.5) * CELL,
];

/** Of a large surface, an even sample is as good and far quicker. */
function quantile({ cells }, valueOf, share) {
  const stride = Math.ceil(cells.length / MOST_SAMPLED);
  const sample = new Float32Array(Math.ceil(cells.length / stride)).map((_, at) =>
    valueOf(cells[at * stride]),
  );
  return sample.sort()[Math.floor(sample.length * share)];
}

function divide(cells, grounds, isAllowed) {
  const owners = Array(grounds.length).fill(null);
  const surfaces = [];
  for (let seed = 0; seed < grounds.length; seed++) {
    if (owners[seed] || !isAllowed[seed]) continue;
    const surface = (owners[seed] = { marks: [] });
    surface.cells = flood(cells, [seed], (to, from) => {
      if (owners[to] || !isAllowed[to] || difference(grounds[to], grounds[from]) > MAX_STEP) return false;
      return difference(grounds[to], grounds[seed]) < MAX_DRIFT && (owners[to] = surface);
    });
    if (surface.cells.length >= MIN_SURFACE_CELLS) surfaces.push(surface);
  }
  // Ink bleeds into the ground between letters, which breaks it into scraps.
  for (const surface of surfaces) {
    const origins = new Map();
    flood(cells, surface.cells, (to, from) => {
      if (!(owners[to]?.cells.length < MIN_SURFACE_CELLS)) return false;
      origins.set(to, origins.get(from) ?? grounds[from]);
      return difference(grounds[to], origins.get(to)) < MAX_BLEED && (owners[to] = surface);
    });
  }
  return { owners, surfaces };
}

/**
 * The surfaces in the cells that `isAllowed` marks, as `{ cells, marks, brightness, hue, texture, cover,
 * leavesFrame, holds }`. `marks` are the cells with writing. `grounds` is `lightest` for dark writing and `darkest` for light.
 */
export function surfacesOf(cells, grounds, isAllowed) {
  const { columns, rows, knots, strokes, lightest, darkest } = cells;
  const { owners, surfaces } = divide(cells, grounds, isAllowed);
  const written = gridOf(cells);
  const onBorder = new Set(borderCells(cells).map((cell) => owners[cell]));
  for (const surface of surfaces) {
    const texture = OVER_TEXTURE * quantile(surface, (cell) => knots[cell], CALM_SHARE);
    const least =
      MIN_KNOTS + Math.min(texture, MAX_TEXTURE[onBorder.has(surface) ? 'leavingFrame' : 'within']);
    for (const cell of surface.cells) {
      const isInk = lightest[cell][0] - darkest[cell][0] > MIN_INK;
      written.values[cell] = isInk && knots[cell] > Math.max(least, strokes[cell] / 4);
    }
  }
  for (const word of patchesOf(written)) {
    if (word.length >= MIN_WORD_CELLS) for (const cell of word) owners[cell].marks.push(cell);
  }
  return surfaces.map((surface) => ({
    ...surface,
    brightness: quantile(surface, (cell) => grounds[cell][0], 0.5),
    hue: [0, ...[1, 2].map((part) => quantile(surface, (cell) => grounds[cell][part], 0.5))],
    texture: quantile(surface, (cell) => knots[cell], 0.5),
    cover: quantile(surface, (cell) => Math.abs(grounds[cell][0] - cells.mean[cell]), CALM_SHARE),
    leavesFrame: onBorder.has(surface),
    holds: ([x, y]) => owners[pixelAt(columns, rows, x / CELL, y / CELL)] === surface,
  }));
}
