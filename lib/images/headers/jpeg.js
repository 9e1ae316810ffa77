import { CHUNK, hasEndMark, uint16 } from './bytes';

const END_MARK = '\xff\xd9';

const isFrameMarker = (marker) => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

/** The header of the picture itself, past any thumbnail: `{ at, width, height }`, or null. */
async function findFrame(file) {
  let start = 0;
  let bytes = await file.read(0, CHUNK);
  for (let at = 2; at + 9 <= file.size;) {
    if (at + 9 > start + bytes.length) {
      start = at;
      bytes = await file.read(start, CHUNK);
    }
    const here = at - start;
    const marker = bytes[here + 1];
    if (bytes[here] !== 0xff || marker === 0xff || marker === 0) {
      // Decoders skip padding between segments.
      const next = bytes.indexOf(0xff, here + 1);
      at = start + (next < 0 ? bytes.length : next);
    } else if (isFrameMarker(marker)) {
      return { at, width: uint16(bytes, here + 7), height: uint16(bytes, here + 5) };
    } else {
      at += 2 + uint16(bytes, here + 2);
    }
  }
  return null;
}

export async function readJpeg(file) {
  const frame = await findFrame(file);
  if (!frame) return { isWhole: false };
  return { width: frame.width, height: frame.height, isWhole: await hasEndMark(file, END_MARK, frame.at) };
}

/** Whether any of the `{ start, end }` ranges touches a whole JPEG's picture, and not only its metadata. */
export async function touchesJpegPicture(file, ranges) {
  const { at } = await findFrame(file);
  const first = Math.min(...ranges.filter(({ end }) => end > at).map(({ start }) => start));
  return first < file.size && !(await hasEndMark(file, END_MARK, at, first));
}
