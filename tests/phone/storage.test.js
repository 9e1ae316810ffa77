// Also as @android: it fails in other ways on a full disk.
import { randomBytes } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { isDiskFull } from '../../lib/errors';
import { partOf } from '../../lib/locations';
import {
  readBytes,
  readRange,
  readText,
  removeFile,
  sizeOf,
  withWholeFile,
  writeFile,
} from '../../services/files';
import { pickPhotos } from '../../services/photoPicker';
import { readRecords } from '../../services/records';
import { device, filesOnDisk, injectFault } from '../support/device';
import { putFile } from '../support/libraryFiles';

test('a file that a full disk cuts short is never taken as written', async () => {
  injectFault('full');
  const error = await writeFile('page.jpg', new Uint8Array(1000)).catch((thrown) => thrown);
  expect(isDiskFull(error)).toBe(true);
});

test('a large file is read in ranges, whole and in order', async () => {
  const bytes = randomBytes(9_000_000);
  await writeFile('large.pdf', bytes);
  injectFault('failure', Infinity);
  expect(bytes.equals(await readBytes('large.pdf'))).toBe(true);
  expect(device.operations.filter((name) => name === 'read')).toHaveLength(3);
});

test('a part of a file reads as a file of its own, and its copy for a native library goes again', async () => {
  await writeFile('scan.pdf', 'head PICTURE tail');
  const part = partOf('scan.pdf', 5, 7);
  expect(await sizeOf(part)).toBe(7);
  expect(String(Buffer.from(await readRange(part, 3, 100)))).toBe('TURE');
  expect(await withWholeFile(part, readText)).toBe('PICTURE');
  expect(filesOnDisk('cache')).toEqual([]);
});

test('a large library is read whole and in order, a few hundred records at a time', async () => {
  const pairs = Array.from({ length: 1234 }, (_, number) => [`key ${number}`, `text ${number}`]);
  device.records = new Map(pairs);
  expect(await readRecords(pairs.map(([key]) => key))).toEqual(pairs);
  expect(AsyncStorage.multiGet.mock.calls.filter(([keys]) => keys.length > 500)).toHaveLength(0);
});

test('removing a picked photo spares the original, also where the picker made no copy', async () => {
  const original = putFile('outside', 'photo', 'pixels').replace('file:', 'content:');
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ type: null, uri: original }] });
  const [{ uri }] = await pickPhotos();
  expect(await readText(uri)).toBe('pixels');
  await removeFile(uri);
  expect(await readText(original)).toBe('pixels');
});
