import { STORED_PAGE } from '../../config/scan';
import { pageSize } from '../../lib/pdf/pageSize';
import { readBytes } from '../../services/files';
import { encodePage } from './encodePage';

/** Whether a page shows its stored image just as it is. */
const isUntouched = ({ rotation, filter }) => rotation === 0 && filter === 'original';

/** A Page record's image as Save puts it in the PDF, in the form that `encodePage` gives. */
export async function savedPageImage(page) {
  if (!isUntouched(page)) return encodePage(page, STORED_PAGE);
  const { imageUri, width, height, size = pageSize(page) } = page;
  return { kind: 'jpeg', bytes: await readBytes(imageUri), width, height, size };
}
