import { PDFDict, PDFName, PDFPageTree, PDFRawStream, PDFRef, decodePDFRawStream } from 'pdf-lib';
import { toLatin1 } from '../base64';
import { allObjects, dictAt, isNamed, listOf, valueAt } from '../pdf/objects';

// Many writers list every image of a file in the resources of every page. No page could then give up its
// bytes, so each list is cut down to what its owner draws. Whenever in doubt, an entry stays.

const KINDS = ['XObject', 'Pattern'];
const NAME_TOKEN = /\/[^\0\t\n\f\r /%()<>[\]{}]*/g;
// Reading content means inflating it in JavaScript, which has to be worth the time.
const MIN_SHARED_BYTES = 10_000;
const MAX_CONTENT_BYTES = 1_000_000;

const valuesOf = (dict) => dict?.values().map((value) => dict.context.lookup(value)) ?? [];
const entriesOf = (resources) => KINDS.flatMap((kind) => dictAt(resources, kind)?.entries() ?? []);
const isDrawing = (object) => object instanceof PDFRawStream && !isNamed(valueAt(object, 'Subtype'), 'Image');
const glyphsOf = (font) => valuesOf(dictAt(font, 'CharProcs'));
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
  const owners = allObjects(context).map((object) => {
    if (object instanceof PDFRawStream) return { dict: object.dict, key: 'Resources', streams: [object] };
    return {
      dict: object,
      key: 'Resources',
      streams: [...listOf(valueAt(object, 'Contents')), ...glyphsOf(object)],
    };
  });
  const form = { dict: dictAt(catalog, 'AcroForm'), key: 'DR', streams: [] };
  return [...owners, form]
    .map((owner) => ({ ...owner, resources: dictAt(owner.dict, owner.key) }))
    .filter((owner) => owner.resources);
}

/** Every name in a content stream, or null if it cannot be read. */
function readNames(stream) {
  if (!(stream instanceof PDFRawStream) || stream.contents.length > MAX_CONTENT_BYTES) return null;
  // pdf-lib ignores predictors.
  if (valueAt(stream, 'DecodeParms')) return null;
  try {
    const tokens = new Set(toLatin1(decodePDFRawStream(stream).decode()).match(NAME_TOKEN));
    return [...tokens].map((token) => PDFName.of(token.slice(1)));
  } catch {
    return null;
  }
}

/** Forms, masks and glyphs may fall back on the resources of whatever draws them, so they are read too. */
function namesUsedBy({ streams, resources }, namesIn) {
  const borrowers = [
    ...valuesOf(dictAt(resources, 'ExtGState')).map((state) => valueAt(state, 'SMask', 'G')),
    ...valuesOf(dictAt(resources, 'Font')).flatMap((font) =>
      valueAt(font, 'Resources') ? [] : glyphsOf(font),
    ),
  ];
  const toRead = new Set([...streams, ...borrowers.filter(Boolean)]);
  const listed = KINDS.flatMap((kind) => dictAt(resources, kind) ?? []);
  const used = new Set();
  for (const stream of toRead) {
    const names = namesIn(stream);
    if (!names) return null;
    for (const name of names) {
      used.add(name);
      for (const drawing of listed.map((list) => list.lookup(name)).filter(isDrawing)) toRead.add(drawing);
    }
  }
  return used;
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
  const known = new Map();
  const namesIn = (stream) => (known.has(stream) ? known : known.set(stream, readNames(stream))).get(stream);

  for (const owner of owners) {
    const shared = entriesOf(owner.resources).filter(([, ref]) => isShared(ref));
    if (shared.reduce((sum, [, ref]) => sum + weightOf(pdf.context.lookup(ref)), 0) < MIN_SHARED_BYTES)
      continue;
    const used = namesUsedBy(owner, namesIn);
    const isUnused = ([name, ref]) => isShared(ref) && !used.has(name);
    if (used && shared.some(isUnused)) dropEntries(owner, isUnused);
    await pause();
  }
}
