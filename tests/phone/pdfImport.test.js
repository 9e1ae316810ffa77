import fs from 'node:fs';
import { PDFName, degrees } from 'pdf-lib';
import sharp from 'sharp';
import { importPdf } from '../../jobs/pdfs/importPdf';
import { renderedPreview } from '../../jobs/pdfs/renderedPreview';
import * as files from '../../services/files';
import { documents } from '../../stores/library';
import { device, diskPath, filesOnDisk } from '../support/device';
import { addImportedDocument } from '../support/importedDocument';
import { putFile } from '../support/libraryFiles';
import { colorName } from '../support/pageImages';
import { restart } from '../support/restart';
import { addAnnotation, encrypted, photo, samplePdf, sign } from '../support/samplePdfs';

const twoPages = (change) => samplePdf([{ text: 'Lease' }, { text: 'Signatures' }], change);

async function pictureAt(path) {
  const { data, info } = await sharp(diskPath(path)).raw().toBuffer({ resolveWithObject: true });
  const colorAt = (across, down) => {
    const start = (Math.floor(down * info.height) * info.width + Math.floor(across * info.width)) * 3;
    return colorName([...data.subarray(start, start + 3)]);
  };
  return { width: info.width, height: info.height, colorAt };
}

beforeEach(restart);
afterEach(() => jest.restoreAllMocks());

test('a PDF is stored byte for byte, titled from its name', async () => {
  const bytes = await twoPages();
  const document = await importPdf({ uri: putFile('cache', 'picked', bytes), name: 'Lease 2.0.PDF' });
  expect(document).toMatchObject({ title: 'Lease 2.0', source: 'import', pageCount: 2, protection: null });
  expect(fs.readFileSync(diskPath(document.fileUri)).equals(bytes)).toBe(true);
});

test.each([
  ['password', async () => encrypted(await twoPages(), 'secret'), 0],
  ['encrypted', async () => encrypted(await twoPages()), 2],
  ['signed', () => twoPages(sign), 2],
])('protection is found to be %s', async (protection, make, pageCount) => {
  expect(await addImportedDocument(await make())).toMatchObject({ protection, pageCount });
});

test('a signature counts without the optional SigFlags', async () => {
  const signed = await twoPages((pdf) => {
    sign(pdf);
    pdf.catalog.AcroForm().delete(PDFName.of('SigFlags'));
  });
  expect((await addImportedDocument(signed)).protection).toBe('signed');
});

test.each([
  [0, null],
  [3, 'signed'],
])('a form with a broken field is taken, and SigFlags %i makes it %s', async (SigFlags, protection) => {
  let field;
  const form = await twoPages(({ catalog, context }) => {
    field = context.register(context.obj({ FT: 'Tx' }));
    catalog.set(PDFName.of('AcroForm'), context.obj({ SigFlags, Fields: [{ FT: 'Tx' }, field] }));
  });
  const bytes = Buffer.from(form);
  bytes.write('?', bytes.indexOf(`\n${field.objectNumber} 0 obj`) + 1);
  expect(await addImportedDocument(bytes)).toMatchObject({ protection, pageCount: 2 });
});

test('a form that is waiting for its signature is not signed', async () => {
  const unsigned = await twoPages((pdf) =>
    pdf.catalog.set(PDFName.of('AcroForm'), pdf.context.obj({ SigFlags: 1, Fields: [{ FT: 'Sig' }] })),
  );
  expect((await addImportedDocument(unsigned)).protection).toBeNull();
});

test('a PDF with a mail header, padding and a wrong index is taken as it is', async () => {
  const misindexed = Buffer.from(await twoPages())
    .toString('latin1')
    .replace(/startxref\n\d+/, 'startxref\n7');
  const bytes = Buffer.from(
    `Content-Type: application/pdf\r\n\r\n${misindexed}${'\0'.repeat(500)}`,
    'latin1',
  );
  expect((await addImportedDocument(bytes)).pageCount).toBe(2);
});

test.each([
  [
    'a header alone',
    async () => Buffer.from('%PDF-1.7\nnothing\n%%EOF'),
    'The PDF is damaged or incomplete.',
  ],
  [
    'an unfinished download',
    async () => (await samplePdf([{ text: 'Lease' }, { image: await photo() }])).subarray(0, -50_000),
    'The PDF is damaged or incomplete.',
  ],
])('%s is refused and leaves nothing', async (_, make, message) => {
  await expect(addImportedDocument(await make())).rejects.toThrow(message);
  expect(documents.all()).toEqual([]);
  expect(filesOnDisk()).toEqual([]);
});

test('a file over 500 MB is refused before anything is written', async () => {
  const uri = putFile('cache', 'long.pdf', await twoPages());
  fs.truncateSync(diskPath(uri), 500e6 + 1);
  device.operations.length = 0;
  await expect(importPdf({ uri, name: 'long.pdf' })).rejects.toThrow('over the limit of 500 MB');
  expect(device.operations).toEqual([]);
});

test('of a long file, only what a page needs is read', async () => {
  const bytes = await samplePdf([{ text: 'Lease' }], (pdf) => {
    pdf.catalog.set(PDFName.of('Bulk'), pdf.context.register(pdf.context.stream(new Uint8Array(20e6))));
  });
  const readRange = jest.spyOn(files, 'readRange');
  await renderedPreview((await addImportedDocument(bytes)).fileUri, 0, 100);
  const lengths = readRange.mock.calls.map(([, , length]) => length);
  expect(lengths.length).toBeGreaterThan(2);
  expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(200_000);
});

test('a read that fails while a file is opening is reported, and the next file opens', async () => {
  const { fileUri } = await addImportedDocument(await twoPages());
  jest.spyOn(files, 'readRange').mockRejectedValueOnce(new Error('The file has gone'));
  await expect(renderedPreview(fileUri, 0, 100)).rejects.toThrow('The file has gone');
  expect((await addImportedDocument(await twoPages())).pageCount).toBe(2);
});

test('a preview is upright and shows annotations', async () => {
  const bytes = await samplePdf([{ text: 'Cover' }, { image: await photo('green') }], (pdf) => {
    pdf.getPage(1).setRotation(degrees(90));
    addAnnotation(pdf.getPage(1), { Subtype: 'Square', Rect: [0, 0, 60, 60], IC: [0, 0, 1], C: [0, 0, 1] });
  });
  const picture = await pictureAt(await renderedPreview((await addImportedDocument(bytes)).fileUri, 1, 200));
  expect(picture).toMatchObject({ width: 200, height: 160 });
  expect([picture.colorAt(0.95, 0.05), picture.colorAt(0.05, 0.05)]).toEqual(['green', 'blue']);
});

test('a page that is one oversized, undecodable image says so instead of showing white', async () => {
  const bytes = await samplePdf([{}], (pdf) => {
    const huge = {
      Subtype: 'Image',
      Width: 35000,
      Height: 35000,
      BitsPerComponent: 1,
      ColorSpace: 'DeviceGray',
    };
    const { node } = pdf.getPage(0);
    node.setXObject(PDFName.of('Map'), pdf.context.register(pdf.context.stream('', huge)));
    node.addContentStream(pdf.context.register(pdf.context.stream('288 0 0 360 0 0 cm /Map Do')));
  });
  const { fileUri } = await addImportedDocument(bytes);
  await expect(renderedPreview(fileUri, 0, 200)).rejects.toThrow('cannot be shown');
});
