// Divides a picture into areas that have no sharp edge inside: lit paper, paper in a hard shadow, a colour
// band, the sky of a photograph.
import { gridFrom, gridOf, highestWithin, withoutStrokes } from './grid';
import { eachGap, flood, patchesOf } from './walks';

// Light changes gradually, so it bends less from one cell to the next than the edge of a pale tint does.
const SHARP_BEND = 0.035;
const CELL_NOISE = 1.5;
const MIN_AREA_CELLS = 12;

const SAME_SHADE = 0.03;
const MARK_CONTRAST = 0.13;
export const LIGHT_TEXT_CONTRAST = 50;
const WIDEST_MARK_CELLS = 6;
// How many marks make text: more in a large area, which has more stray ones, but a word is always enough.
const TEXT_MARKS = { least: 4, aCell: 0.002, most: 20 };

export const isDarker = (shade, other, share = SAME_SHADE) => shade < other * (1 - share) - CELL_NOISE;

/** Marks the cells where `grid`, seen `reach` cells each way, bends sharply for a `ground` of that shade. */
function markBends(edges, { values, columns, rows }, reach, ground) {
  for (let row = 0, cell = 0; row < rows; row++) {
    const down = Math.min(reach, row, rows - 1 - row) * columns;
    for (let column = 0; column < columns; column++, cell++) {
      const across = Math.min(reach, column, columns - 1 - column);
      const bend = Math.max(
        Math.abs(values[cell - across] + values[cell + across] - 2 * values[cell]),
        Math.abs(values[cell - down] + values[cell + down] - 2 * values[cell]),
      );
      if (bend > SHARP_BEND * ground.values[cell] + CELL_NOISE) edges.values[cell] = 1;
    }
  }
}

function sharpEdges(ground, grounds) {
  const edges = gridOf(ground);
  markBends(edges, ground, 1, ground);
  // Light hardly changes the hue, so there a softer edge counts too.
  for (const { values } of grounds) {
    const hue = gridFrom(ground, (cell) => values[cell] - ground.values[cell]);
    markBends(edges, hue, 3, ground);
  }
  return highestWithin(edges, 1);
}

/** Widens what `owners` marks for as far as its shade goes on unchanged in all of `grids`. */
export function followShade(owners, grids) {
  const origins = new Int32Array(owners.values.length);
  const seeds = [];
  for (let cell = 0; cell < origins.length; cell++)
    if (owners.values[cell]) seeds.push((origins[cell] = cell));
  const differs = (one, other) => isDarker(one, other) || isDarker(other, one);
  flood(owners, seeds, (to, from) => {
    if (owners.values[to]) return false;
    for (const { values } of grids) if (differs(values[to], values[origins[from]])) return false;
    owners.values[to] = owners.values[from];
    origins[to] = origins[from];
    return true;
  });
  return owners;
}

/** Numbers, from 1, the cells in which each area shows bare, between letters too. */
function bareCells(groups, average, ground) {
  const owners = gridOf(average);
  groups.forEach((cells, index) => {
    for (const cell of cells) {
      if (!isDarker(average.values[cell], ground.values[cell])) owners.values[cell] = index + 1;
    }
  });
  return followShade(owners, [average]);
}

/** For each area, how many short runs of `darker` and of `lighter` cells interrupt it. */
function countMarks(groups, average, ground) {
  const owners = bareCells(groups, average, ground);
  const marks = groups.map(() => ({ darker: 0, lighter: 0 }));
  eachGap(owners, WIDEST_MARK_CELLS, (before, after, step) => {
    if (owners.values[before] !== owners.values[after]) return;
    const bare = (average.values[before] + average.values[after]) / 2;
    let farthest = bare;
    for (let cell = before + step; cell < after; cell += step) {
      if (Math.abs(average.values[cell] - bare) > Math.abs(farthest - bare)) farthest = average.values[cell];
    }
    const count = marks[owners.values[before] - 1];
    if (isDarker(farthest, bare, MARK_CONTRAST)) count.darker++;
    if (isDarker(bare, farthest, MARK_CONTRAST)) count.lighter++;
  });
  return marks;
}

const meanOver = (cells, { values }) => cells.reduce((total, cell) => total + values[cell], 0) / cells.length;

/**
 * Takes each cell's `average` and `lightest` grey, and with strokes wiped out its grey `ground` and the
 * `grounds` of its channels. Gives areas of `{ cells, shade, color, darkMarks, hasDarkText, hasLightText }`.
 */
export function findAreas({ average, lightest, ground, grounds }) {
  const highlights = withoutStrokes(lightest, 1);
  const groups = patchesOf(sharpEdges(ground, grounds), 0).filter((cells) => cells.length >= MIN_AREA_CELLS);
  return countMarks(groups, average, ground).map(({ darker, lighter }, index) => {
    const cells = groups[index];
    const enough = Math.min(TEXT_MARKS.most, Math.max(TEXT_MARKS.least, TEXT_MARKS.aCell * cells.length));
    const shade = meanOver(cells, ground);
    // Small white print blurs into an area of its own, whose pixels are far lighter than its cells.
    const hasLightText =
      (lighter >= enough && lighter > darker) || meanOver(cells, highlights) > shade + LIGHT_TEXT_CONTRAST;
    return {
      cells,
      shade,
      color: grounds.map((channel) => meanOver(cells, channel)),
      darkMarks: darker,
      hasDarkText: darker >= enough && !hasLightText,
      hasLightText,
    };
  });
}

/** A grid with 1 in the cells of these areas. */
export function maskOf(shape, areas) {
  const mask = gridOf(shape);
  for (const { cells } of areas) for (const cell of cells) mask.values[cell] = 1;
  return mask;
}
