// Every function gives the image upright and on white, scaled up or down to `longSide` pixels and then
// turned clockwise by `rotation`. `transparent` says that the file may be.
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { drawImage, jpegOf, pixelsOf, sizeOfImage, withDisposal, withLongSide } from '../lib/images/drawing';
import { throwUndecodable } from '../lib/images/UndecodableImage';
import { readBytes, removeFile, uriOf } from './files';
import { loadSkia } from './skia';

async function transform(location, { longSide, rotation }, saveOptions) {
  const held = [];
  const hold = (shared) => {
    held.push(shared);
    return shared;
  };
  try {
    // The manipulator alone would decode at full size. A square bound holds for any orientation.
    const bounds = { maxWidth: longSide, maxHeight: longSide };
    const decoded = hold(await Image.loadAsync(await uriOf(location), bounds).catch(throwUndecodable));
    const context = hold(ImageManipulator.manipulate(decoded));
    // Even at the same size: redrawing is what turns a CMYK picture into RGB on iOS.
    context.resize(withLongSide(decoded, longSide));
    if (rotation) context.rotate(rotation);
    const { uri, width, height } = await hold(await context.renderAsync()).saveAsync(saveOptions);
    const bytes = await readBytes(uri).finally(() => removeFile(uri));
    return { bytes, width, height };
  } finally {
    for (const shared of held) shared.release();
    // expo-image keeps a copy of whatever it loads, which would outlive a deleted document.
    await Image.clearDiskCache();
  }
}

/** A Skia image, which the caller disposes of. */
export async function decodeImage(location, { transparent, ...geometry }) {
  const skia = await loadSkia();
  const { Skia } = skia;
  // Skia reads no HEIC, and the manipulator hands over only files. Its PNG is slow but keeps transparency.
  const format = transparent ? SaveFormat.PNG : SaveFormat.JPEG;
  const { bytes } = await transform(location, geometry, { format, compress: 1 });
  return withDisposal((keep) => {
    const image = Skia.Image.MakeImageFromEncoded(keep(Skia.Data.fromBytes(bytes)));
    if (!image) throw new Error('An image could not be decoded');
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

/** `{ pixels, width, height }` in RGBA, with no lossy step after scaling. For small sizes. */
export const readPixels = (location, longSide) =>
  withDecoded(location, { longSide, transparent: true }, (skia, image) => ({
    pixels: pixelsOf(skia, image),
    ...sizeOfImage(image),
  }));
