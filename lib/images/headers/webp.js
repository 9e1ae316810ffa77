import { littleEndian, textOf } from './bytes';

const FOURTEEN_BITS = 0x3fff;

// By the name of the first chunk: lossy, lossless and extended.
const KINDS = {
  'VP8 ': (start) => ({
    width: littleEndian(start, 26, 2) & FOURTEEN_BITS,
    height: littleEndian(start, 28, 2) & FOURTEEN_BITS,
  }),
  VP8L: (start) => ({
    width: (littleEndian(start, 21, 4) & FOURTEEN_BITS) + 1,
    height: ((littleEndian(start, 21, 4) >> 14) & FOURTEEN_BITS) + 1,
    transparent: true,
  }),
  VP8X: (start) => ({
    width: littleEndian(start, 24, 3) + 1,
    height: littleEndian(start, 27, 3) + 1,
    transparent: Boolean(start[20] & 0x10),
    isAnimated: Boolean(start[20] & 0x02),
  }),
};

export const readWebp = (file, start) => ({
  ...KINDS[textOf(start, 12, 4)]?.(start),
  isWhole: 8 + littleEndian(start, 4, 4) <= file.size,
});
