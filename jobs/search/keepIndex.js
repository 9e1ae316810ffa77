// The search index is a cache of the records' text, in a few files, so that a search need not open thousands.
// Each is named after the texts in it, and so one that is out of date is known without being read.
import pLimit from 'p-limit';
import { READING_OFF, SEARCH_SHARDS } from '../../config/reading';
import { pauses } from '../../lib/pause';
import { indexOf } from '../../lib/words/matching';
import { textUriOf } from '../../lib/words/searchRecords';
import { listFolder, removeFile, writeFile } from '../../services/files';
import { documents } from '../../stores/library';
import { recordings } from '../../stores/recordings';
import { useSearchIndex } from '../../stores/searchIndex';
import { settings } from '../../stores/settings';
import { readJson } from '../readJson';
import { pageTextsOf } from './storedText';

const FOLDER = 'cache/search';

// Ids are random, and so are the eight digits before a stored file's extension.
const shardOf = ({ id }) => parseInt(id.slice(0, 2), 16) % SEARCH_SHARDS || 0;
const stampOf = (uri) => parseInt(uri.slice(uri.lastIndexOf('-') + 1), 16) || 1;

function wantedShards() {
  const shards = [];
  for (const record of [...documents.all(), ...recordings.all()].filter(textUriOf)) {
    const number = shardOf(record);
    shards[number] ??= { number, stamp: 0, records: [] };
    shards[number].stamp += stampOf(textUriOf(record));
    shards[number].records.push(record);
  }
  return shards.filter(Boolean).map((shard) => ({ ...shard, name: `${shard.number}-${shard.stamp}` }));
}

/** A shard's entries, taken from its `storedName` as far as that has them. */
async function renewShard({ name, records }, storedName, pause) {
  const stored = (storedName && (await readJson(`${FOLDER}/${storedName}`))) || {};
  const entries = {};
  let isStored = name === storedName;
  for (const record of records) {
    const uri = textUriOf(record);
    entries[uri] = stored[uri];
    if (entries[uri]) continue;
    await pause();
    // A text that cannot be read now is left out, and tried again with the next change.
    entries[uri] = await pageTextsOf(record).then(
      (texts) => indexOf(texts.join('\n')),
      () => undefined,
    );
    isStored = false;
  }
  // On a full disk, searching works all the same.
  if (!isStored) await writeFile(`${FOLDER}/${name}`, JSON.stringify(entries)).catch(() => {});
  return entries;
}

/** Keeps the index in step with the records, until the function that this gives is called. */
export function keepSearchIndex() {
  const inTurn = pLimit(1);
  let loaded = new Map();
  let done;

  async function renew() {
    const { isWanted } = useSearchIndex.getState();
    const shards = wantedShards();
    const names = shards.map(({ name }) => name);
    if (done === [isWanted, names].join()) return;
    const stored = await listFolder(FOLDER);
    const buildsAhead = settings.get().readingLanguage !== READING_OFF;
    const pause = pauses();
    const renewed = new Map();
    for (const shard of shards) {
      if (!isWanted && (!buildsAhead || stored.includes(shard.name))) continue;
      const storedName = stored.find((name) => name.startsWith(`${shard.number}-`));
      const entries = loaded.get(shard.name) ?? (await renewShard(shard, storedName, pause));
      if (isWanted) renewed.set(shard.name, entries);
      await pause();
    }
    loaded = renewed;
    if (isWanted) useSearchIndex.setState({ byUri: Object.assign({}, ...loaded.values()), isLoaded: true });
    for (const name of stored) if (!names.includes(name)) await removeFile(`${FOLDER}/${name}`);
    done = [isWanted, names].join();
  }

  // After a failure, titles are still found, and the next change tries again.
  const giveUp = () => useSearchIndex.setState(({ isWanted }) => ({ isLoaded: isWanted }));
  const schedule = () => inTurn.pendingCount > 0 || inTurn(renew).catch(giveUp);

  useSearchIndex.setState(useSearchIndex.getInitialState());
  const stops = [
    documents.useStore.subscribe(schedule),
    recordings.useStore.subscribe(schedule),
    useSearchIndex.subscribe((now, before) => now.isWanted !== before.isWanted && schedule()),
  ];
  schedule();
  return () => stops.forEach((stop) => stop());
}
