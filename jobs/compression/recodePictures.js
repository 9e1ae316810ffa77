import { COMPRESSED_AT_ONCE } from '../../config/compression';
import { savedBy } from '../../lib/compression/choosePages';
import { onceForEach } from '../../lib/compression/onceForEach';
import { guessBytes } from '../../lib/compression/planPages';
import { mapAtOnce } from '../../lib/mapAtOnce';
import { runInEngine } from '../../services/engine';
import { copyOfPdf, savedByRewriting } from '../pdfs/storedPdf';

function itemOf({ bytes, pages, isBilevel, pixelsAt, encode }) {
  const replacementAt = onceForEach((encoding, signal) => encode(encoding, { signal }));
  return {
    bytes,
    pages,
    isBilevel,
    pixelsAt,
    replacementAt,
    guess: (encoding) => Math.min(bytes, guessBytes(pixelsAt(encoding), { ...encoding, bilevel: isBilevel })),
    canShrink: () => true,
    measure: async (encoding, signal) => (await replacementAt(encoding, signal))?.bytes ?? bytes,
  };
}

/** `openPdfPages` with the text kept: pictures are encoded again where they stand. */
export async function recodePictures({ baseUri, indexes, load }, signal) {
  const { startShrinking } = await import('../../lib/shrink/startShrinking');
  const pdf = await load();
  const { pictures, saveOptions } = await startShrinking(pdf, indexes, { run: runInEngine, signal });
  const withoutLoss = await savedByRewriting(pdf, baseUri, await saveOptions([], { signal }));
  const items = pictures.map(itemOf);

  async function smaller(encodingFor, options) {
    const encode = (item) => item.replacementAt(encodingFor(item), options.signal);
    const replacements = await mapAtOnce(items, COMPRESSED_AT_ONCE, encode, options);
    const altered = items.filter((_, at) => replacements[at] && !replacements[at].isLossless);
    const changed = [...new Set(altered.flatMap(({ pages }) => pages))];
    const saving = await saveOptions(replacements.filter(Boolean), options);
    if (indexes.length === pdf.getPageCount()) return { changed, pdf, saveOptions: saving };
    // Joining a PDF with image pages uses it up.
    return { changed, pdf: await copyOfPdf(pdf, saving) };
  }

  return { items, smaller, outcomeOf: (pairs) => ({ savedBytes: withoutLoss + savedBy(pairs) }) };
}
