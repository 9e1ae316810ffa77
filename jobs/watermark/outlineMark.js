import { svgPathOf } from '../../lib/pdfText/outline';
import { setMarkText, throwIfUndrawable } from '../../lib/watermark/markText';
import { loadTypeface } from '../pdfText';

const PREVIEW_PIXELS = 700;

// SVG paths are written to two decimal places, which is too coarse in ems.
export const OUTLINE_UNITS_PER_EM = 1000;

/** The very shapes that Apply would draw, as `{ path, ink }`. Rejects text that it would refuse. */
export async function outlineMark(text) {
  const typeface = await loadTypeface('bold');
  await throwIfUndrawable(typeface, text);
  const { line, ink } = await setMarkText(typeface, text, PREVIEW_PIXELS);
  return { path: svgPathOf(typeface, line, OUTLINE_UNITS_PER_EM), ink };
}
