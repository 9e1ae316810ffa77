// Also as @android: its photo library has other ids, permissions and confirmations.
import fs from 'node:fs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { addAsset, assetNames, photoLibrary } from 'expo-media-library';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { deletePhotos } from '../../jobs/cleanup/deletePhotos';
import { scanPhotos } from '../../jobs/cleanup/scanPhotos';
import { formatSize } from '../../lib/format';
import { deleteAssets } from '../../services/photoLibrary';
import { resetCleanup, useCleanup } from '../../stores/cleanup';
import { goTo, openApp, see, tap } from '../support/app';
import { diskPath, filesOnDisk } from '../support/device';
import { pageJpeg } from '../support/pageImages';
import { photoJpeg } from '../support/photos';

const isIos = Platform.OS === 'ios';
const testOn = (platform) => (Platform.OS === platform ? test : () => {});
const SCREENSHOT = { subtypes: ['screenshot'] };

const groups = () => useCleanup.getState().groups;
const names = (assets) => assets.map(({ name }) => name);
const setsOf = (kind) => groups()[kind].sets.map(names);
const select = (name) => tap(new RegExp(`^${name},`), 'checkbox');
const runAndroid = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

async function addTwins(fields) {
  const bytes = await photoJpeg(1);
  return { bytes, original: addAsset('a.jpg', bytes, fields), copy: addAsset('copy.jpg', bytes, fields) };
}

async function startScan() {
  await openApp();
  await goTo('/cleanup');
  await tap('Scan photos');
}

async function scanAndOpen(group) {
  await startScan();
  await see('Scan again');
  await tap(new RegExp(group));
}

afterEach(() => jest.spyOn(Image, 'loadAsync').mockRestore());

beforeEach(() => {
  resetCleanup();
  if (!isIos) runAndroid(34);
});

describe('deleting', () => {
  test('acceptance 10: of two identical photos one is deleted, once confirmed', async () => {
    const { bytes } = await addTwins();
    await startScan();
    await see(`2 items · ${formatSize(2 * bytes.length)}`);
    await tap(/Duplicates/);
    expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();

    await select('copy.jpg');
    photoLibrary.confirmDelete.mockResolvedValueOnce(false);
    await tap(/^Delete 1 item/);
    await waitFor(() => expect(screen.getByRole('button', { name: /^Delete 1 item/ })).toBeEnabled());
    expect(assetNames()).toHaveLength(2);
    expect(screen.queryByText(/freed|did not|Nothing/)).toBeNull();

    await tap(/^Delete 1 item/);
    await see(`${formatSize(bytes.length)} freed`);
    expect(!!screen.queryByText(/empty Recently Deleted/)).toBe(isIos);
    expect(photoLibrary.confirmDelete.mock.calls).toEqual([[['copy.jpg']], [['copy.jpg']]]);
    expect(assetNames()).toEqual(['a.jpg']);
  });

  test('the last copy cannot be chosen or deleted, even from Screenshots', async () => {
    const { original, copy } = await addTwins(SCREENSHOT);
    addAsset('other.jpg', await photoJpeg(2), SCREENSHOT);
    await scanAndOpen('Screenshots');
    await tap('Select all');
    await select('a.jpg');
    await see('One photo of each set is always kept.');
    await expect(deletePhotos(new Set([original.id, copy.id]))).rejects.toThrow('always kept');

    await tap(/^Delete 2 items/);
    await see(/freed/);
    expect(assetNames()).toEqual(['a.jpg']);
    expect(setsOf('duplicate')).toEqual([]);
  });

  test.each([
    ['the photo to keep was deleted', ({ original }) => photoLibrary.assets.delete(original.id)],
    ['the photo to keep was edited', ({ original }) => original.modificationTime++],
    ['the copy was edited', ({ copy }) => copy.modificationTime++],
  ])('nothing is deleted if %s after the scan', async (_, change) => {
    const twins = await addTwins();
    await scanPhotos();
    change(twins);
    await expect(deletePhotos(new Set([twins.copy.id]))).rejects.toThrow('Nothing was deleted');
    expect(photoLibrary.confirmDelete).not.toHaveBeenCalled();
    expect(setsOf('duplicate')).toEqual([]);
  });

  test('what another app deleted first is not counted as freed', async () => {
    const videos = ['a.mov', 'b.mov'].map((name) => addAsset(name, 100e6));
    await scanPhotos();
    photoLibrary.assets.delete(videos[0].id);
    expect(names(await deletePhotos(new Set(videos.map(({ id }) => id))))).toEqual(['b.mov']);
  });

  testOn('android')(
    'Android 10 has no confirmation, so the app asks, and counts what really went',
    async () => {
      runAndroid(29);
      addAsset('a.mp4', 100e6);
      addAsset('locked.mp4', 200e6, { isLocked: true });
      await scanAndOpen('Large videos');
      await tap('Select all');
      await tap(/^Delete 2 items/);
      await tap('Cancel');
      expect(assetNames()).toHaveLength(2);

      await tap(/^Delete 2 items/);
      await tap('Delete');
      await see('100.0 MB freed');
      await see('Deleted 1 item. Left 1 item in place.');
    },
  );

  testOn('android')(
    'more than Android takes at once is deleted in turns, until one is declined',
    async () => {
      photoLibrary.confirmDelete.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
      expect(await deleteAssets(Array.from({ length: 4001 }, (_, index) => `content://${index}`))).toBe(
        false,
      );
      expect(photoLibrary.confirmDelete).toHaveBeenCalledTimes(2);
    },
  );
});

describe('comparing', () => {
  test('pictures that only look alike when small are not duplicates; a copy without metadata is', async () => {
    const page = (drawing) => pageJpeg({ width: 1240, height: 1754, drawing });
    const whiteOnClear = (width) =>
      sharp(Buffer.from(`<svg width="64" height="64"><circle r="${width}" fill="white"/></svg>`))
        .png()
        .toBuffer();
    const pictures = [
      page(''),
      page('<circle cx="500" cy="220" r="2"/>'),
      photoJpeg(2, { brightness: 0.02 }),
      photoJpeg(3, { brightness: 0.02 }),
      whiteOnClear(20),
      whiteOnClear(50),
    ];
    for (const [index, picture] of pictures.entries()) addAsset(`${index}.img`, await picture);
    const plain = await photoJpeg(4);
    const comment = Buffer.from([0xff, 0xfe, 0, 4, 65, 66]);
    addAsset('tagged.jpg', Buffer.concat([plain.subarray(0, 2), comment, plain.subarray(2)]));
    addAsset('plain.jpg', plain);

    await scanPhotos();
    expect(useCleanup.getState().assets).toHaveLength(8);
    expect(setsOf('duplicate')).toEqual([['tagged.jpg', 'plain.jpg']]);
  });

  test.each([
    [60, [['a.jpg', 'brighter.jpg']]],
    [61, []],
  ])('a brighter, recompressed copy taken %i s later gives the similar sets %j', async (seconds, sets) => {
    addAsset('a.jpg', await photoJpeg(1), { creationTime: 1000 });
    addAsset('unlike.jpg', await photoJpeg(2), { creationTime: 2000 });
    const brighter = await photoJpeg(1, { brightness: 1.08, quality: 60 });
    addAsset('brighter.jpg', brighter, { creationTime: 1000 + seconds * 1000 });
    await scanPhotos();
    expect(useCleanup.getState().assets).toHaveLength(3);
    expect(setsOf('similar')).toEqual(sets);
    expect(setsOf('duplicate')).toEqual([]);
  });

  test('a second scan hashes only what was edited, and survives a damaged cache', async () => {
    const decode = jest.spyOn(Image, 'loadAsync');
    const { copy } = await addTwins();
    await scanPhotos();
    await scanPhotos();
    expect(decode).toHaveBeenCalledTimes(2);
    expect(setsOf('duplicate')).toHaveLength(1);

    fs.writeFileSync(copy.file, await photoJpeg(2));
    copy.modificationTime++;
    await scanPhotos();
    expect(decode).toHaveBeenCalledTimes(3);
    expect(setsOf('duplicate')).toEqual([]);

    const [cacheFile, ...strays] = filesOnDisk('cache');
    expect(strays).toEqual([]);
    fs.writeFileSync(diskPath(`cache/${cacheFile}`), '[["');
    await scanPhotos();
    expect(decode).toHaveBeenCalledTimes(5);
  });
});

describe('scanning', () => {
  /** Holds the scan at one photo, until the returned function is called. */
  function holdAt(heldName) {
    const load = Image.loadAsync;
    let release;
    const held = new Promise((resolve) => (release = resolve));
    jest.spyOn(Image, 'loadAsync').mockImplementation(async (uri, options) => {
      if (uri.endsWith(heldName)) await held;
      return load(uri, options);
    });
    return () => act(async () => release());
  }

  test('videos and screenshots show first, and the scan goes on while the user is elsewhere', async () => {
    addAsset('trip.mov', 150e6);
    addAsset('short.mov', 99e6);
    addAsset('chat.png', await photoJpeg(2), SCREENSHOT);
    await addTwins();
    const release = holdAt('copy.jpg');
    await startScan();
    await screen.findByRole('progressbar', { name: 'Comparing photos: 0 of 2' });
    expect(screen.getByText('1 item · 150.0 MB')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Screenshots/ })).toBeOnTheScreen();

    await goTo('/');
    await release();
    await waitFor(() => expect(setsOf('duplicate')).toEqual([['a.jpg', 'copy.jpg']]));
  });

  test('Cancel stops the scan and keeps what it found', async () => {
    await addTwins();
    // Newer, and so examined first, along with the copy.
    for (const seed of [2, 3]) addAsset(`${seed}.jpg`, await photoJpeg(seed));
    addAsset('trip.mov', 150e6);
    const release = holdAt('copy.jpg');
    await startScan();
    await screen.findByRole('progressbar', { name: /Comparing photos/ });
    await tap('Cancel');
    await release();
    await see(/stopped early/);
    expect(names(useCleanup.getState().assets)).not.toContain('a.jpg');
    expect(screen.getByText('1 item · 150.0 MB')).toBeOnTheScreen();
  });

  test('limited access shows a banner, and an unreadable photo is skipped and counted', async () => {
    photoLibrary.answer = 'limited';
    const { bytes } = await addTwins();
    addAsset('private.jpg', bytes, { isShared: false });
    addAsset('broken.jpg', 'not a picture');
    await startScan();
    await see('Skipped 1 item that could not be read.');
    await see(/Only the photos that you selected/);
    expect(setsOf('duplicate')).toEqual([['a.jpg', 'copy.jpg']]);
    await tap('Choose photos');
    await act(scanPhotos);
    expect(photoLibrary.onPicker).toHaveBeenCalledTimes(1);
  });

  test('refused access offers Settings', async () => {
    photoLibrary.answer = 'none';
    await startScan();
    await see('Photo access is off');
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeEnabled();
  });

  testOn('ios')(
    'nothing is downloaded or exported, and a slow-motion video’s size is an estimate',
    async () => {
      const { copy } = await addTwins();
      await scanPhotos();
      copy.isInCloud = true;
      addAsset('far.mov', 500e6, { isInCloud: true });
      addAsset('slow.mov', 1, { subtypes: ['highFrameRate'], duration: 200_000 });
      resetCleanup();
      await startScan();
      await see(/Skipped 2 items stored only in iCloud/);
      await see('1 item · About 207.4 MB');
      expect(photoLibrary.fetched).toEqual([]);
      expect(setsOf('duplicate')).toEqual([]);
    },
  );
});
