// What the web view is to the renderer on a phone: pdf.js as generated for the app, and a canvas.
const path = require('node:path');
const vm = require('node:vm');
const { parentPort } = require('node:worker_threads');
const { DOMMatrix, Path2D, createCanvas } = require('@napi-rs/canvas');
const { buildSync } = require('esbuild');
const packed = require('../../generated/pdfjs.json');

// Every supported web view has these two, and Node 20 has neither.
Promise.withResolvers ??= () => {
  const settlers = {};
  const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  return { promise, ...settlers };
};
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (length = this.byteLength) {
  const resized = new Uint8Array(length);
  resized.set(new Uint8Array(this, 0, Math.min(length, this.byteLength)));
  return resized.buffer;
};

const warnings = [];
Object.assign(globalThis, { DOMMatrix, Path2D, pdfjsHost: { warn: (text) => warnings.push(String(text)) } });
vm.runInThisContext(packed.library);
vm.runInThisContext(packed.worker);

const [bundle] = buildSync({
  entryPoints: [path.join(__dirname, '../../services/pdfRenderer/view/serveRequests.js')],
  bundle: true,
  write: false,
  globalName: 'view',
}).outputFiles;
const { serveRequests } = vm.runInThisContext(`${bundle.text}; view`);

class CanvasFactory {
  create(width, height) {
    const canvas = createCanvas(width, height);
    return { canvas, context: canvas.getContext('2d') };
  }
  reset({ canvas }, width, height) {
    Object.assign(canvas, { width, height });
  }
  destroy() {}
}

const environment = {
  pdfjs: globalThis.pdfjsLib,
  files: packed.files,
  options: { CanvasFactory },
  warnings,
  createCanvas,
};

parentPort.on('message', (port) => {
  const calls = new Map();
  let callsMade = 0;

  const action =
    (actionId) =>
    (...args) =>
      new Promise((resolve, reject) => {
        const uid = ++callsMade;
        calls.set(uid, ({ result, error }) => (error ? reject(new Error(error.message)) : resolve(result)));
        port.postMessage(JSON.stringify({ type: '$$native_action', data: { uid, actionId, args } }));
      });

  const window = { dispatchEvent: ({ detail }) => calls.get(detail.data.uid)?.(detail.data) };
  port.on('message', (script) => vm.compileFunction(script, ['window'])(window));
  serveRequests(environment, { exchange: action('exchange'), readRange: action('readRange') });
});
