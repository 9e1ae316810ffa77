/** A copy of a file as a failed transfer leaves it: with zeros in its middle, or from `start`. */
export const zeroed = (bytes, start = bytes.length >> 1, length = 2048) =>
  Buffer.from(bytes).fill(0, start, start + length);
