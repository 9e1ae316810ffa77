import { isImagePage, isPdfPage, pagesOf } from '../../lib/pages/pageList';
import { throwIfRefused } from '../../lib/protection';
import { unlessCancelled } from '../../lib/unlessCancelled';
import { weighImages } from './shrinkImages';
import { openPdfPages } from './shrinkPdfPages';

/**
 * What there is to make smaller in a Document: its `pdfPages`, if any, and its `items`, which are pages or
 * pictures. Each is `{ bytes, isBilevel, guess, canShrink, measure }`, whose functions take an encoding.
 * `outcomeOf(pairs)` predicts the file, `{ sizeBytes, losesText }`, from pairs of an item and its new bytes.
 */
export async function openContents(document, { keepText }, signal) {
  throwIfRefused(document, 'compress');
  const pages = pagesOf(document);
  const images = await weighImages(pages.filter(isImagePage));
  const pdfPages = pages.some(isPdfPage) ? await openPdfPages(document, { keepText }, { signal }) : null;

  function outcomeOf(pairs) {
    const ofImages = images.outcomeOf(pairs.filter(([{ page }]) => page));
    const ofPdf = pdfPages?.outcomeOf(pairs.filter(([{ page }]) => !page));
    return {
      sizeBytes: Math.round(document.sizeBytes - ofImages.savedBytes - (ofPdf?.savedBytes ?? 0)),
      losesText: Boolean(ofPdf?.losesText),
    };
  }

  return { pdfPages, items: [...images.items, ...(pdfPages?.items ?? [])], outcomeOf };
}

/**
 * Gives `open`, which works like `openContents` but keeps the last contents until `release`. Jobs that are
 * passed the same `open` parse a PDF once between them, and encode none of its pictures twice.
 */
export function holdContents() {
  let held = null;

  function release() {
    held?.controller.abort();
    held = null;
  }

  function open(document, { keepText = true }, signal) {
    const { pages } = document;
    if (held?.pages !== pages || held.keepText !== keepText) {
      release();
      const controller = new AbortController();
      const contents = openContents(document, { keepText }, controller.signal);
      contents.catch(() => held?.contents === contents && release());
      held = { pages, keepText, controller, contents };
    }
    return unlessCancelled(held.contents, signal);
  }

  return { open, release };
}
