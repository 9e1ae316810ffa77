import { PDFPageLeaf } from 'pdf-lib';
import { dictAt } from '../pdf/objects';
import { mergeBookmarks } from './bookmarks';
import { namedDestinations, pageAt } from './destinations';
import { entryOf, itemsOf, setEntries } from './entries';
import { mergeForms } from './forms';
import { mergeLayers } from './layers';
import { createNameTree, treeEntries } from './names';
import { mergePageLabels } from './pageLabels';
import { sortTags } from './readingOrder';
import { mergeTags } from './tags';

// An entry that is not named in this file is left behind: it could hold anything of a deleted page.
const FROM_ANY = ['Version', 'Extensions', 'Lang', 'MarkInfo', 'URI'];
const FROM_FIRST = ['ViewerPreferences', 'PageLayout', 'PageMode', 'OpenAction'];
// These speak for a whole file, as a claim to be PDF/A does.
const FROM_SOLE = ['Metadata', 'OutputIntents', 'Collection'];
const LISTS = ['Threads', 'AF'];
const NAME_TREES = ['EmbeddedFiles', 'JavaScript', 'AP', 'Renditions'];

function mergeNames(context, sources) {
  function treeOf(entriesIn) {
    const tree = createNameTree(context);
    for (const { catalog } of sources) tree.add(entriesIn(catalog));
    return tree.write();
  }
  const leadsToPage = ([, destination]) => pageAt(context.lookup(destination)) instanceof PDFPageLeaf;
  const names = setEntries(context.obj({}), {
    Dests: treeOf((catalog) => namedDestinations(catalog).filter(leadsToPage)),
  });
  for (const key of NAME_TREES) {
    setEntries(names, { [key]: treeOf((catalog) => treeEntries(dictAt(catalog, 'Names', key))) });
  }
  return names.keys().length > 0 ? names : undefined;
}

/** One file's colour profile must not apply to another's pages, so each page takes its own along. */
function handDownOutputIntents(order) {
  for (const { source, page } of order) {
    setEntries(page.node, {
      OutputIntents: entryOf(page.node, 'OutputIntents') ?? entryOf(source.catalog, 'OutputIntents'),
    });
  }
}

const hasMovedPages = (sources, order) =>
  order.slice(1).some(({ source, index }, place) => {
    const before = order[place];
    return source === before.source
      ? index < before.index
      : sources.indexOf(source) < sources.indexOf(before.source);
  });

/** Fills the catalog of `pdf` from those of `sources`. `order` is its pages, as `{ source, page, index, rotation }`. */
export async function mergeCatalogs({ context, catalog }, sources, order, pause) {
  const [first] = sources;
  const isSole = sources.length === 1;
  const isUnchanged =
    isSole &&
    order.length === first.pages.length &&
    order.every(({ index, rotation }, place) => index === place && !rotation);
  const entriesFor = (key) => sources.map((source) => entryOf(source.catalog, key));

  for (const key of FROM_ANY) setEntries(catalog, { [key]: entriesFor(key).find(Boolean) });
  for (const key of [...FROM_FIRST, ...(isSole ? FROM_SOLE : [])])
    setEntries(catalog, { [key]: entryOf(first.catalog, key) });
  for (const key of LISTS) {
    const items = sources.flatMap((source) => itemsOf(source.catalog, key));
    if (items.length > 0) setEntries(catalog, { [key]: context.register(context.obj(items)) });
  }
  setEntries(catalog, {
    Outlines: mergeBookmarks(context, sources),
    AcroForm: await mergeForms(context, sources, { keepXfa: isUnchanged, pause }),
    NeedsRendering: isUnchanged ? entryOf(first.catalog, 'NeedsRendering') : undefined,
    Names: mergeNames(context, sources),
    StructTreeRoot: await mergeTags(context, sources, pause),
    OCProperties: mergeLayers(context, sources),
    PageLabels: mergePageLabels(context, sources, order),
  });
  const tags = dictAt(catalog, 'StructTreeRoot');
  if (tags && hasMovedPages(sources, order))
    await sortTags(
      tags,
      order.map(({ page }) => page.node),
      pause,
    );
  context.trailerInfo.Info = first.trailer.Info;
  if (isSole) context.trailerInfo.ID = first.trailer.ID;
  else handDownOutputIntents(order);
}
