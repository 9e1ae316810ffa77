import { COMPRESSED_AT_ONCE } from '../../config/compression';
import { guessBytes } from '../../lib/compression/planPages';
import { mapAtOnce } from '../../lib/mapAtOnce';
import { runInEngine } from '../../services/engine';
import { copyOfPdf, savedByRewriting } from '../pdfs/storedPdf';

/** `openPdfPages` with the text kept: pictures are encoded again where they stand. */
export async function recodePictures({ baseUri, indexes, load }, signal) {
  const { startShrinking } = await import('../../lib/shrink/startShrinking');
  const pdf = await load();
  const { pictures, saveOptions } = await startShrinking(pdf, indexes, { run: runInEngine, signal });

  async function smaller(encoding, options) {
    const encode = (picture) => picture.encode(encoding, { signal: options.signal });
    const replacements = await mapAtOnce(pictures, COMPRESSED_AT_ONCE, encode, options);
    const altered = pictures.filter((_, at) => replacements[at] && !replacements[at].isLossless);
    const outcome = { changed: [...new Set(altered.flatMap(({ pages }) => pages))], losesText: false };
    const saving = await saveOptions(replacements.filter(Boolean), options);
    if (indexes.length === pdf.getPageCount()) return { ...outcome, pdf, saveOptions: saving };
    // Joining a PDF with image pages uses it up.
    return { ...outcome, pdf: await copyOfPdf(pdf, saving) };
  }

  async function weigh(options) {
    const withoutLoss = await savedByRewriting(pdf, baseUri, await saveOptions([], options));
    const items = pictures.map(({ bytes, isBilevel, pixelsAt, encode }) => ({
      bytes,
      guess: (encoding) =>
        Math.min(bytes, guessBytes(pixelsAt(encoding), { ...encoding, bilevel: isBilevel })),
      canShrink: () => true,
      measure: async (encoding) => (await encode(encoding, options))?.bytes ?? bytes,
    }));
    const savedWith = (sizes) =>
      sizes.reduce((total, [item, bytes]) => total + Math.max(0, item.bytes - bytes), withoutLoss);
    return { items, savedWith };
  }

  return { smaller, weigh, mayLoseText: () => false };
}
