// Every function gives the image upright and on white, scaled up or down to `longSide` pixels and then
// turned clockwise by `rotation`. `transparent` says that the file may be.
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { ENGINE } from '../config/engine';
import { drawImage, jpegOf, sizeOfImage, withDisposal } from '../lib/images/drawing';
import { readFileHeader } from '../lib/images/fileHeader';
import { throwUndecodable } from '../lib/images/UndecodableImage';
import { withLongSide } from '../lib/pixels/resize';
import { readBytes, removeFile, uriOf, withWholeFile } from './files';
import { loadSkia } from './skia';

// On Android the manipulator reports success for a file that a full disk cut off.
async function throwIfCutOff(bytes) {
  const read = (start, length) => bytes.subarray(start, start + length);
  const { isWhole } = await readFileHeader({ size: bytes.length, read });
  if (!isWhole) throw new Error('An image was saved in part: ENOSPC');
}

async function transform(location, { longSide, rotation }, saveOptions) {
  const held = [];
  const hold = (shared) => {
    held.push(shared);
    return shared;
  };
  try {
    // The manipulator alone would decode at full size. A square bound holds for any orientation.
    const bounds = { maxWidth: longSide, maxHeight: longSide };
    const decode = async (file) =>
      hold(await Image.loadAsync(await uriOf(file), bounds).catch(throwUndecodable));
    const decoded = await withWholeFile(location, decode);
    const context = hold(ImageManipulator.manipulate(decoded));
    // Even at the same size: redrawing is what turns a CMYK picture into RGB on iOS.
    context.resize(withLongSide(decoded, longSide));
    if (rotation) context.rotate(rotation);
    const { uri, width, height } = await hold(await context.renderAsync()).saveAsync(saveOptions);
    const bytes = await readBytes(uri).finally(() => removeFile(uri));
    await throwIfCutOff(bytes);
    return { bytes, width, height };
  } finally {
    for (const shared of held) shared.release();
    // expo-image keeps a copy of whatever it loads, which would outlive a deleted document.
    await Image.clearDiskCache();
  }
}

// Skia and web views read no HEIC, and the manipulator hands over only files. Its PNG is slow but keeps transparency.
async function asJpegOrPng(location, { transparent, ...geometry }) {
  const format = transparent ? SaveFormat.PNG : SaveFormat.JPEG;
  return (await transform(location, geometry, { format, compress: 1 })).bytes;
}

/** A Skia image, which the caller disposes of. */
export async function decodeImage(location, options) {
  const skia = await loadSkia();
  const { Skia } = skia;
  const bytes = await asJpegOrPng(location, options);
  return withDisposal((keep) => {
    const image = Skia.Image.MakeImageFromEncoded(keep(Skia.Data.fromBytes(bytes))) ?? throwUndecodable();
    if (!options.transparent) return image;
    return drawImage(skia, sizeOfImage(keep(image)), (canvas) => {
      canvas.clear(Skia.Color('white'));
      canvas.drawImage(image, 0, 0);
    });
  });
}

async function withDecoded(location, options, work) {
  const skia = await loadSkia();
  const image = await decodeImage(location, options);
  return withDisposal((keep) => work(skia, keep(image)));
}

/** `{ bytes, width, height }` of a JPEG that holds none of the file's metadata. */
export function encodeJpeg(location, { quality, ...options }) {
  // The manipulator would turn transparent pixels black.
  if (options.transparent)
    return withDecoded(location, options, (skia, image) => jpegOf(skia, image, quality));
  return transform(location, options, { format: SaveFormat.JPEG, compress: quality });
}

/**
 * What the engine is to decode, where it needs at most `longSide` pixels of a file with this header. Only a
 * picture that it cannot read, or that would be slow to hand over, is converted first.
 */
export async function imageForEngine(location, { type, size, width, height, transparent }, longSide) {
  const isHuge = size > ENGINE.maxImageBytes || width * height > ENGINE.maxImagePixels;
  const isMostlyUnused = Math.max(width, height) > 4 * longSide;
  if (['jpeg', 'png'].includes(type) && !isHuge && !isMostlyUnused) return location;
  return asJpegOrPng(location, { transparent, longSide: Math.min(longSide, Math.max(width, height)) });
}
