export const HASH_INPUT_SIDE = 32;
const FREQUENCIES = 8;

const COSINES = Array.from({ length: FREQUENCIES }, (_, frequency) =>
  Array.from({ length: HASH_INPUT_SIDE }, (_, position) =>
    Math.cos(((2 * position + 1) * frequency * Math.PI) / (2 * HASH_INPUT_SIDE)),
  ),
);

/**
 * The 64-bit DCT hash of a 32 × 32 RGBA picture, as two 32-bit integers. Each bit says whether one
 * of the lowest frequencies is above their median, which exposure and recompression barely change.
 */
export function perceptualHash(rgba) {
  const rows = [];
  for (let y = 0; y < HASH_INPUT_SIDE; y++) rows.push(lowFrequencies(brightnessOfRow(rgba, y)));
  const strengths = COSINES.flatMap((_, across) => lowFrequencies(rows.map((row) => row[across])));

  const median = [...strengths].sort((a, b) => a - b)[strengths.length / 2];
  const hash = [0, 0];
  strengths.forEach((strength, bit) => {
    if (strength >= median) hash[bit >> 5] |= 1 << (bit & 31);
  });
  return hash;
}

const BIT_COUNTS = new Uint8Array(1 << 16);
for (let value = 1; value < BIT_COUNTS.length; value++)
  BIT_COUNTS[value] = BIT_COUNTS[value >> 1] + (value & 1);

export function hashDistance(a, b) {
  const low = a[0] ^ b[0];
  const high = a[1] ^ b[1];
  return (
    BIT_COUNTS[low & 0xffff] + BIT_COUNTS[low >>> 16] + BIT_COUNTS[high & 0xffff] + BIT_COUNTS[high >>> 16]
  );
}

function brightnessOfRow(rgba, y) {
  const row = [];
  for (let at = y * HASH_INPUT_SIDE * 4; row.length < HASH_INPUT_SIDE; at += 4) {
    row.push(0.299 * rgba[at] + 0.587 * rgba[at + 1] + 0.114 * rgba[at + 2]);
  }
  return row;
}

function lowFrequencies(samples) {
  return COSINES.map((cosine) => {
    let sum = 0;
    for (let i = 0; i < HASH_INPUT_SIDE; i++) sum += samples[i] * cosine[i];
    return sum;
  });
}
