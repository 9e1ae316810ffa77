// Where the writing in a picture lies, compared with an outline.
import { depthOf, dot, minus } from '../crop/geometry';
import { meanOf, totalOf } from '../numbers';
import { CELL, cellsOf, middleOf, surfacesOf } from './surfaces';
import { difference } from './tones';

// In cells. A desk has a few that look written by chance.
const MIN_MARKS = { onPaper: 6, onOtherGround: 25 };
const OTHER_BRIGHTNESS = 12;
const GREY = [0, 0, 0];
const SAME_HUE = 10;
const PLAINLY_COLOURED = 30;
const DARKEST_PAPER = -120;
// Paper is bare in places. A keyboard or a weave is covered all over.
const MAX_COVER = { own: 12, other: 9 };
const MAX_WRITTEN_SHARE = 0.62;
// Letters stand out from their ground's texture, and have strokes in every direction.
const OVER_TEXTURE = 2;
const MIN_KNOTS_A_STROKE = 0.48;
const MIN_SHARE_OF_PATTERN = 0.07;
// Shares of the outline's area, and of an edge's length.
const SMALLEST_SHEET = { within: 1 / 20, leavingFrame: 1 / 2 };
const WIDEST_BAND = 0.5;

/** Whether marks are letters, and not the coarsest threads of a weave or the borders of things. */
function isWritten({ cells: own, marks, brightness, texture }, { cells, paper }) {
  const [knots, strokes] = [cells.knots, cells.strokes].map((all) => meanOf(marks, (cell) => all[cell]));
  const writtenShare = marks.length / own.length;
  if (marks.length < MIN_MARKS.onOtherGround) {
    const isPaper = Math.abs(brightness - paper.brightness) < OTHER_BRIGHTNESS;
    return isPaper && marks.length >= MIN_MARKS.onPaper && knots > MIN_KNOTS_A_STROKE * strokes;
  }
  if (writtenShare > MAX_WRITTEN_SHARE) return brightness > paper.brightness - OTHER_BRIGHTNESS;
  return writtenShare > 0.1 || knots > OVER_TEXTURE * texture;
}

/**
 * The specks of a stone, or the flowers of a cloth, lie all round the sheet, on darker ground that a shadow may
 * part into several `surfaces`. Print among them outweighs them.
 */
function isPattern(surface, surfaces, { cells, edges, rim }) {
  const shore = rim.filter(({ point }) => surface.holds(point));
  const isDarker = meanOf(shore, ({ inside, beyond }) => inside[0] - beyond[0]) > OTHER_BRIGHTNESS;
  if (!surface.leavesFrame || !isDarker) return false;
  const isSameDesk = ({ leavesFrame, hue }) => leavesFrame && difference(hue, surface.hue) < SAME_HUE;
  const weights = edges.map(() => 0);
  for (const cell of surfaces.filter(isSameDesk).flatMap(({ marks }) => marks)) {
    const depths = edges.map((edge) => depthOf(middleOf(cells, cell), edge));
    weights[depths.indexOf(Math.min(...depths))] += cells.knots[cell] ** 2;
  }
  return weights.filter((weight) => weight > MIN_SHARE_OF_PATTERN * totalOf(weights)).length >= 3;
}

const edgesTouching = ({ holds }, { edges, sides }) =>
  edges.filter((_, at) => meanOf(sides[at], ({ point }) => holds(point)) > 0.6);

function isAnotherSheet({ cells, cover, brightness, leavesFrame }, { area }) {
  const isLarge = cells.length * CELL ** 2 > area * SMALLEST_SHEET[leavesFrame ? 'leavingFrame' : 'within'];
  return isLarge && cover < MAX_COVER.other && brightness > DARKEST_PAPER;
}

function isBand(surface, view) {
  const isBeside = (edge) => (cell) => {
    const middle = middleOf(view.cells, cell);
    const along = dot(minus(middle, edge.from), edge.along) / edge.length;
    const beyond = -depthOf(middle, edge) / edge.length;
    return along > -0.1 && along < 1.1 && beyond > 0 && beyond < WIDEST_BAND;
  };
  return (
    surface.marks.length >= MIN_MARKS.onPaper &&
    edgesTouching(surface, view).some((edge) => meanOf(surface.marks, isBeside(edge)) > 0.7)
  );
}

const hasDarkWriting = (surfaces, view) =>
  surfaces
    .filter((surface) => isWritten(surface, view) && !isPattern(surface, surfaces, view))
    .some((surface) => edgesTouching(surface, view).length > 0 || isAnotherSheet(surface, view));

/** A box printed on colour has it all round. A keyboard's letters are on black, and a stone's specks on grey. */
const isColourAround = (surface, view) =>
  difference(surface.hue, GREY) > PLAINLY_COLOURED && edgesTouching(surface, view).length >= 3;

const hasLightWriting = (surfaces, view) =>
  surfaces.some(
    (surface) => isBand(surface, view) || (isWritten(surface, view) && isColourAround(surface, view)),
  );

/**
 * `blank` if nothing is written within the outline, `covered` if it has no bare paper, and `writingOutside` if
 * more that may be meant lies beyond it.
 */
export function doubtAboutWriting(outline) {
  const cells = cellsOf(outline.picture);
  const depths = cells.mean.map((_, cell) => {
    const middle = middleOf(cells, cell);
    return outline.edges.reduce((least, edge) => Math.min(least, depthOf(middle, edge)), Infinity);
  });
  const [inside, outside] = [1, -1].map((way) => depths.map((depth) => way * depth > CELL));
  const own = surfacesOf(cells, cells.lightest, inside);
  if (totalOf(own, ({ marks }) => marks.length) < MIN_MARKS.onPaper) return 'blank';

  const paper = own.reduce((largest, next) => (next.cells.length > largest.cells.length ? next : largest));
  if (paper.cover > MAX_COVER.own) return 'covered';
  const view = { ...outline, cells, paper };
  const isWrittenOutside =
    hasDarkWriting(surfacesOf(cells, cells.lightest, outside), view) ||
    hasLightWriting(surfacesOf(cells, cells.darkest, outside), view);
  return isWrittenOutside ? 'writingOutside' : undefined;
}
