import { deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { encodeGroup4 } from '../../lib/bilevel/group4';
import { encodeJbig2 } from '../../lib/bilevel/jbig2';
import { rowsOfPicture } from '../../lib/bilevel/rows';
import { loadPdf } from '../../lib/pdf/loadPdf';
import { valueAt } from '../../lib/pdf/objects';
import { savePdf } from '../../lib/pdf/savePdf';
import { startShrinking } from '../../lib/shrink/startShrinking';
import { runInEngine } from '../../services/engine';
import {
  FILL_PAGE,
  HELVETICA,
  SIDE,
  differenceOf,
  drawnPdf,
  imagesIn,
  pixelSizesIn,
  showing,
  shrunk,
  waves,
} from '../support/drawnPdfs';
import { drawPage } from '../support/pageImages';
import { readPdf, renderPdf } from '../support/readPdf';
import { restart } from '../support/restart';
import { photo, samplePdf } from '../support/samplePdfs';
import { viewFaults } from '../support/views/threads';

const GRAY = { ColorSpace: 'DeviceGray' };
const JPEG = { Filter: 'DCTDecode' };
const inSharp = () => sharp(waves(3), { raw: { width: SIDE, height: SIDE, channels: 3 } });
const jpegOf = (picture) => picture.jpeg({ quality: 95 }).toBuffer();
const ramp = (length, components) =>
  Uint8Array.from({ length: length * components }, (_, at) =>
    at % components ? (at * 255) / (length * components) : 40,
  );

async function pngRows() {
  const png = await inSharp().png({ adaptiveFiltering: true }).toBuffer();
  const chunks = [];
  for (let at = 8; at < png.length; at += 12 + png.readUInt32BE(at)) {
    if (png.toString('latin1', at + 4, at + 8) === 'IDAT')
      chunks.push(png.subarray(at + 8, at + 8 + png.readUInt32BE(at)));
  }
  return Buffer.concat(chunks);
}

function inSoftMask(Photo, form) {
  const G = form(FILL_PAGE, { ...showing(Photo), Group: { S: 'Transparency', CS: 'DeviceRGB' } });
  return {
    Resources: { ExtGState: { Fade: { SMask: { S: 'Luminosity', G } } } },
    Contents: '/Fade gs 0 0 72 72 re f',
  };
}

beforeEach(restart);

test.each(
  Object.entries({
    'PNG predictors': async ({ image }) =>
      image(await pngRows(), {
        Filter: 'FlateDecode',
        DecodeParms: { Predictor: 15, Colors: 3, Columns: SIDE },
      }),
    'the TIFF predictor': ({ image }) =>
      image(deflateSync(waves(1).map((shade, at, all) => shade - (at % SIDE ? all[at - 1] : 0))), {
        ...GRAY,
        Filter: ['FlateDecode'],
        DecodeParms: [{ Predictor: 2, Columns: SIDE }],
      }),
    '16 bits and a Decode array': ({ image }) =>
      image(waves(2), { ...GRAY, BitsPerComponent: 16, Decode: [1, 0.2] }),
    'a palette read backwards': ({ image, stream }) =>
      image(waves(1), { ColorSpace: ['Indexed', 'DeviceRGB', 255, stream(ramp(256, 3))], Decode: [255, 0] }),
    'a CMYK palette': ({ image }) =>
      image(waves(1), { ColorSpace: ['Indexed', 'DeviceCMYK', 255, ramp(256, 4)] }),
    'a wide ICC profile': async ({ image, stream }) => {
      const { icc } = await sharp(await jpegOf(inSharp().withIccProfile('p3'))).metadata();
      return image(waves(3), { ColorSpace: ['ICCBased', stream(new Uint8Array(icc), { N: 3 })] });
    },
    'a spot colour': ({ image }) => {
      const tint = { FunctionType: 2, Domain: [0, 1], N: 1, C0: [1, 1, 1], C1: [0.8, 0, 0.2] };
      return image(waves(1), { ColorSpace: ['Separation', 'Ruby', 'DeviceRGB', tint] });
    },
    "Photoshop's inverted CMYK JPEG": async ({ image }) =>
      image(await jpegOf(inSharp().toColourspace('cmyk')), {
        ...JPEG,
        ColorSpace: 'DeviceCMYK',
        Decode: [1, 0, 1, 0, 1, 0, 1, 0],
      }),
    'a JPEG whose EXIF says to turn it': async ({ image }) =>
      image(await jpegOf(inSharp().withMetadata({ orientation: 6 })), JPEG),
    'an inverted grey JPEG in hexadecimal': async ({ image }) =>
      image(Buffer.from(`${(await jpegOf(inSharp().toColourspace('b-w'))).toString('hex')}>`), {
        ...GRAY,
        Filter: ['ASCIIHexDecode', 'DCTDecode'],
        Decode: [1, 0],
      }),
    'a soft mask': ({ image }) => image(waves(3), { SMask: image(waves(1), { ...GRAY, Decode: [1, 0] }) }),
    'a soft mask with a matte': ({ image }) => {
      const opacity = waves(1);
      const mixed = waves(3).map((shade, at) => (shade * opacity[Math.floor(at / 3)]) / 255);
      return image(mixed, { SMask: image(opacity, { ...GRAY, Matte: [0, 0, 0] }) });
    },
    'a soft mask of another size': ({ image }) =>
      image(waves(3), { SMask: image(waves(1, 200), { ...GRAY, Width: 200, Height: 200 }) }),
  }),
)('a picture with %s gets the dpi of the level and looks as it did', async (_, pictureOf) => {
  const original = await drawnPdf(async (tools) => [showing(await pictureOf(tools))]);
  const bytes = await shrunk(original);
  expect(new Set(await pixelSizesIn(bytes))).toEqual(new Set(['150x150']));
  expect(differenceOf(original, bytes)).toBeLessThan(2.5);
  expect(readPdf(bytes).warnings).toEqual([]);
});

test.each([
  [
    'at two sizes',
    '100x100',
    (Photo) => ({ ...showing(Photo), Contents: 'q 48 0 0 48 0 0 cm /Photo Do Q 9 0 0 9 60 60 cm /Photo Do' }),
  ],
  [
    'turned and squeezed',
    '50x150',
    (Photo) => ({ ...showing(Photo), Contents: '0 24 -72 0 72 0 cm /Ph#6fto Do' }),
  ],
  ['in larger units', '225x225', (Photo) => ({ ...showing(Photo), UserUnit: 1.5 })],
  [
    'after operators inside a string, a comment and an inline image',
    '150x150',
    (Photo) => ({
      ...showing(Photo, { Font: HELVETICA }),
      Contents: `BT /F 2 Tf (a (b) \\) .1 0 0 .1 0 0 cm) Tj ET % .1 0 0 .1 0 0 cm\nBI /W 17 /H 1 /BPC 8 /CS /G ID .1 0 0 .1 0 0 cm  EI ${FILL_PAGE}`,
    }),
  ],
  [
    "in a form that borrows the page's resources",
    '75x75',
    (Photo, form) => ({
      Resources: { XObject: { Photo, Half: form(FILL_PAGE, { Matrix: [0.5, 0, 0, 0.5, 0, 0] }) } },
      Contents: '/Half Do',
    }),
  ],
  [
    'in a tiling pattern',
    '75x75',
    (Photo, form) => {
      const tiles = {
        PatternType: 1,
        PaintType: 1,
        TilingType: 1,
        XStep: 72,
        YStep: 72,
        Matrix: [0.5, 0, 0, 0.5, 0, 0],
      };
      return {
        Resources: { Pattern: { Tiles: form(FILL_PAGE, { ...tiles, ...showing(Photo) }) } },
        Contents: '9 0 0 9 0 0 cm /Pattern cs /Tiles scn 0 0 8 8 re f',
      };
    },
  ],
  ['in a soft mask', '150x150', inSoftMask],
  [
    'in a stamp',
    '100x50',
    (Photo, form) => ({
      Contents: '',
      Annots: [{ Subtype: 'Stamp', Rect: [0, 0, 48, 24], AP: { N: form(FILL_PAGE, showing(Photo)) } }],
    }),
  ],
])('a picture drawn %s is encoded for its largest size', async (_, size, pageOf) => {
  const original = await drawnPdf(({ image, form }) => [pageOf(image(), form)]);
  const bytes = await shrunk(original);
  expect(await pixelSizesIn(bytes)).toEqual([size]);
  expect(differenceOf(original, bytes)).toBeLessThan(4);
});

test('a logo on every page shrinks once, also where each page has a copy of its own', async () => {
  const original = await drawnPdf(({ image }) => {
    const logo = image();
    return [logo, logo, image()].map((Photo) => showing(Photo));
  });
  expect(await pixelSizesIn(await shrunk(original))).toEqual(['150x150']);
});

test('a picture that a page outside the choice shows too stays', async () => {
  const original = await drawnPdf(({ image }) => Array(2).fill(showing(image())));
  expect(await pixelSizesIn(await shrunk(original, { indexes: [0] }))).toEqual(['300x300']);
});

test('a photo of 72 dpi gains no pixels, and a second pass leaves it alone', async () => {
  const original = await drawnPdf(async ({ image }) => [
    { ...showing(image(await jpegOf(inSharp()), JPEG)), UserUnit: SIDE / 72 },
  ]);
  const once = await shrunk(original);
  expect(await pixelSizesIn(once)).toEqual(['300x300']);
  expect(once.length).toBeLessThan(original.length / 2);
  expect(readPdf(await shrunk(once)).pages).toEqual(readPdf(once).pages);
});

test.each(
  Object.entries({
    'has a transparent colour': ({ image }) => showing(image(waves(3), { Mask: [0, 99, 0, 255, 0, 255] })),
    'is in Lab': ({ image }) =>
      showing(image(waves(3), { ColorSpace: ['Lab', { WhitePoint: [0.96, 1, 0.82] }] })),
    'breaks off': async ({ image }) => showing(image((await jpegOf(inSharp())).subarray(0, 9000), JPEG)),
    'has too few rows': ({ image }) => showing(image(waves(2))),
    'is drawn by content that breaks off': ({ image }) => ({
      ...showing(image()),
      Contents: `${FILL_PAGE} (open`,
    }),
  }),
)('a picture that %s keeps its pixels', async (_, pageOf) => {
  const original = await drawnPdf(async (tools) => [await pageOf(tools)]);
  const bytes = await shrunk(original);
  expect(await pixelSizesIn(bytes)).toEqual(['300x300']);
  expect(differenceOf(original, bytes)).toBe(0);
});

test('a picture whose soft mask is not plain grey keeps its pixels', async () => {
  const original = await drawnPdf(({ image }) => [showing(image(waves(1), { ...GRAY, SMask: image() }))]);
  expect(await pixelSizesIn(await shrunk(original))).toEqual(['300x300', '300x300']);
});

test('a chart of few colours keeps every pixel', async () => {
  const bars = Uint8Array.from({ length: SIDE * SIDE * 3 }, (_, at) => ((at % 15) * 50) % 256);
  const original = await drawnPdf(({ image }) => [showing(image(bars))]);
  const bytes = await shrunk(original);
  expect(readPdf(bytes).pages[0].images).toMatchObject([{ colorSpace: 'Indexed', bitsPerComponent: 4 }]);
  expect(differenceOf(original, bytes)).toBe(0);
});

test('a white logo on transparent black gets no dark fringe', async () => {
  const opacity = Uint8Array.from({ length: SIDE * SIDE }, (_, at) => (at % 30 < 15 ? 255 : 0));
  const colours = waves(3).map((shade, at) => opacity[Math.floor(at / 3)] || shade >> 4);
  const bytes = await shrunk(
    await drawnPdf(({ image }) => [showing(image(colours, { SMask: image(opacity, GRAY) }))]),
  );
  expect(await pixelSizesIn(bytes)).toEqual(['150x150', '150x150']);
  expect(renderPdf(bytes, { dpi: 150 })[0].pixels.every((shade) => shade > 250)).toBe(true);
});

test('a soft mask of few shades over a plain colour, as Word writes text effects, stays plain grey', async () => {
  const opacity = waves(1).map((shade) => (shade % 4 ? 255 : 0));
  const original = await drawnPdf(({ image }) => [
    { ...showing(image([0, 0, 160], { Width: 1, Height: 1, SMask: image(opacity, GRAY) })), UserUnit: 2 },
  ]);
  const bytes = await shrunk(original);
  const spaces = (await imagesIn(bytes)).map((image) => String(valueAt(image, 'ColorSpace')));
  expect(spaces.sort()).toEqual(['/DeviceGray', '/DeviceRGB']);
  expect(bytes.length).toBeLessThan(original.length / 2);
  expect(differenceOf(original, bytes)).toBe(0);
});

describe('a one-bit page', () => {
  const side = 1200;
  const ONE_BIT = { ...GRAY, Width: side, Height: side, BitsPerComponent: 1 };
  const pageWith = (bytes, entries) =>
    drawnPdf(({ image }) => [
      { ...showing(image(bytes, { ...ONE_BIT, ...entries })), UserUnit: side / SIDE },
    ]);
  const pictureOf = (data) => ({ data, width: side, height: side, channels: 1 });
  const printed = async () =>
    pictureOf(
      await (
        await drawPage({ width: side, height: side })
      )
        .greyscale()
        .threshold()
        .extractChannel(0)
        .raw()
        .toBuffer(),
    );
  const fax = (parameters) => ({
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: side, ...parameters },
  });

  test.each([
    ['Group 4', (picture) => encodeGroup4(rowsOfPicture(picture)), fax()],
    [
      'Group 4 with black as 1',
      (picture) => encodeGroup4(rowsOfPicture(picture)),
      { ...fax({ BlackIs1: true }), Decode: [1, 0] },
    ],
    ['JBIG2', encodeJbig2, { Filter: 'JBIG2Decode' }],
    [
      'a stencil',
      (picture) => rowsOfPicture(picture).bits,
      { ImageMask: true, ColorSpace: undefined, Decode: [1, 0] },
    ],
  ])('in %s is downsampled as one bit', async (_, encode, entries) => {
    const original = await pageWith(encode(await printed()), entries);
    const bytes = await shrunk(original);
    expect(readPdf(bytes).pages[0].images).toMatchObject([{ width: 800, bitsPerComponent: 1 }]);
    expect(differenceOf(original, bytes)).toBeLessThan(8);
  });

  test('keeps all its dots if they stand for greys', async () => {
    const dots = pictureOf(waves(1, side).map((shade) => (shade % 4 ? 255 : 0)));
    const original = await pageWith(rowsOfPicture(dots).bits);
    const bytes = await shrunk(original);
    expect(bytes.length).toBeLessThan(original.length);
    expect(differenceOf(original, bytes)).toBe(0);
  });
});

test('black and white makes a scan one bit, and a small photo grey', async () => {
  const original = await samplePdf([{ image: await photo(), text: 'Paid' }], async (pdf) =>
    pdf
      .getPage(0)
      .drawImage(await pdf.embedJpg(new Uint8Array(await jpegOf(inSharp()))), { width: 72, height: 72 }),
  );
  expect(readPdf(await shrunk(original, { bilevel: true })).pages[0]).toMatchObject({
    text: 'Paid',
    images: [
      { width: 800, bitsPerComponent: 1 },
      { width: 133, bitsPerComponent: 8, colorSpace: 'DeviceGray' },
    ],
  });
});

test.each([
  [
    'lies dark under text',
    (Photo) => ({
      ...showing(Photo, { Font: HELVETICA }),
      Contents: `${FILL_PAGE} 1 g BT /F 9 Tf 9 9 Td (Title) Tj ET`,
    }),
  ],
  ['is a soft mask', inSoftMask],
])('black and white keeps the shades of a page-sized picture that %s', async (_, pageOf) => {
  const original = await drawnPdf(({ image, form }) => [
    pageOf(image(waves(1, 1300), { ...GRAY, Width: 1300, Height: 1300 }), form),
  ]);
  const bytes = await shrunk(original, { bilevel: true });
  expect(await pixelSizesIn(bytes)).toEqual(['133x133']);
  expect(differenceOf(original, bytes)).toBeLessThan(2.5);
});

test('without WebAssembly colour pictures still shrink, and the rest stay', async () => {
  viewFaults.start = 'noWebAssembly';
  const original = await drawnPdf(({ image }) => [showing(image()), showing(image(waves(1), GRAY))]);
  const bytes = await shrunk(original);
  expect(await pixelSizesIn(bytes)).toEqual(['150x150', '300x300']);
  expect(differenceOf(original, bytes)).toBeLessThan(2.5);
});

test('one loaded PDF is written with one set of replacements after another', async () => {
  const jpeg = await jpegOf(inSharp());
  const pdf = await loadPdf(await drawnPdf(({ image }) => [showing(image(jpeg, JPEG))]));
  const { pictures, saveOptions } = await startShrinking(pdf, [0], { run: runInEngine });
  expect(pictures).toMatchObject([{ bytes: jpeg.length, pages: [0] }]);
  for (const dpi of [60, 123]) {
    const replacement = await pictures[0].encode({ dpi, quality: 0.5 });
    expect(pictures[0].pixelsAt({ dpi })).toBe(dpi ** 2);
    expect(await pixelSizesIn(await savePdf(pdf, await saveOptions([replacement])))).toEqual([
      `${dpi}x${dpi}`,
    ]);
  }
  const [untouched] = await imagesIn(await savePdf(pdf, await saveOptions([])));
  expect(jpeg.equals(untouched.contents)).toBe(true);
});
