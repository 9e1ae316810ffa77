import { UserError } from '../../lib/errors';
import { formatLimit } from '../../lib/format';
import { partTitle } from '../../lib/pages/partTitle';
import { editRulesOf } from '../../lib/protection';
import { fittedTitle } from '../../lib/titles';
import { strings } from '../../locales';
import { workOn } from '../documents/documentQueue';
import { publish, publishTogether } from '../documents/publish';
import { actionCounted } from '../premium/freeActions';
import { discardResult } from './compressDocument';

const text = strings.compression;

const suffixOf = ({ level, fitBytes, bilevel }) =>
  text.copySuffix(fitBytes ? text.fit.under(formatLimit(fitBytes)) : text.levels[level].name, bilevel);

const limitOf = ({ fitBytes }) => (fitBytes ? { fitBytes } : {});

const fieldsOfCopy = ({ id, folderId, source }, result, title) => ({
  title,
  folderId,
  source,
  compressedFrom: id,
  ...limitOf(result),
});

// The result is copied, so that after a failure it is still whole and the user can try again.
async function keep(result, target) {
  const { compressed } = result;
  const document = await publish(compressed, compressed.marks, { ...target, alongside: actionCounted() });
  await discardResult(result);
  return document;
}

/** Saves a result as a new Document beside the original, and gives its record. */
export const keepCopy = (result) =>
  workOn(result.original, (current) =>
    keep(result, { fields: fieldsOfCopy(current, result, fittedTitle(current.title, suffixOf(result))) }),
  );

/** Saves the parts of a split as new Documents beside the original, in one step that is one action. */
export const keepParts = (result) =>
  workOn(result.original, (current) => {
    // The library lists the newest first, and the parts should read in order.
    const now = Date.now();
    const copies = result.parts.map(({ compressed }, index, { length }) => ({
      base: compressed,
      marks: compressed.marks,
      fields: {
        ...fieldsOfCopy(current, result, partTitle(current.title, index, length)),
        updatedAt: new Date(now - index).toISOString(),
      },
    }));
    return publishTogether(copies, actionCounted());
  });

/** Puts a result in the original's place, and gives its record. */
export const replaceOriginal = (result) =>
  workOn(result.original, (current) => {
    const { copyOnly, warning } = editRulesOf(current, 'compress');
    if (copyOnly) throw new UserError(warning);
    if (current.fileUri !== result.original.fileUri) throw new UserError(text.changedMeanwhile);
    return keep(result, { id: current.id, fields: limitOf(result) });
  });
