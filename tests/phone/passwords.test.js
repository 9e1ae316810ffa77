import { screen, waitFor } from '@testing-library/react-native';
import { filePicks } from 'expo-document-picker';
import { unlockDocument } from '../../jobs/pdfs/unlock';
import { addDocument, startEditing } from '../../jobs/scan/draftFromDocument';
import { savePages } from '../../jobs/scan/savePages';
import { applyWatermark } from '../../jobs/watermark/applyWatermark';
import { DEFAULT_MARK } from '../../config/watermark';
import { documents } from '../../stores/library';
import { rememberPassword } from '../../stores/passwords';
import { goTo, openApp, restartApp, see, tap, type } from '../support/app';
import { device, filesOnDisk } from '../support/device';
import { addImportedDocument } from '../support/importedDocument';
import { bytesAt } from '../support/libraryFiles';
import { coloredPages } from '../support/pageImages';
import { readPdf } from '../support/readPdf';
import { restart } from '../support/restart';
import { encrypted, photo, samplePdf, sign } from '../support/samplePdfs';
import { addScannedDocument } from '../support/scannedDocument';

const PASSWORD = ' sésame 7';
const JPEG_START = Buffer.from('ffd8ffe000104a464946', 'hex');

const locked = async (pages, password = PASSWORD, change) =>
  encrypted(await samplePdf(pages, change), password);
const allFiles = () => [...filesOnDisk(), ...filesOnDisk('cache').map((name) => `cache/${name}`)];

function expectLocked({ fileUri }, texts) {
  expect(() => readPdf(bytesAt(fileUri))).toThrow('needs a password');
  const { pages } = readPdf(bytesAt(fileUri), { password: PASSWORD });
  expect(pages.map(({ lines }) => lines.map(({ text }) => text).join(' '))).toEqual(texts);
}

async function enter(password) {
  await type('Password', password);
  await tap('Open');
}

beforeEach(restart);

test('a PDF is shown, compressed and marked after its password, and nothing readable reaches the disk', async () => {
  const { id, sizeBytes } = await addImportedDocument(
    await locked([{ text: 'Salary' }, { image: await photo() }]),
  );
  await openApp();
  await goTo(`/document/${id}`);
  await tap('Enter password');
  await enter('sesame 7');
  await see('That password does not open this PDF.');
  await enter(PASSWORD);
  expect((await screen.findByLabelText('Page 1 of 2')).props.source.uri).toMatch(/^data:image\/jpeg/);

  await tap('Compress');
  await tap('Compress Medium');
  await tap('Replace original');
  await tap('Replace');
  await tap('Watermark');
  await tap('Apply');
  await see('Watermark added');

  expectLocked(documents.get(id), ['Salary CONFIDENTIAL', 'CONFIDENTIAL']);
  expect(documents.get(id).sizeBytes).toBeLessThan(sizeBytes / 2);
  expect(allFiles().filter((file) => bytesAt(file).includes(JPEG_START))).toEqual([]);
  expect([...device.records.values()].join()).not.toContain('sésame');

  await restartApp();
  await goTo(`/document/${id}`);
  await tap('Edit pages');
  await tap('Cancel');
  await see('This PDF needs a password');
});

test('a scan that takes pages from such a file needs the password too, also when resumed after a kill', async () => {
  const scan = await addScannedDocument(await coloredPages('red'));
  await openApp();
  await goTo(`/document/${scan.id}`);
  await tap('Edit pages');
  filePicks.push([{ name: 'Payslip.pdf', bytes: await locked([{ text: 'Salary' }]) }]);
  await tap('Add pages');
  await tap(/Files/);
  await enter(PASSWORD);
  await see(/will need the same password/);

  await restartApp();
  await tap('Resume');
  await enter(PASSWORD);
  await tap('Save');
  await waitFor(() => expect(documents.get(scan.id)).toMatchObject({ protection: 'password', pageCount: 2 }));
  expectLocked(documents.get(scan.id), ['', 'Salary']);
  await screen.findByLabelText('Page 1 of 2');
});

test('a draft asks for the password by its file’s name, and promises one only while it has such pages', async () => {
  const scan = await addScannedDocument(await coloredPages('red'));
  const payslip = await addImportedDocument(await locked([{ text: 'Salary' }]), { title: 'Payslip' });
  rememberPassword(PASSWORD);
  await unlockDocument(payslip);
  await addDocument((await startEditing(scan)).id, payslip);

  await openApp();
  await goTo(`/document/${scan.id}`);
  await tap('Edit pages');
  await see(/^“Payslip” needs its password/);
  await enter(PASSWORD);
  await tap('Delete page 2');
  await screen.findByRole('button', { name: 'Undo' });
  expect(screen.queryByText(/will need the same password/)).toBeNull();
  await tap('Undo');
  await see(/will need the same password/);
});

describe('with the passwords known', () => {
  async function addUnlocked(password, change) {
    const document = await addImportedDocument(await locked([{ text: 'Deed' }], password, change));
    rememberPassword(password);
    await unlockDocument(document);
    return document;
  }

  test('a signed one is marked as a copy', async () => {
    const deed = await addUnlocked(PASSWORD, sign);
    const copy = await applyWatermark(deed, DEFAULT_MARK);
    expectLocked(copy, ['Deed CONFIDENTIAL']);
    expect(documents.all()).toMatchObject([{ fileUri: deed.fileUri }, { protection: 'password' }]);
  });

  test('two with different passwords are not merged', async () => {
    const { id } = await startEditing(await addUnlocked(PASSWORD));
    await addDocument(id, await addUnlocked('other'));
    await expect(savePages(id, 'Both')).rejects.toThrow('different passwords');
  });
});
