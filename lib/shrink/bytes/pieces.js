export function joinBytes(pieces) {
  const joined = new Uint8Array(pieces.reduce((total, { length }) => total + length, 0));
  let at = 0;
  for (const piece of pieces) {
    joined.set(piece, at);
    at += piece.length;
  }
  return joined;
}

/** A function that gives the next `length` of `bytes` at each call. */
export function cutter(bytes) {
  let at = 0;
  return (length) => bytes.subarray(at, (at += length));
}
