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
import { countUnchecked, extrasOf } from '../../lib/likeness/extras';
import { deleteAssets } from '../../services/photoLibrary';
import { resetCleanup, useCleanup } from '../../stores/cleanup';
import { goTo, openApp, see, tap } from '../support/app';
import { diskPath, filesOnDisk } from '../support/device';
import { pageJpeg } from '../support/pageImages';
import { photoJpeg, receiptJpeg, sceneJpeg, shotOf, smallerCopy } from '../support/photos';

const isIos = Platform.OS === 'ios';
const testOn = (platform) => (Platform.OS === platform ? test : () => {});
const SCREENSHOT = { subtypes: ['screenshot'] };

const groups = () => useCleanup.getState().groups;
const names = (assets) => assets.map(({ name }) => name);
const setsOf = (kind) => groups()[kind].sets.map(names);
const select = (name) => tap(new RegExp(`^${name},`), 'checkbox');
const selected = () =>
  screen
    .queryAllByRole('checkbox', { checked: true })
    .map(({ props }) => props.accessibilityLabel.split(',')[0])
    .sort();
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
    await see(`2 items · ${formatSize(2 * bytes.length)} ${formatSize(bytes.length)} can be freed`);
    await tap(/Duplicates/);
    expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();

    await select('copy.jpg');
    photoLibrary.confirmDelete.mockResolvedValueOnce(false);
    await tap(/^Delete 1 item/);
    await waitFor(() => expect(screen.getByRole('button', { name: /^Delete 1 item/ })).toBeEnabled());
    expect(assetNames()).toHaveLength(2);
    expect(screen.queryByText(/B freed|did not|Nothing/)).toBeNull();

    await tap(/^Delete 1 item/);
    await see(`${formatSize(bytes.length)} freed`);
    expect(!!screen.queryByText(/empty Recently Deleted/)).toBe(isIos);
    expect(photoLibrary.confirmDelete.mock.calls).toEqual([[['copy.jpg']], [['copy.jpg']]]);
    expect(assetNames()).toEqual(['a.jpg']);
  });

  test('the last photo of a set cannot be chosen or deleted', async () => {
    const { original, copy } = await addTwins();
    await scanAndOpen('Duplicates');
    await tap('Select extras');
    await select('a.jpg');
    await see('One photo of each set is always kept.');
    expect(selected()).toEqual(['copy.jpg']);
    await expect(deletePhotos('duplicate', new Set([original.id, copy.id]))).rejects.toThrow('always kept');
  });

  test.each([
    ['the photo to keep was deleted', ({ original }) => photoLibrary.assets.delete(original.id)],
    ['the photo to keep was edited', ({ original }) => original.modificationTime++],
    ['the copy was edited', ({ copy }) => copy.modificationTime++],
    ['the copy became a favourite', ({ copy }) => (copy.isFavorite = true)],
  ])('nothing is deleted if %s after the scan', async (_, change) => {
    const twins = await addTwins();
    await scanPhotos();
    change(twins);
    await expect(deletePhotos('duplicate', new Set([twins.copy.id]))).rejects.toThrow('Nothing was deleted');
    expect(photoLibrary.confirmDelete).not.toHaveBeenCalled();
    expect(setsOf('duplicate')).toEqual([]);
  });

  test('what another app deleted first is counted neither as freed nor as left', async () => {
    const videos = ['a.mov', 'b.mov'].map((name) => addAsset(name, 100e6));
    await scanAndOpen('Large videos');
    await tap('Select all');
    photoLibrary.assets.delete(videos[0].id);
    await tap(/^Delete 2 items/);
    await see('100.0 MB freed');
    expect(screen.queryByText(/in place/)).toBeNull();
  });

  test('a failure in the system keeps the selection for another try, and withdrawn access is named', async () => {
    addAsset('a.mov', 100e6);
    await scanAndOpen('Large videos');
    await tap('Select all');
    photoLibrary.confirmDelete.mockRejectedValueOnce(new Error('(PHPhotosErrorDomain error 3300.)'));
    await tap(/^Delete 1 item/);
    await see('Nothing was deleted: the system did not allow it.');

    photoLibrary.access = photoLibrary.answer = 'none';
    await tap(/^Delete 1 item/);
    await see(/Allow Sheaf to see your photos/);
    expect([selected(), assetNames()]).toEqual([['a.mov'], ['a.mov']]);

    photoLibrary.access = 'all';
    await tap(/^Delete 1 item/);
    await see('100.0 MB freed');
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

describe('selecting in bulk', () => {
  /** Adds pictures taken 8 seconds apart on one day. */
  async function addShots(day, pictures, fields) {
    for (const [index, [name, picture]] of Object.entries(pictures).entries()) {
      const { width, height } = await sharp(await picture).metadata();
      addAsset(name, await picture, {
        width,
        height,
        creationTime: Date.UTC(2026, 0, day, 0, 0, 8 * index),
        ...fields,
      });
    }
  }

  test('in Similar it takes a smaller copy and a burst’s extra, and nothing whose figures differ', async () => {
    await addShots(1, { small: smallerCopy(sceneJpeg(1), 180), original: sceneJpeg(1) });
    await addShots(2, { burst1: shotOf(sceneJpeg(2), 0), burst2: shotOf(sceneJpeg(2), 3) });
    await addShots(3, { paid1: receiptJpeg('130'), paid2: receiptJpeg('180') }, SCREENSHOT);
    await addShots(4, { unflagged1: receiptJpeg('230'), unflagged2: receiptJpeg('280') });
    await addShots(5, { receipt1: shotOf(receiptJpeg('330'), 0), receipt2: shotOf(receiptJpeg('380'), 1) });
    await scanAndOpen('Similar');
    expect(setsOf('similar')).toHaveLength(5);
    await tap('Select extras');
    await see('3 items not selected');
    expect(selected()).toEqual([expect.stringMatching(/^burst/), 'small']);
  });

  test('in Duplicates it takes one of each pair, though the pairs are similar, and says what that frees', async () => {
    const [a, b] = [await photoJpeg(1), await photoJpeg(1, { brightness: 1.05 })];
    await addShots(1, { A: a, B: b });
    await addShots(2, { A2: a, B2: b });
    await startScan();
    await see('Scan again');
    await tap(new RegExp(`Duplicates.*\\s${formatSize(a.length + b.length)} can be freed`));
    await tap('Select extras');
    await tap(/^Delete 2 items/);
    await see(/^Deleted 2 items/);
    expect(assetNames()).toEqual(['A', 'B']);
  });

  test('a difference too small for the content hash is left, and a copy in another encoding is taken', async () => {
    const form = (drawing, compressionLevel) =>
      sharp(
        Buffer.from(`<svg width="8192" height="64"><path d="M0 0h8192v64H0" fill="#ccc"/>${drawing}</svg>`),
      )
        .png({ compressionLevel })
        .toBuffer();
    const decimalPoint = '<path d="M99 30h1v1h-1" fill="#999"/>';
    await addShots(1, { plain: form('', 1), repacked: form('', 9), pointed: form(decimalPoint, 9) });
    await scanAndOpen('Duplicates');
    await see('3 identical photos');
    await tap('Select extras');
    expect(selected()).toEqual(['repacked']);
  });

  test('an animation is an extra only beside the same file, since its later frames are not compared', async () => {
    const frame = (left) =>
      Buffer.from(
        `<svg width="64" height="64"><path d="M0 0h64v64H0"/><path d="M${left} 9h20v30h-20" fill="red"/></svg>`,
      );
    const gif = (...places) =>
      sharp(places.map(frame), { join: { animated: true } })
        .gif()
        .toBuffer();
    await addShots(1, { 'a.gif': gif(5, 20, 40), 'copy.gif': gif(5, 20, 40), 'other.gif': gif(5, 30) });
    await scanAndOpen('Similar');
    expect(setsOf('similar')).toEqual([['a.gif', 'other.gif']]);
    expect(countUnchecked(groups())).toBe(0);
    expect(names([groups().duplicate, groups().similar].flatMap(extrasOf))).toEqual(['copy.gif']);
  });

  test('a pair that could not be checked is counted and left, until a later scan checks it', async () => {
    await addShots(1, { original: photoJpeg(1), small: smallerCopy(photoJpeg(1), 160) });
    const load = Image.loadAsync;
    jest
      .spyOn(Image, 'loadAsync')
      .mockImplementationOnce(load)
      .mockImplementationOnce(load)
      .mockRejectedValueOnce(new Error('Out of memory'));
    await startScan();
    await see(/leaves out 1 item that could not be checked/);
    expect(screen.queryByText(/can be freed/)).toBeNull();
    await tap('Scan again');
    await see(/can be freed/);
    await see('Scan again');
  });

  test('when the best of a set is deleted by hand, the rest are held against the next best', async () => {
    const { bytes } = await addTwins();
    addAsset('third.jpg', bytes);
    await scanAndOpen('Duplicates');
    await select('a.jpg');
    await tap(/^Delete 1 item/);
    await tap('OK');
    await waitFor(() => expect(useCleanup.getState().status).toBe('done'));
    await tap('Select extras');
    expect(selected()).toEqual(['third.jpg']);
  });

  test('Select all takes every screenshot, alike or not, but no favourite', async () => {
    await addShots(
      1,
      { paid1: receiptJpeg('130'), paid2: receiptJpeg('180'), paid3: receiptJpeg('180') },
      SCREENSHOT,
    );
    await addShots(2, { loved: photoJpeg(1) }, { ...SCREENSHOT, isFavorite: true });
    await scanAndOpen('Screenshots');
    await tap('Select all');
    await see('Favourites are only selected by hand.');
    await tap(/^Delete 3 items/);
    await see(/^Deleted 3 items/);
    expect(assetNames()).toEqual(['loved']);
  });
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
  /** Holds the scan at some photos, until the returned function is called. */
  function holdAt(...heldNames) {
    const load = Image.loadAsync;
    let release;
    const held = new Promise((resolve) => (release = resolve));
    jest.spyOn(Image, 'loadAsync').mockImplementation(async (uri, options) => {
      if (heldNames.some((name) => uri.endsWith(name))) await held;
      return load(uri, options);
    });
    return () => act(async () => release());
  }

  test('videos and screenshots show first, and the scan goes on while the user is elsewhere', async () => {
    addAsset('trip.mov', 150e6);
    addAsset('short.mov', 99e6);
    addAsset('chat.png', await photoJpeg(2), SCREENSHOT);
    await addTwins();
    const release = holdAt('a.jpg', 'copy.jpg');
    await startScan();
    await screen.findByRole('progressbar', { name: 'Comparing photos: 0 of 2' });
    expect(screen.getByText('1 item · 150.0 MB')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Screenshots/ })).toBeOnTheScreen();

    await goTo('/');
    await release();
    await waitFor(() => expect(useCleanup.getState().status).toBe('done'));
    expect(setsOf('duplicate')).toEqual([['a.jpg', 'copy.jpg']]);
  });

  test('Cancel stops the scan and keeps what it found', async () => {
    await addTwins();
    // Newer, and so examined first, along with the copy.
    for (const seed of [2, 3]) addAsset(`${seed}.jpg`, await photoJpeg(seed));
    addAsset('trip.mov', 150e6);
    const release = holdAt('2.jpg', '3.jpg', 'copy.jpg');
    await startScan();
    await screen.findByRole('progressbar', { name: /Comparing photos/ });
    await tap('Cancel');
    await release();
    await see(/stopped early/);
    expect(names(useCleanup.getState().assets)).not.toContain('a.jpg');
    expect(screen.getByText('1 item · 150.0 MB')).toBeOnTheScreen();
  });

  test('a photo that another app deletes during the scan is skipped, and the rest are grouped', async () => {
    const { bytes } = await addTwins();
    const third = addAsset('third.jpg', bytes);
    const release = holdAt('third.jpg');
    await startScan();
    await screen.findByRole('progressbar', { name: /Comparing photos/ });
    photoLibrary.assets.delete(third.id);
    fs.rmSync(third.file);
    await release();
    await see('Scan again');
    await see('Skipped 1 item that could not be read.');
    expect(setsOf('duplicate')).toEqual([['a.jpg', 'copy.jpg']]);
  });

  test('limited access shows a banner, and an unreadable photo is skipped and counted', async () => {
    photoLibrary.answer = 'limited';
    const { bytes } = await addTwins();
    addAsset('private.jpg', bytes, { isShared: false });
    addAsset('broken.jpg', 'not a picture');
    await startScan();
    await see('Skipped 1 item that could not be read.');
    await see('Scan again');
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
