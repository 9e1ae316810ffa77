import { straightSize } from '../crop/straightSize';
import { clamp } from '../numbers';
import { narrownessOf, pageSize, scaleForDpi } from '../pdf/pageSize';
import { longSideOf } from '../pixels/resize';

// About the stroke of 7-point type.
const FINEST_STROKE_INCHES = 1 / 120;

/**
 * The `longSide` that gives an image `dpi` on its page, within `maxScale` and `bound`. Where small print may
 * need more, `most` is larger and `smallPrint` says when.
 */
export function resolutionFor(image, { dpi, size, maxScale = 1, bound = Infinity }) {
  const page = size ?? pageSize(image);
  const sideAt = (density) =>
    Math.min(Math.round(longSideOf(image) * Math.min(scaleForDpi(image, density, page), maxScale)), bound);
  const [longSide, most] = [sideAt(dpi), sideAt(dpi * narrownessOf(page))];
  const smallPrint = { minStroke: dpi * FINEST_STROKE_INCHES, maxLongSide: most };
  return { longSide, most, dpiScale: scaleForDpi(image, dpi, page), ...(most > longSide && { smallPrint }) };
}

/** The long side that a whole image needs, whichever way up it is, for its crop to get what is `wanted`. */
export function longSideForCrop({ width, height }, crop, wanted) {
  const scales = [
    { width, height },
    { width: height, height: width },
  ].map((upright) => {
    const straight = straightSize(upright, crop);
    return resolutionFor(straight, wanted).most / longSideOf(straight);
  });
  return Math.ceil(Math.max(width, height) * Math.max(...scales));
}

/**
 * `dpiScale` would bring the picture to the level's dpi. Above 1, its letters have fewer pixels than the
 * level counts on, and would not survive the same loss.
 */
export const gentlerQuality = ({ quality, dpiScale = 1 }) => 1 - (1 - quality) * clamp(2 - dpiScale, 0.3, 1);
