import { PDFDict, PDFName, PDFPageTree, PDFRawStream, PDFRef } from 'pdf-lib';
import { contentOf, createContentReader, isDrawing } from '../pdf/drawnResources';
import { allObjects, dictAt } from '../pdf/objects';
import { totalOf } from '../numbers';

// No page can give up the bytes of an image that every page lists, so each list is cut down to what its
// owner draws. Whenever in doubt, an entry stays.

const KINDS = ['XObject', 'Pattern'];
// Reading content means inflating it in JavaScript, which has to be worth the time.
const MIN_SHARED_BYTES = 10_000;
const MAX_CONTENT_BYTES = 1_000_000;

const entriesOf = (resources) => KINDS.flatMap((kind) => dictAt(resources, kind)?.entries() ?? []);
const asReference = (context, value) => (value instanceof PDFDict ? context.register(value) : value);

/** Gives each page the resources that it inherits, so that they go when the last such page is replaced. */
function handDownResources(pdf) {
  const branches = allObjects(pdf.context).filter((object) => object instanceof PDFPageTree);
  for (const branch of branches.filter((node) => node.has(PDFName.Resources))) {
    branch.set(PDFName.Resources, asReference(pdf.context, branch.get(PDFName.Resources)));
  }
  for (const { node } of pdf.getPages()) {
    node.set(PDFName.Resources, node.getInheritableAttribute(PDFName.Resources) ?? pdf.context.obj({}));
  }
  for (const branch of branches) branch.delete(PDFName.Resources);
}

/** Everything that has resources: the dictionary and key that hold them, and the streams that use them. */
function ownersIn({ context, catalog }) {
  const owners = allObjects(context)
    .filter((object) => dictAt(object, 'Resources'))
    .map((object) => ({
      dict: object instanceof PDFRawStream ? object.dict : object,
      key: 'Resources',
      streams: contentOf(object),
    }));
  const form = { dict: dictAt(catalog, 'AcroForm'), key: 'DR', streams: [] };
  return [...owners, form]
    .map((owner) => ({ ...owner, resources: dictAt(owner.dict, owner.key) }))
    .filter((owner) => owner.resources);
}

function dropEntries({ dict, key, resources }, isUnused) {
  const { context } = resources;
  // The copy refers to the other lists, such as the fonts, instead of repeating them.
  for (const [name, value] of resources.entries()) resources.set(name, asReference(context, value));
  const own = resources.clone();
  for (const kind of KINDS.filter((name) => dictAt(resources, name))) {
    const kept = dictAt(resources, kind)
      .entries()
      .filter((entry) => !isUnused(entry));
    own.set(PDFName.of(kind), PDFDict.fromMapWithContext(new Map(kept), context));
  }
  dict.set(PDFName.of(key), own);
}

/** Leaves every page looking as it did. `pause()` is awaited between pages, to let the screen respond. */
export async function narrowResources(pdf, pause) {
  handDownResources(pdf);
  const owners = ownersIn(pdf);
  const pages = new Set(pdf.getPages().map((page) => page.node));
  const listings = new Map();
  const onPages = new Set();
  for (const { dict, resources } of owners) {
    for (const [, ref] of entriesOf(resources)) {
      listings.set(ref, (listings.get(ref) ?? 0) + 1);
      if (pages.has(dict)) onPages.add(ref);
    }
  }
  const isShared = (ref) => ref instanceof PDFRef && onPages.has(ref) && listings.get(ref) > 1;
  const weightOf = (object) => (isDrawing(object) ? MIN_SHARED_BYTES : (object?.contents?.length ?? 0));
  const drawnBy = createContentReader({ maxBytes: MAX_CONTENT_BYTES });

  for (const owner of owners) {
    const shared = entriesOf(owner.resources).filter(([, ref]) => isShared(ref));
    if (totalOf(shared, ([, ref]) => weightOf(pdf.context.lookup(ref))) < MIN_SHARED_BYTES) continue;
    const { drawn, isComplete } = drawnBy(owner.streams, [owner.resources]);
    const isUnused = ([, ref]) => isShared(ref) && !drawn.has(pdf.context.lookup(ref));
    if (isComplete && shared.some(isUnused)) dropEntries(owner, isUnused);
    await pause();
  }
}
