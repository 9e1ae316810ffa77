import { SCRATCH_FOLDER, scratchFolderOf } from '../lib/locations';
import { removeFile } from '../services/files';
import { newId } from '../services/ids';

/** A folder for temporary files. It goes at the next launch, or sooner when its owner is deleted. */
export const newScratchFolder = (ownerId) =>
  ownerId ? `${scratchFolderOf(ownerId)}/${newId()}` : scratchFolderOf(newId());

/** Failing to tidy up must not fail the job: the next launch does it. */
export const discardScratch = (folder = SCRATCH_FOLDER) => removeFile(folder).catch(() => {});

export async function withScratchFolder(work) {
  const folder = newScratchFolder();
  try {
    return await work(folder);
  } finally {
    await discardScratch(folder);
  }
}
