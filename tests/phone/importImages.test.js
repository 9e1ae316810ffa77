import fs from 'node:fs';
import { filePicks } from 'expo-document-picker';
import { photoPicks } from 'expo-image-picker';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { documents, folders } from '../../stores/library';
import { openApp, see, tap, type } from '../support/app';
import { awkwardImages, GPS_MARK } from '../support/awkwardImages';
import { diskPath, filesOnDisk } from '../support/device';
import { drawPage, pageDng, pageHeic, pageJpeg, pngClaiming } from '../support/pageImages';
import { cornerMarks } from '../support/pdfPages';
import { samplePdf } from '../support/samplePdfs';
import { zeroed } from '../support/zeroed';

const pickerCopies = () => filesOnDisk('cache').filter((path) => path.includes('Picker/'));

test('photos of every ordinary kind become one upright PDF with no location in it', async () => {
  const photos = [
    { name: 'IMG_1.HEIC', bytes: await pageHeic({ color: 'blue' }) },
    ...(await awkwardImages()),
    { name: 'IMG_2.DNG', bytes: await pageDng() },
  ];
  expect(photos[1].bytes.includes(GPS_MARK)).toBe(true);
  photoPicks.push(photos);
  await openApp();
  await tap('Import');
  await tap(/Photos/);
  await see('Imported 1 document');

  const [{ fileUri, source }] = documents.all();
  expect(source).toBe('import');
  expect(cornerMarks(diskPath(fileUri))).toEqual(['blue top left', ...Array(16).fill('red top left')]);
  for (const path of filesOnDisk()) expect(fs.readFileSync(diskPath(path)).includes(GPS_MARK)).toBe(false);
  expect(pickerCopies()).toEqual([]);
});

test('a mixed pick imports what it can into the folder on show, and names each bad file', async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const jpeg = await pageJpeg({ color: 'green' });
  const scrambled = await pngClaiming(500, 500);
  filePicks.push([
    { name: 'empty.jpg', bytes: '' },
    { name: 'Terms.pdf', bytes: await pdf.save() },
    { name: 'cut.jpg', bytes: jpeg.subarray(0, 9000) },
    { name: 'scrambled.png', bytes: scrambled },
    { name: 'good.jpg', bytes: jpeg },
    { name: 'notes.png', bytes: 'Buy milk' },
    { name: 'mural.png', bytes: await pngClaiming(10_001, 10_000) },
  ]);
  await openApp();
  await tap('Folders');
  await tap('New folder');
  await type('Folder name', 'Work');
  await tap('Create');
  await tap('Back');
  await tap('Work', 'radio');
  await tap('Add');
  await tap(/Import/);
  await tap(/Files/);

  await see('5 files were left out');
  await see(/empty.jpg: The file is empty/);
  await see(/cut.jpg: The file is incomplete/);
  await see(/scrambled.png: This device could not read the image/);
  await see(/notes.png: It is not a PDF, JPG, PNG, HEIC, WebP, AVIF or DNG file/);
  await see(/mural.png: The image is larger than 100 megapixels/);
  const folderId = folders.all()[0].id;
  expect(documents.all()).toMatchObject([
    { folderId, pageCount: 1, pages: [{ index: 0 }] },
    { folderId, title: 'Terms', pages: [{ pdfPage: 0, count: 1 }] },
  ]);
  expect(cornerMarks(diskPath(documents.all()[0].fileUri))).toEqual(['green top left']);
  expect(pickerCopies()).toEqual([]);
});

test('one dialog names what was left out as damaged or unreadable, and what came in damaged', async () => {
  const jpeg = await pageJpeg();
  const webp = await (await drawPage()).webp().toBuffer();
  const frames = [jpeg, await pageJpeg({ color: 'blue' })];
  filePicks.push([
    { name: 'Receipt.jpg', bytes: zeroed(jpeg) },
    {
      name: 'Lease.pdf',
      bytes: zeroed(await samplePdf([{ text: 'Lease' }, { image: new Uint8Array(jpeg) }])),
    },
    { name: 'Odd.webp', bytes: zeroed(webp, 20, 6) },
    {
      name: 'Sticker.webp',
      bytes: await sharp(frames, { join: { animated: true } })
        .webp()
        .toBuffer(),
    },
  ]);
  await openApp();
  await tap('Import');
  await tap(/Files/);
  await see('3 files were left out, and 1 PDF is damaged');
  await see(/Receipt.jpg: The image is damaged/);
  await see(/Odd.webp: This browser or device could not open the WebP image/);
  await see(/Sticker.webp: It is an animation/);
  await see(/Lease.pdf: Page 2 is damaged. The PDF was imported as it is/);
  expect(documents.all()).toMatchObject([{ title: 'Lease', pageCount: 2 }]);
});

test('the image picker’s iOS source asks for a live photo only when one is wanted', () => {
  const source = fs.readFileSync('node_modules/expo-image-picker/ios/MediaHandler.swift', 'utf8');
  expect(source).toMatch(/contains\(\.livePhotos\) && itemProvider\.canLoadObject/);
});
