import {
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFNull,
  PDFPageLeaf,
  PDFPageTree,
  PDFRawStream,
  PDFRef,
} from 'pdf-lib';
import { strings } from '../../locales';
import { UserError } from '../errors';
import { keepPassword } from './encryption';
import { allObjects, numberOf, unparsedText, valueAt } from './objects';
import { PasswordError } from './PasswordError';

// pdf-lib yields through timers, so rarely: about every tenth of a second on a phone.
const OBJECTS_PER_TICK = 500;

const PAGES = PDFName.of('Pages');

/** Where /Length is a reference, pdf-lib guesses the end and takes a last byte of CR or LF for a line break. */
function restoreLastBytes(stream) {
  if (!(stream.dict.get(PDFName.Length) instanceof PDFRef)) return;
  const { buffer, byteOffset, length } = stream.contents;
  const missing = numberOf(valueAt(stream, 'Length')) - length;
  if (missing === 1 || missing === 2) stream.contents = new Uint8Array(buffer, byteOffset, length + missing);
}

const isDangling = (value, context) => value instanceof PDFRef && !context.indirectObjects.has(value);

/** A reference to no object means null. Left in, it could come to mean the next object that is added. */
function dropDangling(object, context) {
  if (object instanceof PDFRawStream) dropDangling(object.dict, context);
  else if (object instanceof PDFDict) {
    object.dict.forEach((value, key) =>
      isDangling(value, context) ? object.delete(key) : dropDangling(value, context),
    );
  } else if (object instanceof PDFArray) {
    object.array.forEach((item, index) =>
      isDangling(item, context) ? object.set(index, PDFNull) : dropDangling(item, context),
    );
  }
}

/**
 * Readers find pages from the top down, and know one by its having no kids. pdf-lib passes over whatever
 * lacks its /Type, and looks upwards for what a page inherits. Gives a reference to the mended node.
 */
function repairPageTree(context, entry, parent) {
  const found = context.lookup(entry);
  if (!(found instanceof PDFDict)) return entry;
  const kids = valueAt(found, 'Kids');
  const isPage = found instanceof PDFPageLeaf || !kids;
  const Node = isPage ? PDFPageLeaf : PDFPageTree;
  const node = found instanceof Node ? found : Node.fromMapWithContext(found.dict, context);
  const ref = entry instanceof PDFRef ? entry : context.nextRef();
  context.assign(ref, node);
  node.set(PDFName.Type, PDFName.of(isPage ? 'Page' : 'Pages'));
  if (parent) node.set(PDFName.Parent, parent);
  if (!isPage) kids.array = kids.array.map((kid) => repairPageTree(context, kid, ref));
  return ref;
}

// pdf-lib gives these no class of their own.
const isPasswordRefusal = (error) => ['NEEDS PASSWORD', 'Password incorrect'].includes(error?.message);

async function parse(bytes, password) {
  try {
    const options = { password, parseSpeed: OBJECTS_PER_TICK, updateMetadata: false, preserveXFA: true };
    const pdf = await PDFDocument.load(bytes, options);
    keepPassword(pdf, password);
    return pdf;
  } catch (error) {
    // The file may need no password at all.
    if (password && isPasswordRefusal(error)) return parse(bytes, '');
    throw error;
  }
}

/**
 * Opens a PDF for changing. Unless it is encrypted, its streams share memory with `bytes`. If it needs a
 * password, so does every file written from it; a missing or wrong one is a `PasswordError`.
 */
export async function loadPdf(bytes, { password } = {}) {
  try {
    const pdf = await parse(bytes, password ?? '');
    const { context, catalog } = pdf;
    if (isDangling(context.trailerInfo.Info, context)) delete context.trailerInfo.Info;
    for (const object of allObjects(context)) {
      dropDangling(object, context);
      if (object instanceof PDFRawStream) restoreLastBytes(object);
      // Saving would silently lose every object packed inside it.
      else if (unparsedText(object).includes('/ObjStm')) throw new Error('Unreadable object stream');
    }
    catalog.set(PAGES, repairPageTree(context, catalog.get(PAGES)));
    if (pdf.getPageCount() === 0) throw new Error('No pages');
    return pdf;
  } catch (cause) {
    if (isPasswordRefusal(cause)) throw new PasswordError(password);
    throw new UserError(strings.pdfs.cannotRewrite, { cause });
  }
}
