import { STORED_PAGE } from '../../config/scan';
import { writeFile } from '../../services/files';
import { encodePage } from './encodePage';

/** Writes an image as a Page keeps it: upright, unfiltered and at most at the stored resolution. */
export const writePlainImage = async (imageUri, toPath) =>
  writeFile(toPath, (await encodePage({ imageUri }, STORED_PAGE)).bytes);
