import { DEFAULT_MARK } from '../../config/watermark';
import { compressDocument } from '../../jobs/compression/compressDocument';
import { estimateDocument } from '../../jobs/compression/estimateDocument';
import { keepCopy, replaceOriginal } from '../../jobs/compression/keepResult';
import { deleteDocument } from '../../jobs/documents/organizeDocument';
import { applyWatermark } from '../../jobs/watermark/applyWatermark';
import { Cancelled } from '../../lib/errors';
import { fileOf } from '../../lib/locations';
import { documents } from '../../stores/library';
import { premium } from '../../stores/premium';
import { diskPath, filesOnDisk, injectFault, powerOn } from '../support/device';
import { addImportedDocument } from '../support/importedDocument';
import { bytesAt } from '../support/libraryFiles';
import { markInk } from '../support/markInk';
import { pageJpeg } from '../support/pageImages';
import { cornerMarks } from '../support/pdfPages';
import { readPdf, readPdfImages, renderPdf } from '../support/readPdf';
import { restart } from '../support/restart';
import { photo, samplePdf } from '../support/samplePdfs';
import { addScannedDocument } from '../support/scannedDocument';

const MEDIUM = { level: 'medium', bilevel: false };
const STRONG = { level: 'strong', bilevel: false };
const BILEVEL = { level: 'strong', bilevel: true };

const smallPage = (color) => pageJpeg({ color, grain: 12 });
const smallScan = async (fields) =>
  addScannedDocument(await Promise.all(['red', 'green'].map(smallPage)), fields);
const pdfOf = ({ fileUri }) => diskPath(fileUri);
const filesOf = ({ fileUri, pages }) =>
  [...new Set([fileUri, ...pages.map(({ imageUri }) => fileOf(imageUri))])].sort();

beforeEach(restart);

test('each level has its dpi and quality, keeps the page’s size, and was estimated to the byte or so', async () => {
  const scan = await addScannedDocument([await pageJpeg({ width: 2480, height: 3508 })]);
  const estimates = await estimateDocument(scan, MEDIUM);
  // The first entry of the encoder's quantization table, 12, as each quality scales it.
  const expected = { low: [200, 5], medium: [150, 10], strong: [110, 15] };
  for (const [level, [dpi, firstStep]] of Object.entries(expected)) {
    const { compressed } = await compressDocument(scan, { level, bilevel: false });
    const [page] = readPdf(pdfOf(compressed)).pages;
    const jpeg = Buffer.from(readPdfImages(pdfOf(compressed), 0)[0]);
    expect([page.width, page.height].map(Math.round)).toEqual([595, 842]);
    expect(Math.round((page.images[0].height / page.height) * 72)).toBe(dpi);
    expect(jpeg[jpeg.indexOf('ffdb', 'hex') + 5]).toBe(firstStep);
    expect(Math.abs(estimates[level].sizeBytes - compressed.sizeBytes)).toBeLessThan(10);
  }
});

test('the 5 % rule is on the real bytes of the file', async () => {
  const scan = await smallScan();
  const { compressed } = await compressDocument(scan, MEDIUM);
  const saving = (percent) =>
    documents.update(scan.id, { sizeBytes: Math.ceil(compressed.sizeBytes / (1 - percent / 100)) });
  const before = filesOnDisk('cache');
  expect(await compressDocument(await saving(4.9), MEDIUM)).toBeNull();
  expect(filesOnDisk('cache')).toEqual(before);
  expect(await compressDocument(await saving(5), MEDIUM)).not.toBeNull();
});

test('a one-bit page shrinks without the switch beside a turned page, in a copy that outlives its original', async () => {
  const scan = await addScannedDocument([
    { image: await smallPage('red'), filter: 'bw' },
    { image: await smallPage('blue'), rotation: 90 },
  ]);
  const [oneBitPage] = readPdfImages(pdfOf(scan), 0);
  const result = await compressDocument(scan, STRONG);
  const copy = await keepCopy(result);
  await deleteDocument(scan);

  expect(result.changedPages).toEqual([0, 1]);
  expect(readPdf(pdfOf(copy)).pages[0].images).toMatchObject([{ bitsPerComponent: 1 }]);
  expect(readPdfImages(pdfOf(copy), 0)[0].length).toBeLessThan(oneBitPage.length * 0.7);
  expect(cornerMarks(pdfOf(copy))[1]).toBe('blue top right');
  expect(copy.pages[1]).toMatchObject({ documentId: copy.id, rotation: 90 });
  expect(filesOnDisk()).toEqual(filesOf(copy));
});

test('Replace swaps the stored pages too, and only a stronger level then gains', async () => {
  const scan = await smallScan({ title: 'Lease', rotation: 180 });
  const replaced = await replaceOriginal(await compressDocument(scan, MEDIUM));
  expect(replaced).toMatchObject({ id: scan.id, title: 'Lease', compressedFrom: null });
  expect(filesOnDisk()).toEqual(filesOf(replaced));
  expect(filesOf(replaced).filter((file) => filesOf(scan).includes(file))).toEqual([]);

  expect(await compressDocument(replaced, MEDIUM)).toBeNull();
  const { compressed } = await compressDocument(replaced, STRONG);
  expect(cornerMarks(pdfOf(compressed))).toEqual(['red bottom right', 'green bottom right']);
});

test.each([
  ['a scan', MEDIUM, async () => addScannedDocument([await smallPage('green')])],
  ['a scan in black and white', BILEVEL, async () => addScannedDocument([await smallPage('green')])],
  [
    'an import in black and white',
    BILEVEL,
    async () => addImportedDocument(await samplePdf([{ image: await photo('green') }])),
  ],
])('a watermark on %s survives, once', async (_, choice, add) => {
  const marked = await applyWatermark(await add(), DEFAULT_MARK);
  const copy = await keepCopy(await compressDocument(marked, choice));
  const inkOf = ({ baseUri, fileUri }) =>
    markInk(...[baseUri, fileUri].map((file) => renderPdf(bytesAt(file))[0]));

  expect(copy).toMatchObject({ watermark: 'CONFIDENTIAL', marks: [DEFAULT_MARK] });
  expect(Math.abs(inkOf(copy).strength - inkOf(marked).strength)).toBeLessThan(8);
  expect(readPdf(pdfOf(copy)).pages[0].images[0].bitsPerComponent).toBe(choice.bilevel ? 1 : 8);
});

test('cancelling or deleting the Document mid-run leaves no file behind', async () => {
  const scan = await smallScan();
  const controller = new AbortController();
  const onProgress = (done) => done === 1 && controller.abort();
  await expect(compressDocument(scan, MEDIUM, { signal: controller.signal, onProgress })).rejects.toThrow(
    Cancelled,
  );
  expect(filesOnDisk('cache').filter((path) => path.startsWith('scratch'))).toEqual([]);

  let deleting;
  const deleteOnce = () => (deleting ??= deleteDocument(scan));
  await expect(compressDocument(scan, MEDIUM, { onProgress: deleteOnce })).rejects.toThrow(
    'has been deleted',
  );
  await deleting;
  expect([...filesOnDisk(), ...filesOnDisk('cache')]).toEqual([]);
});

test('a result is not put over a Document that has changed or gone', async () => {
  const scan = await smallScan();
  const result = await compressDocument(scan, MEDIUM);
  await applyWatermark(scan, DEFAULT_MARK);
  await expect(replaceOriginal(result)).rejects.toThrow('has changed');
  await deleteDocument(scan);
  await expect(keepCopy(result)).rejects.toThrow('has been deleted');
  expect(documents.all()).toEqual([]);
});

test('a full disk costs no free action, and the same result can be kept afterwards', async () => {
  const scan = await smallScan();
  const result = await compressDocument(scan, MEDIUM);
  injectFault('full', 2);
  await expect(keepCopy(result)).rejects.toThrow('ENOSPC');
  expect(filesOnDisk()).toEqual(filesOf(scan));
  expect(premium.get().usage.count).toBe(0);

  powerOn();
  expect(readPdf(pdfOf(await keepCopy(result))).pageCount).toBe(2);
  expect(premium.get().usage.count).toBe(1);
});
