import { fromBase64 } from '../lib/base64';
import { isPart, isUri, splitPart, splitPath } from '../lib/locations';

// Files live in the browser's origin-private file system; a URI is a blob: or data: address.

const objectUrls = new Map();

const unlessMissing = (promise, fallback) =>
  promise.catch((error) => {
    if (error.name === 'NotFoundError') return fallback;
    throw error;
  });

async function locate(path, options) {
  const { inCache, names } = splitPath(path);
  const name = names.pop();
  let parent = await navigator.storage.getDirectory();
  for (const folder of [inCache ? 'cache' : 'document', ...names]) {
    parent = await parent.getDirectoryHandle(folder, options);
  }
  return { parent, name };
}

async function handleOf(path, options) {
  const { parent, name } = await locate(path, options);
  return parent.getFileHandle(name, options);
}

// Each fetch copies the whole file, and a header is read in several steps.
let lastFetched = {};

export async function readBlob(location) {
  const { file, start, length } = splitPart(location);
  if (isPart(location)) return (await readBlob(file)).slice(start, start + length);
  if (!isUri(location)) return (await handleOf(location)).getFile();
  if (lastFetched.uri !== location) {
    lastFetched = { uri: location, blob: fetch(location).then((response) => response.blob()) };
  }
  return lastFetched.blob;
}

function forgetUrls(path) {
  for (const [known, url] of objectUrls) {
    if (!`${known}/`.startsWith(`${path}/`)) continue;
    URL.revokeObjectURL(url);
    objectUrls.delete(known);
  }
}

export async function uriOf(location) {
  if (isUri(location)) return location;
  const blob = await readBlob(location);
  if (!objectUrls.has(location)) objectUrls.set(location, URL.createObjectURL(blob));
  return objectUrls.get(location);
}

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

export const readBytes = async (location) => bytesOf(await readBlob(location));

export const readText = async (location) => (await readBlob(location)).text();

export const readRange = async (location, start, length) =>
  bytesOf((await readBlob(location)).slice(start, start + length));

export const sizeOf = async (location) => (await unlessMissing(readBlob(location)))?.size ?? null;

async function withStream(path, options, work) {
  forgetUrls(path);
  const stream = await (await handleOf(path, { create: true })).createWritable(options);
  try {
    const result = await work(stream);
    await stream.close();
    return result;
  } catch (error) {
    await stream.abort();
    throw error;
  }
}

export const writeInPieces = (path, produce) =>
  withStream(path, {}, (stream) => produce((content) => stream.write(content)));

export const overwriteRange = (path, position, data) =>
  withStream(path, { keepExistingData: true }, (stream) => stream.write({ type: 'write', position, data }));

export const appendFile = async (path, data) => overwriteRange(path, await sizeOf(path), data);

export const writeFile = (path, content) => writeInPieces(path, (write) => write(content));

export const writeBase64 = (path, text) => writeFile(path, fromBase64(text));

export const copyFile = async (from, toPath) => writeFile(toPath, await readBlob(from));

export const withWholeFile = async (location, work) => work(location);

export async function moveFile(from, toPath) {
  if (isUri(from)) return copyFile(from, toPath).then(() => removeFile(from));
  const { parent, name } = await locate(toPath, { create: true });
  await (await handleOf(from)).move(parent, name);
  [from, toPath].forEach(forgetUrls);
}

export async function removeFile(location) {
  if (lastFetched.uri === location) lastFetched = {};
  if (isUri(location)) return URL.revokeObjectURL(location);
  forgetUrls(location);
  await unlessMissing(
    locate(location).then(({ parent, name }) => parent.removeEntry(name, { recursive: true })),
  );
}

export function listFolder(path) {
  const names = locate(path)
    .then(({ parent, name }) => parent.getDirectoryHandle(name))
    .then((folder) => Array.fromAsync(folder.keys()));
  return unlessMissing(names, []);
}

export const freeBytes = () => navigator.storage.estimate().then(({ quota, usage }) => quota - usage);
