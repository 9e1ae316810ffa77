// Decides what black and white measures ink against. A tint with dark text on it has to turn white, like
// paper. A bold letter, or a band with white text, has to stay black, so it is measured against the light.
import { LIGHT_TEXT_CONTRAST, maskOf } from '../picture/areas';
import { gridFrom, highestWithin, lowestWithin } from '../picture/grid';
import { paperLight } from '../picture/paperLight';

// Print without text is solid when it is darker than this share of the light.
const SOLID_INK = 0.45;
const WHITE_INK = 0.9;
// How far the edge of an area lies outside its own cells.
const EDGE_CELLS = 3;
// Smaller areas with dark marks are details of a photograph.
const SMALLEST_PANEL_CELLS = 100;

/** Grids of the shade of a grey picture that counts as `white`, and of where print is `solid`. */
export function backdropOf(gray) {
  const { light, paper, lightest, ground, areas } = paperLight(gray);
  const cellsOf = (isWanted) => highestWithin(maskOf(ground, areas.filter(isWanted)), EDGE_CELLS).values;
  const underDarkText = cellsOf((area) => area.hasDarkText && area.cells.length >= SMALLEST_PANEL_CELLS);
  const underLightText = cellsOf((area) => area.hasLightText);
  const isDark = (cell) => ground.values[cell] < SOLID_INK * light.values[cell];
  const [nearPaper, groundAround] = [highestWithin(paper, EDGE_CELLS).values, lowestWithin(ground, 1).values];
  const isWhiteLetter = (cell) =>
    !nearPaper[cell] &&
    lightest.values[cell] >
      Math.max(WHITE_INK * light.values[cell], groundAround[cell] + LIGHT_TEXT_CONTRAST);
  const isSolid = (cell) =>
    !paper.values[cell] &&
    (underLightText[cell] || isWhiteLetter(cell) || (isDark(cell) && !underDarkText[cell]));
  const solid = highestWithin(gridFrom(ground, isSolid), EDGE_CELLS);
  const white = gridFrom(ground, (cell) =>
    Math.max(ground.values[cell], solid.values[cell] * light.values[cell]),
  );
  return { white, solid };
}
