import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { cameraPermission } from 'expo-camera';
import { imageDiskCache } from 'expo-image';
import { screenHolds } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import scanner, { scans } from 'react-native-document-scanner-plugin';
import { drafts } from '../../stores/drafts';
import { documents } from '../../stores/library';
import { openApp, restartApp, saveAndShare, see, tap, type } from '../support/app';
import { device, filesOnDisk, injectFault, powerOn } from '../support/device';
import { coloredPages } from '../support/pageImages';
import { cornerMarks } from '../support/pdfPages';
import { readPdf } from '../support/readPdf';

async function scan(...colors) {
  scans.push(await coloredPages(...colors));
  await openApp();
  await tap('Scan');
  await screen.findByRole('button', { name: `Page 1 of ${colors.length}` });
}

const moveWithScreenReader = (name, actionName) =>
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName } });

test('acceptance 2: three scanned pages are saved with the third moved first @android', async () => {
  await scan('red', 'green', 'blue');
  await moveWithScreenReader('Page 3 of 3', 'first');
  const { name, bytes } = await saveAndShare();

  expect(name).toMatch(/^Scan \d{4}-\d\d-\d\d \d\d-\d\d\.pdf$/);
  expect(cornerMarks(bytes)).toEqual(['blue top left', 'red top left', 'green top left']);
  expect(readPdf(bytes)).toMatchObject({ repaired: false, warnings: [] });
  const [document] = documents.all();
  expect(document).toMatchObject({ pageCount: 3, source: 'scan', sizeBytes: bytes.length });
  expect(filesOnDisk()).toEqual([document.fileUri]);
  await waitFor(() => expect(imageDiskCache.size).toBe(0));
});

test('the screen stays on while a scan is saved, and no longer', async () => {
  await scan('red', 'green');
  expect(screenHolds.size).toBe(0);
  let holdsAtSave;
  const unsubscribe = documents.useStore.subscribe(() => (holdsAtSave = screenHolds.size));
  await tap('Save');
  await screen.findByRole('button', { name: 'Share / Export' });
  unsubscribe();

  expect(holdsAtSave).toBe(1);
  await waitFor(() => expect(screenHolds.size).toBe(0));
});

test('pages are encoded during the review, so that Save only stores them', async () => {
  const prepared = () => filesOnDisk('cache').filter((name) => /^drafts.*original-300/.test(name));
  await scan('red', 'green');
  await waitFor(() => expect(prepared()).toHaveLength(2));
  device.operations = [];
  const unsubscribe = documents.useStore.subscribe(() => device.operations.push('listed'));
  const { bytes } = await saveAndShare();
  unsubscribe();

  expect(device.operations.slice(0, device.operations.indexOf('listed'))).not.toContain('save image');
  expect(cornerMarks(bytes)).toEqual(['red top left', 'green top left']);
  expect(prepared()).toEqual([]);
});

test('acceptance 3: with the camera denied, Scan offers Open Settings and makes nothing @android', async () => {
  cameraPermission.answer = 'denied';
  await openApp();
  await tap('Scan');
  await see('Camera access is off');
  await tap('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(scanner.scanDocument).not.toHaveBeenCalled();
  await see('No documents yet');
});

test('a cancelled scanner leaves nothing @android', async () => {
  await openApp();
  await tap('Scan');
  await waitFor(() => expect(scanner.scanDocument).toHaveBeenCalledTimes(1));
  expect([drafts.all(), filesOnDisk()]).toEqual([[], []]);
});

test('added, deleted, rotated and filtered pages and the title all survive a kill', async () => {
  await scan('red', 'green');
  scans.push(await coloredPages('blue'));
  await tap('Add pages');
  await tap(/Scanner/);
  await screen.findByRole('button', { name: 'Page 3 of 3' });
  await type('Title', '  Lease ');
  await tap('Delete page 1');
  await screen.findByRole('button', { name: 'Page 2 of 2' });
  await tap('Rotate page 1');
  await tap('Page 2 of 2');
  await tap('Grayscale', 'radio');
  await screen.findByRole('radio', { name: 'Grayscale', checked: true });

  await restartApp();
  await see('“Lease” is not saved yet (2 pages).');
  await tap('Resume');
  const { name, bytes } = await saveAndShare();
  expect(name).toBe('Lease.pdf');
  expect(cornerMarks(bytes)).toEqual(['green top right', expect.stringMatching(/top left$/)]);
  expect(documents.all()[0].pages).toMatchObject([
    { index: 0, rotation: 90, filter: 'original', width: 420 },
    { index: 1, rotation: 0, filter: 'gray', width: 420 },
  ]);
});

test('a retaken page keeps its own filter', async () => {
  await scan('red', 'green');
  await tap('Page 1 of 2');
  await tap('Grayscale', 'radio');
  await screen.findByRole('radio', { name: 'Grayscale', checked: true });
  scans.push(await coloredPages('blue'));
  await tap('Retake');
  await see('1 page deleted');
  expect(drafts.all()[0].pages.map(({ filter }) => filter)).toEqual(['gray', 'original']);
});

test('leaving asks first, and only Discard deletes the pages', async () => {
  await scan('red');
  await tap('Back');
  await tap(/Keep editing/);
  await tap('Back');
  await tap(/Keep for later/);
  await tap('Resume');
  await tap('Back');
  await tap(/Discard scan/);
  await see('No documents yet');
  await waitFor(() => expect(filesOnDisk()).toEqual([]));
  expect(drafts.all()).toEqual([]);
});

test('a long title, Cancel and a full disk each keep the scan', async () => {
  await scan('red', 'green', 'blue');
  await type('Title', 'x'.repeat(81));
  await see('A title can have up to 80 characters.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await type('Title', 'Deed');

  await tap('Save');
  await tap('Cancel');
  await screen.findByRole('button', { name: 'Save' });
  injectFault('full');
  await tap('Save');
  await see(/not enough free space/);
  expect(documents.all()).toEqual([]);

  await act(async () => powerOn());
  expect(cornerMarks((await saveAndShare()).bytes)).toHaveLength(3);
  expect(documents.all()).toHaveLength(1);
});
