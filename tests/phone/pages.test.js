import sharp from 'sharp';
import { STORED_PAGE } from '../../config/scan';
import { encodePage } from '../../jobs/pages/encodePage';
import { pagePreview } from '../../jobs/pages/pagePreview';
import { diskPath, filesOnDisk, injectFault } from '../support/device';
import { FakeBitmap } from '../support/FakeBitmap';
import { bytesAt, putFile } from '../support/libraryFiles';
import { colorName, pageJpeg } from '../support/pageImages';
import { readPdf, readPdfImages, renderPdf } from '../support/readPdf';
import { restart } from '../support/restart';
import { addScannedDocument } from '../support/scannedDocument';

beforeEach(restart);

afterEach(() => {
  expect(FakeBitmap.unreleased.size).toBe(0);
  expect(filesOnDisk('cache').filter((path) => path.startsWith('ImageManipulator'))).toEqual([]);
});

test('a page is stored at 300 dpi at most, never enlarged, and goes into the PDF as stored', async () => {
  const large = await sharp(await pageJpeg())
    .resize(2800, 3960)
    .toBuffer();
  const { fileUri, pages } = await addScannedDocument([large, await pageJpeg()]);
  expect(readPdf(diskPath(fileUri)).pages).toMatchObject([
    {
      width: expect.closeTo(595.28),
      height: expect.closeTo(841.89),
      images: [{ width: 2480, height: 3508 }],
    },
    { width: expect.closeTo(595.28), images: [{ width: 420, height: 594 }] },
  ]);
  const stored = bytesAt(pages[0].imageUri);
  expect(stored.equals(Buffer.from(readPdfImages(diskPath(fileUri), 0)[0]))).toBe(true);
  expect(filesOnDisk()).toEqual([fileUri]);
});

test('grayscale takes the colour out of the PDF and leaves it in the stored page', async () => {
  const { fileUri, pages } = await addScannedDocument([await pageJpeg({ color: 'red' })], { filter: 'gray' });
  const shown = renderPdf(diskPath(fileUri), { dpi: 20 })[0].colorAt(0.05, 0.05);
  expect(await sharp(Buffer.from(readPdfImages(diskPath(fileUri), 0)[0])).metadata()).toMatchObject({
    channels: 1,
    hasProfile: false,
  });
  expect(shown).toEqual(Array(3).fill(expect.closeTo(70, -1)));
  const [red, green] = await sharp(diskPath(pages[0].imageUri)).raw().toBuffer();
  expect(red - green).toBeGreaterThan(150);
});

test('Enhance whitens the paper in the PDF, keeps its colours and leaves the stored page as it was', async () => {
  const drawing = '<rect x="500" width="500" height="1500" opacity="0.5"/>';
  const { fileUri, pages } = await addScannedDocument([await pageJpeg({ drawing })], { filter: 'enhance' });
  const [page] = renderPdf(diskPath(fileUri), { dpi: 20 });
  expect(Math.min(...page.colorAt(0.35, 0.05), ...page.colorAt(0.8, 0.05))).toBeGreaterThan(250);
  expect(colorName(page.colorAt(0.05, 0.05))).toBe('red');
  const corner = { left: 340, top: 30, width: 1, height: 1 };
  const [stored] = await sharp(diskPath(pages[0].imageUri)).extract(corner).raw().toBuffer();
  expect(stored).toBeLessThan(130);
});

test('black and white whitens a hard shadow, keeps pencil in and out of it, and is previewed truly', async () => {
  const drawing = `<rect y="20" x="300" width="650" height="8" fill="#bbb"/>
    <rect x="600" width="400" height="1500" opacity="0.5"/>`;
  const image = await pageJpeg({ color: 'blue', width: 297, height: 420, grain: 3, drawing });
  const { fileUri, pages } = await addScannedDocument([image], { filter: 'bw' });
  expect(readPdf(diskPath(fileUri)).pages[0].images).toMatchObject([
    { filter: 'CCITTFaxDecode', bitsPerComponent: 1 },
  ]);

  const { data, info } = await sharp(diskPath(await pagePreview(pages[0], 420)))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const inPreview = (x, y) =>
    data[(Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * 3];
  const [page] = renderPdf(diskPath(fileUri));
  const pencilAndPaper = [
    [0.45, 0.017],
    [0.8, 0.017],
    [0.45, 0.1],
    [0.6, 0.1],
    [0.8, 0.1],
  ];
  for (const shadeAt of [inPreview, (x, y) => page.colorAt(x, y)[0]]) {
    expect(pencilAndPaper.map((at) => Math.round(shadeAt(...at) / 255))).toEqual([0, 0, 1, 1, 1]);
  }
});

test('a full disk gives an error, never half a picture @android', async () => {
  const imageUri = putFile('cache', 'page.jpg', await pageJpeg());
  injectFault('full', 0);
  await expect(encodePage({ imageUri }, STORED_PAGE)).rejects.toThrow('ENOSPC');
});

test.each([0, 90])('a photo taken sideways is filtered upright, and then turned by %d°', async (rotation) => {
  const sideways = await sharp(await pageJpeg())
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const page = { imageUri: putFile('cache', 'page.jpg', sideways), rotation, filter: 'gray' };
  const { bytes, width, height } = await encodePage(page, STORED_PAGE);
  const corners = await sharp(bytes).resize(5, 5, { fit: 'fill' }).toColourspace('b-w').raw().toBuffer();
  expect([width, height]).toEqual(rotation ? [420, 594] : [594, 420]);
  expect(corners.indexOf(Math.min(...corners))).toBe(rotation ? 24 : 4);
});
