import { CONTENT_HASH_SIDE, ESTIMATED_BYTES } from '../../config/cleanup';
import { pixelsOf, shrinkImage, withDisposal } from '../../lib/images/drawing';
import { HASH_INPUT_SIDE, perceptualHash } from '../../lib/likeness/perceptualHash';
import { digestOf } from '../../services/digest';
import { sizeOf } from '../../services/files';
import { decodeImage } from '../../services/images';
import { fileOf, isLivePhoto } from '../../services/photoLibrary';
import { loadSkia } from '../../services/skia';

const THUMBNAIL = { width: HASH_INPUT_SIDE, height: HASH_INPUT_SIDE };

/** Decoding gives only the first frame. */
export const mayBeAnimated = ({ name }) => /\.gif$/i.test(name);

/** `{ bytes, isEstimate }` of a video that is on the device. */
export const examineVideo = async (video) => measure(video, await fileOf(video).catch(() => null));

/** The same of a photo, with its content `digest` and perceptual `hash`. */
export async function examinePhoto(photo) {
  const uri = await fileOf(photo);
  const size = await measure(photo, uri);
  const { pixels, thumbnail } = await readScaled(uri);
  // The pixels miss a GIF's later frames, and white artwork on a transparent ground.
  const showsAll = !mayBeAnimated(photo) && thumbnail.some((value) => value !== 255);
  const digest = [await digestOf(pixels), photo.width, photo.height, showsAll ? '' : size.bytes].join(' ');
  return { ...size, digest, hash: perceptualHash(thumbnail), isLive: await isLivePhoto(photo) };
}

async function measure({ isVideo, width, height, durationMs }, uri) {
  const bytes = uri && (await sizeOf(uri));
  if (bytes) return { bytes, isEstimate: false };
  const { photoPixel, videoPixelSecond } = ESTIMATED_BYTES;
  const perPixel = isVideo ? (videoPixelSecond * durationMs) / 1000 : photoPixel;
  return { bytes: Math.round(width * height * perPixel), isEstimate: true };
}

async function readScaled(uri) {
  const skia = await loadSkia();
  const image = await decodeImage(uri, { longSide: CONTENT_HASH_SIDE, transparent: true });
  return withDisposal((keep) => ({
    pixels: pixelsOf(skia, keep(image)),
    thumbnail: pixelsOf(skia, keep(shrinkImage(skia, image, THUMBNAIL))),
  }));
}
