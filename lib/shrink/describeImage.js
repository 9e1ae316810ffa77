import { PDFArray, PDFBool, PDFName, PDFRawStream } from 'pdf-lib';
import { SHRINK } from '../../config/shrink';
import { listOf, numberOf, valueAt } from '../pdf/objects';
import { unpack } from './bytes/unpack';
import { streamForEngine } from './streamForEngine';

const COMPONENTS = { DeviceGray: 1, CalGray: 1, DeviceRGB: 3, CalRGB: 3, DeviceCMYK: 4 };
const DEPTHS = [1, 2, 4, 8, 16];
const CODEC_DEPTHS = { DCTDecode: 8, JPXDecode: 8, CCITTFaxDecode: 1, JBIG2Decode: 1 };

const familyOf = (space) => listOf(space)[0]?.decodeText();

function plainBytes(object) {
  if (!(object instanceof PDFRawStream)) return object.asBytes();
  const { bytes, packing } = streamForEngine(object);
  return unpack(new Uint8Array(bytes), packing);
}

/** For a colour space whose components run from 0 to 1, how many it has and whether it `isInk`, a spot colour. */
function describeSpace(space) {
  const family = familyOf(space);
  const [, detail] = listOf(space);
  // Of several inks, JPEG would blur two as if they were hues.
  if (['Separation', 'DeviceN'].includes(family) && listOf(detail).length === 1) {
    return { components: 1, isInk: true };
  }
  if (family !== 'ICCBased') return { components: COMPONENTS[family] };
  const isUsual = listOf(valueAt(detail, 'Range')).every((end, at) => numberOf(end) === at % 2);
  return { components: isUsual && numberOf(valueAt(detail, 'N')) };
}

function describe(image) {
  const { bytes, packing, codec } = streamForEngine(image);
  const [width, height] = ['Width', 'Height'].map((key) => numberOf(valueAt(image, key)));
  const isStencil = valueAt(image, 'ImageMask') === PDFBool.True;
  const written = isStencil ? PDFName.of('DeviceGray') : valueAt(image, 'ColorSpace');
  const [, space, highest, table] = familyOf(written) === 'Indexed' ? listOf(written) : [null, written];
  const { components, isInk } = describeSpace(space);
  const codecDepth = CODEC_DEPTHS[codec?.name];
  const depth = isStencil ? 1 : (numberOf(valueAt(image, 'BitsPerComponent')) ?? codecDepth);
  const samples = table ? 1 : components;
  const isBilevel = depth * samples === 1;
  const decode = listOf(valueAt(image, 'Decode')).map(numberOf);
  const globals = valueAt(listOf(valueAt(image, 'DecodeParms')).at(-1), 'JBIG2Globals');

  const isSound =
    [width, height].every((side) => Number.isInteger(side) && side > 0) &&
    width * height <= SHRINK.maxPixels[isBilevel ? 'bilevel' : 'shades'] &&
    [1, 3, 4].includes(components) &&
    DEPTHS.includes(depth) &&
    depth === (codecDepth ?? depth) &&
    [0, 2 * samples].includes(decode.filter(Number.isFinite).length);
  // Readers differ on these.
  const isOddJpx =
    codec?.name === 'JPXDecode' &&
    (table || decode.some((end, at) => end !== at % 2) || numberOf(valueAt(image, 'SMaskInData')));
  // Only exact colours are transparent, and neither scaling nor JPEG keeps them exact.
  const hasColourKey = valueAt(image, 'Mask') instanceof PDFArray && !isBilevel;
  if (!isSound || isOddJpx || hasColourKey) return null;

  const files = { data: bytes };
  if (table) files.palette = plainBytes(table).subarray(0, (numberOf(highest) + 1) * components);
  if (globals) files.globals = plainBytes(globals);
  const format = {
    width,
    height,
    depth,
    samples,
    components,
    isInk,
    decode,
    packing,
    codec,
    files: Object.keys(files),
  };
  return { format, files, space, isBilevel };
}

/**
 * What the engine needs to decode an image: its `format` and its `files`. `space` is the colour space of
 * the decoded pixels. Null for an image that could not be written again looking the same.
 */
export function describeImage(image) {
  try {
    return describe(image);
  } catch {
    return null;
  }
}
