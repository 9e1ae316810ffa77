import { throwIfCancelled } from '../lib/errors';
import { fileNameFor } from '../lib/fileNames';
import { extensionOf, parentOf } from '../lib/locations';
import { copyFile } from '../services/files';
import { openShareSheet } from '../services/sharing';
import { discardScratch, newScratchFolder } from './scratch';
import { throwIfMissing } from './throwIfMissing';

const MIME_TYPES = {
  pdf: 'application/pdf',
  zip: 'application/zip',
  png: 'image/png',
  jpg: 'image/jpeg',
  m4a: 'audio/mp4',
  aac: 'audio/aac',
  wav: 'audio/wav',
};

export const discardOutgoing = (path) => discardScratch(parentOf(path));

async function discardingOnFailure(path, work) {
  try {
    await work();
  } catch (error) {
    await discardOutgoing(path);
    throw error;
  }
}

/** Has `write(path)` make a file for `shareOutgoing`, named after `title`, and gives its path. */
export async function writeOutgoing({ title, extension, ownerId, signal }, write) {
  const path = `${newScratchFolder(ownerId)}/${fileNameFor(title, extension)}`;
  await discardingOnFailure(path, () => write(path).then(() => throwIfCancelled(signal)));
  return path;
}

export async function outgoingCopy(path, { title, ownerId }) {
  await throwIfMissing(path);
  return writeOutgoing({ title, extension: extensionOf(path), ownerId }, (copy) => copyFile(path, copy));
}

/** The file outlives the sheet, since the receiver may read it later. */
export const shareOutgoing = (path) =>
  discardingOnFailure(path, () => openShareSheet(path, MIME_TYPES[extensionOf(path)]));

export const shareFile = async (path, naming) => shareOutgoing(await outgoingCopy(path, naming));
