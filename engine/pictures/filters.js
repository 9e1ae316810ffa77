import { pictureOfRows } from '../../lib/bilevel/rows';
import { thresholdPage } from '../../lib/bilevel/threshold';
import { strideOf } from '../../lib/images/grayscale';
import { toGray } from '../../lib/pixels/gray';

function padded({ data, width, height }) {
  const stride = strideOf(width);
  const shades = new Uint8Array(stride * height);
  for (let y = 0; y < height; y++) shades.set(data.subarray(y * width, (y + 1) * width), y * stride);
  return { shades, width, height, stride };
}

/** Each takes a picture and gives one of the same size. */
export const FILTERS = {
  original: (picture) => picture,
  gray: toGray,
  bw: (picture) => pictureOfRows(thresholdPage(padded(toGray(picture)))),
};
