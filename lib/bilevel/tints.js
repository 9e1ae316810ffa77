// A stroke of highlighter or a shaded row of a table is narrow enough to pass for pale ink. What gives it
// away is the darker text on it.
import { gridFrom, gridOf, lowestWithin, withoutStrokes } from '../picture/grid';
import { eachGap, patchesOf } from '../picture/walks';

const TINT = { lightest: 235, darkest: 115 };
const TEXT_CONTRAST = 70;
const MIN_SHARE_WITH_TEXT = 0.04;
const WIDEST_LETTER_CELLS = 6;

/** From the cells of an evenly lit picture, a grid of the shade behind the text: a tint, or else 255. */
export function tintsOf({ average, darkest, lightest }, noise, solid) {
  const withoutNoise = (cell) =>
    lightest.values[cell] === 255
      ? 255
      : Math.max(average.values[cell], lightest.values[cell] - noise.values[cell]);
  const behind = withoutStrokes(gridFrom(lightest, withoutNoise), 1).values;
  const tinted = gridFrom(
    lightest,
    (cell) => !solid.values[cell] && behind[cell] < TINT.lightest && behind[cell] > TINT.darkest,
  );
  const inner = lowestWithin(tinted, 1).values;
  const lightText = gridOf(tinted).values;
  eachGap(tinted, WIDEST_LETTER_CELLS, (before) => lightText[before]++);
  const hasDarkText = (cell) => inner[cell] && behind[cell] - darkest.values[cell] > TEXT_CONTRAST;

  const tints = gridFrom(tinted, () => 255);
  for (const cells of patchesOf(tinted)) {
    const votes = cells.reduce((total, cell) => total + (hasDarkText(cell) ? 1 : 0) - lightText[cell], 0);
    if (votes > MIN_SHARE_WITH_TEXT * cells.length)
      for (const cell of cells) tints.values[cell] = behind[cell];
  }
  return lowestWithin(tints, 2);
}
