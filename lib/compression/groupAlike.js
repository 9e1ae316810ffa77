import { totalOf } from '../numbers';

// Beyond so many pairs of items, only some items are candidates.
const MAX_PAIRS = 10_000;
// Distances are logarithms of ratios: items this far apart say nothing about each other.
const UNLIKE = 3;

const distance = (a, b) => Math.hypot(...a.map((value, at) => value - b[at]));
const indexOfLeast = (values) => values.indexOf(Math.min(...values));

/**
 * Up to `count` groups, each of the `members` that are most like its `typical` one. Those are chosen in turn,
 * so that most of the weight lies near one. `traitsOf(item)` gives positive numbers, compared by ratio.
 */
export function groupAlike(items, count, weightOf, traitsOf) {
  const weights = items.map(weightOf);
  const traits = items.map((item) => traitsOf(item).map(Math.log));
  const heaviestFirst = [...items.keys()].sort((a, b) => weights[b] - weights[a]);
  const stride = Math.ceil(items.length / Math.max(count, MAX_PAIRS / items.length));
  const candidates = heaviestFirst
    .filter((_, rank) => rank < count || rank % stride === 0)
    .map((at) => ({
      typical: items[at],
      members: [],
      distances: traits.map((other) => distance(other, traits[at])),
    }));

  const groups = [];
  let gaps = items.map(() => UNLIKE);
  const leftBy = ({ distances }) => totalOf(gaps, (gap, at) => weights[at] * Math.min(gap, distances[at]));
  while (groups.length < count && candidates.length > 0) {
    const [best] = candidates.splice(indexOfLeast(candidates.map(leftBy)), 1);
    gaps = gaps.map((gap, at) => Math.min(gap, best.distances[at]));
    groups.push(best);
  }

  items.forEach((item, at) => {
    const apart = groups.map(({ typical, distances }) => (typical === item ? -1 : distances[at]));
    groups[indexOfLeast(apart)]?.members.push(item);
  });
  return groups;
}
