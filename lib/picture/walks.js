// Ways to walk the cells of a grid.

/**
 * Spreads from the cells in `queue` to each neighbour for which `enter(to, from)` is true. `enter` must
 * mark the cell, so as to refuse it next time. The queue ends up holding every cell reached.
 */
export function flood({ columns, rows }, queue, enter) {
  const lastRow = (rows - 1) * columns;
  for (let next = 0; next < queue.length; next++) {
    const from = queue[next];
    const column = from % columns;
    if (column > 0 && enter(from - 1, from)) queue.push(from - 1);
    if (column < columns - 1 && enter(from + 1, from)) queue.push(from + 1);
    if (from >= columns && enter(from - columns, from)) queue.push(from - columns);
    if (from < lastRow && enter(from + columns, from)) queue.push(from + columns);
  }
  return queue;
}

/** The groups of cells that touch and hold `value`. */
export function patchesOf(grid, value = 1) {
  const taken = new Uint8Array(grid.values.length);
  const take = (cell) => grid.values[cell] === value && taken[cell]++ === 0;
  const patches = [];
  for (let cell = 0; cell < taken.length; cell++) if (take(cell)) patches.push(flood(grid, [cell], take));
  return patches;
}

/**
 * Calls `visit(before, after, step)` for each run of up to `longest` zeros in a row or a column, with the
 * cells on both sides of it.
 */
export function eachGap({ values, columns, rows }, longest, visit) {
  function walk(start, count, step) {
    let before = -1;
    for (let cell = start, end = start + count * step; cell < end; cell += step) {
      if (values[cell] === 0) continue;
      const distance = cell - before;
      if (before >= 0 && distance > step && distance <= (longest + 1) * step) visit(before, cell, step);
      before = cell;
    }
  }
  for (let row = 0; row < rows; row++) walk(row * columns, columns, 1);
  for (let column = 0; column < columns; column++) walk(column, rows, columns);
}

/** The cells along the four sides. */
export function borderCells({ columns, rows }) {
  const cells = [];
  for (let column = 0; column < columns; column++) cells.push(column, (rows - 1) * columns + column);
  for (let row = 0; row < rows; row++) cells.push(row * columns, (row + 1) * columns - 1);
  return cells;
}
