export const CODE_FORMATS = ['qr', 'ean13', 'ean8', 'upc_a', 'code128', 'code39', 'pdf417', 'datamatrix'];
export const CODE_KINDS = ['url', 'text', 'wifi', 'contact', 'other'];

/** The same code seen again within this time is ignored. */
export const REPEAT_MS = 2000;

export const MAX_CODE_CHARACTERS = 1000;

/** Bytes that the largest QR code holds beside its UTF-8 marker, by error-correction level, sturdiest first. */
export const QR_CAPACITIES = [
  { level: 'M', bytes: 2330 },
  { level: 'L', bytes: 2952 },
];

/** The blank border that readers need, in modules. */
export const QUIET_ZONE = 4;

/** A saved image is at least this many pixels wide, with a whole number of pixels a module. */
export const CODE_IMAGE_SIDE = 1024;
