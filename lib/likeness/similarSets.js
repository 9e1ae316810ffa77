import { SIMILAR_MAX_DISTANCE, SIMILAR_WINDOW_MS } from '../../config/cleanup';
import { hashDistance } from './perceptualHash';

// A bulk import can date thousands of photos to one minute, so sets are looked up, not searched.
// Two hashes under 8 bits apart differ by at most one bit in one of their four 16-bit quarters.
const QUARTERS = 4;
const QUARTER_BITS = 16;
const FLIPS = [0, ...Array.from({ length: QUARTER_BITS }, (_, bit) => 1 << bit)];
const NONE = -1;

/**
 * Sets of photos that look like their set's first and were taken soon after it. Comparing with
 * the first alone keeps a slow pan from chaining unlike photos together. `photos` are oldest first.
 */
export function similarSets(photos) {
  const firsts = createFirstsIndex(photos);
  const sets = new Map();
  photos.forEach((photo, position) => {
    const first = firsts.earliestLike(photo);
    if (first === NONE) firsts.add(position);
    else if (sets.has(first)) sets.get(first).push(photo);
    else sets.set(first, [photos[first], photo]);
  });
  return [...sets.values()];
}

function createFirstsIndex(photos) {
  // For each value of each quarter, a list of positions in `photos`, linked from newest to oldest.
  const newest = new Int32Array(QUARTERS << QUARTER_BITS).fill(NONE);
  const older = new Int32Array(QUARTERS * photos.length);
  let oldestInWindow = 0;
  let lastAdded = NONE;

  function add(position) {
    for (let quarter = 0; quarter < QUARTERS; quarter++) {
      const slot = slotOf(photos[position].hash, quarter);
      older[position * QUARTERS + quarter] = newest[slot];
      newest[slot] = position;
    }
    lastAdded = position;
  }

  function earliestLike({ hash, takenAt }) {
    while (takenAt - photos[oldestInWindow].takenAt > SIMILAR_WINDOW_MS) oldestInWindow++;
    const oldest = oldestInWindow;
    if (lastAdded < oldest) return NONE;

    let earliest = NONE;
    for (let quarter = 0; quarter < QUARTERS; quarter++) {
      const slot = slotOf(hash, quarter);
      for (let flip = 0; flip <= QUARTER_BITS; flip++) {
        for (let at = newest[slot ^ FLIPS[flip]]; at >= oldest; at = older[at * QUARTERS + quarter]) {
          const isEarlier = earliest === NONE || at < earliest;
          if (isEarlier && hashDistance(hash, photos[at].hash) <= SIMILAR_MAX_DISTANCE) earliest = at;
        }
      }
    }
    return earliest;
  }

  return { add, earliestLike };
}

function slotOf(hash, quarter) {
  const value = (hash[quarter >> 1] >>> ((quarter & 1) * QUARTER_BITS)) & 0xffff;
  return (quarter << QUARTER_BITS) | value;
}
