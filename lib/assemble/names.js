import { PDFName, PDFNull } from 'pdf-lib';
import { toLatin1 } from '../base64';
import { reachable, valueAt } from '../pdf/objects';
import { dictsAt, stringOf, textOf } from './entries';

/** Adds one source's `names` to those `taken`, and maps each that was taken already to a free one. */
export function claimNames(taken, names) {
  const own = new Set(names);
  const renamed = new Map();
  for (const name of own) {
    let free = name;
    for (let count = 2; taken.has(free) || (free !== name && own.has(free)); count++)
      free = `${name}_${count}`;
    taken.add(free);
    if (free !== name) renamed.set(name, free);
  }
  return renamed;
}

/** Copies a dictionary's entries, and maps each key that stood for something else there to its new one. */
export function addEntries(target, dict) {
  const entries = (dict?.entries() ?? []).filter(([key, value]) => target.get(key) !== value);
  const renamed = claimNames(
    new Set(target.keys().map(textOf)),
    entries.map(([key]) => textOf(key)),
  );
  const newKeys = new Map([...renamed].map((names) => names.map((name) => PDFName.of(name))));
  for (const [key, value] of entries) target.set(newKeys.get(key) ?? key, value);
  return newKeys;
}

/** Readers match and sort the keys of a name tree by their bytes. */
export const spellingOf = (key) => toLatin1(key.asBytes());

/** The `[key, value]` pairs of a name tree or a number tree, with the values as they are written. */
export function treeEntries(root) {
  const entries = [];
  for (const node of reachable([root], (parent) => dictsAt(parent, 'Kids'))) {
    const items = (valueAt(node, 'Names') ?? valueAt(node, 'Nums'))?.asArray?.() ?? [];
    for (let at = 0; at + 1 < items.length; at += 2) {
      if (items[at + 1] !== PDFNull) entries.push([node.context.lookup(items[at]), items[at + 1]]);
    }
  }
  return entries;
}

/** Gathers the entries of several sources' name trees. `add` gives the names that it had to change. */
export function createNameTree(context) {
  const taken = new Set();
  const rows = [];
  return {
    add(entries) {
      const values = new Map(entries.map(([key, value]) => [textOf(key), value]));
      values.delete(undefined);
      const renamed = claimNames(taken, values.keys());
      values.forEach((value, name) => {
        const key = stringOf(renamed.get(name) ?? name);
        rows.push({ key, value, spelling: spellingOf(key) });
      });
      return renamed;
    },
    write() {
      if (rows.length === 0) return undefined;
      rows.sort((a, b) => (a.spelling < b.spelling ? -1 : 1));
      return context.register(context.obj({ Names: rows.flatMap(({ key, value }) => [key, value]) }));
    },
  };
}
