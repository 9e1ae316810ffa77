import { throwIfCancelled } from '../errors';
import { mapAtOnce } from '../mapAtOnce';
import { meanOf, totalOf } from '../numbers';
import { groupAlike } from './groupAlike';
import { byLevel } from './levels';

/**
 * Estimates each item's size at every level by really encoding a few. Items that look alike form up to
 * `maxProbed` groups, and one of each is encoded at Strong, which is quickest. Those groups form `maxExact`
 * larger ones, and one item of each is encoded at the other levels. A group shares its item's error.
 *
 * An item is `{ bytes, guess: { low, medium, strong } }`, and `measure(index, level)` gives its real size.
 * `carryOver` is the share of a guess's error at Strong that it has at another level too. Gives the sizes
 * as `{ low: [...], medium, strong }`, and tells `onSizes` of the guesses and of each refinement.
 */
export async function estimateSizes(
  { items, measure, carryOver = { low: 1, medium: 1 }, maxProbed, maxExact, atOnce = 1 },
  { signal, onSizes } = {},
) {
  const entries = items.map((item, index) => ({ ...item, index, errors: {} }));

  function sizesAt(level, expectedOf) {
    const known = entries.map(({ errors }) => errors[level]).filter(Boolean);
    const usual = meanOf(known) || 1;
    return entries.map((entry) => expectedOf(entry, level) * (entry.errors[level] ?? usual));
  }
  const guessed = (entry, level) => entry.guess[level];
  const carriedFrom = (strong) => (entry, level) =>
    entry.guess[level] * (strong[entry.index] / entry.guess.strong) ** carryOver[level];

  function sizes() {
    const strong = sizesAt('strong', guessed);
    return byLevel((level) => (level === 'strong' ? strong : sizesAt(level, carriedFrom(strong))));
  }

  function learn(groups, levels, expectedOf) {
    async function note([{ typical, members }, level]) {
      const error = (await measure(typical.index, level)) / expectedOf(typical, level);
      for (const { errors } of members) errors[level] = error;
      throwIfCancelled(signal);
      onSizes?.(sizes());
    }
    const pairs = levels.flatMap((level) => groups.map((group) => [group, level]));
    return mapAtOnce(pairs, atOnce, note, { signal });
  }

  onSizes?.(sizes());
  const guessOf = ({ guess }) => guess.strong;
  const groups = groupAlike(entries, maxProbed, guessOf, (entry) => [entry.bytes, guessOf(entry)]);
  await learn(groups, ['strong'], guessed);

  const { strong } = sizes();
  const weightOf = ({ members }) => totalOf(members.map(({ index }) => strong[index]));
  const sharesOf = ({ typical: { index, bytes, guess } }) => [strong[index] / bytes, guess.low / bytes];
  const larger = groupAlike(groups, maxExact, weightOf, sharesOf).map(({ typical, members }) => ({
    ...typical,
    members: members.flatMap((group) => group.members),
  }));
  await learn(larger, ['low', 'medium'], carriedFrom(strong));
  return sizes();
}
