import { COMPRESSED_AT_ONCE } from '../../config/compression';
import { throwIfCancelled } from '../../lib/errors';
import { isPdfPage, pagesOf } from '../../lib/pages/pageList';
import { onceRasterized } from '../../lib/words/pageWords';
import { newId } from '../../services/ids';
import { newPathIn } from '../../stores/recordFiles';
import { writeVersion } from '../documents/publish';
import { asItIs, compose } from '../pages/compose';
import { wordsOfPages } from '../text/carryWords';
import { smallerImage } from './shrinkImages';

/** A Document as it would be with these `pages`, its files in a new folder under `parent`. */
export async function writeTrial(parent, original, pages, options) {
  const folder = `${parent}/${newId()}`;
  const base = await compose(pages, folder, options);
  const version = await writeVersion(base, original.marks, (extension) => newPathIn(folder, extension));
  throwIfCancelled(options.signal);
  return { ...original, ...version };
}

/**
 * Writes a Document with each item of its `contents` in `encodingFor(item)`. Gives it as `compressed`, with
 * the indexes of the `changedPages` and whether it `losesText`.
 */
export async function writeResult(folder, original, contents, encodingFor, { signal, onProgress }) {
  const pages = pagesOf(original);
  const pdfPageCount = pages.filter(isPdfPage).length;
  // The PDF's pages take the first part of the progress, and image pages the rest.
  const between = (first, last) => ({
    signal,
    onProgress: (done, total) =>
      onProgress?.(Math.floor(first + ((last - first) * done) / total), pages.length),
  });
  const ofPdf = await contents.pdfPages?.smaller(encodingFor, between(0, pdfPageCount));
  const changedPages = [...(ofPdf?.changed ?? [])];

  async function encode(page) {
    const encoding = encodingFor(contents.items.find((item) => item.page === page));
    const smaller = await smallerImage(page, encoding, signal);
    if (smaller) changedPages.push(pages.indexOf(page));
    return smaller ?? asItIs(page);
  }

  const lostText = new Set(ofPdf?.losesText ? ofPdf.changed : []);
  const words = await wordsOfPages(pages);
  const compressed = await writeTrial(folder, original, pages, {
    ...between(pdfPageCount, pages.length),
    encode,
    words: words.map((read, index) => (lostText.has(index) ? onceRasterized(read) : read)),
    openPdf: () => ofPdf.pdf,
    saveOptions: ofPdf?.saveOptions,
    atOnce: COMPRESSED_AT_ONCE,
  });
  changedPages.sort((a, b) => a - b);
  return { compressed, changedPages, losesText: Boolean(ofPdf?.losesText) };
}
