// Decides, for each cell of a page, how dark a pixel must be to count as ink. A grid is
// `{ values, columns, rows }`, with a shade a cell.

// A cell is about a millimetre of an A4 page, and the widest stroke seven. Radii are in cells.
const SMALL_CELLS = { side: 8, strokeRadius: 3 };
const LARGE_CELLS = { side: 16, strokeRadius: 2 };
const MAX_PIXELS_FOR_SMALL_CELLS = 6e6;
const INK_RADIUS = 1;
const CELLS_ACROSS_A_BLOCK = 16;
const SURROUNDINGS_RADIUS_IN_BLOCKS = 4;
const SAMPLES = 8;

// Faint pencil is this much darker than its paper; grain and most show-through are not.
const FAINTEST_INK = 0.13;
const SENSOR_NOISE = 9;
// Beside stronger ink the cut moves towards that ink, which keeps small letters open and drops the specks
// between them. Any further, and thin strokes break.
const TOWARDS_INK = 0.48;
// A wide area this dark beside the paper around it is print. Shadows are lighter.
const SOLID_INK = 0.22;

const LIGHTEST = 0;
const DARKEST = 0xff;

const gridOf = (columns, rows) => ({ values: new Uint8Array(columns * rows), columns, rows });

/**
 * Each cell's `average` shade and that of its `ink`, from samples that share no row or column, so that a thin
 * line is seen. Ink is taken halfway from the darkest sample to the average: thin strokes then get a lighter
 * cut than bold or blurred ones, which would otherwise run together.
 */
function sampleCells({ shades, width, height, stride }, side) {
  const [cellWidth, cellHeight] = [Math.min(side, width), Math.min(side, height)];
  const offsets = Int32Array.from({ length: SAMPLES }, (_, sample) => {
    const [across, down] = [((sample * 3) % SAMPLES) / SAMPLES, sample / SAMPLES];
    return Math.floor(down * cellHeight) * stride + Math.floor(across * cellWidth);
  });
  const [columns, rows] = [Math.ceil(width / side), Math.ceil(height / side)];
  const [average, ink] = [gridOf(columns, rows), gridOf(columns, rows)];
  const lastLeft = width - cellWidth;
  for (let row = 0, cell = 0; row < rows; row++) {
    const top = Math.min(row * side, height - cellHeight) * stride;
    for (let left = 0; left < width; left += side, cell++) {
      const corner = top + (left < lastLeft ? left : lastLeft);
      let total = 0;
      let least = 0xff;
      for (let sample = 0; sample < SAMPLES; sample++) {
        const shade = shades[corner + offsets[sample]];
        total += shade;
        if (shade < least) least = shade;
      }
      average.values[cell] = total / SAMPLES;
      ink.values[cell] = (least + total / SAMPLES) / 2;
    }
  }
  return { average, ink };
}

/** Each value against the two that are `step` away in its own stretch of `length` values. */
function spreadAlong(values, length, step, flip) {
  const result = new Uint8Array(values.length);
  for (let start = 0; start < values.length; start += length) {
    const [hasOneBefore, hasNoneAfter] = [start + step, start + length - step];
    for (let at = start, end = start + length; at < end; at++) {
      const here = values[at] ^ flip;
      const before = at < hasOneBefore ? here : values[at - step] ^ flip;
      const after = at < hasNoneAfter ? values[at + step] ^ flip : here;
      const other = before > after ? before : after;
      result[at] = (other > here ? other : here) ^ flip;
    }
  }
  return result;
}

/** Spreads the LIGHTEST or DARKEST value over a radius. */
function spread({ values, columns, rows }, which, radius) {
  let result = values;
  for (let reach = 0; reach < radius;) {
    const step = Math.min(reach + 1, radius - reach);
    result = spreadAlong(spreadAlong(result, columns, step, which), values.length, step * columns, which);
    reach += step;
  }
  return { values: result, columns, rows };
}

/** The average of each block of cells, taken from every fourth. */
function blocksOf({ values, columns, rows }) {
  const blocks = gridOf(Math.ceil(columns / CELLS_ACROSS_A_BLOCK), Math.ceil(rows / CELLS_ACROSS_A_BLOCK));
  for (let top = 0, block = 0; top < rows; top += CELLS_ACROSS_A_BLOCK) {
    for (let left = 0; left < columns; left += CELLS_ACROSS_A_BLOCK) {
      const right = Math.min(columns, left + CELLS_ACROSS_A_BLOCK);
      const bottom = Math.min(rows, top + CELLS_ACROSS_A_BLOCK);
      let total = 0;
      let count = 0;
      for (let row = top; row < bottom; row += 4) {
        for (let column = left; column < right; column += 4, count++) total += values[row * columns + column];
      }
      blocks.values[block++] = total / count;
    }
  }
  return blocks;
}

/** A grid of the shade below which a grey picture is ink, with the `side` of a cell in pixels. */
export function thresholdMap(gray) {
  const { side, strokeRadius } =
    gray.width * gray.height > MAX_PIXELS_FOR_SMALL_CELLS ? LARGE_CELLS : SMALL_CELLS;
  const { average, ink } = sampleCells(gray, side);
  // Lightening wipes out the strokes; darkening again puts the edge of a hard shadow back in its place.
  const papers = spread(spread(average, LIGHTEST, strokeRadius), DARKEST, strokeRadius);
  const inks = spread(ink, DARKEST, INK_RADIUS).values;
  const surroundings = spread(blocksOf(papers), LIGHTEST, SURROUNDINGS_RADIUS_IN_BLOCKS);
  const { columns, rows } = papers;
  const { values } = gridOf(columns, rows);
  const { max, floor } = Math;
  for (let row = 0, cell = 0; row < rows; row++) {
    const blockRow = floor(row / CELLS_ACROSS_A_BLOCK) * surroundings.columns;
    for (let column = 0; column < columns; column++, cell++) {
      const paper = papers.values[cell];
      const margin = max(FAINTEST_INK * paper, SENSOR_NOISE, TOWARDS_INK * (paper - inks[cell]));
      const around = surroundings.values[blockRow + floor(column / CELLS_ACROSS_A_BLOCK)];
      values[cell] = max(paper - margin, SOLID_INK * around, SENSOR_NOISE);
    }
  }
  return { values, columns, rows, side };
}
