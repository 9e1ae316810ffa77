// The manipulator's browser build scales in JavaScript and encodes a PNG on the way, so this uses the canvas.
import { throwUndecodable } from '../lib/images/UndecodableImage';
import { withLongSide } from '../lib/pixels/resize';
import { readBlob } from './files.web';
import { loadSkia } from './skia';

async function withDrawn(location, { longSide, rotation = 0 }, work) {
  const bitmap = await createImageBitmap(await readBlob(location)).catch(throwUndecodable);
  const { width, height } = withLongSide(bitmap, longSide);
  const canvas = rotation % 180 ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((rotation * Math.PI) / 180);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, -width / 2, -height / 2, width, height);
  bitmap.close();
  try {
    return await work(canvas);
  } finally {
    // The collector does not know its weight, and would let dozens pile up.
    canvas.width = canvas.height = 1;
  }
}

function pixelsOfCanvas(canvas) {
  const { width, height } = canvas;
  const pixels = new Uint8Array(canvas.getContext('2d').getImageData(0, 0, width, height).data.buffer);
  return { pixels, width, height };
}

export async function decodeImage(location, geometry) {
  const { Skia, AlphaType, ColorType } = await loadSkia();
  const { pixels, width, height } = await withDrawn(location, geometry, pixelsOfCanvas);
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  return Skia.Image.MakeImage(format, Skia.Data.fromBytes(pixels), width * 4);
}

export const encodeJpeg = (location, { quality, ...geometry }) =>
  withDrawn(location, geometry, async (canvas) => {
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { bytes: new Uint8Array(await blob.arrayBuffer()), width: canvas.width, height: canvas.height };
  });

/** The engine has this browser's own decoders. */
export const imageForEngine = async (location) => location;
