import { filesOf } from '../../lib/backup/manifest';
import { totalOf } from '../../lib/numbers';
import { pauses } from '../../lib/pause';
import { sizeOf } from '../../services/files';

// A stored file never changes, so neither does the size of a record's files.
const known = new WeakMap();

async function bytesOf(record) {
  const sizes = await Promise.all(filesOf(record).map(sizeOf));
  return totalOf(sizes);
}

/** What the files of these records occupy. The cache is left out, since the system frees that by itself. */
export async function spaceUsedBy(records, signal) {
  const pause = pauses(signal);
  let total = 0;
  for (const record of records) {
    await pause();
    if (!known.has(record)) known.set(record, await bytesOf(record));
    total += known.get(record);
  }
  return total;
}
