import { UserError, isDiskFull } from '../lib/errors';
import { compareText } from '../lib/text';
import { strings } from '../locales';
import { requestCamera } from './cameraPermission';
import { listFolder, removeFile, uriOf } from './files';

// A page number and a time, which follows the user's clock and digits.
const IOS_SCAN_NAME = /^DOCUMENT_SCAN_(\d+)_(.+)\.jpg$/;
const ANDROID_SCANS = 'mlkit_docscan_ui_client';
// Where the scanner on Android, the camera, the pickers and the manipulator put their copies.
const LIBRARY_CACHES = [ANDROID_SCANS, 'Camera', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

const asFiles = (uris) =>
  uris.map((uri, index) => ({ uri, name: strings.scan.review.page(index + 1), isScanned: true }));

/**
 * Opens the system's document camera. Gives `{ files }` as `pickFiles` does, or `{ obstacle }`, which is
 * 'denied' or 'unavailable'.
 */
export async function scanPages() {
  // The plugin never asks, and without the permission iOS shows a black camera.
  if (!(await requestCamera())) return { obstacle: 'denied' };
  try {
    // Importing throws where the plugin is not linked.
    const { default: scanner } = await import('react-native-document-scanner-plugin');
    const { scannedImages = [] } = await scanner.scanDocument({ croppedImageQuality: 95 });
    return { files: asFiles(scannedImages) };
  } catch (error) {
    if (isDiskFull(error)) throw error;
    // iOS did scan, but could not write the pages.
    if (/Unable to (save|get) scanned/.test(error.message))
      throw new UserError(strings.common.errors.scanNotSaved);
    return { obstacle: 'unavailable' };
  }
}

/** Pages that the scanner left and the app never took, in the order scanned. */
export async function findLeftoverScans() {
  const found = (await listFolder('')).map((name) => name.match(IOS_SCAN_NAME)).filter(Boolean);
  found.sort(([, pageA, timeA], [, pageB, timeB]) => compareText(timeA, timeB) || pageA - pageB);
  const folder = `cache/${ANDROID_SCANS}`;
  const onAndroid = (await listFolder(folder)).filter((name) => name.endsWith('.jpg'));
  onAndroid.sort((a, b) => parseInt(a, 10) - parseInt(b, 10));
  const paths = [...found.map(([name]) => name), ...onAndroid.map((name) => `${folder}/${name}`)];
  return asFiles(await Promise.all(paths.map(uriOf)));
}

/** Removes the copies that a kill left in the libraries' own cache folders. */
export const clearLibraryCaches = () =>
  Promise.all(LIBRARY_CACHES.map((name) => removeFile(`cache/${name}`)));
