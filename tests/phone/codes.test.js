import fs from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { camera, cameraPermission } from 'expo-camera';
import { clipboard } from 'expo-clipboard';
import { openSettings, openURL } from 'expo-linking';
import { photoLibrary } from 'expo-media-library';
import { AppState, Platform } from 'react-native';
import { addToHistory } from '../../jobs/codes/addToHistory';
import { clearHistory } from '../../jobs/codes/clearHistory';
import { addCodeToPdf, saveCodeImage } from '../../jobs/codes/exportCode';
import { codes } from '../../stores/codes';
import { documents } from '../../stores/library';
import { goTo, openApp, restartApp, see, tap, type } from '../support/app';
import { decodeCodes, decodeTwice } from '../support/barcodes';
import { device, diskPath, injectFault } from '../support/device';
import { readPdf, renderPdf } from '../support/readPdf';
import { restart } from '../support/restart';

const savedImages = () => [...photoLibrary.assets.values()].map(({ file }) => fs.readFileSync(file));

// Wrapping changes spaces, pages add their numbers, and the reader garbles emoji.
const lettersOf = (text) => text.replace(/\P{Letter}/gu, '');

async function openHub() {
  await openApp();
  await goTo('/qr');
}

async function show(code) {
  await waitFor(() => expect(camera.view).not.toBeNull());
  await act(() => camera.view.see(code));
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

describe('scanning', () => {
  test('acceptance 8: a scanned link can be opened, and saving it adds a scanned item', async () => {
    const value = 'HTTPS://example.com/Flat';
    await openHub();
    await show({ value });
    await see(value);
    await see('Link');
    expect(openURL).not.toHaveBeenCalled();
    expect(codes.all()).toEqual([]);

    await tap('Save to history');
    await tap('Saved to history');
    await tap('Open link');
    expect(openURL.mock.calls).toEqual([['https://example.com/Flat']]);
    await restartApp();
    expect(codes.all()).toMatchObject([{ value, format: 'qr', kind: 'url', origin: 'scanned' }]);
  });

  test('every format is named, copied whole, and offers no link @android', async () => {
    await openHub();
    for (const [code, ...badges] of [
      [{ value: 'WIFI:S:Home;P:secret;;', displayValue: 'Home secret' }, 'QR code', 'Wi-Fi'],
      [{ value: 'javascript:alert(1)' }, 'QR code', 'Other'],
      [{ value: '4006381333931', format: 'ean13' }, 'EAN-13'],
      [{ value: '96385074', format: 'ean8' }, 'EAN-8'],
      [{ value: '036000291452', format: 'upc_a' }, 'UPC-A'],
      [{ value: 'SN-1', format: 'code128' }, 'Code 128'],
      [{ value: 'SN-2', format: 'code39' }, 'Code 39'],
      [{ value: 'Seat 4', format: 'pdf417' }, 'PDF417', 'Text'],
      [{ value: 'MECARD:N:Ada;;', format: 'datamatrix' }, 'Data Matrix', 'Contact'],
    ]) {
      await show(code);
      for (const badge of badges) expect(screen.getByText(badge)).toBeOnTheScreen();
      expect(screen.queryByText('Open link')).toBeNull();
      await tap('Copy');
      expect(clipboard.text).toBe(code.value);
      await tap('Close');
    }
  });

  test('Wi-Fi and contact codes are shown as fields, and History keeps the password out of sight', async () => {
    await openHub();
    await show({ value: 'MECARD:N:Byron,Ada;TEL:0113 496;NICKNAME:AB;;' });
    for (const text of ['Ada Byron', 'Phone', '0113 496']) await see(text);
    expect(screen.queryByText(/MECARD/)).toBeNull();
    await tap('Show the code’s text');
    await see(/NICKNAME:AB/);
    await tap('Close');

    await show({ value: 'WIFI:P:secret;S:Flat 4;;' });
    await see('secret');
    await tap('Save to history');
    await tap('Close');
    await tap('History', 'radio');
    await see('Flat 4');
    expect(screen.queryByText(/secret/)).toBeNull();
  });

  test('a result stays while other codes pass, and a repeat within 2 seconds is ignored', async () => {
    const start = Date.now();
    const showAt = (ms, value) => {
      jest.spyOn(Date, 'now').mockReturnValue(start + ms);
      return show({ value });
    };
    await openHub();
    await showAt(0, 'first');
    await showAt(100, 'second');
    expect(screen.queryByText('second')).toBeNull();
    await tap('Close');

    await showAt(1999, 'first');
    expect(screen.queryByText('first')).toBeNull();
    await showAt(2000, 'first');
    await tap('Close');
    await showAt(2001, 'second');
    expect(screen.getByText('second')).toBeOnTheScreen();
  });

  test('the camera is asked for and runs only while Scan is in view', async () => {
    await openApp();
    expect(cameraPermission.status).toBe('undetermined');
    await goTo('/qr');
    await waitFor(() => expect(camera.view).not.toBeNull());
    await tap('History', 'radio');
    expect(camera.view).toBeNull();
    await tap('Scan', 'radio');
    await waitFor(() => expect(camera.view).not.toBeNull());

    await act(() => camera.view.fail());
    await tap('Try again');
    await waitFor(() => expect(camera.view).not.toBeNull());
    await goTo('/');
    expect(camera.view).toBeNull();
  });

  test('a refused camera leads to Settings, and starts on return once allowed', async () => {
    cameraPermission.answer = 'denied';
    await openHub();
    await tap('Open Settings');
    expect(openSettings).toHaveBeenCalled();

    cameraPermission.status = 'granted';
    const [, onAppState] = AppState.addEventListener.mock.lastCall;
    await act(() => onAppState('active'));
    expect(camera.view).not.toBeNull();
  });
});

describe('creating', () => {
  async function enter(text) {
    await openHub();
    await tap('Create', 'radio');
    await type('Text or link', text);
  }

  test('acceptance 9: 1,001 characters block saving and show a length error', async () => {
    const expectBlocked = () => {
      for (const name of ['Save as image', 'Add to PDF', 'Share']) {
        expect(screen.getByRole('button', { name })).toBeDisabled();
      }
    };
    await enter('a'.repeat(1001));
    await see('Too long: 1,001 characters. A code can have up to 1,000.');
    expectBlocked();

    await type('Text or link', '😀'.repeat(1000));
    await see(/does not fit in a QR code/);
    expectBlocked();

    await type('Text or link', 'a'.repeat(1000));
    expect(screen.getByRole('button', { name: 'Save as image' })).toBeEnabled();
  });

  test('the three actions add one created item between them @android', async () => {
    const value = 'https://example.com';
    await enter(value);
    await tap('Save as image');
    await see('Image saved');
    await tap('Share');
    await tap('Add to PDF');
    await screen.findByLabelText('Page 1 of 1');

    expect(await decodeCodes(device.shared[0].bytes)).toEqual([value]);
    expect(device.shared[0]).toMatchObject({ name: expect.stringMatching(/^QR code .*\.png$/) });
    expect(savedImages()).toHaveLength(1);
    expect(documents.all()).toMatchObject([{ title: `QR code ${value}`, source: 'qr', pageCount: 1 }]);
    expect(codes.all()).toMatchObject([{ value, kind: 'url', origin: 'created' }]);
  });

  test('refusing photo access saves nothing and keeps the text @android', async () => {
    if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(29);
    photoLibrary.answer = 'none';
    await enter('Flat 4');
    await tap('Save as image');
    await see('Sheaf may not add to your photos');
    await tap('Cancel');
    expect(codes.all()).toEqual([]);
    expect(screen.getByDisplayValue('Flat 4')).toBeOnTheScreen();
  });

  test.each([
    ['a link', 'https://example.com/a?b=(c)&d=%20'],
    ['1,000 characters', 'Lease 12 (ground floor), KEY 4711. '.repeat(30).slice(0, 1000)],
    ['Latin', 'café'],
    ['Chinese', '租赁合同'],
    ['Cyrillic', 'Договор аренды № 7'],
    ['emoji', 'Keys 🔑 for 👩‍👩‍👧'],
    ['the largest code', '😀'.repeat(738)],
    ['more lines than a page holds', 'line\n'.repeat(60)],
  ])('two readers decode %s from the saved image and from the PDF, which also prints it', async (_, text) => {
    await restart();
    await saveCodeImage(text);
    expect(await decodeTwice(savedImages()[0])).toEqual([text, text]);

    const document = await addCodeToPdf(text);
    const file = diskPath(document.fileUri);
    const [{ png }] = renderPdf(file, { dpi: 144, pages: [0] });
    expect(await decodeTwice(png)).toEqual([text, text]);
    const { pages, warnings } = readPdf(file);
    const printed = pages.map((page) => page.text).join('');
    expect(lettersOf(printed)).toBe(lettersOf(text));
    expect([warnings, pages.length]).toEqual([[], document.pageCount]);
  });
});

describe('history', () => {
  async function openHistory(...values) {
    await restart();
    for (const value of values) await addToHistory({ value, format: 'qr' }, 'created');
    await openHub();
    await tap('History', 'radio');
  }
  const values = () => codes.all().map(({ value }) => value);
  const card = (value) => screen.getByRole('button', { name: new RegExp(`${value}.*Created`) });

  test('a tap reopens the result', async () => {
    await openHistory('https://example.com');
    await tap(/example.com.*Created/);
    await screen.findByRole('img', { name: 'Your QR code' });
    await tap('Open link');
    expect(openURL).toHaveBeenCalledWith('https://example.com');
    await tap('Delete');
    await see('No codes yet');
  });

  test('a reopened code has the actions of Create, and stays one item', async () => {
    await openHistory('Flat 4');
    await tap(/Flat 4.*Created/);
    await tap('Save as image');
    await see('Image saved');
    await tap('Share');
    await tap('Add to PDF');
    await screen.findByLabelText('Page 1 of 1');
    expect(await decodeCodes(device.shared[0].bytes)).toEqual(['Flat 4']);
    expect(values()).toEqual(['Flat 4']);
  });

  test('a screen reader can delete an item, and Undo brings it back', async () => {
    await openHistory('first', 'second');
    await fireEvent(card('first'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await see('Code deleted');
    expect(values()).toEqual(['second']);
    await tap('Undo');
    await see('first');
  });

  test('a failed delete is reported and the item stays; clearing empties the history for good', async () => {
    await openHistory('first', 'second');
    injectFault('failure');
    await tap('Delete first');
    await see(/That did not work/);
    expect(values()).toEqual(['first', 'second']);

    await act(clearHistory);
    await see('No codes yet');
    await restartApp();
    expect(values()).toEqual([]);
  });
});
