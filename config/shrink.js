/** Limits on re-encoding the pictures of an imported PDF where they stand. */
export const SHRINK = {
  /** A smaller picture, such as an icon or a barcode, has little to give and much to lose. */
  minPictureBytes: 2000,
  /** Detail is given up only for a result of at most this share of the bytes without loss. */
  lossyShare: 0.88,
  /** A one-bit picture of fewer pixels keeps them all: it may be a code or a signature. */
  minDownsampledBits: 1e6,
  /** What one of the engine's workers can hold on a phone. */
  maxPixels: { shades: 50e6, bilevel: 150e6 },
  maxInflatedBytes: 200e6,
  /** The black-and-white switch takes a picture for a scanned page from this size, and makes others grey. */
  scan: { minPageShare: 0.25, minLongSide: 1300 },
  /** Streams go to the engine in batches of about this size. */
  batchBytes: 400_000,
};
