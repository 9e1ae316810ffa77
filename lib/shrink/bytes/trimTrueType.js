import { toLatin1 } from '../../base64';

// A PDF has placed every glyph already, so the tables for layout and for screens' bitmaps go unread.
const UNREAD = new Set(
  'BASE DSIG EBDT EBLC EBSC GDEF GPOS GSUB JSTF LTSH MATH PCLT VDMX Zapf feat hdmx just kern kerx meta mort morx prop trak'.split(
    ' ',
  ),
);
const VERSIONS = ['\0\x01\0\0', 'true', 'OTTO'];
const SPACE_GLYPH = 3;
const HEADER_BYTES = 12;
const RECORD_BYTES = 16;
const WHOLE_FONT_CHECKSUM = 0xb1b0afba;

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const padded = (length) => Math.ceil(length / 4) * 4;

function readTables(font) {
  const view = viewOf(font);
  const tables = new Map();
  for (let index = 0; index < view.getUint16(4); index++) {
    const at = HEADER_BYTES + index * RECORD_BYTES;
    const [start, length] = [view.getUint32(at + 8), view.getUint32(at + 12)];
    if (start + length > font.length) throw new Error('A table lies outside the font');
    tables.set(toLatin1(font.subarray(at, at + 4)), font.slice(start, start + length));
  }
  return tables;
}

function checksum(view, start, length) {
  let sum = 0;
  for (let at = start; at < start + length; at += 4) sum = (sum + view.getUint32(at)) >>> 0;
  return sum;
}

function writeTables(version, tables) {
  let start = HEADER_BYTES + tables.size * RECORD_BYTES;
  const font = new Uint8Array(
    [...tables.values()].reduce((total, { length }) => total + padded(length), start),
  );
  const view = viewOf(font);
  const power = Math.floor(Math.log2(tables.size));
  const searchRange = RECORD_BYTES << power;
  font.set(version);
  [tables.size, searchRange, power, tables.size * RECORD_BYTES - searchRange].forEach((value, index) =>
    view.setUint16(4 + 2 * index, value),
  );
  let adjustmentAt;
  [...tables.keys()].sort().forEach((tag, index) => {
    const table = tables.get(tag);
    const at = HEADER_BYTES + index * RECORD_BYTES;
    font.set(table, start);
    if (tag === 'head') view.setUint32((adjustmentAt = start + 8), 0);
    font.set(
      [...tag].map((letter) => letter.charCodeAt(0)),
      at,
    );
    view.setUint32(at + 4, checksum(view, start, table.length));
    view.setUint32(at + 8, start);
    view.setUint32(at + 12, table.length);
    start += padded(table.length);
  });
  if (adjustmentAt) view.setUint32(adjustmentAt, WHOLE_FONT_CHECKSUM - checksum(view, 0, font.length));
  return font;
}

/** A subset often keeps the widths of thousands of glyphs that it has emptied. A PDF lists widths itself. */
function blankUnusedMetrics(tables) {
  const needed = ['head', 'hhea', 'loca', 'hmtx'];
  if (!needed.every((tag) => tables.has(tag))) return;
  const [head, hhea, loca] = needed.map((tag) => viewOf(tables.get(tag)));
  const offsetBytes = head.getUint16(50) ? 4 : 2;
  const startOf = (glyph) => (offsetBytes === 4 ? loca.getUint32(glyph * 4) : loca.getUint16(glyph * 2));
  // The last of these glyphs gives its width to all that follow.
  const withWidths = hhea.getUint16(34);
  for (let glyph = SPACE_GLYPH + 1; (glyph + 2) * offsetBytes <= loca.byteLength; glyph++) {
    if (startOf(glyph) !== startOf(glyph + 1) || glyph === withWidths - 1) continue;
    const at = 2 * (glyph + Math.min(glyph, withWidths));
    tables.get('hmtx').fill(0, at, at + (glyph < withWidths ? 4 : 2));
  }
}

/** A TrueType or OpenType font without the tables that no PDF reader uses. Other fonts stay as they are. */
export function trimTrueType(font) {
  const version = font.subarray(0, 4);
  if (!VERSIONS.includes(toLatin1(version))) return font;
  const tables = new Map([...readTables(font)].filter(([tag]) => !UNREAD.has(tag)));
  blankUnusedMetrics(tables);
  return writeTables(version, tables);
}
