import fs from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { derivedFolderOf } from '../../lib/locations';
import { documents } from '../../stores/library';
import { openApp, restartApp, see, tap, type } from '../support/app';
import { device, diskPath, filesOnDisk, injectFault } from '../support/device';
import { coloredPages } from '../support/pageImages';
import { restart } from '../support/restart';
import { addScannedDocument } from '../support/scannedDocument';

const listedTitles = () => screen.queryAllByText(/^(Lease|Café|Deed)/).map((text) => text.props.children);

async function openLease() {
  await restart();
  const lease = await addScannedDocument(await coloredPages('red', 'green'), { title: 'Lease' });
  await addScannedDocument(await coloredPages('blue'), { title: 'Café receipt' });
  await openApp();
  await tap(/^Lease/);
  await see('Page 1 of 2');
  return lease;
}

async function rename(title) {
  await tap('Rename');
  await type('Title', title);
  await tap('Save');
}

test('acceptance 12: a deleted Document leaves Home, and its files and shared copies go', async () => {
  const { id, fileUri } = await openLease();
  await tap('Share / Export');
  await waitFor(() => expect(device.shared).toHaveLength(1));
  await screen.findByLabelText('Page 1 of 2');
  await tap('Delete');
  await tap('Cancel');
  expect(fs.existsSync(diskPath(fileUri))).toBe(true);
  await tap('Delete');
  await see('Delete “Lease”?');
  await tap('Delete');
  await screen.findByRole('heading', { name: 'Library' });
  expect(listedTitles()).toEqual(['Café receipt']);
  expect([...filesOnDisk(), ...filesOnDisk('cache')].filter((file) => file.includes(id))).toEqual([]);
  await restartApp();
  expect(listedTitles()).toEqual(['Café receipt']);
});

test('a rename writes one record, moves the Document to the top, and names the shared file', async () => {
  const { id, fileUri } = await openLease();
  await rename('x'.repeat(81));
  await see('A title can have up to 80 characters.');
  await type('Title', ' Deed [2/3]: 100% żółć #1 ');
  device.operations = [];
  await tap('Save');
  await see('Deed [2/3]: 100% żółć #1');
  expect(device.operations.filter((name) => /^(set|remove) /.test(name))).toEqual([`set document:${id}`]);
  await tap('Share / Export');
  await waitFor(() => expect(device.shared).toHaveLength(1));
  expect(device.shared[0]).toMatchObject({
    name: 'Deed [2-3]- 100% żółć #1.pdf',
    mimeType: 'application/pdf',
  });
  expect(device.shared[0].bytes.equals(fs.readFileSync(diskPath(fileUri)))).toBe(true);
  await tap('Back');
  expect(listedTitles()).toEqual(['Deed [2/3]: 100% żółć #1', 'Café receipt']);
  await type('Search', 'CAFE');
  await waitFor(() => expect(listedTitles()).toEqual(['Café receipt']));
});

test('a rename on a full disk says so and keeps what was typed', async () => {
  const { id } = await openLease();
  injectFault('full');
  await rename('Deed');
  await see(/not enough free space/);
  expect(screen.getByDisplayValue('Deed')).toBeOnTheScreen();
  expect(documents.get(id).title).toBe('Lease');
});

test('a folder filters Home, and deleting it keeps its Documents', async () => {
  await openLease();
  await tap('Move to folder');
  await tap(/New folder/);
  await type('Folder name', 'Clients');
  await tap('Create');
  await see('Clients');
  await tap('Back');
  await tap('Clients, 1', 'radio');
  expect(listedTitles()).toEqual(['Lease']);
  await tap('Folders');
  await tap('Delete Clients');
  await tap('Delete');
  await see('No folders yet');
  await tap('Back');
  expect(listedTitles()).toEqual(['Lease', 'Café receipt']);
  await tap(/^Lease/);
  await see('No folder');
});

test('a tap on a page opens it large, and the others can be reached from there', async () => {
  const { pages } = await openLease();
  await tap('Enlarge page 1');
  await screen.findByRole('heading', { name: 'Lease' });
  await tap('Next page');
  const { source } = (await screen.findByLabelText('Page 2 of 2')).props;
  expect(source.uri).toContain(derivedFolderOf(pages[1].imageUri));
});
