import fs from 'node:fs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { DEFAULT_MARK } from '../../config/watermark';
import { deleteDocument, renameDocument } from '../../jobs/documents/organizeDocument';
import { packDocuments } from '../../jobs/documents/packDocuments';
import { createFolder } from '../../jobs/folders';
import { applyWatermark } from '../../jobs/watermark/applyWatermark';
import { Cancelled } from '../../lib/errors';
import { documents } from '../../stores/library';
import { goTo, openApp, see, tap, type } from '../support/app';
import { diskPath } from '../support/device';
import { addImportedDocument } from '../support/importedDocument';
import { bytesAt } from '../support/libraryFiles';
import { readPdf } from '../support/readPdf';
import { restart } from '../support/restart';
import { encrypted, samplePdf } from '../support/samplePdfs';
import { scratchFiles, takeShared, unzip } from '../support/sharedFiles';

const add = async (title, { text = title, ...fields } = {}) =>
  addImportedDocument(await samplePdf([{ text }]), { title, ...fields });
const tick = (title) => tap(new RegExp(title), 'checkbox');
const titles = () => documents.all().map(({ title }) => title);
const textsOf = (bytes, options) =>
  readPdf(bytes, options).pages.map(({ lines }) => lines.map(({ text }) => text).join(' '));

async function selectAll() {
  await tap('Select');
  await tap('Select all');
}

async function saveMerged(options) {
  await tap('Save');
  await see('Share / Export');
  return textsOf(bytesAt(documents.all().at(-1).fileUri), options);
}

beforeEach(restart);

describe('Share', () => {
  test('four taps send a folder’s 17 Documents of one title as 17 files @android', async () => {
    const { id: folderId } = await createFolder('März');
    const texts = Array.from({ length: 17 }, (_, index) => `Number ${index}`);
    for (const text of texts) await add('領収書', { text, folderId });
    await add('Elsewhere');
    await openApp();
    await tap('März, 17', 'radio');
    await selectAll();
    await tap('Share');
    const { name, mimeType, files } = await takeShared();
    expect(`${name} ${mimeType}`).toMatch(/^März [\d-]+ \(17 PDFs\)\.zip application\/zip$/);
    expect(Object.keys(files).slice(0, 2)).toEqual(['領収書.pdf', '領収書 (2).pdf']);
    expect(Object.values(files).flatMap((bytes) => textsOf(bytes))).toEqual(texts);
    await see(/^17 selected · \d+ kB$/);

    await tap('Deselect all');
    await tap('All, 18', 'radio');
    await tick('Elsewhere');
    await tap('Share');
    expect((await takeShared()).name).toBe('Elsewhere.pdf');
  });

  test('a ZIP has each file as earlier work leaves it, and goes when one of its Documents does', async () => {
    const [lease, plan, other] = [await add('Lease'), await add('Plan'), await add('Other')];
    const [, path] = await Promise.all([applyWatermark(plan, DEFAULT_MARK), packDocuments([plan, lease])]);
    expect(textsOf(unzip(bytesAt(path))['Plan.pdf'])).toEqual(['Plan CONFIDENTIAL']);
    await deleteDocument(other);
    expect(scratchFiles()).toHaveLength(1);
    await deleteDocument(lease);
    expect(scratchFiles()).toEqual([]);
  });

  test('Cancel or a missing file, which is named, leaves no ZIP', async () => {
    const chosen = [await add('Lease'), await add('Plan')];
    const controller = new AbortController();
    const onProgress = (done) => done === 2 && controller.abort();
    await expect(packDocuments(chosen, { signal: controller.signal, onProgress })).rejects.toThrow(Cancelled);
    fs.rmSync(diskPath(chosen[1].fileUri));
    await expect(packDocuments(chosen)).rejects.toThrow('Plan: The file is no longer on this device.');
    expect(scratchFiles()).toEqual([]);
  });
});

describe('Merge', () => {
  test('goes in the order picked, keeps marks and a password, and leaves the sources', async () => {
    await add('Annex');
    await applyWatermark(await add('Lease'), DEFAULT_MARK);
    await addImportedDocument(encrypted(await samplePdf([{ text: 'Pay' }]), 'sheaf'), { title: 'Pay' });
    const sources = documents.all().map(({ fileUri }) => bytesAt(fileUri));
    await openApp();
    await tap('Select');
    await tick('Lease');
    expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
    await tick('Pay');
    await tick('Annex');
    await tap('Merge');
    await type('Password', 'sheaf');
    await tap('Open');
    expect(await saveMerged({ password: 'sheaf' })).toEqual(['Lease CONFIDENTIAL', 'Pay', 'Annex']);
    expect(documents.all().at(-1)).toMatchObject({ title: 'Lease (merged)', protection: 'password' });
    expect(
      documents
        .all()
        .slice(0, -1)
        .map(({ fileUri }) => bytesAt(fileUri)),
    ).toEqual(sources);
  });

  test('goes oldest first after Select all, into the folder that they share', async () => {
    const { id: folderId } = await createFolder('Rent');
    const first = await add('March', { folderId });
    for (const title of ['April', 'May']) await add(title, { folderId });
    await renameDocument(first, 'Spring');
    await openApp();
    await selectAll();
    await tap('Merge');
    expect(await saveMerged()).toEqual(['March', 'April', 'May']);
    expect(documents.all().at(-1).folderId).toBe(folderId);
  });
});

test('Move takes Documents from several places to any, no folder included', async () => {
  await add('Loose');
  await add('Filed', { folderId: (await createFolder('Rent')).id });
  await openApp();
  await selectAll();
  await tap('Move');
  await tap(/No folder/, 'radio');
  await see('Moved 2 documents');
  expect(documents.all().map(({ folderId }) => folderId)).toEqual([null, null]);
  await see('Select');
});

test('Delete asks once, and spares what is selected but out of view', async () => {
  for (const title of ['Lease', 'Taxi one', 'Taxi two']) await add(title);
  const files = documents.all().map(({ fileUri }) => diskPath(fileUri));
  await openApp();
  await selectAll();
  await type(/^Search/, 'taxi');
  await see('Leaves out 1 not in view');
  await tap('Delete');
  await tap('Cancel');
  expect(titles()).toHaveLength(3);
  await tap('Delete');
  await see('Delete 2 documents?');
  await see(/^“Taxi one” and “Taxi two” will be removed/);
  await tap('Delete');
  await see('Deleted 2 documents');
  expect(titles()).toEqual(['Lease']);
  expect(files.map(fs.existsSync)).toEqual([true, false, false]);
});

test('Select all in one search keeps what was selected in another', async () => {
  for (const title of ['Lease', 'Taxi', 'Train']) await add(title);
  await openApp();
  await type(/^Search/, 'taxi');
  await selectAll();
  await type(/^Search/, 'train');
  await tap('Select all');
  await see('Leaves out 1 not in view');
  await type(/^Search/, '');
  await see(/^2 selected/);
});

test('Back leaves selection, but not from another tab @android-only', async () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const pressBack = () => act(async () => [...handlers].reverse().some((handler) => handler()));
  await add('Lease');
  await openApp();
  await selectAll();
  await goTo('/settings');
  await pressBack();
  await tap('Move');
  await pressBack();
  await see(/^1 selected/);
  await pressBack();
  await waitFor(() => expect(screen.queryByRole('checkbox')).toBeNull());
  expect(screen.getByRole('button', { name: 'Scan' })).toBeEnabled();
});
