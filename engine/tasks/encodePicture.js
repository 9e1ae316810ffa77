import { longSideOf, resize, withLongSide } from '../../lib/pixels/resize';
import { strokeWidthOf } from '../../lib/pixels/strokeWidth';
import { turn } from '../../lib/pixels/turn';
import { decodePicture } from '../pictures/decodePicture';
import { ENCODERS } from '../pictures/encoders';
import { FILTERS } from '../pictures/filters';

const scale = (picture, longSide, spread) => resize(picture, withLongSide(picture, longSide), spread);

/** At least `longSide`, and up to `maxLongSide` if the picture's strokes need it to stay `minStroke` wide. */
function legibleLongSide(picture, longSide, { minStroke, maxLongSide }) {
  const needed = Math.round((longSideOf(picture) * minStroke) / strokeWidthOf(picture));
  if (needed <= longSide) return longSide;
  // Scaling by a little would blur more than it saves.
  return needed > 0.8 * maxLongSide ? maxLongSide : needed;
}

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
  const legible = smallPrint ? legibleLongSide(picture, longSide, smallPrint) : longSide;
  picture = scale(picture, legible, legible > longSide ? 1 : spread);
  for (const name of filters) picture = FILTERS[name](picture);
  if (shownLongSide < longSideOf(picture)) picture = scale(picture, shownLongSide);
  picture = turn(picture, rotation);
  return { kind, bytes: await encode(picture, settings), width: picture.width, height: picture.height };
}

/** The same for the file `image`. */
export async function encodePicture(params, { read }) {
  const neededLongSide = params.smallPrint?.maxLongSide ?? params.longSide;
  return encodeDecoded(await decodePicture(await read('image'), neededLongSide), params);
}
