import { nameOf, scratchFolderOf } from '../lib/locations';
import { moveFile, removeFile } from './files';
import { openShareSheet } from './sharing';

// A download reads its file after the job has tidied up, so the last one stays here until the next launch.
const FOLDER = scratchFolderOf('download');

/** The browser asks where a download goes, or has its own place for it. */
export const chooseDestination = async () => async (path, mimeType) => {
  const kept = `${FOLDER}/${nameOf(path)}`;
  await removeFile(FOLDER);
  await moveFile(path, kept);
  await openShareSheet(kept, mimeType);
};
