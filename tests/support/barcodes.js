// Independent readers and a writer of barcodes: ZXing and ZBar, where the app draws with the qrcode package.
import fs from 'node:fs';
import { TextDecoder } from 'node:util';
import { scanGrayBuffer } from '@undecaf/zbar-wasm';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes, writeBarcode } from 'zxing-wasm/full';

// ZXing makes a UTF-16 decoder as it starts. Phone tests keep Expo's, which knows only UTF-8.
const ownDecoder = globalThis.TextDecoder;
globalThis.TextDecoder = TextDecoder;
prepareZXingModule({
  fireImmediately: true,
  overrides: { wasmBinary: fs.readFileSync(require.resolve('zxing-wasm/full/zxing_full.wasm')) },
});
globalThis.TextDecoder = ownDecoder;

/** The text of every code in a PNG or JPEG. Unmarked text is Latin-1, as the standard says, and not guessed. */
export const decodeCodes = async (bytes) =>
  (await readBarcodes(new Uint8Array(bytes), { textMode: 'Plain', characterSet: 'ISO8859_1' })).map(
    ({ text }) => text,
  );

/** What ZXing reads, then what ZBar reads. */
export async function decodeTwice(bytes) {
  const { data, info } = await sharp(bytes).flatten().grayscale().raw().toBuffer({ resolveWithObject: true });
  const symbols = await scanGrayBuffer(new Uint8Array(data).buffer, info.width, info.height);
  return [...(await decodeCodes(bytes)), ...symbols.map((symbol) => Buffer.from(symbol.data).toString())];
}

/** A picture of a code, as SVG bytes. `format` is ZXing's name for it. */
export const codePicture = async (text, format = 'QRCode') =>
  Buffer.from((await writeBarcode(text, { format, scale: 8 })).svg);
