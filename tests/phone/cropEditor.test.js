import { act, fireEvent, screen } from '@testing-library/react-native';
import sharp from 'sharp';
import { DEFAULT_MARK } from '../../config/watermark';
import { compressDocument } from '../../jobs/compression/compressDocument';
import { keepCopy } from '../../jobs/compression/keepResult';
import { cropPage } from '../../jobs/scan/cropPages';
import { addDocument, startEditing } from '../../jobs/scan/draftFromDocument';
import { savePages } from '../../jobs/scan/savePages';
import { applyWatermark } from '../../jobs/watermark/applyWatermark';
import { documents } from '../../stores/library';
import { goTo, layOut, openApp, saveAndShare, see, tap } from '../support/app';
import { addImportedDocument } from '../support/importedDocument';
import { bytesAt } from '../support/libraryFiles';
import { colorName } from '../support/pageImages';
import { cornerMarks } from '../support/pdfPages';
import { DESK, photographedPage } from '../support/photographedPage';
import { restart } from '../support/restart';
import { samplePdf } from '../support/samplePdfs';
import { addScannedDocument } from '../support/scannedDocument';

async function openTurnedPhoto() {
  const document = await addScannedDocument([(await photographedPage('red')).jpeg], { rotation: 90 });
  await openApp();
  await goTo(`/document/${document.id}`);
}

async function cropAndShare(adjust) {
  for (const control of ['Edit pages', 'Page 1 of 1', 'Crop']) await tap(control);
  await screen.findByLabelText('Top left corner');
  await adjust();
  await tap('Done');
  await tap('Close');
  return (await saveAndShare()).bytes;
}

async function drag(name, [pageX, pageY]) {
  const send = (event, nativeEvent) =>
    act(async () => screen.getByLabelText(name).props[event]({ nativeEvent }));
  await send('onResponderGrant', { pageX: 0, pageY: 0 });
  await send('onResponderMove', { pageX, pageY });
  await send('onResponderRelease');
}

const withScreenReader = (name, actionName) =>
  fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } });

/** The colour at the bottom right of every JPEG in a file, whether or not a page shows it. */
function lastPixelsOfJpegs({ fileUri }) {
  const bytes = bytesAt(fileUri);
  return Promise.all(
    Array.from(bytes.toString('latin1').matchAll(/stream\r?\n(?=\xff\xd8\xff)/g), async (match) => {
      const jpeg = sharp(bytes.subarray(match.index + match[0].length));
      return colorName((await jpeg.resize(10, 10, { fit: 'fill' }).raw().toBuffer()).subarray(-3));
    }),
  );
}

beforeEach(restart);

test('a saved, turned page is cropped with Auto, and Whole picture brings the rest back', async () => {
  await openTurnedPhoto();
  const cropped = await cropAndShare(() => tap('Auto').then(() => see(/^Page found/)));
  expect(cornerMarks(cropped)).toEqual(['red top right']);
  expect(cornerMarks(await cropAndShare(() => tap('Whole picture')))).toEqual([DESK]);
});

test('a finger and a screen reader move the handles as the turned page shows them', async () => {
  await openTurnedPhoto();
  await cropAndShare(async () => {
    // Room for a picture of 400 × 300.
    const layout = { width: 464, height: 600 };
    await layOut(screen.getByLabelText('Top edge'), layout);
    await drag('Left edge', [100, 20]);
    await withScreenReader('Top edge', 'decrement');
    await drag('Bottom right corner', [-40, -60]);
    await withScreenReader('Top right corner', 'ArrowLeft');
  });
  expect(documents.all()[0].pages[0].crop.join(' ')).toBe('0.02,0.02 0.8,0.1 1,0.75 0.02,0.75');
});

test('what was cropped away is in no file after Save, Watermark, Compress or Merge', async () => {
  const { jpeg, corners } = await photographedPage('red');
  const whole = await applyWatermark(await addScannedDocument([jpeg]), DEFAULT_MARK);
  expect(await lastPixelsOfJpegs(whole)).toEqual(['black']);
  const draft = await startEditing(whole);
  await cropPage(draft.id, draft.pages[0].id, corners);
  const [cropped] = await savePages(draft.id, 'Cropped');

  const compressed = [await keepCopy(await compressDocument(cropped, { level: 'strong' }))].flat();
  const merging = await startEditing(await addImportedDocument(await samplePdf([{ text: 'Cover' }])));
  await addDocument(merging.id, cropped);
  for (const document of [cropped, ...compressed, ...(await savePages(merging.id, 'Merged'))]) {
    expect(await lastPixelsOfJpegs(document)).toEqual(['white']);
  }
});
