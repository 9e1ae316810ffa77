import { strings } from '../../locales';
import { scanPages } from '../../services/scanner';
import { openSystemSettings } from '../../services/systemSettings';
import { confirm } from '../../stores/overlays';

const { denied } = strings.scan;

/** The pages from the system's document camera, or none. Calls `onUnavailable` if it is missing or fails. */
export async function capturePages(onUnavailable) {
  const { files, obstacle } = await scanPages();
  if (obstacle === 'denied' && (await confirm({ ...denied, confirmLabel: strings.common.openSettings }))) {
    await openSystemSettings();
  }
  if (obstacle === 'unavailable') onUnavailable();
  return files ?? [];
}
