import { isWorthKeeping } from '../../lib/compression/levels';
import { encodingOf } from '../../lib/compression/steps';
import { workOn } from '../documents/documentQueue';
import { discardScratch, newScratchFolder } from '../scratch';
import { openContents } from './openContents';
import { writeResult } from './writeResult';

/**
 * Runs `make(folder, original, contents)` in a scratch folder, and leaves the library as it is. What that
 * gives, unless it is null, becomes a result to keep or to discard.
 */
export const makeResult = (document, choice, { open = openContents, signal }, make) =>
  workOn(document, async (original) => {
    const contents = await open(original, choice, signal);
    const folder = newScratchFolder(original.id);
    let made = null;
    try {
      made = await make(folder, original, contents);
      return made && { ...choice, ...made, original, folder };
    } finally {
      if (!made) await discardScratch(folder);
    }
  });

/** Compresses at a `level`. Gives null where that saves too little; see `writeResult` for the rest. */
export const compressDocument = (document, choice, options = {}) =>
  makeResult(document, choice, options, async (folder, original, contents) => {
    const encoding = encodingOf(choice.level, choice.bilevel);
    const made = await writeResult(folder, original, contents, () => encoding, options);
    return isWorthKeeping(original.sizeBytes, made.compressed.sizeBytes) ? made : null;
  });

export const discardResult = ({ folder }) => discardScratch(folder);
