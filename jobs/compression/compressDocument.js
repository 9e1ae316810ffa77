import { COMPRESSED_AT_ONCE } from '../../config/compression';
import { encodingOf, isWorthKeeping } from '../../lib/compression/levels';
import { throwIfCancelled } from '../../lib/errors';
import { isPdfPage, pagesOf } from '../../lib/pages/pageList';
import { throwIfRefused } from '../../lib/protection';
import { newPathIn } from '../../stores/recordFiles';
import { workOn } from '../documents/documentQueue';
import { writeVersion } from '../documents/publish';
import { asItIs, compose } from '../pages/compose';
import { discardScratch, newScratchFolder } from '../scratch';
import { smallerImage } from './shrinkImages';
import { openPdfPages } from './shrinkPdfPages';

async function compressInto(folder, original, choice, options) {
  const encoding = encodingOf(choice.level, choice.bilevel);
  const pages = pagesOf(original);
  const { signal, onProgress } = options;
  const pdfPageCount = pages.filter(isPdfPage).length;
  // The PDF's pages take the first part of the progress, and image pages the rest.
  const between = (first, last) => ({
    signal,
    onProgress: (done, total) =>
      onProgress?.(Math.floor(first + ((last - first) * done) / total), pages.length),
  });
  const pdfPages = pdfPageCount > 0 && (await openPdfPages(original, choice, { signal }));
  const {
    pdf,
    saveOptions,
    changed = [],
    losesText = false,
  } = pdfPages ? await pdfPages.smaller(encoding, between(0, pdfPageCount)) : {};
  const renderedPages = [...changed];

  async function encode(page) {
    const smaller = await smallerImage(page, encoding);
    if (smaller) renderedPages.push(pages.indexOf(page));
    return smaller ?? asItIs(page);
  }

  const base = await compose(pages, folder, {
    ...between(pdfPageCount, pages.length),
    encode,
    openPdf: () => pdf,
    saveOptions,
    atOnce: COMPRESSED_AT_ONCE,
  });
  const version = await writeVersion(base, original.marks, (extension) => newPathIn(folder, extension));
  throwIfCancelled(options.signal);
  if (!isWorthKeeping(original.sizeBytes, version.sizeBytes)) return null;
  const compressed = { ...original, ...version };
  renderedPages.sort((a, b) => a - b);
  return { ...choice, original, compressed, renderedPages, losesText, folder };
}

/**
 * Compresses into a scratch folder and leaves the library as it is. Gives null where that saves too little,
 * and otherwise a result for `keepCopy`, `replaceOriginal` and `discardResult`, whose `compressed` is the
 * Document as it would be.
 */
export const compressDocument = (document, choice, options = {}) =>
  workOn(document, async (original) => {
    throwIfRefused(original, 'compress');
    const folder = newScratchFolder(original.id);
    let result = null;
    try {
      return (result = await compressInto(folder, original, choice, options));
    } finally {
      if (!result) await discardScratch(folder);
    }
  });

export const discardResult = ({ folder }) => discardScratch(folder);
