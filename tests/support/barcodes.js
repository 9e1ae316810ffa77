// An independent reader and writer of barcodes: ZXing, where the app draws with the qrcode package.
import fs from 'node:fs';
import { TextDecoder } from 'node:util';
import { prepareZXingModule, readBarcodes, writeBarcode } from 'zxing-wasm/full';

// ZXing makes a UTF-16 decoder as it starts. Phone tests keep Expo's, which knows only UTF-8.
const ownDecoder = globalThis.TextDecoder;
globalThis.TextDecoder = TextDecoder;
prepareZXingModule({
  fireImmediately: true,
  overrides: { wasmBinary: fs.readFileSync(require.resolve('zxing-wasm/full/zxing_full.wasm')) },
});
globalThis.TextDecoder = ownDecoder;

/** The text of every code in a PNG or JPEG. */
export const decodeCodes = async (bytes) =>
  (await readBarcodes(new Uint8Array(bytes), { textMode: 'Plain' })).map(({ text }) => text);

/** A picture of a code, as SVG bytes. `format` is ZXing's name for it. */
export const codePicture = async (text, format = 'QRCode') =>
  Buffer.from((await writeBarcode(text, { format, scale: 8 })).svg);
