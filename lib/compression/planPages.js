import { LEVELS } from '../../config/compression';
import { RENDERER } from '../../config/pdfs';
import { choosePages, freedBytes } from './choosePages';

// The fewest bytes a pixel that a page encodes to. One made of images may be an all but blank scan;
// one whose bytes are fonts and drawing has ink on it.
const LEAST_BYTES_A_PIXEL = {
  jpeg: { images: 0.005, ink: 0.02 },
  bilevel: { images: 0, ink: 0.003 },
};

const squareInches = ({ width, height }) => (width * height) / 72 ** 2;

export const pixelsOf = (page, dpi) => squareInches(page.size) * dpi ** 2;

/** The level's dpi, or less for a picture that has less or a page too large for a canvas; null if too little. */
export function dpiFor(page, { dpi, bilevel }) {
  const wanted = bilevel ? dpi : Math.min(dpi, page.pictureDpi ?? dpi);
  const possible = Math.sqrt(RENDERER.maxCanvasPixels / squareInches(page.size));
  // A photo saved at one pixel a point is a poster by its size, yet has detail to spare on a full canvas.
  if (possible < Math.min(wanted, LEVELS.strong.dpi) && !page.pictureDpi) return null;
  return Math.min(wanted, possible);
}

/** The indexes of the pages that could get smaller. The rest need not be drawn at all. */
export function pagesWorthDrawing({ pages, parts }, encoding) {
  const rates = LEAST_BYTES_A_PIXEL[encoding.bilevel ? 'bilevel' : 'jpeg'];
  const weights = freedBytes(parts, pages.keys());
  const leastBytes = new Map();
  pages.forEach((page, index) => {
    const dpi = dpiFor(page, encoding);
    const rate = page.imageBytes > weights.get(index) / 2 ? rates.images : rates.ink;
    if (dpi) leastBytes.set(index, pixelsOf(page, dpi) * rate);
  });
  return choosePages(parts, leastBytes).indexes;
}
