import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { device, diskPath, onNewDevice } from '../support/device';

// Follows SharingModule, in Swift and in Kotlin. Both resolve alike whether the user sends or cancels.

const isAndroid = Platform.OS === 'android';
const coded = (code, message) => Object.assign(new Error(message), { code });

const AT_REST = { hasWindow: true, staysOpen: false, close: null };

/** With `staysOpen`, a sheet waits for `close()`. Without `hasWindow`, there is nothing to present it on. */
export const shareSheet = { ...AT_REST };

onNewDevice(() => Object.assign(shareSheet, AT_REST));

export async function shareAsync(uri, { mimeType }) {
  if (isAndroid && shareSheet.close)
    throw coded('ERR_SHARING_IN_PROGRESS', 'Another share request is being processed now.');
  if (!uri.startsWith('file://')) {
    throw isAndroid
      ? coded('ERR_SHARING_INVALID_ARGS', 'Only local file URLs are supported')
      : coded('ERR_FILE_PERMISSION', "You don't have access to the provided file");
  }
  if (!shareSheet.hasWindow) {
    throw isAndroid
      ? coded('ERR_SHARING_FAILED', 'Failed to share the file: The current activity is no longer available')
      : coded('ERR_MISSING_CURRENT_VIEW_CONTROLLER', 'Cannot determine currently presented view controller');
  }
  const file = diskPath(uri);
  device.shared.push({ uri, mimeType, name: path.basename(file), bytes: fs.readFileSync(file) });
  await new Promise((resolve) => {
    shareSheet.close = resolve;
    if (!shareSheet.staysOpen) setTimeout(resolve);
  });
  shareSheet.close = null;
}

/** The URIs of the last SEND intent, which stay until they are cleared. */
export const sharedWithApp = [];

export function getSharedPayloads() {
  if (!isAndroid) throw coded('ERR_FAILED_TO_RESOLVE_APP_GROUP_ID', 'No app group');
  return sharedWithApp.map((value) => ({ value, shareType: 'file' }));
}

export const clearSharedPayloads = () => void sharedWithApp.splice(0);
