import { PDFDict } from 'pdf-lib';
import { dictAt, listOf, numberOf, valueAt } from '../../pdf/objects';
import { dictsAt, itemsOf, removeEntries, setEntries } from '../entries';
import { inSteps } from '../inSteps';
import { treeEntries } from '../names';

const DESCRIPTIONS = ['ActualText', 'Alt', 'E', 'T', 'AF', 'Phoneme'];

/** The page of each tag as the parent tree has it, for tags that name none. A kept page wins. */
function pagesByTag(root, { deletedPages, keptPages }) {
  const lists = new Map(treeEntries(dictAt(root, 'ParentTree')).map(([key, tags]) => [numberOf(key), tags]));
  const pages = new Map();
  for (const page of [...deletedPages, ...keptPages]) {
    const tags = root.context.lookup(lists.get(numberOf(valueAt(page, 'StructParents'))));
    listOf(tags).forEach((tag) => pages.set(tag, page));
  }
  return pages;
}

/** Every dictionary of the tree as `{ tag, parent, page }`, parents first. */
async function readTags(root, listedPages, pause) {
  const nodes = new Map([[root, { tag: root }]]);
  for (let level = [...nodes.values()]; level.length > 0;) {
    const next = [];
    await inSteps(level, pause, (parent) => {
      for (const tag of dictsAt(parent.tag, 'K')) {
        if (nodes.has(tag)) continue;
        nodes.set(tag, { tag, parent, page: valueAt(tag, 'Pg') ?? listedPages.get(tag) ?? parent.page });
        next.push(nodes.get(tag));
      }
    });
    level = next;
  }
  return [...nodes.values()];
}

/**
 * A tag goes when all its content does. One that keeps a part loses its descriptions, which speak of the
 * whole.
 */
export async function dropTags({ context, catalog }, deletion, pause) {
  const root = dictAt(catalog, 'StructTreeRoot');
  if (!root) return;
  const { shown, gone } = deletion;
  const nodes = await readTags(root, pagesByTag(root, deletion), pause);

  await inSteps([...nodes].reverse(), pause, (node) => {
    const { tag, parent, page } = node;
    const kids = itemsOf(tag, 'K');
    const object = valueAt(tag, 'Obj');
    const isTag = (kid) => context.lookup(kid) instanceof PDFDict;
    const isOwnContentGone = !shown.has(object) && gone.has(page);
    if (kids.length === 0 || !kids.every(isTag)) {
      if (isOwnContentGone || gone.has(object)) node.hasLost = true;
      else if (object || kids.length > 0 || valueAt(tag, 'MCID') || valueAt(tag, 'Pg')) node.hasKept = true;
    }
    if (parent) {
      parent.hasLost ||= node.hasLost;
      parent.hasKept ||= node.hasKept;
    }
    if (!node.hasLost) return;
    if (parent && !node.hasKept) gone.add(tag);
    setEntries(tag, {
      K: kids.filter((kid) => (isTag(kid) ? !gone.has(context.lookup(kid)) : !isOwnContentGone)),
    });
    removeEntries(tag, DESCRIPTIONS);
    for (const attributes of dictsAt(tag, 'A')) removeEntries(attributes, ['Summary', 'Desc']);
  });
  for (const { tag, parent } of nodes) if (gone.has(parent?.tag)) gone.add(tag);
}
