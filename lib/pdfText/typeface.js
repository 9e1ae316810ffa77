import { clustersOf, drawable, hasRightToLeft } from './scripts';

const NEEDS_SHAPING = /[\p{M}\p{Cf}]/u;

/**
 * Measures and sets text in a fontkit `font`, and in the platform's fonts where that one falls short.
 * Every length is in ems. Glyphs are looked up one by one: fontkit's shaping is too slow without a JIT.
 */
export function createTypeface(font, loadPlatformFont) {
  const glyphs = new Map();
  let platformFont;

  function glyphOf(character) {
    if (!glyphs.has(character)) {
      const codePoint = character.codePointAt(0);
      const usable = font.hasGlyphForCodePoint(codePoint) && !NEEDS_SHAPING.test(character);
      const glyph = usable ? font.glyphForCodePoint(codePoint) : null;
      glyphs.set(character, glyph && { glyph, advance: glyph.advanceWidth / font.unitsPerEm });
    }
    return glyphs.get(character);
  }

  // Null when the font cannot draw all of the text.
  function ownWidth(text) {
    let width = 0;
    for (const character of text) {
      const found = glyphOf(character);
      if (!found) return null;
      width += found.advance;
    }
    return width;
  }

  // The platform gets a right-to-left line whole, since only it can order the words.
  function splitByFont(line) {
    if (ownWidth(line) !== null || hasRightToLeft(line)) return [line];
    const stretches = [];
    let wasOwn;
    for (const cluster of clustersOf(line)) {
      const isOwn = ownWidth(cluster) !== null;
      if (isOwn === wasOwn) stretches[stretches.length - 1] += cluster;
      else stretches.push(cluster);
      wasOwn = isOwn;
    }
    return stretches;
  }

  // The platform's fonts load only for text that needs them.
  async function prepare(text) {
    if (!platformFont && ownWidth(text) === null) platformFont = await loadPlatformFont();
  }

  function runsOf(line) {
    let x = 0;
    return splitByFont(line).map((text) => {
      const own = ownWidth(text);
      const run = { text, x, width: own ?? platformFont.widthOf(text), isOwn: own !== null };
      x += run.width;
      return run;
    });
  }

  return {
    font,
    glyphOf,
    prepare,
    widthOf: (line) => ownWidth(line) ?? runsOf(line).reduce((sum, run) => sum + run.width, 0),
    platformWidthOf: (line) => platformFont.widthOf(line),

    /** Gives `{ width, runs }`. A run that the font cannot draw has a `mask`, at `pixelsPerEm(width)`. */
    async setLine(text, pixelsPerEm) {
      const line = drawable(text);
      await prepare(line);
      const runs = runsOf(line);
      const width = runs.reduce((sum, run) => sum + run.width, 0);
      for (const run of runs) {
        if (!run.isOwn && run.width > 0) run.mask = maskOf(platformFont, run, pixelsPerEm(width));
      }
      return { width, runs };
    },
  };
}

// Room around the baseline for stacked vowel signs, deep tails and overhangs.
const MARGIN = { side: 0.25, above: 1.4, below: 0.7 };

function maskOf(platformFont, run, pixelsPerEm) {
  const x = Math.ceil(MARGIN.side * pixelsPerEm);
  const baseline = Math.ceil(MARGIN.above * pixelsPerEm);
  const width = Math.ceil(run.width * pixelsPerEm) + 2 * x;
  const height = baseline + Math.ceil(MARGIN.below * pixelsPerEm);
  const bitmap = platformFont.draw(run.text, { size: pixelsPerEm, x, baseline, width, height });
  return { bitmap, pixelsPerEm, left: run.x - x / pixelsPerEm, top: baseline / pixelsPerEm };
}
