// What a file really is, from its own bytes and whatever its name says. A `file` here is
// `{ size, read(start, length) }`, so that nothing is read whole.
import { hasEndMark, textOf, uint32 } from './headers/bytes';
import { readDng } from './headers/dng';
import { readHeif } from './headers/heif';
import { readJpeg } from './headers/jpeg';
import { readWebp } from './headers/webp';

const HEIF_BRANDS = /hei[cxms]|hev[cx]|mif1|msf1/;
// Readers accept this much before a PDF's signature.
const PDF_SIGNATURE_REACH = 1024;

const brandsOf = (start) => textOf(start, 8, uint32(start, 0) - 8);

function typeOf(start) {
  const text = textOf(start, 0, start.length);
  if (text.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (text.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
  if (text.startsWith('RIFF') && text.startsWith('WEBP', 8)) return 'webp';
  if (text.length >= 8 && (text.startsWith('II*\0') || text.startsWith('MM\0*'))) return 'dng';
  if (text.startsWith('ftyp', 4)) {
    if (/avi[fs]/.test(brandsOf(start))) return 'avif';
    return HEIF_BRANDS.test(brandsOf(start)) ? 'heic' : null;
  }
  return text.includes('%PDF-') ? 'pdf' : null;
}

async function readPng(file, start) {
  const size = { width: uint32(start, 16), height: uint32(start, 20) };
  return { ...size, transparent: true, isWhole: await hasEndMark(file, 'IEND', 24) };
}

const readAvif = async (file, start) => ({
  ...(await readHeif(file)),
  isAnimated: brandsOf(start).includes('avis'),
});

const IMAGE_READERS = {
  jpeg: readJpeg,
  png: readPng,
  heic: readHeif,
  avif: readAvif,
  webp: readWebp,
  dng: readDng,
};

/**
 * `type` is 'jpeg', 'png', 'heic', 'avif', 'webp', 'dng', 'pdf' or null. An image also has `isWhole`, its
 * `width` and `height` as stored, before any orientation, and where they apply `isAnimated` and
 * `transparent`, which says that it may be.
 */
export async function readFileHeader(file) {
  const start = await file.read(0, PDF_SIGNATURE_REACH);
  const type = typeOf(start);
  return { type, ...(await IMAGE_READERS[type]?.(file, start)) };
}
