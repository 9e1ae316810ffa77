import { PDFDocument, PDFName, PDFRawStream, PDFRef } from 'pdf-lib';
import { strings } from '../../locales';
import { UserError } from '../errors';
import { allObjects, numberOf, unparsedText, valueAt } from './objects';

// pdf-lib yields through timers, so rarely: about every tenth of a second on a phone.
export const OBJECTS_PER_TICK = 500;

/** Where /Length is a reference, pdf-lib guesses the end and takes a last byte of CR or LF for a line break. */
function restoreLastBytes(stream) {
  if (!(stream.dict.get(PDFName.Length) instanceof PDFRef)) return;
  const { buffer, byteOffset, length } = stream.contents;
  const missing = numberOf(valueAt(stream, 'Length')) - length;
  if (missing === 1 || missing === 2) stream.contents = new Uint8Array(buffer, byteOffset, length + missing);
}

/** Opens an unencrypted PDF for changing. Its streams share memory with `bytes`. */
export async function loadPdf(bytes) {
  try {
    const pdf = await PDFDocument.load(bytes, { parseSpeed: OBJECTS_PER_TICK, updateMetadata: false });
    for (const object of allObjects(pdf.context)) {
      if (object instanceof PDFRawStream) restoreLastBytes(object);
      // Saving would silently lose every object packed inside it.
      else if (unparsedText(object).includes('/ObjStm')) throw new Error('Unreadable object stream');
    }
    if (pdf.getPageCount() === 0) throw new Error('No pages');
    return pdf;
  } catch (cause) {
    throw new UserError(strings.pdfs.cannotRewrite, { cause });
  }
}
