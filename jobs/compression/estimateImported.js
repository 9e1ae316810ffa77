import { PAGES_AT_ONCE } from '../../config/scan';
import { choosePages, freedBytes } from '../../lib/compression/choosePages';
import { estimateSizes } from '../../lib/compression/estimateSizes';
import { byLevel, encodingOf } from '../../lib/compression/levels';
import { dpiFor, leastSizes, pixelsOf } from '../../lib/compression/planPages';
import { encodeShownPage, pageIndexesOf } from '../pdfs/writeRenderedCopy';
import { openImported } from './openImported';

// Each measured page has to be drawn, so a long file is sampled; a one-bit page is drawn with more dots.
const SAMPLES = { jpeg: { maxProbed: 30, maxExact: 6 }, bilevel: { maxProbed: 10, maxExact: 2 } };
const A4 = { size: { width: 595, height: 842 } };
// What a file made of page pictures needs beside them.
const COPY_BYTES = { file: 400, page: 480 };

/** Rough bytes for a page of text. Measured pages correct it, so only its proportions matter. */
function guessBytes(page, encoding) {
  const pixels = pixelsOf(page, dpiFor(page, encoding) ?? encoding.dpi);
  return encoding.bilevel ? 12 * pixels ** 0.5 : (0.7 + 1.6 * encoding.quality ** 2) * pixels ** 0.8;
}

function renderedCopyProblem(document, encodings, signal) {
  const guess = byLevel((level) => guessBytes(A4, encodings[level]));
  return {
    pages: pageIndexesOf(document).map(() => ({ bytes: 1, guess })),
    measure: async (index, level) =>
      (await encodeShownPage(document, index, encodings[level], signal)).bytes.length,
    sizeWith: (sizes) =>
      Math.round(sizes.reduce((total, size) => total + size + COPY_BYTES.page, COPY_BYTES.file)),
  };
}

async function inPlaceProblem(document, encodings, signal) {
  const { pdf, weights, encode } = await openImported(document, signal);
  const { savedSize } = await import('../../lib/pdf/savePdf');
  const unchangedBytes = await savedSize(pdf);
  const worthDrawing = byLevel(
    (level) => new Set(choosePages(weights.parts, leastSizes(weights.pages, encodings[level])).indexes),
  );
  const indexes = [...new Set(Object.values(worthDrawing).flatMap((set) => [...set]))].sort((a, b) => a - b);
  const mostFreed = freedBytes(weights.parts, indexes);
  const pages = indexes.map((index) => ({
    bytes: mostFreed.get(index),
    guess: byLevel((level) => guessBytes(weights.pages[index], encodings[level])),
  }));
  const notWhole = new Set();

  return {
    pages,
    async measure(place, level) {
      const index = indexes[place];
      const canDraw = !notWhole.has(index) && dpiFor(weights.pages[index], encodings[level]);
      const image = canDraw && (await encode(index, encodings[level]));
      if (image === null) notWhole.add(index);
      return image ? image.bytes.length : pages[place].guess[level];
    },
    sizeWith(sizes, level) {
      const drawn = indexes
        .map((index, place) => [index, sizes[place]])
        .filter(([index]) => worthDrawing[level].has(index) && !notWhole.has(index));
      return unchangedBytes - choosePages(weights.parts, new Map(drawn)).savedBytes;
    },
  };
}

/** Calls `onEstimate({ low, medium, strong }, settled)` with ever closer sizes for `compressImported`. */
export async function estimateImported(document, { bilevel }, options) {
  const encodings = byLevel((level) => encodingOf(level, bilevel));
  const problemOf = document.protection === 'encrypted' ? renderedCopyProblem : inPlaceProblem;
  const problem = await problemOf(document, encodings, options.signal);
  return estimateSizes(
    { ...problem, ...SAMPLES[bilevel ? 'bilevel' : 'jpeg'], atOnce: PAGES_AT_ONCE },
    options,
  );
}
