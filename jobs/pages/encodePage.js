import { ENGINE } from '../../config/engine';
import { withoutMetadata } from '../../lib/images/withoutMetadata';
import { longSideForCrop, resolutionFor } from '../../lib/pages/resolution';
import { pageSize } from '../../lib/pdf/pageSize';
import { runInEngine } from '../../services/engine';
import { ViewCannotStart } from '../../services/hiddenViews/connection';
import { encodeJpeg, imageForEngine } from '../../services/images';
import { inspectImage } from './inspectFile';

// One bit a pixel needs more pixels than grey does to draw a letter, so small pictures are enlarged.
const MAX_BILEVEL_ENLARGEMENT = 4;

async function encodeNatively({ imageUri, rotation, size }, header, { dpi, quality, maxLongSide }) {
  const { longSide } = resolutionFor(header, { dpi, size, bound: maxLongSide });
  const jpeg = await encodeJpeg(imageUri, { longSide, rotation, quality, transparent: header.transparent });
  return { kind: 'jpeg', ...jpeg, bytes: withoutMetadata(jpeg.bytes) };
}

const longestForEngine = ({ width, height }) =>
  Math.floor(Math.max(width, height) * Math.sqrt(ENGINE.maxImagePixels / (width * height)));

/** The engine's task for a page, its part of the parameters, and how much of the source it needs. */
function geometryOf({ crop, size }, header, wanted) {
  if (crop) {
    // A small crop would ask for all of a huge photo, which a phone's web view cannot hold.
    const neededLongSide = Math.min(longSideForCrop(header, crop, wanted), longestForEngine(header));
    return { task: 'encodeCrop', neededLongSide, crop, wanted };
  }
  const { most, ...resolution } = resolutionFor(header, { ...wanted, size });
  return { task: 'encodePicture', neededLongSide: most, ...resolution };
}

async function encodeInEngine(page, header, encoding, options) {
  const { quality, bilevel, smallest, maxLongSide } = encoding;
  const filters = [...new Set([page.filter, bilevel && 'bw'].filter(Boolean))];
  const isOneBit = filters.includes('bw');
  const dpi = (isOneBit && !bilevel && encoding.bilevelDpi) || encoding.dpi;
  const { task, ...geometry } = geometryOf(page, header, {
    dpi,
    maxScale: isOneBit ? MAX_BILEVEL_ENLARGEMENT : 1,
    // A threshold gives other pixels at another size, so its preview is made from the page at full size.
    bound: isOneBit ? undefined : maxLongSide,
  });
  const [quick, small] = isOneBit && !maxLongSide ? ['group4', 'jbig2'] : ['quickJpeg', 'smallJpeg'];
  const params = {
    ...geometry,
    filters,
    shownLongSide: maxLongSide,
    rotation: page.rotation,
    encoder: smallest ? small : quick,
    quality,
  };
  const image = await imageForEngine(page.imageUri, header, geometry.neededLongSide);
  return runInEngine(task, params, { ...options, files: { image } });
}

async function encode(page, header, encoding, options) {
  const isPlain = (page.filter ?? 'original') === 'original' && !page.crop && !encoding.bilevel;
  if (isPlain && !encoding.smallest) return encodeNatively(page, header, encoding);
  try {
    return await encodeInEngine(page, header, encoding, options);
  } catch (error) {
    if (!(encoding.smallest && error instanceof ViewCannotStart)) throw error;
    return encode(page, header, { ...encoding, smallest: false }, options);
  }
}

/**
 * Turns a page, `{ imageUri, crop?, rotation?, filter?, size? }`, into the image that a PDF holds:
 * `{ kind: 'jpeg' | 'bilevel' | 'jbig2', bytes, width, height, size }`. `size` is the page's, in points, and
 * follows from the image's shape unless the page has one and is not cropped.
 *
 * The encoding is `{ dpi, quality }` and may add:
 * - `smallest`, to spend time on fewer bytes, as Compress does;
 * - `bilevel`, for one bit a pixel whatever the filter;
 * - `bilevelDpi`, which otherwise takes the place of `dpi` for a page with the black-and-white filter;
 * - `maxLongSide`, for a preview: a JPEG of no more pixels than that.
 */
export async function encodePage(page, encoding, { signal, background } = {}) {
  const header = await inspectImage(page.imageUri);
  const image = await encode(page, header, encoding, {
    signal,
    background,
  });
  return { ...image, size: page.crop ? pageSize(image) : (page.size ?? pageSize(header, image)) };
}
