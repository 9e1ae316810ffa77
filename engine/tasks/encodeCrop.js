import { straighten } from '../../lib/crop/straighten';
import { straightSize } from '../../lib/crop/straightSize';
import { withoutRim } from '../../lib/crop/withoutRim';
import { resolutionFor } from '../../lib/pages/resolution';
import { withLongSide } from '../../lib/pixels/resize';
import { decodePicture } from '../pictures/decodePicture';
import { encodeDecoded } from './encodePicture';

/**
 * As `encodePicture`, for the straightened `crop` of the file `image`. Its size depends on which way up
 * the picture is, so it is worked out here, from the resolution that is `wanted`.
 */
export async function encodeCrop({ crop, wanted, neededLongSide, ...settings }, { read }) {
  let picture = await decodePicture(await read('image'), neededLongSide, crop);
  const straight = straightSize(picture, crop);
  const { most, ...resolution } = resolutionFor(straight, wanted);
  picture = straighten(picture, withoutRim(crop, picture), withLongSide(straight, most));
  return encodeDecoded(picture, { ...settings, ...resolution });
}
