import { planParts } from '../../lib/compression/planParts';
import { encodingOf } from '../../lib/compression/steps';
import { UserError } from '../../lib/errors';
import { formatLimit, formatSize } from '../../lib/format';
import { isImagePage, packPages, pagesOf } from '../../lib/pages/pageList';
import { pauses } from '../../lib/pause';
import { strings } from '../../locales';
import { openStoredPdf } from '../pdfs/storedPdf';
import { makeResult } from './compressDocument';
import { writeFitted } from './fitDocument';
import { openContents } from './openContents';
import { writeResult, writeTrial } from './writeResult';

const text = strings.compression.split;

// A part ends up near Strong, where its pages have been measured already.
const ONLY_AT_STRONG = { maxExact: 0 };

async function rangesFor(document, fitBytes, signal) {
  const { narrowResources } = await import('../../lib/compression/narrowResources');
  const { weighPages } = await import('../../lib/compression/weighPages');
  const pdf = await openStoredPdf(document.fileUri);
  await narrowResources(pdf, pauses(signal));
  return planParts(document, weighPages(pdf).parts, fitBytes);
}

async function writePart(folder, original, pages, choice, signal) {
  const whole = await writeTrial(folder, original, pages, { signal });
  if (whole.sizeBytes <= choice.fitBytes) return { compressed: whole };
  // The original's images have their encodings cached.
  const sources = pagesOf(whole).map((page, at) => (isImagePage(page) ? pages[at] : page));
  const part = { ...whole, pages: packPages(sources) };
  const contents = await openContents(part, choice, signal);
  const target = { ...choice, budget: choice.fitBytes };
  return writeFitted(folder, part, contents, target, { signal, samples: ONLY_AT_STRONG });
}

/**
 * Cuts a Document into as few parts as fit `fitBytes` at Strong, then gives each the best quality that fits.
 * Gives a result for `keepParts`, whose `parts` are `{ start, end, compressed, losesText }`.
 */
export const splitDocument = (document, choice, options = {}) =>
  makeResult(document, choice, options, async (folder, original, contents) => {
    const { signal } = options;
    const { fitBytes, bilevel } = choice;
    const onProgress = (done) => options.onProgress?.(done, 2 * original.pageCount);
    const atStrong = () => encodingOf('strong', bilevel);
    const strong = await writeResult(folder, original, contents, atStrong, { signal, onProgress });
    const ranges = await rangesFor(strong.compressed, fitBytes, signal);
    const parts = [];
    while (ranges.length > 0) {
      const { start, end } = ranges.shift();
      onProgress(original.pageCount + start);
      const part = await writePart(folder, original, pagesOf(original).slice(start, end), choice, signal);
      const { sizeBytes } = part.compressed;
      const middle = Math.floor((start + end) / 2);
      if (sizeBytes <= fitBytes) parts.push({ ...part, start, end });
      else if (middle > start) ranges.unshift({ start, end: middle }, { start: middle, end });
      else throw new UserError(text.pageTooLarge(end, formatSize(sizeBytes), formatLimit(fitBytes)));
    }
    return { parts };
  });
