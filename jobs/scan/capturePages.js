import { strings } from '../../locales';
import { pickPhotos } from '../../services/photoPicker';
import { scanPages } from '../../services/scanner';
import { openSystemSettings } from '../../services/systemSettings';
import { confirm } from '../../stores/overlays';

const { denied, unavailable } = strings.scan;

/** The pages from the document camera, or none. Says what stands in the way, and offers a way round it. */
export async function capturePages() {
  const { files, obstacle } = await scanPages();
  if (obstacle === 'denied' && (await confirm({ ...denied, confirmLabel: strings.common.openSettings }))) {
    await openSystemSettings();
  }
  if (obstacle === 'unavailable' && (await confirm(unavailable))) return pickPhotos();
  return files ?? [];
}
