import { STORED_PAGE } from '../../config/scan';
import { savedPictureOf } from '../../lib/pages/savedPicture';
import { scaleForDpi } from '../../lib/pdf/pageSize';
import { sizeOf } from '../../services/files';
import { cachedPicture } from '../pages/cachedPicture';
import { asItIs } from '../pages/compose';

// Fitted to photographed and scanned paper. They are only where an estimate starts: measuring corrects them.
const JPEG_SCALE_POWER = 1.4;
const BILEVEL_SHARE = 0.12;
const JBIG2_SHARE_OF_GROUP_4 = 0.7;

// A second pass at the same level would save a little, and only by blurring the page.
const canShrink = (page, { dpi, bilevel }) =>
  bilevel || page.filter === 'bw' || dpi < (page.compressedDpi ?? Infinity);

function guessedShare(page, { dpi, quality, bilevel, bilevelDpi }) {
  const dots = bilevelDpi / STORED_PAGE.dpi;
  if (page.filter === 'bw') return JBIG2_SHARE_OF_GROUP_4 * dots;
  if (bilevel) return BILEVEL_SHARE * dots;
  return quality * Math.min(1, scaleForDpi(page, dpi, page.size)) ** JPEG_SCALE_POWER;
}

const bytesOf = async (page) => sizeOf((savedPictureOf(page) ?? (await asItIs(page)).picture).uri);

/** For `compose`: an image page in an encoding, or null unless that makes it smaller. */
export async function smallerImage(page, encoding) {
  const picture = canShrink(page, encoding) && (await cachedPicture(page, encoding));
  if (!picture || (await sizeOf(picture.uri)) >= (await bytesOf(page))) return null;
  // No image file is as small as a one-bit page, so the PDF is then its only copy.
  if (picture.kind !== 'jpeg') return { picture };
  const { uri, width, height, size } = picture;
  const { id, rotation, marks } = page;
  const source = { imageUri: uri, width, height, size, compressedDpi: encoding.dpi };
  return { picture, page: { id, rotation, marks, filter: 'original', ...source } };
}

/** What an estimate needs to know about image pages; see `estimateDocument`. */
export async function weighImages(pages) {
  const items = [];
  for (const page of pages) {
    const bytes = await bytesOf(page);
    items.push({
      bytes,
      guess: (encoding) => bytes * guessedShare(page, encoding),
      canShrink: (encoding) => canShrink(page, encoding),
      measure: async (encoding) => sizeOf((await cachedPicture(page, encoding)).uri),
    });
  }
  const savingOf = ([item, bytes]) => Math.max(0, item.bytes - bytes);
  return { items, savedWith: (sizes) => sizes.reduce((total, size) => total + savingOf(size), 0) };
}
