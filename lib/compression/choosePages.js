import { totalOf } from '../numbers';

// The dictionaries and the content stream that a rasterized page needs beside its image.
const PAGE_FRAME_BYTES = 290;

/** What pairs of an item and its new bytes save, given that none is let grow. */
export const savedBy = (pairs) => totalOf(pairs, ([item, bytes]) => Math.max(0, item.bytes - bytes));

/** For each page of `chosen`, the bytes that replacing them all would free; a shared part is split evenly. */
export function freedBytes(parts, chosen) {
  const freed = new Map([...chosen].map((index) => [index, 0]));
  for (const { bytes, users } of parts) {
    if (!users.every((index) => freed.has(index))) continue;
    for (const index of users) freed.set(index, freed.get(index) + bytes / users.length);
  }
  return freed;
}

/**
 * The pages to replace so that none grows, given a Map from page index to the bytes of its new image.
 * A page that stays keeps the fonts and images that it shares, which can make others not worth replacing.
 */
export function choosePages(parts, imageBytes) {
  let indexes = [...imageBytes.keys()];
  for (;;) {
    const freed = freedBytes(parts, indexes);
    const gainOf = (index) => freed.get(index) - imageBytes.get(index) - PAGE_FRAME_BYTES;
    const gaining = indexes.filter((index) => gainOf(index) > 0);
    if (gaining.length === indexes.length) {
      return { indexes, savedBytes: Math.round(totalOf(indexes, (index) => gainOf(index))) };
    }
    indexes = gaining;
  }
}
