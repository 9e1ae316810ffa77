// A grey picture is `{ shades, width, height, stride }`: a byte a pixel, in rows of `stride` bytes.
import { jpegOf, readPixelsAs, sizeOfImage, withDisposal } from './drawing';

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

/** `{ bytes, width, height }` of a JPEG with one channel. */
export function grayJpegOf(skia, { shades, width, height, stride }, quality) {
  const { Data, Image } = skia.Skia;
  return withDisposal((keep) => {
    const image = Image.MakeImage(
      { width, height, ...grayFormat(skia) },
      keep(Data.fromBytes(shades)),
      stride,
    );
    return jpegOf(skia, keep(image), quality);
  });
}
