import { withoutMetadata } from '../../lib/compression/withoutMetadata';
import { encodePage } from '../pages/encodePage';

/** A stored page's image as a compressed PDF holds it. */
export async function encodeStoredPage(page, encoding) {
  const image = await encodePage(page, encoding);
  return image.kind === 'jpeg' ? { ...image, bytes: withoutMetadata(image.bytes) } : image;
}
