import {
  PDFArray,
  PDFDict,
  PDFInvalidObject,
  PDFName,
  PDFNull,
  PDFPageLeaf,
  PDFRef,
  PDFStream,
  typedArrayFor,
} from 'pdf-lib';
import { unparsedText } from '../pdf/objects';
import { itemsOf, setEntries } from './entries';
import { inSteps } from './inSteps';

/** Makes a page whole without its page tree, and gives each of its annotations a reference. */
function detachPage(node, referenceTo) {
  for (const key of PDFPageLeaf.InheritableEntries.map((name) => PDFName.of(name))) {
    const inherited = !node.get(key) && node.getInheritableAttribute(key);
    if (inherited) node.set(key, referenceTo(inherited));
  }
  setEntries(node, { Parent: undefined, Annots: itemsOf(node, 'Annots').map(referenceTo) });
}

/**
 * Moves every object of `pdf` into `context` under a new number. Nothing is copied, so streams keep their
 * identity and `pdf` is of no use afterwards. `dicts` lists all its dictionaries, nested ones too.
 */
export async function adoptSource(pdf, context, pause) {
  const pages = pdf.getPages();
  const objects = [...pdf.context.indirectObjects];
  const newRefs = new Map(objects.map(([ref]) => [ref, context.nextRef()]));
  const dicts = [];

  function adopt(value) {
    if (value instanceof PDFRef) return newRefs.get(value) ?? PDFNull;
    if (value.context === context) return value;
    if (value instanceof PDFDict) {
      value.context = context;
      value.dict.forEach((entry, key) => value.dict.set(key, adopt(entry)));
      dicts.push(value);
    } else if (value instanceof PDFArray) {
      value.context = context;
      value.array = value.array.map(adopt);
    } else if (value instanceof PDFStream) adopt(value.dict);
    else if (value instanceof PDFInvalidObject) {
      const text = unparsedText(value).replace(/(\d+)\s+(\d+)\s+R\b/g, (_, number, generation) =>
        adopt(PDFRef.of(Number(number), Number(generation))),
      );
      return PDFInvalidObject.of(typedArrayFor(text));
    }
    return value;
  }
  await inSteps(objects, pause, ([ref, object]) => context.assign(newRefs.get(ref), adopt(object)));

  const registered = new Map();
  function referenceTo(value) {
    if (value instanceof PDFDict && !registered.has(value)) registered.set(value, context.register(value));
    return registered.get(value) ?? value;
  }
  await inSteps(pages, pause, ({ node }) => detachPage(node, referenceTo));

  const { Info, ID } = pdf.context.trailerInfo;
  return {
    context,
    catalog: pdf.catalog,
    trailer: { Info: Info && referenceTo(adopt(Info)), ID: ID && adopt(ID) },
    pages: pages.map(({ node, ref }) => ({ node, ref: newRefs.get(ref) })),
    dicts,
  };
}
