// Skia's own WebAssembly build behind the library's JavaScript API, so the pixels are real.
const { TextDecoder } = require('node:util');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const enums = require('@shopify/react-native-skia/lib/commonjs/skia/types');
const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
const { addSystemFonts } = require('../../support/fonts');

// CanvasKit makes a UTF-16 decoder as it starts. The app keeps Expo's, which knows only UTF-8.
const expoDecoder = globalThis.TextDecoder;
globalThis.TextDecoder = TextDecoder;
const starting = initCanvasKit();
globalThis.TextDecoder = expoDecoder;

const loading = starting.then((CanvasKit) => {
  const Skia = JsiSkApi(CanvasKit);
  const fromBytes = Skia.Data.fromBytes.bind(Skia.Data);
  // On a phone this copies the whole buffer, whatever part of it the array shows.
  Skia.Data.fromBytes = (bytes) => fromBytes(new Uint8Array(bytes.buffer));
  addSystemFonts(Skia);
  return { ...enums, Skia };
});

// The app only ever awaits this module, so a thenable lets it start up when first needed.
module.exports = { __esModule: true, then: (resolve, reject) => loading.then(resolve, reject) };
