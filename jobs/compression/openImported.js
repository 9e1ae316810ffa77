import { dpiFor } from '../../lib/compression/planPages';
import { UserError, throwIfCancelled } from '../../lib/errors';
import { pause } from '../../lib/pause';
import { strings } from '../../locales';
import { readBytes } from '../../services/files';
import { encodeRenderedPage } from '../pdfs/encodeRenderedPage';

const LONGEST_BLOCK_MS = 50;

function pauses(signal) {
  let since = Date.now();
  return async () => {
    throwIfCancelled(signal);
    if (Date.now() - since < LONGEST_BLOCK_MS) return;
    await pause();
    since = Date.now();
  };
}

/** Loads an unencrypted Document and weighs its pages. `encode` gives a page's new content, or null. */
export async function openImported({ fileUri, pageCount }, signal) {
  const [{ loadPdf }, { narrowResources }, { weighPages }] = await Promise.all([
    import('../../lib/pdf/loadPdf'),
    import('../../lib/compression/narrowResources'),
    import('../../lib/compression/weighPages'),
  ]);
  const pdf = await loadPdf(await readBytes(fileUri));
  // Unless pdf-lib and the renderer agree on the pages, one page's picture could land on another.
  if (pdf.getPageCount() !== pageCount) throw new UserError(strings.pdfs.cannotRewrite);
  await narrowResources(pdf, pauses(signal));
  const weights = weighPages(pdf);

  // The page keeps its annotations and its rotation, which would otherwise apply twice.
  const view = { annotations: false, upright: false, signal };
  const encode = (index, encoding) =>
    encodeRenderedPage(fileUri, index, { ...encoding, dpi: dpiFor(weights.pages[index], encoding) }, view);

  return { pdf, weights, encode };
}
