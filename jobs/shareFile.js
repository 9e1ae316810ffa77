import { fileNameFor } from '../lib/fileNames';
import { extensionOf } from '../lib/locations';
import { copyFile } from '../services/files';
import { openShareSheet } from '../services/sharing';
import { discardScratch, newScratchFolder } from './scratch';
import { throwIfMissing } from './throwIfMissing';

const MIME_TYPES = { pdf: 'application/pdf', png: 'image/png', zip: 'application/zip' };

/** Shares a copy named after `title`. The copy outlives the sheet, since the receiver may read it later. */
export async function shareFile(path, { title, ownerId }) {
  await throwIfMissing(path);
  const extension = extensionOf(path);
  const folder = newScratchFolder(ownerId);
  const copy = `${folder}/${fileNameFor(title, extension)}`;
  try {
    await copyFile(path, copy);
    await openShareSheet(copy, MIME_TYPES[extension]);
  } catch (error) {
    await discardScratch(folder);
    throw error;
  }
}
