import { readPicture } from '../../lib/reading/readPicture';
import { decodePicture } from '../pictures/decodePicture';
import { openTesseract } from '../reading/tesseract';

/** The words on the file `image`. The files `core` and `model` are read by a worker that lacks them. */
export async function readText({ language, rotation }, { read }) {
  const recognize = await openTesseract(language, read);
  return readPicture(await decodePicture(await read('image')), rotation, recognize);
}
