import pLimit from 'p-limit';

import { PAGES_AT_ONCE, PREVIEW_QUALITY, STORED_PAGE } from '../../config/scan';
import { writeFile } from '../../services/files';
import { derivedFile } from '../derivedFile';
import { encodePage } from './encodePage';

const inTurn = pLimit(PAGES_AT_ONCE);

export const isMakingPreviews = () => inTurn.activeCount > 0;

/** The path of a cached JPEG of a page with its rotation and filter, at most `longSide` pixels long. */
export function pagePreview(page, longSide) {
  const encoding = { dpi: STORED_PAGE.dpi, quality: PREVIEW_QUALITY, bilevel: false, maxLongSide: longSide };
  return derivedFile(page.imageUri, `${longSide}-${page.rotation}-${page.filter}.jpg`, async (path) => {
    const { bytes } = await inTurn(() => encodePage(page, encoding));
    await writeFile(path, bytes);
  });
}
