// A location is a path in the document folder, a path under cache/, or a URI from outside the app.

const CACHE = 'cache';

export const SCRATCH_FOLDER = `${CACHE}/scratch`;

export const isUri = (location) => /^[a-z][a-z\d+.-]*:/i.test(location);

/** Which of the app's two folders a path is in, and the names that lead from there. */
export function splitPath(path) {
  const names = path.split('/');
  return names[0] === CACHE ? { inCache: true, names: names.slice(1) } : { inCache: false, names };
}

export const parentOf = (path) => path.slice(0, Math.max(0, path.lastIndexOf('/')));

export const nameOf = (location) => location.slice(location.lastIndexOf('/') + 1);

export const extensionOf = (location) => location.slice(location.lastIndexOf('.') + 1);

/** Where files made from a stored file or folder are cached, so that they can go with it. */
export const derivedFolderOf = (path) => (splitPath(path).inCache ? `${path}.derived` : `${CACHE}/${path}`);

export const scratchFolderOf = (ownerId) => `${SCRATCH_FOLDER}/${ownerId}`;
