import { gridOf, stretchedRows } from './grid';
import { eachGap } from './walks';

// Short gaps first, since a long one is likelier to have a shadow's two edges inside it.
const LEVEL_GAP_CELLS = [16, 48, 96];
const LEVEL = 0.1;
const SMOOTHING_ROUNDS = 4;

function halved({ values, columns, rows }, known) {
  const shape = { columns: Math.ceil(columns / 2), rows: Math.ceil(rows / 2) };
  const [half, counts] = [gridOf(shape), gridOf(shape)];
  for (let row = 0, cell = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++, cell++) {
      if (!known.values[cell]) continue;
      const at = (row >> 1) * shape.columns + (column >> 1);
      half.values[at] += (values[cell] - half.values[at]) / ++counts.values[at];
    }
  }
  return [half, counts];
}

function smooth({ values, columns }, cells) {
  for (const cell of cells) {
    const column = cell % columns;
    const left = values[column > 0 ? cell - 1 : cell];
    const right = values[column < columns - 1 ? cell + 1 : cell];
    const above = values[cell >= columns ? cell - columns : cell];
    const below = values[cell + columns < values.length ? cell + columns : cell];
    values[cell] = (left + right + above + below) / 4;
  }
}

function fillSmoothly(grid, known) {
  const { values, columns, rows } = grid;
  if (values.length === 1 || !known.values.includes(0)) return grid;
  const roughRow = stretchedRows(fillSmoothly(...halved(grid, known)), { width: columns, height: rows });
  const filled = gridOf(grid, values.slice());
  const gaps = [];
  for (let row = 0, cell = 0; row < rows; row++) {
    const rough = roughRow(row);
    for (let column = 0; column < columns; column++, cell++) {
      if (known.values[cell]) continue;
      filled.values[cell] = rough[column];
      gaps.push(cell);
    }
  }
  for (let round = 0; round < SMOOTHING_ROUNDS; round++) smooth(filled, gaps);
  return filled;
}

/**
 * A grid that keeps the cells where `known` is not zero, and runs smoothly between them. A gap whose ends
 * are level is crossed in a straight line, which carries the edge of a shadow over a band of print.
 */
export function fillGaps(grid, known) {
  const [values, reached] = [grid.values.slice(), gridOf(known, known.values.slice())];
  const cross = (before, after, step) => {
    const rise = values[after] - values[before];
    if (Math.abs(rise) > LEVEL * values[before]) return;
    for (let cell = before + step; cell < after; cell += step) {
      values[cell] = values[before] + (rise * (cell - before)) / (after - before);
      reached.values[cell] = 1;
    }
  };
  for (const longest of LEVEL_GAP_CELLS) eachGap(reached, longest, cross);
  return fillSmoothly(gridOf(grid, values), reached);
}
