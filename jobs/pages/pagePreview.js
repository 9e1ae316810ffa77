import pLimit from 'p-limit';

import { PAGES_AT_ONCE, PREVIEW_QUALITY, STORED_PAGE } from '../../config/scan';
import { isImagePage } from '../../lib/pages/pageList';
import { lookOf, savedPictureOf } from '../../lib/pages/savedPicture';
import { writeFile } from '../../services/files';
import { derivedFile } from '../derivedFile';
import { renderedPreview } from '../pdfs/renderedPreview';
import { encodePage } from './encodePage';

const inTurn = pLimit(PAGES_AT_ONCE);

export const isMakingPreviews = () => inTurn.activeCount > 0;

/** A saved JPEG has the page's look already. */
function quickestOf(page) {
  const { kind, uri, size } = savedPictureOf(page) ?? {};
  return kind === 'jpeg' ? { imageUri: uri, size, rotation: page.rotation } : page;
}

function imagePreview(page, longSide) {
  const encoding = { dpi: STORED_PAGE.dpi, quality: PREVIEW_QUALITY, bilevel: false, maxLongSide: longSide };
  return derivedFile(page.imageUri, `${longSide}-${page.rotation}-${lookOf(page)}.jpg`, async (path) => {
    const { bytes } = await inTurn(() => encodePage(page, encoding));
    await writeFile(path, bytes);
  });
}

/** The location of a JPEG of a page with all its edits, at most `longSide` pixels long. */
export const pagePreview = (page, longSide) =>
  isImagePage(page)
    ? imagePreview(quickestOf(page), longSide)
    : renderedPreview(page.pdfUri, page.pdfPage, longSide, page.rotation);
