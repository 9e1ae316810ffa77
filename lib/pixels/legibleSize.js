import { longSideOf, withLongSide } from './resize';
import { strokeWidthOf } from './strokeWidth';

/**
 * The `size` itself, unless it has `smallPrint` as `resolutionFor` gives it and the picture's strokes need more
 * pixels to stay `minStroke` wide.
 */
export function legibleSize(picture, size) {
  if (!size.smallPrint) return size;
  const { minStroke, maxLongSide } = size.smallPrint;
  const needed = Math.round((longSideOf(picture) * minStroke) / strokeWidthOf(picture));
  if (needed <= longSideOf(size)) return size;
  // Scaling by a little would blur more than it saves.
  return withLongSide(picture, needed > 0.8 * maxLongSide ? maxLongSide : needed);
}
