import { PDFBool, PDFName, PDFNumber } from 'pdf-lib';
import { DEFAULT_MARK } from '../../config/watermark';
import { compressDocument } from '../../jobs/compression/compressDocument';
import { replaceOriginal } from '../../jobs/compression/keepResult';
import { deleteDocument, renameDocument } from '../../jobs/documents/organizeDocument';
import * as encoder from '../../jobs/pages/encodePage';
import { addDocument, startEditing } from '../../jobs/scan/draftFromDocument';
import { deletePage, filterPage, movePage, rotatePage } from '../../jobs/scan/editDraft';
import { applyWatermark, removeMarks } from '../../jobs/watermark/applyWatermark';
import { pagesOf } from '../../lib/pages/pageList';
import { marksOf } from '../../lib/watermark/marksOf';
import { drafts } from '../../stores/drafts';
import { filesOnDisk } from '../support/device';
import { edited } from '../support/editedPages';
import { addImportedDocument } from '../support/importedDocument';
import { bytesAt } from '../support/libraryFiles';
import { coloredPages, pageJpeg } from '../support/pageImages';
import { cornerMarks } from '../support/pdfPages';
import { readPdf, readPdfImages } from '../support/readPdf';
import { restart } from '../support/restart';
import { samplePdf } from '../support/samplePdfs';
import { addScannedDocument } from '../support/scannedDocument';

const pdfOf = ({ fileUri }) => bytesAt(fileUri);
const picturesOf = (document) =>
  pagesOf(document).flatMap((_, index) => readPdfImages(pdfOf(document), index));
const textsOf = (document) =>
  readPdf(pdfOf(document)).pages.map(({ lines }) => lines.map(({ text }) => text).join(' '));
const addTerms = async (change) => addImportedDocument(await samplePdf([{ text: 'Terms' }], change));

beforeEach(restart);
afterEach(() => jest.restoreAllMocks());

test('moving, turning and deleting pages encodes nothing, and the deleted page is in no file', async () => {
  const [red, green, blue, yellow] = await coloredPages('red', 'green', 'blue', 'yellow');
  const scan = await addScannedDocument([
    red,
    { image: green, filter: 'gray' },
    { image: blue, filter: 'bw' },
    yellow,
  ]);
  const [first, gray, oneBit, deleted] = picturesOf(scan);
  await restart();
  const encode = jest.spyOn(encoder, 'encodePage');
  const saved = await edited(scan, async (id, pages) => {
    await movePage(id, pages[2], 0);
    await rotatePage(id, pages[1]);
    await deletePage(id, pages[3]);
  });

  expect(encode).not.toHaveBeenCalled();
  expect(picturesOf(saved)).toEqual([oneBit, first, gray]);
  expect(filesOnDisk().filter((file) => bytesAt(file).includes(deleted))).toEqual([]);
});

test('a filter set after Save can be taken off again, to the very bytes', async () => {
  const scan = await addScannedDocument(await coloredPages('red'));
  const before = picturesOf(scan);
  const filtered = await edited(scan, (id, [page]) => filterPage(id, page, 'bw'));
  expect(readPdf(pdfOf(filtered)).pages[0].images).toMatchObject([{ bitsPerComponent: 1 }]);
  const restored = await edited(filtered, (id, [page]) => filterPage(id, page, 'original'));
  expect([picturesOf(restored), filesOnDisk()]).toEqual([before, [restored.fileUri]]);
});

test('a scan is stored once, turned or marked', async () => {
  const scan = await addScannedDocument(await coloredPages('red', 'green'), { rotation: 90 });
  expect(filesOnDisk()).toEqual([scan.fileUri]);
  const marked = await applyWatermark(scan, DEFAULT_MARK);
  expect(filesOnDisk()).toEqual([marked.fileUri]);
});

test('a scanned page inside an imported PDF is stored once, keeps its own mark, and is compressed', async () => {
  const scan = await applyWatermark(
    await addScannedDocument([await pageJpeg({ color: 'green', grain: 20 })]),
    DEFAULT_MARK,
  );
  const pictures = picturesOf(scan);
  const mixed = await edited(await addTerms(), (id) => addDocument(id, scan));
  await deleteDocument(scan);
  expect([picturesOf(mixed), textsOf(mixed)]).toEqual([pictures, ['Terms', 'CONFIDENTIAL']]);

  const compressed = await replaceOriginal(
    await compressDocument(mixed, { level: 'strong', bilevel: false }),
  );
  expect(textsOf(compressed)).toEqual(['Terms', 'CONFIDENTIAL']);
  const unmarked = await removeMarks(compressed, marksOf(compressed));
  expect([textsOf(unmarked), filesOnDisk()]).toEqual([['Terms', ''], [unmarked.fileUri]]);
  expect(cornerMarks(pdfOf(unmarked))[1]).toBe('green top left');
  expect(bytesAt(pagesOf(unmarked)[1].imageUri)).toEqual(picturesOf(unmarked)[0]);
});

test('a draft outlasts a mark and a rename of its Document, and Save keeps both', async () => {
  const scan = await addScannedDocument(await coloredPages('red', 'green'));
  const saved = await edited(scan, async (id, [page]) => {
    await deletePage(id, page);
    await applyWatermark(await renameDocument(scan, 'Deed'), DEFAULT_MARK);
  });
  expect([saved.title, textsOf(saved), cornerMarks(pdfOf(saved))]).toEqual([
    'Deed',
    ['CONFIDENTIAL'],
    ['green top left'],
  ]);
});

describe('pages that brought a mark of their own', () => {
  async function addMerged() {
    const scan = await applyWatermark(
      await addScannedDocument(await coloredPages('red', 'green', 'blue')),
      DEFAULT_MARK,
    );
    const merged = await edited(await addScannedDocument(await coloredPages('yellow')), (id) =>
      addDocument(id, scan),
    );
    await restart();
    return merged;
  }

  test('share one drawing of it', async () => {
    const merged = await addMerged();
    const moved = await edited(merged, (id, [page]) => movePage(id, page, 3));
    expect(moved.sizeBytes).toBeLessThan(merged.sizeBytes + 20);
  });

  test('do not get it back from a draft that was left before it was removed', async () => {
    const merged = await addMerged();
    const saved = await edited(merged, async (id, [page]) => {
      await deletePage(id, page);
      await applyWatermark(merged, { ...DEFAULT_MARK, text: 'COPY' }, { replace: true });
    });
    expect(textsOf(saved)).toEqual(['COPY', 'COPY', 'COPY']);
  });
});

describe('a PDF with a careless list of pages', () => {
  const addLetters = async (change) =>
    addImportedDocument(await samplePdf([{ text: 'A' }, { text: 'B' }, { text: 'C' }], change));

  test.each([
    ['a page', (pdf) => pdf.getPage(1).node],
    ['the list', (pdf) => pdf.catalog.Pages()],
  ])('where %s has no type, is marked throughout and loses the page that was deleted', async (_, nodeOf) => {
    const marked = await applyWatermark(
      await addLetters((pdf) => nodeOf(pdf).delete(PDFName.Type)),
      DEFAULT_MARK,
    );
    expect(textsOf(marked)).toEqual(['A CONFIDENTIAL', 'B CONFIDENTIAL', 'C CONFIDENTIAL']);
    const saved = await edited(marked, (id, pages) => deletePage(id, pages[2]));
    expect(textsOf(saved)).toEqual(['A CONFIDENTIAL', 'B CONFIDENTIAL']);
  });

  test('which counts too few, can be marked', async () => {
    const letters = await addLetters((pdf) => pdf.catalog.Pages().set(PDFName.of('Count'), PDFNumber.of(2)));
    expect(textsOf(await applyWatermark(letters, DEFAULT_MARK))).toEqual([
      'A CONFIDENTIAL',
      'B CONFIDENTIAL',
    ]);
  });
});

test('deleting a Document deletes the draft that edits it', async () => {
  const scan = await addScannedDocument(await coloredPages('red'));
  await startEditing(scan);
  await deleteDocument(scan);
  expect([drafts.all(), filesOnDisk()]).toEqual([[], []]);
});

test('work on one Document that starts at once is done in turn', async () => {
  const scan = await addScannedDocument(await coloredPages('red'));
  const marking = ['DRAFT', 'COPY'].map((text) => applyWatermark(scan, { ...DEFAULT_MARK, text }));
  expect(textsOf((await Promise.all(marking))[1])).toEqual(['DRAFT COPY']);
});

test('a form whose pages exist only as XFA is refused, with the cause', async () => {
  const form = await addTerms((pdf) => pdf.catalog.set(PDFName.of('NeedsRendering'), PDFBool.True));
  await expect(edited(form, (id, [page]) => rotatePage(id, page))).rejects.toThrow('only Adobe’s reader');
});
