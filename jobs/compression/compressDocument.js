import { encodingOf, isWorthKeeping } from '../../lib/compression/levels';
import { canShrink } from '../../lib/compression/storedPages';
import { throwIfCancelled, UserError } from '../../lib/errors';
import { throwIfRefused } from '../../lib/protection';
import { strings } from '../../locales';
import { sizeOf } from '../../services/files';
import { documents } from '../../stores/library';
import { discardScratch, newScratchFolder } from '../scratch';
import { unmarkedVersionOf } from '../watermark/applyWatermark';
import { drawMarks, drawMarksOnAnyPdf } from '../watermark/drawMarks';
import { compressImported } from './compressImported';
import { compressStoredPages } from './compressStoredPages';
import { estimateImported } from './estimateImported';
import { estimateStoredPages } from './estimateStoredPages';

const hasStoredPages = ({ pages }) => pages.length > 0;

/** The Document's record as it is now. */
export function currentRecordOf({ id }) {
  const document = documents.get(id);
  if (!document) throw new UserError(strings.common.errors.deleted);
  return document;
}

/** Calls `onEstimate({ low, medium, strong }, settled)` with ever closer sizes, in bytes. */
export async function estimateDocument(document, { bilevel }, options) {
  throwIfRefused(document, 'compress');
  return (hasStoredPages(document) ? estimateStoredPages : estimateImported)(document, { bilevel }, options);
}

// Marks are drawn afresh where they can be: as part of a page they blur, and in black and white may vanish.
async function writeCompressed(original, choice, folder, options) {
  const [compress, draw] = hasStoredPages(original)
    ? [compressStoredPages, drawMarks]
    : [compressImported, drawMarksOnAnyPdf];
  const [plainUri, markedUri] = [`${folder}/plain.pdf`, `${folder}/marked.pdf`];
  const fields = await compress(
    original.unmarkedUri ? unmarkedVersionOf(original) : original,
    choice,
    plainUri,
    options,
  );
  if (!original.unmarkedUri) return { ...fields, fileUri: plainUri };
  await draw(plainUri, markedUri, original.marks);
  return { ...fields, fileUri: markedUri, unmarkedUri: plainUri };
}

/**
 * Compresses into a scratch folder and leaves the library as it is. Gives null where that saves too little,
 * and otherwise a result for `keepCopy`, `replaceOriginal` and `discardResult`, whose `compressed` is the
 * Document as it would be.
 */
export async function compressDocument(original, choice, options = {}) {
  throwIfRefused(original, 'compress');
  const encoding = encodingOf(choice.level, choice.bilevel);
  if (hasStoredPages(original) && !original.pages.some((page) => canShrink(page, encoding))) return null;
  const folder = newScratchFolder(original.id);
  let result = null;
  try {
    const { renderedPages, ...fields } = await writeCompressed(original, choice, folder, options);
    const sizeBytes = await sizeOf(fields.fileUri);
    throwIfCancelled(options.signal);
    currentRecordOf(original);
    if (isWorthKeeping(original.sizeBytes, sizeBytes)) {
      const compressed = { ...original, protection: null, ...fields, sizeBytes };
      result = { ...choice, original, compressed, renderedPages, folder };
    }
    return result;
  } catch (error) {
    // Deleting the Document takes its files away mid-run, and is the cause worth naming.
    currentRecordOf(original);
    throw error;
  } finally {
    if (!result) await discardScratch(folder);
  }
}

export const discardResult = ({ folder }) => discardScratch(folder);
