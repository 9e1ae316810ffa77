import { clamp } from '../numbers';

const POINTS_PER_INCH = 72;
const A4 = { short: 595.28, long: 841.89 };
const LETTER = { short: 612, long: 792 };
const SHAPE_TOLERANCE = 0.02;
const MIN_SHORT_SIDE = (80 / 25.4) * POINTS_PER_INCH;
// Longer than any sheet of paper.
const STRIP_SHAPE = 2;
// Acrobat refuses a longer page.
const MAX_LONG_SIDE = 14400;

const sidesOf = ({ width, height }) => ({ short: Math.min(width, height), long: Math.max(width, height) });
const shapeOf = ({ short, long }) => long / short;

/** The long side over the short one of the usual sheets. */
export const PAPER_SHAPES = [A4, LETTER].map(shapeOf);

function sidesForShape(shape) {
  const paper = [A4, LETTER].find((sides) => Math.abs(shape / shapeOf(sides) - 1) <= SHAPE_TOLERANCE);
  if (paper) return paper;
  const insideA4 = Math.min(A4.short, A4.long / shape);
  const short = clamp(insideA4, MIN_SHORT_SIDE, MAX_LONG_SIDE / shape);
  return { short, long: short * shape };
}

/** The size in points of the page that shows an image of this many pixels, lying as `turned` does. */
export function pageSize(image, turned = image) {
  const { short, long } = sidesForShape(shapeOf(sidesOf(image)));
  return turned.width > turned.height ? { width: long, height: short } : { width: short, height: long };
}

/** The factor that brings an image to `dpi` on a page, whichever way either is turned. */
export function scaleForDpi(image, dpi, page = pageSize(image)) {
  const pixels = sidesOf(image);
  const points = sidesOf(page);
  return (dpi / POINTS_PER_INCH) * Math.min(points.short / pixels.short, points.long / pixels.long);
}

/**
 * How many times narrower a page may be than what it shows. A long strip is given the width of a receipt,
 * though it may be a screenshot, or several sheets in one picture.
 */
export function narrownessOf(page) {
  const sides = sidesOf(page);
  return shapeOf(sides) > STRIP_SHAPE ? Math.max(1, A4.short / sides.short) : 1;
}
