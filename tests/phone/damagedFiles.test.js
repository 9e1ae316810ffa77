import fs from 'node:fs';
import { PDFName, PDFString } from 'pdf-lib';
import sharp from 'sharp';
import { importFiles } from '../../jobs/importing/importFiles';
import { diskPath } from '../support/device';
import '../support/importedDocument';
import { putFile } from '../support/libraryFiles';
import { drawPage, pageJpeg } from '../support/pageImages';
import { restart } from '../support/restart';
import { encrypted, samplePdf } from '../support/samplePdfs';
import { zeroed } from '../support/zeroed';

const LONG_RUN = Buffer.alloc(500);

const importOne = (bytes) => importFiles([{ uri: putFile('cache', 'picked', bytes), name: 'File' }]);
const blank = () => sharp({ create: { width: 900, height: 900, channels: 3, background: 'white' } });
const blankWithBar = () => blank().extend({ bottom: 40, background: 'black' });

async function scans(count, change) {
  const images = await Promise.all(Array.from({ length: count }, (_, seed) => pageJpeg({ seed })));
  const bytes = Buffer.from(
    await samplePdf(
      images.map((image) => ({ image: new Uint8Array(image) })),
      change,
    ),
  );
  const middleOf = (image) => bytes.indexOf(image) + (image.length >> 1);
  return { bytes, middles: images.map(middleOf) };
}

beforeEach(restart);

test.each([
  ['a JPEG', (page) => page.jpeg({ optimiseCoding: false })],
  ['an optimized JPEG', (page) => page.jpeg()],
  ['a progressive JPEG', (page) => page.jpeg({ progressive: true })],
  ['a PNG', (page) => page.png()],
])('%s whose middle is zeroed is left out as damaged', async (_, encode) => {
  const { documents, refusals } = await importOne(zeroed(await encode(await drawPage()).toBuffer()));
  expect([documents, refusals]).toEqual([[], [{ name: 'File', cause: expect.stringMatching(/is damaged/) }]]);
});

test.each([
  ['a flat JPEG', () => blankWithBar().jpeg().toBuffer()],
  ['a flat PNG', () => blank().negate().png().toBuffer()],
  ['a JPEG with a video after it', async () => Buffer.concat([await pageJpeg(), LONG_RUN, await pageJpeg()])],
  [
    'a PDF of a flat JPEG',
    async () => samplePdf([{ image: new Uint8Array(await blankWithBar().jpeg().toBuffer()) }]),
  ],
  [
    'a PDF with flat data, a padded string and a padded end',
    async () => {
      const pdf = await samplePdf([{ text: 'Lease' }], ({ catalog, context }) => {
        const zeros = new Uint8Array(2e6);
        const parts = [context.stream(zeros), context.flateStream(zeros), PDFString.of('\0'.repeat(700))];
        catalog.set(PDFName.of('Parts'), context.obj(parts.map((part) => context.register(part))));
      });
      return Buffer.concat([pdf, LONG_RUN, Buffer.from('\n')]);
    },
  ],
])('%s is sound, for all its zeros', async (_, make) => {
  const bytes = Buffer.from(await make());
  expect(bytes.includes(LONG_RUN)).toBe(true);
  expect(await importOne(bytes)).toMatchObject({ documents: [{ pageCount: 1 }], refusals: [], damaged: [] });
});

test('a PDF is stored as it is, and only the pages that show a zeroed picture are named', async () => {
  const listEverythingEverywhere = (pdf) => {
    const lists = pdf.getPages().map(({ node }) => node.Resources().lookup(PDFName.XObject));
    for (const entry of lists.flatMap((list) => list.entries())) lists.forEach((list) => list.set(...entry));
  };
  const { bytes, middles } = await scans(5, listEverythingEverywhere);
  const broken = [0, 2, 3].reduce((file, index) => zeroed(file, middles[index]), bytes);
  const { documents, damaged } = await importOne(broken);
  expect(damaged).toEqual([{ name: 'File', cause: expect.stringMatching(/^Pages 1, 3–4 are damaged/) }]);
  expect(fs.readFileSync(diskPath(documents[0].fileUri)).equals(broken)).toBe(true);
});

test('a page that is lost altogether is named, and the pages after it still count', async () => {
  let lost;
  const pages = ['One', 'Two', 'Three'].map((text) => ({ text }));
  const bytes = Buffer.from(await samplePdf(pages, (pdf) => void (lost = pdf.getPage(1).ref)));
  const start = bytes.indexOf(`\n${lost.objectNumber} 0 obj`);
  expect(await importOne(zeroed(bytes, start, bytes.indexOf('endobj', start) - start))).toMatchObject({
    documents: [{ pageCount: 3 }],
    damaged: [{ cause: expect.stringMatching(/^Page 2 is damaged/) }],
  });
});

test.each([
  ['opens freely', '', /^Page 2 is damaged/],
  ['needs a password', 'secret', /^Part of this PDF is damaged/],
])('damage is found in an encrypted PDF that %s', async (_, password, notice) => {
  const locked = encrypted((await scans(3)).bytes, password);
  expect((await importOne(locked)).damaged).toEqual([]);
  expect((await importOne(zeroed(locked))).damaged).toMatchObject([{ cause: expect.stringMatching(notice) }]);
});
