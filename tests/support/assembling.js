import { inflateSync } from 'node:zlib';
import { PDFArray, PDFDict, PDFName, PDFRawStream, PDFString } from 'pdf-lib';
import { assemblePdf } from '../../lib/assemble/assemblePdf';
import { loadPdf } from '../../lib/pdf/loadPdf';
import { allObjects, valueAt } from '../../lib/pdf/objects';
import { savePdf } from '../../lib/pdf/savePdf';
import { samplePdf } from './samplePdfs';

export const text = (value) => PDFString.of(value);

/** Short ways to write objects into a pdf-lib document. `page` is an index, and `pages` are references. */
function toolsFor(pdf) {
  const { context, catalog } = pdf;
  const pages = pdf.getPages().map(({ ref }) => ref);
  const add = (entries) => context.register(context.obj(entries));
  const stream = (data, entries) => context.register(context.flateStream(data, entries));
  function set(target, entries) {
    const dict = context.lookup(target);
    for (const [key, value] of Object.entries(entries)) dict.set(PDFName.of(key), context.obj(value));
    return target;
  }
  const font = add({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' });
  const drawing = (words) =>
    stream(`BT /F 12 Tf 2 5 Td (${words}) Tj ET`, {
      Subtype: 'Form',
      BBox: [0, 0, 100, 20],
      Resources: { Font: { F: font } },
    });
  function annotate(page, entries) {
    const ref = add({ Type: 'Annot', F: 4, Rect: [20, 20, 120, 40], P: pages[page], ...entries });
    set(pages[page], { Annots: [...(valueAt(context.lookup(pages[page]), 'Annots')?.asArray() ?? []), ref] });
    return ref;
  }
  const widget = (page, entries) => annotate(page, { Subtype: 'Widget', ...entries });
  function parent(entries, kids, [down, up] = ['Kids', 'Parent']) {
    const ref = add({ ...entries, [down]: kids });
    for (const kid of kids) if (context.lookup(kid) instanceof PDFDict) set(kid, { [up]: ref });
    return ref;
  }
  function bookmark(entries, children = []) {
    const ref = add(entries);
    children.forEach((child, place) => {
      set(child, { Parent: ref });
      if (place > 0) set(child, { Prev: set(children[place - 1], { Next: child }) });
    });
    return children.length
      ? set(ref, { First: children[0], Last: children.at(-1), Count: children.length })
      : ref;
  }
  return {
    ...{ context, catalog, pages, font, add, stream, set, drawing, annotate, widget, parent, bookmark },
    to: (page) => [pages[page], 'Fit'],
    link: (page, entries) => annotate(page, { Subtype: 'Link', Border: [0, 0, 0], ...entries }),
    field: (page, name, value, entries) =>
      widget(page, { FT: 'Tx', T: text(name), V: text(value), AP: { N: drawing(value) }, ...entries }),
    tag: (entries, kids) => parent(entries, kids, ['K', 'P']),
  };
}

/** A PDF with one page for each text, and whatever `change(tools)` writes into it. */
export const pdfWith = (texts, change) =>
  samplePdf(
    texts.map((words) => ({ text: words })),
    (pdf) => change?.(toolsFor(pdf)),
  );

/** The saved result of `pages`, each `[bytes, index, rotation]`. */
export async function assembled(pages, options) {
  const loaded = new Map();
  for (const [bytes] of pages) if (!loaded.has(bytes)) loaded.set(bytes, await loadPdf(bytes));
  const list = pages.map(([bytes, index, rotation = 0]) => ({ pdf: loaded.get(bytes), index, rotation }));
  return savePdf(await assemblePdf(list, options));
}

function decoded(object) {
  if (object instanceof PDFDict) return object.entries().flat().map(decoded).join(' ');
  if (object instanceof PDFArray) return object.asArray().map(decoded).join(' ');
  if (!(object instanceof PDFRawStream)) return object.decodeText?.() ?? String(object);
  const isDeflated = String(valueAt(object, 'Filter')) === '/FlateDecode';
  return `${decoded(object.dict)} ${Buffer.from(isDeflated ? inflateSync(object.contents) : object.contents).toString('latin1')}`;
}

/** Every object of a file, whether anything refers to it or not, with strings and streams decoded. */
export const everythingIn = async (bytes) =>
  allObjects((await loadPdf(bytes)).context)
    .map(decoded)
    .join('\n');
