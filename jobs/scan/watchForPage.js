import { turnCrop } from '../../lib/crop/editCrop';
import { pause } from '../../lib/pause';
import { ViewCannotStart } from '../../services/hiddenViews/connection';
import { GLANCE_REST_MS } from '../../services/PageCamera';
import { discardPicked } from '../importing/sortFiles';
import { findPage } from '../pages/findPage';

async function pageInView(camera, signal) {
  const frame = await camera.glance();
  const page = await findPage(frame.uri, { signal }).finally(() => discardPicked([frame]));
  return page && { ...page, corners: turnCrop(page.corners, frame.turn) };
}

/** Keeps telling `onPage` what a PageCamera sees: `{ corners, isSure }` in its viewfinder, or null. */
export async function watchForPage(camera, onPage, signal) {
  while (!signal.aborted) {
    try {
      onPage(await pageInView(camera, signal));
    } catch (error) {
      // The outline is only a guide, and the shutter works without it.
      onPage(null);
      if (error instanceof ViewCannotStart) return;
    }
    await pause(GLANCE_REST_MS);
  }
}
