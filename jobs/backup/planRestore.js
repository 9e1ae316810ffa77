import { filesOf, refusal, staysInItsFolder } from '../../lib/backup/manifest';
import { nameOf } from '../../lib/locations';
import { sizeOf } from '../../services/files';
import { newId } from '../../services/ids';
import { codes } from '../../stores/codes';
import { documents, folders } from '../../stores/library';
import { NEWER } from '../../stores/recordFormat';
import { recordings } from '../../stores/recordings';
import { settings } from '../../stores/settings';
import { folderCalled } from '../folders';

const STORES = { document: documents, recording: recordings, folder: folders, code: codes, settings };

function decode(item) {
  const store = Object.hasOwn(STORES, item?.kind) && STORES[item.kind];
  const record = store && store.decode(item.text);
  if (record === NEWER) throw refusal('newer');
  if (!record || !staysInItsFolder(record, store.folder)) throw refusal('damaged');
  return { store, record, entryNames: filesOf(record).map((path) => item.files?.[path]) };
}

// What the user's own changes alter. Work in the background, such as reading text, alters none of it.
const versionOf = ({ id, restoredFrom = id, title, updatedAt, transcriptUri }) =>
  JSON.stringify([restoredFrom, title, updatedAt, transcriptUri && nameOf(transcriptUri)]);

const hasItsFiles = async (record) => !(await Promise.all(filesOf(record).map(sizeOf))).includes(null);

/** The record under another id, for a library that has a different one with its own. */
function asSecond(record, { folder }) {
  const id = newId();
  const moved = JSON.stringify(record)
    .replaceAll(`"${folder}/${record.id}/`, `"${folder}/${id}/`)
    .replaceAll(`"documentId":"${record.id}"`, `"documentId":"${id}"`);
  return { ...JSON.parse(moved), id, restoredFrom: record.restoredFrom ?? record.id };
}

/**
 * Checks a manifest's items, and gives the `chosenSettings` and the `additions` that the library lacks:
 * each `{ store, record, entryNames }`, with the entries that hold the record's `filesOf`, in order.
 */
export async function planRestore(items) {
  const decoded = items.map(decode);
  const itemsOf = (...stores) => decoded.filter(({ store }) => stores.includes(store));
  const present = new Set();
  for (const record of [...documents.all(), ...recordings.all()]) {
    if (await hasItsFiles(record)) present.add(versionOf(record));
  }
  const folderIds = new Map();
  const additions = itemsOf(codes).filter(({ record }) => !codes.isTaken(record.id));

  for (const item of itemsOf(folders).filter(({ record }) => !folders.isTaken(record.id))) {
    const namesake = folderCalled(item.record.name);
    if (namesake) folderIds.set(item.record.id, namesake.id);
    else additions.push(item);
  }
  for (const { store, record, entryNames } of itemsOf(documents, recordings)) {
    if (present.has(versionOf(record))) continue;
    const added = store.isTaken(record.id) ? asSecond(record, store) : { ...record };
    if (folderIds.has(added.folderId)) added.folderId = folderIds.get(added.folderId);
    additions.push({ store, record: added, entryNames });
  }
  return { additions, chosenSettings: itemsOf(settings)[0]?.record ?? {} };
}
