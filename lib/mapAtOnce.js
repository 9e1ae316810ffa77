import pLimit from 'p-limit';
import { throwIfCancelled } from './errors';

/**
 * What `work(item, index)` gives for each item, with `atOnce` of them under way. After a failure no more
 * start, and it is thrown only when the rest have ended, so that the caller can tidy up.
 */
export async function mapAtOnce(items, atOnce, work, { signal, onProgress } = {}) {
  const limit = pLimit(atOnce);
  const failures = [];
  let done = 0;

  async function attempt(item, index) {
    if (failures.length > 0) return undefined;
    throwIfCancelled(signal);
    const result = await work(item, index);
    onProgress?.(++done, items.length);
    return result;
  }

  if (items.length > 0) onProgress?.(0, items.length);
  const results = await Promise.all(
    items.map((item, index) => limit(() => attempt(item, index).catch((error) => failures.push(error)))),
  );
  if (failures.length > 0) throw failures[0];
  return results;
}
