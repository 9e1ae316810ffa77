import { isImage, masksOf, numberOf, valueAt } from '../pdf/objects';

// Enough to place and clip a picture, and too little to draw anything beside it.
const MAX_PLACING_BYTES = 500;
const FILLING_SHARE = 0.9;
// Fewer pixels make a tint or a rule, which is no measure for the lines around it.
const MIN_PICTURE_SIDE = 100;

/** A mask may have far more pixels than its image. */
const sidesOf = (image) =>
  ['Width', 'Height'].map((key) =>
    Math.max(...[image, ...masksOf(image)].map((part) => numberOf(valueAt(part, key)))),
  );

const dpiOf = ([image, points]) =>
  Math.max(...sidesOf(image).map((side, axis) => (72 * side) / points[axis]));

/**
 * A page as lib/compression/planPages takes it, from what `surveyPages` and `weighPages` found on it.
 * `pictureDpi` is that of a picture that fills the page or is all there is on it, or else null.
 */
export function describePage({ size, drawn, hasText }, { drawingBytes }) {
  const pictures = [...drawn].filter(([stream]) => isImage(stream));
  const isPictureAlone =
    pictures.length === 1 &&
    Math.min(...sidesOf(pictures[0][0])) >= MIN_PICTURE_SIDE &&
    !hasText &&
    drawingBytes <= MAX_PLACING_BYTES;
  const fills = ([, [across, up]]) => across * up >= FILLING_SHARE * size.width * size.height;
  const main = isPictureAlone ? pictures : pictures.filter(fills);
  return { size, drawingBytes, isPictureAlone, pictureDpi: Math.max(0, ...main.map(dpiOf)) || null };
}
