import fs from 'node:fs';
import { restore } from '../../../jobs/backup/restore';
import { renameDocument } from '../../../jobs/documents/organizeDocument';
import { storeScansOnce } from '../../../jobs/documents/storeScansOnce';
import { launch } from '../../../jobs/launch';
import { undoDelete } from '../../../jobs/scan/editDraft';
import { savePages } from '../../../jobs/scan/savePages';
import { removeMarks } from '../../../jobs/watermark/applyWatermark';
import { draftEditing, drafts } from '../../../stores/drafts';
import { documents } from '../../../stores/library';
import { premium } from '../../../stores/premium';
import { settings } from '../../../stores/settings';
import { openApp, see, tap } from '../../support/app';
import { pickedBackup } from '../../support/backups';
import { device, filesOnDisk, injectFault, newDevice } from '../../support/device';
import { FAULTS } from '../../support/faultSweep';
import { bytesAt } from '../../support/libraryFiles';
import { describeLibrary, findStrays } from '../../support/libraryState';
import { readPdf } from '../../support/readPdf';
import { restart } from '../../support/restart';
import { installLibrary } from '../../support/storedLibrary';

const titled = (title) => documents.all().find((document) => document.title === title);
const filesOf = ({ id }) => filesOnDisk().filter((path) => path.includes(id));

// The app made these libraries. They are never regenerated: every release has to open them as they are.
describe.each([1, 2])('a library in format version %d', (version) => {
  test('opens whole, and each Document shares the same bytes', async () => {
    const { contents, records, fileAt } = installLibrary(version);
    await restart();

    expect(describeLibrary()).toEqual(contents);
    expect(findStrays()).toEqual([]);
    for (const document of documents.all()) {
      const { fileUri, createdAt, updatedAt } = records.get(`document:${document.id}`);
      expect(document).toMatchObject({ createdAt, updatedAt });
      expect(bytesAt(document.fileUri).equals(fileAt(fileUri))).toBe(true);
    }
    expect(settings.get()).toMatchObject({
      scanFilter: 'gray',
      compressionLevel: 'strong',
      language: 'de-DE',
    });
    expect(premium.get()).toMatchObject({ entitlement: { active: true, plan: 'yearly' } });
    await openApp();
    await see('Payslip');
  });

  test('keeps the way back from every mark, and its draft can be saved', async () => {
    installLibrary(version);
    await launch();
    const marked = documents.all().filter(({ marks }) => marks.length > 0);
    const unmarked = marked.map(({ baseUri }) => bytesAt(baseUri));
    await restart();
    expect(marked.length).toBeGreaterThan(4);
    for (const [index, document] of marked.entries()) {
      const { fileUri, watermark } = await removeMarks(document, document.marks);
      expect([bytesAt(fileUri).equals(unmarked[index]), watermark]).toEqual([true, null]);
    }
    expect(await savePages(drafts.all()[0].id, 'Resumed')).toMatchObject([
      { title: 'Resumed', pageCount: 1 },
    ]);
  });
});

test('an edit that was left for later in format 2 can be undone and saved', async () => {
  installLibrary(2);
  await restart();
  const { id } = draftEditing(titled('Contract').id);
  await undoDelete(id);
  const [{ fileUri }] = await savePages(id, 'Contract');
  const texts = readPdf(bytesAt(fileUri)).pages.map(({ text }) => text);
  expect(texts).toEqual(['Terms', 'Fees', 'Notice', ...Array(4).fill('DRAFT\nCOPY')]);
});

test('a backup in version 1, made of the library in format 2, restores it byte for byte', async () => {
  const { contents, fileAt } = installLibrary(2);
  newDevice();
  await restart();
  await restore(pickedBackup(fs.readFileSync(`${__dirname}/../../fixtures/backup-v1.zip`)));
  expect(describeLibrary()).toEqual({ ...contents, drafts: [] });
  expect(filesOnDisk().filter((file) => !bytesAt(file).equals(fileAt(file)))).toEqual([]);
  expect([settings.get().scanFilter, premium.get().entitlement.active]).toEqual(['gray', false]);
});

test('a marked scan of format 1 ends up stored once', async () => {
  installLibrary(1);
  await launch();
  expect(filesOf(titled('Lease – Łódź'))).toHaveLength(4);
  await restart();
  expect(filesOf(titled('Lease – Łódź'))).toEqual([titled('Lease – Łódź').fileUri]);
});

test('a fault at any step of the migration loses nothing', async () => {
  async function migrate(kind, at) {
    newDevice();
    const { records } = installLibrary(1);
    for (const [key, { title }] of records) if (title !== 'Inventory') device.savedRecords.delete(key);
    device.records = new Map(device.savedRecords);
    injectFault(kind, at);
    await launch().then(storeScansOnce, () => {});
    const steps = device.operations.length;
    await restart();
    const notes = [...device.records.keys()].filter((key) => !key.startsWith('document:'));
    return { steps, state: [describeLibrary(), filesOf(titled('Inventory')), notes] };
  }

  const { steps, state } = await migrate('failure', Infinity);
  expect(state[0].documents).toMatchObject([{ marks: [{ text: 'DRAFT' }, { text: 'COPY' }] }]);
  for (const kind of FAULTS) {
    for (let at = 0; at < steps; at++)
      expect([kind, at, (await migrate(kind, at)).state]).toEqual([kind, at, state]);
  }
});

test('records from a newer version are left untouched, and the app says that it needs updating', async () => {
  const { records } = installLibrary(1);
  const [key, { id }] = [...records].find(([, { title }]) => title === 'Contract');
  const newer = {
    [key]: JSON.stringify({ version: 99, record: { id } }),
    'settings:current': '{"version":99}',
  };
  for (const entry of Object.entries({ ...newer, [`pending:${key}`]: '1' })) device.records.set(...entry);
  const files = filesOf({ id });
  await openApp('Sheaf needs updating');
  await tap('OK');

  await renameDocument(titled('Offer'), 'Final offer');
  await expect(settings.update({ scanFilter: 'bw' })).rejects.toThrow('newer version');
  await restart();
  expect(Object.fromEntries(device.records)).toMatchObject(newer);
  expect([documents.get(id), filesOf({ id })]).toEqual([undefined, files]);
});
