// The MQ coder of ITU-T T.88, annex E, whose register names A, C and CT are spelled out here.

// For each state: the chance of the less likely bit, and the states after the likelier and the less likely.
const STATES =
  `5601 1 1, 3401 2 6, 1801 3 9, 0ac1 4 12, 0521 5 29, 0221 38 33, 5601 7 6, 5401 8 14, 4801 9 14,
  3801 10 14, 3001 11 17, 2401 12 18, 1c01 13 20, 1601 29 21, 5601 15 14, 5401 16 14, 5101 17 15, 4801 18 16,
  3801 19 17, 3401 20 18, 3001 21 19, 2801 22 19, 2401 23 20, 2201 24 21, 1c01 25 22, 1801 26 23, 1601 27 24,
  1401 28 25, 1201 29 26, 1101 30 27, 0ac1 31 28, 09c1 32 29, 08a1 33 30, 0521 34 31, 0441 35 32, 02a1 36 33,
  0221 37 34, 0141 38 35, 0111 39 36, 0085 40 37, 0049 41 38, 0025 42 39, 0015 43 40, 0009 44 41, 0005 45 42,
  0001 45 43`
    .split(',')
    .map((state) => state.trim().split(' '));
// In these, the less likely bit becomes the likelier when it occurs.
const EVEN_STATES = [0, 6, 14];

// A context holds twice its state, plus its likelier bit.
const tableOf = (entry) => Int32Array.from({ length: STATES.length * 2 }, (_, at) => entry(at >> 1, at & 1));
const CHANCE = tableOf((state) => parseInt(STATES[state][0], 16));
const AFTER_LIKELY = tableOf((state, bit) => STATES[state][1] * 2 + bit);
const AFTER_UNLIKELY = tableOf((state, bit) => STATES[state][2] * 2 + (bit ^ EVEN_STATES.includes(state)));

export class ArithmeticCoder {
  interval = 0x8000;
  code = 0;
  bitsToByte = 12;
  // The first byte only takes a carry, and is left out in the end.
  bytes = [0];

  constructor(contextCount) {
    this.contexts = new Uint8Array(contextCount);
  }

  put(context, bit) {
    const held = this.contexts[context];
    const chance = CHANCE[held];
    const isLikely = bit === (held & 1);
    this.interval -= chance;
    // The likelier bit gets the larger part of the interval.
    const isUpperLarger = this.interval >= chance;
    if (isLikely === isUpperLarger) this.code += chance;
    else this.interval = chance;
    if (this.interval >= 0x8000) return;
    this.contexts[context] = (isLikely ? AFTER_LIKELY : AFTER_UNLIKELY)[held];
    while (this.interval < 0x8000) {
      this.interval <<= 1;
      this.code <<= 1;
      if (--this.bitsToByte === 0) this.putByte();
    }
  }

  putByte() {
    const { bytes } = this;
    const last = bytes.length - 1;
    if (bytes[last] !== 0xff && this.code >= 0x8000000) {
      bytes[last]++;
      this.code &= 0x7ffffff;
    }
    // A byte after 0xff holds seven bits, which leaves room for a carry.
    this.bitsToByte = bytes[last] === 0xff ? 7 : 8;
    const shift = 27 - this.bitsToByte;
    bytes.push(this.code >> shift);
    this.code &= (1 << shift) - 1;
  }

  /** The coded bytes, with their end mark. */
  finish() {
    const end = this.code + this.interval;
    this.code |= 0xffff;
    if (this.code >= end) this.code -= 0x8000;
    for (let count = 0; count < 2; count++) {
      this.code <<= this.bitsToByte;
      this.putByte();
    }
    return this.bytes.slice(1).concat(this.bytes.at(-1) === 0xff ? [0xac] : [0xff, 0xac]);
  }
}
