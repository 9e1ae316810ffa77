import { PDFRawStream, decodePDFRawStream } from 'pdf-lib';
import { toLatin1 } from '../base64';
import { listOf, numberOf, valueAt } from './objects';

const TIFF = 2;

function nearest(left, above, corner) {
  const [a, b, c] = [left, above, corner].map((value) => Math.abs(left + above - corner - value));
  if (a <= b && a <= c) return left;
  return b <= c ? above : corner;
}

const GUESSES = [() => 0, (left) => left, (_, above) => above, (left, above) => (left + above) >> 1, nearest];

/** pdf-lib ignores predictors. They are meant for images, but a few writers use them on every stream. */
function undoPredictor(bytes, parameters) {
  const setting = (key, usual) => numberOf(valueAt(parameters, key)) ?? usual;
  const predictor = setting('Predictor', 1);
  if (predictor < TIFF) return bytes;
  const step = setting('Colors', 1);
  const width = step * setting('Columns', 1);
  if (setting('BitsPerComponent', 8) !== 8 || width < 1) throw new Error('Not rows of bytes');
  const plain = new Uint8Array(bytes.length);
  let to = 0;
  for (let from = 0; from < bytes.length;) {
    const guess = GUESSES[predictor === TIFF ? 1 : bytes[from++]];
    for (let column = 0; column < width && from < bytes.length; column++, to++) {
      const left = column < step ? 0 : plain[to - step];
      const corner = column < step ? 0 : (plain[to - width - step] ?? 0);
      plain[to] = bytes[from++] + guess(left, plain[to - width] ?? 0, corner);
    }
  }
  return plain.subarray(0, to);
}

/** A stream's decoded data, one character a byte, or null if it cannot be read. */
export function streamText(stream) {
  if (!(stream instanceof PDFRawStream)) return null;
  if (stream.contents.length === 0) return '';
  try {
    const parameters = listOf(valueAt(stream, 'DecodeParms')).at(-1);
    return toLatin1(undoPredictor(decodePDFRawStream(stream).decode(), parameters));
  } catch {
    return null;
  }
}
