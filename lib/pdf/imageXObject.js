import { JpegEmbedder } from 'pdf-lib';

// Our encoders' headers are far shorter.
const HEADER_BYTES = 16_384;

async function jpegEntries(bytes) {
  // A copy of the header alone: pdf-lib reads from the start of the buffer, and is slow to let go of it.
  const jpeg = await JpegEmbedder.for(new Uint8Array(bytes.subarray(0, HEADER_BYTES)));
  // The header decides the colour space: iOS writes one channel when a picture has no colour.
  return { Filter: 'DCTDecode', ColorSpace: jpeg.colorSpace, BitsPerComponent: jpeg.bitsPerComponent };
}

const ONE_BIT = { ColorSpace: 'DeviceGray', BitsPerComponent: 1 };

const ENTRIES = {
  jpeg: ({ bytes }) => jpegEntries(bytes),
  bilevel: ({ width, height }) => ({
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: width, Rows: height },
    ...ONE_BIT,
  }),
  jbig2: () => ({ Filter: 'JBIG2Decode', ...ONE_BIT }),
};

/** An encoded page as an image stream of a pdf-lib context, not yet registered. */
export async function imageXObject(context, { kind, bytes, width, height }) {
  const entries = await ENTRIES[kind]({ bytes, width, height });
  return context.stream(bytes, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ...entries,
  });
}
