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

// A phone reads pixels in any format, into zeroed memory. CanvasKit's wrapper has to be handed the memory.
function addGrayReading({ Image, ColorType, Malloc, Free }) {
  const { readPixels } = Image.prototype;
  Image.prototype.readPixels = function (x, y, format) {
    if (format.colorType !== ColorType.Gray_8) return readPixels.call(this, x, y, format);
    const memory = Malloc(Uint8Array, format.width * format.height);
    memory.toTypedArray().fill(0);
    const pixels = readPixels.call(this, x, y, format, memory, format.width)?.slice();
    Free(memory);
    return pixels ?? null;
  };
}

const loading = starting.then((CanvasKit) => {
  addGrayReading(CanvasKit);
  const Skia = JsiSkApi(CanvasKit);
  const fromBytes = Skia.Data.fromBytes.bind(Skia.Data);
  // On a phone this copies the whole buffer, whatever part of it the array shows.
  Skia.Data.fromBytes = (bytes) => fromBytes(new Uint8Array(bytes.buffer));
  addSystemFonts(Skia);
  return { ...enums, Skia };
});

// The app only ever awaits this module, so a thenable lets it start up when first needed.
module.exports = { __esModule: true, then: (resolve, reject) => loading.then(resolve, reject) };
