import { WHOLE_PICTURE } from '../../../lib/crop/editCrop';
import { cross, depthOf, edgesOf, minus, moved } from '../../../lib/crop/geometry';

const areaOf = (points) => points.reduce((sum, point, at) => sum + cross(points.at(at - 1), point), 0) / 2;

const clip = (points, edge) =>
  points.flatMap((point, at) => {
    const before = points.at(at - 1);
    const [from, to] = [depthOf(before, edge), depthOf(point, edge)];
    const crossing = from * to < 0 ? [moved(before, minus(point, before), from / (from - to))] : [];
    return to >= 0 ? [...crossing, point] : crossing;
  });

export const withinFrame = (sheet) => edgesOf(WHOLE_PICTURE).reduce(clip, sheet);

/** `iou` is the area that a crop and a sheet share over that of both. `kept` is the share of the sheet in the crop. */
export function overlapOf(crop, sheet) {
  const shared = areaOf(edgesOf(crop).reduce(clip, sheet));
  return { iou: shared / (areaOf(crop) + areaOf(sheet) - shared), kept: shared / areaOf(sheet) };
}
