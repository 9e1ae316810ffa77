const HAS_SHAPE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;
const TAKES_ROOM = /[\p{L}\p{N}\p{P}\p{S}\p{Zs}]/u;
const UNASSIGNED = ['\u0378', '\u{50000}'];
const SAMPLE = { size: 32, side: 48, x: 8, baseline: 36 };

const samples = new Map();
let sampler;

/** `{ width, shape }` of a character in the CSS font `font`, its width in thousandths of an em. */
function sampleOf(font, character) {
  const key = font + character;
  if (!samples.has(key)) {
    const { size, side, x, baseline } = SAMPLE;
    sampler ??= globalThis.pdfjsHost.createCanvas(side, side).getContext('2d', { willReadFrequently: true });
    sampler.clearRect(0, 0, side, side);
    sampler.font = font;
    sampler.fillText(character, x, baseline);
    const shape = sampler.getImageData(0, 0, side, side).data.reduce((hash, byte) => (hash * 31 + byte) | 0);
    samples.set(key, { shape, width: (sampler.measureText(character).width * 1000) / size });
  }
  return samples.get(key);
}

// A canvas does not say that it lacks a character, but draws the same box as for an unassigned one.
const comesOutAsBox = (font, character) =>
  UNASSIGNED.some((none) => sampleOf(font, none).shape === sampleOf(font, character).shape);

/**
 * Looks over glyphs that are about to be drawn in the pdf.js `font`, which the canvas knows as `cssFont`.
 * Warns of each that will be missing, as pdf.js does not.
 */
export function reviewGlyphs(glyphs, font, cssFont) {
  const standIn = font.missingFile && cssFont.replace(/[\d.]+px/, `${SAMPLE.size}px`);
  for (const glyph of glyphs) {
    if (typeof glyph === 'number') continue;
    const character = standIn ? glyph.fontChar : glyph.unicode;
    const isMissing = () => !glyph.isInFont || (standIn && comesOutAsBox(standIn, character));
    if (HAS_SHAPE.test(character) && isMissing()) globalThis.pdfjsHost.warn('A glyph could not be drawn');
    // A standard font need not state its widths, and those that pdf.js knows are for Latin only.
    if (standIn && glyph.width === 0 && TAKES_ROOM.test(character))
      glyph.width = sampleOf(standIn, character).width;
  }
}
