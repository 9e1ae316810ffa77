import { engrave } from './engrave';
import { remembered } from './remembered';
import { hasEmoji } from './scripts';

// Room around the baseline for stacked vowel signs, deep tails and overhangs.
const MARGIN = { side: 0.25, above: 1.4, below: 0.7 };
const HALF_COVERED = 0.5;

/** A run of text as the platform draws it, in one-bit rows, with their place on the line in ems. */
export function maskOf(platformFont, run, pixelsPerEm) {
  const x = Math.ceil(MARGIN.side * pixelsPerEm);
  const baseline = Math.ceil(MARGIN.above * pixelsPerEm);
  const width = Math.ceil(run.width * pixelsPerEm) + 2 * x;
  const height = baseline + Math.ceil(MARGIN.below * pixelsPerEm);
  const draw = (thresholds) =>
    platformFont.draw(run.text, { size: pixelsPerEm, x, baseline, width, height }, thresholds);
  const bitmap = hasEmoji(run.text) ? engrave(draw, pixelsPerEm) : draw([HALF_COVERED])[0];
  return { bitmap, pixelsPerEm, left: run.x - x / pixelsPerEm, top: baseline / pixelsPerEm };
}

const UNASSIGNED = ['\u0378', '\u{50000}'];
const HAS_NO_SHAPE = /[\s\p{Default_Ignorable_Code_Point}]/u;
const SAMPLE = { size: 32, x: 8, baseline: 40, width: 56, height: 56 };

/**
 * Gives a test for whether the platform lacks a character. Neither Skia nor a canvas tells, but both then
 * draw the same box as for a code point that Unicode has not assigned.
 */
export function createGlyphTest(platformFont) {
  const shapeOf = remembered((text) => platformFont.draw(text, SAMPLE, [HALF_COVERED])[0].bits.join());
  return (character) =>
    !HAS_NO_SHAPE.test(character) && UNASSIGNED.some((none) => shapeOf(none) === shapeOf(character));
}
