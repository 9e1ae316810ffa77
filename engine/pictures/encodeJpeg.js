import wasm from '@jsquash/jpeg/codec/enc/mozjpeg_enc.wasm';
import encode, { init } from '@jsquash/jpeg/encode';
import { toRgba } from '../../lib/pixels/gray';
import { failAs } from '../failure';

const [GRAYSCALE, Y_CB_CR] = [1, 3];
// For the same bytes, these keep print sharper than the default tables.
const TABLES_TUNED_FOR_MS_SSIM = 2;
// Below this quality they need 16 bits, which the standard forbids and only baseline prevents.
const LOWEST_PERCENT = 24;

let loaded;

// Without locateFile it would build an address for the wasm, which fails in a Blob.
const load = async () => init(await WebAssembly.compile(wasm), { locateFile: (name) => name });

// Together these save about a tenth, and take twice the time.
const smallestAt = (percent) => ({
  progressive: true,
  trellis_multipass: true,
  trellis_opt_zero: true,
  // Their table for colour is about twice as fine as the usual one.
  separate_chroma_quality: true,
  chroma_quality: Math.max(Math.round(percent / 2), LOWEST_PERCENT),
});

/** A picture as a JPEG by mozjpeg, of one channel if the picture has one. `quality` is from 0 to 1. */
export async function encodeJpeg(picture, { quality, quick }) {
  await (loaded ??= load().catch(failAs('NoWebAssembly')));
  const percent = Math.round(quality * 100);
  const jpeg = await encode(toRgba(picture), {
    quality: percent,
    color_space: picture.channels === 1 ? GRAYSCALE : Y_CB_CR,
    quant_table: TABLES_TUNED_FOR_MS_SSIM,
    auto_subsample: false,
    ...(quick || percent < LOWEST_PERCENT ? { baseline: true } : smallestAt(percent)),
  });
  return new Uint8Array(jpeg);
}
