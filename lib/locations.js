// A location is a path in the document folder, a path under cache/, or a URI from outside the app.
// A path that ends in #start+length is a part: those bytes of the file, read as if they were a file.

const CACHE = 'cache';

export const SCRATCH_FOLDER = `${CACHE}/scratch`;

export const isUri = (location) => /^[a-z][a-z\d+.-]*:/i.test(location);

/** Which of the app's two folders a path is in, and the names that lead from there. */
export function splitPath(path) {
  const names = path.split('/');
  // Names of cached files are made from records' fields, and a record may come from a backup.
  if (names.includes('..')) throw new Error(`${path} leads out of its folder`);
  return names[0] === CACHE ? { inCache: true, names: names.slice(1) } : { inCache: false, names };
}

/** The `file` that holds a location, and for a part its `start` and `length` there. */
export function splitPart(location) {
  const [, file, start, length] = (!isUri(location) && /^(.*)#(\d+)\+(\d+)$/.exec(location)) || [];
  return file ? { file, start: Number(start), length: Number(length) } : { file: location, start: 0 };
}

export const fileOf = (location) => splitPart(location).file;

export const isPart = (location) => fileOf(location) !== location;

export function partOf(location, start, length) {
  const whole = splitPart(location);
  return `${whole.file}#${whole.start + start}+${length}`;
}

/** The same bytes in a copy of the file. */
export const inCopy = (location, copy) => copy + location.slice(fileOf(location).length);

export const parentOf = (path) => path.slice(0, Math.max(0, path.lastIndexOf('/')));

export const nameOf = (location) => location.slice(location.lastIndexOf('/') + 1);

export const extensionOf = (location) => location.slice(location.lastIndexOf('.') + 1);

/** Where files made from a stored file or folder are cached, so that they can go with it. */
export function derivedFolderOf(path) {
  const { file, start, length } = splitPart(path);
  const folder = splitPath(file).inCache ? `${file}.derived` : `${CACHE}/${file}`;
  return isPart(path) ? `${folder}/${start}-${length}` : folder;
}

export const scratchFolderOf = (ownerId) => `${SCRATCH_FOLDER}/${ownerId}`;
