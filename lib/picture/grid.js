// A grid is `{ values, columns, rows }`: a number for each cell of a picture.

// The count is fixed, so that a page gives the same grid at any resolution. On A4 a cell is 0.8 mm wide.
const CELLS = 90_000;
const MIN_CELL_PIXELS = 1.5;
const SAMPLES_ACROSS_A_CELL = 4;

export const gridOf = ({ columns, rows }, values = new Float32Array(columns * rows)) => ({
  values,
  columns,
  rows,
});

/** A grid of the same shape, with `valueAt(cell)` in each cell. */
export function gridFrom(shape, valueAt) {
  const grid = gridOf(shape);
  for (let cell = 0; cell < grid.values.length; cell++) grid.values[cell] = valueAt(cell);
  return grid;
}

function shapeFor({ width, height }) {
  const side = Math.max(MIN_CELL_PIXELS, Math.sqrt((width * height) / CELLS));
  return { columns: Math.ceil(width / side), rows: Math.ceil(height / side) };
}

/** The pixel at which each of `cells` starts, and the end of the last. */
export const cellStarts = (cells, pixels) =>
  Int32Array.from({ length: cells + 1 }, (_, cell) => Math.round((cell * pixels) / cells));

/** Grids of the `average`, the `darkest` and the `lightest` shade in each cell, for one channel. */
export function measureCells({ data, width, height, channels }, channel = 0) {
  const shape = shapeFor({ width, height });
  const [average, darkest, lightest] = [gridOf(shape), gridOf(shape), gridOf(shape)];
  const [lefts, tops] = [cellStarts(shape.columns, width), cellStarts(shape.rows, height)];
  const skip = Math.max(1, Math.floor((width / shape.columns + 1) / SAMPLES_ACROSS_A_CELL));
  for (let row = 0, cell = 0; row < shape.rows; row++) {
    for (let column = 0; column < shape.columns; column++, cell++) {
      let total = 0;
      let count = 0;
      let least = 255;
      let most = 0;
      for (let y = tops[row]; y < tops[row + 1]; y += skip) {
        for (let x = lefts[column], right = lefts[column + 1]; x < right; x += skip, count++) {
          const shade = data[(y * width + x) * channels + channel];
          total += shade;
          // The lesser and the greater, without a branch.
          least += (shade - least) & ((shade - least) >> 31);
          most -= (most - shade) & ((most - shade) >> 31);
        }
      }
      average.values[cell] = total / count;
      darkest.values[cell] = least;
      lightest.values[cell] = most;
    }
  }
  return { average, darkest, lightest };
}

/**
 * Each value against the two that are `step` away in its own stretch of `length` values: the highest for a
 * `sign` of 1, the lowest for -1. By arithmetic, since a processor cannot predict comparisons of noise.
 */
function spreadAlong(from, to, length, step, sign) {
  for (let start = 0; start < from.length; start += length) {
    for (let at = start, end = start + length; at < end; at++) {
      const before = from[at - step < start ? at : at - step];
      const after = from[at + step < end ? at + step : at];
      const other = (before + after + sign * Math.abs(before - after)) / 2;
      to[at] = (other + from[at] + sign * Math.abs(other - from[at])) / 2;
    }
  }
}

function spread(grid, radius, sign) {
  const [values, between] = [grid.values.slice(), new Float32Array(grid.values.length)];
  for (let reach = 0, step = 1; reach < radius; reach += step) {
    step = Math.min(reach + 1, radius - reach);
    spreadAlong(values, between, grid.columns, step, sign);
    spreadAlong(between, values, values.length, step * grid.columns, sign);
  }
  return gridOf(grid, values);
}

export const highestWithin = (grid, radius) => spread(grid, radius, 1);

export const lowestWithin = (grid, radius) => spread(grid, radius, -1);

/** Wipes out dark strokes up to twice `radius` wide. The edges of wider things stay where they are. */
export const withoutStrokes = (grid, radius) => lowestWithin(highestWithin(grid, radius), radius);

/** Stretches a grid smoothly over a picture. Gives a function from y to that row, in an array it reuses. */
export function stretchedRows({ values, columns, rows }, { width, height }) {
  const centres = Int32Array.from({ length: columns }, (_, column) => ((column + 0.5) * width) / columns);
  const pixels = new Float32Array(width);
  return (y) => {
    const place = Math.max(0, ((y + 0.5) * rows) / height - 0.5);
    const row = Math.floor(place);
    const [above, below] = [row * columns, Math.min(row + 1, rows - 1) * columns];
    return blendRows(values.subarray(above), values.subarray(below), place - row, centres, pixels);
  };
}

function blendRows(upper, lower, share, centres, pixels) {
  let x = 0;
  let value = upper[0] + (lower[0] - upper[0]) * share;
  for (let column = 0; column < centres.length; column++) {
    const end = centres[column] + 1;
    const slope = (upper[column] + (lower[column] - upper[column]) * share - value) / (end - x);
    while (x < end) pixels[x++] = value += slope;
  }
  return pixels.fill(value, x);
}
