import { partOf } from '../../lib/locations';
import { runInEngine } from '../../services/engine';

const PIECE_BYTES = 4_000_000;

/** The locations of a file's pieces, each small enough for memory. There is at least one. */
export function piecesOf(path, size, pieceBytes = PIECE_BYTES) {
  if (size <= pieceBytes) return [path];
  const starts = Array.from({ length: Math.ceil(size / pieceBytes) }, (_, index) => index * pieceBytes);
  return starts.map((start) => partOf(path, start, Math.min(pieceBytes, size - start)));
}

/** A file's CRC-32. That is a step for every byte, so the engine does it. */
export async function checksumOf(path, size, signal) {
  let crc = 0;
  for (const piece of piecesOf(path, size)) {
    ({ crc } = await runInEngine('checksum', { crc }, { files: { piece }, signal }));
  }
  return crc;
}
