import { act, screen, waitFor } from '@testing-library/react-native';
import { camera } from 'expo-camera';
import { photoPicks } from 'expo-image-picker';
import { AppState } from 'react-native';
import { scans } from 'react-native-document-scanner-plugin';
import { drafts } from '../../stores/drafts';
import { openApp, restartApp, saveAndShare, see, tap } from '../support/app';
import { overlapOf } from '../support/deskPhotos/overlap';
import { filesOnDisk } from '../support/device';
import { coloredPages } from '../support/pageImages';
import { cornerMarks } from '../support/pdfPages';
import { photographedPage, photosOf } from '../support/photographedPage';

const breakScanner = () => scans.push(new Error('Document scanning is not supported on this device'));

async function openCamera() {
  breakScanner();
  await openApp();
  await tap('Scan');
  await see('Fit the whole page in view');
}

async function shoot(color, pagesAfter) {
  camera.scene = (await photographedPage(color)).jpeg;
  await tap('Take picture');
  if (pagesAfter) await screen.findByRole('button', { name: new RegExp(`^Review ${pagesAfter} page`) });
}

/** In fractions of the viewfinder. */
function outlineOnScreen() {
  const [path] = screen.container.queryAll(({ props }) => props.d?.startsWith('M0,0H'));
  const [, width, height, points] = /H(.+)V(.+)H0ZM(.+)Z/.exec(path.props.d);
  return points.split('L').map((point) => point.split(',').map((part, at) => part / (at ? height : width)));
}

test('without the system’s scanner, page after page is photographed, and outlives a kill @android', async () => {
  await openCamera();
  await shoot('red', 1);
  await shoot('green', 2);
  expect(camera.clicks).toBe(2);

  await restartApp();
  await tap('Resume');
  await see('2 pages cropped');
  expect(cornerMarks((await saveAndShare()).bytes)).toEqual(['red top left', 'green top left']);
  expect(filesOnDisk('cache').filter((name) => name.startsWith('Camera'))).toEqual([]);
});

test('the outline lies on the page whichever way the phone is held @android', async () => {
  const { jpeg, corners } = await photographedPage('red');
  await openCamera();
  for (const heldAt of [0, 90, 180, 270]) {
    Object.assign(camera, { scene: jpeg, heldAt });
    await see('Page found');
    expect(overlapOf(outlineOnScreen(), corners).iou).toBeGreaterThan(0.97);
    camera.scene = null;
    await see('Fit the whole page in view');
  }
});

test('the camera is let go while the app is away, and starts afresh on its return', async () => {
  const changeTo = (appState) =>
    act(async () =>
      AppState.addEventListener.mock.calls.forEach(
        ([type, listener]) => type === 'change' && listener(appState),
      ),
    );
  AppState.addEventListener.mockClear();
  await openCamera();
  await changeTo('inactive');
  expect(camera.view).toBeNull();
  expect(screen.getByLabelText('Take picture')).toBeDisabled();
  await changeTo('active');
  await shoot('red', 1);
  await see('Page found');
});

test('Retake comes back after one picture, and Add pages after as many as are taken', async () => {
  scans.push(await coloredPages('red', 'green'));
  await openApp();
  await tap('Scan');
  await tap('Page 1 of 2');
  breakScanner();
  await tap('Retake');
  await shoot('blue');
  await see('1 page deleted');
  breakScanner();
  await tap('Add pages');
  await tap(/Scanner/);
  await shoot('red');
  await tap('Review 3 pages');
  await see('2 pages cropped');
  expect(cornerMarks((await saveAndShare()).bytes)).toEqual([
    'blue top left',
    'green top left',
    'red top left',
  ]);
});

test('a failed picture can be taken again, and closing asks before pages are lost', async () => {
  await openCamera();
  camera.isJammed = true;
  await shoot('red');
  await see('The camera could not take the picture. Try again.');
  camera.isJammed = false;
  await shoot('red', 1);
  await tap('Close');
  await tap(/Discard scan/);
  await see('No documents yet');
  await waitFor(() => expect([drafts.all(), filesOnDisk(), camera.view]).toEqual([[], [], null]));
});

test('a camera that cannot start offers photos', async () => {
  await openCamera();
  await act(async () => camera.view.fail());
  await see('The camera could not start');
  photoPicks.push(await photosOf('green'));
  await tap('Choose photos');
  await see('1 page cropped');
});
