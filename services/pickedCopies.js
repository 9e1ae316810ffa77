import { isDiskFull, throwIfCancelled } from '../lib/errors';
import { copyFile, removeFile, uriOf } from './files';
import { newId } from './ids';

// The picker's own folder, which is cleared at launch.
const FOLDER = 'cache/DocumentPicker';

async function copyOf({ uri, name }, path) {
  const copy = { uri: await uriOf(path), name };
  try {
    await copyFile(uri, path);
    return copy;
  } catch (error) {
    if (isDiskFull(error)) throw error;
    return { ...copy, isUnread: true };
  }
}

const isFromProvider = (uri) => uri.startsWith('content:');

/** Swaps each URI that names the user's own file for a copy: jobs remove what they are given. */
export async function asCopies(picked, { isUsersOwn = isFromProvider, signal, onProgress } = {}) {
  const files = [];
  const paths = [];
  try {
    for (const { uri, name } of picked) {
      if (!isUsersOwn(uri)) {
        files.push({ uri, name });
        continue;
      }
      onProgress?.(files.length, picked.length);
      const path = `${FOLDER}/${newId()}`;
      paths.push(path);
      files.push(await copyOf({ uri, name }, path));
      throwIfCancelled(signal);
    }
    return files;
  } catch (error) {
    await Promise.allSettled(paths.map(removeFile));
    throw error;
  }
}
