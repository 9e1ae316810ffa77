import { zlibSync } from 'fflate';
import { zlib } from 'libdeflate';

// libdeflate's level 10 beats the PDF writers' zlib by about 7 %, at a few megabytes a second.
const THOROUGH = { level: 10, maxBytes: 4e6 };

export const deflate = (bytes) =>
  bytes.length <= THOROUGH.maxBytes && typeof WebAssembly === 'object'
    ? zlib(bytes, THOROUGH.level)
    : zlibSync(bytes);
