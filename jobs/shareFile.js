import { UserError } from '../lib/errors';
import { fileNameFor } from '../lib/fileNames';
import { extensionOf } from '../lib/locations';
import { strings } from '../locales';
import { copyFile, sizeOf } from '../services/files';
import { openShareSheet } from '../services/sharing';
import { discardScratch, newScratchFolder } from './scratch';

const MIME_TYPES = { pdf: 'application/pdf', png: 'image/png' };

/** Shares a copy named after `title`. The copy outlives the sheet, since the receiver may read it later. */
export async function shareFile(path, { title, ownerId }) {
  if ((await sizeOf(path)) === null) throw new UserError(strings.common.errors.fileMissing);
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
