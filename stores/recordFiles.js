import { derivedFolderOf, fileOf, scratchFolderOf } from '../lib/locations';
import { listFolder, removeFile } from '../services/files';
import { newId } from '../services/ids';

// Names sort by age, so that a lost record's newest file can be told from its older ones.
export const newPathIn = (folder, extension) => `${folder}/${Date.now()}-${newId().slice(0, 8)}.${extension}`;

export const pathsIn = async (folder) => (await listFolder(folder)).sort().map((name) => `${folder}/${name}`);

const filesNamedIn = (value) =>
  value && typeof value === 'object' ? Object.values(value).flatMap(filesNamedIn) : fileOf(String(value));

async function removeWithDerived(path) {
  await removeFile(derivedFolderOf(path));
  await removeFile(path);
}

/** Deletes each file in a record's folder that no field of the record names; all of it, without a record. */
export async function sweepFolder(folder, id, record) {
  if (!record) {
    await removeFile(scratchFolderOf(id));
    return removeWithDerived(folder);
  }
  const named = new Set(filesNamedIn(record));
  for (const path of await pathsIn(folder)) if (!named.has(path)) await removeWithDerived(path);
}
