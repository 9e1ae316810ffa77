import { UserError } from '../../lib/errors';
import { isPdfPage, pagesOf } from '../../lib/pages/pageList';
import { strings } from '../../locales';
import { openStoredPdf } from '../pdfs/storedPdf';
import { rasterizePages } from './rasterizePages';
import { recodePictures } from './recodePictures';

/**
 * Loads a Document's base, once, to make its PDF pages smaller. Gives:
 *
 * - `items`, as `openContents` describes them.
 * - `outcomeOf(pairs)`, which predicts `{ savedBytes, losesText }` from pairs of an item and its new bytes.
 * - `smaller(encodingFor, { signal, onProgress })`, which can be repeated. With each item in
 *   `encodingFor(item)`, it gives the `pdf` and `saveOptions` for `compose`, the indexes of the pages
 *   `changed`, and whether that `losesText`.
 */
export async function openPdfPages(document, { keepText = true }, { signal } = {}) {
  const { baseUri, pageCount } = document;
  const indexes = pagesOf(document).flatMap((page, index) => (isPdfPage(page) ? [index] : []));

  async function load() {
    const pdf = await openStoredPdf(baseUri);
    // Unless pdf-lib and the renderer agree on the pages, one could be lost or get another's picture.
    if (pdf.getPageCount() !== pageCount) throw new UserError(strings.pdfs.cannotRewrite);
    return pdf;
  }

  return (keepText ? recodePictures : rasterizePages)({ baseUri, indexes, load }, signal);
}
