/** From gentlest to strongest. `bilevelDpi` applies when the black-and-white switch is on. */
export const LEVELS = {
  low: { quality: 0.8, dpi: 200, bilevelDpi: 300 },
  medium: { quality: 0.6, dpi: 150, bilevelDpi: 200 },
  strong: { quality: 0.4, dpi: 110, bilevelDpi: 150 },
};

export const LEVEL_NAMES = Object.keys(LEVELS);

/** A result that saves less than this share of the file is "Already optimized". */
export const MIN_SAVING_PERCENT = 5;

/** The largest PDF that Compress and Watermark load whole. */
export const MAX_EDITABLE_BYTES = 100e6;

/** The pages of a scan that are compressed, or encoded for an estimate, at one time. */
export const SCAN_PAGES_AT_ONCE = 3;

/** How many of a scan's pages an estimate encodes at every level. One-bit sizes follow the dpi closely. */
export const SCAN_PAGES_EXACT = { colour: 6, bilevel: 3 };
