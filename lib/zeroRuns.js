import { clamp } from './numbers';
import { pauses } from './pause';

const PIECE = 4 * 2 ** 20;
const MOST_RUNS = 256;

// In a tiny file, a few bytes are a good part of it.
const shortestRunIn = ({ size }) => clamp(size >> 4, 16, 128);

// Hermes has no JIT, so only enough words are looked at for two to fall in every run.
function runsIn(piece, shortest) {
  const bytes = piece.byteOffset % 4 ? new Uint8Array(piece) : piece;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  const runs = [];
  for (let at = 0, count = words.length, step = shortest >> 3; at < count; at += step) {
    if (words[at] !== 0) continue;
    let start = at * 4;
    while (bytes[start - 1] === 0) start--;
    while (words[at] === 0) at++;
    let end = at * 4;
    while (bytes[end] === 0) end++;
    if (end - start >= shortest) runs.push({ start, end });
  }
  return runs;
}

/**
 * The longest runs of zero bytes in a file, `{ size, read(start, length) }`, as `{ start, end }` and longest
 * first. They are what a failed copy or a bad disk leaves, though sound files have them too.
 */
export async function findZeroRuns(file, signal) {
  const shortest = shortestRunIn(file);
  const breathe = pauses(signal);
  const runs = [];
  for (let offset = 0; offset < file.size; offset += PIECE) {
    await breathe();
    // Pieces overlap, so that no run is too short in both.
    for (const { start, end } of runsIn(
      await file.read(offset, Math.min(PIECE + shortest, file.size - offset)),
      shortest,
    )) {
      const last = runs[runs.length - 1];
      if (last?.end > offset + start) last.end = offset + end;
      else runs.push({ start: offset + start, end: offset + end });
    }
  }
  const lengthOf = ({ start, end }) => end - start;
  return runs.sort((a, b) => lengthOf(b) - lengthOf(a)).slice(0, MOST_RUNS);
}
