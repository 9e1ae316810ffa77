import { UserError } from '../../lib/errors';
import { isImagePage, pagesOf } from '../../lib/pages/pageList';
import { strings } from '../../locales';
import { pagePreview } from '../pages/pagePreview';
import { renderedPreview } from '../pdfs/renderedPreview';

/** The path of a picture of one page, as the file shows it. An image is quicker, while the file is its base. */
export async function documentPreview(document, index, longSide) {
  const { fileUri, baseUri, protection } = document;
  if (protection === 'password') throw new UserError(strings.library.document.locked);
  const page = pagesOf(document)[index];
  const isAsStored = fileUri === baseUri && isImagePage(page);
  return isAsStored ? pagePreview(page, longSide) : renderedPreview(fileUri, index, longSide);
}
