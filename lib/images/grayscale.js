// A grey picture is `{ shades, width, height, stride }`: a byte a pixel, in rows of `stride` bytes.
import { readPixelsAs, sizeOfImage } from './drawing';

/** Rows are padded to eight pixels, so that they can be read in words and packed in whole bytes. */
export const strideOf = (width) => Math.ceil(width / 8) * 8;

const grayFormat = ({ AlphaType, ColorType }) => ({
  colorType: ColorType.Gray_8,
  alphaType: AlphaType.Opaque,
});

/** An opaque Skia image as a grey picture. */
export function toGray(skia, image) {
  const { width, height } = sizeOfImage(image);
  const stride = strideOf(width);
  return {
    shades: readPixelsAs(image, { width: stride, height, ...grayFormat(skia) }),
    width,
    height,
    stride,
  };
}
