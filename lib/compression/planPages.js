import { LEVELS } from '../../config/compression';
import { RENDERER } from '../../config/pdfs';

// The fewest bytes a pixel that a page encodes to, when it is blank and when it has text or drawing on it.
const LEAST_BYTES_A_PIXEL = {
  jpeg: { blank: 0.005, inked: 0.03 },
  bilevel: { blank: 0, inked: 0.003 },
};
// A page counts as fully inked from about a paragraph of text.
const INKED_DRAWING_BYTES = 2500;

const squareInches = ({ width, height }) => (width * height) / 72 ** 2;

export const pixelsOf = (page, dpi) => squareInches(page.size) * dpi ** 2;

/** Rough bytes for so many pixels of text. Measuring corrects it, so only its proportions matter. */
export const guessBytes = (pixels, { quality, bilevel }) =>
  bilevel ? 12 * pixels ** 0.5 : (0.7 + 1.6 * quality ** 2) * pixels ** 0.8;

/** The level's dpi, or less for a picture that has less or a page too large for a canvas; null if too little. */
export function dpiFor(page, { dpi, bilevel }) {
  const wanted = page.isPictureAlone && !bilevel ? Math.min(dpi, page.pictureDpi ?? dpi) : dpi;
  const possible = Math.sqrt(RENDERER.maxCanvasPixels / squareInches(page.size));
  // A photo saved at one pixel a point is a poster by its size, yet has detail to spare on a full canvas.
  if (possible < Math.min(wanted, LEVELS.strong.dpi) && !page.pictureDpi) return null;
  return Math.min(wanted, possible);
}

/** A Map from each page that can be drawn to the least it could weigh. One that would not gain even then is skipped. */
export function leastSizes(pages, encodingOf) {
  const sizes = new Map();
  pages.forEach((page, index) => {
    const encoding = encodingOf(index);
    const { blank, inked } = LEAST_BYTES_A_PIXEL[encoding.bilevel ? 'bilevel' : 'jpeg'];
    const dpi = dpiFor(page, encoding);
    const ink = Math.min(1, page.drawingBytes / INKED_DRAWING_BYTES);
    if (dpi) sizes.set(index, pixelsOf(page, dpi) * (blank + ink * (inked - blank)));
  });
  return sizes;
}
