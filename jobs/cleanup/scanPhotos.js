import { throwIfCancelled } from '../../lib/errors';
import { pause } from '../../lib/pause';
import { whileAwake } from '../../services/keepAwake';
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
    await whileAwake(() => scanLibrary(running.signal));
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
  const others = [];
  await runStage('screenshots', photos, async (photo) => {
    // Hashed at once, so that a screenshot is never offered for deleting before its copies are known.
    const isOne = cache.get(photo)?.isScreenshot ?? (await isScreenshot(photo));
    if (isOne) await collectPhoto(photo, { isScreenshot: true });
    else others.push(photo);
  });

  await runStage('photos', others, (photo) => collectPhoto(photo, { isScreenshot: false }));
}

function createStages(cache, signal) {
  const found = [];
  const skipped = { inCloud: 0, unreadable: 0 };
  let publishedAt = Date.now();

  async function collect(asset, examine) {
    if (await isInCloud(asset)) skipped.inCloud++;
    else found.push({ ...asset, ...(await examine()) });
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
      for (const [done, asset] of assets.entries()) {
        if (Date.now() - reportedAt >= PROGRESS_EVERY_MS) {
          useCleanup.setState({ progress: { stage, done, total: assets.length } });
          // Cached assets need no native call, and would otherwise leave no turn for drawing or for Cancel.
          await pause();
          reportedAt = Date.now();
        }
        throwIfCancelled(signal);
        await visit(asset).catch(() => skipped.unreadable++);
        if (Date.now() - publishedAt >= RESULTS_EVERY_MS) await publish();
      }
    } finally {
      await publish();
    }
  }

  return { runStage, collect };
}
