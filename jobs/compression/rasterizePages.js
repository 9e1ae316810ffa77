import { PAGES_AT_ONCE } from '../../config/scan';
import { choosePages, freedBytes } from '../../lib/compression/choosePages';
import { onceForEach } from '../../lib/compression/onceForEach';
import { dpiFor, guessBytes, leastSizes, pixelsOf } from '../../lib/compression/planPages';
import { mapAtOnce } from '../../lib/mapAtOnce';
import { pauses } from '../../lib/pause';
import { narrownessOf } from '../../lib/pdf/pageSize';
import { runInEngine } from '../../services/engine';
import { encodeRenderedPage } from '../pdfs/encodeRenderedPage';
import { savedByRewriting } from '../pdfs/storedPdf';

const gainingOf = (parts, sizes) =>
  new Map(choosePages(parts, sizes).indexes.map((index) => [index, sizes.get(index)]));

/** `openPdfPages` without the text kept: a page becomes one picture wherever that makes it smaller. */
export async function rasterizePages({ baseUri, indexes, load }, signal) {
  const [{ narrowResources }, { weighPages }, { describePage }, { replacePages }, { surveyPages }] =
    await Promise.all([
      import('../../lib/compression/narrowResources'),
      import('../../lib/compression/weighPages'),
      import('../../lib/compression/describePage'),
      import('../../lib/compression/replacePages'),
      import('../../lib/shrink/surveyPages'),
    ]);

  async function loadNarrowed(options) {
    const pdf = await load();
    await narrowResources(pdf, pauses(options.signal));
    return pdf;
  }

  let untouched = await loadNarrowed({ signal });
  const { pages: weighed, parts } = weighPages(untouched);
  const { pages: surveyed } = await surveyPages(untouched, {
    run: runInEngine,
    signal,
    pause: pauses(signal),
  });
  const pages = surveyed.map((page, index) => describePage(page, weighed[index]));
  const withoutLoss = await savedByRewriting(untouched, baseUri);
  const mostFreed = freedBytes(parts, pages.keys());
  const hasText = (index) => surveyed[index].hasText;
  const notWhole = new Set();
  // A picture would drop a hidden layer, and merge a shown one with the page.
  const replaceable = new Set(indexes.filter((index) => !surveyed[index].hasLayers));

  /** The pages that might gain, each with the least that it could weigh. */
  const hopefulWith = (encodingOf) =>
    gainingOf(parts, new Map([...leastSizes(pages, encodingOf)].filter(([index]) => replaceable.has(index))));

  const known = new Map();
  function hopefulAt(encoding) {
    const hopeful = known.get(encoding) ?? hopefulWith(() => encoding);
    known.set(encoding, hopeful);
    return hopeful;
  }

  async function encode(index, encoding, signal) {
    const dpi = dpiFor(pages[index], encoding);
    if (!dpi || notWhole.has(index)) return null;
    // The encoder keeps only as much of this as a long page's small print needs.
    const mostDpi = dpiFor(pages[index], { ...encoding, dpi: dpi * narrownessOf(pages[index].size) }) ?? dpi;
    // The page keeps its annotations and its rotation, which would otherwise apply twice.
    const view = { dpi: mostDpi, annotations: false, upright: false, signal };
    const image = await encodeRenderedPage(baseUri, index, encoding, view);
    if (!image) notWhole.add(index);
    return image;
  }

  const items = pages.map((page, index) => {
    const imageAt = onceForEach((encoding, stop) => encode(index, encoding, stop));
    const guess = (encoding) => guessBytes(pixelsOf(page, dpiFor(page, encoding) ?? encoding.dpi), encoding);
    return {
      index,
      bytes: Math.max(1, mostFreed.get(index)),
      imageAt,
      guess,
      canShrink: (encoding) => hopefulAt(encoding).has(index) && !notWhole.has(index),
      measure: async (encoding, stop) => (await imageAt(encoding, stop))?.bytes.length ?? guess(encoding),
    };
  });

  async function smaller(encodingFor, options) {
    const encodingOf = (index) => encodingFor(items[index]);
    const images = new Map();
    let hopeful = hopefulWith(encodingOf);

    async function draw(index) {
      if (!hopeful.has(index)) return;
      images.set(index, await items[index].imageAt(encodingOf(index), options.signal));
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
    return { pdf, changed, losesText: changed.some(hasText) };
  }

  function outcomeOf(pairs) {
    const chosen = choosePages(parts, new Map(pairs.map(([{ index }, bytes]) => [index, bytes])));
    return { savedBytes: withoutLoss + chosen.savedBytes, losesText: chosen.indexes.some(hasText) };
  }

  return { items, smaller, outcomeOf };
}
