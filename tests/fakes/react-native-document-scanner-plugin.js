import { Platform } from 'react-native';
import { onNewDevice } from '../support/device';
import { putFile } from '../support/libraryFiles';

/** Each scan takes the next entry: a list of page images, or an error. With none left it is cancelled. */
export const scans = [];
onNewDevice(() => scans.splice(0));

let seconds = 100_000;

// The plugin formats the time in the user's locale, which here forces a 12-hour clock.
export const leavePage = (bytes, index) =>
  Platform.OS === 'ios'
    ? putFile('document', `DOCUMENT_SCAN_${index}_20260101_${seconds}\u202FPM.jpg`, bytes)
    : putFile('cache', `mlkit_docscan_ui_client/${seconds}${index}.jpg`, bytes);

export default {
  scanDocument: jest.fn(async () => {
    const scan = scans.shift();
    if (scan instanceof Error) throw scan;
    seconds++;
    return scan ? { status: 'success', scannedImages: scan.map(leavePage) } : { status: 'cancel' };
  }),
};
