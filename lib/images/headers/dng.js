// Apple's ProRAW and Android's RAW are DNG: a TIFF file that holds the picture beside its previews.
import { littleEndian, textOf, uint16, uint32 } from './bytes';

const TAGS = {
  width: 256,
  height: 257,
  stripStarts: 273,
  stripLengths: 279,
  tileStarts: 324,
  tileLengths: 325,
  children: 330,
  dngVersion: 50706,
};
const SHORT = 3;
const ENTRY = 12;
const MOST_ENTRIES = 256;
const MOST_CHILDREN = 8;

/** `lastNumbers` gives the last `most` numbers under a tag, and Infinity for those that are cut off. */
async function readDirectory(file, start, numberAt) {
  const bytes = await file.read(Math.min(start, file.size), 2 + MOST_ENTRIES * ENTRY);
  const end = Math.min(bytes.length, 2 + numberAt(bytes, 0, 2) * ENTRY);
  const places = new Map();
  for (let at = 2; at + ENTRY <= end; at += ENTRY) places.set(numberAt(bytes, at, 2), at);

  async function lastNumbers(tag, most = 1) {
    const at = places.get(tag);
    if (!at) return [];
    const [size, count] = [numberAt(bytes, at + 2, 2) === SHORT ? 2 : 4, numberAt(bytes, at + 4, 4)];
    const first = size * count > 4 ? numberAt(bytes, at + 8, 4) : start + at + 8;
    const length = Math.min(count, most);
    const values = await file.read(Math.min(first + (count - length) * size, file.size), length * size);
    return Array.from({ length }, (_, index) =>
      values.length < length * size ? Infinity : numberAt(values, index * size, size),
    );
  }
  return { has: (tag) => places.has(tag), lastNumbers };
}

async function imageIn(file, { has, lastNumbers }) {
  const data = has(TAGS.tileStarts)
    ? [TAGS.tileStarts, TAGS.tileLengths]
    : [TAGS.stripStarts, TAGS.stripLengths];
  const [[width = 0], [height = 0], [start], [length]] = await Promise.all(
    [TAGS.width, TAGS.height, ...data].map((tag) => lastNumbers(tag)),
  );
  return { width, height, isWhole: start + length <= file.size };
}

/** Any other TIFF has no type: of its pages, a decoder would give only the first. */
export async function readDng(file, start) {
  const bigEndian = (bytes, at, length) => (length === 2 ? uint16 : uint32)(bytes, at);
  const numberAt = textOf(start, 0, 2) === 'II' ? littleEndian : bigEndian;
  const first = await readDirectory(file, numberAt(start, 4, 4), numberAt);
  if (!first.has(TAGS.dngVersion)) return { type: null };
  const images = [await imageIn(file, first)];
  for (const child of await first.lastNumbers(TAGS.children, MOST_CHILDREN)) {
    images.push(await imageIn(file, await readDirectory(file, child, numberAt)));
  }
  const largest = images.reduce((a, b) => (b.width * b.height > a.width * a.height ? b : a));
  return { ...largest, isWhole: images.every(({ isWhole }) => isWhole) };
}
