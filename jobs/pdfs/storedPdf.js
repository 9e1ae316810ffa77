import { readBytes, readRange, sizeOf, writeInPieces } from '../../services/files';
import { withPassword } from './withPassword';

/** Loads a PDF whole, for changing. */
export async function openStoredPdf(location) {
  const { loadPdf } = await import('../../lib/pdf/loadPdf');
  const bytes = await readBytes(location);
  return withPassword(location, (password) => loadPdf(bytes, { password }));
}

/** Gives a Map from each stream to where its contents start in the file. */
export async function storePdf(pdf, toPath, saveOptions) {
  const { writePdf } = await import('../../lib/pdf/savePdf');
  return writeInPieces(toPath, (write) => writePdf(pdf, write, saveOptions));
}

/** A loaded PDF as it would be saved, which shares nothing with it. */
export async function copyOfPdf(pdf, saveOptions) {
  const { loadPdf } = await import('../../lib/pdf/loadPdf');
  const { savePdf } = await import('../../lib/pdf/savePdf');
  const { passwordOf } = await import('../../lib/pdf/encryption');
  return loadPdf(await savePdf(pdf, saveOptions), { password: passwordOf(pdf) });
}

/** How many bytes smaller a loaded PDF would be than the file at `location`. */
export async function savedByRewriting(pdf, location, saveOptions) {
  const { savedSize } = await import('../../lib/pdf/savePdf');
  return (await sizeOf(location)) - (await savedSize(pdf, saveOptions));
}

/** Opens a PDF that was composed of image pages alone. It may be of any size, since no image is read. */
export async function openScannedPdf(location) {
  const { openAppendable } = await import('../../lib/pdf/appendable');
  return openAppendable((start, length) => readRange(location, start, length), await sizeOf(location));
}
