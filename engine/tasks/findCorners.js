import { PAGE_SEARCH_SIDE } from '../../config/scan';
import { pageIn } from '../../lib/findPage/pageIn';
import { decodePicture } from '../pictures/decodePicture';

/** The `page` that the file `image` shows. */
export async function findCorners(_, { read }) {
  // Asked for half, the decoder scales the whole way, which is rougher and much quicker.
  return { page: pageIn(await decodePicture(await read('image'), PAGE_SEARCH_SIDE / 2)) };
}
