import { PAGES_AT_ONCE } from '../../config/scan';
import { choosePages, freedBytes } from '../../lib/compression/choosePages';
import { dpiFor, leastSizes, pixelsOf } from '../../lib/compression/planPages';
import { UserError } from '../../lib/errors';
import { mapAtOnce } from '../../lib/mapAtOnce';
import { isPdfPage, pagesOf } from '../../lib/pages/pageList';
import { pauses } from '../../lib/pause';
import { strings } from '../../locales';
import { sizeOf } from '../../services/files';
import { encodeRenderedPage } from '../pdfs/encodeRenderedPage';
import { openStoredPdf } from '../pdfs/storedPdf';

/** Loads a Document's base and weighs its pages. `encode` gives a page's new content, or null. */
async function openWeighed(document, signal) {
  const { baseUri, pageCount } = document;
  const [{ narrowResources }, { weighPages }] = await Promise.all([
    import('../../lib/compression/narrowResources'),
    import('../../lib/compression/weighPages'),
  ]);
  const pdf = await openStoredPdf(baseUri);
  // Unless pdf-lib and the renderer agree on the pages, one page's picture could land on another.
  if (pdf.getPageCount() !== pageCount) throw new UserError(strings.pdfs.cannotRewrite);
  await narrowResources(pdf, pauses(signal));
  const { pages, parts } = weighPages(pdf);

  /** The pages that might gain, each with the least that it could weigh. */
  function hopefulAt(encoding) {
    const sizes = [...leastSizes(pages, encoding)].filter(([index]) => isPdfPage(pagesOf(document)[index]));
    return gainingOf(parts, new Map(sizes));
  }

  // The page keeps its annotations and its rotation, which would otherwise apply twice.
  const view = { annotations: false, upright: false, signal };
  const encode = (index, encoding) =>
    encodeRenderedPage(baseUri, index, { ...encoding, dpi: dpiFor(pages[index], encoding) }, view);

  return { pdf, pages, parts, hopefulAt, encode };
}

const gainingOf = (parts, sizes) =>
  new Map(choosePages(parts, sizes).indexes.map((index) => [index, sizes.get(index)]));

/** For `compose`: a Document's base `pdf` with its PDF pages made smaller, and the indexes of those `changed`. */
export async function smallerPdf(document, encoding, options) {
  const { pdf, parts, hopefulAt, encode } = await openWeighed(document, options.signal);
  const images = new Map();
  let hopeful = hopefulAt(encoding);

  async function draw(index) {
    if (!hopeful.has(index)) return;
    images.set(index, await encode(index, encoding));
    if (hopeful.has(index)) hopeful.set(index, images.get(index)?.bytes.length ?? Infinity);
    // A page that stays keeps the fonts that it shares, which often rules out pages not yet drawn.
    hopeful = gainingOf(parts, hopeful);
    for (const drawn of images.keys()) if (!hopeful.has(drawn)) images.delete(drawn);
  }

  await mapAtOnce([...hopeful.keys()], PAGES_AT_ONCE, draw, options);
  const { replacePages } = await import('../../lib/compression/replacePages');
  await replacePages(pdf, images);
  return { pdf, changed: [...images.keys()] };
}

/** Rough bytes for a page of text. Measured pages correct it, so only its proportions matter. */
function guessBytes(page, encoding) {
  const pixels = pixelsOf(page, dpiFor(page, encoding) ?? encoding.dpi);
  return encoding.bilevel ? 12 * pixels ** 0.5 : (0.7 + 1.6 * encoding.quality ** 2) * pixels ** 0.8;
}

/** What an estimate needs to know about a Document's PDF pages; see `estimateDocument`. */
export async function weighPdfPages(document, encodings, signal) {
  const { pdf, pages, parts, hopefulAt, encode } = await openWeighed(document, signal);
  const { savedSize } = await import('../../lib/pdf/savePdf');
  const savedByRewriting = (await sizeOf(document.baseUri)) - (await savedSize(pdf));
  const hopeful = new Map(encodings.map((encoding) => [encoding, hopefulAt(encoding)]));
  const mostFreed = freedBytes(parts, pages.keys());
  const notWhole = new Set();

  const items = pages.map((page, index) => ({
    index,
    bytes: mostFreed.get(index),
    guess: (encoding) => guessBytes(page, encoding),
    canShrink: (encoding) => hopeful.get(encoding).has(index) && !notWhole.has(index),
    async measure(encoding) {
      const image = !notWhole.has(index) && !!dpiFor(page, encoding) && (await encode(index, encoding));
      if (image === null) notWhole.add(index);
      return image ? image.bytes.length : guessBytes(page, encoding);
    },
  }));
  const savedWith = (sizes) =>
    savedByRewriting +
    choosePages(parts, new Map(sizes.map(([{ index }, bytes]) => [index, bytes]))).savedBytes;
  return { items, savedWith };
}
