import { IMPORTED_PICTURES_SEARCHED } from '../../config/scan';
import { isImagePage } from '../../lib/pages/pageList';
import { findPage } from '../pages/findPage';

/** The first of these Documents with a picture that could be cropped to a page, if any. It never fails. */
export async function findPhotographedPages(documents, signal) {
  for (const document of documents) {
    for (const { imageUri } of document.pages.filter(isImagePage).slice(0, IMPORTED_PICTURES_SEARCHED)) {
      const found = await findPage(imageUri, { signal, background: true }).catch(() => null);
      if (signal.aborted) return null;
      if (found?.isSure) return document;
    }
  }
  return null;
}
