// A wrong crop loses content, so an outline is trusted only if none of these reasons for doubt holds.
import { areaOf, depthOf, dot, edgesOf, middleOf, moved } from '../crop/geometry';
import { meanOf } from '../numbers';
import { brightnessAt, difference, isWithin, toneAlong } from './tones';
import { stationsOn } from './traceEdge';
import { doubtAboutWriting } from './writing';

const MIN_SEEN = { edge: 0.6, outline: 0.8 };
const MIN_CLOSURE = 0.35;
const AREA = { most: 0.9, pixels: 160 ** 2 };
const SIDE_DISTANCE = 7;
const BEYOND_SHADOW = 14;
const BAND_DEPTHS = [8, 11, 14, 17];
const LETTER_DEPTHS = [2, 3, 4];
const SPECK = 10;
const MAX_SPECKLE = 0.04;
const SAME_TONE = 3;
const LIKE_TONE = 12;
// Sines: a hand holds no camera as square as a scanner or a screen is.
const LEVEL = 0.005;
const SQUARE = 0.005;

const isSame = (tone, other) => difference(tone, other) < SAME_TONE;
const isLike = (tone, other) => difference(tone, other) < LIKE_TONE;

/** The tones `inside`, `outside` and further `beyond` an edge, at points along it. */
const crossingsOf = (picture, edge) =>
  stationsOn(edge).map((station) => {
    const points = [SIDE_DISTANCE, -SIDE_DISTANCE, -BEYOND_SHADOW].map((depth) =>
      moved(station, edge.inward, depth),
    );
    const [inside, outside, beyond] = points.map((point) => toneAlong(picture, point, edge.along));
    return { inside, outside, beyond, point: points[2] };
  });

/** A screenshot is level. A scan may be askew, but is square and lies on an even, grey lid. */
function isFlat({ edges, rim }) {
  if (edges.every(({ along }) => Math.abs(along[0] * along[1]) < LEVEL)) return true;
  const isSquare = edges.every((edge, at) => Math.abs(dot(edge.along, edges.at(at - 1).along)) < SQUARE);
  const lid = [meanOf(rim, ({ beyond }) => beyond[0]), 0, 0];
  return isSquare && meanOf(rim, ({ beyond }) => isSame(beyond, lid)) > 0.8;
}

/** A printed line has the same paper on both of its sides. */
function isRuled({ sides }) {
  const shares = sides.map((side) => meanOf(side, ({ inside, outside }) => isSame(inside, outside)));
  return meanOf(shares) > 0.6;
}

/** Past a fold, or the border of a colour band, the sheet goes on at the same width. */
function goesOn({ picture, edges, sides }) {
  return edges.some(({ from, to, along, inward }, at) => {
    const toneBy = (corner, ahead, depth) =>
      toneAlong(picture, moved(moved(corner, along, ahead * BEYOND_SHADOW), inward, depth), along);
    const endsAt = (corner, way) =>
      BAND_DEPTHS.every((depth) => !isLike(toneBy(corner, -way, -depth), toneBy(corner, way, -depth)));
    const isEven =
      meanOf(sides[at], ({ beyond }, step) => isLike(beyond, sides[at].at(step - 1).beyond)) > 0.8;
    return isEven && endsAt(from, -1) && endsAt(to, 1);
  });
}

/** The share of places where the brightness jumps, on a path at a `depth` beside an edge. */
function speckleBeside(picture, { from, along, inward, length }, depth) {
  const start = moved(from, inward, depth);
  const path = Array.from({ length }, (_, step) => brightnessAt(picture, moved(start, along, step)));
  return meanOf(path.slice(2), (brightness, at) => Math.abs(brightness - path[at]) > SPECK);
}

/** On white, a sheet's last line may pass for its edge. The letters just beyond are then busier than the desk. */
const cutsLetters = ({ picture, edges, sides }) =>
  edges.some((edge, at) => {
    if (meanOf(sides[at], ({ inside, beyond }) => inside[0] - beyond[0]) > 2 * LIKE_TONE) return false;
    const [near, far] = [LETTER_DEPTHS, BAND_DEPTHS.slice(-2)].map((depths) =>
      meanOf(depths, (depth) => speckleBeside(picture, edge, -depth)),
    );
    return near > MAX_SPECKLE + 2 * far;
  });

const hasMargin = ({ rim }) => meanOf(rim, ({ inside }, at) => isLike(inside, rim.at(at - 1).inside)) > 0.55;

const OF_THE_OUTLINE = {
  outOfFrame: ({ corners, picture }) => !corners.every((corner) => isWithin(picture, corner, 1)),
  alongFrame: ({ edges, picture }) =>
    !edges.every((edge) => isWithin(picture, middleOf(edge), SIDE_DISTANCE)),
  size: ({ area, picture: { width, height } }) => area < AREA.pixels || area > AREA.most * width * height,
  ruled: isRuled,
  faint: ({ seen }) => Math.min(...seen) < MIN_SEEN.edge || meanOf(seen) < MIN_SEEN.outline,
  flat: isFlat,
  open: ({ closure }) => closure < MIN_CLOSURE,
  goesOn,
  cutsLetters,
  rival: ({ rivals, edges }) =>
    rivals.flat().some((corner) => edges.some((edge) => depthOf(corner, edge) < -BEYOND_SHADOW)),
  noMargin: (view) => !hasMargin(view),
};

/**
 * The name of the first reason not to crop to an outline unasked, if there is one. It has `corners`, the share
 * of each edge that was `seen`, its `closure`, and the corners of its `rivals`.
 */
export function doubtAbout(outline, picture) {
  const edges = edgesOf(outline.corners);
  const sides = edges.map((edge) => crossingsOf(picture, edge));
  const view = { ...outline, picture, edges, sides, rim: sides.flat(), area: areaOf(outline.corners) };
  return Object.keys(OF_THE_OUTLINE).find((name) => OF_THE_OUTLINE[name](view)) ?? doubtAboutWriting(view);
}
