import { PDFName } from 'pdf-lib';
import { listOf, numberOf, valueAt } from './objects';

// What readers assume for a page without a usable MediaBox.
const LETTER = [0, 0, 612, 792];

export const inheritedValue = (node, key) =>
  node.context.lookup(node.getInheritableAttribute(PDFName.of(key)));

const withArea = (box) => (box[2] > box[0] && box[3] > box[1] ? box : undefined);

function boxOf(node, key) {
  const [x1, y1, x2, y2] = listOf(inheritedValue(node, key)).map(numberOf);
  return withArea([Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)]);
}

function visibleBox(node) {
  const media = boxOf(node, 'MediaBox') ?? LETTER;
  const crop = boxOf(node, 'CropBox') ?? media;
  return withArea(media.map((edge, side) => (side < 2 ? Math.max : Math.min)(edge, crop[side]))) ?? media;
}

/**
 * A pdf-lib page as a reader shows it: cropped and turned. `width` and `height` are in the page's own
 * units, each `userUnit` points long. `matrix` takes a point measured from the bottom left of what is
 * shown to the page's coordinates, so that what is drawn under it appears upright. `turn` turns it further.
 */
export function pageGeometry({ node }, turn = 0) {
  const [left, bottom, right, top] = visibleBox(node);
  const turns = (numberOf(inheritedValue(node, 'Rotate')) ?? 0) / 90;
  const quarter = ((Number.isInteger(turns) ? turns % 4 : 0) + 4 + turn / 90) % 4;
  const sides = [right - left, top - bottom];
  const [width, height] = quarter % 2 ? sides.reverse() : sides;
  const userUnit = numberOf(valueAt(node, 'UserUnit'));
  const matrix = [
    [1, 0, 0, 1, left, bottom],
    [0, 1, -1, 0, right, bottom],
    [-1, 0, 0, -1, right, top],
    [0, -1, 1, 0, left, top],
  ][quarter];
  return { width, height, matrix, userUnit: userUnit > 0 ? userUnit : 1 };
}
