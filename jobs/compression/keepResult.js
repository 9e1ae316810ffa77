import { UserError } from '../../lib/errors';
import { editRulesOf } from '../../lib/protection';
import { fittedTitle } from '../../lib/titles';
import { strings } from '../../locales';
import { workOn } from '../documents/documentQueue';
import { publish } from '../documents/publish';
import { actionCounted } from '../premium/freeActions';
import { discardResult } from './compressDocument';

// The result is copied, so that after a failure it is still whole and the user can try again.
async function keep(result, target) {
  const { compressed } = result;
  const document = await publish(compressed, compressed.marks, { ...target, alongside: actionCounted() });
  await discardResult(result);
  return document;
}

/** Saves a result as a new Document beside the original, and gives its record. */
export const keepCopy = (result) =>
  workOn(result.original, ({ id, title, folderId, source }) => {
    const fields = { title: fittedTitle(title, strings.compression.copySuffix), folderId, source };
    return keep(result, { fields: { ...fields, compressedFrom: id } });
  });

/** Puts a result in the original's place, and gives its record. */
export const replaceOriginal = (result) =>
  workOn(result.original, (current) => {
    const { copyOnly, warning } = editRulesOf(current, 'compress');
    if (copyOnly) throw new UserError(warning);
    if (current.fileUri !== result.original.fileUri)
      throw new UserError(strings.compression.changedMeanwhile);
    return keep(result, { id: current.id });
  });
