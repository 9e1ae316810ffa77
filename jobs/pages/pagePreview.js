import pLimit from 'p-limit';

import { PAGES_AT_ONCE, PREVIEW_QUALITY, STORED_PAGE } from '../../config/scan';
import { lookOf, savedPictureOf } from '../../lib/pages/savedPicture';
import { writeFile } from '../../services/files';
import { derivedFile } from '../derivedFile';
import { encodePage } from './encodePage';

const inTurn = pLimit(PAGES_AT_ONCE);

export const isMakingPreviews = () => inTurn.activeCount > 0;

/** A saved JPEG has the page's look already. */
function quickestOf(page) {
  const { kind, uri, size } = savedPictureOf(page) ?? {};
  return kind === 'jpeg' ? { imageUri: uri, size, rotation: page.rotation } : page;
}

/** The path of a cached JPEG of a page with all its edits, at most `longSide` pixels long. */
export function pagePreview(wanted, longSide) {
  const page = quickestOf(wanted);
  const encoding = { dpi: STORED_PAGE.dpi, quality: PREVIEW_QUALITY, bilevel: false, maxLongSide: longSide };
  return derivedFile(page.imageUri, `${longSide}-${page.rotation}-${lookOf(page)}.jpg`, async (path) => {
    const { bytes } = await inTurn(() => encodePage(page, encoding));
    await writeFile(path, bytes);
  });
}
