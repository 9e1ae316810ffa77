import { throwIfCancelled } from '../../lib/errors';
import { pause } from '../../lib/pause';
import {
  forgetDecodedPhotos,
  isInCloud,
  isScreenshot,
  listAssets,
  requestPhotoAccess,
} from '../../services/photoLibrary';
import { addAssets, resetCleanup, useCleanup } from '../../stores/cleanup';
import { examinePhoto, examineVideo } from './examineAsset';
import { openFingerprintCache } from './fingerprintCache';

// Decoding is native and off the main thread, so a few photos take little longer than one.
const ASSETS_AT_ONCE = 3;
const PROGRESS_EVERY_MS = 100;
const RESULTS_EVERY_MS = 15_000;

let running = null;

export const cancelScan = () => running?.abort();

/** Fills the cleanup store. The scan belongs to no screen, so it goes on while the user is elsewhere. */
export async function scanPhotos() {
  if (running) return;
  running = new AbortController();
  try {
    const access = await requestPhotoAccess();
    if (access === 'none') return resetCleanup({ status: 'denied' });
    resetCleanup({ status: 'scanning', isLimited: access === 'limited' });
    await scanLibrary(running.signal);
    useCleanup.setState({ status: 'done' });
  } catch (error) {
    useCleanup.setState({ status: 'stopped' });
    throw error;
  } finally {
    running = null;
  }
}

/** The quick groups come first: videos, then screenshots, then every other photo. */
async function scanLibrary(signal) {
  await forgetDecodedPhotos();
  const listed = await listAssets();
  const cache = await openFingerprintCache(listed);
  const { runStage, collect } = createStages(cache, signal);

  const collectPhoto = (photo, traits) =>
    collect(photo, async () => {
      if (!cache.get(photo)) cache.set(photo, { ...traits, ...(await examinePhoto(photo)) });
      return cache.get(photo);
    });

  const videos = listed.filter((asset) => asset.isVideo);
  await runStage('videos', videos, (video) => collect(video, () => examineVideo(video)));

  const photos = listed.filter((asset) => !asset.isVideo);
  const others = new Set();
  await runStage('screenshots', photos, async (photo) => {
    // Hashed at once, so that a screenshot is never offered for deleting before its copies are known.
    const isOne = cache.get(photo)?.isScreenshot ?? (await isScreenshot(photo));
    if (isOne) return collectPhoto(photo, { isScreenshot: true });
    others.add(photo);
    return null;
  });

  const inOrder = photos.filter((photo) => others.has(photo));
  await runStage('photos', inOrder, (photo) => collectPhoto(photo, { isScreenshot: false }));
}

function createStages(cache, signal) {
  const found = [];
  const skipped = { inCloud: 0, unreadable: 0 };
  let publishedAt = Date.now();

  async function collect(asset, examine) {
    if (!(await isInCloud(asset))) return { ...asset, ...(await examine()) };
    skipped.inCloud++;
    return null;
  }

  async function publish() {
    addAssets(found.splice(0));
    useCleanup.setState({ skipped: { ...skipped } });
    await cache.save();
    publishedAt = Date.now();
  }

  async function runStage(stage, assets, visit) {
    let reportedAt = 0;
    try {
      for (let done = 0; done < assets.length; done += ASSETS_AT_ONCE) {
        if (Date.now() - reportedAt >= PROGRESS_EVERY_MS) {
          useCleanup.setState({ progress: { stage, done, total: assets.length } });
          // Cached assets need no native call, and would otherwise leave no turn for drawing or for Cancel.
          await pause();
          reportedAt = Date.now();
        }
        throwIfCancelled(signal);
        for (const visited of await Promise.allSettled(
          assets.slice(done, done + ASSETS_AT_ONCE).map(visit),
        )) {
          if (visited.status === 'rejected') skipped.unreadable++;
          else if (visited.value) found.push(visited.value);
        }
        if (Date.now() - publishedAt >= RESULTS_EVERY_MS) await publish();
      }
    } finally {
      await publish();
    }
  }

  return { runStage, collect };
}
