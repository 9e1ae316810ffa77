export const MAX_IMPORT_MB = 500;

export const RENDERER = {
  /** iOS draws nothing on a larger canvas. */
  maxCanvasPixels: 4096 * 4096,
  /** Enough for A3 at 600 dpi. A larger image is not decoded, and its page counts as not drawn whole. */
  maxImagePixels: 72e6,
  /** The longest that the renderer may be silent before it is taken for dead. */
  timeLimitMs: 40_000,
  /** It holds a good deal of memory, so it stops when it has had no work for this long. */
  idleMs: 60_000,
};
