// fflate reads a ZIP only whole, or by searching every byte for the next entry. This reads it in ranges.

const END = 0x06054b50;
const ZIP64_LOCATOR = 0x07064b50;
const ENTRY = 0x02014b50;
const LOCAL_HEADER = 0x04034b50;
const [END_BYTES, LOCATOR_BYTES, ZIP64_END_BYTES, ENTRY_BYTES, LOCAL_BYTES] = [22, 20, 56, 46, 30];
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 100e6;
const IN_ZIP64_FIELD = 0xffffffff;

/** The file is no whole ZIP. */
export class BrokenZip extends Error {}

function fieldsOf(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const within = (at, length) => {
    if (at < 0 || at + length > bytes.length) throw new BrokenZip();
    return at;
  };
  const short = (at) => view.getUint16(within(at, 2), true);
  const long = (at) => view.getUint32(within(at, 4), true);
  return { bytes, short, long, wide: (at) => long(at) + long(at + 4) * 2 ** 32 };
}

async function findDirectory({ size, read }) {
  const tailBytes = Math.min(size, LOCATOR_BYTES + END_BYTES + MAX_COMMENT_BYTES);
  const tail = fieldsOf(await read(size - tailBytes, tailBytes));
  let end = tailBytes - END_BYTES;
  while (tail.long(end) !== END) end--;
  if (end < LOCATOR_BYTES || tail.long(end - LOCATOR_BYTES) !== ZIP64_LOCATOR) {
    return { length: tail.long(end + 12), start: tail.long(end + 16) };
  }
  const wideEnd = fieldsOf(await read(Math.min(size, tail.wide(end - LOCATOR_BYTES + 8)), ZIP64_END_BYTES));
  return { length: wideEnd.wide(40), start: wideEnd.wide(48) };
}

function entryAt({ bytes, short, long, wide }, at) {
  if (long(at) !== ENTRY) throw new BrokenZip();
  const extras = at + ENTRY_BYTES + short(at + 28);
  let wideAt = null;

  function widened(field) {
    if (long(at + field) !== IN_ZIP64_FIELD) return long(at + field);
    if (wideAt === null) for (wideAt = extras; short(wideAt) !== 1;) wideAt += 4 + short(wideAt + 2);
    wideAt += 8;
    return wide(wideAt - 4);
  }

  return {
    name: new TextDecoder().decode(bytes.subarray(at + ENTRY_BYTES, extras)),
    isStored: short(at + 10) === 0,
    crc: long(at + 16),
    size: widened(24),
    packedSize: widened(20),
    headerAt: widened(42),
    next: extras + short(at + 30) + short(at + 32),
  };
}

/** The entries of a ZIP, `{ size, read(start, length) }`, each `{ name, isStored, crc, size, packedSize }`. */
export async function listEntries(file) {
  const { start, length } = await findDirectory(file);
  if (start + length > file.size || length > MAX_DIRECTORY_BYTES) throw new BrokenZip();
  const directory = fieldsOf(await file.read(start, length));
  const entries = [];
  for (let at = 0; at < length; at = entries.at(-1).next) entries.push(entryAt(directory, at));
  return entries;
}

/** Where an entry's bytes start in the file. */
export async function startOfEntry({ size, read }, { headerAt, packedSize }) {
  const header = fieldsOf(await read(Math.min(size, headerAt), LOCAL_BYTES));
  const start = headerAt + LOCAL_BYTES + header.short(26) + header.short(28);
  if (header.long(0) !== LOCAL_HEADER || start + packedSize > size) throw new BrokenZip();
  return start;
}

export const startsAsZip = async ({ size, read }) =>
  size >= 4 && fieldsOf(await read(0, 4)).long(0) === LOCAL_HEADER;
