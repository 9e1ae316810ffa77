import { COMPRESSED_AT_ONCE, ESTIMATE_SAMPLES } from '../../config/compression';
import { estimateSizes } from '../../lib/compression/estimateSizes';
import { byLevel, encodingOf } from '../../lib/compression/levels';
import { isImagePage, isPdfPage } from '../../lib/pages/pageList';
import { throwIfRefused } from '../../lib/protection';
import { weighImages } from './shrinkImages';
import { openPdfPages } from './shrinkPdfPages';

/**
 * Calls `onEstimate({ low, medium, strong }, settled)` with ever closer sizes, in bytes.
 *
 * Each kind of source lists its `items`, `{ bytes, guess, canShrink, measure }`, whose functions take an
 * encoding, and tells what is `savedWith` pairs of an item and its new bytes.
 */
export async function estimateDocument(document, { bilevel, keepText }, options) {
  throwIfRefused(document, 'compress');
  const encodings = byLevel((level) => encodingOf(level, bilevel));
  const kinds = [await weighImages(document.pages.filter(isImagePage))];
  if (document.pages.some(isPdfPage)) {
    const { weigh } = await openPdfPages(document, { keepText }, options);
    kinds.push(await weigh({ signal: options.signal }));
  }
  const pages = kinds.flatMap((kind) =>
    kind.items
      .filter((item) => item.canShrink(encodings.strong))
      .map((item) => ({
        kind,
        item,
        bytes: item.bytes,
        guess: byLevel((level) => item.guess(encodings[level])),
      })),
  );

  function sizeWith(sizes, level) {
    const pairsOf = (wanted) =>
      pages.flatMap(({ kind, item }, at) =>
        kind === wanted && item.canShrink(encodings[level]) ? [[item, sizes[at]]] : [],
      );
    return kinds.reduce((left, kind) => left - kind.savedWith(pairsOf(kind)), document.sizeBytes);
  }

  const measure = (at, level) => pages[at].item.measure(encodings[level]);
  const samples = ESTIMATE_SAMPLES[bilevel ? 'bilevel' : 'colour'];
  return estimateSizes({ pages, sizeWith, measure, ...samples, atOnce: COMPRESSED_AT_ONCE }, options);
}
