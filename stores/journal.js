// Makes a change of several records one step. The change is in force once the journal holds it, and the
// records' own keys catch up afterwards.
import { listKeys, readRecords, writeRecord } from '../services/records';

const JOURNAL = 'journal';

/** Texts by key that the journal holds, and their own keys perhaps not yet; null is a removal. */
let owed = new Map();

async function catchUp() {
  if (owed.size === 0) return;
  for (const [key, text] of owed) await writeRecord(key, text, text);
  await writeRecord(JOURNAL, null, JSON.stringify([...owed]));
  owed = new Map();
}

/** On a full disk the journal stays, and stays in force. */
const tryToCatchUp = () => catchUp().catch(() => {});

function changesIn(text) {
  try {
    return new Map(JSON.parse(text));
  } catch {
    // Each record is whole by itself, so a damaged journal must not keep the library shut.
    return new Map();
  }
}

/** Finishes a step that a kill interrupted. Runs before any store is read. */
export async function openJournal() {
  const [[, text]] = await readRecords([JOURNAL]);
  owed = changesIn(text);
  await tryToCatchUp();
}

/** A Map of the texts whose keys start with `prefix`, by the rest of the key. */
export async function readTextsUnder(prefix) {
  const keys = await listKeys();
  const texts = new Map(await readRecords(keys.filter((key) => key.startsWith(prefix))));
  for (const [key, text] of owed) {
    if (text === null) texts.delete(key);
    else texts.set(key, text);
  }
  const found = [...texts].filter(([key]) => key.startsWith(prefix));
  return new Map(found.map(([key, text]) => [key.slice(prefix.length), text]));
}

/** Stores all of `changes`, each `[key, text, previous text]`, or none of them. */
export async function writeTexts(changes) {
  if (changes.length > 1 || owed.has(changes[0][0])) await catchUp();
  if (changes.length === 1) return writeRecord(...changes[0]);
  const texts = changes.map(([key, text]) => [key, text]);
  await writeRecord(JOURNAL, JSON.stringify(texts));
  owed = new Map(texts);
  await tryToCatchUp();
}
