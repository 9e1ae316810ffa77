import { filePicks } from 'expo-document-picker';
import { disk } from 'expo-file-system';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { DEFAULT_MARK } from '../../config/watermark';
import { backUp } from '../../jobs/backup/backUp';
import { restore } from '../../jobs/backup/restore';
import { createFolder } from '../../jobs/folders';
import { writeTranscript } from '../../jobs/recording/transcriptText';
import { applyWatermark } from '../../jobs/watermark/applyWatermark';
import * as pieces from '../../jobs/zip/pieces';
import { MANIFEST_NAME } from '../../lib/backup/manifest';
import { Cancelled } from '../../lib/errors';
import { formatSize } from '../../lib/format';
import { removeFile } from '../../services/files';
import { codes } from '../../stores/codes';
import { documents, folders } from '../../stores/library';
import { premium } from '../../stores/premium';
import { recordings } from '../../stores/recordings';
import { settings } from '../../stores/settings';
import { goTo, openApp, restartApp, see, tap } from '../support/app';
import { chooseBackupFolder, makeBackup, pickedBackup } from '../support/backups';
import { device, filesOnDisk, newDevice } from '../support/device';
import { sweepFaults } from '../support/faultSweep';
import { bytesAt } from '../support/libraryFiles';
import { describeLibrary, findStrays } from '../support/libraryState';
import { pageJpeg } from '../support/pageImages';
import { makeRecording } from '../support/recordings';
import { restart } from '../support/restart';
import { addScannedDocument } from '../support/scannedDocument';
import { installLibrary } from '../support/storedLibrary';

const byId = (store) => Object.fromEntries(store.all().map((record) => [record.id, record]));
const allRecords = () => [documents, recordings, folders, codes].map(byId);
const restoreBytes = (bytes, options) => restore(pickedBackup(bytes), options);
const addLease = async (fields) =>
  addScannedDocument([await pageJpeg({ width: 42, height: 59 })], { title: 'Lease', ...fields });

async function onNewPhone() {
  newDevice();
  await restart();
}

/** The ZIP made again, deflated, after `change(files)`. */
function rezipped(bytes, change) {
  const files = unzipSync(bytes);
  return Buffer.from(zipSync(change(files) ?? files));
}

const withManifest = (change) => (bytes) =>
  rezipped(bytes, (files) => ({
    ...files,
    [MANIFEST_NAME]: strToU8(change(strFromU8(files[MANIFEST_NAME]))),
  }));

beforeEach(restart);

test('a backup is readable without Sheaf, and restoring it twice on a new phone gives each record once @android', async () => {
  installLibrary(1);
  await restart();
  const [before, contents] = [allRecords(), describeLibrary()];
  const readBackup = chooseBackupFolder();
  await openApp();
  await goTo('/settings');
  await see(formatSize(filesOnDisk().reduce((total, file) => total + bytesAt(file).length, 0)));
  await tap(/^Back up/);
  await see(/^Last backup: /);
  const bytes = readBackup();
  const files = unzipSync(bytes);
  const lease = documents.all().find(({ title }) => title === 'Lease – Łódź');
  expect(bytesAt(lease.fileUri).equals(files['Documents/Clients/Lease – Łódź.pdf'])).toBe(true);
  expect(strFromU8(files['Recordings/Viewing.txt'])).toBe(contents.recordings[0].transcript);
  expect(files['Recordings/Viewing.wav']).toHaveLength(recordings.all()[0].sizeBytes);

  await restartApp(newDevice);
  await goTo('/settings');
  for (const outcome of [
    `Added ${contents.documents.length} documents and 1 recording.`,
    'Everything in it is here already.',
  ]) {
    filePicks.push([{ name: 'Backup.zip', bytes }]);
    await tap(/^Restore from backup/);
    await see(outcome);
  }
  expect(allRecords()).toEqual(before);
  expect(describeLibrary()).toEqual({ ...contents, drafts: [] });
  expect(settings.get()).toMatchObject({ scanFilter: 'gray', language: 'de-DE', backedUpAt: null });
  expect(premium.get()).toMatchObject({ entitlement: { active: false }, usage: { count: 0 } });
});

test('what has changed since is kept beside what the backup has, and no choice is overwritten', async () => {
  const [lease, viewing] = [await addLease(), await makeRecording(['lease'])];
  await settings.update({ scanFilter: 'gray' });
  const bytes = await makeBackup();
  await applyWatermark(lease, DEFAULT_MARK);
  await writeTranscript(viewing.id, 'Monday');
  await settings.update({ scanFilter: 'bw' });

  expect(await restoreBytes(bytes)).toEqual({ documents: 1, recordings: 1, others: 0 });
  expect(await restoreBytes(bytes)).toEqual({ documents: 0, recordings: 0, others: 0 });
  await restart();
  const state = describeLibrary();
  expect(state.documents.map(({ watermark }) => watermark)).toEqual(['CONFIDENTIAL', null]);
  expect(state.recordings.map(({ transcript }) => transcript)).toEqual(['', 'Monday']);
  expect([settings.get().scanFilter, findStrays()]).toEqual(['bw', []]);
});

test('a Document whose file is lost is named by Back up, and brought back by Restore', async () => {
  const lease = await addLease();
  const bytes = await makeBackup();
  await removeFile(lease.fileUri);
  chooseBackupFolder();
  expect(await backUp({})).toEqual(['Lease']);
  expect(await restoreBytes(bytes)).toMatchObject({ documents: 1 });
  // A phone lists its records in no particular order.
  device.savedRecords = new Map([...device.savedRecords].reverse());
  await restart();
  expect(await restoreBytes(bytes)).toMatchObject({ documents: 0 });
});

test('a transcript that grows meanwhile does not fail the backup', async () => {
  const { id } = await makeRecording(['lease']);
  const { transcriptUri } = await writeTranscript(id, 'Monday');
  const { checksumOf } = pieces;
  const watching = jest.spyOn(pieces, 'checksumOf').mockImplementation(async (path, ...rest) => {
    if (path === transcriptUri) await writeTranscript(id, 'Monday at nine');
    return checksumOf(path, ...rest);
  });
  const bytes = await makeBackup().finally(() => watching.mockRestore());
  expect(findStrays()).toEqual([]);
  await onNewPhone();
  await restoreBytes(bytes);
  expect(describeLibrary().recordings).toMatchObject([{ transcript: 'Monday' }]);
});

test('a backup that a Mac unpacked and zipped again restores into the folder of the same name', async () => {
  await addLease({ title: 'Café', folderId: (await createFolder('Clients')).id });
  const inFolder = ([name, content]) => [`Sheaf backup/${name.normalize('NFD')}`, content];
  const bytes = rezipped(await makeBackup(), (files) =>
    Object.fromEntries(Object.entries(files).map(inFolder)),
  );
  await onNewPhone();
  const { id: folderId } = await createFolder('CLIENTS');
  await restoreBytes(bytes);
  expect([documents.all(), folders.all()]).toMatchObject([
    [{ title: 'Café', folderId }],
    [{ name: 'CLIENTS' }],
  ]);
});

describe('a backup that is refused changes nothing', () => {
  let whole;
  beforeEach(async () => {
    whole ??= await addLease().then(makeBackup);
    await onNewPhone();
  });

  function understated(bytes) {
    const zip = rezipped(bytes, (files) => ({ ...files, 'Documents/Lease.pdf': new Uint8Array(40e6) }));
    zip.writeUInt32LE(1000, zip.indexOf('PK\x01\x02') + 24);
    return zip;
  }

  test.each([
    ['cut off', (bytes) => bytes.subarray(0, -30), 'incomplete'],
    ['with a changed byte', (bytes) => Buffer.from(bytes).fill(7, 900, 901), 'damaged'],
    [
      'without one of its files',
      (bytes) => rezipped(bytes, (files) => void delete files['Documents/Lease.pdf']),
      'damaged',
    ],
    ['that unpacks to more than it declares', understated, 'damaged'],
    ['of other files', () => zipSync({ 'notes.txt': strToU8('Hello') }), 'not a Sheaf backup'],
    ['that is no ZIP', () => Buffer.from('%PDF-1.7'), 'not a Sheaf backup'],
    ['that is empty', () => Buffer.alloc(0), 'not a Sheaf backup'],
    [
      'from a newer version',
      withManifest((text) => text.replace('"version":1', '"version":2')),
      'newer version',
    ],
    [
      'with a newer record',
      withManifest((text) => text.replace('\\"version\\":2', '\\"version\\":9')),
      'newer version',
    ],
    [
      'with a path that leads up',
      withManifest((text) => text.replaceAll(/\/(\d+-\w+\.pdf)/g, '/../../$1')),
      'damaged',
    ],
    [
      'with a path in another folder',
      withManifest((text) => text.replaceAll('documents/', 'recordings/')),
      'damaged',
    ],
    ['with an id that leads up', withManifest((text) => text.replaceAll(/[\da-f-]{36}/g, '..')), 'damaged'],
    [
      'that there is no room for',
      (bytes) => Object.assign(disk, { freeBytes: 100 }) && bytes,
      'not enough free space',
    ],
  ])('one %s', async (_, spoil, cause) => {
    const records = new Map(device.records);
    await expect(restoreBytes(spoil(whole))).rejects.toThrow(cause);
    expect([filesOnDisk(), filesOnDisk('cache'), device.records]).toEqual([[], [], records]);
  });

  test('nor does Cancel, of either job', async () => {
    const cancelled = { signal: AbortSignal.abort() };
    await expect(restoreBytes(whole, cancelled)).rejects.toThrow(Cancelled);
    await expect(backUp({})).rejects.toThrow(Cancelled);
    chooseBackupFolder();
    await expect(backUp(cancelled)).rejects.toThrow(Cancelled);
    expect([filesOnDisk(), filesOnDisk('cache'), settings.get().backedUpAt]).toEqual([[], [], null]);
  });

  test('and a fault at any step of Restore leaves the Document whole or absent', () =>
    sweepFaults({ begin: () => pickedBackup(whole), job: restore }));
});
