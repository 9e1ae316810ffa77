import { screen, waitFor } from '@testing-library/react-native';
import { compressDocument, discardResult } from '../../jobs/compression/compressDocument';
import { replaceOriginal } from '../../jobs/compression/keepResult';
import { createFolder } from '../../jobs/folders';
import { documents } from '../../stores/library';
import { premium } from '../../stores/premium';
import { settings } from '../../stores/settings';
import { goTo, openApp, see, tap, type } from '../support/app';
import { device, diskPath, filesOnDisk, injectFault } from '../support/device';
import { addImportedDocument } from '../support/importedDocument';
import { pageJpeg } from '../support/pageImages';
import { cornerMarks } from '../support/pdfPages';
import { readPdf } from '../support/readPdf';
import { photo, samplePdf, sign } from '../support/samplePdfs';
import { addScannedDocument } from '../support/scannedDocument';

const smallScan = async () => addScannedDocument([await pageJpeg({ grain: 12 })]);
const actionsUsed = () => premium.get().usage.count;
const scratchFiles = () => filesOnDisk('cache').filter((file) => file.startsWith('scratch/'));

async function openSheet({ id }) {
  await goTo(`/document/${id}`);
  await tap('Compress');
  await screen.findByRole('radio', { name: /Strong/, busy: false });
}

async function compare(page) {
  await screen.findByLabelText(`Page ${page}, after`);
  await tap('Before', 'radio');
  await screen.findByLabelText(`Page ${page}, before`);
}

beforeEach(openApp);

test('acceptance 4: a 5 MB scan compressed at Medium is kept as a smaller copy', async () => {
  const colors = ['red', 'green', 'blue'];
  const pages = colors.map((color) => pageJpeg({ color, width: 2000, height: 2829, grain: 14 }));
  const { id: folderId } = await createFolder('Leases');
  const original = await addScannedDocument(await Promise.all(pages), { title: 'Lease', folderId });
  expect(original.sizeBytes).toBeGreaterThan(5e6);

  await goTo(`/document/${original.id}`);
  await tap('Compress');
  await tap(/Medium.*About .*B ?\d+% smaller/, 'radio');
  await tap('Compress Medium');
  await see('3 of 3 pages changed');
  await tap('Keep copy');
  await screen.findByRole('heading', { name: 'Lease (compressed, Medium)' });
  await tap(/^Share/);
  await waitFor(() => expect(device.shared).toHaveLength(1));

  const copy = documents.all().find(({ id }) => id !== original.id);
  expect(copy).toMatchObject({
    compressedFrom: original.id,
    folderId,
    sizeBytes: device.shared[0].bytes.length,
  });
  expect(copy.sizeBytes).toBeLessThan(original.sizeBytes / 2);
  expect(cornerMarks(device.shared[0].bytes)).toEqual(colors.map((color) => `${color} top left`));
  expect(documents.get(original.id)).toEqual(original);
  expect(actionsUsed()).toBe(1);
});

test('the sheet starts on the default level, and Discard leaves nothing and costs nothing', async () => {
  await settings.update({ compressionLevel: 'strong' });
  const original = await smallScan();
  await openSheet(original);
  expect(screen.queryByRole('switch', { name: /Keep text/ })).toBeNull();
  await tap('Compress Strong');
  await compare(1);
  await tap('Discard');
  await waitFor(() => expect(scratchFiles()).toEqual([]));
  expect(documents.all()).toEqual([original]);
  expect(actionsUsed()).toBe(0);
});

test('“Already optimized” keeps the original and points to a stronger level', async () => {
  const original = await replaceOriginal(await compressDocument(await smallScan(), { level: 'medium' }));
  await openSheet(original);
  expect(screen.getByRole('radio', { name: /Medium/ })).toHaveTextContent(/Already optimized/);
  await tap('Compress Medium');
  await see('Medium would save less than 5%, so your original is unchanged.');
  expect(documents.all()).toEqual([original]);
  expect(actionsUsed()).toBe(1);
  await tap(/^Try Strong, about/);
  await see('1 of 1 page changed');
});

test('an import keeps its text, and Replace asks first, naming what goes', async () => {
  const original = await addImportedDocument(await samplePdf([{ text: 'Terms' }, { image: await photo() }]));
  await openSheet(original);
  await tap(/Black and white/, 'switch');
  await tap('Compress Medium');
  await see('1 of 2 pages changed');
  await compare(2);
  await tap('Replace original');
  await see('You will lose fine detail and colour for good.');
  await tap('Cancel');
  expect(documents.all()).toEqual([original]);

  await tap('Replace original');
  await tap('Replace');
  await see('Original replaced');
  const { pages } = readPdf(diskPath(documents.get(original.id).fileUri));
  expect(pages).toMatchObject([
    { text: expect.stringContaining('Terms') },
    { images: [{ bitsPerComponent: 1 }] },
  ]);
  expect(actionsUsed()).toBe(1);
});

test('the warning shows once text would be lost, and the comparison skips unchanged pages', async () => {
  const pages = [{ image: await photo(), text: 'Paid' }, { text: 'Terms' }, { image: await photo('blue') }];
  await openSheet(await addImportedDocument(await samplePdf(pages)));
  expect(screen.queryByText(/no longer be selectable/)).toBeNull();
  await tap(/Keep text selectable/, 'switch');
  await see('Text will no longer be selectable');
  await tap('Compress Medium');
  await see('Text on the changed pages is no longer selectable.');
  await tap('Next page');
  await compare(3);
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

test('a typed limit that is too small says how small it can go, and leads to black and white or parts', async () => {
  const pages = ['red', 'blue'].map((color) => pageJpeg({ color, grain: 12 }));
  const original = await addScannedDocument(await Promise.all(pages), { title: 'Lease' });
  const strong = await compressDocument(original, { level: 'strong' });
  await discardResult(strong);
  const kilobytes = Math.round((strong.compressed.sizeBytes * 0.6) / 1000);
  await openSheet(original);
  await tap('Fit under', 'radio');
  await see(/already fits under 500 kB/);
  await tap('Other size', 'radio');
  await type('Largest size', '1,500');
  await tap('Use size');
  await see(/could mean 1.5 or 1500/);
  await type('Largest size', `${kilobytes}kb`);
  await tap('Use size');
  await tap(`Fit under ${kilobytes} kB`);
  await see(/\d+ kB is the smallest it can go/);
  expect(screen.getByRole('button', { name: 'Try black and white' })).toBeEnabled();

  await tap('Split into parts that fit');
  await see(/Page 1: \d+ kB\sPage 2: \d+ kB/);
  await tap('Save parts');
  await see('Lease (2 of 2)');
  expect(actionsUsed()).toBe(1);
  await waitFor(() => expect(scratchFiles()).toEqual([]));
});

test('a signed PDF says that its signature goes, and can only be copied', async () => {
  await openSheet(await addImportedDocument(await samplePdf([{ image: await photo() }], sign)));
  await see(/signature won’t carry over/);
  await tap('Compress Medium');
  await compare(1);
  expect(screen.getByRole('button', { name: 'Keep copy' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Replace original' })).toBeNull();
});

test('a full disk is named, and the sheet is ready for another try', async () => {
  await openSheet(await smallScan());
  injectFault('full');
  await tap('Compress Medium');
  await see(/not enough free space/);
  expect(await screen.findByRole('button', { name: 'Compress Medium' })).toBeEnabled();
  expect(scratchFiles()).toEqual([]);
});
