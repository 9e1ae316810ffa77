import fontkit from '@pdf-lib/fontkit';

// Each emoji's layers, from the bottom: a character of the plain font, in a colour that Android's emoji has.
const EMOJI = {
  '⚪': [['●', 0xe0e0e0]],
  '✅': [
    ['●', 0x7cb342],
    ['√', 0xffffff],
  ],
  '🟡': [['●', 0xffcc32]],
  '🟢': [['●', 0x7cb342]],
};

const words = (...values) => Buffer.from(Uint16Array.from(values.flat()).buffer).swap16();
const long = (value) => [value >>> 16, value & 0xffff];

function fontFile(tables) {
  const tags = Object.keys(tables).sort();
  const bodies = tags.map((tag) => Buffer.concat([tables[tag]], Math.ceil(tables[tag].length / 4) * 4));
  let end = 12 + 16 * tags.length;
  const directory = tags.flatMap((tag, index) => {
    end += bodies[index].length;
    return [Buffer.from(tag), words(long(0), long(end - bodies[index].length), long(tables[tag].length))];
  });
  return Buffer.concat([words(1, 0, tags.length, 0, 0, 0), ...directory, ...bodies]);
}

/** A colour font of a few emoji, made from the shapes in a plain TrueType file. */
export function emojiFontFrom(file) {
  const font = fontkit.create(file);
  const kept = ['head', 'hhea', 'hmtx', 'maxp', 'loca', 'glyf', 'name', 'OS/2'].map((tag) => {
    const { offset, length } = font.directory.tables[tag];
    return [tag, file.subarray(offset, offset + length)];
  });
  const idOf = (character) => font.glyphForCodePoint(character.codePointAt(0)).id;
  const layers = Object.values(EMOJI).flat();
  const emoji = Object.entries(EMOJI).map(([character, own], index) => ({
    code: long(character.codePointAt(0)),
    id: idOf('A') + index,
    range: [layers.indexOf(own[0]), own.length],
  }));
  const count = emoji.length;
  return fontFile({
    ...Object.fromEntries(kept),
    cmap: Buffer.concat([
      words(0, 1, 3, 10, long(12), 12, 0, long(16 + 12 * count), long(0), long(count)),
      ...emoji.map(({ code, id }) => words(code, code, long(id))),
    ]),
    COLR: Buffer.concat([
      words(0, count, long(14), long(14 + 6 * count), layers.length),
      ...emoji.map(({ id, range }) => words(id, range)),
      ...layers.map(([shape], index) => words(idOf(shape), index)),
    ]),
    CPAL: Buffer.concat([
      words(0, layers.length, 1, layers.length, long(14), 0),
      ...layers.map(([, color]) => Buffer.of(color, color >> 8, color >> 16, 0xff)),
    ]),
  });
}
