import { screen } from '@testing-library/react-native';
import { moveDocument, renameDocument } from '../../jobs/documents/organizeDocument';
import { createFolder, renameFolder } from '../../jobs/folders';
import { documents, folders } from '../../stores/library';
import { openApp, restartApp, see, tap, type } from '../support/app';
import { coloredPages } from '../support/pageImages';
import { restart } from '../support/restart';
import { addScannedDocument } from '../support/scannedDocument';

const addDocument = async (title) => addScannedDocument(await coloredPages('red'), { title });

test('acceptance 1: a fresh install shows the empty library', async () => {
  await openApp();
  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  for (const name of ['Scan', 'Import', 'Record']) expect(screen.getByRole('button', { name })).toBeEnabled();
});

test('a folder is kept over a restart, and its name cannot be taken twice', async () => {
  await openApp();
  await tap('Folders');
  await tap('New folder');
  await type('Folder name', ' Leases ');
  await tap('Create');
  await tap('New folder');
  await type('Folder name', 'LEASES');
  await tap('Create');
  await see('There is already a folder called “Leases”.');
  await tap('Cancel');
  await restartApp();
  await tap('Leases', 'radio');
  await see('This folder is empty');
});

test('a name that looks like another folder’s, or like one of the app’s own, is refused', async () => {
  await restart();
  expect((await createFolder('Tax   returns')).name).toBe('Tax returns');
  for (const name of ['tax  returns', 'Tax\u2003returns', 'Tax re\u200dturns'])
    await expect(createFolder(name)).rejects.toThrow('already a folder called “Tax returns”');
  for (const name of ['All', ' all ', 'Ａｌｌ', 'NO  FOLDER'])
    await expect(createFolder(name)).rejects.toThrow('Choose another name');
});

test('stored folders with such names still open, and can be renamed', async () => {
  await restart();
  const createdAt = new Date().toISOString();
  for (const [id, name] of ['No folder', 'A B', 'A  B'].entries())
    await folders.add({ id: `${id}`, name, createdAt });
  await restart();
  await renameFolder({ id: '1' }, 'A B');
  await renameFolder({ id: '2' }, 'C');
  expect(folders.all().map(({ name }) => name)).toEqual(['No folder', 'A B', 'C']);
  await openApp();
  await tap('No folder', 'radio');
  await see('This folder is empty');
});

test('a rename or a move that changes nothing keeps the date', async () => {
  await restart();
  const lease = await documents.update((await addDocument('Lease')).id, {
    updatedAt: '2020-01-01T00:00:00.000Z',
  });
  await renameDocument(lease, ' Lease ');
  await moveDocument(lease, null);
  expect(documents.all()).toEqual([lease]);
});

test('a search in a folder counts the matches outside it', async () => {
  await restart();
  await moveDocument(await addDocument('Lease, flat'), (await createFolder('Flat')).id);
  await addDocument('Lease, garage');
  await addDocument('Garage receipt');
  await openApp();
  await tap(/^Flat/, 'radio');
  await type('Search', 'garage');
  await see('2 matches outside this folder');
  await type('Search', 'lease');
  await see('1 match outside this folder');
  await see('Lease, flat');
  await tap(/^Search all folders/);
  await see('Lease, garage');
});
