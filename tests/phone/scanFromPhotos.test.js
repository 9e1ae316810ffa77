import { screen, waitFor } from '@testing-library/react-native';
import { photoPicks } from 'expo-image-picker';
import { scans } from 'react-native-document-scanner-plugin';
import { startDraft } from '../../jobs/scan/addToDraft';
import { cropPage } from '../../jobs/scan/cropPages';
import { savePages } from '../../jobs/scan/savePages';
import { searchPhoto } from '../../jobs/scan/searchPhoto';
import { drafts } from '../../stores/drafts';
import { documents } from '../../stores/library';
import { openApp, restartApp, saveAndShare, see, tap } from '../support/app';
import { filesOnDisk } from '../support/device';
import { bytesAt, putFile } from '../support/libraryFiles';
import { pageJpeg } from '../support/pageImages';
import { cornerMarks } from '../support/pdfPages';
import { DESK, photosOf } from '../support/photographedPage';
import { restart } from '../support/restart';
import { viewFaults } from '../support/views/threads';

async function scanFrom(photos) {
  photoPicks.push(photos);
  await openApp();
  await tap('Add');
  await tap(/Scan from photos/);
}

const savedMarks = async () => cornerMarks((await saveAndShare()).bytes);

/** Resolves once a search has been asked for, which then never answers. */
const stallSearch = () =>
  new Promise((resolve) => {
    viewFaults.next = (task) => task === 'findCorners' && (resolve(), 'silent');
  });

test('photos are cropped and a tap undoes it; flat scans and the scanner’s pages stay whole @android', async () => {
  const [red, green, blue] = await photosOf('red', 'green', 'blue');
  await scanFrom([red, green, { name: 'flat.jpg', bytes: await pageJpeg({ color: 'yellow' }) }]);
  scans.push([blue.bytes]);
  await tap('Add pages');
  await tap(/Scanner/);
  await screen.findByRole('button', { name: 'Page 4 of 4' });
  await see('2 pages cropped');
  await tap(/Undo the crop of page 1/);
  await tap(/Crop page 1 again/);
  await tap(/Undo the crop of page 2/);
  await screen.findByRole('button', { name: /Crop page 2 again/ });
  expect(await savedMarks()).toEqual(['red top left', DESK, 'yellow top left', DESK]);
});

test('a search that a kill interrupted goes on, and Keep all whole takes its crops off', async () => {
  const stalled = stallSearch();
  await scanFrom(await photosOf('red', 'green'));
  await waitFor(() => stalled);
  viewFaults.next = () => null;
  await restartApp();
  await tap('Resume');
  await see('2 pages cropped');
  await tap('Keep all whole');
  await screen.findByRole('button', { name: /Crop page 2 again/ });
  expect(await savedMarks()).toEqual([DESK, DESK]);
});

test('Save is prepared during a search, and does not wait for it', async () => {
  const stalled = stallSearch();
  await scanFrom(await photosOf('red'));
  await waitFor(() => stalled);
  await see('Looking for pages…');
  await waitFor(() => expect(filesOnDisk('cache')).toContainEqual(expect.stringMatching(/original-300/)));
  expect(await savedMarks()).toEqual([DESK]);
  expect(documents.all()[0].pages[0]).not.toHaveProperty('awaitsSearch');
});

test('where the engine cannot start, photos stay whole and nothing is reported', async () => {
  viewFaults.start = 'throws';
  await scanFrom(await photosOf('red'));
  await waitFor(() => expect(drafts.all()[0].pages[0].crop).toBeNull());
  expect(screen.queryByRole('alert')).toBeNull();
  expect(await savedMarks()).toEqual([DESK]);
});

test('a late result changes neither a page that the user has decided nor a Save that was tapped', async () => {
  await restart();
  const photos = await photosOf('red', 'green');
  const shown = await startDraft(photos.map(({ name, bytes }) => ({ uri: putFile('cache', name, bytes) })));
  const { signal } = new AbortController();
  const searches = shown.pages.map((page) => searchPhoto(shown.id, page, signal));
  await cropPage(shown.id, shown.pages[0].id, null);
  await Promise.all(searches);
  expect(drafts.get(shown.id).pages.map(({ crop }) => crop)).toEqual([null, expect.any(Array)]);

  const [saved] = await savePages(shown.id, '', { shown });
  expect(cornerMarks(bytesAt(saved.fileUri))).toEqual([DESK, DESK]);
});

test('Import takes photos whole, and its notice offers to straighten them', async () => {
  photoPicks.push([{ name: 'flat.jpg', bytes: await pageJpeg() }, ...(await photosOf('green'))]);
  await openApp();
  await tap('Import');
  await tap(/Photos/);
  await see('Photos of paper found');
  expect(cornerMarks(bytesAt(documents.all()[0].fileUri))).toEqual(['red top left', DESK]);
  await tap('Straighten');
  await see('1 page cropped');
  expect(await savedMarks()).toEqual(['red top left', 'green top left']);
  expect(documents.all()).toHaveLength(1);
});
