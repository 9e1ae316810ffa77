import { resize, withLongSide } from '../../lib/pixels/resize';
import { turn } from '../../lib/pixels/turn';
import { decodePicture } from '../pictures/decodePicture';
import { encodeJpeg } from '../pictures/encodeJpeg';

export async function encodePicture({ longSide, rotation = 0, quality }, { read }) {
  const decoded = await decodePicture(await read('image'));
  const picture = turn(resize(decoded, withLongSide(decoded, longSide)), rotation);
  return {
    kind: 'jpeg',
    bytes: await encodeJpeg(picture, { quality }),
    width: picture.width,
    height: picture.height,
  };
}
