import { SHRINK } from '../../config/shrink';
import { downsampleBilevel, isDithered } from '../../lib/bilevel/downsample';
import { encodeJbig2 } from '../../lib/bilevel/jbig2';
import { pictureOfRows } from '../../lib/bilevel/rows';
import { legibleSize } from '../../lib/pixels/legibleSize';
import { decodeRows } from '../pictures/decodePdfImage';

export const asJbig2 = (picture) => ({
  bytes: encodeJbig2(picture),
  entries: { Width: picture.width, Height: picture.height, BitsPerComponent: 1, Filter: 'JBIG2Decode' },
});

/** A PDF's one-bit image at `size` where that pays and spoils nothing, or else with all its pixels. */
export async function recodeBilevel({ format, size: usual, presentBytes }, { read }) {
  const picture = pictureOfRows(await decodeRows(format, read));
  const size = legibleSize(picture, usual);
  if (size.width * size.height < picture.data.length && !isDithered(picture)) {
    const smaller = asJbig2(downsampleBilevel(picture, size));
    if (smaller.bytes.length <= presentBytes * SHRINK.lossyShare) return smaller;
  }
  return { ...asJbig2(picture), isLossless: true };
}
