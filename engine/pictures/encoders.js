import { encodeGroup4 } from '../../lib/bilevel/group4';
import { encodeJbig2 } from '../../lib/bilevel/jbig2';
import { rowsOfPicture } from '../../lib/bilevel/rows';
import { withoutMetadata } from '../../lib/images/withoutMetadata';
import { gentlerQuality } from '../../lib/pages/resolution';
import { hasColor, toGray, toRgba } from '../../lib/pixels/gray';
import { encodeJpeg } from './encodeJpeg';

async function encodeOnCanvas(picture, { quality }) {
  const { data, width, height } = toRgba(picture);
  const canvas = new OffscreenCanvas(width, height);
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  canvas
    .getContext('2d', { willReadFrequently: true })
    .putImageData(new ImageData(pixels, width, height), 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  // WebKit frees a canvas late unless it is emptied.
  canvas.width = canvas.height = 1;
  return withoutMetadata(new Uint8Array(await blob.arrayBuffer()));
}

// The canvas is far faster than mozjpeg, but writes three channels whatever it is given.
const quickest = (picture) =>
  picture.channels === 1 && typeof WebAssembly === 'object' ? encodeJpeg : encodeOnCanvas;

const encodeSmallJpeg = (picture, settings) =>
  encodeJpeg(hasColor(picture) ? picture : toGray(picture), { quality: gentlerQuality(settings) });

/**
 * `encode(picture, settings)` gives the bytes of a PDF image of that `kind`, and `spread` is how to scale for
 * it. A little more than 1 removes jagged edges, which cost bytes and help no reader.
 */
export const ENCODERS = {
  quickJpeg: {
    kind: 'jpeg',
    encode: (picture, { quality }) => quickest(picture)(picture, { quality, quick: true }),
  },
  smallJpeg: { kind: 'jpeg', encode: encodeSmallJpeg, spread: 1.4 },
  group4: { kind: 'bilevel', encode: (picture) => encodeGroup4(rowsOfPicture(picture)) },
  jbig2: { kind: 'jbig2', encode: encodeJbig2 },
};
