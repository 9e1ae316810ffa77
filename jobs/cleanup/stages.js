import { throwIfCancelled } from '../../lib/errors';
import { mapAtOnce } from '../../lib/mapAtOnce';
import { pauses } from '../../lib/pause';
import { isInCloud } from '../../services/photoLibrary';
import { addAssets, useCleanup } from '../../stores/cleanup';

// Decoding is native and off the main thread, so a few photos take little longer than one.
const ASSETS_AT_ONCE = 3;
const PROGRESS_EVERY_MS = 100;
const RESULTS_EVERY_MS = 15_000;

/** Runs the stages of a scan, and shows their progress and results as they come. */
export function createStages(cache, signal) {
  const skipped = { ...useCleanup.getState().skipped };
  // Cached assets need no native call, and would otherwise leave no turn for drawing or for Cancel.
  const pauseIfDue = pauses(signal);

  async function collect(asset, examine) {
    if (!(await isInCloud(asset))) return { ...asset, ...(await examine()) };
    skipped.inCloud++;
    return null;
  }

  /** `visit(item)` gives an asset to `store`, or null. */
  async function runStage(stage, items, visit, { atOnce = ASSETS_AT_ONCE, store = addAssets } = {}) {
    const found = [];
    let [reportedAt, publishedAt] = [0, Date.now()];
    let saving = Promise.resolve();

    function publish() {
      publishedAt = Date.now();
      if (found.length > 0) store(found.splice(0));
      useCleanup.setState({ skipped: { ...skipped } });
      saving = saving.then(cache.save);
      return saving;
    }

    function onProgress(done, total) {
      if (Date.now() - reportedAt < PROGRESS_EVERY_MS) return;
      reportedAt = Date.now();
      useCleanup.setState({ progress: { stage, done, total } });
    }

    async function step(item) {
      await pauseIfDue();
      await visit(item).then(
        (asset) => asset && found.push(asset),
        () => skipped.unreadable++,
      );
      if (Date.now() - publishedAt >= RESULTS_EVERY_MS) await publish();
    }

    await mapAtOnce(items, atOnce, step, { signal, onProgress }).finally(publish);
    throwIfCancelled(signal);
  }

  return { runStage, collect };
}
