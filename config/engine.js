export const ENGINE = {
  /** Two, so that one is always free of background work. Each may hold 150 MB of pixels. */
  minWorkers: 2,
  maxWorkers: 4,
  /** A phone scales a larger picture natively before the engine gets it. */
  maxImagePixels: 16e6,
  maxImageBytes: 8e6,
  /** The longest that a task may take before the engine is taken for dead. */
  timeLimitMs: 120_000,
  /** WebAssembly never gives memory back, so the engine stops when it has had no work for this long. */
  idleMs: 30_000,
};
