import fs from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_MARK, MARK_COLORS } from '../../config/watermark';
import { compressDocument } from '../../jobs/compression/compressDocument';
import { replaceOriginal } from '../../jobs/compression/keepResult';
import { applyWatermark } from '../../jobs/watermark/applyWatermark';
import { Cancelled } from '../../lib/errors';
import { documents } from '../../stores/library';
import { premium } from '../../stores/premium';
import { goTo, openApp, see, tap, type } from '../support/app';
import { device, diskPath, filesOnDisk } from '../support/device';
import { addImportedDocument } from '../support/importedDocument';
import { markInk, offCentre } from '../support/markInk';
import { coloredPages } from '../support/pageImages';
import { readPdf, renderPdf } from '../support/readPdf';
import { restart } from '../support/restart';
import { encrypted, photo, samplePdf, sign } from '../support/samplePdfs';
import { addScannedDocument } from '../support/scannedDocument';

const bytesOf = ({ fileUri }) => fs.readFileSync(diskPath(fileUri));
const textsIn = (pdf) => readPdf(pdf).pages.map((page) => page.lines.map((line) => line.text));
const mark = (document, text, options) => applyWatermark(document, { ...DEFAULT_MARK, text }, options);

beforeEach(restart);

async function openSheetOf(document) {
  await openApp();
  await goTo(`/document/${document.id}`);
  await tap('Watermark');
}

async function applyAndShare() {
  const sharedBefore = device.shared.length;
  await tap('Apply');
  await waitFor(() => expect(screen.queryByLabelText('Watermark text')).not.toBeOnTheScreen());
  await tap('Share / Export');
  await waitFor(() => expect(device.shared).toHaveLength(sharedBefore + 1));
  return device.shared.at(-1);
}

describe('the Watermark sheet', () => {
  test('acceptance 5: every page of the shared file shows CONFIDENTIAL at 30 %', async () => {
    const document = await addScannedDocument(await coloredPages('green', 'blue', 'yellow'));
    const before = renderPdf(bytesOf(document));
    await openSheetOf(document);
    await see('3 of 3 free actions left today');
    await tap('CONFIDENTIAL', 'radio');
    await fireEvent(screen.getByLabelText('Opacity'), 'valueChange', 30);
    const { bytes } = await applyAndShare();

    expect(textsIn(bytes)).toEqual(Array(3).fill(['CONFIDENTIAL']));
    expect(readPdf(bytes)).toMatchObject({ repaired: false, warnings: [] });
    renderPdf(bytes).forEach((page, index) => {
      const ink = markInk(before[index], page);
      expect(offCentre(ink)).toBeLessThan(0.03);
      expect(ink.slope).toBeGreaterThan(45);
      expect(ink.strength / 0xd7).toBeCloseTo(0.3, 1);
    });
    expect(documents.get(document.id).watermark).toBe('CONFIDENTIAL');
    expect(premium.get().usage.count).toBe(1);
  });

  test('a second mark goes on top, unless it starts from the original copy', async () => {
    const scan = await addScannedDocument(await coloredPages('green'));
    await openSheetOf(await mark(scan, 'DRAFT'));
    await see(/Already marked “DRAFT”.*original copy/);
    await type('Watermark text', 'x'.repeat(41));
    await see('A watermark can have up to 40 characters.');
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
    await type('Watermark text', ' For the bank ');
    await tap('Horizontal', 'radio');
    expect(textsIn((await applyAndShare()).bytes)).toEqual([['DRAFT', 'For the bank']]);
    expect(documents.get(scan.id).watermark).toBe('For the bank');

    await tap('Watermark');
    await tap('Original copy', 'radio');
    await tap('COPY', 'radio');
    expect(textsIn((await applyAndShare()).bytes)).toEqual([['COPY']]);
    expect(documents.get(scan.id)).toMatchObject({ marks: [{ text: 'COPY' }] });
    expect(filesOnDisk()).toEqual([documents.get(scan.id).fileUri]);
  });

  test.each([
    ['signed', () => samplePdf([{ text: 'Deed' }], sign), /signature won’t carry over/, ['Deed']],
    ['encrypted', async () => encrypted(await samplePdf([{ text: 'Deed' }])), /no protection/, ['Deed']],
  ])(
    'a PDF that is %s stays as it is, and Share sends the marked copy',
    async (_, make, warning, ownText) => {
      const original = await addImportedDocument(await make(), { title: 'Deed' });
      await openSheetOf(original);
      await see(warning);
      const { name, bytes } = await applyAndShare();
      expect(name).toBe('Deed (watermarked).pdf');
      expect(textsIn(bytes)).toEqual([[...ownText, 'CONFIDENTIAL']]);
      expect(documents.get(original.id)).toEqual(original);
    },
  );

  test('a sheet that is closed opens again as it was left', async () => {
    const scan = await addScannedDocument(await coloredPages('green'));
    await openSheetOf(await mark(scan, 'DRAFT'));
    await type('Watermark text', 'For the buyer');
    for (const choice of ['Original copy', 'Horizontal', 'Blue']) await tap(choice, 'radio');
    await tap('Close');
    await tap('Watermark');
    expect(textsIn((await applyAndShare()).bytes)).toEqual([['For the buyer']]);
    expect(documents.get(scan.id).marks).toMatchObject([{ angle: 'horizontal', color: MARK_COLORS.blue }]);
  });

  test('text that the device has no font for is refused before Apply, by its characters', async () => {
    const scan = await addScannedDocument(await coloredPages('green'));
    await expect(mark(scan, 'DRAFT 机')).rejects.toThrow('no font for 机');
    await openSheetOf(scan);
    await type('Watermark text', 'DRAFT 机密 ✅');
    await see('This device has no font for 机 密. Remove or replace them.');
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });
});

test('every mark has a badge, and one or all can be removed with no free action left', async () => {
  const scan = await addScannedDocument(await coloredPages('green'));
  for (const text of ['DRAFT', 'COPY', 'VOID']) await mark(scan, text);
  await openApp();
  await goTo(`/document/${scan.id}`);
  for (const text of ['DRAFT', 'COPY', 'VOID']) await see(text);

  await tap('Remove watermark');
  await tap(/Remove “COPY”/);
  await see('Watermark removed');
  expect(textsIn(bytesOf(documents.get(scan.id)))).toEqual([['DRAFT', 'VOID']]);

  await tap('Remove watermark');
  await tap(/Remove all/);
  await see('Watermarks removed');
  expect(textsIn(bytesOf(documents.get(scan.id)))).toEqual([[]]);
  expect(screen.queryByText(/DRAFT|VOID|Remove watermark/)).not.toBeOnTheScreen();
  expect(premium.get().usage.count).toBe(3);
});

describe('the watermark job', () => {
  test('marks survive compressing stored pages, once each, and another can follow', async () => {
    const twice = await mark(await mark(await addScannedDocument([await photo('green')]), 'DRAFT'), 'COPY');
    const replaced = await replaceOriginal(
      await compressDocument(twice, { level: 'strong', bilevel: false }),
    );
    expect(textsIn(bytesOf(replaced))).toEqual([['DRAFT', 'COPY']]);
    expect(textsIn(bytesOf(await mark(replaced, 'VOID')))).toEqual([['DRAFT', 'COPY', 'VOID']]);
  });

  test.each([
    ['signed', (pages) => samplePdf(pages, sign)],
    ['encrypted', async (pages) => encrypted(await samplePdf(pages))],
  ])('the marked copy of a PDF that is %s keeps its mark in black and white', async (_, make) => {
    const copy = await mark(await addImportedDocument(await make([{ image: await photo('green') }])), 'COPY');
    const replaced = await replaceOriginal(await compressDocument(copy, { level: 'medium', bilevel: true }));
    expect(readPdf(bytesOf(replaced)).pages[0].images[0].bitsPerComponent).toBe(1);
    expect(textsIn(bytesOf(replaced))).toEqual([['COPY']]);

    // Nor does the repair of a damaged record list the unmarked version.
    device.savedRecords.set(`document:${copy.id}`, '{');
    await restart();
    expect(textsIn(bytesOf(documents.get(copy.id)))).toEqual([['COPY']]);
  });

  test('a mark on rasterized pages is no darker after compression', async () => {
    const imported = await addImportedDocument(await samplePdf([{ image: await photo('green') }]));
    const [before] = renderPdf(bytesOf(imported));
    const marked = await mark(imported, 'COPY');
    const replaced = await replaceOriginal(
      await compressDocument(marked, { level: 'medium', bilevel: false }),
    );
    expect(markInk(before, renderPdf(bytesOf(replaced))[0]).strength / 0xd7).toBeCloseTo(0.3, 1);
  });

  test('text that the platform draws is centred on its ink', async () => {
    const scan = await addScannedDocument(await coloredPages('green'));
    const [before] = renderPdf(bytesOf(scan));
    const marked = await applyWatermark(scan, { ...DEFAULT_MARK, text: '▄▄', angle: 'horizontal' });
    expect(readPdf(bytesOf(marked)).pages[0].images).toHaveLength(2);
    expect(offCentre(markInk(before, renderPdf(bytesOf(marked))[0]))).toBeLessThan(0.005);
  });

  test('a cancelled mark changes nothing and is not counted', async () => {
    const scan = await addScannedDocument(await coloredPages('green'));
    const files = filesOnDisk();
    await expect(mark(scan, 'COPY', { signal: { aborted: true } })).rejects.toThrow(Cancelled);
    expect([documents.get(scan.id), filesOnDisk(), premium.get().usage.count]).toEqual([scan, files, 0]);
  });
});
