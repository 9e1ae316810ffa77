import { createFolder, deleteFolder, renameFolder } from '../../../jobs/folders';
import { launch } from '../../../jobs/launch';
import { commit } from '../../../stores/commit';
import { folders } from '../../../stores/library';
import { device, injectFault, powerOn } from '../../support/device';
import { sweepFaults } from '../../support/faultSweep';
import { restart } from '../../support/restart';

let bills, leases;
const names = () => folders.all().map(({ name }) => name);
const renameBoth = () =>
  commit(
    folders.changeFields(bills.id, { name: 'Paid' }),
    folders.changeFields(leases.id, { name: 'Signed' }),
  );

beforeEach(async () => {
  await restart();
  [bills, leases] = [await createFolder('Bills'), await createFolder('Leases')];
});

test('two records change together or not at all', () => sweepFaults({ job: renameBoth }));

test('a step that a full disk left in the journal holds at the next launch', async () => {
  injectFault('full', 1);
  await renameBoth();
  powerOn();
  injectFault('full');
  await launch();
  expect(names()).toEqual(['Paid', 'Signed']);
});

test('a step left in the journal does not undo later changes', async () => {
  injectFault('failure', 1);
  await renameBoth();
  await renameFolder(bills, 'Overdue');
  await deleteFolder(leases);
  await restart();
  expect([names(), device.records.size]).toEqual([['Overdue'], 1]);
});

test('a damaged journal does not keep the library shut', async () => {
  device.savedRecords.set('journal', '[["folder:');
  await restart();
  await renameBoth();
  expect([names(), device.records.size]).toEqual([['Paid', 'Signed'], 2]);
});
