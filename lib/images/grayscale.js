import { drawImage, sizeOfImage } from './drawing';

/** What red, green and blue each add to brightness, as in JPEG's own grey channel. */
export const LUMA = [0.299, 0.587, 0.114];

const GRAY_MATRIX = [...LUMA, 0, 0, ...LUMA, 0, 0, ...LUMA, 0, 0, 0, 0, 0, 1, 0];

export function toGrayscale(skia, image) {
  return drawImage(skia, sizeOfImage(image), (canvas, paint, keep) => {
    paint.setColorFilter(keep(skia.Skia.ColorFilter.MakeMatrix(GRAY_MATRIX)));
    paint.setBlendMode(skia.BlendMode.Src);
    canvas.drawImage(image, 0, 0, paint);
  });
}
