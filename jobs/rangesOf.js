import { readRange, sizeOf } from '../services/files';

/** A file as lib/ reads one in ranges: its `size`, null if it is missing, and `read(start, length)`. */
export const rangesOf = async (location) => ({
  size: await sizeOf(location),
  read: (start, length) => readRange(location, start, length),
});
