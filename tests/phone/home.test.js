import { screen } from '@testing-library/react-native';
import { openApp, restartApp, see, tap, type } from '../support/app';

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
