import { LEVELS } from '../../config/compression';
import { STORED_PAGE } from '../../config/scan';
import { savedBy } from '../../lib/compression/choosePages';
import { gentlerQuality } from '../../lib/pages/resolution';
import { savedPictureOf } from '../../lib/pages/savedPicture';
import { scaleForDpi } from '../../lib/pdf/pageSize';
import { unlessCancelled } from '../../lib/unlessCancelled';
import { sizeOf } from '../../services/files';
import { cachedPicture } from '../pages/cachedPicture';
import { asItIs } from '../pages/compose';

// Fitted to photographed and scanned paper. They are only where an estimate starts: measuring corrects them.
const JPEG = { share: 0.22, scalePower: 1.9 };
const BILEVEL_SHARE_AT_STRONG = 0.35;
const JBIG2_SHARE_OF_GROUP_4 = 0.7;

// A second pass at the same level would save a little, and only by blurring the page.
const canShrink = (page, { dpi, bilevel }) =>
  bilevel || page.filter === 'bw' || dpi < (page.compressedDpi ?? Infinity);

function jpegShare(page, { dpi, quality }) {
  const picture = savedPictureOf(page) ?? page;
  const dpiScale = scaleForDpi(picture, dpi, picture.size);
  const loss = 1 - gentlerQuality({ quality, dpiScale });
  return (JPEG.share * Math.min(1, dpiScale) ** JPEG.scalePower) / Math.sqrt(loss);
}

function guessedShare(page, encoding) {
  const { strong } = LEVELS;
  if (page.filter === 'bw') return (JBIG2_SHARE_OF_GROUP_4 * encoding.bilevelDpi) / STORED_PAGE.dpi;
  if (!encoding.bilevel) return jpegShare(page, encoding);
  return (BILEVEL_SHARE_AT_STRONG * jpegShare(page, strong) * encoding.bilevelDpi) / strong.bilevelDpi;
}

const pictureOf = (page, encoding, signal) => unlessCancelled(cachedPicture(page, encoding), signal);

const bytesOf = async (page) => sizeOf((savedPictureOf(page) ?? (await asItIs(page)).picture).uri);

/** For `compose`: an image page in an encoding, or null unless that makes it smaller. */
export async function smallerImage(page, encoding, signal) {
  const picture = canShrink(page, encoding) && (await pictureOf(page, encoding, signal));
  if (!picture || (await sizeOf(picture.uri)) >= (await bytesOf(page))) return null;
  // No image file is as small as a one-bit page, so the PDF is then its only copy.
  if (picture.kind !== 'jpeg') return { picture };
  const { uri, width, height, size } = picture;
  const { id, rotation, marks } = page;
  const source = { imageUri: uri, width, height, size, compressedDpi: encoding.dpi };
  return { picture, page: { id, rotation, marks, filter: 'original', ...source } };
}

/** Image pages as items of `openContents`. */
export async function weighImages(pages) {
  const items = [];
  for (const page of pages) {
    const bytes = await bytesOf(page);
    items.push({
      page,
      bytes,
      isBilevel: page.filter === 'bw',
      guess: (encoding) => bytes * guessedShare(page, encoding),
      canShrink: (encoding) => canShrink(page, encoding),
      measure: async (encoding, signal) => sizeOf((await pictureOf(page, encoding, signal)).uri),
    });
  }
  return { items, outcomeOf: (pairs) => ({ savedBytes: savedBy(pairs) }) };
}
