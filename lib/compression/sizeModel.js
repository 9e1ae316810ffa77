import { byLevel } from './levels';

/** The cheapest level to encode. What it shows about a page says much about the other levels. */
export const PROBE_LEVEL = 'strong';

// Distances between pages are logarithms of size ratios: twins are within 3 %, strangers 7 times apart.
const TWIN_DISTANCE = 0.03;
const UNLIKE_DISTANCE = 2;
// Keeps the choice of representatives linear in the number of pages.
const MAX_CANDIDATES = 40;

const sum = (values) => values.reduce((total, value) => total + value, 0);
const logRatio = (a, b) => Math.log(Math.max(a, 1) / Math.max(b, 1));
const spreadOut = (items, count) =>
  items.length <= count
    ? items
    : Array.from({ length: count }, (_, i) => items[Math.floor((i * items.length) / count)]);

/**
 * Predicts each page's size at each level from the pages encoded so far.
 *
 * Each page comes with its size as it stands and a rough guess for each level. A page that was not encoded
 * takes the error of the guess from the pages that were, most from those that resemble it. `carryOver` is
 * the share of a page's error at the probe level that its guess for another level has too.
 */
export function createSizeModel(pages, carryOver) {
  const entries = pages.map((page, index) => ({ ...page, index, measured: {} }));
  const measuredAt = (level) => entries.filter((entry) => level in entry.measured);

  function distance(a, b) {
    const probesApart = logRatio(a.measured[PROBE_LEVEL], b.measured[PROBE_LEVEL]);
    return Math.hypot(
      logRatio(a.bytes, b.bytes),
      logRatio(a.guess[PROBE_LEVEL], b.guess[PROBE_LEVEL]),
      probesApart || 0,
    );
  }

  function expected(entry, level) {
    if (level === PROBE_LEVEL) return entry.guess[level];
    const probeError = entry.probe / entry.guess[PROBE_LEVEL];
    return entry.guess[level] * probeError ** carryOver[level];
  }

  function predict(entry, level, known) {
    if (level in entry.measured) return entry.measured[level];
    let weights = 0;
    let errors = 0;
    for (const other of known) {
      const weight = 1 / (TWIN_DISTANCE + distance(entry, other)) ** 2;
      weights += weight;
      errors += weight * logRatio(other.measured[level], expected(other, level));
    }
    return expected(entry, level) * Math.exp(weights && errors / weights);
  }

  return {
    note(index, level, bytes) {
      entries[index].measured[level] = bytes;
    },

    /** For each level, the encoded bytes of every page. */
    predictions() {
      const probed = measuredAt(PROBE_LEVEL);
      for (const entry of entries) entry.probe = predict(entry, PROBE_LEVEL, probed);
      return byLevel((level) => {
        const known = measuredAt(level);
        return entries.map((entry) => predict(entry, level, known));
      });
    },

    /** The indexes of `count` pages, chosen one by one so that most bytes lie in pages like a chosen one. */
    representatives(count, among = entries.map((entry) => entry.index)) {
      const candidates = spreadOut(among, Math.max(count, MAX_CANDIDATES)).map((index) => ({
        index,
        distances: entries.map((entry) => distance(entry, entries[index])),
      }));
      let gaps = entries.map(() => UNLIKE_DISTANCE);
      const gainOf = ({ distances }) =>
        sum(entries.map((entry, i) => entry.guess[PROBE_LEVEL] * Math.max(0, gaps[i] - distances[i])));
      const chosen = [];
      while (chosen.length < count && candidates.length > 0) {
        const gains = candidates.map(gainOf);
        const [best] = candidates.splice(gains.indexOf(Math.max(...gains)), 1);
        gaps = gaps.map((gap, i) => Math.min(gap, best.distances[i]));
        chosen.push(best.index);
      }
      return chosen;
    },
  };
}
