import { leavePage } from 'react-native-document-scanner-plugin';
import { startDraft } from '../../jobs/scan/addToDraft';
import { savePages } from '../../jobs/scan/savePages';
import { Cancelled } from '../../lib/errors';
import { drafts } from '../../stores/drafts';
import { documents } from '../../stores/library';
import { diskPath, filesOnDisk, injectFault } from '../support/device';
import { coloredPages, pageJpeg } from '../support/pageImages';
import { cornerMarks } from '../support/pdfPages';
import { readPdf } from '../support/readPdf';
import { restart } from '../support/restart';

const asScanned = (images) => images.map((bytes, at) => ({ uri: leavePage(bytes, at) }));

beforeEach(restart);

test('a kill just after the Document is stored does not offer the scan again', async () => {
  const { id } = await startDraft(asScanned(await coloredPages('red')));
  const stop = documents.useStore.subscribe(() => injectFault('kill'));
  await savePages(id, 'Once');
  stop();
  expect(filesOnDisk().filter((path) => path.startsWith('drafts/'))).toHaveLength(1);

  await restart();
  expect(drafts.all()).toEqual([]);
  expect(documents.all()).toMatchObject([{ title: 'Once' }]);
  expect(filesOnDisk().filter((path) => !path.startsWith('documents/'))).toEqual([]);
});

test('pages that the scanner left before a kill become a draft, in order @android', async () => {
  const [red, green] = await coloredPages('red', 'green');
  asScanned([...Array(10).fill(red), green]);
  await restart();
  const [document] = await savePages(drafts.all()[0].id, '');
  expect(cornerMarks(diskPath(document.fileUri)).indexOf('green top left')).toBe(10);
});

test('a kill before the scanner’s files are removed does not make a second draft @android', async () => {
  const stop = drafts.useStore.subscribe(() => injectFault('kill'));
  const draft = await startDraft(asScanned(await coloredPages('red', 'green')));
  stop();
  await restart();
  expect(drafts.all()).toEqual([draft]);
  expect(filesOnDisk()).toEqual(draft.pages.map((page) => page.imageUri).sort());
});

test('102 pages become two Documents, also when Save is cancelled between them', async () => {
  const [red, blue] = await Promise.all(
    ['red', 'blue'].map((color) => pageJpeg({ color, width: 42, height: 59 })),
  );
  const { id } = await startDraft(asScanned([...Array(100).fill(red), blue, red]));
  const controller = new AbortController();
  const stop = documents.useStore.subscribe(() => controller.abort());
  await expect(savePages(id, 'Ledger', { signal: controller.signal })).rejects.toThrow(Cancelled);
  stop();
  await savePages(id, 'Ledger');

  const [first, second] = documents.all();
  expect([first.title, second.title]).toEqual(['Ledger (1 of 2)', 'Ledger (2 of 2)']);
  expect(readPdf(diskPath(first.fileUri)).pageCount).toBe(100);
  expect(cornerMarks(diskPath(second.fileUri))).toEqual(['blue top left', 'red top left']);
  expect(drafts.all()).toEqual([]);
});
