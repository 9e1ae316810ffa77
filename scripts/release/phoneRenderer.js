const assert = require('node:assert/strict');
const {
  PDFDocument,
  StandardFonts,
  drawObject,
  scale,
  translate,
  pushGraphicsState,
  popGraphicsState,
} = require('pdf-lib');
const sharp = require('sharp');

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

// WebKit rejects the JPEG 2000 module.
const REFUSE_WASM = 'WebAssembly.instantiate = () => Promise.reject(new Error("refused"));';

async function checkPhoneRenderer(ask) {
  const bytes = await samplePdf();
  const file = { location: 'sample.pdf', size: bytes.length };
  const request = { task: 'render', file, index: 0, dpi: 72, quality: 1 };
  const read = (_, start, length) => bytes.toString('base64', start, start + length);
  for (const workerPrelude of ['', REFUSE_WASM]) {
    const { result, message } = await ask(request, { read, workerPrelude });
    assert.ok(result?.whole, `The phone renderer did not draw the whole page. ${message ?? ''}`);
    const pixels = await sharp(Buffer.from(result.jpeg, 'base64')).raw().toBuffer();
    const colors = [0.5, 1.5, 2.5, 2.97].map((across) => {
      const start = 3 * ((SQUARE / 2) * result.width + Math.floor(across * SQUARE));
      return [...pixels.subarray(start, start + 3)].map((value) => Math.round(value / 255)).join('');
    });
    assert.deepEqual(colors, ['100', '000', '000', '111'], 'The page is not red, black, black and white');
  }
}

module.exports = { checkPhoneRenderer };
