import { createGlyphTest, maskOf } from './platformMasks';
import { clustersOf, drawable, hasEmoji, hasRightToLeft } from './scripts';

const NEEDS_SHAPING = /[\p{M}\p{Cf}]/u;

/**
 * Measures and sets text in a fontkit `font`, and in the platform's fonts where that one falls short.
 * Every length is in ems. Glyphs are looked up one by one: fontkit's shaping is too slow without a JIT.
 */
export function createTypeface(font, loadPlatformFont) {
  const glyphs = new Map();
  let platformFont, platformLacks;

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

  function kindOf(cluster) {
    if (ownWidth(cluster) !== null) return 'own';
    return hasEmoji(cluster) ? 'emoji' : 'letter';
  }

  // The platform gets a right-to-left line whole, since only it can order the words.
  function splitByFont(line) {
    if (ownWidth(line) !== null || hasRightToLeft(line)) return [line];
    const stretches = [];
    let lastKind;
    for (const cluster of clustersOf(line)) {
      const kind = kindOf(cluster);
      if (kind === lastKind) stretches[stretches.length - 1] += cluster;
      else stretches.push(cluster);
      lastKind = kind;
    }
    return stretches;
  }

  // The platform's fonts load only for text that needs them.
  async function prepare(text) {
    if (platformFont || ownWidth(text) !== null) return;
    platformFont = await loadPlatformFont();
    platformLacks = createGlyphTest(platformFont);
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

    /** The characters of `text` that no font on this device has, once each. */
    async undrawableIn(text) {
      const line = drawable(text);
      await prepare(line);
      const isMissing = (character) => !glyphOf(character) && platformLacks(character);
      return [...new Set(clustersOf(line))].filter((cluster) => [...cluster].some(isMissing));
    },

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
