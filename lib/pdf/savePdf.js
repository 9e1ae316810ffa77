import { zlibSync } from 'fflate';
import { mergeUint8Arrays } from 'pdf-lib';
import { cipherOf, encryptedLength } from './encryption';
import { removeSignatures } from './removeSignatures';
import { serialize } from './serialize';

async function writeWith(cipher, pdf, write, { substitutes = new Map(), deflate = zlibSync } = {}) {
  await pdf.flush();
  removeSignatures(pdf);
  return serialize(pdf.context, write, { cipher, substitutes, deflate });
}

/**
 * Writes a pdf-lib document in pieces through `await write(bytes)`, with form appearances and metadata as
 * they are and without unused objects. A stream's `getContents()` is called once and may give a promise, so
 * its bytes need not be in memory before. Gives a Map from each stream to the offset of its contents in the
 * file, which is empty if the document has a password.
 *
 * Options: `substitutes`, a Map from references to the objects to write in place of the document's, and
 * `deflate(bytes)`, which may give a promise.
 */
export const writePdf = async (pdf, write, options) => writeWith(cipherOf(pdf), pdf, write, options);

/** What `writePdf` writes, as one array. */
export async function savePdf(pdf, options) {
  const pieces = [];
  await writePdf(pdf, (piece) => pieces.push(piece), options);
  return mergeUint8Arrays(pieces);
}

/** The length that `savePdf` would give, without keeping or encrypting the bytes. */
export async function savedSize(pdf, options) {
  const cipher = cipherOf(pdf);
  const sizing = cipher && { ...cipher, encrypt: ({ length }) => new Uint8Array(encryptedLength(length)) };
  let size = 0;
  await writeWith(sizing, pdf, (piece) => (size += piece.length), options);
  return size;
}
