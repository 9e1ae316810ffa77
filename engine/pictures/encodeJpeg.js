import wasm from '@jsquash/jpeg/codec/enc/mozjpeg_enc.wasm';
import encode, { init } from '@jsquash/jpeg/encode';
import { toRgba } from '../../lib/pixels/gray';
import { failAs } from '../failure';

const COLOR_SPACES = { 1: 1, 4: 3 };

let loaded;

const load = async () => init(await WebAssembly.compile(wasm), { locateFile: (name) => name });

export async function encodeJpeg(picture, { quality }) {
  await (loaded ??= load().catch(failAs('NoWebAssembly')));
  return new Uint8Array(
    await encode(toRgba(picture), {
      quality: Math.round(quality * 100),
      color_space: COLOR_SPACES[picture.channels],
    }),
  );
}
