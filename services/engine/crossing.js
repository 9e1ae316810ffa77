// Only text crosses to a web view. The file system makes and reads base64 natively, far quicker than Hermes.
import { File } from 'expo-file-system';
import { scratchFolderOf } from '../../lib/locations';
import { readBytes, removeFile, uriOf, withWholeFile, writeBase64, writeFile } from '../files';
import { newId } from '../ids';

export const CROSSES_AS_TEXT = true;

const readBase64 = (location) =>
  withWholeFile(location, async (whole) => new File(await uriOf(whole)).base64());

async function throughFile(content, write, read) {
  const path = scratchFolderOf(newId());
  try {
    await write(path, content);
    return await read(path);
  } finally {
    // The next launch clears what is left.
    await removeFile(path).catch(() => {});
  }
}

export const toEngine = (source) =>
  typeof source === 'string' ? readBase64(source) : throughFile(source, writeFile, readBase64);

export const fromEngine = (text) => throughFile(text, writeBase64, readBytes);
