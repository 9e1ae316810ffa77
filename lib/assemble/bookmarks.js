import { PDFDict, PDFRef } from 'pdf-lib';
import { dictAt, numberOf, valueAt } from '../pdf/objects';
import { entryOf, setEntries } from './entries';

/** The bookmarks under `parent`, as a tree of `{ ref, item, children }`. */
export function readBookmarks(parent, seen = new Set([parent])) {
  const bookmarks = [];
  for (let entry = entryOf(parent, 'First'); entry;) {
    const item = parent.context.lookup(entry);
    if (!(item instanceof PDFDict) || seen.has(item)) break;
    seen.add(item);
    const ref = entry instanceof PDFRef ? entry : parent.context.register(item);
    bookmarks.push({ ref, item, children: readBookmarks(item, seen) });
    entry = entryOf(item, 'Next');
  }
  return bookmarks;
}

/** Chains a tree of bookmarks together, and gives how many show under its top. */
export function linkBookmarks({ ref, item, children }) {
  let showing = children.length;
  children.forEach((child, place) => {
    setEntries(child.item, { Parent: ref, Prev: children[place - 1]?.ref, Next: children[place + 1]?.ref });
    showing += linkBookmarks(child);
  });
  const isClosed = numberOf(valueAt(item, 'Count')) < 0;
  const count = isClosed ? -showing : showing;
  setEntries(item, { First: children[0]?.ref, Last: children.at(-1)?.ref, Count: count || undefined });
  return isClosed ? 0 : showing;
}

export function mergeBookmarks(context, sources) {
  const children = sources.flatMap(({ catalog }) => readBookmarks(dictAt(catalog, 'Outlines')));
  if (children.length === 0) return undefined;
  const item = context.obj({ Type: 'Outlines' });
  const ref = context.register(item);
  linkBookmarks({ ref, item, children });
  return ref;
}
