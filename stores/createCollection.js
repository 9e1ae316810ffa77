import pLimit from 'p-limit';
import { create } from 'zustand';
import { UserError } from '../lib/errors';
import { strings } from '../locales';
import { newId } from '../services/ids';
import { listKeys, readRecords, writeRecord } from '../services/records';
import { newPathIn, pathsIn, sweepFolder } from './recordFiles';
import { decodeRecord, encodeRecord } from './recordFormat';

const indexed = (byId) => ({ byId, records: Array.from(byId.values()) });

/**
 * A store of records with one storage key each. With `folder`, each record owns the files in
 * `folder/id/`. Memory changes only after the disk has. docs/storage.md gives the rules.
 */
export function createCollection({ name, folder, isValid = () => true }) {
  const useStore = create(() => indexed(new Map()));
  const inTurn = pLimit(1);
  const openChanges = new Map();
  const unreadable = new Map();

  const keyOf = (id) => `${name}:${id}`;
  const noteOf = (id) => `pending:${name}:${id}`;
  const folderOf = (id) => `${folder}/${id}`;
  const get = (id) => useStore.getState().byId.get(id);

  /** Replaces a record by what `next` makes of the current one; null removes it. */
  const write = (id, next) =>
    inTurn(async () => {
      const record = next(get(id));
      const damagedText = unreadable.get(id);
      if (damagedText) await writeRecord(`aside:${keyOf(id)}:${newId()}`, damagedText);
      await writeRecord(keyOf(id), encodeRecord(record), damagedText ?? encodeRecord(get(id)));
      unreadable.delete(id);
      const byId = new Map(useStore.getState().byId);
      if (record) byId.set(id, record);
      else byId.delete(id);
      useStore.setState(indexed(byId));
      return record;
    });

  const settle = (id) =>
    inTurn(async () => {
      if (openChanges.get(id) || unreadable.has(id)) return;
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
    const keys = await listKeys();
    const idsUnder = (prefix) =>
      keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    const ids = idsUnder(keyOf(''));
    const texts = new Map(await readRecords(ids.map(keyOf)));
    const byId = new Map();
    unreadable.clear();
    openChanges.clear();
    for (const id of ids) {
      const text = texts.get(keyOf(id));
      const record = decodeRecord(text, (stored) => stored.id === id && isValid(stored));
      if (record) byId.set(id, record);
      else unreadable.set(id, text);
    }
    useStore.setState(indexed(byId));
    await Promise.all(idsUnder(noteOf('')).map(settle));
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

  /** `change` is the fields to set, or a function from the record to them. */
  const update = (id, change) =>
    write(id, (record) => {
      if (!record) throw new UserError(strings.common.errors.deleted);
      return { ...record, ...(typeof change === 'function' ? change(record) : change) };
    });

  const erase = (id) => write(id, () => null);

  return {
    useStore,
    useAll: () => useStore((state) => state.records),
    useOne: (id) => useStore((state) => state.byId.get(id)),
    all: () => useStore.getState().records,
    add: (record) => write(record.id, () => record),
    remove: folder ? (id) => withFiles(id, () => erase(id)) : erase,
    get,
    load,
    recover,
    update,
    withFiles,
    write,
  };
}
