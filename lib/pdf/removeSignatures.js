import { PDFDict, PDFName } from 'pdf-lib';
import { allObjects, dictAt, listOf, valueAt } from './objects';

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
export function removeSignatures({ context, catalog }) {
  catalog.delete(PDFName.of('Perms'));
  catalog.delete(PDFName.of('DSS'));
  const form = dictAt(catalog, 'AcroForm');
  if (!form) return;
  form.delete(PDFName.of('SigFlags'));
  for (const field of allObjects(context)) {
    if (valueAt(field, 'V', 'ByteRange')) turnIntoStamps(field, form);
  }
}
