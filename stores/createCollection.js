import { create } from 'zustand';
import { UserError } from '../lib/errors';
import { strings } from '../locales';
import { newId } from '../services/ids';
import { writeRecord } from '../services/records';
import { commit, inTurn } from './commit';
import { readTextsUnder } from './journal';
import { newPathIn, pathsIn, sweepFolder } from './recordFiles';
import { NEWER, decodeRecord, encodeRecord } from './recordFormat';

const indexed = (byId) => ({ byId, records: Array.from(byId.values()) });

/**
 * A store of records with one storage key each. With `folder`, each record owns the files in
 * `folder/id/`. `upgrades` and `isValid` are as for decodeRecord. docs/storage.md gives the rules.
 */
export function createCollection({ name, folder, isValid = () => true, upgrades }) {
  const useStore = create(() => indexed(new Map()));
  const openChanges = new Map();
  const unreadable = new Map();
  const newer = new Set();

  const keyOf = (id) => `${name}:${id}`;
  const noteOf = (id) => `pending:${name}:${id}`;
  const folderOf = (id) => `${folder}/${id}`;
  const get = (id) => useStore.getState().byId.get(id);

  /** For `commit`: replaces a record by what `next` makes of the current one; null removes it. */
  const change = (id, next) => () => {
    if (newer.has(id)) throw new UserError(strings.common.needsUpdate.message);
    const record = next(get(id));
    const damagedText = unreadable.get(id);
    const texts = [[keyOf(id), encodeRecord(record), damagedText ?? encodeRecord(get(id))]];
    if (damagedText) texts.push([`aside:${keyOf(id)}:${newId()}`, damagedText]);

    function show() {
      unreadable.delete(id);
      const byId = new Map(useStore.getState().byId);
      if (record) byId.set(id, record);
      else byId.delete(id);
      useStore.setState(indexed(byId));
      return record;
    }
    return { texts, show };
  };

  /** For `commit`. `fields` are those to set, or a function from the record to them. */
  const changeFields = (id, fields) =>
    change(id, (record) => {
      if (!record) throw new UserError(strings.common.errors.deleted);
      return { ...record, ...(typeof fields === 'function' ? fields(record) : fields) };
    });

  const write = (id, next) => commit(change(id, next));

  const settle = (id) =>
    inTurn(async () => {
      if (openChanges.get(id) || unreadable.has(id) || newer.has(id)) return;
      await sweepFolder(folderOf(id), id, get(id));
      await writeRecord(noteOf(id), null);
    }).catch(() => {
      // The note is still there, so the next launch tries again.
    });

  /** Runs `work`, which writes new files and then switches the record. Files left unnamed are deleted. */
  async function withFiles(id, work) {
    openChanges.set(id, (openChanges.get(id) ?? 0) + 1);
    try {
      await inTurn(() => writeRecord(noteOf(id), '1', '1'));
      return await work((extension) => newPathIn(folderOf(id), extension));
    } finally {
      openChanges.set(id, openChanges.get(id) - 1);
      await settle(id);
    }
  }

  async function load() {
    const [texts, notes] = await Promise.all([keyOf(''), noteOf('')].map(readTextsUnder));
    const byId = new Map();
    for (const known of [unreadable, newer, openChanges]) known.clear();
    for (const [id, text] of texts) {
      const record = decodeRecord(text, (stored) => stored.id === id && isValid(stored), upgrades);
      if (record === NEWER) newer.add(id);
      else if (record) byId.set(id, record);
      else unreadable.set(id, text);
    }
    useStore.setState(indexed(byId));
    await Promise.all(Array.from(notes.keys(), settle));
  }

  /** Replaces each unreadable record by what `rebuild` makes of its files, newest first. Gives how many. */
  async function recover(rebuild) {
    const before = unreadable.size;
    for (const id of Array.from(unreadable.keys())) {
      const record = await rebuild(id, (await pathsIn(folderOf(id))).reverse());
      if (record) await write(id, () => record);
    }
    return before - unreadable.size;
  }

  const erase = (id) => write(id, () => null);

  return {
    useStore,
    useAll: () => useStore((state) => state.records),
    useOne: (id) => useStore((state) => state.byId.get(id)),
    all: () => useStore.getState().records,
    add: (record) => write(record.id, () => record),
    update: (id, fields) => commit(changeFields(id, fields)),
    remove: folder ? (id) => withFiles(id, () => erase(id)) : erase,
    /** Also by a record that cannot be read. */
    isTaken: (id) => Boolean(get(id)) || unreadable.has(id) || newer.has(id),
    decode: (text) => decodeRecord(text, isValid, upgrades),
    folder,
    hasNewer: () => newer.size > 0,
    change,
    changeFields,
    get,
    load,
    recover,
    withFiles,
    write,
  };
}
