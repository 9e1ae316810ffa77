import fc from 'fast-check';
import { readFileHeader } from '../../lib/images/fileHeader';
import { drawPage, pageDng, pageHeic, pageJpeg } from '../support/pageImages';

const headerOf = (bytes) =>
  readFileHeader({
    size: bytes.length,
    read: async (start, length) => bytes.subarray(start, start + length),
  });

const segment = (marker, content) => {
  const length = content.length + 2;
  return Buffer.concat([Buffer.of(0xff, marker, length >> 8, length & 0xff), content]);
};

async function jpegWith(...inserted) {
  const jpeg = await pageJpeg();
  return Buffer.concat([jpeg.subarray(0, 2), ...inserted, jpeg.subarray(2)]);
}

const SAMPLES = [
  ['a JPEG', 'jpeg', pageJpeg],
  ['a progressive JPEG', 'jpeg', async () => (await drawPage()).jpeg({ progressive: true }).toBuffer()],
  [
    'a JPEG with a thumbnail',
    'jpeg',
    async () => jpegWith(segment(0xe1, await pageJpeg({ width: 40, height: 30 }))),
  ],
  [
    'a JPEG with long metadata',
    'jpeg',
    () => jpegWith(...Array(3).fill(segment(0xe2, Buffer.alloc(65_000, 0xff)))),
  ],
  [
    'a JPEG with padding',
    'jpeg',
    () => jpegWith(segment(0xfe, Buffer.from('%PDF-')), Buffer.of(0, 0, 0xff, 0xff)),
  ],
  ['a PNG', 'png', async () => (await drawPage()).png().toBuffer()],
  ['a HEIC', 'heic', pageHeic],
  ['an AVIF', 'avif', async () => (await drawPage()).avif({ effort: 0 }).toBuffer()],
  ['a WebP', 'webp', async () => (await drawPage()).webp().toBuffer()],
  ['a lossless WebP', 'webp', async () => (await drawPage()).webp({ lossless: true, effort: 0 }).toBuffer()],
  ['a WebP with metadata', 'webp', async () => (await drawPage()).withMetadata().webp().toBuffer()],
  ['a DNG', 'dng', pageDng],
];

describe.each(SAMPLES)('%s', (_, type, make) => {
  let bytes;
  beforeAll(async () => {
    bytes = await make();
  });

  test('gives its type and size, also with a video appended', async () => {
    const expected = { type, width: 420, height: 594, isWhole: true };
    expect(await headerOf(bytes)).toMatchObject(expected);
    expect(await headerOf(Buffer.concat([bytes, Buffer.alloc(200_000, 7)]))).toMatchObject(expected);
  });

  test('is not whole wherever it is cut', async () => {
    const property = fc.asyncProperty(fc.nat(bytes.length - 9), async (length) => {
      expect((await headerOf(bytes.subarray(0, length))).isWhole).toBeFalsy();
    });
    await fc.assert(property, { seed: 2 });
  });
});

test('a PDF is found after leading junk, and other files have no type', async () => {
  expect(await headerOf(Buffer.from('\ufeff\r\n%PDF-1.4'))).toEqual({ type: 'pdf' });
  expect(await headerOf(Buffer.from('<html>Not found</html>'))).toEqual({ type: null });
  expect(await headerOf(await (await drawPage()).tiff().toBuffer())).toEqual({ type: null });
});
