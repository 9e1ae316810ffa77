import { PDFArray, PDFDict, PDFName, PDFRawStream, PDFRef, PDFStream } from 'pdf-lib';
import { toLatin1 } from '../base64';
import { valueAt } from '../pdf/objects';

// A layer, or what has a place in a tree of the document, is more than its entries.
const OWN_TYPES = new Set(['OCG', 'Catalog', 'Pages', 'Page', 'Annot'].map((name) => PDFName.of(name)));
const OWN_KEYS = ['Parent', 'P', 'StructParent', 'StructParents'];
const SAMPLE_BYTES = 32;
// Keeps a file of many streams that only look alike from taking quadratic time.
const MAX_COMPARED = 4;

const hasIdentity = (object) =>
  OWN_TYPES.has(valueAt(object, 'Type')) || OWN_KEYS.some((key) => valueAt(object, key));

/** The same for equal objects, and seldom for others. Deflated data ends in a checksum. */
function roughKey(object) {
  if (!(object instanceof PDFRawStream)) return String(object);
  object.updateDict();
  const { contents, dict } = object;
  const sample = (start) => toLatin1(contents.subarray(Math.max(0, start), start + SAMPLE_BYTES));
  return `${dict}stream${sample(contents.length >> 1)}${sample(contents.length - SAMPLE_BYTES)}`;
}

// Strings are compared natively, where a loop over bytes would be slow without a JIT.
const haveSameBytes = (a, b) => !a.contents || toLatin1(a.contents) === toLatin1(b.contents);

/** Makes these pages share one copy of each picture, font and other resource that they hold several times. */
export async function mergeDuplicates({ context }, pages, options) {
  const keptRefs = new Map();
  const alike = new Map();

  function keptFor(ref) {
    if (keptRefs.has(ref)) return keptRefs.get(ref);
    keptRefs.set(ref, ref);
    const object = context.lookup(ref);
    if (!object || hasIdentity(object) || (object instanceof PDFStream && !object.contents)) return ref;
    const key = roughKey(merged(object));
    const others = alike.get(key) ?? [];
    const twin = others.find((other) => haveSameBytes(object, context.lookup(other)));
    if (twin) keptRefs.set(ref, twin);
    else alike.set(key, [ref, ...others.slice(0, MAX_COMPARED - 1)]);
    return twin ?? ref;
  }

  function merged(value) {
    if (value instanceof PDFRef) return keptFor(value);
    if (value instanceof PDFStream) merged(value.dict);
    else if (value instanceof PDFDict) value.dict.forEach((item, key) => value.set(key, merged(item)));
    else if (value instanceof PDFArray) value.array.forEach((item, at) => value.set(at, merged(item)));
    return value;
  }

  for (const { node } of pages) {
    merged(context.lookup(node.getInheritableAttribute(PDFName.Resources)));
    const contents = valueAt(node, 'Contents');
    if (contents instanceof PDFStream) node.set(PDFName.Contents, merged(node.get(PDFName.Contents)));
    else merged(contents);
    await options.pause();
  }
}
