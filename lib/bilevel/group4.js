// CCITT Group 4 (ITU-T T.6), whose names a0, a1, b1 and b2 are kept. Hermes has no JIT, so the work is
// done per colour change and per 32 pixels, never per pixel.
import { RUN_CODES, parseCodes } from './runCodes';

const [PASS, HORIZONTAL, END_OF_LINE] = parseCodes('0001 001 000000000001');
// Indexed by a1 - b1 + 3.
const VERTICAL = parseCodes('0000010 000010 010 1 011 000011 0000011');
const LONGEST_RUN_CODE = 2560;
// Room for the three end marks that follow a row's changes.
const END_MARKS = 3;
// No colour change costs more than 16 bits, long runs aside.
const MAX_BYTES_PER_PIXEL = 2;

/** Fills `changes` with each x at which the row's colour differs from the pixel before. */
function findChanges(view, start, width, changes) {
  const { clz32 } = Math;
  let count = 0;
  let lastPixel = 0;
  for (let x = 0, at = start; x < width; x += 32, at += 4) {
    const word = view.getInt32(at);
    if (word === lastPixel) continue;
    let edges = word ^ ((word >>> 1) | (lastPixel << 31));
    lastPixel = -(word & 1) | 0;
    while (edges !== 0) {
      const bit = clz32(edges);
      changes[count++] = x + bit;
      edges &= 0x7fffffff >> bit;
    }
  }
  while (count > 0 && changes[count - 1] >= width) count--;
  changes.fill(width, count, count + END_MARKS);
}

/**
 * Encodes one-bit rows: `bits` holds `height` rows of `stride` bytes, leftmost pixel in the high bit, 1 for
 * black. Bits beyond `width` are ignored.
 */
export function encodeGroup4({ bits, width, height, stride }) {
  // The last word of the last row may reach past the end.
  const padded = new Uint8Array(bits.length + 4);
  padded.set(bits);
  const view = new DataView(padded.buffer);
  const rowRoom = width * MAX_BYTES_PER_PIXEL + 16;
  let output = new Uint8Array(rowRoom + (bits.length >> 3));
  let length = 0;
  let pending = 0;
  let pendingCount = 0;

  function put(code) {
    const size = code & 15;
    const value = (pending << size) | (code >> 4);
    let count = pendingCount + size;
    while (count >= 8) output[length++] = value >> (count -= 8);
    pending = value & 0xff;
    pendingCount = count;
  }

  function putRun(run, colour) {
    const codes = RUN_CODES[colour];
    for (; run >= LONGEST_RUN_CODE + 64; run -= LONGEST_RUN_CODE) put(codes[codes.length - 1]);
    if (run >= 64) put(codes[63 + (run >> 6)]);
    put(codes[run & 63]);
  }

  // A change at an even index turns the row black, so an index's parity is the colour to its left.
  function putRow(row, above) {
    let a0 = -1;
    let a = 0;
    let b = 0;
    while (a0 < width) {
      while (above[b] <= a0) b += 2;
      const a1 = row[a];
      const shift = a1 - above[b];
      if (above[b + 1] < a1) {
        put(PASS);
        a0 = above[b + 1];
      } else if (shift >= -3 && shift <= 3) {
        put(VERTICAL[shift + 3]);
        a0 = a1;
        a++;
        b = b > 0 ? b - 1 : 1;
      } else {
        put(HORIZONTAL);
        putRun(a0 < 0 ? a1 : a1 - a0, a & 1);
        a0 = row[a + 1];
        putRun(a0 - a1, ~a & 1);
        a += 2;
      }
    }
  }

  let above = new Int32Array(width + 32 + END_MARKS).fill(width);
  let row = new Int32Array(above.length);
  for (let y = 0; y < height; y++) {
    if (length + rowRoom > output.length) {
      const larger = new Uint8Array(output.length * 2);
      larger.set(output);
      output = larger;
    }
    findChanges(view, y * stride, width, row);
    putRow(row, above);
    [above, row] = [row, above];
  }
  put(END_OF_LINE);
  put(END_OF_LINE);
  if (pendingCount > 0) output[length++] = pending << (8 - pendingCount);
  return output.slice(0, length);
}
