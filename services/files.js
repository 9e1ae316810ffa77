import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { SCRATCH_FOLDER, fileOf, isPart, isUri, parentOf, splitPart, splitPath } from '../lib/locations';
import { pause } from '../lib/pause';
import { newId } from './ids';

// Android holds whatever is read twice in the Java heap, which is small.
const PIECE_BYTES = 4_000_000;

// The library's own joining leaves brackets unescaped, which the native URL parsers reject.
function toUri(location) {
  if (isUri(location)) return location;
  const { inCache, names } = splitPath(location);
  return (inCache ? Paths.cache : Paths.document).uri + names.map(encodeURIComponent).join('/');
}

const fileAt = (location) => new File(toUri(fileOf(location)));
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

export const readText = async (location) => fileAt(location).text();

/** Gives fewer bytes where the file ends. */
export async function readRange(location, start, length) {
  const part = splitPart(location);
  return withHandle(fileAt(location), FileMode.ReadOnly, (handle) => {
    handle.offset = part.start + start;
    return handle.readBytes(Math.max(0, Math.min(length, (part.length ?? Infinity) - start)));
  });
}

/** Hands `take(bytes, start)` a file piece by piece, and lets the screen respond in between. */
async function readInPieces(location, take) {
  for (let start = 0; ; start += PIECE_BYTES) {
    const piece = await readRange(location, start, PIECE_BYTES);
    await take(piece, start);
    if (piece.length < PIECE_BYTES) return;
    await pause();
  }
}

export async function readBytes(location) {
  const size = await sizeOf(location);
  if (size <= PIECE_BYTES) return isPart(location) ? readRange(location, 0, size) : fileAt(location).bytes();
  const bytes = new Uint8Array(size);
  await readInPieces(location, (piece, start) => bytes.set(piece, start));
  return bytes;
}

/** Null when there is no such file. */
export async function sizeOf(location) {
  const file = fileAt(location);
  return file.exists ? (splitPart(location).length ?? file.size) : null;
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

export async function copyFile(from, toPath) {
  if (isPart(from)) return writeInPieces(toPath, (write) => readInPieces(from, write));
  return fileAt(from).copy(fileToWrite(toPath), { overwrite: true });
}

/** Native libraries open only whole files, so `work` is given a copy of a part for as long as it runs. */
export async function withWholeFile(location, work) {
  if (!isPart(location)) return work(location);
  const copy = `${SCRATCH_FOLDER}/${newId()}`;
  try {
    await copyFile(location, copy);
    return await work(copy);
  } finally {
    await removeFile(copy);
  }
}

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

export const freeBytes = async () => Paths.availableDiskSpace ?? Infinity;
