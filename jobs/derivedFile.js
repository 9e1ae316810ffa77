import { derivedFolderOf } from '../lib/locations';
import { moveFile, sizeOf } from '../services/files';
import { withScratchFolder } from './scratch';
import { throwIfMissing } from './throwIfMissing';

const underWay = new Map();

async function make(sourcePath, name, path, produce) {
  if (await sizeOf(path)) return path;
  // Moved into place only when whole, and only if the source was not deleted meanwhile.
  await withScratchFolder(async (folder) => {
    await produce(`${folder}/${name}`);
    await throwIfMissing(sourcePath);
    await moveFile(`${folder}/${name}`, path);
  });
  return path;
}

/** The path of a cached file that `produce` writes once from a stored file, and that is deleted with it. */
export function derivedFile(sourcePath, name, produce) {
  const path = `${derivedFolderOf(sourcePath)}/${name}`;
  if (!underWay.has(path)) {
    underWay.set(
      path,
      make(sourcePath, name, path, produce).finally(() => underWay.delete(path)),
    );
  }
  return underWay.get(path);
}
