import { PAGES_AT_ONCE } from '../../config/scan';
import { choosePages, freedBytes } from '../../lib/compression/choosePages';
import { encodingOf } from '../../lib/compression/levels';
import { pagesWorthDrawing } from '../../lib/compression/planPages';
import { throwIfCancelled } from '../../lib/errors';
import { writeFile } from '../../services/files';
import { pageIndexesOf, writeRenderedCopy } from '../pdfs/writeRenderedCopy';
import { openImported } from './openImported';

/** Encodes the pages that could gain, and gives a Map of those that still might, by index. */
async function encodeCandidates({ weights, encode }, encoding, { signal, onProgress }) {
  const total = weights.pages.length;
  const waiting = pagesWorthDrawing(weights, encoding);
  const mostFreed = freedBytes(weights.parts, waiting);
  const images = new Map();

  async function work() {
    while (waiting.length > 0) {
      throwIfCancelled(signal);
      const index = waiting.shift();
      onProgress?.(index, total);
      const image = await encode(index, encoding);
      if (image && image.bytes.length < mostFreed.get(index)) images.set(index, image);
    }
  }

  const workers = Array.from({ length: PAGES_AT_ONCE }, work);
  try {
    await Promise.all(workers);
  } finally {
    // The caller tidies up next, and nothing may write after that.
    waiting.length = 0;
    await Promise.allSettled(workers);
  }
  onProgress?.(total, total);
  return images;
}

/** Writes a smaller version of a Document that has no stored pages. Gives the indexes of `renderedPages`. */
export async function compressImported(document, { level, bilevel }, toPath, options = {}) {
  const encoding = encodingOf(level, bilevel);
  if (document.protection === 'encrypted') {
    await writeRenderedCopy(document, toPath, { encoding, ...options });
    return { renderedPages: pageIndexesOf(document) };
  }

  const imported = await openImported(document, options.signal);
  const images = await encodeCandidates(imported, encoding, options);
  const sizes = new Map([...images].map(([index, image]) => [index, image.bytes.length]));
  const renderedPages = choosePages(imported.weights.parts, sizes).indexes.sort((a, b) => a - b);

  const { replacePages } = await import('../../lib/compression/replacePages');
  const { savePdf } = await import('../../lib/pdf/savePdf');
  await replacePages(imported.pdf, new Map(renderedPages.map((index) => [index, images.get(index)])));
  const bytes = await savePdf(imported.pdf);
  throwIfCancelled(options.signal);
  await writeFile(toPath, bytes);
  return { renderedPages };
}
