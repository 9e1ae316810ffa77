/** From gentlest to strongest. `bilevelDpi` applies to pages in black and white. */
export const LEVELS = {
  low: { quality: 0.8, dpi: 200, bilevelDpi: 300 },
  medium: { quality: 0.6, dpi: 150, bilevelDpi: 200 },
  strong: { quality: 0.4, dpi: 110, bilevelDpi: 150 },
};

export const LEVEL_NAMES = Object.keys(LEVELS);

/** Fit under goes no further than this, where small print is still legible but faint pencil blurs. */
export const READABLE_FLOOR = { quality: 0.3, dpi: 100, bilevelDpi: 130 };

/** The sizes that Fit under offers, in bytes. */
export const FIT_SIZES = [500e3, 1e6, 2e6, 5e6, 10e6, 25e6];

/** A result that saves less than this share of the file is "Already optimized". */
export const MIN_SAVING_PERCENT = 5;

/** The largest PDF that Compress and Watermark load whole. */
export const MAX_EDITABLE_BYTES = 100e6;

/** The pages that are compressed, or encoded for an estimate, at one time: one for each of the engine's workers. */
export const COMPRESSED_AT_ONCE = 4;

/** How an estimate samples; see lib/compression/estimateSizes. One-bit sizes follow the dpi closely. */
export const ESTIMATE_SAMPLES = {
  colour: { maxProbed: 18, maxExact: 5, carryOver: { low: 0.45, medium: 0.87 } },
  bilevel: { maxProbed: 32, maxExact: 2 },
};
