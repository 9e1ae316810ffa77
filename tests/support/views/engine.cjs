// What the web view is to the engine on a phone: workers, an image decoder and a canvas.
const { resolveObjectURL } = require('node:buffer');
const vm = require('node:vm');
const { Canvas, ImageData, loadImage } = require('@napi-rs/canvas');
const { workerScript } = require('../../../scripts/generate/engine/workerScript');
const { load, servePages } = require('./servePages.cjs');

const SCOPE = ['postMessage', 'addEventListener', 'WebAssembly', 'process'];

const { startEngine } = load('engine/startEngine.js');
const script = workerScript();
let hasWebAssembly;
let compiled;

// A sweep starts hundreds of workers, each of which would compile and warm up the same modules.
const modules = {};
const compilingOnce = Object.create(WebAssembly, {
  compile: { value: (bytes) => (modules[bytes.length] ??= WebAssembly.compile(bytes)) },
});

/** Has a scope and messages of its own, but shares this thread, so that its code is compiled only once. */
function Worker(url) {
  const { port1: outside, port2: inside } = new MessageChannel();
  resolveObjectURL(url)
    .text()
    .then((source) => {
      compiled ??= vm.compileFunction(source, SCOPE);
      const wasm = hasWebAssembly ? compilingOnce : undefined;
      compiled(inside.postMessage.bind(inside), inside.addEventListener.bind(inside), wasm);
    });
  return Object.assign(outside, { terminate: () => outside.close() });
}

async function createImageBitmap(blob) {
  return Object.assign(await loadImage(Buffer.from(await blob.arrayBuffer())), { close() {} });
}

Object.assign(globalThis, { Worker, ImageData, createImageBitmap, OffscreenCanvas: Canvas });
Object.defineProperty(globalThis, 'navigator', { value: { hardwareConcurrency: 2 } });

servePages((stopSignal, fault) => {
  hasWebAssembly = fault !== 'noWebAssembly';
  return startEngine(script, stopSignal);
});
