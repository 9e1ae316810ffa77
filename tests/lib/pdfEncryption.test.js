import { PDFDocument, PDFName, PDFString } from 'pdf-lib';
import { passwordOf, setPassword } from '../../lib/pdf/encryption';
import { loadPdf } from '../../lib/pdf/loadPdf';
import { valueAt } from '../../lib/pdf/objects';
import { PasswordError } from '../../lib/pdf/PasswordError';
import { savePdf, savedSize } from '../../lib/pdf/savePdf';
import { readPdf } from '../support/readPdf';
import { addAnnotation, encrypted, samplePdf } from '../support/samplePdfs';

const TITLE = 'Lease :) \\ of (June';

const lease = () =>
  samplePdf([{ text: 'Rent is due' }], async (pdf) => {
    const { context } = pdf;
    context.trailerInfo.Info = context.register(
      context.obj({ Title: PDFString.of(TITLE.replace(/[\\()]/g, '\\$&')) }),
    );
    pdf.catalog.set(PDFName.of('Note'), PDFString.of('a secret in the catalog'));
    addAnnotation(pdf.getPage(0), {
      Subtype: 'Text',
      Rect: [9, 9, 30, 30],
      Contents: PDFString.of('Agreed'),
    });
    await pdf.attach(new Uint8Array(9), 'deposit.txt');
  });

const WHOLE = {
  title: TITLE,
  attachments: ['deposit.txt'],
  pages: [{ text: 'Rent is due', annotations: [{ contents: 'Agreed' }] }],
  repaired: false,
  warnings: [],
};

describe.each(['rc4-40', 'rc4-128', 'aes-128', 'aes-256', 'aes-128,objstms,compress'])('%s', (method) => {
  test('a file that opens freely is saved whole and decrypted, whatever password is given', async () => {
    const pdf = await loadPdf(encrypted(await lease(), '', method), { password: 'another' });
    expect(readPdf(await savePdf(pdf))).toMatchObject({ ...WHOLE, encrypted: false });
  });

  test('a file that needs a password is saved whole, and needs the same one', async () => {
    const pdf = await loadPdf(encrypted(await lease(), 'sheaf', method), { password: 'sheaf' });
    expect(readPdf(await savePdf(pdf), { password: 'sheaf' })).toMatchObject({
      ...WHOLE,
      needsPassword: true,
    });
  });
});

test.each([
  [undefined, 'needs its password'],
  ['wrong', 'does not open'],
])('the password %s is refused with the cause', async (password, message) => {
  const loading = loadPdf(encrypted(await lease(), 'sheaf'), { password });
  await expect(loading).rejects.toThrow(PasswordError);
  await expect(loading).rejects.toThrow(message);
});

test("an AES-256 file keeps its owner's password too", async () => {
  const pdf = await loadPdf(encrypted(await lease(), 'sheaf', 'aes-256'), { password: 'sheaf' });
  expect(readPdf(await savePdf(pdf), { password: 'owner' })).toMatchObject({ ...WHOLE, needsPassword: true });
});

test('a password can be put on any document, and leaves no string readable however often it is saved', async () => {
  const password = 'hasło';
  const pdf = await PDFDocument.load(await lease(), { updateMetadata: false });
  setPassword(pdf, password);
  await savePdf(pdf);
  const bytes = await savePdf(pdf);
  expect(readPdf(bytes, { password })).toMatchObject({ ...WHOLE, needsPassword: true });
  expect(Buffer.from(bytes).includes('/AESV3')).toBe(true);
  expect(Buffer.from(bytes).includes('secret')).toBe(false);
  expect(await savedSize(pdf)).toBe(bytes.length);

  const again = await loadPdf(bytes, { password });
  expect(passwordOf(again)).toBe(password);
  expect(again.getTitle()).toBe(TITLE);
  expect(valueAt(again.catalog, 'Note').decodeText()).toBe('a secret in the catalog');
});
