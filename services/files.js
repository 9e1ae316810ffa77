import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { isUri, parentOf, splitPath } from '../lib/locations';

// The library's own joining leaves brackets unescaped, which the native URL parsers reject.
function toUri(location) {
  if (isUri(location)) return location;
  const { inCache, names } = splitPath(location);
  return (inCache ? Paths.cache : Paths.document).uri + names.map(encodeURIComponent).join('/');
}

const fileAt = (location) => new File(toUri(location));
const folderAt = (location) => new Directory(toUri(location));

function fileToWrite(path) {
  folderAt(parentOf(path)).create({ intermediates: true, idempotent: true });
  return fileAt(path);
}

async function withHandle(file, mode, work) {
  const handle = file.open(mode);
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
}

/** A URI that image views and native libraries can open. */
export const uriOf = async (location) => toUri(location);

export const readBytes = async (location) => fileAt(location).bytes();

export const readText = async (location) => fileAt(location).text();

/** Gives fewer bytes where the file ends. */
export const readRange = async (location, start, length) =>
  withHandle(fileAt(location), FileMode.ReadOnly, (handle) => {
    handle.offset = start;
    return handle.readBytes(length);
  });

/** Null when there is no such file. */
export async function sizeOf(location) {
  const file = fileAt(location);
  return file.exists ? file.size : null;
}

export async function writeFile(path, content) {
  const file = fileToWrite(path);
  file.write(content);
  // When the disk fills, Android stops short without an error.
  if (file.size < content.length) throw new Error(`ENOSPC: ${path} was cut short`);
}

/** Decodes natively, which without a JIT is far quicker. */
export const writeBase64 = async (path, text) => fileToWrite(path).write(text, { encoding: 'base64' });

/** Gives `produce` a function that appends bytes, so that a long file is never in memory whole. */
export async function writeInPieces(path, produce) {
  const file = fileToWrite(path);
  // Unlike create(), this reports a full disk on iOS.
  file.write('');
  return withHandle(file, FileMode.Append, (handle) => produce(async (bytes) => handle.writeBytes(bytes)));
}

// Through a handle, since write()'s own append crashes on iOS when the disk is full.
export const appendFile = async (path, bytes) =>
  withHandle(fileAt(path), FileMode.Append, (handle) => handle.writeBytes(bytes));

export const overwriteRange = async (path, start, bytes) =>
  withHandle(fileAt(path), FileMode.ReadWrite, (handle) => {
    handle.offset = start;
    handle.writeBytes(bytes);
  });

export const copyFile = async (from, toPath) => fileAt(from).copy(fileToWrite(toPath), { overwrite: true });

export const moveFile = async (from, toPath) => fileAt(from).move(fileToWrite(toPath), { overwrite: true });

/** Removes a file or a whole folder, if it is there. */
export async function removeFile(location) {
  [fileAt(location), folderAt(location)].find((entry) => entry.exists)?.delete();
}

/** The names in a folder; none when it is missing. */
export async function listFolder(path) {
  const folder = folderAt(path);
  return folder.exists ? folder.list().map((entry) => entry.name) : [];
}
