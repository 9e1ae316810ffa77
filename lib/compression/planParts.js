import { firstWhere } from '../firstWhere';
import { totalOf } from '../numbers';

// Leaves room for what each part needs again, such as metadata.
const FILLED_SHARE = 0.97;

/**
 * The fewest runs of pages, `{ start, end }` with `end` left out, that should each weigh under `limit`, made
 * as even as can be. `shares` are the `parts` of `weighPages` for the file.
 */
export function planParts({ sizeBytes, pageCount }, shares, limit) {
  const usedBy = Array.from({ length: pageCount }, () => []);
  for (const share of shares) for (const index of share.users) usedBy[index].push(share);
  const bytesOf = (some) => totalOf(some, ({ bytes }) => bytes);
  const frameBytes = Math.max(0, sizeBytes - bytesOf(shares)) / pageCount;

  function runsOf(capacity) {
    const runs = [];
    let held;
    let bytes = Infinity;
    usedBy.forEach((used, index) => {
      bytes += frameBytes + bytesOf(used.filter((share) => !held?.has(share)));
      if (bytes > capacity) {
        runs.push({ start: index });
        held = new Set();
        bytes = frameBytes + bytesOf(used);
      }
      for (const share of used) held.add(share);
      runs.at(-1).end = index + 1;
    });
    return runs;
  }

  const most = Math.floor(limit * FILLED_SHARE);
  const { length } = runsOf(most);
  return runsOf(firstWhere(most, (capacity) => runsOf(capacity).length <= length));
}
