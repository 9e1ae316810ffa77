// Most of Save is encoding each page, so that is done during the review.
import { savedPictureOf } from '../../lib/pages/savedPicture';
import { isImagePage } from '../../lib/pages/pageList';
import { pause } from '../../lib/pause';
import { asSaved } from '../pages/cachedPicture';
import { isMakingPreviews } from '../pages/pagePreview';

const REST_MS = 100;

export async function previewsShown() {
  do await pause(REST_MS);
  while (isMakingPreviews());
}

/** Works through a draft's pages whenever no picture is awaited on screen. */
export async function preparePages(pages, signal) {
  for (const page of pages.filter((listed) => isImagePage(listed) && !savedPictureOf(listed))) {
    await previewsShown();
    if (signal.aborted) return;
    await asSaved(page).catch(() => {
      // Save tries again, and says why it cannot.
    });
  }
}
