import { UserError } from '../../lib/errors';
import { withoutMetadata } from '../../lib/images/withoutMetadata';
import { narrownessOf, pageSize, scaleForDpi } from '../../lib/pdf/pageSize';
import { strings } from '../../locales';
import { runInEngine } from '../../services/engine';
import { ViewCannotStart } from '../../services/hiddenViews/connection';
import { encodeJpeg, imageForEngine } from '../../services/images';
import { inspectFile } from './inspectFile';

// One bit a pixel needs more pixels than grey does to draw a letter, so small pictures are enlarged.
const MAX_BILEVEL_ENLARGEMENT = 4;
// About the stroke of 7-point type.
const FINEST_STROKE_INCHES = 1 / 120;

function longSideAt(dpi, { size }, header, maxScale) {
  const scale = Math.min(scaleForDpi(header, dpi, size), maxScale);
  return Math.round(Math.max(header.width, header.height) * scale);
}

async function encodeNatively(page, header, { dpi, quality, maxLongSide = Infinity }) {
  const longSide = Math.min(longSideAt(dpi, page, header, 1), maxLongSide);
  const { imageUri, rotation } = page;
  const jpeg = await encodeJpeg(imageUri, { longSide, rotation, quality, transparent: header.transparent });
  return { kind: 'jpeg', ...jpeg, bytes: withoutMetadata(jpeg.bytes) };
}

async function encodeInEngine(page, header, encoding, options) {
  const { quality, bilevel, smallest, maxLongSide } = encoding;
  const filters = [...new Set([page.filter, bilevel && 'bw'].filter(Boolean))];
  const isOneBit = filters.includes('bw');
  const dpi = (isOneBit && !bilevel && encoding.bilevelDpi) || encoding.dpi;
  const sideAt = (density) => longSideAt(density, page, header, isOneBit ? MAX_BILEVEL_ENLARGEMENT : 1);
  // A threshold gives other pixels at another size, so its preview is made from the page at full size.
  const bound = (!isOneBit && maxLongSide) || Infinity;
  const longSide = Math.min(sideAt(dpi), bound);
  const most = Math.min(sideAt(dpi * narrownessOf(page.size ?? pageSize(header))), sideAt(Infinity), bound);
  const [quick, small] = isOneBit && !maxLongSide ? ['group4', 'jbig2'] : ['quickJpeg', 'smallJpeg'];
  const params = {
    longSide,
    smallPrint: most > longSide ? { minStroke: dpi * FINEST_STROKE_INCHES, maxLongSide: most } : undefined,
    filters,
    shownLongSide: maxLongSide,
    rotation: page.rotation,
    encoder: smallest ? small : quick,
    quality,
  };
  const image = await imageForEngine(page.imageUri, header, most);
  return runInEngine('encodePicture', params, { ...options, files: { image } });
}

async function encode(page, header, encoding, options) {
  const isPlain = (page.filter ?? 'original') === 'original' && !encoding.bilevel;
  if (isPlain && !encoding.smallest) return encodeNatively(page, header, encoding);
  try {
    return await encodeInEngine(page, header, encoding, options);
  } catch (error) {
    if (!(encoding.smallest && error instanceof ViewCannotStart)) throw error;
    return encode(page, header, { ...encoding, smallest: false }, options);
  }
}

/**
 * Turns a page, `{ imageUri, rotation?, filter?, size? }`, into the image that a PDF holds:
 * `{ kind: 'jpeg' | 'bilevel' | 'jbig2', bytes, width, height, size }`. `size` is the page's, in points, and
 * follows from the image's shape unless the page has one.
 *
 * The encoding is `{ dpi, quality }` and may add:
 * - `smallest`, to spend time on fewer bytes, as Compress does;
 * - `bilevel`, for one bit a pixel whatever the filter;
 * - `bilevelDpi`, which otherwise takes the place of `dpi` for a page with the black-and-white filter;
 * - `maxLongSide`, for a preview: a JPEG of no more pixels than that.
 */
export async function encodePage(page, encoding, { signal, background } = {}) {
  const header = await inspectFile(page.imageUri);
  if (!header) throw new UserError(strings.common.errors.fileMissing);
  const image = await encode(page, header, encoding, {
    signal,
    background,
  });
  return { ...image, size: page.size ?? pageSize(header, image) };
}
