import { blankPicture } from '../../lib/pixels/picture';
import { withLongSide } from '../../lib/pixels/resize';
import { failAs } from '../failure';

// iOS draws nothing on a canvas of over 16 MP, and a small one spares two copies of the picture.
const BAND_PIXELS = 2 ** 20;

// How well a canvas scales differs between platforms, so it leaves the last halving to lib/pixels/resize.
const sizeToDraw = (bitmap, longSide) =>
  Math.max(bitmap.width, bitmap.height) > 3 * longSide ? withLongSide(bitmap, 2 * longSide) : bitmap;

/**
 * A JPEG's or PNG's bytes as a picture of four channels: upright, in sRGB and on white. One far larger than
 * `neededLongSide` comes out nearer to that.
 */
export async function decodePicture(bytes, neededLongSide = Infinity) {
  const bitmap = await createImageBitmap(new Blob([bytes])).catch(failAs('UndecodableImage'));
  const picture = blankPicture(sizeToDraw(bitmap, neededLongSide), 4);
  const { data, width, height } = picture;
  const canvas = new OffscreenCanvas(width, Math.min(height, Math.ceil(BAND_PIXELS / width)));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  context.imageSmoothingEnabled = width !== bitmap.width;
  context.imageSmoothingQuality = 'high';
  for (let top = 0; top < height; top += canvas.height) {
    const rows = Math.min(canvas.height, height - top);
    context.fillRect(0, 0, width, rows);
    context.drawImage(bitmap, 0, -top, width, height);
    data.set(context.getImageData(0, 0, width, rows).data, top * width * 4);
  }
  bitmap.close();
  canvas.width = canvas.height = 1;
  return picture;
}
