// Also as @android: its files and records fail in other ways.
import { addCodeToPdf } from '../../../jobs/codes/exportCode';
import { deleteDocument, moveDocument, renameDocument } from '../../../jobs/documents/organizeDocument';
import { createFolder, deleteFolder } from '../../../jobs/folders';
import { importFiles } from '../../../jobs/importing/importFiles';
import { launch } from '../../../jobs/launch';
import { startDraft } from '../../../jobs/scan/addToDraft';
import { addDocument, startEditing } from '../../../jobs/scan/draftFromDocument';
import { deletePage } from '../../../jobs/scan/editDraft';
import { savePages } from '../../../jobs/scan/savePages';
import { applyWatermark } from '../../../jobs/watermark/applyWatermark';
import { DEFAULT_MARK } from '../../../config/watermark';
import { drafts } from '../../../stores/drafts';
import { injectFault, powerOn } from '../../support/device';
import { sweepFaults } from '../../support/faultSweep';
import { addImportedDocument } from '../../support/importedDocument';
import { putFile } from '../../support/libraryFiles';
import { pageJpeg } from '../../support/pageImages';
import { restart } from '../../support/restart';
import { samplePdf, sign } from '../../support/samplePdfs';
import { addScannedDocument } from '../../support/scannedDocument';

const smallPage = (color) => pageJpeg({ color, width: 140, height: 198, grain: 10 });
const twoPages = () => Promise.all(['red', 'green'].map(smallPage));
const addScan = async () => addScannedDocument(await twoPages(), { title: 'Lease' });
const addPdf = async () => addImportedDocument(await samplePdf([{ text: 'Terms' }]));
const picked = (name, bytes) => ({ name, uri: putFile('cache', `DocumentPicker/${name}`, bytes) });

async function importAll(files) {
  const { refusals } = await importFiles(files);
  if (refusals.length > 0) throw new Error(refusals[0].cause);
}

beforeEach(() => restart());

describe('a failure, a full disk or a kill at any operation leaves the old state or the new', () => {
  test('taking scanned pages', async () => {
    const pages = await twoPages();
    await sweepFaults({
      begin: () => pages.map((bytes, index) => picked(`${index}.jpg`, bytes)),
      job: (files) => startDraft(files),
    });
  });

  test('saving a scan', async () => {
    await startDraft((await twoPages()).map((bytes, index) => picked(`${index}.jpg`, bytes)));
    await sweepFaults({ job: () => savePages(drafts.all()[0].id, 'Lease') });
  });

  test('saving the edited pages of a marked scan', async () => {
    const { id, pages } = await startEditing(await applyWatermark(await addScan(), DEFAULT_MARK));
    await deletePage(id, pages[0].id);
    await sweepFaults({ job: () => savePages(id, 'Lease') });
  });

  test('opening a PDF’s pages and adding a scan to them', async () => {
    const [pdf, scan] = [await addPdf(), await addScan()];
    await sweepFaults({ job: async () => addDocument((await startEditing(pdf)).id, scan) });
  });

  test.each([
    ['saving a merge', (id) => savePages(id, 'Merged')],
    ['deleting a Document that is being edited', (id) => deleteDocument({ id: drafts.get(id).documentId })],
  ])('%s', async (_, finish) => {
    const { id } = await addDocument((await startEditing(await addPdf())).id, await addScan());
    await sweepFaults({ job: () => finish(id) });
  });

  test('importing an image', async () => {
    const bytes = await smallPage('blue');
    await sweepFaults({ begin: () => [picked('Receipt.jpg', bytes)], job: importAll });
  });

  test('importing a PDF', async () => {
    const bytes = await samplePdf([{ text: 'Terms' }]);
    await sweepFaults({ begin: () => [picked('Terms.pdf', bytes)], job: importAll });
  });

  test.each([
    ['a scan', addScan],
    ['an imported PDF', addPdf],
    ['a signed PDF, on a copy', async () => addImportedDocument(await samplePdf([{ text: 'Deed' }], sign))],
  ])('watermarking %s', async (_, add) => {
    const document = await add();
    await sweepFaults({ job: () => applyWatermark(document, DEFAULT_MARK) });
  });

  test.each([
    ['renaming a Document', (document) => renameDocument(document, 'Deed')],
    ['moving a Document', (document) => moveDocument(document, null)],
    ['deleting a Document', deleteDocument],
    ['deleting a folder', ({ folderId }) => deleteFolder({ id: folderId })],
  ])('%s', async (_, change) => {
    const document = await moveDocument(await addScan(), (await createFolder('Clients')).id);
    await sweepFaults({ job: () => change(document) });
  });

  test('adding a QR code to a PDF', async () => {
    await sweepFaults({
      job: () => addCodeToPdf('https://example.com'),
      // The history entry follows the Document, and is the only thing that can be missing.
      check: ({ documents: listed }, { before, after, succeeded }) =>
        expect(succeeded ? [after.documents] : [before.documents, after.documents]).toContainEqual(listed),
    });
  });
});

test('a fault in the launch that finishes a killed delete revives nothing', async () => {
  const document = await addScan();
  await sweepFaults({
    async begin() {
      injectFault('kill', 2);
      await deleteDocument(document);
      powerOn();
    },
    job: launch,
    check: (state) => expect(state.documents).toEqual([]),
  });
});
