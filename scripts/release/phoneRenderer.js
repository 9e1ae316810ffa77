// Loads the exported phone bundle's PDF renderer from file://, as a phone's web view does, and draws a page.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const {
  PDFDocument,
  StandardFonts,
  drawObject,
  scale,
  translate,
  pushGraphicsState,
  popGraphicsState,
} = require('pdf-lib');
const { chromium } = require('playwright-core');
const sharp = require('sharp');
const { findChromium } = require('../support/chromium');

const TIME_LIMIT_MS = 60_000;
const SQUARE = 72;
const RED_JPEG_2000 =
  '/0//UQAvAAAAAAAIAAAACAAAAAAAAAAAAAAACAAAAAgAAAAAAAAAAAADBwEBBwEBBwEB/1IADAAAAAEBAwQEAAH/XAANQEBI' +
  'SFBISFBISFD/kAAKAAAAAAAhAAH/k8+0CAdfgN+ACACAgICAgICAgID/2Q==';

/** Three squares that each need a part of the bundle: a JPEG 2000 decoder, a fax decoder and a font. */
async function samplePdf() {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([3 * SQUARE, SQUARE]);
  const image = (bytes, entries) =>
    pdf.context.register(pdf.context.stream(bytes, { Subtype: 'Image', Width: 8, Height: 8, ...entries }));
  const fax = { Filter: 'CCITTFaxDecode', DecodeParms: { K: -1, Columns: 8, Rows: 8, BlackIs1: true } };
  const images = [
    image(Buffer.from(RED_JPEG_2000, 'base64'), { Filter: 'JPXDecode', ColorSpace: 'DeviceRGB' }),
    image(Buffer.from([0xff]), { ...fax, ColorSpace: 'DeviceGray', BitsPerComponent: 1 }),
  ];
  images.forEach((ref, place) => {
    const placed = [
      translate(place * SQUARE, 0),
      scale(SQUARE, SQUARE),
      drawObject(page.node.newXObject('Im', ref)),
    ];
    page.pushOperators(pushGraphicsState(), ...placed, popGraphicsState());
  });
  const font = await pdf.embedFont(StandardFonts.ZapfDingbats);
  page.drawText('■', { font, size: SQUARE, x: 2.1 * SQUARE, y: 0.1 * SQUARE });
  return Buffer.from(await pdf.save());
}

/** Runs in the page: what Expo's native side provides, in a view that is hidden and so draws no frames. */
function imitateWebView(refuseWasm) {
  const initialProps = { props: {}, names: ['exchange', 'readRange'] };
  globalThis.requestAnimationFrame = () => 0;
  globalThis.ReactNativeWebView = {
    injectedObjectJson: () => JSON.stringify({ EXPO_DOM_HOST_OS: 'ios', initialProps }),
    async postMessage(message) {
      const { type, data } = JSON.parse(message);
      if (type !== '$$native_action') return;
      const result = await globalThis[data.actionId](...data.args);
      const detail = { type: '$$native_action_result', data: { ...data, result } };
      globalThis.dispatchEvent(new CustomEvent('$$dom_event', { detail }));
    },
  };
  if (!refuseWasm) return;
  // WebKit rejects the JPEG 2000 module. The worker is made from a Blob, so this goes in ahead of it.
  globalThis.Blob = class extends Blob {
    constructor(parts, options) {
      super(['WebAssembly.instantiate = () => Promise.reject(new Error("refused"));', ...parts], options);
    }
  };
}

async function answerFrom(browser, html, bytes, refuseWasm) {
  const page = await browser.newPage({ offline: true });
  const file = { location: 'sample.pdf', size: bytes.length };
  const request = { task: 'render', file, index: 0, dpi: 72, quality: 1 };
  let settle;
  const answered = new Promise((resolve, reject) => {
    settle = resolve;
    page.on('pageerror', reject);
    setTimeout(() => reject(new Error('The phone renderer gave no answer')), TIME_LIMIT_MS).unref();
  });
  await page.exposeFunction('exchange', (answer) => (answer ? new Promise(() => settle(answer)) : request));
  await page.exposeFunction('readRange', (_, start, length) =>
    bytes.toString('base64', start, start + length),
  );
  await page.addInitScript(imitateWebView, refuseWasm);
  const [answer] = await Promise.all([answered, page.goto(pathToFileURL(html).href)]);
  return answer;
}

async function checkPhoneRenderer(exportFolder) {
  const folder = path.join(exportFolder, 'www.bundle');
  const pages = fs.readdirSync(folder).filter((name) => name.endsWith('.html'));
  assert.ok(pages.length > 0, `${folder} holds no PDF renderer`);
  const bytes = await samplePdf();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const name of pages) {
      for (const refuseWasm of [false, true]) {
        const { result, message } = await answerFrom(browser, path.join(folder, name), bytes, refuseWasm);
        assert.ok(result?.whole, `The phone renderer did not draw the whole page. ${message ?? ''}`);
        const pixels = await sharp(Buffer.from(result.jpeg, 'base64')).raw().toBuffer();
        const colors = [0.5, 1.5, 2.5, 2.97].map((across) => {
          const start = 3 * ((SQUARE / 2) * result.width + Math.floor(across * SQUARE));
          return [...pixels.subarray(start, start + 3)].map((value) => Math.round(value / 255)).join('');
        });
        assert.deepEqual(colors, ['100', '000', '000', '111'], 'The page is not red, black, black and white');
      }
    }
  } finally {
    await browser.close();
  }
}

module.exports = { checkPhoneRenderer };
