export const CHUNK = 65_536;

export const textOf = (bytes, start, length) => String.fromCharCode(...bytes.subarray(start, start + length));
export const uint16 = (bytes, at) => bytes[at] * 0x100 + bytes[at + 1];
export const uint32 = (bytes, at) => uint16(bytes, at) * 0x10000 + uint16(bytes, at + 2);
export const littleEndian = (bytes, at, length) =>
  bytes.subarray(at, at + length).reduceRight((value, byte) => value * 0x100 + byte, 0);

/** Where `mark` occurs in `bytes`, from `from` on, or -1. */
export function indexOfMark(bytes, mark, from = 0) {
  const first = mark.charCodeAt(0);
  let at = bytes.indexOf(first, from);
  while (at >= 0 && textOf(bytes, at, mark.length) !== mark) at = bytes.indexOf(first, at + 1);
  return at;
}

// From the end backwards, as phones append videos and depth maps after the picture's end mark.
export async function hasEndMark(file, mark, from, to = file.size) {
  for (let end = to; end > from; end -= CHUNK) {
    const start = Math.max(from, end - CHUNK);
    if (indexOfMark(await file.read(start, end - start + mark.length), mark) >= 0) return true;
  }
  return false;
}
