import { throwIfCancelled } from '../../lib/errors';
import { readBytes, sizeOf, writeInPieces } from '../../services/files';
import { throwIfMissing } from '../throwIfMissing';
import { checksumOf, piecesOf } from './pieces';

/** Writes a ZIP of the files that `fill(add)` adds, awaiting each `add({ name, location, date })` in turn. */
export async function fillZip(toPath, fill, { signal } = {}) {
  const { startZip } = await import('../../lib/zip/zipWriter');

  async function copy(location, put) {
    await throwIfMissing(location);
    const size = await sizeOf(location);
    for (const piece of piecesOf(location, size)) {
      throwIfCancelled(signal);
      await put(await readBytes(piece));
    }
    return checksumOf(location, size, signal);
  }

  await writeInPieces(toPath, async (write) => {
    const zip = startZip(write);
    await fill((file) => zip.add(file, (put) => copy(file.location, put)));
    await zip.finish();
  });
}
