// A draft's photo `awaitsSearch` until the app has looked for a page in it, or the user has decided its crop.
// It `isAutoCropped` while it has the crop that the search gave it. `undoneCrop` is the one that Undo took off.
import { REVIEW_PREVIEW } from '../../config/scan';
import { isImagePage } from '../../lib/pages/pageList';
import { inspectImage } from '../pages/inspectFile';
import { pagePreview } from '../pages/pagePreview';
import { changeEachPage, changePage } from './editDraft';

export const withCrop = (crop) => ({
  crop,
  awaitsSearch: undefined,
  isAutoCropped: undefined,
  undoneCrop: undefined,
});

const uncropped = ({ crop }) => ({ ...withCrop(null), undoneCrop: crop });

export const cropPage = (id, pageId, crop) => changePage(id, pageId, () => withCrop(crop));

/** Takes a page's crop off, or puts it back. */
export const toggleCrop = (id, pageId) =>
  changePage(id, pageId, (page) => (page.crop ? uncropped(page) : withCrop(page.undoneCrop)));

/** Ends the search, and undoes the crops that it made. */
export const keepPhotosWhole = (id) =>
  changeEachPage(id, (page) => (page.awaitsSearch || page.isAutoCropped) && uncropped(page));

/** Has every picture that is still whole searched for a page. */
export const proposeCrops = (id) =>
  changeEachPage(id, (page) => isImagePage(page) && !page.crop && { awaitsSearch: true });

/** `{ location, width, height }` of a page's preview without its crop or filter. */
export async function wholePictureOf(page) {
  const location = await pagePreview({ ...page, crop: null, filter: 'original' }, REVIEW_PREVIEW.sheet);
  const { width, height } = await inspectImage(location);
  return { location, width, height };
}
