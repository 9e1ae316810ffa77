// Most of Save is encoding each page, so that is done during the review.
import { savedPictureOf } from '../../lib/pages/savedPicture';
import { isImagePage } from '../../lib/pages/pageList';
import { pause } from '../../lib/pause';
import { asSaved, storedSourceOf } from '../pages/cachedPicture';
import { isMakingPreviews } from '../pages/pagePreview';

const REST_MS = 100;

export async function previewsShown() {
  do await pause(REST_MS);
  while (isMakingPreviews());
}

/** Works through pages whenever no picture is awaited on screen. */
async function prepareEach(pages, prepare, signal) {
  for (const page of pages.filter(isImagePage)) {
    await previewsShown();
    if (signal.aborted) return;
    await prepare(page).catch(() => {
      // Save tries again, and says why it cannot.
    });
  }
}

export function preparePages(pages, signal) {
  const unsaved = pages.filter((page) => !savedPictureOf(page));
  return prepareEach(unsaved, asSaved, signal);
}

/** The part of the work that is the same for any crop and filter. */
export function prepareSources(pages, signal) {
  const photos = pages.filter(({ width }) => !width);
  return prepareEach(photos, storedSourceOf, signal);
}
