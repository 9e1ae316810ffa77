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

  return {
    addInFile: (ref, offset) =>
      rows.push({ number: ref.objectNumber, type: IN_FILE, where: offset, detail: ref.generationNumber }),
    addPacked: (ref, streamRef, place) =>
      rows.push({ number: ref.objectNumber, type: PACKED, where: streamRef.objectNumber, detail: place }),
    toStream(context, trailer) {
      rows.sort((a, b) => a.number - b.number);
      return context.flateStream(predictedRows(), {
        ...trailer,
        Type: 'XRef',
        Size: rows.at(-1).number + 1,
        Index: sections(),
        W: WIDTHS,
        DecodeParms: { Predictor: 12, Columns: ROW_BYTES },
      });
    },
  };
}
