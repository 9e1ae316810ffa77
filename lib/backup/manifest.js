import { strings } from '../../locales';
import { UserError } from '../errors';
import { fileOf } from '../locations';

export const MANIFEST_NAME = 'sheaf-backup.json';

const APP = 'Sheaf';
const BACKUP_VERSION = 1;

/** `cause` is cutOff, damaged, foreign or newer. */
export const refusal = (cause) => new UserError(strings.backup.refused[cause]);

/** Each item is `{ kind, text, files }`: a store's name, a record as stored, and its files' entries by path. */
export const writeManifest = (items) => JSON.stringify({ app: APP, version: BACKUP_VERSION, items });

export function readManifest(text) {
  let manifest;
  try {
    manifest = JSON.parse(text);
  } catch {
    throw refusal('damaged');
  }
  if (manifest?.app !== APP) throw refusal('foreign');
  if (manifest.version > BACKUP_VERSION) throw refusal('newer');
  if (!Array.isArray(manifest.items)) throw refusal('damaged');
  return manifest.items;
}

const locationsIn = (value, key = '') =>
  value && typeof value === 'object' && !/uri$/i.test(key)
    ? Object.entries(value).flatMap(([name, inner]) => locationsIn(inner, name))
    : [/uri$/i.test(key) && value].filter(Boolean);

/** The files that a record names, in any field called uri or ending in Uri. */
export const filesOf = (record) => [
  ...new Set(locationsIn(record).map((location) => fileOf(String(location)))),
];

const PLAIN_NAME = /^\w[\w.-]*$/;

/** Whether all of a record's files lie in its own folder under `top`. */
export function staysInItsFolder(record, top) {
  const own = `${top}/${record.id}/`;
  const isInside = (path) => top && path.startsWith(own) && PLAIN_NAME.test(path.slice(own.length));
  return typeof record.id === 'string' && PLAIN_NAME.test(record.id) && filesOf(record).every(isInside);
}
