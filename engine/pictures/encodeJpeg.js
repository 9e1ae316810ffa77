import wasm from '@jsquash/jpeg/codec/enc/mozjpeg_enc.wasm';
import encode, { init } from '@jsquash/jpeg/encode';
import { failAs } from '../failure';

let loaded;

const load = async () => init(await WebAssembly.compile(wasm), { locateFile: (name) => name });

export async function encodeJpeg(picture, { quality }) {
  await (loaded ??= load().catch(failAs('NoWebAssembly')));
  return new Uint8Array(await encode(picture, { quality: Math.round(quality * 100) }));
}
