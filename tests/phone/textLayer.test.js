import sharp from 'sharp';
import { DEFAULT_MARK } from '../../config/watermark';
import { restore } from '../../jobs/backup/restore';
import { compressDocument } from '../../jobs/compression/compressDocument';
import { keepCopy, replaceOriginal } from '../../jobs/compression/keepResult';
import { addDocument } from '../../jobs/scan/draftFromDocument';
import { deletePage, filterPage, movePage, rotatePage } from '../../jobs/scan/editDraft';
import { makeSearchable } from '../../jobs/text/addLayer';
import * as reader from '../../jobs/text/readPage';
import { readWords } from '../../jobs/text/wordsFile';
import { applyWatermark, removeMarks } from '../../jobs/watermark/applyWatermark';
import { textOf } from '../../lib/words/pageWords';
import { drafts } from '../../stores/drafts';
import { documents } from '../../stores/library';
import { useOverlays } from '../../stores/overlays';
import { makeBackup, pickedBackup } from '../support/backups';
import { filesOnDisk } from '../support/device';
import { edited } from '../support/editedPages';
import { addImportedDocument } from '../support/importedDocument';
import { bytesAt } from '../support/libraryFiles';
import { pageJpeg } from '../support/pageImages';
import { photographed, printPage, printSlip } from '../support/printedPages';
import { readAllText } from '../support/readAllText';
import { readPdf, renderPdf } from '../support/readPdf';
import { restart } from '../support/restart';
import { encrypted, samplePdf, sign } from '../support/samplePdfs';
import { addScannedDocument } from '../support/scannedDocument';
import { installLibrary } from '../support/storedLibrary';
import { viewFaults } from '../support/views/threads';

const [RENT, KEYS, DAMP] = [
  'The monthly rent is overdue',
  'Return all keys on Friday',
  'Minor damp in the kitchen',
];

const now = ({ id }) => documents.get(id);
const pdfOf = (document) => bytesAt(now(document).fileUri);
const textsOf = (document) => readPdf(pdfOf(document)).pages.map(({ text }) => text);
const pixelsOf = (document) =>
  Buffer.concat(renderPdf(pdfOf(document), { dpi: 40 }).map(({ pixels }) => pixels));
const storedTextsOf = async (document) => (await readWords(now(document).text?.uri)).map(textOf);
const isOnDisk = (word) => filesOnDisk().some((path) => bytesAt(path).includes(word));
const turned = (image, angle) => sharp(image).rotate(angle).toBuffer();
const scanOf = (text) =>
  sharp(printPage([{ text }], { width: 288, height: 360 }).image)
    .jpeg()
    .toBuffer();

async function readScan(images, options) {
  const scan = await addScannedDocument(images, options);
  await readAllText(options?.language);
  return now(scan);
}

const readSlips = (...texts) => readScan(texts.map((text) => printSlip(text, { dpi: 600 }).image));

/** How far, in shares of the page, the middle of its first line of text is from the middle of its ink. */
async function offPrint(document, index = 0) {
  const { width, height, lines } = readPdf(pdfOf(document)).pages[index];
  const [left, top, right, bottom] = lines[0].box;
  const [{ png }] = renderPdf(pdfOf(document), { pages: [index] });
  const { info } = await sharp(png).trim({ threshold: 90 }).toBuffer({ resolveWithObject: true });
  const across = (left + right - info.width) / 2 + info.trimOffsetLeft;
  const down = (top + bottom - info.height) / 2 + info.trimOffsetTop;
  return Math.max(Math.abs(across) / width, Math.abs(down) / height);
}

let pagesRead;

beforeEach(async () => {
  await restart();
  pagesRead = 0;
  viewFaults.next = (task) => void (pagesRead += task === 'readText');
});

test('a scan gets its words, accents too, and keeps its pixels and its date @android', async () => {
  const line = 'Größere Schäden müssen gemeldet werden';
  const scan = await addScannedDocument([await photographed(printSlip(line, { dpi: 250 }).image)]);
  const pixels = pixelsOf(scan);
  await readAllText('deu');
  expect(readPdf(pdfOf(scan))).toMatchObject({ repaired: false, warnings: [], pages: [{ text: line }] });
  expect(pixelsOf(scan).equals(pixels)).toBe(true);
  expect(now(scan).updatedAt).toBe(scan.updatedAt);
  expect(now(scan).sizeBytes - scan.sizeBytes).toBeLessThan(5000);
});

test('words lie on their print however the paper lay and however the page is turned', async () => {
  const ways = [
    [0, 90],
    [90, 0],
    [180, 0],
    [270, 90],
    [270, 180],
  ];
  const pageOf = async ([lay, rotation]) => ({ image: await turned(printSlip(RENT).image, lay), rotation });
  const scan = await readScan(await Promise.all(ways.map(pageOf)));
  expect(textsOf(scan)).toEqual(ways.map(() => RENT));
  for (const index of ways.keys()) expect(await offPrint(scan, index)).toBeLessThan(0.03);
});

test('a slanting page with a heading and two columns is read in order', async () => {
  const column = (text, x) => ({ text: `${text} and ${text} and ${text} again`, x, y: 70, width: 150 });
  const blocks = [
    { text: 'Notice to all the tenants of Harbour Street', size: 18 },
    column(RENT, 20),
    column(DAMP, 195),
  ];
  const { image, words } = printPage(blocks, { width: 370, height: 140, skew: 3 });
  const [text] = textsOf(await readScan([image]));
  expect(text.split(/\s/)).toEqual(words.map((word) => word.text));
});

test('a light heading on a dark band is read, and so is a slip on a dark desk', async () => {
  const heading = printPage([{ text: KEYS, y: 20, size: 16 }], { width: 260, height: 30 }).image;
  const band = await sharp(heading).negate({ alpha: false }).linear(0.7, 70).toBuffer();
  const letter = sharp(printPage([{ text: RENT, y: 90 }], { width: 300, height: 220 }).image);
  const desk = { top: 200, bottom: 200, left: 100, right: 100, background: '#222' };
  const pages = [
    letter.composite([{ input: band, left: 50, top: 60 }]),
    sharp(printSlip(DAMP).image).extend(desk),
  ];
  const scan = await readScan(await Promise.all(pages.map((page) => page.toBuffer())));
  expect(textsOf(scan)).toEqual([`${KEYS}\n${RENT}`, DAMP]);
});

test('a page without writing gets no words, and its file stays', async () => {
  const scan = await addScannedDocument([await pageJpeg({ width: 300, height: 130 })]);
  await readAllText();
  expect(now(scan)).toMatchObject({ fileUri: scan.fileUri, text: { pagesRead: 1, hasWords: false } });
});

test('words go with their page through edits, marks and merging, and are read once', async () => {
  const [scan, other] = [await readSlips(RENT, KEYS), await readSlips(DAMP)];
  const marked = await applyWatermark(scan, { ...DEFAULT_MARK, text: 'DRAFT' });
  expect(textsOf(scan)).toEqual([`${RENT}\nDRAFT`, `${KEYS}\nDRAFT`]);
  await removeMarks(scan, marked.marks);
  await edited(scan, async (id, [rent, keys]) => {
    await addDocument(id, other);
    await movePage(id, rent, 2);
    await rotatePage(id, rent);
    await filterPage(id, rent, 'bw');
    await deletePage(id, keys);
  });
  expect(textsOf(scan)).toEqual([DAMP, RENT]);
  expect(await storedTextsOf(scan)).toEqual([DAMP, RENT]);
  expect(await offPrint(scan, 1)).toBeLessThan(0.03);
  expect([isOnDisk('overdue'), isOnDisk('Friday')]).toEqual([true, false]);
  await readAllText();
  expect(pagesRead).toBe(3);
});

test('a scan that is marked before it is read gets its words under the mark', async () => {
  const scan = await addScannedDocument([printSlip(RENT).image]);
  const { marks } = await applyWatermark(scan, { ...DEFAULT_MARK, text: 'DRAFT' });
  await readAllText();
  expect(textsOf(scan)).toEqual([`${RENT}\nDRAFT`]);
  expect(textsOf(await removeMarks(scan, marks))).toEqual([RENT]);
});

test.each(['original', 'bw'])('words that are cropped away are in no file (%s)', async (filter) => {
  const { image } = printPage([{ text: RENT }, { text: KEYS, y: 90 }], { width: 230, height: 120 });
  const scan = await readScan([image], { filter });
  const crop = [
    [0, 0],
    [1, 0],
    [1, 0.5],
    [0, 0.5],
  ];
  await edited(scan, (id) =>
    drafts.update(id, ({ pages }) => ({ pages: [{ ...pages[0], crop }], isAsOpened: false })),
  );
  expect([textsOf(scan), isOnDisk('Friday')]).toEqual([[''], false]);
  await readAllText();
  expect([textsOf(scan), isOnDisk('Friday')]).toEqual([[RENT], false]);
  expect(await offPrint(scan)).toBeLessThan(0.03);
});

test.each([false, true])('Compress keeps the words (black and white: %s)', async (bilevel) => {
  const scan = await readScan([printSlip(RENT, { dpi: 600 }).image], { rotation: 90 });
  const copy = await keepCopy(await compressDocument(scan, { level: 'strong', bilevel }));
  await edited(copy, (id, [page]) => rotatePage(id, page));
  await readAllText();
  expect([textsOf(copy), await storedTextsOf(copy), pagesRead]).toEqual([[RENT], [RENT], 1]);
  expect(await offPrint(copy)).toBeLessThan(0.03);
});

test('a scan that is made black and white before it is read still gets its words', async () => {
  const scan = await addScannedDocument([printSlip(RENT, { dpi: 600 }).image], { rotation: 90 });
  await replaceOriginal(await compressDocument(scan, { level: 'medium', bilevel: true }));
  await readAllText();
  expect(textsOf(scan)).toEqual([RENT]);
  expect(await offPrint(scan)).toBeLessThan(0.03);
});

test('an import keeps its bytes until it is made searchable, and then only pages without text gain any', async () => {
  const bytes = await samplePdf([
    { text: 'Terms' },
    { image: new Uint8Array(await scanOf(RENT)), text: 'Received' },
  ]);
  const imported = await addImportedDocument(bytes);
  await readAllText();
  expect(pdfOf(imported).equals(bytes)).toBe(true);
  expect(await storedTextsOf(imported)).toEqual(['Terms', `Received\n${RENT}`]);

  await edited(imported, (id, [, scanned]) => rotatePage(id, scanned));
  const pixels = pixelsOf(imported);
  await makeSearchable(imported);
  const { pages } = readPdf(pdfOf(imported));
  expect(pages.map(({ text }) => text)).toEqual(['Terms', `Received\n${RENT}`]);
  expect(pages[1].lines[1].direction).toEqual(pages[1].lines[0].direction);
  expect(pixelsOf(imported).equals(pixels)).toBe(true);
});

test('the print beneath the watermark of an imported scan is read, and the mark only once', async () => {
  const { image } = printPage([{ text: RENT, x: 40, y: 75 }], { width: 230, height: 160 });
  const marked = await applyWatermark(await addScannedDocument([image]), {
    ...DEFAULT_MARK,
    opacity: 0.1,
    text: 'DRAFT',
  });
  const imported = await addImportedDocument(pdfOf(marked));
  await documents.remove(marked.id);
  await readAllText();
  expect(await storedTextsOf(imported)).toEqual([`DRAFT\n${RENT}`]);
});

async function agreedTo(job) {
  const stop = useOverlays.subscribe(({ dialogs }) => dialogs[0]?.answer(true));
  return job().finally(stop);
}

test('a signed import is made searchable as a copy', async () => {
  const bytes = await samplePdf([{ image: new Uint8Array(await scanOf(RENT)) }], sign);
  const signed = await addImportedDocument(bytes);
  await readAllText();
  const copy = await agreedTo(() => makeSearchable(signed));
  expect([copy.title, textsOf(copy)]).toEqual(['Contract (searchable)', [RENT]]);
  expect(pdfOf(signed).equals(bytes)).toBe(true);
});

test('the layer never takes a file above the size that it was fitted under', async () => {
  const scan = await addScannedDocument([printSlip(RENT).image]);
  await documents.update(scan.id, { fitBytes: scan.sizeBytes + 100 });
  await readAllText();
  expect([now(scan).fileUri, await storedTextsOf(scan)]).toEqual([scan.fileUri, [RENT]]);
  expect(textsOf(await agreedTo(() => makeSearchable(scan)))).toEqual([RENT]);
  expect(now(scan).fileUri).toBe(scan.fileUri);
});

test('nothing is read of a PDF that needs a password', async () => {
  const locked = await addImportedDocument(encrypted(await samplePdf([{ text: 'Salary' }]), 'sheaf'));
  await documents.update(locked.id, { pageCount: 1 });
  await readAllText();
  expect(filesOnDisk()).toEqual([locked.fileUri]);
});

test('a scan of an earlier release keeps its bytes until it is made searchable, in any script', async () => {
  installLibrary(1);
  await restart();
  const old = documents.all().find(({ title }) => title === 'Lease – Łódź');
  const [bytes, pixels] = [pdfOf(old), pixelsOf(old)];
  const words = {
    lines: [
      [
        ['Łódź', 2000, 900, 900, 200],
        ['(契約)', 3100, 900, 1100, 200],
      ],
    ],
    turn: 0,
  };
  const spy = jest.spyOn(reader, 'pageReader').mockReturnValue(async () => words);
  await readAllText().finally(() => spy.mockRestore());
  expect(pdfOf(old).equals(bytes)).toBe(true);

  await makeSearchable(old);
  for (const text of textsOf(old)) expect(text).toContain('Łódź (契約)');
  expect(pixelsOf(old).equals(pixels)).toBe(true);
});

test('a backup carries the words, also into a copy beside a Document that has changed since', async () => {
  const scan = await readSlips(RENT, KEYS);
  const backup = await makeBackup();
  await edited(scan, (id, [rent]) => deletePage(id, rent));
  await restore(pickedBackup(backup));
  const restored = documents.all().find(({ id }) => id !== scan.id);
  await replaceOriginal(await compressDocument(restored, { level: 'strong' }));
  await readAllText();
  expect([textsOf(restored), pagesRead]).toEqual([[RENT, KEYS], 2]);
});

test('a page that Compress makes a picture is still found, and can be made searchable again', async () => {
  const image = await photographed(printPage([{ text: RENT }], { width: 288, height: 360 }).image);
  const imported = await addImportedDocument(await samplePdf([{ image: new Uint8Array(image) }]));
  await readAllText();
  await makeSearchable(imported);
  await replaceOriginal(await compressDocument(imported, { level: 'strong', keepText: false }));
  expect([textsOf(imported), await storedTextsOf(imported)]).toEqual([[''], [RENT]]);
  expect(textsOf(await makeSearchable(imported))).toEqual([RENT]);
});
