import { PAGE_SEARCH_SIDE } from '../../config/scan';
import { intoPicture, isValidCrop, rounded } from '../crop/editCrop';
import { cornersOf, edgesOf, inFractions, inPixels } from '../crop/geometry';
import { doubtAbout } from './doubts';
import { edgePoints } from './edgePoints';
import { outlinesOf } from './outlines';
import { straightLines } from './straightLines';
import { tonesOf } from './tones';
import { traceEdge } from './traceEdge';

/**
 * The sheet of paper in a picture, as `{ corners, isSure, doubt? }`, or null. Straight edges are found at half
 * size, the four that best close an outline are traced at full size, and the result is checked.
 */
export function pageIn(picture) {
  const rough = tonesOf(picture, PAGE_SEARCH_SIDE / 2);
  const [outline] = outlinesOf(straightLines(edgePoints(rough), rough), rough, 1);
  if (!outline) return null;
  const tones = tonesOf(picture, PAGE_SEARCH_SIDE);
  const edges = edgesOf(inPixels(outline.crop, tones)).map((edge) => traceEdge(tones, edge));
  const corners = cornersOf(edges);
  const crop = rounded(inFractions(corners, tones).map(intoPicture));
  if (!isValidCrop(crop)) return null;
  const doubt = doubtAbout({ corners, seen: edges.map(({ seen }) => seen) }, tones);
  return { corners: crop, isSure: !doubt, doubt };
}
