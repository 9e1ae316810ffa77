import { COMPRESSED_AT_ONCE, LEVEL_NAMES } from '../../config/compression';
import { bentThrough, fitUnder } from '../../lib/compression/fitUnder';
import { largestWorthKeeping } from '../../lib/compression/levels';
import { LAST_STEP, encodingAt, stepOf } from '../../lib/compression/steps';
import { UserError } from '../../lib/errors';
import { formatLimit, formatSize } from '../../lib/format';
import { strings } from '../../locales';
import { makeResult } from './compressDocument';
import { estimateItems } from './estimateDocument';
import { writeResult } from './writeResult';

/** No readable file fits. `smallestBytes` is the size of one that was really made, or else the original's. */
export class LimitTooSmall extends UserError {
  constructor(fitBytes, smallestBytes, hasShades) {
    super(strings.compression.fit.tooSmall(formatLimit(fitBytes), formatSize(smallestBytes)));
    Object.assign(this, { smallestBytes, hasShades });
  }
}

/** What `writeResult` gives at the best quality within `budget`, or else at the floor of readability. */
export async function writeFitted(folder, original, contents, { budget, bilevel }, options) {
  const { signal } = options;
  const encodingOf = (step) => encodingAt(step, bilevel);
  const items = contents.items.filter((item) => item.canShrink(encodingOf(LAST_STEP)));
  const canShrink = (at, step) => items[at].canShrink(encodingOf(step));
  const estimates = await estimateItems(items, { bilevel }, options);

  const curves = items.map((item, at) => {
    const atLevels = LEVEL_NAMES.map((level) => [stepOf(level), estimates[level][at]]);
    return bentThrough(atLevels, (step) => item.guess(encodingOf(step)));
  });
  const measure = (at, step) => (canShrink(at, step) ? items[at].measure(encodingOf(step), signal) : null);

  function sizeWith(sizes, steps) {
    const pairs = items.map((item, at) => [item, sizes[at]]).filter((_, at) => canShrink(at, steps[at]));
    return contents.outcomeOf(pairs).sizeBytes;
  }

  async function write(steps) {
    const stepsByItem = new Map(items.map((item, at) => [item, steps[at]]));
    const encodingFor = (item) => encodingOf(stepsByItem.get(item) ?? LAST_STEP);
    const made = await writeResult(folder, original, contents, encodingFor, { signal });
    return { made, sizeBytes: made.compressed.sizeBytes };
  }

  const search = { curves, measure, sizeWith, write, atOnce: COMPRESSED_AT_ONCE };
  return (await fitUnder(budget, search, options)).made;
}

/** Like `compressDocument`, to at most `fitBytes`. Gives null if it fits already, or throws LimitTooSmall. */
export const fitDocument = (document, choice, options = {}) =>
  makeResult(document, choice, options, async (folder, original, contents) => {
    const { fitBytes } = choice;
    if (original.sizeBytes <= fitBytes) return null;
    const worthKeeping = largestWorthKeeping(original.sizeBytes);
    const budget = Math.min(fitBytes, worthKeeping);
    const made = await writeFitted(folder, original, contents, { ...choice, budget }, options);
    const { sizeBytes } = made.compressed;
    if (sizeBytes <= budget) return made;
    const hasShades = !choice.bilevel && contents.items.some(({ isBilevel }) => !isBilevel);
    throw new LimitTooSmall(fitBytes, sizeBytes <= worthKeeping ? sizeBytes : original.sizeBytes, hasShades);
  });
