import { failAs } from '../failure';

// iOS draws nothing on a canvas of over 16 MP, and a small one spares two copies of the picture.
const BAND_PIXELS = 2 ** 20;

/** A JPEG's or PNG's bytes as a picture of four channels: upright, in sRGB and on white. */
export async function decodePicture(bytes) {
  const bitmap = await createImageBitmap(new Blob([bytes])).catch(failAs('UndecodableImage'));
  const { width, height } = bitmap;
  const data = new Uint8Array(width * height * 4);
  const canvas = new OffscreenCanvas(width, Math.min(height, Math.ceil(BAND_PIXELS / width)));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  for (let top = 0; top < height; top += canvas.height) {
    const rows = Math.min(canvas.height, height - top);
    context.fillRect(0, 0, width, rows);
    context.drawImage(bitmap, 0, -top);
    data.set(context.getImageData(0, 0, width, rows).data, top * width * 4);
  }
  bitmap.close();
  return { data, width, height, channels: 4 };
}
