import { findAreas } from './areas';
import { fillGaps } from './fillGaps';
import { findPaper } from './findPaper';
import { gridFrom, measureCells, withoutStrokes } from './grid';

// Anything dark and narrower than 5 mm on A4 is taken for ink without further thought.
const STROKE_RADIUS_CELLS = 3;

function grayOf(channels) {
  if (channels.length === 1) return channels[0];
  const [red, green, blue] = channels.map(({ values }) => values);
  return gridFrom(channels[0], (cell) => (red[cell] + 2 * green[cell] + blue[cell]) / 4);
}

/**
 * How a page is lit, from a grey or a colour picture of it.
 *
 * - `lights`: for each channel, a grid of the shade that bare paper has there, or would have under a picture
 * - `light`: the same in grey
 * - `paper`: a grid with 1 where the ground is paper
 * - `average` and `lightest`: grids of the grey as it is
 * - `ground`: a grid of the grey behind the strokes, be it paper or print
 * - `areas`: as `findAreas` gives them
 */
export function paperLight(picture) {
  const channels = picture.channels === 1 ? [0] : [0, 1, 2];
  const measures = channels.map((channel) => measureCells(picture, channel));
  const averages = measures.map(({ average }) => average);
  const grounds = averages.map((average) => withoutStrokes(average, STROKE_RADIUS_CELLS));
  const [average, ground] = [averages, grounds].map(grayOf);
  const lightest = grayOf(measures.map((measure) => measure.lightest));
  const areas = findAreas({ average, lightest, ground, grounds });
  const paper = findPaper(areas, grounds);
  // Where no paper shows, the lightest pixel stands for it.
  const highlight = lightest.values.reduce((most, shade) => Math.max(most, shade));
  const lights = grounds.map((channel) =>
    paper.values.includes(1) ? fillGaps(channel, paper) : gridFrom(paper, () => highlight),
  );
  return { lights, light: grayOf(lights), paper, average, lightest, ground, areas };
}
