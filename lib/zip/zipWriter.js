import { Zip } from 'fflate';

const STORED = 0;
// Unzip on Linux takes the names in a ZIP made for DOS to be in a DOS code page, whatever their flag says.
const MADE_ON_UNIX = { os: 3, attrs: 0o100644 * 2 ** 16 };

/** Writes a ZIP through `write(bytes)`, with nothing deflated. Past 4 GB or 65,535 entries it is a ZIP64. */
export function startZip(write) {
  const made = [];
  const zip = new Zip((error, bytes) => made.push(error ?? bytes));

  async function flush() {
    for (const part of made.splice(0)) {
      if (!ArrayBuffer.isView(part)) throw part;
      if (part.length > 0) await write(part);
    }
  }

  /** `produce(put)` awaits `put(bytes)` for each piece of the file, and gives their CRC-32. */
  async function add({ name, date }, produce) {
    const entry = { filename: name, mtime: date, compression: STORED, size: 0, crc: 0, ...MADE_ON_UNIX };
    zip.add(entry);
    await flush();
    entry.crc = await produce((bytes) => {
      entry.size += bytes.length;
      entry.ondata(null, bytes, false);
      return flush();
    });
    entry.ondata(null, new Uint8Array(), true);
  }

  function finish() {
    zip.end();
    return flush();
  }

  return { add, finish };
}
