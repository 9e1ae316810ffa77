import { LEVEL_NAMES } from '../../config/compression';
import { throwIfCancelled } from '../errors';
import { mapAtOnce } from '../mapAtOnce';
import { byLevel } from './levels';
import { createSizeModel, PROBE_LEVEL } from './sizeModel';

const OTHER_LEVELS = LEVEL_NAMES.filter((level) => level !== PROBE_LEVEL);

/**
 * Estimates a file's size at every level by really encoding pages, since encoders differ between phones:
 * up to `maxProbed` pages at the cheapest level, then `maxExact` of those at the other levels too.
 *
 * `pages` and `carryOver` are as for createSizeModel. `measure(index, level)` gives a page's encoded size,
 * and `sizeWith(bytesOfEachPage, level)` the file's, were its pages to encode to those sizes.
 * `onEstimate(bytesByLevel, settled)` hears each refinement.
 */
export async function estimateSizes(
  { pages, sizeWith, measure, carryOver = { low: 1, medium: 1 }, maxProbed = Infinity, maxExact, atOnce = 1 },
  { signal, onEstimate },
) {
  const model = createSizeModel(pages, carryOver);

  function report(settled) {
    throwIfCancelled(signal);
    const predictions = model.predictions();
    const estimates = byLevel((level) => Math.round(sizeWith(predictions[level], level)));
    onEstimate(estimates, settled);
    return estimates;
  }

  async function note([index, level]) {
    model.note(index, level, await measure(index, level));
    report(false);
  }
  const pairs = (indexes, levels) => indexes.flatMap((index) => levels.map((level) => [index, level]));

  // Typical pages go first, so that the early figures are already close.
  const probed =
    pages.length > maxProbed
      ? model.representatives(maxProbed)
      : [...new Set([...model.representatives(maxExact), ...pages.keys()])];
  await mapAtOnce(pairs(probed, [PROBE_LEVEL]), atOnce, note, { signal });
  const exact = model.representatives(maxExact, probed);
  await mapAtOnce(pairs(exact, OTHER_LEVELS), atOnce, note, { signal });
  return report(true);
}
