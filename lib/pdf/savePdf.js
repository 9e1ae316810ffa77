import { PDFDict, PDFName, PDFRawStream, PDFStreamWriter } from 'pdf-lib';
import { OBJECTS_PER_TICK } from './loadPdf';
import { allObjects, dictAt, listOf, reachable, refsIn, valueAt } from './objects';

const OBJECTS_PER_STREAM = 250;

const HIDDEN = 2;

/** Keeps how a signature looks. Left as an empty field, some readers would show "Sign here" instead. */
function turnIntoStamps(field, form) {
  const { context } = field;
  const siblings = valueAt(field, 'Parent', 'Kids') ?? valueAt(form, 'Fields');
  const index = listOf(siblings).indexOf(field);
  if (index >= 0) siblings.remove?.(index);
  for (const widget of [field, ...listOf(valueAt(field, 'Kids'))]) {
    if (!(widget instanceof PDFDict)) continue;
    for (const key of ['V', 'FT', 'Parent', 'Lock']) widget.delete(PDFName.of(key));
    widget.set(PDFName.of('Subtype'), PDFName.of('Stamp'));
    if (!valueAt(widget, 'AP')) widget.set(PDFName.of('F'), context.obj(HIDDEN));
  }
}

/** Any rewrite breaks a signature, and readers would then report the file as tampered with. */
function removeSignatures({ context, catalog }) {
  catalog.delete(PDFName.of('Perms'));
  catalog.delete(PDFName.of('DSS'));
  const form = dictAt(catalog, 'AcroForm');
  if (!form) return;
  form.delete(PDFName.of('SigFlags'));
  for (const field of allObjects(context)) {
    if (valueAt(field, 'V', 'ByteRange')) turnIntoStamps(field, form);
  }
}

/** pdf-lib writes every object that it holds, including those that nothing refers to any more. */
function sweep(context) {
  // Lengths are written in place, which leaves their objects unused.
  for (const object of allObjects(context)) if (object instanceof PDFRawStream) object.updateDict();
  const { Root, Info, ID } = context.trailerInfo;
  const used = reachable(refsIn(context.obj([Root, Info, ID])), (ref) => refsIn(context.lookup(ref)));
  for (const ref of [...context.indirectObjects.keys()]) if (!used.has(ref)) context.delete(ref);
}

async function writerFor(pdf) {
  await pdf.flush();
  removeSignatures(pdf);
  sweep(pdf.context);
  return PDFStreamWriter.forContext(pdf.context, OBJECTS_PER_TICK, true, OBJECTS_PER_STREAM);
}

/** The bytes of a pdf-lib document, with form appearances and metadata left as they are. */
export const savePdf = async (pdf) => (await writerFor(pdf)).serializeToBuffer();

/** The length that `savePdf` would give, without making the bytes. */
export const savedSize = async (pdf) => (await (await writerFor(pdf)).computeBufferSize()).size;
