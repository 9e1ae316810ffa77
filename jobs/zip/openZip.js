import { Inflate } from 'fflate';
import { partOf } from '../../lib/locations';
import { pauses } from '../../lib/pause';
import { BrokenZip, listEntries, startOfEntry } from '../../lib/zip/zipDirectory';
import { readBytes, writeInPieces } from '../../services/files';
import { rangesOf } from '../rangesOf';
import { checksumOf, piecesOf } from './pieces';

// Deflated bytes can grow a thousand times.
const DEFLATED_PIECE_BYTES = 32_000;

/** A function from each piece of an entry to the pieces that it unpacks to. */
function unpackerFor({ isStored }) {
  if (isStored) return (bytes) => [bytes];
  const made = [];
  const inflate = new Inflate((bytes) => made.push(bytes));
  return (bytes, isLast) => {
    try {
      inflate.push(bytes, isLast);
    } catch (cause) {
      throw new BrokenZip('', { cause });
    }
    return made.splice(0);
  };
}

/** Gives a ZIP's `entries`, and `extract(entry, toPath)`, which throws BrokenZip unless it is as declared. */
export async function openZip(path, { signal }) {
  const file = await rangesOf(path);
  const pause = pauses(signal);

  async function unpack(entry, write) {
    const packed = partOf(path, await startOfEntry(file, entry), entry.packedSize);
    const pieces = piecesOf(packed, entry.packedSize, entry.isStored ? undefined : DEFLATED_PIECE_BYTES);
    const unpacked = unpackerFor(entry);
    let left = entry.size;
    for (const piece of pieces) {
      await pause();
      for (const bytes of unpacked(await readBytes(piece), piece === pieces.at(-1))) {
        left -= bytes.length;
        if (left < 0) throw new BrokenZip();
        await write(bytes);
      }
    }
    if (left > 0) throw new BrokenZip();
  }

  async function extract(entry, toPath) {
    await writeInPieces(toPath, (write) => unpack(entry, write));
    if ((await checksumOf(toPath, entry.size, signal)) !== entry.crc) throw new BrokenZip();
  }

  return { entries: await listEntries(file), extract };
}
