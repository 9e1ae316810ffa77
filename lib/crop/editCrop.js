// A crop is four `[x, y]` fractions of the upright picture, clockwise from top left.
import { clamp } from '../numbers';
import { cornersOf, depthOf, dot, edgesOf, lineThrough, middleOf, minus, moved } from './geometry';

export const WHOLE_PICTURE = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

const MIN_WIDTH = 0.04;
// How far a corner stands out from the line between its neighbours.
const MIN_POINT = 0.02;
const HALVINGS = 14;

/** To a ten-thousandth, since a crop is part of its cached files' names. */
export const rounded = (crop) => crop.map((corner) => corner.map((part) => Math.round(part * 1e4) / 1e4 + 0));

export const intoPicture = (point) => point.map((part) => clamp(part, 0, 1));

/** Whether a crop is inside the picture, clockwise, convex and not tiny. */
export function isValidCrop(crop) {
  const corner = (at) => crop[at % 4];
  const isOpen = (edge, at) =>
    Math.min(depthOf(corner(at + 2), edge), depthOf(corner(at + 3), edge)) >= MIN_WIDTH &&
    depthOf(corner(at), lineThrough(corner(at + 1), corner(at + 3))) >= MIN_POINT;
  return crop.flat().every((part) => part >= 0 && part <= 1) && edgesOf(crop).every(isOpen);
}

/** What a page stores for these corners: null when they leave the picture whole. */
export const cropOf = (corners) => (String(corners) === String(WHOLE_PICTURE) ? null : corners);

/** The valid crop that is furthest on the way from `crop` to `cropAt(1)`. */
function asFarAsValid(crop, cropAt) {
  let furthest = crop;
  for (let tried = 0, share = 0, step = 1; tried < HALVINGS && share < 1; tried++, step /= 2) {
    const next = rounded(cropAt(share + step));
    if (isValidCrop(next)) [furthest, share] = [next, share + step];
  }
  return furthest;
}

/** The crop with one corner as near to `point` as it can go. */
export function moveCorner(crop, index, point) {
  const way = minus(intoPicture(point), crop[index]);
  return asFarAsValid(crop, (share) =>
    crop.map((corner, at) => (at === index ? moved(corner, way, share) : corner)),
  );
}

/** The line through a point that runs to where two others meet, or beside them if they never do. */
function lineBetween(edge, opposite, from) {
  const along = moved(
    moved([0, 0], edge.along, depthOf(from, opposite)),
    opposite.along,
    -depthOf(from, edge),
  );
  return { from, along };
}

/**
 * The crop with the edge that starts at corner `index` shifted by as much of `[x, y]` as it can be. It stays
 * level on the sheet, in perspective. Its ends slide along the edges beside it, then along the picture's border.
 */
export function moveEdge(crop, index, shift) {
  const edges = edgesOf(crop);
  const [edge, opposite] = [edges[index], edges[(index + 2) % 4]];
  return asFarAsValid(crop, (share) => {
    const middle = moved(middleOf(edge), edge.inward, share * dot(shift, edge.inward));
    const shifted = lineBetween(edge, opposite, middle);
    return cornersOf(edges.map((other, at) => (at === index ? shifted : other))).map(intoPicture);
  });
}

/** The same crop on the picture turned clockwise by a multiple of 90 degrees, which may be negative. */
export function turnCrop(crop, rotation) {
  if (rotation % 360 === 0) return rounded(crop);
  const turned = [crop[3], ...crop.slice(0, 3)].map(([x, y]) => [1 - y, x]);
  return turnCrop(turned, rotation - 90);
}
