import sharp from 'sharp';
import { LEVELS, LEVEL_NAMES } from '../../config/compression';
import { STORED_PAGE } from '../../config/scan';
import { encodePage } from '../../jobs/pages/encodePage';
import { pagePreview } from '../../jobs/pages/pagePreview';
import { encodingOf } from '../../lib/compression/steps';
import { diskPath, filesOnDisk } from '../support/device';
import { putFile } from '../support/libraryFiles';
import { colorName, drawPage, pageHeic, pageJpeg, stripJpeg } from '../support/pageImages';
import { renderPdf } from '../support/readPdf';
import { restart } from '../support/restart';
import { addScannedDocument } from '../support/scannedDocument';
import { viewFaults } from '../support/views/threads';

const MEDIUM = encodingOf('medium', false);
// On this a fixture of 420 by 594 pixels has 300 dpi.
const SMALL_SHEET = { width: 100.8, height: 142.56 };

const pageOf = (image, fields) => ({ imageUri: putFile('outside', 'page', image), ...fields });

async function colorAt({ bytes, width, height }, x, y) {
  const pixel = { left: Math.floor(x * width), top: Math.floor(y * height), width: 1, height: 1 };
  return [...(await sharp(bytes).extract(pixel).raw().toBuffer())];
}

beforeEach(restart);

test('a plain page is saved and previewed without the engine, and compressed where that cannot start', async () => {
  viewFaults.start = 'throws';
  const { pages } = await addScannedDocument([await pageJpeg({ color: 'red' })]);
  const preview = sharp(diskPath(await pagePreview(pages[0], 297)));
  expect(await preview.metadata()).toMatchObject({ width: 210, height: 297 });
  const compressed = await encodePage({ ...pages[0], size: SMALL_SHEET }, MEDIUM);
  expect(compressed).toMatchObject({ kind: 'jpeg', width: 210, height: 297 });
  expect(colorName(await colorAt(compressed, 0.05, 0.05))).toBe('red');
});

test.each(['original', 'gray'])(
  'without WebAssembly a page is compressed too, only less: %s',
  async (filter) => {
    const page = pageOf(await pageJpeg(), { filter, size: SMALL_SHEET });
    const usual = await encodePage(page, MEDIUM);
    viewFaults.start = 'noWebAssembly';
    const { bytes } = await encodePage(page, MEDIUM);
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 210, height: 297 });
    expect(usual.bytes.length).toBeLessThan(bytes.length * 0.8);
  },
);

test('a page without colour is compressed to one channel, but not one with a small, pale stamp', async () => {
  const gray = await (await drawPage()).grayscale().toColourspace('srgb').jpeg().toBuffer();
  const { bytes } = await encodePage(pageOf(gray), MEDIUM);
  expect(await sharp(bytes).metadata()).toMatchObject({ channels: 1 });

  const stamp = {
    input: { create: { width: 12, height: 12, channels: 3, background: '#c8c8f0' } },
    top: 20,
    left: 300,
  };
  const stamped = await encodePage(pageOf(await sharp(gray).composite([stamp]).jpeg().toBuffer()), MEDIUM);
  const [red, , blue] = await colorAt(stamped, 306 / 420, 26 / 594);
  expect(blue - red).toBeGreaterThan(20);
});

test('each level makes a page with the black-and-white filter smaller, at one bit and without the switch', async () => {
  const page = pageOf(await pageJpeg(), { filter: 'bw', size: SMALL_SHEET });
  let before = await encodePage(page, STORED_PAGE);
  for (const level of LEVEL_NAMES) {
    const after = await encodePage(page, encodingOf(level, false));
    expect(after).toMatchObject({ kind: 'jbig2', width: (420 * LEVELS[level].bilevelDpi) / 300 });
    expect(after.bytes.length).toBeLessThan(before.bytes.length * 0.9);
    before = after;
  }
});

test('the black-and-white preview shows what the PDF holds, on bold type and colour bands too', async () => {
  const drawing = `<rect x="250" y="20" width="700" height="110" fill="#3070c0"/>
    <path d="M300 45v60h40m30 0v-60h40v60" fill="none" stroke="white" stroke-width="10"/>
    <path d="M270 150v80h80m50 0v-70h90v70" fill="none" stroke="#333" stroke-width="34"/>
    <path d="M560 160h380m0 20h-380m0 20h380" stroke="#c4c4c4" stroke-width="1.5"/>`;
  const { fileUri, pages } = await addScannedDocument([await pageJpeg({ drawing, grain: 4 })], {
    filter: 'bw',
  });
  const [{ pixels, width, height }] = renderPdf(diskPath(fileUri), { dpi: 200 });
  const coarse = (image) =>
    image.resize(70, 99, { fit: 'fill', fastShrinkOnLoad: false }).grayscale().raw().toBuffer();
  const inPdf = await coarse(sharp(Buffer.from(pixels), { raw: { width, height, channels: 3 } }));
  const inPreview = await coarse(sharp(diskPath(await pagePreview(pages[0], 396))));
  expect(Math.min(...inPdf)).toBeLessThan(30);
  expect(Math.max(...inPdf.map((shade, at) => Math.abs(shade - inPreview[at])))).toBeLessThan(24);
});

test.each([
  ['a screenshot’s small print keeps its pixels', 1.5, [1100, 1240]],
  ['a receipt’s print gets the level’s dpi', 6, [486, 486]],
])('on a long page, %s', async (_, stroke, [least, most]) => {
  const { width } = await encodePage(pageOf(await stripJpeg({ width: 1440, height: 5200, stroke })), MEDIUM);
  expect(width).toBeGreaterThanOrEqual(least);
  expect(width).toBeLessThanOrEqual(most);
});

test('a picture below the level’s dpi keeps its size, and more of its detail', async () => {
  const image = await pageJpeg();
  const original = await sharp(image).raw().toBuffer();
  async function errorOf(page) {
    const { bytes, width, height } = await encodePage(page, MEDIUM);
    expect([width, height]).toEqual([420, 594]);
    const pixels = await sharp(bytes).raw().toBuffer();
    return pixels.reduce((sum, value, at) => sum + (value - original[at]) ** 2, 0);
  }
  const at150Dpi = { width: 201.6, height: 285.12 };
  expect(await errorOf(pageOf(image))).toBeLessThan(0.7 * (await errorOf(pageOf(image, { size: at150Dpi }))));
});

test.each([0.4, 0.24, 0.1])('quality %d writes the 8-bit tables that every reader takes', async (quality) => {
  const page = pageOf(await pageJpeg({ color: 'green' }), { size: SMALL_SHEET });
  const compressed = await encodePage(page, { ...MEDIUM, quality });
  const jpeg = Buffer.from(compressed.bytes);
  expect(jpeg.readUInt16BE(jpeg.indexOf('ffdb', 'hex') + 2)).toBe(2 + 2 * 65);
  expect(colorName(await colorAt(compressed, 0.05, 0.05))).toBe('green');
});

test('a HEIC reaches the engine through the phone’s own decoder, and no copy of it stays', async () => {
  const compressed = await encodePage(pageOf(await pageHeic({ color: 'blue' }), { rotation: 180 }), MEDIUM);
  expect(colorName(await colorAt(compressed, 0.95, 0.95))).toBe('blue');
  expect(filesOnDisk('cache')).toEqual([]);
});

test('the engine puts a transparent picture on white', async () => {
  const clear = sharp({ create: { width: 40, height: 40, channels: 4, background: '#0000' } });
  const compressed = await encodePage(pageOf(await clear.png().toBuffer()), MEDIUM);
  expect(await colorAt(compressed, 0.5, 0.5)).toEqual([255, 255, 255]);
});
