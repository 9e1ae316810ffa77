import { act, screen, waitFor } from '@testing-library/react-native';
import { camera } from 'expo-camera';
import { filePicks } from 'expo-document-picker';
import { openURL } from 'expo-linking';
import { addAsset, assetNames, photoLibrary } from 'expo-media-library';
import scanner, { scans } from 'react-native-document-scanner-plugin';
import { closeRecorder } from '../../jobs/recording/recorder';
import { codes } from '../../stores/codes';
import { drafts } from '../../stores/drafts';
import { documents, folders } from '../../stores/library';
import { premium } from '../../stores/premium';
import { recordings } from '../../stores/recordings';
import { settings } from '../../stores/settings';
import { goTo, openApp, see, tap, type } from '../support/app';
import { device } from '../support/device';
import { touch, whyOutOfReach } from '../support/finger';
import { speak } from '../support/microphone';
import { coloredPages, pageJpeg } from '../support/pageImages';
import { photoJpeg } from '../support/photos';
import { recognizer } from '../support/recognizer';

jest.mock('../../services/billing', () => require('../standIns/billing'));

const find = (name, role = 'button') => screen.findByRole(role, { name, disabled: false });
const until = (isSo) => () => waitFor(() => expect(isSo()).toBeTruthy());
const heading = (name) => () => screen.findByRole('heading', { name });
const text = (words) => () => see(words);

/** The second tap may land anywhere, so it goes to every control: at once, and again after the `effect`. */
async function doubleTap(name, effect, role) {
  const tapEverything = () =>
    act(async () =>
      screen.container
        .queryAll((node) => node.props.onClick && node.type === 'View' && !whyOutOfReach(node))
        .forEach((control, index) => touch(control, { afterMs: index === 0 ? 150 : 0 })),
    );
  await tap(name, role);
  await tapEverything();
  await effect();
  await tapEverything();
}

afterEach(() => act(closeRecorder));

test('a scan is made, compressed, marked, shared, filed and deleted, each once', async () => {
  scans.push([await pageJpeg({ width: 1654, height: 2339, grain: 10 }), ...(await coloredPages('blue'))]);
  await openApp();
  await doubleTap('Scan', heading('Review pages'));
  await doubleTap('Page 2 of 2', heading('Page 2'));
  await doubleTap('Close', heading('Review pages'));
  await doubleTap('Delete page 2', text('1 page deleted'));
  await doubleTap('Back', text('Leave without saving?'));
  await doubleTap(/Keep for later/, heading('Library'));
  await doubleTap('Resume', heading('Review pages'));
  await doubleTap('Save', text('Share / Export'));
  expect(scanner.scanDocument).toHaveBeenCalledTimes(1);
  expect(documents.all()).toMatchObject([{ pageCount: 1 }]);

  await doubleTap('Enlarge page 1', heading(documents.all()[0].title));
  await doubleTap('Back', text('Share / Export'));
  await doubleTap('Compress', heading('Compress'));
  await doubleTap('Compress Medium', heading('Compressed'));
  await doubleTap('Replace original', text('Replace the original?'));
  await doubleTap('Cancel', heading('Compressed'));
  await doubleTap('Keep copy', heading(/\(compressed, Medium\)$/));
  await doubleTap('Watermark', heading('Watermark'));
  await doubleTap('Apply', text('Watermark added'));
  await doubleTap(
    'Share / Export',
    until(() => device.shared.length),
  );
  await doubleTap('Rename', heading('Rename document'));
  await type('Title', 'Lease');
  await doubleTap('Save', heading('Lease'));
  await doubleTap('Move to folder', heading('Move to folder'));
  await doubleTap(/New folder/, heading('New folder'));
  await type('Folder name', 'Flat');
  await doubleTap('Create', text('Flat'));
  expect(documents.all()).toHaveLength(2);
  expect(premium.get().usage.count).toBe(2);
  expect(device.shared).toHaveLength(1);

  await doubleTap('Delete', text('Delete “Lease”?'));
  await doubleTap('Delete', heading('Library'));
  await doubleTap('Folders', heading('Folders'));
  await doubleTap('Delete Flat', text('Delete “Flat”?'));
  await doubleTap('Cancel', heading('Folders'));
  await doubleTap('Back', heading('Library'));
  expect([documents.all().length, folders.all().length]).toEqual([1, 1]);
});

test('an import, a recording, its transcript and its PDF are each made once', async () => {
  const [bytes] = await coloredPages('red');
  filePicks.push([{ name: 'first.jpg', bytes }], [{ name: 'second.jpg', bytes }]);
  await openApp();
  await doubleTap('Add', heading('Add'));
  await doubleTap(/Import/, heading('Import from'));
  await doubleTap(/Files/, text('Imported 1 document'));
  expect(filePicks).toHaveLength(1);

  await doubleTap('Recordings', text('No recordings yet'), 'radio');
  await doubleTap('Record', text('Recording'));
  speak(['lease', 'starts', 2]);
  await doubleTap('Pause', text('Paused'));
  await doubleTap('Stop', text('Not transcribed'));
  await doubleTap('Play', () => find('Pause'));
  await doubleTap('Transcribe', text('Transcribed'));
  await doubleTap('Export as PDF', text('Share / Export'));
  await doubleTap('Back', heading('Recording'));
  expect([recordings.all().length, recognizer.sessions.length, documents.all().length]).toEqual([1, 1, 2]);
});

test('codes, Cleanup, the Paywall and Settings act once', async () => {
  const bytes = await photoJpeg(1);
  for (const name of ['a.jpg', 'copy.jpg']) addAsset(name, bytes);
  await openApp();
  await goTo('/cleanup');
  await doubleTap('Scan photos', text('Scan again'));
  await doubleTap(/Duplicates/, heading('Duplicates'));
  await doubleTap('Select extras', text('Deselect all'));
  await doubleTap(/^Delete 1 item/, text(/ freed$/));
  await doubleTap('OK', text('Nothing to review here'));
  await doubleTap('Back to Cleanup', heading('Cleanup'));
  expect(photoLibrary.confirmDelete).toHaveBeenCalledTimes(1);

  await goTo('/qr');
  await until(() => camera.view)();
  await act(() => camera.view.see({ value: 'https://example.com' }));
  await doubleTap(
    'Open link',
    until(() => openURL.mock.calls.length),
  );
  await doubleTap('Save to history', text('Saved to history'));
  await doubleTap('Close', heading('QR codes'));
  await doubleTap('Create', text('Your code appears here'), 'radio');
  await type('Text or link', 'Flat 4');
  await doubleTap('Save as image', text('Image saved'));
  await doubleTap('Add to PDF', text('Share / Export'));
  await doubleTap('Back', heading('QR codes'));
  expect(openURL).toHaveBeenCalledTimes(1);
  expect([assetNames().length, codes.all().length, documents.all().length]).toEqual([2, 2, 1]);

  await goTo('/settings');
  await doubleTap(/Get Premium/, heading('Sheaf Premium'));
  await doubleTap('Subscribe', heading('Settings'));
  await doubleTap(/^Scan filter/, heading('Scan filter'));
  await doubleTap('Grayscale', heading('Settings'), 'radio');
  await doubleTap(/^Clear history/, text('Clear the QR history?'));
  expect(settings.get().scanFilter).toBe('gray');
  expect(codes.all()).toHaveLength(2);
});

test('quick taps count where they are meant to repeat, or are in another place', async () => {
  scans.push(await coloredPages('red'));
  await openApp();
  await tap('Scan');
  await tap('Rotate page 1', 'button', { afterMs: 100, pageY: 500 });
  await tap('Rotate page 1', 'button', { afterMs: 100, pageY: 500 });
  await waitFor(() => expect(drafts.all()[0].pages[0].rotation).toBe(180));
});
