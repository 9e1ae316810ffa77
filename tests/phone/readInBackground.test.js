import { screen, waitFor } from '@testing-library/react-native';
import { READING } from '../../config/reading';
import { scanPhotos } from '../../jobs/cleanup/scanPhotos';
import { copyDocumentText } from '../../jobs/text/copyDocumentText';
import * as reader from '../../jobs/text/readPage';
import { pause } from '../../lib/pause';
import { documents } from '../../stores/library';
import { settings } from '../../stores/settings';
import { goTo, openApp, restartApp, see, tap, type } from '../support/app';
import { device } from '../support/device';
import { printSlip } from '../support/printedPages';
import { readPdf } from '../support/readPdf';
import { restart } from '../support/restart';
import { addScannedDocument } from '../support/scannedDocument';
import { viewFaults } from '../support/views/threads';

const LINES = ['The monthly rent is overdue', 'Return all keys on Friday'];

let pagesAsked;

afterEach(() => jest.restoreAllMocks());

/** A scan whose second page is read until something stops that, the first time. */
async function openHalfReadScan() {
  await restart();
  await settings.update({ readingLanguage: 'eng' });
  const scan = await addScannedDocument(LINES.map((line) => printSlip(line, { dpi: 600 }).image));
  pagesAsked = 0;
  const { pageReader } = reader;
  jest.spyOn(reader, 'pageReader').mockImplementation((document, options) => async (index) => {
    if (++pagesAsked === 2) await new Promise((resolve) => options.signal.addEventListener('abort', resolve));
    return pageReader(document, options)(index);
  });
  await openApp();
  await goTo(`/document/${scan.id}`);
  await see('Reading text, 2 of 2');
  await waitFor(() => expect(pagesAsked).toBe(2));
  return scan;
}

async function sharedTexts() {
  device.shared = [];
  await tap('Share / Export');
  await waitFor(() => expect(device.shared).toHaveLength(1));
  return readPdf(device.shared[0].bytes).pages.map(({ text }) => text);
}

test('Share sends what there is at once, and reading then goes on', async () => {
  await openHalfReadScan();
  expect(await sharedTexts()).toEqual(['', '']);
  await see('Searchable');
  expect(await sharedTexts()).toEqual(LINES);
  expect(pagesAsked).toBe(3);
});

test('after a kill, reading goes on with the next page', async () => {
  const scan = await openHalfReadScan();
  await restartApp();
  await goTo(`/document/${scan.id}`);
  await see('Searchable');
  expect(pagesAsked).toBe(3);
});

test('nothing is read, and so no file changes, while a sheet is open', async () => {
  const scan = await openHalfReadScan();
  await tap('Compress');
  await pause(3 * READING.restMs);
  expect([pagesAsked, documents.get(scan.id).fileUri]).toEqual([2, scan.fileUri]);
  await tap('Close');
  await see('Searchable');
});

test('reading gives way to Cleanup, and goes on afterwards', async () => {
  await openHalfReadScan();
  await scanPhotos();
  await see('Searchable');
  expect(pagesAsked).toBe(3);
});

test('a scan that was said to fit already still does once it is read', async () => {
  const scan = await openHalfReadScan();
  await tap('Compress');
  await tap('Fit under', 'radio');
  await tap('Other size', 'radio');
  await type('Largest size', `${Math.ceil(scan.sizeBytes / 1000)} kB`);
  await tap('Use size');
  await see(/already fits under (?!500)/);
  await tap('Close');
  await see('Make searchable');
  expect(documents.get(scan.id).fileUri).toBe(scan.fileUri);
});

test('it waits until it is turned on, names what stops it, and can be tried again', async () => {
  await openApp();
  const scan = await addScannedDocument([printSlip(LINES[0]).image]);
  viewFaults.next = (task) => task === 'readText' && 'killed';
  await goTo(`/document/${scan.id}`);
  await see('Share / Export');
  expect(screen.queryByText(/Reading text/)).toBeNull();

  await goTo('/settings');
  await tap(/Text recognition/);
  await tap('English', 'radio');
  await goTo(`/document/${scan.id}`);
  await tap('The text couldn’t be read');
  await see(/ran out of memory/);
  await expect(copyDocumentText(scan, [0])).rejects.toThrow(/ran out of memory/);
  viewFaults.next = () => null;
  await tap('Try again');
  await see('Searchable');
});
