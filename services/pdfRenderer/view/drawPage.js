import { RENDERER } from '../../../config/pdfs';

const POINTS_PER_INCH = 72;
// Browsers allow no longer side, whatever the area.
const MAX_CANVAS_SIDE = 16384;
const JPEG_PREFIX = 'data:image/jpeg;base64,';

function scaleFor({ width, height }, { dpi, longSide }) {
  const longest = Math.max(width, height);
  return Math.min(
    dpi ? dpi / POINTS_PER_INCH : longSide / longest,
    MAX_CANVAS_SIDE / longest,
    // One pixel is left on each side for rounding.
    (Math.sqrt(RENDERER.maxCanvasPixels) - 1) / Math.sqrt(width * height),
  );
}

function isBlank(context, { width, height }) {
  const pixels = new Uint32Array(context.getImageData(0, 0, width, height).data.buffer);
  return pixels.every((pixel) => pixel === pixels[0]);
}

/** Draws a pdf.js page and encodes it. `isWhole()` is asked once the drawing is done. */
export async function drawPage({ pdfjs, createCanvas }, page, request, isWhole) {
  const shown = page.getViewport({
    scale: 1,
    rotation: request.upright ? (page.rotate + (request.turn ?? 0)) % 360 : 0,
  });
  const scale = scaleFor(shown, request);
  const [width, height] = [shown.width, shown.height].map((side) => Math.max(1, Math.round(side * scale)));
  const canvas = createCanvas(width, height);
  try {
    // pdf.js would ask for an opaque context, on which browsers fringe text with colour for LCD screens.
    const context = canvas.getContext('2d', { willReadFrequently: true });
    await page.render({
      canvas: null,
      canvasContext: context,
      viewport: shown,
      transform: [width / shown.width, 0, 0, height / shown.height, 0, 0],
      annotationMode: request.annotations ? pdfjs.AnnotationMode.ENABLE : pdfjs.AnnotationMode.DISABLE,
    }).promise;
    const whole = isWhole();
    if (!whole && isBlank(context, canvas)) throw new Error('Nothing could be drawn');
    // toBlob waits for idle time, which a hidden view may never get.
    const url = canvas.toDataURL('image/jpeg', request.quality);
    if (!url.startsWith(JPEG_PREFIX)) throw new Error('The canvas was lost');
    return {
      jpeg: url.slice(JPEG_PREFIX.length),
      whole,
      width,
      height,
      dpi: scale * POINTS_PER_INCH,
      size: { width: shown.width, height: shown.height },
      box: page.view,
    };
  } finally {
    // WebKit frees a canvas late unless it is emptied.
    canvas.width = canvas.height = 1;
  }
}
