import { isWorthKeeping } from '../../lib/compression/levels';
import { throwIfCancelled, UserError } from '../../lib/errors';
import { throwIfRefused } from '../../lib/protection';
import { strings } from '../../locales';
import { sizeOf } from '../../services/files';
import { documents } from '../../stores/library';
import { discardScratch, newScratchFolder } from '../scratch';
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

async function compressFile(document, choice, folder, options) {
  const fileUri = `${folder}/compressed.pdf`;
  return { ...(await compressImported(document, choice, fileUri, options)), fileUri };
}

/**
 * Compresses into a scratch folder and leaves the library as it is. Gives null where that saves too little,
 * and otherwise a result for `keepCopy`, `replaceOriginal` and `discardResult`, whose `compressed` is the
 * Document as it would be.
 */
export async function compressDocument(original, choice, options = {}) {
  throwIfRefused(original, 'compress');
  const folder = newScratchFolder(original.id);
  let result = null;
  try {
    const compress = hasStoredPages(original) ? compressStoredPages : compressFile;
    const { renderedPages, ...fields } = await compress(original, choice, folder, options);
    const sizeBytes = await sizeOf(fields.fileUri);
    throwIfCancelled(options.signal);
    currentRecordOf(original);
    if (isWorthKeeping(original.sizeBytes, sizeBytes)) {
      const compressed = { ...original, protection: null, unmarkedUri: null, ...fields, sizeBytes };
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
