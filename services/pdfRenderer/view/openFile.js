import { RENDERER } from '../../../config/pdfs';
import { fromBase64 } from '../../../lib/base64';

const MB = 2 ** 20;
const BRIDGE_PIECE = MB;
// pdf.js keeps whatever it has read, so a long file is reopened now and then.
const REOPEN_AFTER = 48 * MB;
// Only a broken file, whose index pdf.js would rebuild from all its bytes, asks for more.
const MOST_READ = 160 * MB;

// Finding a page touches one chunk for each page before it, so a large file gets small chunks.
const chunkSizeFor = (size) => (size <= 8 * MB ? MB / 2 : MB / 64);

export class ReadError extends Error {}

export async function readPieces(readRange, location, begin, end) {
  const bytes = new Uint8Array(end - begin);
  for (let at = begin; at < end; at += BRIDGE_PIECE) {
    bytes.set(fromBase64(await readRange(location, at, Math.min(BRIDGE_PIECE, end - at))), at - begin);
  }
  return bytes;
}

/** Opens a stored PDF in pdf.js, reading from the app only the ranges that it asks for. */
export function openFile({ pdfjs, files, options }, readRange, { location, size, password }) {
  let bytesRead = 0;
  // pdf.js has no way to hear of a failed read, and would wait for ever.
  let fail;
  const failed = new Promise((resolve, reject) => (fail = reject));
  failed.catch(() => {});

  const range = new pdfjs.PDFDataRangeTransport(size, null);
  range.requestDataRange = (begin, end) => {
    bytesRead += end - begin;
    if (bytesRead > MOST_READ) return fail(new Error('The file would have to be read whole'));
    readPieces(readRange, location, begin, end)
      .then((bytes) => range.onDataRange(begin, bytes))
      .catch((error) => fail(new ReadError(error.message)));
  };

  const task = pdfjs.getDocument({
    ...options,
    range,
    password,
    rangeChunkSize: chunkSizeFor(size),
    disableAutoFetch: true,
    disableStream: true,
    maxImageSize: RENDERER.maxImagePixels,
    canvasMaxAreaInBytes: RENDERER.maxCanvasPixels * 4,
    useSystemFonts: false,
    useWorkerFetch: false,
    BinaryDataFactory: class {
      async fetch({ filename }) {
        return fromBase64(files[filename]);
      }
    },
  });

  return {
    serves: (file) =>
      file.location === location &&
      file.size === size &&
      file.password === password &&
      bytesRead < REOPEN_AFTER,
    use: (work) => Promise.race([task.promise.then(work), failed]),
    // Not awaited: it waits for the worker, which may itself be waiting for a read that failed.
    close: () => void task.destroy().catch(() => {}),
  };
}
