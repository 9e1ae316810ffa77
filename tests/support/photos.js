// Photographs of no particular thing, made on the spot.
import { createHash } from 'node:crypto';
import sharp from 'sharp';

const SIZE = { width: 320, height: 240 };

/** The bytes of a JPEG of soft shapes that `seed` decides. `brightness` scales every pixel. */
export function photoJpeg(seed, { brightness = 1, quality = 92 } = {}) {
  const noise = createHash('shake128', { outputLength: 8 * 8 * 3 })
    .update(String(seed))
    .digest();
  const blobs = noise.map((byte) => 20 + 0.8 * byte);
  return sharp(blobs, { raw: { width: 8, height: 8, channels: 3 } })
    .resize({ ...SIZE, fit: 'fill' })
    .linear(brightness)
    .jpeg({ quality })
    .toBuffer();
}

// Seven-segment figures, so that no font is needed.
const SEGMENTS = {
  a: 'M0 0h5',
  b: 'M5 0v5',
  c: 'M5 5v5',
  d: 'M0 10h5',
  e: 'M0 5v5',
  f: 'M0 0v5',
  g: 'M0 5h5',
};
const FIGURES = ['abcdef', 'bc', 'abdeg', 'abcdg', 'bcfg', 'acdfg', 'acdefg', 'abc', 'abcdefg', 'abcdfg'];

/** SVG of a row of figures, `size` pixels high. */
export function figures(digits, { x, y, size, ink = '#222' }) {
  const paths = Array.from(digits, (digit, place) => {
    const strokes = Array.from(FIGURES[digit], (segment) => SEGMENTS[segment]).join('');
    return `<path transform="translate(${9 * place})" d="${strokes}"/>`;
  });
  const look = `stroke="${ink}" stroke-width="1.2" stroke-linecap="square"`;
  return `<g transform="translate(${x} ${y}) scale(${size / 10})" ${look}>${paths.join('')}</g>`;
}

/** A receipt on a table, with `lines` of items above its `total`. */
export function receiptJpeg(total, { lines = 8, size = 16, ink } = {}) {
  const rows = [...Array(lines).fill('4920563278'), total].map((digits, row) =>
    figures(digits, { x: 130, y: 100 + 2 * size * row, size, ink }),
  );
  const paper = '<path d="M0 0h480v640H0" fill="#654"/><path d="M90 60h260v480H90" fill="#e4e0d8"/>';
  return sharp(Buffer.from(`<svg width="480" height="640">${paper}${rows.join('')}</svg>`))
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** A photo of 720 × 480 with fine detail all over, like foliage, under an SVG `drawing`. */
export async function sceneJpeg(seed, drawing = '') {
  const size = { width: 720, height: 480, fit: 'fill' };
  const noise = createHash('shake128', { outputLength: 120 * 80 })
    .update(String(seed))
    .digest();
  const leaves = await sharp(noise, { raw: { width: 120, height: 80, channels: 1 } })
    .resize(size)
    .png()
    .toBuffer();
  const over = Buffer.from(`<svg width="720" height="480">${drawing}</svg>`);
  return sharp(await photoJpeg(seed))
    .resize(size)
    .composite([{ input: leaves, blend: 'soft-light' }, { input: over }])
    .jpeg({ quality: 92 })
    .toBuffer();
}

export const smallerCopy = async (picture, width) =>
  sharp(await picture)
    .resize(width)
    .jpeg({ quality: 60 })
    .toBuffer();

/** One shot of a burst: the picture from a hand that has moved `shake` pixels and turned a little. */
export async function shotOf(picture, shake) {
  const { width, height } = await sharp(await picture).metadata();
  return sharp(await picture)
    .rotate(shake / 10)
    .extract({ left: 8 + shake, top: 8 + shake, width: width - 24, height: height - 24 })
    .linear(1 + shake / 100)
    .jpeg({ quality: 85 })
    .toBuffer();
}
