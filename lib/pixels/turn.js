import { blankPicture, pixelsOf } from './picture';

/** The picture turned clockwise by 0, 90, 180 or 270 degrees. */
export function turn(picture, rotation) {
  if (!rotation) return picture;
  const { width, height, channels } = picture;
  const [corner, stepAcross, stepDown] = {
    90: [(height - 1) * width, -width, 1],
    180: [height * width - 1, -1, -width],
    270: [width - 1, width, -1],
  }[rotation];
  const turned = blankPicture(rotation === 180 ? picture : { width: height, height: width }, channels);
  const [source, target] = [picture, turned].map(pixelsOf);
  for (let y = 0, to = 0; y < turned.height; y++) {
    for (let x = 0, from = corner + y * stepDown; x < turned.width; x++, from += stepAcross) {
      target[to++] = source[from];
    }
  }
  return turned;
}
