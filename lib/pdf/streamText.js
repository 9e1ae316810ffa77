import { PDFRawStream, decodePDFRawStream } from 'pdf-lib';
import { toLatin1 } from '../base64';
import { listOf, plainValues, valueAt } from './objects';
import { undoPredictor } from './predictor';

/** A stream's decoded data, one character a byte, or null if it cannot be read. */
export function streamText(stream) {
  if (!(stream instanceof PDFRawStream)) return null;
  if (stream.contents.length === 0) return '';
  try {
    const parameters = plainValues(
      valueAt(stream, 'Filter') && listOf(valueAt(stream, 'DecodeParms')).at(-1),
    );
    return toLatin1(undoPredictor(decodePDFRawStream(stream).decode(), parameters));
  } catch {
    return null;
  }
}
