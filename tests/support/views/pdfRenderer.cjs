// What the web view is to the renderer on a phone: pdf.js as generated for the app, and a canvas.
const vm = require('node:vm');
const { DOMMatrix, GlobalFonts, Path2D, createCanvas } = require('@napi-rs/canvas');
const packed = require('../../../generated/pdfjs.json');
const { load, servePages } = require('./servePages.cjs');

const warnings = [];
const pdfjsHost = {
  createCanvas,
  addFont: (family, file) => GlobalFonts.register(Buffer.from(packed.files[file], 'base64'), family),
  warn: (text) => warnings.push(String(text)),
};
Object.assign(globalThis, { DOMMatrix, Path2D, pdfjsHost });
vm.runInThisContext(packed.library);
vm.runInThisContext(packed.worker);

const { serveRequests } = load('services/pdfRenderer/view/serveRequests.js');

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
  options: { CanvasFactory, worker: new globalThis.pdfjsLib.PDFWorker() },
  warnings,
  createCanvas,
};

servePages(() => serveRequests(environment));
