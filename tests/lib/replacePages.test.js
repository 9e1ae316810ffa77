import fc from 'fast-check';
import { PDFDocument, PDFName } from 'pdf-lib';
import { choosePages, freedBytes } from '../../lib/compression/choosePages';
import { encodingOf } from '../../lib/compression/steps';
import { narrowResources } from '../../lib/compression/narrowResources';
import { dpiFor } from '../../lib/compression/planPages';
import { replacePages } from '../../lib/compression/replacePages';
import { weighPages } from '../../lib/compression/weighPages';
import { loadPdf } from '../../lib/pdf/loadPdf';
import { listOf, valueAt } from '../../lib/pdf/objects';
import { savePdf } from '../../lib/pdf/savePdf';
import { renderPdf } from '../support/readPdf';

const IMAGE_BYTES = 40_000;
const BLANK = { kind: 'bilevel', bytes: new Uint8Array([0xff]), width: 8, height: 8, box: [0, 0, 20, 20] };

/** Pages that inherit one list of resources: images A, B and C, and a form and a pattern that draw them. */
async function sharedResourcesPdf(contents, change) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const add = (data, entries) => context.register(context.stream(data, entries));
  const image = { Subtype: 'Image', Width: 200, Height: 200, ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
  const [A, B, C] = [10, 90, 170].map((grey) => add(new Uint8Array(IMAGE_BYTES).fill(grey), image));
  const Resources = context.nextRef();
  const BBox = [0, 0, 1, 1];
  const Borrower = add('/B Do', { Subtype: 'Form', BBox });
  const tiling = { PatternType: 1, PaintType: 1, TilingType: 1, XStep: 1, YStep: 1 };
  const Tiles = add('/C Do', { ...tiling, BBox, Matrix: [20, 0, 0, 20, 0, 0], Resources });
  context.assign(Resources, context.obj({ XObject: { A, B, C, Borrower }, Pattern: { Tiles } }));
  pdf.catalog.Pages().set(PDFName.Resources, Resources);
  pdf.catalog.set(PDFName.of('AcroForm'), context.obj({ Fields: [], DR: Resources }));
  for (const content of contents) {
    const { node } = pdf.addPage([20, 20]);
    node.delete(PDFName.Resources);
    node.set(PDFName.Contents, context.register(context.flateStream(`20 0 0 20 0 0 cm ${content}`)));
  }
  change?.(pdf);
  const bytes = await pdf.save();
  const loaded = await loadPdf(bytes);
  await narrowResources(loaded, () => {});
  return { bytes, pdf: loaded };
}

function imagesFreedBy(pdf) {
  const { pages, parts } = weighPages(pdf);
  return [...freedBytes(parts, pages.keys()).values()].map(
    (bytes) => Math.round((2 * bytes) / IMAGE_BYTES) / 2,
  );
}

test('a page weighs what it draws, not what its resources list, and looks the same', async () => {
  const { bytes, pdf } = await sharedResourcesPdf([
    '/A Do',
    '/Borrower Do',
    '/Pattern cs/Tiles scn 0 0 1 1 re f',
    '/#41 Do',
    '',
  ]);
  expect(imagesFreedBy(pdf)).toEqual([0.5, 1, 1, 0.5, 0]);
  const greys = (file) => renderPdf(file).map((page) => page.colorAt(0.5, 0.5)[0]);
  expect(greys(bytes)).toEqual([10, 90, 170, 10, 255]);
  expect(greys(await savePdf(pdf))).toEqual(greys(bytes));
});

test('a page whose content cannot be read keeps all that it lists', async () => {
  const { pdf } = await sharedResourcesPdf(['/A Do', '/B Do'], (made) =>
    valueAt(made.getPage(1).node, 'Contents').dict.set(PDFName.of('Filter'), PDFName.of('BrotliDecode')),
  );
  expect(imagesFreedBy(pdf)).toEqual([0.5, 2.5]);
});

test("a replaced page's images leave the file, and its tags let go of its content", async () => {
  const { bytes, pdf } = await sharedResourcesPdf(['/A Do', '/B Do /C Do'], ({ context, catalog }) => {
    const [first, second] = catalog.Pages().Kids().asArray();
    const link = { Type: 'OBJR', Obj: context.register(context.obj({ Subtype: 'Link' })) };
    const stretch = (Pg) => ({ Type: 'MCR', MCID: 1, Pg });
    const paragraph = { S: 'P', Pg: second, K: [0, stretch(first), stretch(second), link] };
    catalog.set(PDFName.of('StructTreeRoot'), context.obj({ K: paragraph }));
  });
  await replacePages(pdf, new Map([[1, BLANK]]));
  expect(Math.round((bytes.length - (await savePdf(pdf)).length) / IMAGE_BYTES)).toBe(2);
  const kids = listOf(valueAt(pdf.catalog, 'StructTreeRoot', 'K', 'K'));
  expect(kids.map((kid) => String(valueAt(kid, 'Type')))).toEqual(['/MCR', '/OBJR']);
  expect(valueAt(kids[0], 'Pg')).toBe(pdf.getPage(0).node);
});

test('no choice of pages makes a file grow, and a page that gains on its own is always chosen', () => {
  const PAGES = [0, 1, 2, 3, 4];
  const size = fc.integer({ min: 0, max: 50_000 });
  const part = fc.record({ bytes: size, users: fc.subarray(PAGES, { minLength: 1 }) });
  const total = (list) => list.reduce((sum, { bytes }) => sum + bytes, 0);
  fc.assert(
    fc.property(fc.array(part), fc.array(size, { minLength: 5, maxLength: 5 }), (parts, sizes) => {
      const { indexes, savedBytes } = choosePages(parts, new Map(sizes.entries()));
      const freedWith = (chosen) =>
        total(parts.filter(({ users }) => users.every((user) => chosen.includes(user))));
      const added = indexes.reduce((sum, index) => sum + sizes[index], 0);
      expect(savedBytes).toBeGreaterThanOrEqual(0);
      expect(savedBytes).toBeLessThanOrEqual(freedWith(indexes) - added);
      expect(indexes).toEqual(
        expect.arrayContaining(PAGES.filter((page) => freedWith([page]) > sizes[page] + 1000)),
      );
    }),
    { seed: 5 },
  );
});

test.each([
  ['A4', { width: 595, height: 842 }, null, 150],
  ['an A4 scan at 100 dpi', { width: 595, height: 842 }, 100, 100],
  ['A1', { width: 1684, height: 2384 }, null, 147],
  ['A0', { width: 2384, height: 3370 }, null, null],
  ['a 48-megapixel photo', { width: 8000, height: 6000 }, 72, 43],
])('the dpi for %s at Medium', (_, size, pictureDpi, expected) => {
  const dpi = dpiFor({ size, pictureDpi, isPictureAlone: pictureDpi !== null }, encodingOf('medium', false));
  expect(dpi && Math.round(dpi)).toBe(expected);
});
