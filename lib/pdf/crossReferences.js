import { PDFCrossRefSection, PDFRef, PDFTrailerDict } from 'pdf-lib';
import { bytesOf } from './objects';

// A row is a type, then an offset or an object stream's number, then a generation or a place in that stream.
const WIDTHS = [1, 4, 2];
const ROW_BYTES = 7;
const PNG_UP = 2;
const [FREE, IN_FILE, PACKED] = [0, 1, 2];

/** Notes where objects are written. pdf-lib's own stream takes quadratic time, and has no predictor. */
export function startCrossReferences() {
  const rows = [{ number: 0, type: FREE, where: 0, detail: 0xffff }];

  function sections() {
    const index = [];
    rows.forEach(({ number }, at) => {
      if (number - 1 === rows[at - 1]?.number) index[index.length - 1] += 1;
      else index.push(number, 1);
    });
    return index;
  }

  function predictedRows() {
    const stride = 1 + ROW_BYTES;
    const bytes = new Uint8Array(rows.length * stride);
    const view = new DataView(bytes.buffer);
    rows.forEach(({ type, where, detail }, at) => {
      bytes.set([PNG_UP, type], at * stride);
      view.setUint32(at * stride + 2, where);
      view.setUint16(at * stride + 6, detail);
    });
    for (let at = bytes.length - 1; at > stride; at--) if (at % stride) bytes[at] -= bytes[at - stride];
    return bytes;
  }

  const addInFile = (ref, offset) =>
    rows.push({ number: ref.objectNumber, type: IN_FILE, where: offset, detail: ref.generationNumber });

  const addPacked = (ref, streamRef, place) =>
    rows.push({ number: ref.objectNumber, type: PACKED, where: streamRef.objectNumber, detail: place });

  const size = () => rows.at(-1).number + 1;

  function asStream(context, trailer, offset) {
    const number = size();
    addInFile(PDFRef.of(number), offset);
    const stream = context.flateStream(predictedRows(), {
      ...trailer,
      Type: 'XRef',
      Size: size(),
      Index: sections(),
      W: WIDTHS,
      DecodeParms: { Predictor: 12, Columns: ROW_BYTES },
    });
    return [`${number} 0 obj\n`, bytesOf(stream), '\nendobj'];
  }

  function asTable(context, trailer) {
    const table = PDFCrossRefSection.create();
    for (const { number, where, detail } of rows.slice(1)) table.addEntry(PDFRef.of(number, detail), where);
    return [table, PDFTrailerDict.of(context.obj({ Size: size(), ...trailer }))].map(bytesOf);
  }

  /** The parts that end a file which is `offset` bytes long so far. Only a stream can list packed objects. */
  function ending(context, trailer, offset) {
    rows.sort((a, b) => a.number - b.number);
    const form = rows.some(({ type }) => type === PACKED) ? asStream : asTable;
    return [...form(context, trailer, offset), `\nstartxref\n${offset}\n%%EOF\n`];
  }

  return { addInFile, addPacked, ending };
}
