import { core } from './core';
import { SOUNDNESS_TESTS, textOf } from './soundData';

// Runs are tried longest first. After this many sound objects, the rest are taken for more of the same.
const MOST_SOUND_OBJECTS = 12;
const LARGEST_CHECKED_OBJECT = 32 * 2 ** 20;
// Some writers pad a file with zeros after these.
const BETWEEN_OBJECTS = /(endobj|%%EOF)\s*$/;
const LOOK_BACK = 32;
const DRAWING_OPERATORS = /[\d)>\]]\s*(Tj|TJ|Tf|cm|re|l|c)\s[ -~\s]{32}/;
const INLINE_IMAGE = /\sID\s/;

/** Where each object lies in the file, in order: `{ ref, start, end }`. */
function extentsOf({ xref, stream }) {
  const count = xref.getNewTemporaryRef().num;
  xref.resetNewTemporaryRef();
  const objects = [];
  for (let number = 0; number < count; number++) {
    const entry = xref.getEntry(number);
    if (entry?.uncompressed)
      objects.push({ ref: core.Ref.get(number, entry.gen), start: entry.offset + stream.start });
  }
  objects.sort((a, b) => a.start - b.start);
  return objects.map((object, index) => ({ ...object, end: objects[index + 1]?.start ?? stream.end }));
}

function holdsText(value, text) {
  if (typeof value === 'string') return value.includes(text);
  const parts = value instanceof core.Dict ? [...value.getRawValues()] : value;
  return Array.isArray(parts) && parts.some((part) => holdsText(part, text));
}

// Zeros are at home in any unfiltered data but metadata and drawing instructions.
function isText(dict, bytes) {
  if (dict.getRaw('Subtype')?.name === 'XML') return true;
  if (dict.has('Subtype') && dict.getRaw('Subtype').name !== 'Form') return false;
  if (dict.has('Params') || dict.getRaw('Type')?.name === 'EmbeddedFile') return false;
  const text = textOf(bytes);
  return DRAWING_OPERATORS.test(text) && !INLINE_IMAGE.test(text);
}

async function isSoundStream(xref, stream, runs) {
  const { dict } = stream;
  const stored = stream.getOriginalStream();
  // pdf.js puts an empty stream in the place of one whose first bytes make no sense.
  if (stored.end === 0) return false;
  const inside = runs
    .filter(({ start, end }) => start < stored.end && end > stored.start)
    .map(({ start, end }) => ({ start: start - stored.start, end: end - stored.start }));
  if (inside.length === 0) return true;
  if (xref.encrypt && !['XRef', 'Metadata'].includes(dict.getRaw('Type')?.name)) return false;
  const bytes = stored.getByteRange(stored.start, stored.end);
  const filter = await xref.fetchIfRefAsync([await dict.getAsync('Filter')].flat()[0]);
  return filter ? (SOUNDNESS_TESTS[filter.name]?.(bytes, inside) ?? true) : !isText(dict, bytes);
}

async function textAt(manager, start, end) {
  await manager.requestRange(start, end);
  return textOf(manager.pdfDocument.stream.getByteRange(start, end));
}

async function isSoundObject(manager, { ref, start: objectStart }, runs) {
  const { xref } = manager.pdfDocument;
  // Strings are wanted as they are stored, without decryption.
  const object = await xref.fetchAsync(ref, true).catch(() => null);
  if (object === null) return false;
  if (object instanceof core.BaseStream) return isSoundStream(xref, object, runs);
  for (const { start, end } of runs) {
    const isPastTheObject = (await textAt(manager, objectStart, start)).includes('endobj');
    if (!isPastTheObject && !holdsText(object, '\0'.repeat(end - start))) return false;
  }
  return true;
}

/** The numbers of a PDF's objects that were overwritten by any of the `runs` of zeros, `{ start, end }`. */
export async function findDamagedObjects(manager, runs) {
  const objects = extentsOf(manager.pdfDocument);
  const damaged = new Set();
  const suspects = new Map();

  for (const run of runs) {
    const touched = objects.filter(({ start, end }) => start < run.end && end > run.start);
    const lost = touched.filter(({ start }) => start >= run.start);
    const cut = touched.find(({ start }) => start < run.start);
    lost.forEach(({ ref }) => damaged.add(ref.num));
    if (!cut || BETWEEN_OBJECTS.test(await textAt(manager, Math.max(0, run.start - LOOK_BACK), run.start)))
      continue;
    if (lost.length > 0) damaged.add(cut.ref.num);
    else suspects.set(cut, [...(suspects.get(cut) ?? []), run]);
  }

  let sound = 0;
  for (const [object, itsRuns] of suspects) {
    if (object.end - object.start > LARGEST_CHECKED_OBJECT) continue;
    if (!(await isSoundObject(manager, object, itsRuns))) damaged.add(object.ref.num);
    else if (++sound === MOST_SOUND_OBJECTS) break;
  }
  return [...damaged];
}
