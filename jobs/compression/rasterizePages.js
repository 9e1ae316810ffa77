import { PAGES_AT_ONCE } from '../../config/scan';
import { choosePages, freedBytes } from '../../lib/compression/choosePages';
import { dpiFor, guessBytes, leastSizes, pixelsOf } from '../../lib/compression/planPages';
import { mapAtOnce } from '../../lib/mapAtOnce';
import { pauses } from '../../lib/pause';
import { runInEngine } from '../../services/engine';
import { encodeRenderedPage } from '../pdfs/encodeRenderedPage';
import { savedByRewriting } from '../pdfs/storedPdf';

const gainingOf = (parts, sizes) =>
  new Map(choosePages(parts, sizes).indexes.map((index) => [index, sizes.get(index)]));

/** `openPdfPages` without the text kept: a page becomes one picture wherever that makes it smaller. */
export async function rasterizePages({ baseUri, indexes, load }, signal) {
  const [{ narrowResources }, { weighPages }, { replacePages }, { surveyPages }] = await Promise.all([
    import('../../lib/compression/narrowResources'),
    import('../../lib/compression/weighPages'),
    import('../../lib/compression/replacePages'),
    import('../../lib/shrink/surveyPages'),
  ]);

  async function loadNarrowed(options) {
    const pdf = await load();
    await narrowResources(pdf, pauses(options.signal));
    return pdf;
  }

  let untouched = await loadNarrowed({ signal });
  const { pages, parts } = weighPages(untouched);
  const { pages: surveyed } = await surveyPages(untouched, {
    run: runInEngine,
    signal,
    pause: pauses(signal),
  });
  const notWhole = new Set();
  // A picture would drop a hidden layer, and merge a shown one with the page.
  const replaceable = new Set(indexes.filter((index) => !surveyed[index].hasLayers));

  /** The pages that might gain, each with the least that it could weigh. */
  const hopefulAt = (encoding) =>
    gainingOf(parts, new Map([...leastSizes(pages, encoding)].filter(([index]) => replaceable.has(index))));

  async function encode(index, encoding, options) {
    const dpi = dpiFor(pages[index], encoding);
    if (!dpi || notWhole.has(index)) return null;
    // The page keeps its annotations and its rotation, which would otherwise apply twice.
    const view = { annotations: false, upright: false, signal: options.signal };
    const image = await encodeRenderedPage(baseUri, index, { ...encoding, dpi }, view);
    if (!image) notWhole.add(index);
    return image;
  }

  async function smaller(encoding, options) {
    const images = new Map();
    let hopeful = hopefulAt(encoding);

    async function draw(index) {
      if (!hopeful.has(index)) return;
      images.set(index, await encode(index, encoding, options));
      if (hopeful.has(index)) hopeful.set(index, images.get(index)?.bytes.length ?? Infinity);
      // A page that stays keeps the fonts that it shares, which often rules out pages not yet drawn.
      hopeful = gainingOf(parts, hopeful);
      for (const drawn of images.keys()) if (!hopeful.has(drawn)) images.delete(drawn);
    }

    await mapAtOnce([...hopeful.keys()], PAGES_AT_ONCE, draw, options);
    const pdf = untouched ?? (await loadNarrowed(options));
    untouched = null;
    await replacePages(pdf, images);
    const changed = [...images.keys()];
    return { pdf, changed, losesText: changed.some((index) => surveyed[index].hasText) };
  }

  async function weigh(options) {
    untouched ??= await loadNarrowed(options);
    const withoutLoss = await savedByRewriting(untouched, baseUri);
    const known = new Map();
    const hopefulFor = (encoding) =>
      (known.has(encoding) ? known : known.set(encoding, hopefulAt(encoding))).get(encoding);
    const mostFreed = freedBytes(parts, pages.keys());

    const items = pages.map((page, index) => {
      const guess = (encoding) =>
        guessBytes(pixelsOf(page, dpiFor(page, encoding) ?? encoding.dpi), encoding);
      return {
        index,
        bytes: mostFreed.get(index),
        guess,
        canShrink: (encoding) => hopefulFor(encoding).has(index) && !notWhole.has(index),
        measure: async (encoding) =>
          (await encode(index, encoding, options))?.bytes.length ?? guess(encoding),
      };
    });
    const savedWith = (sizes) =>
      withoutLoss + choosePages(parts, new Map(sizes.map(([{ index }, bytes]) => [index, bytes]))).savedBytes;
    return { items, savedWith };
  }

  const mayLoseText = (encoding) => [...hopefulAt(encoding).keys()].some((index) => surveyed[index].hasText);

  return { smaller, weigh, mayLoseText };
}
