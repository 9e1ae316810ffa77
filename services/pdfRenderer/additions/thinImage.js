import { core } from './core';

const MOST_DECODED_BYTES = 2 ** 28;
const THINNED_PIXELS = 16e6;
const CHANNELS = { DeviceGray: 1, CalGray: 1, Indexed: 1, DeviceRGB: 3, CalRGB: 3, DeviceCMYK: 4 };
// Their decoders need several times the memory of the pixels.
const TOO_COSTLY = ['DCTDecode', 'JPXDecode'];

/** NaN where that is not known. */
function bitsPerPixelOf(dict) {
  if (dict.get('ImageMask')) return 1;
  const [space, profile] = [dict.getArray('ColorSpace')].flat();
  return dict.get('BitsPerComponent') * (CHANNELS[space?.name] ?? profile?.dict?.get('N'));
}

/** The copier takes places in bits. */
function pixelCopier(from, to, bits) {
  if (bits === 1)
    return (source, target) =>
      (to[target >>> 3] |= ((from[source >>> 3] << (source % 8)) & 0x80) >> (target % 8));
  return (source, target) => {
    for (let bit = 0; bit < bits; bit += 8) to[(target + bit) >>> 3] = from[(source + bit) >>> 3];
  };
}

/** Every so-manieth pixel of an image that is too large to draw, or null if it is too large to decode. */
export async function thinImage(image, width, height) {
  const bits = bitsPerPixelOf(image.dict);
  const strideOf = (pixels) => Math.ceil((pixels * bits) / 8);
  const length = strideOf(width) * height;
  const isCostly = [image.dict.getArray('Filter')].flat().some((filter) => TOO_COSTLY.includes(filter?.name));
  if (isCostly || (bits !== 1 && bits % 8 !== 0) || length > MOST_DECODED_BYTES) return null;
  const pixels = await image.getImageData(length).catch(() => []);
  if (pixels.length < length) return null;

  const step = Math.ceil(Math.sqrt((width * height) / THINNED_PIXELS));
  const [across, down] = [Math.ceil(width / step), Math.ceil(height / step)];
  const thinned = new Uint8Array(strideOf(across) * down);
  const copyPixel = pixelCopier(pixels, thinned, bits);
  for (let y = 0; y < down; y++) {
    const [source, target] = [y * step * strideOf(width) * 8, y * strideOf(across) * 8];
    for (let x = 0; x < across; x++) copyPixel(source + x * step * bits, target + x * bits);
  }
  const dict = image.dict.clone();
  for (const key of ['Filter', 'DecodeParms', 'W', 'H']) dict.delete(key);
  dict.set('Width', across);
  dict.set('Height', down);
  return new core.Stream(thinned, 0, thinned.length, dict);
}
