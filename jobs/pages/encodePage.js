import { STORED_PAGE } from '../../config/scan';
import { encodeGroup4 } from '../../lib/bilevel/group4';
import { toBilevelPreview, toBitRows } from '../../lib/bilevel/threshold';
import { UserError } from '../../lib/errors';
import { jpegOf, withDisposal } from '../../lib/images/drawing';
import { toGrayscale } from '../../lib/images/grayscale';
import { pageSize, scaleForDpi } from '../../lib/pdf/pageSize';
import { strings } from '../../locales';
import { decodeImage, encodeJpeg } from '../../services/images';
import { loadSkia } from '../../services/skia';
import { inspectFile } from './inspectFile';

// One bit a pixel needs more pixels than grey does to draw a letter, so small pictures are enlarged.
const MAX_BILEVEL_ENLARGEMENT = 4;

async function openPage({ imageUri, rotation = 0, size }) {
  const header = await inspectFile(imageUri);
  if (!header) throw new UserError(strings.common.errors.fileMissing);
  const pixels = Math.max(header.width, header.height);
  const optionsFor = (longSide) => ({ longSide, rotation, transparent: header.type === 'png' });
  return {
    header,
    longSideAt: (dpi, maxScale) => Math.round(pixels * Math.min(scaleForDpi(header, dpi, size), maxScale)),
    toJpeg: (longSide, quality) => encodeJpeg(imageUri, { ...optionsFor(longSide), quality }),
    async withImage(longSide, work) {
      const skia = await loadSkia();
      const image = await decodeImage(imageUri, optionsFor(longSide));
      return withDisposal((keep) => work(skia, keep(image), keep));
    },
  };
}

async function bilevelOf(source, dpi) {
  const longSide = source.longSideAt(dpi, MAX_BILEVEL_ENLARGEMENT);
  const rows = await source.withImage(longSide, (skia, image) => toBitRows(skia, image));
  return { kind: 'bilevel', bytes: encodeGroup4(rows), width: rows.width, height: rows.height };
}

function filteredJpeg(source, filter, longSide, quality) {
  const through = (apply, side) =>
    source.withImage(side, (skia, image, keep) => jpegOf(skia, keep(apply(skia, image)), quality));
  if (filter === 'gray') return through(toGrayscale, longSide);
  if (filter !== 'bw') return source.toJpeg(longSide, quality);
  const asSaved = source.longSideAt(STORED_PAGE.dpi, MAX_BILEVEL_ENLARGEMENT);
  return through(toBilevelPreview, Math.min(longSide * 2, asSaved));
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
  const image = bilevel
    ? await bilevelOf(source, dpi)
    : { kind: 'jpeg', ...(await filteredJpeg(source, page.filter, longSide, quality)) };
  return { ...image, size: page.size ?? pageSize(source.header, image) };
}
