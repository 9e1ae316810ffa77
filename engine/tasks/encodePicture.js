import { legibleSize } from '../../lib/pixels/legibleSize';
import { longSideOf, resize, withLongSide } from '../../lib/pixels/resize';
import { turn } from '../../lib/pixels/turn';
import { decodePicture } from '../pictures/decodePicture';
import { ENCODERS } from '../pictures/encoders';
import { FILTERS } from '../pictures/filters';

/**
 * Scales a picture to `longSide`, puts it through `filters`, turns and encodes it. A
 * preview is scaled once more, to `shownLongSide`. Neither that nor turning changes what a filter sees, so
 * a preview shows exactly what is saved.
 */
export async function encodeDecoded(
  picture,
  { longSide, smallPrint, filters = [], shownLongSide, rotation, encoder, ...settings },
) {
  const { kind, encode, spread } = ENCODERS[encoder];
  const usual = { ...withLongSide(picture, longSide), smallPrint };
  const size = legibleSize(picture, usual);
  picture = resize(picture, size, size === usual ? spread : 1);
  for (const name of filters) picture = FILTERS[name](picture);
  if (shownLongSide < longSideOf(picture)) picture = resize(picture, withLongSide(picture, shownLongSide));
  picture = turn(picture, rotation);
  return { kind, bytes: await encode(picture, settings), width: picture.width, height: picture.height };
}

/** The same for the file `image`. */
export async function encodePicture(params, { read }) {
  const neededLongSide = params.smallPrint?.maxLongSide ?? params.longSide;
  return encodeDecoded(await decodePicture(await read('image'), neededLongSide), params);
}
