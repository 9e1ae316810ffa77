import fs from 'node:fs';
import { screen } from '@testing-library/react-native';
import { DEFAULT_MARK } from '../../config/watermark';
import { compressEach } from '../../jobs/documents/compressEach';
import { applyWatermark } from '../../jobs/watermark/applyWatermark';
import { actionsLeft } from '../../lib/premium/allowance';
import { documents } from '../../stores/library';
import { premium } from '../../stores/premium';
import { openApp, see, tap } from '../support/app';
import { diskPath } from '../support/device';
import { addImportedDocument } from '../support/importedDocument';
import { pageJpeg } from '../support/pageImages';
import { restart } from '../support/restart';
import { encrypted, photo, samplePdf, sign } from '../support/samplePdfs';
import { addScannedDocument } from '../support/scannedDocument';
import { scratchFiles } from '../support/sharedFiles';

jest.mock('../../services/billing', () => require('../standIns/billing'));

const REPLACE = { level: 'strong', replaces: true };

const addScan = async (title, fields) =>
  addScannedDocument([await pageJpeg({ width: 280, height: 396, grain: 10 })], { title, ...fields });
const outcomesOf = (lines) => lines.map(({ outcome }) => outcome);

async function openSheet() {
  await openApp();
  for (const name of ['Select', 'Select all', 'Compress']) await tap(name);
}

async function expectReport(title, lines) {
  await see(title);
  const shown = screen.getAllByRole('listitem');
  expect(shown).toHaveLength(lines.length);
  lines.forEach((line, index) => expect(shown[index]).toHaveTextContent(line));
}

beforeEach(restart);

test('copies are kept by default, each uses a free action, and Premium carries on with the rest', async () => {
  await compressEach([await addScan('Small')], REPLACE);
  for (const title of ['One', 'Two', 'Three']) await addScan(title);
  const originals = documents.all();
  await openSheet();
  await tap('Compress Medium');
  await see(/You have used today’s 3 free/);
  await tap('Close');
  const first = [/SmallAlready optimized/, /OneCopy saved: \d+ kB → \d+ kB/, /TwoCopy saved/];
  await expectReport('Compressed 2 of 4', [...first, /ThreeSkipped: no free actions/]);
  await tap('Do the rest');
  await tap('Subscribe');
  await expectReport('Compressed 3 of 4', [...first, /ThreeCopy saved/]);
  expect(documents.all().slice(0, 4)).toEqual(originals);
  expect(documents.all().slice(4)).toMatchObject(
    originals.slice(1).map(({ id }) => ({ compressedFrom: id })),
  );
  await tap('Done');
  await see('Select');
});

test('Replace asks first, only copies a signed PDF, and passes over one that stays locked', async () => {
  const scan = await addScan('Notes', { filter: 'gray' });
  const signed = await addImportedDocument(await samplePdf([{ image: await photo() }], sign), {
    title: 'Deed',
  });
  const locked = await addImportedDocument(encrypted(await samplePdf([{ text: 'Pay' }]), 'sheaf'));
  await openSheet();
  await see(/^“Deed” can only be copied/);
  await tap(/^Strong/, 'radio');
  await tap('Replace originals', 'radio');
  await tap('Compress Strong');
  await see(/You will lose fine detail and colour/);
  await tap('Cancel');
  expect(documents.all()).toEqual([scan, signed, locked]);
  await tap('Compress Strong');
  await tap('Replace');
  await see('Open protected PDF');
  await tap('Cancel');
  await expectReport('Compressed 2 of 3', [
    /NotesReplaced/,
    /DeedCopy saved.*signature/,
    /needs its password/,
  ]);
  expect(documents.all()).toMatchObject([{ id: scan.id }, signed, locked, { compressedFrom: signed.id }]);
  expect(documents.get(scan.id).sizeBytes).toBeLessThan(0.95 * scan.sizeBytes);
});

test('a failure stops only its own file, and Cancel keeps what is finished', async () => {
  const chosen = [await addScan('Lost'), await addScan('Done'), await addScan('Left')];
  fs.rmSync(diskPath(chosen[0].fileUri));
  const controller = new AbortController();
  const onProgress = (done) => done >= 2 && controller.abort();
  const lines = await compressEach(chosen, REPLACE, { signal: controller.signal, onProgress });
  expect(outcomesOf(lines)).toEqual(['failed', 'replaced', 'cancelled']);
  expect(documents.get(chosen[2].id)).toEqual(chosen[2]);
  expect(actionsLeft(premium.get(), new Date())).toBe(2);
  expect(scratchFiles()).toEqual([]);
});

test('a file that is swapped while it is compressed is compressed again', async () => {
  const scan = await addScan('Lease');
  let reports = 0;
  const onProgress = () => ++reports === 3 && applyWatermark(scan, DEFAULT_MARK);
  const [line] = await compressEach([scan], REPLACE, { onProgress });
  expect(line).toMatchObject({ outcome: 'replaced', kept: { id: scan.id, watermark: 'CONFIDENTIAL' } });
});
