import { UserError } from '../../lib/errors';
import { strings } from '../../locales';
import { pagePreview } from '../pages/pagePreview';
import { renderedPreview } from '../pdfs/renderedPreview';

/** The path of a picture of one page, as the file shows it. Stored pages are quicker, but have no marks. */
export async function documentPreview({ fileUri, pages, marks, protection }, index, longSide) {
  if (protection === 'password') throw new UserError(strings.library.document.locked);
  const isStored = pages.length > 0 && marks.length === 0;
  return isStored ? pagePreview(pages[index], longSide) : renderedPreview(fileUri, index, longSide);
}
