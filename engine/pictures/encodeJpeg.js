import wasm from '@jsquash/jpeg/codec/enc/mozjpeg_enc.wasm';
import encode, { init } from '@jsquash/jpeg/encode';
import { toRgba } from '../../lib/pixels/gray';
import { failAs } from '../failure';

const [GRAYSCALE, Y_CB_CR] = [1, 3];

let loaded;

// Without locateFile it would build an address for the wasm, which fails in a Blob.
const load = async () => init(await WebAssembly.compile(wasm), { locateFile: (name) => name });

/** A picture as a JPEG by mozjpeg, of one channel if the picture has one. `quality` is from 0 to 1. */
export async function encodeJpeg(picture, { quality }) {
  await (loaded ??= load().catch(failAs('NoWebAssembly')));
  const jpeg = await encode(toRgba(picture), {
    quality: Math.round(quality * 100),
    color_space: picture.channels === 1 ? GRAYSCALE : Y_CB_CR,
    // Progressive saves 5 %, but takes twice as long and has 16-bit tables, which the standard does not allow.
    baseline: true,
  });
  return new Uint8Array(jpeg);
}
