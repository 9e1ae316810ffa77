import { STORED_PAGE } from '../../config/scan';
import { encodeGroup4 } from '../../lib/bilevel/group4';
import { halfSizeGrayOf, thresholdPage } from '../../lib/bilevel/threshold';
import { UserError } from '../../lib/errors';
import { grayJpegOf } from '../../lib/images/grayscale';
import { withoutMetadata } from '../../lib/images/withoutMetadata';
import { pageSize, scaleForDpi } from '../../lib/pdf/pageSize';
import { strings } from '../../locales';
import { decodeGray, encodeJpeg } from '../../services/images';
import { loadSkia } from '../../services/skia';
import { inspectFile } from './inspectFile';

// One bit a pixel needs more pixels than grey does to draw a letter, so small pictures are enlarged.
const MAX_BILEVEL_ENLARGEMENT = 4;

async function openPage({ imageUri, rotation = 0, size }) {
  const header = await inspectFile(imageUri);
  if (!header) throw new UserError(strings.common.errors.fileMissing);
  const pixels = Math.max(header.width, header.height);
  const optionsFor = (longSide) => ({
    longSide,
    rotation,
    transparent: header.transparent,
    isFinalJpeg: header.type === 'jpeg' && longSide === pixels && !rotation,
  });
  return {
    header,
    longSideAt: (dpi, maxScale) => Math.round(pixels * Math.min(scaleForDpi(header, dpi, size), maxScale)),
    toJpeg: (longSide, quality) => encodeJpeg(imageUri, { ...optionsFor(longSide), quality }),
    toGray: (longSide) => decodeGray(imageUri, optionsFor(longSide)),
  };
}

async function bilevelOf(source, dpi) {
  const rows = thresholdPage(await source.toGray(source.longSideAt(dpi, MAX_BILEVEL_ENLARGEMENT)));
  return { kind: 'bilevel', bytes: encodeGroup4(rows), width: rows.width, height: rows.height };
}

async function bilevelPreviewOf(source, longSide) {
  const asSaved = source.longSideAt(STORED_PAGE.dpi, MAX_BILEVEL_ENLARGEMENT);
  return halfSizeGrayOf(thresholdPage(await source.toGray(Math.min(longSide * 2, asSaved))));
}

async function filteredJpeg(source, filter, longSide, quality) {
  if (filter !== 'gray' && filter !== 'bw') return source.toJpeg(longSide, quality);
  const picture = filter === 'bw' ? bilevelPreviewOf(source, longSide) : source.toGray(longSide);
  return grayJpegOf(...(await Promise.all([loadSkia(), picture])), quality);
}

async function jpegOf(source, filter, longSide, quality) {
  const jpeg = await filteredJpeg(source, filter, longSide, quality);
  return { kind: 'jpeg', ...jpeg, bytes: withoutMetadata(jpeg.bytes) };
}

/**
 * Turns a page, `{ imageUri, rotation?, filter?, size? }`, into the image that a PDF holds:
 * `{ kind: 'jpeg' | 'bilevel', bytes, width, height, size }`. `size` is the page's, in points, and follows
 * from the image's shape unless the page has one. `maxLongSide` bounds a JPEG's pixels.
 */
export async function encodePage(
  page,
  { dpi, quality, bilevel = page.filter === 'bw', maxLongSide = Infinity },
) {
  const source = await openPage(page);
  const longSide = Math.min(source.longSideAt(dpi, 1), maxLongSide);
  const image = bilevel ? await bilevelOf(source, dpi) : await jpegOf(source, page.filter, longSide, quality);
  return { ...image, size: page.size ?? pageSize(source.header, image) };
}
