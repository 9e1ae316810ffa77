import fs from 'node:fs';
import { PDFName, PDFString, degrees } from 'pdf-lib';
import { compressDocument } from '../../jobs/compression/compressDocument';
import { estimateDocument } from '../../jobs/compression/estimateDocument';
import { Cancelled } from '../../lib/errors';
import * as renderer from '../../services/pdfRenderer';
import { diskPath, filesOnDisk } from '../support/device';
import { FILL_PAGE, HELVETICA, SIDE, drawnPdf, showing, waves } from '../support/drawnPdfs';
import { addImportedDocument } from '../support/importedDocument';
import { colorName, stripJpeg } from '../support/pageImages';
import { readPdf, renderPdf } from '../support/readPdf';
import { restart } from '../support/restart';
import { addAnnotation, encrypted, photo, samplePdf } from '../support/samplePdfs';

let red, green;

async function compress(bytes, settings, options) {
  const document = await addImportedDocument(bytes);
  const choice = { level: 'medium', bilevel: false, ...settings };
  const { changedPages, losesText, compressed } = await compressDocument(document, choice, options);
  return { document, changedPages, losesText, bytes: fs.readFileSync(diskPath(compressed.fileUri)) };
}

const RASTERIZE = { keepText: false };
const BLUE_NOTE = { Subtype: 'Square', Rect: [200, 20, 260, 80], IC: [0, 0, 1], C: [0, 0, 1] };

function addExtras(pdf) {
  const { context } = pdf;
  const [scan, text] = pdf.getPages();
  scan.setMediaBox(-20, -20, 340, 400);
  scan.setCropBox(10, 10, 270, 345);
  scan.setRotation(degrees(90));
  addAnnotation(scan, { ...BLUE_NOTE, Contents: PDFString.of('Check this') });
  addAnnotation(scan, { Subtype: 'Link', Rect: [20, 20, 80, 40], Dest: [text.ref, 'Fit'] });
  const field = pdf.getForm().createTextField('tenant');
  field.setText('Ada');
  field.addToPage(scan, { x: 100, y: 100, width: 80, height: 20 });
  const bookmark = context.register(context.obj({ Title: PDFString.of('Scan'), Dest: [scan.ref, 'Fit'] }));
  const outlines = context.register(context.obj({ First: bookmark, Last: bookmark }));
  context.lookup(bookmark).set(PDFName.Parent, outlines);
  pdf.catalog.set(PDFName.of('Outlines'), outlines);
  return pdf.attach(new Uint8Array([1, 2, 3]), 'figures.csv');
}

/** Adds to a page an image that cannot be decoded. */
function addBrokenImage(pdf, index) {
  const entries = { Subtype: 'Image', Width: 50, Height: 50, Filter: 'JPXDecode' };
  const { node } = pdf.getPage(index);
  node.setXObject(PDFName.of('Stamp'), pdf.context.register(pdf.context.stream('not an image', entries)));
  node.addContentStream(pdf.context.register(pdf.context.stream('q 50 0 0 50 9 9 cm /Stamp Do Q')));
}

beforeAll(async () => ([red, green] = await Promise.all([photo('red'), photo('green', 2)])));
beforeEach(restart);
afterEach(() => jest.restoreAllMocks());

test.each([
  [false, { filter: 'DCTDecode', width: 563, height: 719 }],
  [true, { filter: 'JBIG2Decode', width: 750, height: 958 }],
])(
  'rasterizing changes only the scanned page, and only its content (black and white: %s)',
  async (bilevel, image) => {
    const original = await samplePdf([{ image: red }, { text: 'Terms' }], addExtras);
    const { bytes, changedPages } = await compress(original, { ...RASTERIZE, bilevel });
    const [before, after] = [readPdf(original), readPdf(bytes)];

    expect(changedPages).toEqual([0]);
    expect(bytes.length).toBeLessThan(original.length / 3);
    expect(after.pages[0].images).toMatchObject([image]);
    expect(after).toMatchObject({ attachments: ['figures.csv'], outline: [{ title: 'Scan' }], warnings: [] });
    expect(after.pages[0]).toMatchObject({ rotation: 90, links: [{ page: 1 }], fields: [{ value: 'Ada' }] });
    expect({ ...after.pages[0], images: [] }).toEqual({ ...before.pages[0], images: [] });
    expect(after.pages[1]).toEqual(before.pages[1]);

    const [content] = renderPdf(bytes, { pages: [0], annotations: false });
    // The print starts a fifth of the way down the sample page, which is turned to the right.
    const hasInk = (across) =>
      Array.from({ length: 200 }, (_, step) => content.colorAt(across, 0.3 + step / 400)[0]).some(
        (red) => red < 170,
      );
    const columnsFrom = (start) => Array.from({ length: 20 }, (_, step) => start + step / 200);
    expect([columnsFrom(0.15).some(hasInk), columnsFrom(0.86).some(hasInk)]).toEqual([true, false]);
    expect(colorName(content.colorAt(0.04, 0.8))).toBe('white');
  },
);

test('pages of text are not even drawn', async () => {
  const draw = jest.spyOn(renderer, 'renderPdfPage');
  const pages = Array.from({ length: 40 }, (_, index) =>
    index === 7 ? { image: red } : { text: `Page ${index}` },
  );
  expect((await compress(await samplePdf(pages), RASTERIZE)).changedPages).toEqual([7]);
  expect(draw).toHaveBeenCalledTimes(1);
});

test('a page that cannot be drawn whole stays as it is', async () => {
  const original = await samplePdf([{ image: red }, { image: green }], (pdf) => addBrokenImage(pdf, 0));
  const { bytes, changedPages } = await compress(original, RASTERIZE);
  expect(changedPages).toEqual([1]);
  expect(readPdf(bytes).pages[0].images[0].sizeBytes).toBe(red.length);
});

test.each([true, false])(
  'a photo saved at one pixel a point is not enlarged (text kept: %s)',
  async (keepText) => {
    const original = await samplePdf([], async (pdf) =>
      pdf.addPage([1200, 1500]).drawImage(await pdf.embedJpg(red)),
    );
    const [page] = readPdf((await compress(original, { keepText })).bytes).pages;
    expect(page).toMatchObject({ width: 1200, height: 1500, images: [{ width: 1200, height: 1500 }] });
    expect(page.images[0].sizeBytes).toBeLessThan(red.length);
  },
);

test.each([
  ['lists a font that it does not use', { Font: HELVETICA }, FILL_PAGE, SIDE],
  ['has a margin', {}, '60 0 0 64 6 4 cm /Photo Do', 1.2 * SIDE],
])('rasterizing does not enlarge a photo of 72 dpi on a page that %s', async (_, others, Contents, width) => {
  const original = await drawnPdf(({ image }) => [
    { ...showing(image(), others), Contents, UserUnit: SIDE / 72 },
  ]);
  expect(readPdf((await compress(original, RASTERIZE)).bytes).pages[0].images).toMatchObject([{ width }]);
});

test('rasterizing is as gentle with a scan of few dots as keeping its text is', async () => {
  const original = await drawnPdf(({ image }) => [{ ...showing(image()), UserUnit: SIDE / 72 }]);
  const [kept, rasterized] = [await compress(original), await compress(original, RASTERIZE)];
  expect(rasterized.bytes.length).toBeGreaterThan(0.85 * kept.bytes.length);
});

test('rasterizing keeps the detail of a mask that is finer than its picture', async () => {
  const original = await drawnPdf(({ image }) => {
    const SMask = image(waves(1), { ColorSpace: 'DeviceGray' });
    return [{ ...showing(image(waves(3, 100), { Width: 100, Height: 100, SMask })), UserUnit: SIDE / 72 }];
  });
  expect(readPdf((await compress(original, RASTERIZE)).bytes).pages[0].images).toMatchObject([
    { width: SIDE },
  ]);
});

test.each([
  [{}, 472],
  [{ bilevel: true }, 630],
  [RASTERIZE, 472],
])('on a long page, small print keeps its pixels and large print does not (%j)', async (choice, usual) => {
  const original = await samplePdf([], async (pdf) => {
    for (const stroke of [1.5, 6]) {
      const strip = await pdf.embedJpg(
        new Uint8Array(await stripJpeg({ width: 1000, height: 2500, stroke })),
      );
      pdf.addPage([226.8, 567]).drawImage(strip, { width: 226.8, height: 567 });
    }
  });
  const { pages } = readPdf((await compress(original, choice)).bytes);
  const [small, large] = pages.map(({ images }) => images[0].width);
  expect(small).toBeGreaterThan(750);
  expect(large).toBeCloseTo(usual, -1);
});

test('by default only pictures change, also in an encrypted PDF', async () => {
  const original = await samplePdf([{ image: red, text: 'Paid' }, { text: 'Terms' }], addExtras);
  const { bytes, changedPages, losesText } = await compress(encrypted(original));
  const [before, after] = [readPdf(original), readPdf(bytes)];
  expect([changedPages, losesText]).toEqual([[0], false]);
  expect(after.pages[0].images).toMatchObject([{ width: 600, height: 750 }]);
  before.pages[0].images = after.pages[0].images;
  expect(after).toEqual(before);
});

test.each([
  [[{ image: true, text: 'Paid' }], true],
  [[{ image: true }, { text: 'Terms' }], false],
])('whether rasterizing %j loses text is known beforehand', async (pages, losesText) => {
  const result = await compress(
    await samplePdf(pages.map((page) => ({ ...page, image: page.image && red }))),
    RASTERIZE,
  );
  const { medium } = await estimateDocument(result.document, RASTERIZE);
  expect([medium.losesText, result.losesText]).toEqual([losesText, losesText]);
  expect(readPdf(result.bytes).pages.every(({ text }) => !text)).toBe(losesText);
});

test('a page with a layer is never rasterized', async () => {
  const original = await samplePdf([{ image: red }, { image: green }], (pdf) => {
    const { context } = pdf;
    const { node } = pdf.getPage(0);
    const Notes = context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Notes') }));
    pdf.catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [Notes], D: { OFF: [Notes] } }));
    node.Resources().set(PDFName.of('Properties'), context.obj({ Notes }));
    node.addContentStream(context.register(context.stream('/OC /Notes BDC 0 0 9 9 re f EMC')));
  });
  expect((await compress(original, RASTERIZE)).changedPages).toEqual([1]);
});

test.each([true, false])(
  'cancelling leaves no result and no drawn page (text kept: %s)',
  async (keepText) => {
    const controller = new AbortController();
    const onProgress = (done) => done > 0 && controller.abort();
    const original = await samplePdf([{ image: red }, { image: green }, { image: red }]);
    await expect(compress(original, { keepText }, { signal: controller.signal, onProgress })).rejects.toThrow(
      Cancelled,
    );
    expect(filesOnDisk('cache').filter((name) => !name.startsWith('DocumentPicker'))).toEqual([]);
  },
);

test.each([true, false])('the estimate is within 2 %% of the result (text kept: %s)', async (keepText) => {
  const original = await samplePdf([{ image: red }, { text: 'Terms' }, { image: green }]);
  const { document, bytes } = await compress(original, { keepText });
  const estimates = await estimateDocument(document, { keepText });
  const [low, medium, strong] = Object.values(estimates).map(({ sizeBytes }) => sizeBytes);
  expect([low > medium, medium > strong]).toEqual([true, true]);
  expect(Math.abs(medium / bytes.length - 1)).toBeLessThan(0.02);
});
