import { WHOLE_PICTURE } from '../../lib/crop/editCrop';
import { blankPicture } from '../../lib/pixels/picture';
import { withLongSide } from '../../lib/pixels/resize';
import { failAs } from '../failure';

// iOS draws nothing on a canvas of over 16 MP, and a small one spares two copies of the picture.
const BAND_PIXELS = 2 ** 20;
// Straightening blends a crop's outermost pixels with their neighbours.
const CROP_MARGIN_PIXELS = 8;

// How well a canvas scales differs between platforms, so it leaves the last halving to lib/pixels/resize.
const sizeToDraw = (bitmap, longSide) =>
  Math.max(bitmap.width, bitmap.height) > 3 * longSide ? withLongSide(bitmap, 2 * longSide) : bitmap;

/** Where a crop starts and ends along an `axis` of so many `pixels`. */
function spanOf(crop, axis, pixels) {
  const places = crop.map((corner) => Math.round(corner[axis] * pixels));
  const [start, end] = [Math.min(...places) - CROP_MARGIN_PIXELS, Math.max(...places) + CROP_MARGIN_PIXELS];
  return [Math.max(0, start), Math.min(pixels, end)];
}

function paste({ data, width, height }, picture, left, top) {
  for (let y = 0; y < height; y++) {
    const row = data.subarray(y * width * 4, (y + 1) * width * 4);
    picture.data.set(row, ((top + y) * picture.width + left) * 4);
  }
}

/**
 * A JPEG's or PNG's bytes as a picture of four channels: upright, in sRGB and on white. One far larger than
 * `neededLongSide` comes out nearer to that. What is far from the `crop` is left blank.
 */
export async function decodePicture(bytes, neededLongSide = Infinity, crop = WHOLE_PICTURE) {
  const bitmap = await createImageBitmap(new Blob([bytes])).catch(failAs('UndecodableImage'));
  const picture = blankPicture(sizeToDraw(bitmap, neededLongSide), 4);
  const { width, height } = picture;
  const [[left, right], [top, bottom]] = [spanOf(crop, 0, width), spanOf(crop, 1, height)];
  const canvas = new OffscreenCanvas(right - left, Math.min(height, Math.ceil(BAND_PIXELS / width)));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  context.imageSmoothingEnabled = width !== bitmap.width;
  context.imageSmoothingQuality = 'high';
  for (let y = top; y < bottom; y += canvas.height) {
    const rows = Math.min(canvas.height, bottom - y);
    context.fillRect(0, 0, canvas.width, rows);
    context.drawImage(bitmap, -left, -y, width, height);
    paste(context.getImageData(0, 0, canvas.width, rows), picture, left, y);
  }
  bitmap.close();
  canvas.width = canvas.height = 1;
  return picture;
}
