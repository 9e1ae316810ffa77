// Also as @android: it refuses a second share, and in other words.
import fs from 'node:fs';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useOverlays } from '../../stores/overlays';
import { shareSheet } from '../fakes/expo-sharing';
import { openApp, see, tap } from '../support/app';
import { device, diskPath, filesOnDisk, injectFault, powerOn } from '../support/device';
import { coloredPages } from '../support/pageImages';
import { restart } from '../support/restart';
import { addScannedDocument } from '../support/scannedDocument';

const sharedCopies = () => filesOnDisk('cache').filter((path) => path.endsWith('Lease.pdf'));
const sharesBecome = (count) => waitFor(() => expect(device.shared).toHaveLength(count));

let lease;
beforeEach(async () => {
  await restart();
  lease = await addScannedDocument(await coloredPages('red'), { title: 'Lease' });
  await openApp();
  await tap(/^Lease/);
});

test('a sheet that cannot open, or a full disk, is explained and leaves no copy behind', async () => {
  shareSheet.hasWindow = false;
  await tap('Share / Export');
  await see('The share sheet could not be opened. Try again.');
  shareSheet.hasWindow = true;
  injectFault('full');
  await tap('Share / Export');
  await waitFor(() => expect(useOverlays.getState().toast.title).toMatch(/not enough free space/));
  expect([...sharedCopies(), ...device.shared]).toEqual([]);
  powerOn();
  await tap('Share / Export');
  await sharesBecome(1);
});

test('a receiver that is still open keeps its file when the user comes back and leaves the screen', async () => {
  shareSheet.staysOpen = true;
  await tap('Share / Export');
  await sharesBecome(1);
  await tap('Back');
  await tap(/^Lease/);
  if (Platform.OS === 'android') {
    await tap('Share / Export');
    await see(/^Another share is still open/);
  }
  shareSheet.staysOpen = false;
  shareSheet.close();
  await tap('Share / Export');
  await sharesBecome(2);
  const [first, stored] = [device.shared[0].uri, lease.fileUri].map((uri) => fs.readFileSync(diskPath(uri)));
  expect(first.equals(stored)).toBe(true);
});
