import { commonFolderOf } from '../../lib/commonFolder';
import { uniqueNames } from '../../lib/fileNames';
import { formatDay } from '../../lib/format';
import { strings } from '../../locales';
import { documents, folders } from '../../stores/library';
import { discardOutgoing, outgoingCopy, writeOutgoing } from '../shareFile';
import { fillZip } from '../zip/writeZip';
import { workOn } from './documentQueue';
import { eachInTurn } from './eachInTurn';

/** Gives a copy of a Document's PDF for `shareOutgoing`. */
export const packDocument = (document) =>
  workOn(document, ({ id, title, fileUri }) => outgoingCopy(fileUri, { title, ownerId: id }));

/** Deleting a Document leaves no copy of it behind, and a ZIP has no single owner to see to that. */
function discardWithAnyOf(packed, path) {
  const stop = documents.useStore.subscribe(() => {
    if (packed.every(({ id }) => documents.get(id))) return;
    stop();
    discardOutgoing(path);
  });
}

/** Gives a file for `shareOutgoing`: one Document's PDF, or a ZIP of several, named after their folder. */
export async function packDocuments(chosen, options = {}) {
  if (chosen.length === 1) return packDocument(chosen[0]);
  const folder = folders.get(commonFolderOf(chosen));
  const title = strings.selection.share.zipTitle(folder?.name, chosen.length, formatDay(new Date()));
  const nameFor = uniqueNames();
  const entryOf = (document) => ({
    name: nameFor(document.title, 'pdf'),
    location: document.fileUri,
    date: document.updatedAt,
  });
  const addAll = (add) => eachInTurn(chosen, (wanted) => workOn(wanted, (now) => add(entryOf(now))), options);
  const path = await writeOutgoing({ title, extension: 'zip', signal: options.signal }, (toPath) =>
    fillZip(toPath, addAll, options),
  );
  discardWithAnyOf(chosen, path);
  return path;
}
