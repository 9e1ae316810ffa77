import { PDFName, PDFNumber, PDFStream, mergeUint8Arrays, typedArrayFor } from 'pdf-lib';
import { pauses } from '../pause';
import { startCrossReferences } from './crossReferences';
import { bytesOf } from './objects';

// Each write is a call to the system, so smaller parts are gathered.
const PIECE_BYTES = 64 * 1024;

/** Writes pdf-lib objects one by one through `write(bytes)`, to a file that is `length` bytes long so far. */
export function objectWriter(write, length = 0) {
  const table = startCrossReferences();
  const pause = pauses();
  let parts = [];
  let written = length;

  async function flush() {
    if (parts.length > 0) await write(parts.length > 1 ? mergeUint8Arrays(parts) : parts[0]);
    parts = [];
    written = length;
  }

  /** Bytes, or text in ASCII. */
  async function put(...added) {
    for (const part of added) {
      if (part.length >= PIECE_BYTES) await flush();
      parts.push(typedArrayFor(part));
      length += part.length;
      if (length - written >= PIECE_BYTES) await flush();
    }
    await pause();
  }

  async function putStream(stream) {
    const contents = await stream.getContents();
    const dict = stream.dict.clone();
    dict.set(PDFName.Length, PDFNumber.of(contents.length));
    await put(bytesOf(dict), '\nstream\n');
    const start = length;
    await put(contents, '\nendstream');
    return start;
  }

  /** For a stream, gives where its contents start in the file. */
  async function putObject(ref, object) {
    table.addInFile(ref, length);
    await put(`${ref.objectNumber} ${ref.generationNumber} obj\n`);
    const start = await (object instanceof PDFStream ? putStream(object) : put(bytesOf(object)));
    await put('\nendobj\n');
    return start;
  }

  /** Ends the file with the cross-references of what was put, and these entries in its trailer. */
  async function finish(context, trailer) {
    await put(...table.ending(context, trailer, length));
    await flush();
  }

  return { put, putObject, notePacked: table.addPacked, finish };
}
