// Tells paper, however it is lit, from what is printed on it. A deep shadow is as dark as a black panel, so
// shade cannot decide. But a shadow keeps the paper's hue, comes in from outside the page, and has only
// darker things written in it.
import { followShade, isDarker, maskOf } from './areas';
import { gridOf } from './grid';
import { borderCells, eachGap, flood } from './walks';

// Shares of the picture.
const SMALLEST_SHEET = 0.02;
const SMALLEST_SHADOW = 0.002;
// How many cells of bare area a mark of ink outweighs, which puts a receipt before the desk under it.
const MARK_WEIGHT = 10;
// A shadow is lit by other light than the rest, so the deeper it is, the further its hue may stray.
const HUE_TOLERANCE = { even: 0.1, perDepth: 0.22 };
// Text is printed on tints lighter than this share of the paper.
const DARKEST_TINT = 0.4;
// With nothing written in it, a darker area is black print or a desk.
const DEEPEST_BLANK_SHADOW = 0.15;
const WIDEST_SHADOW_EDGE_CELLS = 24;

// Marks a cell. With fewer, a smooth part of a picture is as likely a sky or a wall.
const isCloselyWritten = ({ cells, darkMarks }) => darkMarks / cells.length > 0.03;

function likeliestSheet(areas) {
  const score = ({ cells, darkMarks, color }) =>
    (cells.length + MARK_WEIGHT * darkMarks) * Math.min(...color) ** 2;
  return areas.reduce((best, area) => (score(area) > score(best) ? area : best), areas[0]);
}

function hasHueOf(sheet, { color }) {
  const depths = color.map((shade, channel) => Math.log((sheet.color[channel] + 1) / (shade + 1)));
  const [least, most] = [Math.min(...depths), Math.max(...depths)];
  return most - least < HUE_TOLERANCE.even + HUE_TOLERANCE.perDepth * Math.max(least, -most, 0);
}

/** The cells of these areas, and the slopes that lead from one to another without a dip. */
function withShadowEdges(areas, grounds) {
  const paper = followShade(maskOf(grounds[0], areas), grounds);
  const bridge = (before, after, step) => {
    for (const { values } of grounds) {
      const lower = Math.min(values[before], values[after]);
      for (let cell = before + step; cell < after; cell += step) if (isDarker(values[cell], lower)) return;
    }
    for (let cell = before + step; cell < after; cell += step) paper.values[cell] = 1;
  };
  // The second round reaches the corners that the first has cut off.
  for (let round = 0; round < 2; round++) eachGap(paper, WIDEST_SHADOW_EDGE_CELLS, bridge);
  return paper;
}

/** Gives a test of whether an area lies in a hole of `paper`. */
function enclosedBy(paper) {
  const open = paper.values.slice();
  const reach = (cell) => open[cell]++ === 0;
  flood(paper, borderCells(paper).filter(reach), reach);
  return ({ cells }) => cells.filter((cell) => open[cell]).length < cells.length / 2;
}

/** A grid with 1 in each cell whose ground is paper. A picture of something else may have none. */
export function findPaper(areas, grounds) {
  const covers = (share) => (area) => area.cells.length >= share * grounds[0].values.length;
  const candidates = areas.filter((area) => !area.hasLightText).filter(covers(SMALLEST_SHADOW));
  const sheet = likeliestSheet(candidates.filter(covers(SMALLEST_SHEET)));
  if (!sheet) return gridOf(grounds[0]);

  const alike = candidates.filter((area) => hasHueOf(sheet, area));
  const isOnSheet = enclosedBy(withShadowEdges([sheet], grounds));
  const written = alike
    .filter(covers(SMALLEST_SHEET))
    .filter((area) => area.hasDarkText && (!isOnSheet(area) || area.shade < DARKEST_TINT * sheet.shade));
  const isOnPage = enclosedBy(withShadowEdges([sheet, ...written], grounds));
  const margins = alike.filter((area) => !isOnPage(area) && area.shade > DEEPEST_BLANK_SHADOW * sheet.shade);
  const paper = withShadowEdges([sheet, ...written, ...margins], grounds);
  const fillsPicture = paper.values.reduce((total, value) => total + value) > paper.values.length / 2;
  return fillsPicture || [sheet, ...written].some(isCloselyWritten) ? paper : gridOf(paper);
}
