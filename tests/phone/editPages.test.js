import { screen, waitFor } from '@testing-library/react-native';
import { filePicks } from 'expo-document-picker';
import { scans } from 'react-native-document-scanner-plugin';
import { DEFAULT_MARK } from '../../config/watermark';
import { createFolder } from '../../jobs/folders';
import { applyWatermark } from '../../jobs/watermark/applyWatermark';
import { drafts } from '../../stores/drafts';
import { documents } from '../../stores/library';
import { goTo, openApp, restartApp, saveAndShare, see, tap, type } from '../support/app';
import { device, filesOnDisk } from '../support/device';
import { addImportedDocument } from '../support/importedDocument';
import { coloredPages } from '../support/pageImages';
import { cornerMarks } from '../support/pdfPages';
import { readPdf } from '../support/readPdf';
import { restart } from '../support/restart';
import { samplePdf, sign } from '../support/samplePdfs';
import { addScannedDocument } from '../support/scannedDocument';

const pdfOf = (texts, change) =>
  samplePdf(
    texts.map((text) => ({ text })),
    change,
  );
const textsIn = (pdf) => readPdf(pdf).pages.map((page) => page.lines.map((line) => line.text).join(' '));
const seePages = (count) => screen.findByRole('button', { name: `Page 1 of ${count}` });

async function edit(document) {
  await openApp();
  await goTo(`/document/${document.id}`);
  await tap('Edit pages');
  await seePages(document.pageCount);
}

beforeEach(restart);

test('a saved scan is turned, retaken and added to across a kill, and stays the same Document @android', async () => {
  const { id: folderId } = await createFolder('Clients');
  const lease = await addScannedDocument(await coloredPages('red', 'green'), { title: 'Lease', folderId });
  await edit(lease);
  await tap('Rotate page 1');
  scans.push(await coloredPages('blue'), await coloredPages('yellow'));
  await tap('Page 1 of 2');
  await tap('Next page');
  await tap('Retake');
  await see('1 page deleted');

  await restartApp();
  await see('Your changes to “Lease” are not saved yet.');
  await tap('Resume');
  await tap('Add pages');
  await tap(/Scanner/);
  await tap('Page 3 of 3');
  await tap('Move earlier');
  await see('Page 2');
  await tap('Close');
  const { bytes } = await saveAndShare();

  expect(cornerMarks(bytes)).toEqual(['red top right', 'yellow top left', 'blue top left']);
  expect(documents.all()).toMatchObject([{ id: lease.id, title: 'Lease', folderId, pageCount: 3 }]);
  expect([drafts.all(), filesOnDisk()]).toEqual([[], [documents.get(lease.id).fileUri]]);
});

test('Documents and a PDF file are merged in the order picked, and each page shows its mark once', async () => {
  const marked = async (title, text) =>
    applyWatermark(await addImportedDocument(await pdfOf([title]), { title }), { ...DEFAULT_MARK, text });
  await marked('Annex', 'DRAFT');
  await marked('Plan', 'COPY');
  await edit(await marked('Offer', 'COPY'));
  await tap('Add pages');
  await tap(/Documents/);
  await tap(/Plan/, 'checkbox');
  await tap(/Annex/, 'checkbox');
  await tap('Add 2 documents');
  await seePages(3);
  filePicks.push([
    { name: 'Terms.pdf', bytes: await pdfOf(['Terms']) },
    { name: 'Cut.pdf', bytes: (await pdfOf(['Cut'])).slice(0, 300) },
  ]);
  await tap('Add pages');
  await tap(/Files/);
  await see(/Cut.pdf: The PDF is damaged/);
  await tap('OK');

  const { bytes } = await saveAndShare();
  expect(textsIn(bytes)).toEqual(['Offer COPY', 'Plan COPY', 'Annex DRAFT COPY', 'Terms COPY']);
  expect(documents.all()).toHaveLength(3);
});

test('a deleted page can be brought back, and Save as new extracts pages into a chosen folder', async () => {
  const { id: folderId } = await createFolder('Bank');
  const contract = await addImportedDocument(await pdfOf(['One', 'Two', 'Three']));
  await edit(contract);
  await tap('Delete page 1');
  await seePages(2);
  await tap('Delete page 2');
  await see('2 pages deleted');
  await tap('Delete page 1');
  await see('This is the only page');
  await tap('OK');
  await tap('Undo');
  await tap('No folder');
  await tap(/Bank/, 'radio');
  const { name, bytes } = await saveAndShare('Save as new');

  expect([name, textsIn(bytes)]).toEqual(['Contract (edited).pdf', ['Two', 'Three']]);
  expect(documents.all()).toMatchObject([contract, { folderId }]);
});

test('a signed PDF is edited only as a copy, after saying so', async () => {
  const deed = await addImportedDocument(await pdfOf(['Deed', 'Plan'], sign));
  await edit(deed);
  await see(/signature won’t carry over/);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await tap('Delete page 2');
  expect(textsIn((await saveAndShare('Save as new')).bytes)).toEqual(['Deed']);
  expect(documents.all()).toMatchObject([deed, { protection: null }]);
});

test('leaving asks only once something has changed, and Discard leaves the Document as it was', async () => {
  const lease = await addScannedDocument(await coloredPages('red'));
  await edit(lease);
  await tap('Back');
  await tap('Edit pages');
  await tap('Rotate page 1');
  await tap('Back');
  await tap(/Discard changes/);
  await waitFor(() => expect(filesOnDisk()).toEqual([lease.fileUri]));
  expect([documents.all(), drafts.all()]).toEqual([[lease], []]);
});

test('in a long PDF only the pages in view exist, the grid jumps, and a page moves by its number', async () => {
  const book = await addImportedDocument(await pdfOf(Array.from({ length: 300 }, (_, at) => `P${at + 1}`)));
  await openApp();
  await goTo(`/document/${book.id}`);
  await tap('All pages');
  await tap('Go to page 5');
  await see('Page 5 of 300');

  await tap('Edit pages');
  await seePages(300);
  expect(screen.getAllByRole('button', { name: /^Rotate page/ }).length).toBeLessThan(13);
  await tap('Page 2 of 300');
  await tap('Move to…');
  await tap(/Move to a page number/);
  await type('New page number, 1 to 300', '301');
  await tap('Move');
  await see('Enter a whole number from 1 to 300.');
  await type('New page number, 1 to 300', ' 299 ');
  await tap('Move');
  await tap('Close');
  expect(textsIn((await saveAndShare()).bytes).slice(-3)).toEqual(['P299', 'P2', 'P300']);
  expect(device.records.get(`document:${book.id}`).length).toBeLessThan(1000);
});
