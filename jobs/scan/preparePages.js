// Most of Save is the plain image of each page, which no edit changes. So it is made during the review.
import { pause } from '../../lib/pause';
import { moveFile } from '../../services/files';
import { derivedFile } from '../derivedFile';
import { isMakingPreviews } from '../pages/pagePreview';
import { writePlainImage } from '../pages/writePlainImage';

const REST_MS = 100;

const preparedImage = (imageUri) =>
  derivedFile(imageUri, 'plain.jpg', (path) => writePlainImage(imageUri, path));

/** Works through a draft's pages whenever no picture is awaited on screen. */
export async function preparePages(pages, signal) {
  for (const { imageUri } of pages) {
    do await pause(REST_MS);
    while (isMakingPreviews());
    if (signal.aborted) return;
    await preparedImage(imageUri).catch(() => {
      // Save tries again, and says why it cannot.
    });
  }
}

/** As `writePlainImage`, for a draft's page. */
export const takePreparedImage = async (imageUri, toPath) => moveFile(await preparedImage(imageUri), toPath);
