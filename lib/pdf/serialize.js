import {
  PDFHeader,
  PDFInvalidObject,
  PDFName,
  PDFObjectStream,
  PDFRawStream,
  PDFRef,
  PDFStream,
} from 'pdf-lib';
import { withStringsEncrypted } from './encryption';
import { reachable, refsIn } from './objects';
import { objectWriter } from './objectWriter';

const OBJECTS_PER_STREAM = 500;

/** A stream's length is written in place, which leaves its object unused. */
function usedRefsIn(object) {
  const length = object instanceof PDFStream && object.dict.get(PDFName.Length);
  return refsIn(object).filter((ref) => ref !== length);
}

const headerFor = ({ header }) =>
  parseInt(header.getVersionString(), 10) >= 2 ? header : PDFHeader.forVersion(1, 7);

async function encrypted(object, cipher) {
  if (!(object instanceof PDFStream)) return withStringsEncrypted(object, cipher);
  return PDFRawStream.of(
    withStringsEncrypted(object.dict, cipher),
    cipher.encrypt(await object.getContents()),
  );
}

/** Writes the objects that can be reached from the trailer, and changes none. See `writePdf`. */
export async function serialize(context, write, { cipher, substitutes, deflate }) {
  const { Root, Info, ID } = context.trailerInfo;
  const objectAt = (ref) => substitutes.get(ref) ?? context.lookup(ref);
  const writer = objectWriter(write);
  const offsets = new Map();
  let lastNumber = context.largestObjectNumber;
  const spareRef = () => PDFRef.of(++lastNumber);

  async function putListed(ref, object) {
    const start = await writer.putObject(ref, cipher ? await encrypted(object, cipher) : object);
    if (start && !cipher && object === objectAt(ref)) offsets.set(object, start);
  }

  async function putPacked(entries) {
    const streamRef = spareRef();
    entries.forEach(([ref], place) => writer.notePacked(ref, streamRef, place));
    const stream = PDFObjectStream.withContextAndObjects(context, entries);
    stream.updateContents(await deflate(stream.getUnencodedContents()));
    await putListed(streamRef, stream);
  }

  await writer.put(`${headerFor(context)}\n`);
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

  const Encrypt = cipher && spareRef();
  if (cipher) await writer.putObject(Encrypt, cipher.dictionary);
  await writer.finish(context, { Root, Info, Encrypt, ID: cipher?.ID ?? ID });
  return offsets;
}
