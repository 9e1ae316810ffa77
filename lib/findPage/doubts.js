// A wrong crop loses content, so an outline is trusted only if none of these reasons for doubt holds.
import { areaOf, depthOf, dot, edgesOf, moved } from '../crop/geometry';
import { printOf } from './print';
import { difference, isWithin, toneAlong } from './tones';
import { stationsOn } from './traceEdge';

const MIN_SEEN = { edge: 0.6, outline: 0.8 };
const MIN_AREA = 0.04;
const MIN_MARKS = 12;
const SIDE_DISTANCE = 7;
const SAME_TONE = 4;
// Sines: a hand holds no camera as square as a scanner or a screen is.
const LEVEL = 0.005;
const SQUARE = 0.005;

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const shareOf = (items, holds) => items.filter(holds).length / items.length;

/** The tones just `inside`, `on` and just `outside` an edge, at points along it. */
const crossingsOf = (tones, edge) =>
  stationsOn(edge).map((point) => {
    const [inside, on, outside] = [SIDE_DISTANCE, 0, -SIDE_DISTANCE].map((depth) =>
      toneAlong(tones, moved(point, edge.inward, depth), edge.along, 3),
    );
    return { point, inside, on, outside };
  });

function isFlat({ edges, rim }) {
  if (edges.every(({ along }) => Math.abs(along[0] * along[1]) < LEVEL)) return true;
  const isSquare = edges.every((edge, at) => Math.abs(dot(edge.along, edges.at(at - 1).along)) < SQUARE);
  const lid = [mean(rim.map(({ outside }) => outside[0])), 0, 0];
  return isSquare && shareOf(rim, ({ outside }) => difference(outside, lid) < SAME_TONE) > 0.8;
}

/** The surfaces outside the outline that have writing on them, each with its `marks`. */
function* writtenSurfaces({ print, isOutside }) {
  let left = print.marks.filter(({ point }) => isOutside(point));
  while (left.length >= MIN_MARKS) {
    const surface = print.surfaceOf(left[left.length >> 1], isOutside);
    const marks = left.filter(({ ground }) => surface.cells.has(ground));
    left = left.filter(({ ground }) => !surface.cells.has(ground));
    if (marks.length >= MIN_MARKS) yield { ...surface, marks };
  }
}

const DOUBTS = {
  outOfFrame: ({ corners, tones }) => !corners.every((corner) => isWithin(tones, ...corner)),
  small: ({ area, tones }) => area < MIN_AREA * tones.width * tones.height,
  faint: ({ seen }) => Math.min(...seen) < MIN_SEEN.edge || mean(seen) < MIN_SEEN.outline,
  flat: isFlat,
  ruled: ({ rim }) => shareOf(rim, ({ inside, outside }) => difference(inside, outside) < SAME_TONE) > 0.6,
  blank: ({ print, isOutside }) => print.marks.filter(({ point }) => !isOutside(point)).length < MIN_MARKS,
  writingOutside: (view) => !writtenSurfaces(view).next().done,
};

/** The name of the first reason not to crop to these corners unasked, if there is one. */
export function doubtAbout({ corners, seen }, tones) {
  const edges = edgesOf(corners);
  const sides = edges.map((edge) => crossingsOf(tones, edge));
  const isOutside = (point) => edges.some((edge) => depthOf(point, edge) < -3);
  const view = {
    corners,
    seen,
    tones,
    edges,
    sides,
    rim: sides.flat(),
    area: areaOf(corners),
    print: printOf(tones),
    isOutside,
  };
  return Object.keys(DOUBTS).find((name) => DOUBTS[name](view));
}
