import { PDFName, PDFRawStream, PDFStreamWriter } from 'pdf-lib';
import { OBJECTS_PER_TICK } from './loadPdf';
import { allObjects, dictAt, reachable, refsIn, valueAt } from './objects';

const OBJECTS_PER_STREAM = 250;

/** Any rewrite breaks a signature, and readers would then report the file as tampered with. */
function removeSignatures({ context, catalog }) {
  catalog.delete(PDFName.of('Perms'));
  catalog.delete(PDFName.of('DSS'));
  const form = dictAt(catalog, 'AcroForm');
  if (!form) return;
  form.delete(PDFName.of('SigFlags'));
  for (const field of allObjects(context)) {
    if (valueAt(field, 'V', 'ByteRange')) field.delete(PDFName.of('V'));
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
