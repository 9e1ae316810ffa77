// PDFs written operator by operator, for what pdf-lib's drawing calls cannot make.
import { PDFDocument, PDFName } from 'pdf-lib';
import { encodingOf } from '../../lib/compression/steps';
import { loadPdf } from '../../lib/pdf/loadPdf';
import { allObjects, isImage, numberOf, valueAt } from '../../lib/pdf/objects';
import { savePdf } from '../../lib/pdf/savePdf';
import { startShrinking } from '../../lib/shrink/startShrinking';
import { runInEngine } from '../../services/engine';
import { renderPdf } from './readPdf';

/** The side of a picture in pixels. Over a whole page, which is an inch square, it has 300 dpi. */
export const SIDE = 300;
export const FILL_PAGE = 'q 72 0 0 72 0 0 cm /Photo Do Q';
export const HELVETICA = { F: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' } };

/** Samples like a photo's: waves that differ by component, under grain that deflate cannot pack. */
export function waves(components, side = SIDE) {
  let state = 1;
  return Uint8Array.from({ length: side * side * components }, (_, at) => {
    const [pixel, component] = [Math.floor(at / components), at % components];
    const phase = ((pixel % side) * (component + 2) + Math.floor(pixel / side) * 3) / side + 2 * component;
    state = Math.imul(state, 1664525) + 1013904223;
    return 110 + 100 * Math.sin(phase) + (state >>> 28);
  });
}

/** `pagesOf({ image, form, stream, pdf })` gives the entries of each page, with its `Contents` as text. */
export async function drawnPdf(pagesOf) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const stream = (contents, entries) => context.register(context.stream(contents, entries));
  const usual = { Subtype: 'Image', Width: SIDE, Height: SIDE, BitsPerComponent: 8, ColorSpace: 'DeviceRGB' };
  const image = (bytes = waves(3), entries = {}) => stream(new Uint8Array(bytes), { ...usual, ...entries });
  const form = (contents, entries) => stream(contents, { Subtype: 'Form', BBox: [0, 0, 72, 72], ...entries });
  for (const { Contents = FILL_PAGE, ...entries } of await pagesOf({ image, form, stream, pdf })) {
    const { node } = pdf.addPage([72, 72]);
    for (const [key, value] of Object.entries({ ...entries, Contents: stream(Contents) })) {
      node.set(PDFName.of(key), context.obj(value));
    }
  }
  return pdf.save({ useObjectStreams: false });
}

export const showing = (Photo, others) => ({ Resources: { XObject: { Photo }, ...others } });

/** The PDF with every picture of the pages in `indexes` replaced that can be. */
export async function shrunk(bytes, { level = 'medium', bilevel = false, indexes } = {}) {
  const pdf = await loadPdf(bytes);
  const shrinking = await startShrinking(pdf, indexes ?? pdf.getPageIndices(), { run: runInEngine });
  const encoded = await Promise.all(
    shrinking.pictures.map(({ encode }) => encode(encodingOf(level, bilevel))),
  );
  return savePdf(pdf, await shrinking.saveOptions(encoded.filter(Boolean)));
}

export const imagesIn = async (bytes) => allObjects((await loadPdf(bytes)).context).filter(isImage);

export const pixelSizesIn = async (bytes) =>
  (await imagesIn(bytes)).map((image) =>
    ['Width', 'Height'].map((key) => numberOf(valueAt(image, key))).join('x'),
  );

/** The mean difference in shade, out of 255, between the pages of two PDFs as MuPDF draws them. */
export function differenceOf(...files) {
  const [one, other] = files.map((bytes) =>
    Buffer.concat(renderPdf(bytes, { dpi: 50 }).map(({ pixels }) => pixels)),
  );
  return one.reduce((total, shade, at) => total + Math.abs(shade - other[at]), 0) / one.length;
}
