import sharp from 'sharp';
import { DEFAULT_MARK } from '../../config/watermark';
import { packPictures } from '../../jobs/documents/packPictures';
import { applyWatermark } from '../../jobs/watermark/applyWatermark';
import { Cancelled } from '../../lib/errors';
import { goTo, openApp, see, tap, type } from '../support/app';
import { device } from '../support/device';
import { fontlessPdf } from '../support/fontlessPdf';
import { addImportedDocument } from '../support/importedDocument';
import { bytesAt } from '../support/libraryFiles';
import { markInk, offCentre } from '../support/markInk';
import { coloredPages, colorName, pageJpeg } from '../support/pageImages';
import { makeRecording } from '../support/recordings';
import { restart } from '../support/restart';
import { encrypted, samplePdf } from '../support/samplePdfs';
import { addScannedDocument } from '../support/scannedDocument';
import { scratchFiles, takeShared } from '../support/sharedFiles';

const WHOLE = { font: 'Times-Roman', text: 'Sum' };
const NOT_WHOLE = { font: 'Times-Roman', text: 'Sum \u0379' };

async function decode(jpeg) {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const colorAt = (x, y) => colorName(data.subarray((y * info.width + x) * 3));
  return { ...info, pixels: data, colorAt };
}

async function sharePictures() {
  await tap('More');
  await tap(/Share as pictures/);
}

async function openAndShare({ id }) {
  await openApp();
  await goTo(`/document/${id}`);
  await sharePictures();
}

beforeEach(restart);

test('a scan’s pages come in order, turned and marked, with the pixels that they have @android', async () => {
  const [red, green] = await Promise.all(
    ['red', 'green'].map((color) => pageJpeg({ color, width: 420, height: 594 })),
  );
  const scan = await addScannedDocument([red, { image: green, rotation: 90 }], { title: 'Lease 3/4' });
  await openAndShare(await applyWatermark(scan, DEFAULT_MARK));
  const { name, mimeType, files } = await takeShared();
  expect([name, mimeType]).toEqual(['Lease 3-4.zip', 'application/zip']);
  expect(Object.keys(files)).toEqual(['Lease 3-4 - page 1.jpg', 'Lease 3-4 - page 2.jpg']);
  const [first, second] = await Promise.all(Object.values(files).map(decode));
  expect([first.width, first.height, first.colorAt(9, 9)]).toEqual([420, 594, 'red']);
  expect([second.width, second.height, second.colorAt(585, 9)]).toEqual([594, 420, 'green']);
  const unmarked = await decode(await sharp(green).rotate(90).png().toBuffer());
  expect(offCentre(markInk(unmarked, second))).toBeLessThan(0.1);
});

test('a protected PDF’s one page is a JPEG, only after the warning and the password', async () => {
  await openAndShare(await addImportedDocument(encrypted(await samplePdf([{ text: 'Salary' }]), 'sheaf')));
  await see('Pictures have no password');
  await tap('Cancel');
  await sharePictures();
  await tap('Continue');
  await type('Password', 'sheaf');
  expect([...device.shared, ...scratchFiles()]).toEqual([]);
  await tap('Open');
  const { name, mimeType, bytes } = await takeShared();
  expect([name, mimeType]).toEqual(['Contract.jpg', 'image/jpeg']);
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 800, height: 1000 });
  expect(scratchFiles()).toHaveLength(1);
});

test('pages that cannot be drawn whole are refused by number, and the rest go only if wanted', async () => {
  await openAndShare(await addImportedDocument(await fontlessPdf([WHOLE, NOT_WHOLE, NOT_WHOLE, WHOLE])));
  await see(/^Pages 2–3 can’t be drawn in full/);
  await tap('Cancel');
  await sharePictures();
  expect(device.shared).toEqual([]);
  await tap('Share 2 pages');
  expect(Object.keys((await takeShared()).files)).toEqual(['Contract - page 1.jpg', 'Contract - page 4.jpg']);
  expect(scratchFiles()).toHaveLength(1);
});

test('a refusal or Cancel leaves no picture behind', async () => {
  const broken = await addImportedDocument(await fontlessPdf([NOT_WHOLE]));
  await expect(packPictures(broken, {})).rejects.toThrow('Page 1 can’t be drawn in full.');
  const scan = await addScannedDocument(await coloredPages('red', 'green'));
  const controller = new AbortController();
  const onProgress = (done) => done === 1 && controller.abort();
  await expect(packPictures(scan, { signal: controller.signal, onProgress })).rejects.toThrow(Cancelled);
  expect(scratchFiles()).toEqual([]);
});

test('a Recording’s sound is shared under its title @android', async () => {
  const { id, title, audioUri } = await makeRecording(['rent']);
  await openApp();
  await goTo(`/recording/${id}`);
  await tap('Share sound');
  const { name, mimeType, bytes } = await takeShared();
  expect(['.wav audio/wav', '.m4a audio/mp4']).toContain(
    `${name.replace(title.replace(':', '-'), '')} ${mimeType}`,
  );
  expect(bytes.equals(bytesAt(audioUri))).toBe(true);
});
