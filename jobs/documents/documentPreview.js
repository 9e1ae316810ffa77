import { isImagePage, pagesOf } from '../../lib/pages/pageList';
import { PasswordError } from '../../lib/pdf/PasswordError';
import { pagePreview } from '../pages/pagePreview';
import { renderedPreview } from '../pdfs/renderedPreview';

/** The path of a picture of one page, as the file shows it. An image is quicker, while the file is its base. */
export async function documentPreview(document, index, longSide) {
  const { fileUri, baseUri } = document;
  const page = pagesOf(document)[index];
  // A PDF's pages are not known until its password has been given once.
  if (!page) throw new PasswordError();
  const isAsStored = fileUri === baseUri && isImagePage(page);
  return isAsStored ? pagePreview(page, longSide) : renderedPreview(fileUri, index, longSide);
}
