import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points expo-camera's decoder at the app's own copy, which it would otherwise fetch from a CDN. */
export async function prepareDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: OVERRIDES });
}

// The same object each time, or the decoder is loaded anew.
const OVERRIDES = { locateFile: () => decoderUrl };
