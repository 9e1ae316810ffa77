import { ENGINE } from '../../config/engine';
import { mapAtOnce } from '../../lib/mapAtOnce';
import { isImagePage, packPages, pdfRun } from '../../lib/pages/pageList';
import { isUntouched, savedPictureOf } from '../../lib/pages/savedPicture';
import { pauses } from '../../lib/pause';
import { openStoredPdf } from '../pdfs/storedPdf';
import { textOfBase, wordsOfPages } from '../text/carryWords';
import { asSaved } from './cachedPicture';
import { writePages } from './writePages';

/** What Save makes of an image page. */
export async function asItIs(source) {
  const page = await asSaved(source);
  return { page, picture: savedPictureOf(page) };
}

/** A page that refers to the new PDF wherever it can, so that its bytes are stored once. */
function pageIn(pdfUri, index, uri, { source, page }) {
  if (!page || !uri) return { ...pdfRun(pdfUri, 1, index), marks: source.marks };
  const { encoded, wordsAt, ...rest } = page;
  return isUntouched(page) ? { ...rest, imageUri: uri } : { ...rest, encoded: { ...encoded, uri } };
}

/**
 * Writes pages as a PDF in a scratch `folder`, and gives it as a base for `publish`.
 *
 * `encode(page)` gives an image page's `picture` and the `page` as it is to be kept; without the latter,
 * it becomes a page of the PDF. `openPdf(location)` loads a PDF that pages come from, and
 * `saveOptions` are for `writePdf`. Pages keep the words that were read on them, unless `words` lists others.
 */
export async function compose(pages, folder, { encode = asItIs, openPdf = openStoredPdf, ...options } = {}) {
  const baseUri = `${folder}/base.pdf`;
  const entryOf = async (source) => ({ source, ...(isImagePage(source) && (await encode(source))) });
  const entries = await mapAtOnce(pages, options.atOnce ?? ENGINE.maxWorkers, entryOf, options);
  const words = options.words ?? (await wordsOfPages(pages));
  const { places, protection } = await writePages(entries, baseUri, {
    openPdf,
    words: new Map(pages.map((page, index) => [page, words[index]])),
    saveOptions: options.saveOptions,
    pause: pauses(options.signal),
  });
  const placed = entries.map((entry, index) => pageIn(baseUri, index, places[index], entry));
  const text = protection ? null : await textOfBase(folder, pages, placed, words);
  return { baseUri, pages: packPages(placed), protection, text, isSpare: true };
}
