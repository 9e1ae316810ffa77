// A source is `{ size, read(start, length) }`: a file that is never held in memory whole.
import { toLatin1 } from '../base64';

export const BLOCK_BYTES = 256 * 1024;

export const asciiBytes = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));

export const tagAt = (bytes, offset) => toLatin1(bytes.subarray(offset, offset + 4));

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export async function copyRanges(ranges, write) {
  for (const { source, start, end } of ranges) {
    for (let offset = start; offset < end; offset += BLOCK_BYTES) {
      await write(await source.read(offset, Math.min(BLOCK_BYTES, end - offset)));
    }
  }
}
