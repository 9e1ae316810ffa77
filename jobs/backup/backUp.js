import { format } from 'date-fns/format';
import { MANIFEST_NAME, filesOf, writeManifest } from '../../lib/backup/manifest';
import { uniqueNames } from '../../lib/fileNames';
import { extensionOf } from '../../lib/locations';
import { mapAtOnce } from '../../lib/mapAtOnce';
import { strings } from '../../locales';
import { sizeOf, writeFile } from '../../services/files';
import { chooseDestination } from '../../services/destination';
import { codes } from '../../stores/codes';
import { documents, folders } from '../../stores/library';
import { encodeRecord } from '../../stores/recordFormat';
import { recordings } from '../../stores/recordings';
import { settings } from '../../stores/settings';
import { workOn } from '../documents/documentQueue';
import { withScratchFolder } from '../scratch';
import { fillZip } from '../zip/writeZip';

const { names } = strings.backup;

/** For each store, a function from a record to the readable names in the ZIP of its main files, by path. */
function readableNames() {
  const folderName = uniqueNames();
  const placeFor = (path) => ({ path, name: uniqueNames() });
  const top = { path: names.documents, name: folderName };
  const places = new Map(
    folders.all().map(({ id, name }) => [id, placeFor(`${top.path}/${folderName(name)}`)]),
  );
  const recordingName = uniqueNames();
  return {
    document({ folderId, title, fileUri }) {
      const { path, name } = places.get(folderId) ?? top;
      return { [fileUri]: `${path}/${name(title, 'pdf')}` };
    },
    recording({ title, audioUri, transcriptUri }) {
      const stem = `${names.recordings}/${recordingName(title)}`;
      return { [audioUri]: `${stem}.${extensionOf(audioUri)}`, [transcriptUri]: `${stem}.txt` };
    },
  };
}

async function addLibrary(add, folder, options) {
  const namesOf = readableNames();
  const items = [];
  const missing = [];
  const list = (kind, record, files) => items.push({ kind, text: encodeRecord(record), files });

  async function addWithFiles(kind, record) {
    const [paths, readable] = [filesOf(record), namesOf[kind](record)];
    if ((await Promise.all(paths.map(sizeOf))).includes(null)) return missing.push(record.title);
    const files = Object.fromEntries(
      paths.map((path) => [path, readable[path] ?? `${names.others}/${path}`]),
    );
    const date = record.updatedAt ?? record.createdAt;
    for (const location of paths) await add({ name: files[location], location, date });
    list(kind, record, files);
  }

  const addDocument = (wanted) => () => workOn(wanted, (document) => addWithFiles('document', document));
  // A transcription under way replaces its file again and again. This keeps the one named until it is copied.
  const addRecording = (wanted) => () =>
    recordings.withFiles(wanted.id, () => addWithFiles('recording', recordings.get(wanted.id)));
  const steps = [...documents.all().map(addDocument), ...recordings.all().map(addRecording)];
  await mapAtOnce(steps, 1, (step) => step(), options);
  for (const record of folders.all()) list('folder', record);
  for (const record of codes.all()) list('code', record);
  const { backedUpAt, ...chosen } = settings.chosen();
  list('settings', chosen);

  const location = `${folder}/${MANIFEST_NAME}`;
  await writeFile(location, writeManifest(items));
  await add({ name: MANIFEST_NAME, location });
  return missing;
}

/** Saves the library as one ZIP where the user chooses. Gives the titles left out because a file is missing. */
export async function backUp(options) {
  const saveThere = await chooseDestination();
  return withScratchFolder(async (folder) => {
    const now = new Date();
    const path = `${folder}/${names.file(format(now, 'yyyy-MM-dd HH-mm-ss'))}.zip`;
    let missing;
    await fillZip(path, async (add) => (missing = await addLibrary(add, folder, options)), options);
    await saveThere(path, 'application/zip');
    await settings.update({ backedUpAt: now.toISOString() });
    return missing;
  });
}
