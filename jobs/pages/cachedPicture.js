import pLimit from 'p-limit';

import { PAGES_AT_ONCE, STORED_PAGE } from '../../config/scan';
import { toLatin1 } from '../../lib/base64';
import { partOf } from '../../lib/locations';
import { lookOf, savedPictureOf } from '../../lib/pages/savedPicture';
import { readRange, writeInPieces } from '../../services/files';
import { derivedFile } from '../derivedFile';
import { encodePage } from './encodePage';

// A cached file starts with the picture's facts, as JSON padded to this length.
const HEAD_BYTES = 256;

/** An image page's picture in an encoding, which is made once for each look of the page. */
export async function cachedPicture(page, encoding) {
  const name = [lookOf(page), ...Object.values(encoding)].join('-');
  const path = await derivedFile(page.imageUri, name, async (toPath) => {
    const { bytes, ...facts } = await encodePage({ ...page, rotation: 0 }, encoding);
    const head = JSON.stringify({ ...facts, length: bytes.length }).padEnd(HEAD_BYTES);
    await writeInPieces(toPath, (write) => write(new TextEncoder().encode(head)).then(() => write(bytes)));
  });
  const { length, ...facts } = JSON.parse(toLatin1(await readRange(path, 0, HEAD_BYTES)));
  return { ...facts, uri: partOf(path, HEAD_BYTES, length) };
}

// The engine limits its own work to what the device can hold. Sources are made outside it.
const inTurn = pLimit(PAGES_AT_ONCE);

/** The upright, unfiltered JPEG that Save keeps of a photo. */
export async function storedSourceOf({ imageUri }) {
  const { uri, width, height } = await inTurn(() => cachedPicture({ imageUri }, STORED_PAGE));
  return { imageUri: uri, width, height };
}

const encodedOf = async (page) => ({ ...(await cachedPicture(page, STORED_PAGE)), look: lookOf(page) });

/** An image page as Save keeps it: on an upright, unfiltered JPEG, and with its saved picture. */
export async function asSaved({ scannedAs, encodedBytes, ...page }) {
  if (!page.width && page.crop) {
    // The stored source has its dpi across the whole picture, so the photo has more to give a part of it.
    const [source, encoded] = await Promise.all([storedSourceOf(page), encodedOf(page)]);
    return { ...page, ...source, encoded };
  }
  if (!page.width) return asSaved({ ...page, ...(await storedSourceOf(page)) });
  return savedPictureOf(page) ? page : { ...page, encoded: await encodedOf(page) };
}
