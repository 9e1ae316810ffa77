const TIFF = 2;
const [SUB, UP] = [1, 2];

function nearest(left, above, corner) {
  const fromLeft = Math.abs(above - corner);
  const fromAbove = Math.abs(left - corner);
  const fromCorner = Math.abs(left + above - 2 * corner);
  if (fromLeft <= fromAbove && fromLeft <= fromCorner) return left;
  return fromAbove <= fromCorner ? above : corner;
}

const GUESSES = [() => 0, (left) => left, (_, above) => above, (left, above) => (left + above) >> 1, nearest];

/** Undoes what a stream's DecodeParms describe, which pdf-lib ignores. It overwrites `bytes`. */
export function undoPredictor(bytes, { Predictor = 1, Colors = 1, BitsPerComponent = 8, Columns = 1 }) {
  if (Predictor < TIFF) return bytes;
  const step = Math.ceil((Colors * BitsPerComponent) / 8);
  const width = Math.ceil((Colors * BitsPerComponent * Columns) / 8);
  if (!(width > 0) || (Predictor === TIFF && BitsPerComponent !== 8)) throw new Error('Not rows of bytes');
  let to = 0;
  for (let from = 0; from < bytes.length;) {
    const guess = GUESSES[Predictor === TIFF ? SUB : bytes[from++]];
    for (let column = 0; column < width && from < bytes.length; column++, to++) {
      const left = column < step ? 0 : bytes[to - step];
      const above = to < width ? 0 : bytes[to - width];
      const corner = column < step || to < width ? 0 : bytes[to - width - step];
      bytes[to] = bytes[from++] + guess(left, above, corner);
    }
  }
  return bytes.subarray(0, to);
}

/** Rows of `width` bytes as their differences from the row above, and the DecodeParms that say so. */
export function predictFromAbove(bytes, width) {
  const rows = new Uint8Array(bytes.length + bytes.length / width);
  for (let from = 0, to = 0; from < bytes.length; from++) {
    if (from % width === 0) rows[to++] = UP;
    rows[to++] = bytes[from] - (from < width ? 0 : bytes[from - width]);
  }
  return { rows, parameters: { Predictor: 10 + UP, Columns: width } };
}
