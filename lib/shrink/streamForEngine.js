import { PDFName, PDFRawStream, decodePDFRawStream } from 'pdf-lib';
import { listOf, plainValues, valueAt } from '../pdf/objects';

const CODECS = ['DCTDecode', 'JPXDecode', 'CCITTFaxDecode', 'JBIG2Decode'].map((name) => PDFName.of(name));

/** ASCII85, LZW and the like, which few files have and only pdf-lib reads. */
function undoRareFilters(stream, steps) {
  if (steps.length === 0) return stream.getContents();
  const dict = stream.dict.context.obj({
    Filter: steps.map(({ filter }) => filter),
    DecodeParms: steps.map(({ parameters }) => parameters),
  });
  return decodePDFRawStream(PDFRawStream.of(dict, stream.getContents())).decode();
}

/**
 * A stream as the engine takes it: `bytes`, the `packing` for `unpack`, and an image's `codec`, if it has
 * one, as `{ name, parameters }`. Null if it cannot be read.
 */
export function streamForEngine(stream) {
  try {
    const allParameters = listOf(valueAt(stream, 'DecodeParms') ?? valueAt(stream, 'DP'));
    const steps = listOf(valueAt(stream, 'Filter')).map((filter, at) => ({
      filter,
      parameters: plainValues(allParameters[at]),
    }));
    const coded = CODECS.includes(steps.at(-1)?.filter) ? steps.pop() : undefined;
    // /F names a file that holds the data.
    if (valueAt(stream, 'F') || steps.slice(0, -1).some(({ parameters }) => parameters.Predictor > 1))
      return null;
    const predictor = steps.at(-1)?.parameters ?? {};
    const deflated = steps.at(-1)?.filter === PDFName.FlateDecode;
    return {
      bytes: undoRareFilters(stream, deflated ? steps.slice(0, -1) : steps),
      packing: { deflated, predictor },
      codec: coded && { name: coded.filter.decodeText(), parameters: coded.parameters },
    };
  } catch {
    return null;
  }
}
