// What a file really is, from its own bytes and whatever its name says. A `file` here is
// `{ size, read(start, length) }`, so that nothing is read whole.

const CHUNK = 65_536;
const HEIF_BRANDS = /hei[cxms]|hev[cx]|mif1|msf1/;
// Readers accept this much before a PDF's signature.
const PDF_SIGNATURE_REACH = 1024;

const textOf = (bytes, start, length) => String.fromCharCode(...bytes.subarray(start, start + length));
const uint16 = (bytes, at) => bytes[at] * 0x100 + bytes[at + 1];
const uint32 = (bytes, at) => uint16(bytes, at) * 0x10000 + uint16(bytes, at + 2);

function typeOf(start) {
  const text = textOf(start, 0, start.length);
  if (text.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (text.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
  if (text.startsWith('ftyp', 4)) {
    const brands = text.slice(8, uint32(start, 0));
    return HEIF_BRANDS.test(brands) && !brands.includes('avif') ? 'heic' : null;
  }
  return text.includes('%PDF-') ? 'pdf' : null;
}

/** Where `mark` occurs in `bytes`, from `from` on, or -1. */
function indexOfMark(bytes, mark, from = 0) {
  const first = mark.charCodeAt(0);
  let at = bytes.indexOf(first, from);
  while (at >= 0 && textOf(bytes, at, mark.length) !== mark) at = bytes.indexOf(first, at + 1);
  return at;
}

// From the end backwards, as phones append videos and depth maps after the picture's end mark.
async function hasEndMark(file, mark, from) {
  for (let end = file.size; end > from; end -= CHUNK) {
    const start = Math.max(from, end - CHUNK);
    if (indexOfMark(await file.read(start, end - start + mark.length), mark) >= 0) return true;
  }
  return false;
}

const isFrameMarker = (marker) => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

async function readJpeg(file) {
  let start = 0;
  let bytes = await file.read(0, CHUNK);
  for (let at = 2; at + 9 <= file.size;) {
    if (at + 9 > start + bytes.length) {
      start = at;
      bytes = await file.read(start, CHUNK);
    }
    const here = at - start;
    const marker = bytes[here + 1];
    if (bytes[here] !== 0xff || marker === 0xff || marker === 0) {
      // Decoders skip padding between segments.
      const next = bytes.indexOf(0xff, here + 1);
      at = start + (next < 0 ? bytes.length : next);
    } else if (isFrameMarker(marker)) {
      const size = { width: uint16(bytes, here + 7), height: uint16(bytes, here + 5) };
      return { ...size, isWhole: await hasEndMark(file, '\xff\xd9', at) };
    } else {
      at += 2 + uint16(bytes, here + 2);
    }
  }
  return { isWhole: false };
}

async function readPng(file, start) {
  const size = { width: uint32(start, 16), height: uint32(start, 20) };
  return { ...size, isWhole: await hasEndMark(file, 'IEND', 24) };
}

// The picture is the largest image in the file; the others are its tiles and thumbnails.
function largestHeifImage(meta) {
  let largest = { width: 0, height: 0 };
  for (let at = indexOfMark(meta, 'ispe'); at >= 0; at = indexOfMark(meta, 'ispe', at + 1)) {
    const [width, height] = [uint32(meta, at + 8), uint32(meta, at + 12)];
    if (width * height > largest.width * largest.height) largest = { width, height };
  }
  return largest;
}

async function readHeic(file) {
  let size = null;
  let hasData = false;
  for (let at = 0; at + 16 <= file.size && !(size && hasData);) {
    const box = await file.read(at, 16);
    const stated = uint32(box, 0);
    const length = stated === 1 ? uint32(box, 8) * 2 ** 32 + uint32(box, 12) : stated || file.size - at;
    if (length < 8 || at + length > file.size) break;
    const name = textOf(box, 4, 4);
    if (name === 'meta') size = largestHeifImage(await file.read(at, Math.min(length, 16 * CHUNK)));
    hasData ||= name === 'mdat';
    at += length;
  }
  return { ...size, isWhole: Boolean(size && hasData) };
}

const IMAGE_READERS = { jpeg: readJpeg, png: readPng, heic: readHeic };

/**
 * `type` is 'jpeg', 'png', 'heic', 'pdf' or null. An image also has `isWhole`, and its `width` and `height`
 * as stored, before any orientation.
 */
export async function readFileHeader(file) {
  const start = await file.read(0, PDF_SIGNATURE_REACH);
  const type = typeOf(start);
  return { type, ...(await IMAGE_READERS[type]?.(file, start)) };
}
