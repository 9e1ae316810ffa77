import { PDFString, mergeUint8Arrays } from 'pdf-lib';

const PDF_UNITS_PER_EM = 1000;
const MAX_CMAP_SECTION = 100;

const hex = (number) => number.toString(16).padStart(4, '0');

// As part of a PDF string: half the length of hexadecimal, and so half the time to compress.
const twoBytes = (number) =>
  String.fromCharCode(number >> 8, number & 0xff)
    .replace(/[()\\]/g, '\\$&')
    .replace(/\r/g, '\\r');

/**
 * A PDF font that holds only the glyphs used. Unlike pdf-lib's, it also gives a code to characters that
 * the typeface lacks (with a blank glyph), so that text drawn as a mask can be searched and copied.
 */
export function createSubsetFont(context, typeface) {
  const { font } = typeface;
  const ref = context.nextRef();
  const codes = new Map();
  const glyphFor = (character) => typeface.glyphOf(character) ?? typeface.glyphOf(' ');

  function encode(text) {
    let encoded = '';
    for (const character of text) {
      if (!codes.has(character)) codes.set(character, twoBytes(codes.size + 1));
      encoded += codes.get(character);
    }
    return `(${encoded})`;
  }

  async function embed() {
    const characters = [...codes.keys()];
    const subset = font.createSubset();
    const glyphIds = [0, ...characters.map((character) => subset.includeGlyph(glyphFor(character).glyph))];
    const scaled = (units) => Math.round((units * PDF_UNITS_PER_EM) / font.unitsPerEm);
    const compressed = (contents, entries) => context.register(context.flateStream(contents, entries));
    const name = `${subsetTag(ref)}+${font.postscriptName}`;
    const file = await bytesOf(subset);

    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: name,
      Flags: 4,
      FontBBox: [font.bbox.minX, font.bbox.minY, font.bbox.maxX, font.bbox.maxY].map(scaled),
      ItalicAngle: 0,
      Ascent: scaled(font.ascent),
      Descent: scaled(font.descent),
      CapHeight: scaled(font.capHeight),
      StemV: 0,
      FontFile2: compressed(file, { Length1: file.length }),
    });
    const descendant = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: name,
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
      FontDescriptor: context.register(descriptor),
      CIDToGIDMap: compressed(Uint8Array.from(glyphIds.flatMap((id) => [id >> 8, id & 0xff]))),
      W: [1, characters.map((character) => scaled(glyphFor(character).glyph.advanceWidth))],
    });
    context.assign(
      ref,
      context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: name,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(descendant)],
        ToUnicode: compressed(unicodeMap(characters)),
      }),
    );
  }

  const widthOf = (text) => [...text].reduce((sum, character) => sum + glyphFor(character).advance, 0);

  return { ref, encode, widthOf, embed };
}

// Six capitals that differ between the subsets in one file, or readers may take one for another.
function subsetTag(ref) {
  const digits = String(ref.objectNumber).padStart(6, '0').slice(-6);
  return digits.replace(/\d/g, (digit) => 'ABCDEFGHIJ'[digit]);
}

function bytesOf(subset) {
  return new Promise((resolve, reject) => {
    const parts = [];
    subset
      .encodeStream()
      .on('data', (part) => parts.push(part))
      .on('end', () => resolve(mergeUint8Arrays(parts)))
      .on('error', reject);
  });
}

function unicodeMap(characters) {
  const utf16 = (character) => character.split('').map((unit) => hex(unit.charCodeAt(0)));
  const pairs = characters.map((character, index) => `<${hex(index + 1)}> <${utf16(character).join('')}>`);
  const sections = [];
  for (let start = 0; start < pairs.length; start += MAX_CMAP_SECTION) {
    const section = pairs.slice(start, start + MAX_CMAP_SECTION);
    sections.push(`${section.length} beginbfchar`, ...section, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...sections,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}
