import { SET_KINDS } from '../../config/cleanup';
import { countUnchecked, uncheckedPairs, versionOf } from '../../lib/likeness/extras';
import { ViewCannotStart } from '../../services/hiddenViews/connection';
import {
  forgetDecodedPhotos,
  isScreenshot,
  listAssets,
  requestPhotoAccess,
} from '../../services/photoLibrary';
import { resetCleanup, updateAssets, useCleanup } from '../../stores/cleanup';
import { holdReading } from '../../stores/reading';
import { isRepeatOf } from './comparePhotos';
import { examinePhoto, examineVideo } from './examineAsset';
import { openFingerprintCache } from './fingerprintCache';
import { createStages } from './stages';

let running = null;

export const cancelScan = () => running?.abort();

/** Fills the cleanup store. The scan belongs to no screen, so it goes on while the user is elsewhere. */
export const scanPhotos = () =>
  runAlone(async (signal) => {
    const access = await requestPhotoAccess();
    if (access === 'none') return resetCleanup({ status: 'denied' });
    resetCleanup({ status: 'scanning', isLimited: access === 'limited' });
    await forgetDecodedPhotos();
    const listed = await listAssets();
    const cache = await openFingerprintCache(listed);
    await examineAll(listed, cache, signal);
    await checkExtras(cache, signal);
  });

/** For when a set has lost its best photo, and the rest must be held against the next best. */
export async function recheckExtras() {
  const { status, assets, groups } = useCleanup.getState();
  if (status !== 'done' || countUnchecked(groups) === 0) return;
  await runAlone(async (signal) => {
    useCleanup.setState({ status: 'scanning' });
    await checkExtras(await openFingerprintCache(assets), signal);
  });
}

async function runAlone(work) {
  if (running) return;
  running = new AbortController();
  try {
    await work(running.signal).finally(holdReading());
  } catch (error) {
    useCleanup.setState({ status: 'stopped' });
    throw error;
  } finally {
    running = null;
  }
}

/** The quick groups come first: videos, then screenshots, then every other photo. */
async function examineAll(listed, cache, signal) {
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

/** The scan's last part. */
async function checkExtras(cache, signal) {
  const { runStage } = createStages(cache, signal);
  let failure = null;
  async function check({ photo, best }) {
    if (failure instanceof ViewCannotStart) return null;
    // A pair that cannot be compared is not selected, and the next scan tries it again.
    const isRepeat = await isRepeatOf(best, photo, signal).catch((error) => {
      failure = error;
      return null;
    });
    if (isRepeat === null) return null;
    const repeats = { ...photo.repeats, [versionOf(best)]: isRepeat };
    if (cache.get(photo)) cache.set(photo, { ...cache.get(photo), repeats });
    return { ...photo, repeats };
  }
  for (const kind of SET_KINDS) {
    // One at a time, since a photo may be decoded whole.
    await runStage(kind, uncheckedPairs(useCleanup.getState().groups[kind]), check, {
      atOnce: 1,
      store: updateAssets,
    });
  }
  useCleanup.setState({ status: 'done' });
}
