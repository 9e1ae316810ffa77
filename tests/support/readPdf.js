import { askMupdf } from './askMupdf';

/**
 * Describes a PDF (bytes or a path) with MuPDF, which shares no code with the app.
 * Sizes and boxes are in points from the top left of the page as it is shown.
 */
export function readPdf(source, { password } = {}) {
  return JSON.parse(askMupdf(source, { task: 'describe', password }));
}

/** Renders pages (all, unless `pages` lists indexes) to RGB on white. */
export function renderPdf(source, { dpi = 72, pages, annotations = true, password } = {}) {
  const renders = askMupdf(source, { task: 'render', dpi, pages, annotations, password });
  return renders.map(({ width, height, pixels: rgb, png }) => {
    const pixels = Buffer.from(rgb);
    /** [red, green, blue] at a place given as fractions of the width and height. */
    const colorAt = (across, down) => {
      const x = Math.min(width - 1, Math.floor(across * width));
      const y = Math.min(height - 1, Math.floor(down * height));
      const start = (y * width + x) * 3;
      return [...pixels.subarray(start, start + 3)];
    };
    return { width, height, pixels, png: Buffer.from(png), colorAt };
  });
}

/** The streams of a page's images as the file stores them, in the order of `readPdf`'s `images`. */
export function readPdfImages(source, pageIndex) {
  return askMupdf(source, { task: 'images', pageIndex }).map((bytes) => Buffer.from(bytes));
}
