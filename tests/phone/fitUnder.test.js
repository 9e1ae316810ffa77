import { DEFAULT_MARK } from '../../config/watermark';
import { compressDocument } from '../../jobs/compression/compressDocument';
import { estimateDocument } from '../../jobs/compression/estimateDocument';
import { fitDocument } from '../../jobs/compression/fitDocument';
import { keepCopy, keepParts, replaceOriginal } from '../../jobs/compression/keepResult';
import { holdContents } from '../../jobs/compression/openContents';
import { splitDocument } from '../../jobs/compression/splitDocument';
import { unlockDocument } from '../../jobs/pdfs/unlock';
import { addDocument, startEditing } from '../../jobs/scan/draftFromDocument';
import { savePages } from '../../jobs/scan/savePages';
import { applyWatermark } from '../../jobs/watermark/applyWatermark';
import { Cancelled } from '../../lib/errors';
import * as loading from '../../lib/pdf/loadPdf';
import { documents } from '../../stores/library';
import { rememberPassword } from '../../stores/passwords';
import { premium } from '../../stores/premium';
import { filesOnDisk } from '../support/device';
import { addImportedDocument } from '../support/importedDocument';
import { bytesAt } from '../support/libraryFiles';
import { pageJpeg } from '../support/pageImages';
import { cornerMarks } from '../support/pdfPages';
import { printSlip } from '../support/printedPages';
import { readAllText } from '../support/readAllText';
import { readPdf } from '../support/readPdf';
import { restart } from '../support/restart';
import { encrypted, samplePdf } from '../support/samplePdfs';
import { addScannedDocument } from '../support/scannedDocument';
import { viewFaults } from '../support/views/threads';

const COLORS = ['red', 'green', 'blue', 'yellow'];

let images;

// On pages this small, few pixels are more than any level keeps.
const SIZE = { width: 115.2, height: 144 };

const addScan = (count = 2) =>
  addScannedDocument(
    images.slice(0, count).map((image) => ({ image, size: SIZE })),
    { title: 'Lease' },
  );
const pdfOf = (count) =>
  samplePdf(
    images.slice(0, count).map((image, at) => ({ image: new Uint8Array(image), text: COLORS[at] })),
    (pdf) => pdf.getPages().forEach((page) => page.scale(0.4, 0.4)),
  );
const addPdf = async () => addImportedDocument(await pdfOf(2));

async function addLockedPdf(count = 2) {
  const document = await addImportedDocument(encrypted(await pdfOf(count), 'sheaf'));
  rememberPassword('sheaf');
  await unlockDocument(document);
  return documents.get(document.id);
}

async function addMixed() {
  const { id } = await addDocument((await startEditing(await addPdf())).id, await addScan(1));
  return (await savePages(id, 'Mixed'))[0];
}

const sizeAt = async (document, choice) => (await compressDocument(document, choice)).compressed.sizeBytes;
const refusalOf = (document, choice) =>
  fitDocument(document, { fitBytes: 100, ...choice }).catch((error) => error);

beforeAll(async () => {
  images = await Promise.all(
    COLORS.map((color, seed) => pageJpeg({ color, seed, width: 480, height: 600, grain: 25 })),
  );
});
beforeEach(restart);

test.each([
  ['a scan', addScan, {}],
  ['an import', addPdf, {}],
  ['a rasterized import', addPdf, { keepText: false }],
  ['an import with a password', addLockedPdf, {}],
  ['a mixed Document', addMixed, {}],
])('%s with a mark is kept at 85 to 100 %% of its limit', async (_, add, switches) => {
  const marked = await applyWatermark(await add(), DEFAULT_MARK);
  const fitBytes = Math.round(0.8 * (await sizeAt(marked, { level: 'low', ...switches })));
  const copy = await keepCopy(await fitDocument(marked, { fitBytes, ...switches }));
  const bytes = bytesAt(copy.fileUri);
  expect(bytes.length).toBeLessThanOrEqual(fitBytes);
  expect(bytes.length).toBeGreaterThan(fitBytes * 0.85);
  expect(copy).toMatchObject({ fitBytes, protection: marked.protection, pageCount: marked.pageCount });
  expect(readPdf(bytes, { password: 'sheaf' }).pages.at(-1).text).toContain('CONFIDENTIAL');
});

test('a file that fits is left alone, and one a byte over loses 5 % though its level gains nothing', async () => {
  const scan = await replaceOriginal(await compressDocument(await addScan(4), { level: 'low' }));
  expect(await fitDocument(scan, { fitBytes: scan.sizeBytes })).toBeNull();
  const { compressed } = await fitDocument(scan, { fitBytes: scan.sizeBytes - 1 });
  expect(compressed.sizeBytes / scan.sizeBytes).toBeLessThanOrEqual(0.95);
  expect(compressed.sizeBytes / scan.sizeBytes).toBeGreaterThan(0.85);
});

test('where Low fits, the result is Low', async () => {
  const scan = await addScan(1);
  const low = await sizeAt(scan, { level: 'low' });
  expect((await fitDocument(scan, { fitBytes: low + 100 })).compressed.sizeBytes).toBe(low);
});

test('the smallest size that is named can be had, to the byte, and is below Strong', async () => {
  const scan = await addScan(1);
  const { smallestBytes } = await refusalOf(scan);
  expect(filesOnDisk('cache').filter((path) => path.startsWith('scratch'))).toEqual([]);
  expect(smallestBytes).toBeLessThan(await sizeAt(scan, { level: 'strong' }));
  expect((await fitDocument(scan, { fitBytes: smallestBytes })).compressed.sizeBytes).toBe(smallestBytes);
  expect(await refusalOf(scan, { fitBytes: smallestBytes - 1 })).toMatchObject({
    smallestBytes,
    hasShades: true,
  });
});

test('black and white is not offered where there is no picture', async () => {
  const text = await addImportedDocument(await samplePdf([{ text: 'Terms' }]));
  expect(await refusalOf(text)).toMatchObject({ hasShades: false });
});

test('a Document keeps its limit until a change takes it above', async () => {
  const scan = await addScan(1);
  const fitBytes = (await sizeAt(scan, { level: 'low' })) + 100;
  const roomy = await keepCopy(await fitDocument(scan, { fitBytes: fitBytes + 15e3 }));
  const tight = await replaceOriginal(await fitDocument(scan, { fitBytes }));
  expect(tight.fitBytes).toBe(fitBytes);
  expect((await applyWatermark(roomy, DEFAULT_MARK)).fitBytes).toBe(fitBytes + 15e3);
  expect((await applyWatermark(tight, DEFAULT_MARK)).fitBytes).toBeUndefined();
});

test.each([true, false])(
  'after its estimates, a job parses and encodes nothing (text kept: %s)',
  async (keepText) => {
    const document = await addPdf();
    const { open } = holdContents();
    const loadPdf = jest.spyOn(loading, 'loadPdf').mockClear();
    await estimateDocument(document, { keepText }, { open });
    viewFaults.next = jest.fn();
    const { changedPages } = await compressDocument(document, { level: 'medium', keepText }, { open });
    expect(changedPages).toEqual([0, 1]);
    expect(loadPdf).toHaveBeenCalledTimes(1);
    expect(viewFaults.next.mock.calls.filter(([task]) => task !== 'deflateStreams')).toEqual([]);
  },
);

test('Cancel does not wait for the page that is being encoded', async () => {
  const scan = await addScan(1);
  const controller = new AbortController();
  const isCached = () => filesOnDisk('cache').some((path) => path.startsWith('documents'));
  viewFaults.next = jest.fn(() => controller.abort());
  await expect(fitDocument(scan, { fitBytes: 100 }, { signal: controller.signal })).rejects.toThrow(
    Cancelled,
  );
  expect(isCached()).toBe(false);
  await compressDocument(scan, { level: 'strong' });
  expect([isCached(), viewFaults.next.mock.calls.length]).toEqual([true, 1]);
});

describe('splitting', () => {
  async function splitInTwo(original) {
    const marked = await applyWatermark(original, DEFAULT_MARK);
    const fitBytes = Math.round(0.85 * (await sizeAt(marked, { level: 'strong' })));
    await keepParts(await splitDocument(marked, { fitBytes }));
    const parts = [1, 2].map((number) =>
      documents.all().find(({ title }) => title === `${original.title} (${number} of 2)`),
    );
    expect(documents.all()).toHaveLength(3);
    for (const part of parts) {
      expect(part).toMatchObject({ fitBytes, compressedFrom: original.id, marks: [DEFAULT_MARK] });
      expect(bytesAt(part.fileUri).length).toBeLessThanOrEqual(fitBytes);
    }
    return parts.map(({ fileUri }) => bytesAt(fileUri));
  }

  test('a scan’s parts each fit, hold every page in order, and are one action', async () => {
    const parts = await splitInTwo(await addScan(4));
    expect(parts.flatMap((part) => cornerMarks(part))).toEqual(COLORS.map((color) => `${color} top left`));
    // The mark was the other.
    expect(premium.get().usage.count).toBe(2);
  });

  test('an import’s parts keep its text and need its password', async () => {
    const parts = await splitInTwo(await addLockedPdf(4));
    const pages = parts.flatMap((part) => readPdf(part, { password: 'sheaf' }).pages);
    expect(pages.map(({ text }) => text)).toEqual(COLORS.map((color) => expect.stringContaining(color)));
    for (const part of parts) await expect(loading.loadPdf(new Uint8Array(part))).rejects.toThrow(/password/);
  });

  test('a scan’s text layer goes with its pages, and counts towards the limit', async () => {
    const words = ['Rent is overdue', 'Return all keys'];
    const { id } = await addScannedDocument(words.map((text) => printSlip(text, { dpi: 400 }).image));
    await readAllText();
    const fitBytes = Math.round(0.95 * (await sizeAt({ id }, { level: 'strong' })));
    const { parts } = await splitDocument({ id }, { fitBytes });
    const files = parts.map(({ compressed }) => bytesAt(compressed.fileUri));
    expect(files.map((file) => readPdf(file).pages[0].text)).toEqual(words);
    for (const file of files) expect(file.length).toBeLessThanOrEqual(fitBytes);
  });

  test('a page that is too large by itself is named', async () => {
    await expect(splitDocument(await addScan(), { fitBytes: 2000 })).rejects.toThrow(
      /^Page 1 alone takes \d+ kB/,
    );
  });
});
