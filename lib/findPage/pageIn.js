import { PAGE_SEARCH_SIDE } from '../../config/scan';
import { intoPicture, isValidCrop, rounded } from '../crop/editCrop';
import { areaOf, cornersOf, edgesOf, inFractions, inPixels } from '../crop/geometry';
import { longSideOf, resize, withLongSide } from '../pixels/resize';
import { doubtAbout } from './doubts';
import { edgePoints } from './edgePoints';
import { bestOutline } from './outlines';
import { straightLines } from './straightLines';
import { traceEdge } from './traceEdge';

// A share of the picture. Anything smaller is a logo or a label.
const SMALLEST_PAGE = 0.04;

const within = (picture, longSide) =>
  resize(picture, withLongSide(picture, Math.min(longSide, longSideOf(picture))));

/**
 * The sheet of paper in a picture, as `{ corners, isSure, doubt? }`, or null. Straight edges are found at half
 * size, the four that best close an outline are traced at full size, and the result is checked.
 */
export function pageIn(photo) {
  const picture = within(photo, PAGE_SEARCH_SIDE);
  const rough = within(picture, PAGE_SEARCH_SIDE / 2);
  const best = bestOutline(straightLines(edgePoints(rough), rough), rough);
  if (!best) return null;
  const edges = edgesOf(inPixels(best.crop, picture)).map((edge) => traceEdge(picture, edge));
  const corners = cornersOf(edges);
  const crop = rounded(inFractions(corners, picture).map(intoPicture));
  if (!isValidCrop(crop) || areaOf(crop) < SMALLEST_PAGE) return null;
  const seen = edges.map((edge) => edge.seen);
  const rivals = best.rivals.map((rival) => inPixels(rival, picture));
  const doubt = doubtAbout({ corners, seen, closure: best.closure, rivals }, picture);
  return { corners: crop, isSure: !doubt, doubt };
}
