import sharp from 'sharp';
import { ENGINE } from '../../config/engine';
import { STORED_PAGE } from '../../config/scan';
import { encodePage } from '../../jobs/pages/encodePage';
import { findPage } from '../../jobs/pages/findPage';
import { pagePreview } from '../../jobs/pages/pagePreview';
import { WHOLE_PICTURE } from '../../lib/crop/editCrop';
import { deskPhoto, pictureOf } from '../support/deskPhotos';
import { overlapOf } from '../support/deskPhotos/overlap';
import { diskPath } from '../support/device';
import { putFile } from '../support/libraryFiles';
import { colorName, drawPage, pageJpeg } from '../support/pageImages';
import { restart } from '../support/restart';

const A4 = { width: 595.28, height: 841.89 };

/** Stored on its side, as a phone stores an upright photo. */
async function photographedPage() {
  const picture = await pictureOf(await drawPage({ color: 'red' }));
  const { jpeg, corners } = await deskPhoto([{ picture, turn: 12, tilt: 25, axis: 40 }], { desk: 'dark' });
  const sideways = await sharp(jpeg).rotate(270).withMetadata({ orientation: 6 }).toBuffer();
  return { imageUri: putFile('outside', 'photo', sideways), crop: corners };
}

async function cornerColors(image) {
  const pixels = await sharp(image).resize(20, 20, { fit: 'fill' }).raw().toBuffer();
  return [0, 19, 399, 380].map((at) => colorName(pixels.subarray(at * 3)));
}

beforeEach(restart);

test('the page is found in the upright picture, and a flat scan is not to be cropped', async () => {
  const { imageUri, crop } = await photographedPage();
  const { corners, isSure } = await findPage(imageUri);
  expect(isSure).toBe(true);
  expect(overlapOf(corners, crop).iou).toBeGreaterThan(0.97);
  expect((await findPage(putFile('outside', 'scan', await pageJpeg())))?.isSure).toBeFalsy();
});

test('a cropped page and its preview show the sheet and no desk, in no more pixels than it had', async () => {
  const page = await photographedPage();
  const { bytes, size, height } = await encodePage(page, STORED_PAGE);
  expect(size).toEqual(A4);
  expect(height).toBeLessThan(500);
  expect(await cornerColors(bytes)).toEqual(['red', 'white', 'white', 'white']);

  const preview = diskPath(await pagePreview({ ...page, rotation: 90 }, 99));
  expect(await sharp(preview).metadata()).toMatchObject({ width: 99, height: 70 });
  expect(await cornerColors(preview)).toEqual(['white', 'red', 'white', 'white']);
});

test('dpi counts dots of the straightened page, whatever size the whole picture had', async () => {
  const page = { ...(await photographedPage()), size: { width: 150, height: 200 } };
  const { size, height } = await encodePage(page, { dpi: 20, quality: 0.8 });
  expect(size).toEqual(A4);
  expect(height / (A4.height / 72)).toBeCloseTo(20, 0);
});

test('a small crop of a 48-megapixel photo is taken from no more pixels than the engine can hold', async () => {
  const photo = sharp({ create: { width: 8000, height: 6000, channels: 3, background: 'white' } });
  const imageUri = putFile('outside', 'photo', await photo.jpeg().toBuffer());
  const crop = WHOLE_PICTURE.map((corner) => corner.map((part) => part / 10));
  const { width, height } = await encodePage({ imageUri, crop }, STORED_PAGE);
  expect((100 * width * height) / ENGINE.maxImagePixels).toBeCloseTo(1, 1);
});

test('no line of desk runs around a cropped page', async () => {
  const paper = sharp({ create: { width: 210, height: 297, channels: 3, background: 'white' } });
  const sheet = { picture: await pictureOf(paper), turn: 6, tilt: 10 };
  const { jpeg, corners: crop } = await deskPhoto([sheet], { desk: 'dark', width: 1200, height: 1600 });
  const page = { imageUri: putFile('outside', 'photo', jpeg), crop, filter: 'enhance' };
  const { bytes } = await encodePage(page, STORED_PAGE);
  expect((await sharp(bytes).stats()).channels[1].min).toBeGreaterThan(200);
});

test.each([300, 20])('at %i dpi a crop of white paper is white to its very edges', async (dpi) => {
  const white = await sharp({ create: { width: 900, height: 1200, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  const crop = WHOLE_PICTURE.map((corner) => corner.map((part) => 0.2006 + 0.5997 * part));
  const { bytes } = await encodePage(
    { imageUri: putFile('outside', 'white', white), crop },
    { dpi, quality: 1 },
  );
  expect((await sharp(bytes).stats()).channels[0].min).toBe(255);
});
