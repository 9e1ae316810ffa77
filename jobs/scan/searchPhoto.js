import { REVIEW_PREVIEW } from '../../config/scan';
import { drafts } from '../../stores/drafts';
import { findPage } from '../pages/findPage';
import { pagePreview } from '../pages/pagePreview';
import { withCrop } from './cropPages';
import { changePage } from './editDraft';
import { previewsShown } from './preparePages';

async function sureCropOf(page, signal) {
  const found = await findPage(page.imageUri, { signal, background: true });
  if (!found?.isSure) return null;
  // Made first, so that a crop is on screen from the moment that Save would apply it.
  await pagePreview({ ...page, crop: found.corners }, REVIEW_PREVIEW.tile);
  return found.corners;
}

/** Crops a draft's photo to the page that it surely shows, unless the user has decided meanwhile. */
export async function searchPhoto(id, page, signal) {
  await previewsShown();
  if (signal.aborted) return;
  // A photo that cannot be searched stays whole. Auto says why, if it is asked.
  const crop = await sureCropOf(page, signal).catch(() => null);
  if (signal.aborted || !drafts.get(id)) return;
  const result = { ...withCrop(crop), ...(crop && { isAutoCropped: true }) };
  await changePage(id, page.id, ({ awaitsSearch }) => awaitsSearch && result);
}
