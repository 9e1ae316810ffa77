import { lossesOf } from '../../lib/compression/losses';
import { Cancelled, describeError, throwIfCancelled } from '../../lib/errors';
import { pagesOf } from '../../lib/pages/pageList';
import { editRulesOf } from '../../lib/protection';
import { documents } from '../../stores/library';
import { compressDocument, discardResult } from '../compression/compressDocument';
import { keepCopy, replaceOriginal } from '../compression/keepResult';
import { unlockDocument } from '../pdfs/unlock';
import { hasActionsLeft } from '../premium/freeActions';

/** The `count` of Documents that can be replaced, and the most that they could lose by it. */
export function lossesOfReplacing(chosen) {
  const replaced = chosen.filter((document) => !editRulesOf(document, 'compress').copyOnly);
  const losses = replaced.flatMap((original) =>
    lossesOf({ original, changedPages: [...pagesOf(original).keys()] }),
  );
  return { count: replaced.length, losses: [...new Set(['detail', ...losses])] };
}

async function compressOne(document, choice, options) {
  const result = await compressDocument(document, { level: choice.level, bilevel: false }, options);
  if (!result) return { outcome: 'optimized' };
  const { original } = result;
  const { copyOnly, warning } = editRulesOf(original, 'compress');
  const replaces = choice.replaces && !copyOnly;
  try {
    const kept = await (replaces ? replaceOriginal : keepCopy)(result);
    return { outcome: replaces ? 'replaced' : 'copied', document: original, kept, note: warning };
  } catch (error) {
    if (documents.get(original.id)?.fileUri === original.fileUri) throw error;
  } finally {
    await discardResult(result);
  }
  // Work that waited in the Document's queue has given it another file.
  return compressOne(document, choice, options);
}

const failure = (error) => ({ outcome: 'failed', note: describeError(error) });

/** Passwords are asked for first, so that the rest needs nobody. Gives the lines of those that stay locked. */
async function unlockAll(chosen) {
  const lines = new Map();
  for (const document of chosen) {
    await unlockDocument(document).catch((error) =>
      lines.set(document, error instanceof Cancelled ? { outcome: 'locked' } : failure(error)),
    );
  }
  return lines;
}

/**
 * Compresses Documents at one `level`, and keeps each result at once: as a copy, unless the choice `replaces`.
 * Gives a line for each, `{ document, outcome, kept, note }`, even after Cancel. One that Cancel or the free
 * limit kept it from `isLeft`.
 */
export async function compressEach(chosen, choice, { signal, onProgress } = {}) {
  async function attempt(document, index) {
    throwIfCancelled(signal);
    if (!hasActionsLeft()) return { outcome: 'limit', isLeft: true };
    // Keeping the result is one more step.
    const report = (done, total) => onProgress?.(index + done / (total + 1), chosen.length);
    report(0, 1);
    return compressOne(document, choice, { signal, onProgress: report });
  }
  const explain = (error) =>
    error instanceof Cancelled ? { outcome: 'cancelled', isLeft: true } : failure(error);

  onProgress?.(0, chosen.length);
  const locked = await unlockAll(chosen);
  const lines = [];
  for (const [index, document] of chosen.entries()) {
    lines.push({ document, ...(locked.get(document) ?? (await attempt(document, index).catch(explain))) });
  }
  return lines;
}
