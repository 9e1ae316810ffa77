// Where the writing in a picture lies, compared with an outline.
import { depthOf } from '../crop/geometry';
import { meanOf, sumOf } from './means';
import { CELL, cellsOf, middleOf, surfacesOf } from './surfaces';

const MIN_MARKS = 6;
const MUCH_DARKER = 20;
const DARKEST_PAPER = -85;
// Paper is bare in places. A keyboard or a weave is covered all over.
const MAX_COVER = 20;
// Shares of the outline's area.
const SMALLEST_SHEET = { within: 1 / 20, leavingFrame: 1 / 2 };

/** The specks of a stone, or the flowers of a cloth, lie all round the sheet. */
function isPattern({ marks, brightness }, { cells, edges, paper }) {
  const shareBeyond = (edge) => meanOf(marks, (cell) => depthOf(middleOf(cells, cell), edge) < 0);
  const isDark = brightness < paper.brightness - MUCH_DARKER;
  return isDark && edges.filter((edge) => shareBeyond(edge) > 0.1).length >= 3;
}

const adjoins = ({ holds }, { sides }) =>
  sides.some((side) => meanOf(side, ({ point }) => holds(point)) > 0.6);

function isAnotherSheet({ cells, cover, brightness, leavesFrame }, { area }) {
  const isLarge = cells.length * CELL ** 2 > area * SMALLEST_SHEET[leavesFrame ? 'leavingFrame' : 'within'];
  return isLarge && cover < MAX_COVER && brightness > DARKEST_PAPER;
}

/** `blank` if nothing is written within the outline, `writingOutside` if more that may be meant lies beyond it. */
export function doubtAboutWriting(view) {
  const cells = cellsOf(view.picture);
  const depths = cells.mean.map((_, cell) => {
    const middle = middleOf(cells, cell);
    return view.edges.reduce((least, edge) => Math.min(least, depthOf(middle, edge)), Infinity);
  });
  const [inside, outside] = [1, -1].map((way) => depths.map((depth) => way * depth > CELL));
  const own = surfacesOf(cells, cells.lightest, inside);
  if (sumOf(own, ({ marks }) => marks.length) < MIN_MARKS) return 'blank';

  const paper = own.reduce((largest, next) => (next.cells.length > largest.cells.length ? next : largest));
  const writtenOn = (grounds) =>
    surfacesOf(cells, grounds, outside).filter(
      (surface) => surface.marks.length >= MIN_MARKS && !isPattern(surface, { ...view, cells, paper }),
    );
  const isMeant =
    writtenOn(cells.lightest).some((surface) => adjoins(surface, view) || isAnotherSheet(surface, view)) ||
    writtenOn(cells.darkest).some((surface) => adjoins(surface, view));
  return isMeant ? 'writingOutside' : undefined;
}
