import { MANIFEST_NAME, filesOf, readManifest, refusal } from '../../lib/backup/manifest';
import { UserError } from '../../lib/errors';
import { formatSize } from '../../lib/format';
import { nameOf } from '../../lib/locations';
import { mapAtOnce } from '../../lib/mapAtOnce';
import { totalOf } from '../../lib/numbers';
import { BrokenZip, startsAsZip } from '../../lib/zip/zipDirectory';
import { strings } from '../../locales';
import { freeBytes, moveFile, readText } from '../../services/files';
import { documents } from '../../stores/library';
import { recordings } from '../../stores/recordings';
import { settings } from '../../stores/settings';
import { discardPicked } from '../importing/sortFiles';
import { rangesOf } from '../rangesOf';
import { markStoppedTranscriptions } from '../recording/loadRecordings';
import { withScratchFolder } from '../scratch';
import { planRestore } from './planRestore';

const MAX_MANIFEST_BYTES = 200e6;
const FILES_AT_ONCE = 2;

// A backup that was unpacked and zipped again has gained a top folder, and on a Mac loose accents.
const tidyName = (name) => String(name).normalize('NFC').replaceAll('\\', '/');

/** Gives the manifest's `items`, `entryCalled(name)` and `extract`. An entry's name is never used as a path. */
async function openBackup(path, folder, options) {
  const { openZip } = await import('../zip/openZip');
  const { entries, extract } = await openZip(path, options).catch(async (error) => {
    if (!(error instanceof BrokenZip)) throw error;
    throw refusal((await startsAsZip(await rangesOf(path))) ? 'cutOff' : 'foreign');
  });
  const byName = new Map(entries.map((entry) => [tidyName(entry.name), entry]));
  const manifestName = [...byName.keys()].find((name) => nameOf(name) === MANIFEST_NAME);
  if (!manifestName) throw refusal('foreign');

  function entryCalled(name) {
    const entry = byName.get(manifestName.slice(0, -MANIFEST_NAME.length) + tidyName(name));
    if (!entry) throw refusal('damaged');
    return entry;
  }

  if (byName.get(manifestName).size > MAX_MANIFEST_BYTES) throw refusal('damaged');
  await extract(byName.get(manifestName), `${folder}/manifest`);
  return { items: readManifest(await readText(`${folder}/manifest`)), entryCalled, extract };
}

/** Checks everything and unpacks what the library lacks into `folder`. Each addition gains its `files` there. */
async function unpack(path, folder, options) {
  const { items, entryCalled, extract } = await openBackup(path, folder, options);
  const plan = await planRestore(items);
  const additions = plan.additions.map((addition, place) => ({
    ...addition,
    files: addition.entryNames.map((name, index) => ({
      entry: entryCalled(name),
      path: `${folder}/${place}-${index}`,
    })),
  }));
  const files = additions.flatMap((addition) => addition.files);
  const needed = totalOf(files, ({ entry }) => entry.size);
  if (needed > (await freeBytes())) throw new UserError(strings.backup.refused.noRoom(formatSize(needed)));
  await mapAtOnce(files, FILES_AT_ONCE, (file) => extract(file.entry, file.path), options);
  return { ...plan, additions };
}

function addToLibrary({ store, record, files }) {
  if (files.length === 0) return store.add(record);
  return store.withFiles(record.id, async () => {
    for (const [index, toPath] of filesOf(record).entries()) await moveFile(files[index].path, toPath);
    await store.add(record);
  });
}

/**
 * Adds what a picked backup holds and the library lacks. Nothing changes until all of it has proved whole,
 * and after an interruption a second run adds the rest. Gives how many `documents`, `recordings` and
 * `others` were added.
 */
export const restore = (picked, { signal, onProgress } = {}) =>
  withScratchFolder(async (folder) => {
    if (picked.isUnread) throw new UserError(strings.scan.refused.notCopied);
    const path = `${folder}/backup.zip`;
    await moveFile(picked.uri, path);
    const half = (before) => ({
      signal,
      onProgress: (done, total) => onProgress?.(before * total + done, 2 * total),
    });
    const { additions, chosenSettings } = await unpack(path, folder, half(0)).catch((error) => {
      throw error instanceof BrokenZip ? refusal('damaged') : error;
    });
    await mapAtOnce(additions, 1, addToLibrary, half(1));
    await settings.fillIn(chosenSettings);
    await markStoppedTranscriptions();
    const countOf = (wanted) => additions.filter(({ store }) => store === wanted).length;
    const added = { documents: countOf(documents), recordings: countOf(recordings) };
    return { ...added, others: additions.length - added.documents - added.recordings };
  }).finally(() => discardPicked([picked]));
