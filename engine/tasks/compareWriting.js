import { readsTheSame } from '../../lib/likeness/readsTheSame';
import { toGray } from '../../lib/pixels/gray';
import { decodePicture } from '../pictures/decodePicture';

export async function compareWriting(_, { read }) {
  const grayOf = async (name) => toGray(await decodePicture(await read(name)));
  return { isSame: readsTheSame(await grayOf('first'), await grayOf('second')) };
}
