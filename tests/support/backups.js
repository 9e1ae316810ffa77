import fs from 'node:fs';
import path from 'node:path';
import { folderPicks } from 'expo-file-system';
import { backUp } from '../../jobs/backup/backUp';
import { device } from './device';
import { putFile } from './libraryFiles';

/** Has the next folder picker choose a new folder, and gives a function that reads the one file in it. */
export function chooseBackupFolder() {
  const folder = fs.mkdtempSync(path.join(device.root, 'outside', 'backups-'));
  folderPicks.push(folder);
  return () => {
    const names = fs.readdirSync(folder);
    expect(names).toEqual([expect.stringMatching(/^Sheaf backup [\d -]+\.zip$/)]);
    return fs.readFileSync(path.join(folder, names[0]));
  };
}

/** The bytes of a backup of the library. */
export async function makeBackup() {
  const read = chooseBackupFolder();
  await backUp({});
  return read();
}

export const pickedBackup = (bytes) => ({
  name: 'Backup.zip',
  uri: putFile('cache', 'DocumentPicker/backup.zip', bytes),
});
