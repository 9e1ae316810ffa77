import {
  PDFHeader,
  PDFInvalidObject,
  PDFName,
  PDFNumber,
  PDFObjectStream,
  PDFRef,
  PDFStream,
  mergeUint8Arrays,
  typedArrayFor,
} from 'pdf-lib';
import { pause } from '../pause';
import { startCrossReferences } from './crossReferences';
import { withStringsEncrypted } from './encryption';
import { bytesOf, reachable, refsIn } from './objects';

const OBJECTS_PER_STREAM = 500;
const PIECE_BYTES = 64 * 1024;
const MILLISECONDS_PER_TICK = 80;

/** Gathers small parts into pieces, and hands large ones on as they are. */
function inPieces(write) {
  let parts = [];
  let written = 0;
  let lastPause = Date.now();
  const output = {
    length: 0,
    async flush() {
      if (parts.length > 0) await write(parts.length > 1 ? mergeUint8Arrays(parts) : parts[0]);
      parts = [];
      written = output.length;
    },
    async put(part) {
      if (part.length >= PIECE_BYTES) await output.flush();
      parts.push(typedArrayFor(part));
      output.length += part.length;
      if (output.length - written >= PIECE_BYTES) await output.flush();
      if (Date.now() - lastPause < MILLISECONDS_PER_TICK) return;
      await pause();
      lastPause = Date.now();
    },
  };
  return output;
}

/** A stream's length is written in place, which leaves its object unused. */
function usedRefsIn(object) {
  const length = object instanceof PDFStream && object.dict.get(PDFName.Length);
  return refsIn(object).filter((ref) => ref !== length);
}

const headerFor = ({ header }) =>
  parseInt(header.getVersionString(), 10) >= 2 ? header : PDFHeader.forVersion(1, 7);

/** Writes the objects that can be reached from the trailer, and changes none. See `writePdf`. */
export async function serialize(context, write, { cipher, substitutes, deflate }) {
  const { Root, Info, ID } = context.trailerInfo;
  const objectAt = (ref) => substitutes.get(ref) ?? context.lookup(ref);
  const output = inPieces(write);
  const table = startCrossReferences();
  const offsets = new Map();
  let lastNumber = context.largestObjectNumber;
  const spareRef = () => PDFRef.of(++lastNumber);

  async function putObject(ref, object, encrypted = Boolean(cipher)) {
    const putValue = (value) => output.put(bytesOf(encrypted ? withStringsEncrypted(value, cipher) : value));
    await output.put(`${ref.objectNumber} ${ref.generationNumber} obj\n`);
    if (object instanceof PDFStream) {
      const plain = await object.getContents();
      const contents = encrypted ? cipher.encrypt(plain) : plain;
      const dict = object.dict.clone();
      dict.set(PDFName.Length, PDFNumber.of(contents.length));
      await putValue(dict);
      await output.put('\nstream\n');
      if (!cipher) offsets.set(object, output.length);
      await output.put(contents);
      await output.put('\nendstream');
    } else await putValue(object);
    await output.put('\nendobj\n');
  }

  async function putListed(ref, object, encrypted) {
    table.addInFile(ref, output.length);
    await putObject(ref, object, encrypted);
    return ref;
  }

  async function putPacked(entries) {
    const streamRef = spareRef();
    entries.forEach(([ref], place) => table.addPacked(ref, streamRef, place));
    const stream = PDFObjectStream.withContextAndObjects(context, entries);
    stream.updateContents(await deflate(stream.getUnencodedContents()));
    await putListed(streamRef, stream);
  }

  await output.put(`${headerFor(context)}\n`);
  const packable = [];
  for (const ref of reachable(refsIn(context.obj([Root, Info, ID])), (from) => usedRefsIn(objectAt(from)))) {
    const object = objectAt(ref);
    // Acrobat does not find a packed catalog in an encrypted file.
    const standsAlone =
      object instanceof PDFStream ||
      object instanceof PDFInvalidObject ||
      ref.generationNumber > 0 ||
      ref === Root;
    if (object && standsAlone) await putListed(ref, object);
    else if (object) packable.push([ref, object]);
  }
  packable.sort(([a], [b]) => a.objectNumber - b.objectNumber);
  for (let at = 0; at < packable.length; at += OBJECTS_PER_STREAM) {
    await putPacked(packable.slice(at, at + OBJECTS_PER_STREAM));
  }

  const Encrypt = cipher && (await putListed(spareRef(), cipher.dictionary, false));
  const tableRef = spareRef();
  const tableOffset = output.length;
  table.addInFile(tableRef, tableOffset);
  await putObject(tableRef, table.toStream(context, { Root, Info, Encrypt, ID: cipher?.ID ?? ID }), false);
  await output.put(`startxref\n${tableOffset}\n%%EOF\n`);
  await output.flush();
  return offsets;
}
