import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deleteDocument } from '../../jobs/documents/organizeDocument';
import { defaultTitle } from '../../lib/titles';
import { removeFile, writeFile } from '../../services/files';
import { documents } from '../../stores/library';
import { holdReading } from '../../stores/reading';
import { recordings } from '../../stores/recordings';
import { settings } from '../../stores/settings';
import { clipboard } from '../fakes/expo-clipboard';
import { goTo, layOut, openApp, restartApp, see, tap, type } from '../support/app';
import { filesOnDisk } from '../support/device';
import { addImportedDocument } from '../support/importedDocument';
import { bytesAt } from '../support/libraryFiles';
import { printPage, printSlip } from '../support/printedPages';
import { readAllText } from '../support/readAllText';
import { storedTranscriptOf } from '../support/recordings';
import { restart } from '../support/restart';
import { samplePdf } from '../support/samplePdfs';
import { addScannedDocument } from '../support/scannedDocument';
import { installLibrary } from '../support/storedLibrary';

const FILLER = '\nand so on and so on\nand so on and so on';

const addPdf = async (title, ...texts) =>
  addImportedDocument(await samplePdf(texts.map((text) => ({ text: text + FILLER }))), { title });

const listed = () => screen.queryAllByText(/^(Café notes|Receipt|Lease)$/).map(({ props }) => props.children);

async function expectFound(query, titles) {
  await type('Search', query);
  await waitFor(() => expect(listed()).toEqual(titles));
}

const cachedFiles = () => filesOnDisk('cache').map((path) => `cache/${path}`);

test('titles come first, then words by their start, whatever their case and accents', async () => {
  await restart();
  await addPdf('Café notes', 'Nothing here');
  await addPdf('Receipt', 'Paid 12.50 at CAFÉ Müller');
  const lease = await addPdf('Lease', 'Terms', 'No cafeteria, no pets');
  await readAllText();
  await openApp();

  await expectFound('cafe', ['Café notes', 'Lease', 'Receipt']);
  await see('Page 2: No cafeteria, no pets');
  await expectFound('uller', []);
  await expectFound('12.50 (mull', ['Receipt']);
  await expectFound('lease pets', ['Lease']);

  await deleteDocument(lease);
  const holdsWord = (path) => bytesAt(path).includes('cafeteria');
  await waitFor(() => expect([...filesOnDisk(), ...cachedFiles()].filter(holdsWord)).toEqual([]));

  const [first, ...others] = cachedFiles().filter((path) => path.startsWith('cache/search/'));
  await Promise.all([writeFile(first, '{"cut sho'), ...others.map(removeFile)]);
  await restartApp();
  await expectFound('and so', ['Receipt', 'Café notes']);
});

test('a result opens at its page with the word marked, where text can be copied and the heading taken', async () => {
  await restart();
  const cover = [
    { text: 'Tenancy Agreement', size: 18 },
    { text: 'between the parties named below', y: 52 },
  ];
  const images = [printPage(cover, { width: 230, height: 70 }), printSlip('Return all keys on Friday')];
  const { id } = await addScannedDocument(
    images.map(({ image }) => image),
    { title: defaultTitle() },
  );
  await readAllText();
  await openApp();
  await type('Search', 'frid');
  await tap(/Page 2: .* keys on Friday/);

  await see('Page 2 of 2');
  await goTo(`/page?id=${id}&index=1&find=frid`);
  const picture = await screen.findByLabelText('Page 2 of 2');
  await layOut(picture, { width: 230, height: 100 });
  await fireEvent(picture, 'load', { source: { width: 460, height: 120 } });
  const { left, top, width, height } = (await screen.findByLabelText('Found: Friday')).props.style[1];
  const word = images[1].words.at(-1);
  expect(left + width / 2).toBeCloseTo(230 * (word.x + word.width / 2), -0.5);
  expect(top + height / 2).toBeCloseTo(20 + 60 * (word.y + word.height / 2), -0.5);

  await tap('Back');
  for (const [choice, start] of [
    ['Page 2', ''],
    ['Whole document', `${cover[0].text}\n${cover[1].text}\n\n`],
  ]) {
    await tap(/^More/);
    await tap(/Copy text/);
    await tap(new RegExp(`${choice}$`));
    await waitFor(() => expect(clipboard.text).toBe(`${start}Return all keys on Friday`));
  }

  await tap('Name it “Tenancy Agreement”');
  await waitFor(() => expect(screen.queryByText(/Name it/)).toBeNull());
  expect(documents.get(id).title).toBe('Tenancy Agreement');
});

test('a transcript of an earlier release is found by its words, and opens with them marked', async () => {
  installLibrary(1);
  await openApp();
  const word = /\p{L}{4,}/u.exec(storedTranscriptOf(recordings.all()[0]))[0];
  await type('Search', word);
  await tap(/1 recording matches/);
  await see(word);
  await tap(new RegExp(`${recordings.all()[0].title}.*${word}`, 's'));
  await screen.findByLabelText('Transcript');
  await see(word);
});

test('going to the recordings that match leaves selection', async () => {
  installLibrary(1);
  await openApp();
  await tap('Select');
  await type('Search', recordings.all()[0].title);
  await tap(/1 recording matches/);
  await tap('Documents', 'radio');
  expect(screen.queryByText('Select all')).toBeNull();
});

test('a search says how many Documents it cannot look into yet', async () => {
  await openApp();
  await addPdf('Lease', 'No pets');
  await type('Search', 'pets');
  await see('Text recognition is off, so 1 document is searched by title only.');

  const release = holdReading();
  await act(() => settings.update({ readingLanguage: 'eng' }));
  await see('1 document is still being read, and may match later.');
  await act(release);
  await see('No pets');
  expect(screen.queryByText(/still being read/)).toBeNull();
});
