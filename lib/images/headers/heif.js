// HEIC and AVIF share this container.
import { CHUNK, indexOfMark, textOf, uint32 } from './bytes';

const ALPHA_PLANES = ['urn:mpeg:mpegB:cicp:systems:auxiliary:alpha', 'urn:mpeg:hevc:2015:auxid:1'];

// The picture is the largest image in the file; the others are its tiles and thumbnails.
function largestHeifImage(meta) {
  let largest = { width: 0, height: 0 };
  for (let at = indexOfMark(meta, 'ispe'); at >= 0; at = indexOfMark(meta, 'ispe', at + 1)) {
    const [width, height] = [uint32(meta, at + 8), uint32(meta, at + 12)];
    if (width * height > largest.width * largest.height) largest = { width, height };
  }
  return largest;
}

function pictureIn(meta) {
  const transparent = ALPHA_PLANES.some((name) => indexOfMark(meta, name) >= 0);
  return { ...largestHeifImage(meta), transparent };
}

export async function readHeif(file) {
  let picture = null;
  let hasData = false;
  for (let at = 0; at + 16 <= file.size && !(picture && hasData);) {
    const box = await file.read(at, 16);
    const stated = uint32(box, 0);
    const length = stated === 1 ? uint32(box, 8) * 2 ** 32 + uint32(box, 12) : stated || file.size - at;
    if (length < 8 || at + length > file.size) break;
    const name = textOf(box, 4, 4);
    if (name === 'meta') picture = pictureIn(await file.read(at, Math.min(length, 16 * CHUNK)));
    hasData ||= name === 'mdat';
    at += length;
  }
  return { ...picture, isWhole: Boolean(picture && hasData) };
}
