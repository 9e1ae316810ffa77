import { PAGES_AT_ONCE } from '../../config/scan';
import { choosePages } from '../../lib/compression/choosePages';
import { encodingOf } from '../../lib/compression/levels';
import { leastSizes } from '../../lib/compression/planPages';
import { throwIfCancelled } from '../../lib/errors';
import { writeFile } from '../../services/files';
import { pageIndexesOf, writeRenderedCopy } from '../pdfs/writeRenderedCopy';
import { openImported } from './openImported';

/** Gives a Map from page index to new image, for the pages that get smaller. */
async function encodeGainingPages({ weights, encode }, encoding, { signal, onProgress }) {
  const total = weights.pages.length;
  const sizes = leastSizes(weights.pages, encoding);
  const images = new Map();
  let hopeful = new Set(choosePages(weights.parts, sizes).indexes);
  let next = 0;

  async function work() {
    while (next < total) {
      const index = next++;
      if (!hopeful.has(index)) continue;
      throwIfCancelled(signal);
      onProgress?.(index, total);
      const image = await encode(index, encoding);
      images.set(index, image);
      sizes.set(index, image?.bytes.length ?? Infinity);
      // A page that stays keeps the fonts that it shares, which often rules out pages not yet drawn.
      const left = new Map([...hopeful].map((page) => [page, sizes.get(page)]));
      hopeful = new Set(choosePages(weights.parts, left).indexes);
      for (const drawn of images.keys()) if (!hopeful.has(drawn)) images.delete(drawn);
    }
  }

  const workers = Array.from({ length: PAGES_AT_ONCE }, work);
  try {
    await Promise.all(workers);
  } finally {
    // The caller tidies up next, and nothing may write after that.
    next = total;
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
  const images = await encodeGainingPages(imported, encoding, options);
  const { replacePages } = await import('../../lib/compression/replacePages');
  const { savePdf } = await import('../../lib/pdf/savePdf');
  await replacePages(imported.pdf, images);
  const bytes = await savePdf(imported.pdf);
  throwIfCancelled(options.signal);
  await writeFile(toPath, bytes);
  return { renderedPages: [...images.keys()].sort((a, b) => a - b) };
}
