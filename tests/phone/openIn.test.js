// @android
import fs from 'node:fs';
import { act, screen } from '@testing-library/react-native';
import { providerNames } from 'expo-file-system';
import { sharedWithApp } from 'expo-sharing';
import { Platform } from 'react-native';
import { scans } from 'react-native-document-scanner-plugin';
import { drafts } from '../../stores/drafts';
import { documents } from '../../stores/library';
import { useRecorder } from '../../stores/recordings';
import { openApp, restartApp, see, tap } from '../support/app';
import { diskPath, filesOnDisk } from '../support/device';
import { bytesAt, putFile } from '../support/libraryFiles';
import { sendLink } from '../support/links';
import { speak } from '../support/microphone';
import { coloredPages } from '../support/pageImages';
import { cornerMarks } from '../support/pdfPages';
import { setAndroidVersion } from '../support/recordings';
import { samplePdf } from '../support/samplePdfs';

let attachments = 0;

/** A mail app's own file, whose URI does not hold its name. */
function providedFile(name, bytes) {
  const uri = putFile('outside', String(++attachments), bytes).replace('file:', 'content:');
  providerNames.set(uri, name);
  return uri;
}

const linkTo = (name, bytes) =>
  Platform.OS === 'ios' ? putFile('document', `Inbox/${name}`, bytes) : providedFile(name, bytes);
const sendersFile = (uri) => diskPath(uri.replace('content:', 'file:'));
const terms = async () => Buffer.from(await samplePdf([{ text: 'Terms' }]));

beforeEach(() => {
  if (Platform.OS === 'android') setAndroidVersion(34);
});

test('a PDF that launches the app is imported under its name, once, and can be opened', async () => {
  const bytes = await terms();
  sendLink(linkTo('Müller 100% #2.pdf', bytes));
  await openApp('Imported 1 document');
  await tap('Open');
  await screen.findByRole('heading', { name: 'Müller 100% #2' });

  await restartApp();
  const [{ fileUri }, ...others] = documents.all();
  expect([bytesAt(fileUri).equals(bytes), others, filesOnDisk()]).toEqual([true, [], [fileUri]]);
});

test('a scan under review stays open, and a file outside the app is left as it was', async () => {
  scans.push(await coloredPages('red'));
  await openApp();
  await tap('Scan');
  await screen.findByRole('button', { name: 'Page 1 of 1' });
  const [before, bytes] = [drafts.all(), await terms()];
  const link = putFile('outside', 'Terms.pdf', bytes);
  await act(async () => sendLink(link));
  await see('Imported 1 document');

  expect([drafts.all(), fs.readFileSync(sendersFile(link))]).toEqual([before, bytes]);
  await tap('Save');
  await screen.findByRole('button', { name: 'Share / Export' });
});

test('a recording goes on', async () => {
  await openApp();
  await tap('Record');
  await screen.findByRole('button', { name: 'Pause', disabled: false });
  speak(['lease']);
  const link = linkTo('Terms.pdf', await terms());
  await act(async () => sendLink(link));
  await see('Imported 1 document');
  expect(useRecorder.getState().phase).toBe('recording');
  await tap('Stop');
  await screen.findByRole('button', { name: 'Transcribe' });
});

test('pictures from the share sheet become one Document, and one that cannot be read is named @android-only', async () => {
  const [red, green] = await coloredPages('red', 'green');
  const uris = [providedFile('a.jpg', red), providedFile('gone.jpg', red), providedFile('b.jpg', green)];
  fs.rmSync(sendersFile(uris[1]));
  await openApp();
  sharedWithApp.push(...uris);
  await act(async () => sendLink('sheaf://expo-sharing'));
  await see(/^gone.jpg: /);

  expect(cornerMarks(bytesAt(documents.all()[0].fileUri))).toEqual(['red top left', 'green top left']);
  expect([fs.readFileSync(sendersFile(uris[0])), sharedWithApp]).toEqual([red, []]);
});

test('a PDF that is shared before the app can listen is imported, once @android-only', async () => {
  sharedWithApp.push(providedFile('Terms.pdf', await terms()));
  await openApp('Imported 1 document');
  await restartApp();
  expect(documents.all()).toMatchObject([{ title: 'Terms' }]);
});
