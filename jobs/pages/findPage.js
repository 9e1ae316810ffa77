import { PAGE_SEARCH_SIDE } from '../../config/scan';
import { runInEngine } from '../../services/engine';
import { imageForEngine } from '../../services/images';
import { inspectImage } from './inspectFile';

/**
 * The sheet of paper in a picture, as `{ corners, isSure }`, or null. `corners` is a crop. The app may apply
 * it unasked only if it `isSure`.
 */
export async function findPage(location, { signal, background } = {}) {
  const image = await imageForEngine(location, await inspectImage(location), PAGE_SEARCH_SIDE);
  const { page } = await runInEngine('findCorners', {}, { signal, background, files: { image } });
  return page;
}
