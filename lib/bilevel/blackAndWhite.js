import { evenLight, gainFor } from '../picture/evenLight';
import { grainOf } from '../picture/grain';
import { gridFrom, lowestWithin, measureCells, stretchedRows } from '../picture/grid';
import { toGray } from '../pixels/gray';
import { blankPicture } from '../pixels/picture';
import { backdropOf } from './backdrop';
import { tintsOf } from './tints';

// Faint pencil is this many shades darker than white paper; its texture and most show-through are not.
const FAINTEST_INK = 31;
const NOISE = { least: 3, grains: 1.5, most: 128 };
// Beside stronger ink the cut moves towards that ink, which keeps small letters open and drops the specks
// between them.
const TOWARDS_INK = 0.48;
// A pixel takes this much from its neighbours. Ragged edges and specks cost bytes; any more breaks hairlines.
const SMOOTHING = 0.35;
const PLAIN_PAPER = 240;

/** A grid of the shade below which an evenly lit picture is ink. */
function cutsFor(even, noise, solid) {
  const cells = measureCells(even);
  const tints = tintsOf(cells, noise, solid).values;
  // Halfway to the average, so that thin strokes get a lighter cut than bold ones, which would run together.
  const inkAt = (cell) => (cells.average.values[cell] + cells.darkest.values[cell]) / 2;
  const inks = lowestWithin(gridFrom(noise, inkAt), 1).values;
  const marginAt = (cell) =>
    Math.max(FAINTEST_INK, noise.values[cell], TOWARDS_INK * (tints[cell] - inks[cell]));
  return gridFrom(noise, (cell) => tints[cell] - marginAt(cell));
}

function markInk({ data, width, height }, y, cuts, output) {
  const [up, down] = [y > 0 ? width : 0, y < height - 1 ? width : 0];
  for (let x = 0, at = y * width; x < width; x++, at++) {
    if (data[at] > PLAIN_PAPER) continue;
    const beside = data[x > 0 ? at - 1 : at] + data[x < width - 1 ? at + 1 : at];
    const shade = (1 - SMOOTHING) * data[at] + (SMOOTHING / 4) * (beside + data[at - up] + data[at + down]);
    if (shade < cuts[x]) output[at] = 0;
  }
}

/** A picture of a page as a grey one in which ink is 0 and all else 255. */
export function blackAndWhite(picture) {
  const gray = toGray(picture);
  const { white, solid } = backdropOf(gray);
  const even = evenLight(gray, { lights: [white], paper: gridFrom(solid, (cell) => !solid.values[cell]) });
  const grain = NOISE.least + NOISE.grains * grainOf(gray);
  const noise = gridFrom(white, (cell) => Math.min(NOISE.most, grain * gainFor(white.values[cell])));
  const cutsAt = stretchedRows(cutsFor(even, noise, solid), gray);
  const result = blankPicture(gray, 1);
  result.data.fill(255);
  for (let y = 0; y < gray.height; y++) markInk(even, y, cutsAt(y), result.data);
  return result;
}
