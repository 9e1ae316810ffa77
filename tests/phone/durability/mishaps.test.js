import fs from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_MARK } from '../../../config/watermark';
import { compressDocument } from '../../../jobs/compression/compressDocument';
import { replaceOriginal } from '../../../jobs/compression/keepResult';
import { deleteDocument, renameDocument } from '../../../jobs/documents/organizeDocument';
import { applyWatermark } from '../../../jobs/watermark/applyWatermark';
import { documents } from '../../../stores/library';
import { openApp, restartApp, see, tap } from '../../support/app';
import { device, diskPath, filesOnDisk, injectFault, powerOn } from '../../support/device';
import { describeLibrary, findStrays } from '../../support/libraryState';
import { pageJpeg } from '../../support/pageImages';
import { readPdf } from '../../support/readPdf';
import { restart } from '../../support/restart';
import { addScannedDocument } from '../../support/scannedDocument';

const STRONG = { level: 'strong', bilevel: false };

let lease;
beforeEach(async () => {
  await restart();
  const page = await pageJpeg({ grain: 20 });
  lease = await addScannedDocument([page, page], { title: 'Lease' });
});

async function openAndShare(name) {
  await tap(name);
  const { source } = (await screen.findByLabelText('Page 1 of 2')).props;
  expect(fs.existsSync(diskPath(source.uri))).toBe(true);
  await tap('Share / Export');
  await waitFor(() => expect(device.shared).toHaveLength(1));
  return readPdf(device.shared.pop().bytes);
}

test.each([
  ['cut off', (text) => text.slice(0, 60)],
  ['missing a field', (text) => text.replace('"fileUri"', '"fileUrl"')],
])('a record that is %s is set aside, and its newest PDF is listed again', async (_, damage) => {
  await applyWatermark(lease, DEFAULT_MARK);
  const files = filesOnDisk();
  const damaged = damage(device.records.get(`document:${lease.id}`));
  device.savedRecords.set(`document:${lease.id}`, damaged);
  powerOn();
  await openApp();
  await see('A damaged entry was repaired');
  expect((await openAndShare(/^Recovered/)).pages[1].text).toContain(DEFAULT_MARK.text);
  await restartApp();
  expect(filesOnDisk()).toEqual(files);
  expect(Array.from(device.records).filter(([, text]) => text === damaged)).toEqual([
    [expect.stringContaining(`aside:document:${lease.id}`), damaged],
  ]);
});

test.each([
  ['the cache is wiped', () => fs.rmSync(diskPath('cache'), { recursive: true })],
  [
    'the app’s folder moves',
    () => {
      fs.renameSync(device.root, `${device.root}-moved`);
      device.root += '-moved';
    },
  ],
])('a Document still shows and shares after %s', async (_, mishap) => {
  await openApp();
  await openAndShare(/^Lease/);
  mishap();
  await restartApp();
  expect((await openAndShare(/^Lease/)).pageCount).toBe(2);
});

test('a launch that cannot read the records says so, and can be tried again', async () => {
  injectFault('kill');
  await openApp('Your library could not be opened');
  powerOn();
  await tap('Try again');
  await see('Lease');
});

test.each([
  ['compressed', () => compressDocument(lease, STRONG).then(replaceOriginal)],
  ['watermarked', () => applyWatermark(lease, DEFAULT_MARK)],
])('a Document deleted while it is being %s stays deleted', async (_, job) => {
  const [outcome] = await Promise.allSettled([job(), deleteDocument(lease)]);
  expect(outcome.reason.message).toBe('This item has been deleted.');
  expect(filesOnDisk()).toEqual([]);
  await restart();
  expect(documents.all()).toEqual([]);
  expect(findStrays()).toEqual([]);
});

test('a rename while a Document is being replaced keeps both changes', async () => {
  const result = await compressDocument(lease, STRONG);
  await Promise.all([replaceOriginal(result), renameDocument(lease, 'Deed')]);
  await restart();
  expect(describeLibrary().documents).toMatchObject([{ title: 'Deed' }]);
  expect(documents.get(lease.id).sizeBytes).toBe(result.compressed.sizeBytes);
  expect(findStrays()).toEqual([]);
});
