import { clamp } from '../numbers';
import { PAPER_SHAPES } from '../pdf/pageSize';
import { areaOf, edgesOf, homographyOf, inPixels, minus } from './geometry';

// In diagonals of the picture: a 28 mm lens. Phones' main cameras lie within the spread, a logarithm.
const USUAL_FOCAL_LENGTH = 0.65;
const FOCAL_SPREAD = 0.3;
const FOCAL_STEP = 0.01;
const FOCAL_REACH = 1.4;
// The cosine by which a sheet's corner seems off square when its corners are a little misplaced.
const SQUARE_SPREAD = 0.008;
const PAPER_SPREAD = 0.015;
const PAPER_BONUS = 1.5;
const MAX_FORESHORTENING = 2;

/** The sheet that a camera with this focal length would see so: width over height, and its corner's cosine. */
function sheetSeen(homography, focalLength) {
  const [across, down] = [homography.across, homography.down].map(([x, y, w]) => [x, y, w * focalLength]);
  const [width, height] = [Math.hypot(...across), Math.hypot(...down)];
  const product = across.reduce((sum, part, axis) => sum + part * down[axis], 0);
  return { ratio: width / height, cosine: product / (width * height) };
}

function likenessToPaper(ratio) {
  const misses = PAPER_SHAPES.map((shape) => Math.abs(Math.abs(Math.log(ratio)) - Math.log(shape)));
  return Math.exp(-((Math.min(...misses) / PAPER_SPREAD) ** 2));
}

/**
 * The focal length is the one that makes the sheet's corners square. Where two edges are parallel any does,
 * and then a usual lens and a usual sheet decide.
 */
function likeliestRatio(homography, diagonal) {
  let best = { doubt: Infinity };
  for (let zoom = -FOCAL_REACH; zoom <= FOCAL_REACH; zoom += FOCAL_STEP) {
    const { ratio, cosine } = sheetSeen(homography, diagonal * USUAL_FOCAL_LENGTH * Math.exp(zoom));
    // No lens squares a crop that is not of a rectangle, so the doubt from that grows slowly.
    const offSquare = 4 * Math.log1p((cosine / SQUARE_SPREAD) ** 2 / 3);
    const doubt = offSquare + (zoom / FOCAL_SPREAD) ** 2 - PAPER_BONUS * likenessToPaper(ratio);
    if (doubt < best.doubt) best = { doubt, ratio };
  }
  return best.ratio;
}

/** The size of a crop once straightened: the sheet's true proportions, and as many pixels as it covers. */
export function straightSize({ width, height }, crop) {
  const corners = inPixels(crop, { width, height }).map((corner) => minus(corner, [width / 2, height / 2]));
  const [top, right, bottom, left] = edgesOf(corners).map((edge) => edge.length);
  const asSeen = (top + bottom) / (left + right);
  const likeliest = likeliestRatio(homographyOf(corners), Math.hypot(width, height));
  const ratio = clamp(likeliest, asSeen / MAX_FORESHORTENING, asSeen * MAX_FORESHORTENING);
  const side = (share) => Math.max(1, Math.round(Math.sqrt(areaOf(corners) * share)));
  return { width: side(ratio), height: side(1 / ratio) };
}
