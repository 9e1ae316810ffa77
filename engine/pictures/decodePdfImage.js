import { Jbig2Image, JpegImage, JpxImage } from 'pdfjs-dist/legacy/image_decoders/pdf.image_decoders.mjs';
import jbig2Wasm from 'pdfjs-dist/wasm/jbig2.wasm';
import jpxWasm from 'pdfjs-dist/wasm/openjpeg.wasm';
import { unpack } from '../../lib/shrink/bytes/unpack';
import { bareJpeg } from '../../lib/shrink/bytes/jpegSegments';
import { applyDecode, platesOf } from '../../lib/shrink/pixels/plates';
import { failAs } from '../failure';
import { decodePicture } from './decodePicture';

const WASM = { 'jbig2.wasm': jbig2Wasm, 'openjpeg.wasm': jpxWasm };
const fetcher = { sendWithPromise: (_, { filename }) => WASM[filename] };
JpxImage.setOptions({ useWasm: true, useWorkerFetch: false, getHandler: () => fetcher });

function check(isSound) {
  if (!isSound) throw new Error('The image is not as its dictionary says');
}

const checkShape = (format, { width, height }, samples) =>
  check(width === format.width && height === format.height && samples === format.samples);

const CODECS = {
  DCTDecode(bytes, { width, height, codec }) {
    const jpeg = new JpegImage({ colorTransform: codec.parameters.ColorTransform });
    jpeg.parse(bytes);
    return jpeg.getData({ width, height, isSourcePDF: true });
  },
  JPXDecode(bytes, format) {
    const shape = JpxImage.parseImageProperties(bytes);
    checkShape(format, shape, shape.componentsCount);
    return JpxImage.instance.decode(bytes, { numComponents: format.samples });
  },
  CCITTFaxDecode(bytes, { width, height, codec }) {
    const parameters = { K: 0, Columns: 1728, Rows: 0, ...codec.parameters };
    check(parameters.Columns === width);
    return Jbig2Image.instance.decode(bytes, width, height, null, parameters);
  },
  async JBIG2Decode(bytes, { width, height, files }, read) {
    return Jbig2Image.instance.decode(
      bytes,
      width,
      height,
      files.includes('globals') && (await read('globals')),
    );
  },
};

async function samplesOf(bytes, format, read) {
  const { width, height, depth, samples, codec } = format;
  const decoded = codec ? await CODECS[codec.name](bytes, format, read) : bytes;
  const length = Math.ceil((width * samples * depth) / 8) * height;
  check(codec ? decoded.length === length : decoded.length >= length);
  return new Uint8Array(decoded.buffer, decoded.byteOffset, length);
}

async function readRows(format, read) {
  const bits = await samplesOf(unpack(await read('data'), format.packing), format, read);
  const { width, height } = format;
  return { bits: bits.map((byte) => ~byte), width, height, stride: Math.ceil(width / 8) };
}

async function readPlates(format, read, neededLongSide) {
  const bytes = unpack(await read('data'), format.packing);
  const palette = format.files.includes('palette') ? await read('palette') : undefined;
  if (format.codec?.name === 'DCTDecode') {
    const jpeg = bareJpeg(bytes);
    checkShape(format, jpeg, jpeg.components);
    // The platform's decoder is several times faster, but turns CMYK into RGB and knows no DecodeParms.
    if (!palette && format.samples < 4 && format.codec.parameters.ColorTransform !== 0) {
      return [applyDecode(await decodePicture(jpeg.bytes, neededLongSide), format)];
    }
  }
  return platesOf(await samplesOf(bytes, format, read), format, palette);
}

/** A one-bit image that lib/shrink/describeImage has described, as rows in which a sample of 0 is black. */
export const decodeRows = (format, read) => readRows(format, read).catch(failAs('UndecodableImage'));

/** Any other such image, as lib/shrink/pixels/plates has it. `neededLongSide` is as for `decodePicture`. */
export const decodePlates = (format, read, neededLongSide) =>
  readPlates(format, read, neededLongSide).catch(failAs('UndecodableImage'));
