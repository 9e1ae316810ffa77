import { blankPicture, pixelsOf } from './picture';

/** The picture in one channel, by the weights of BT.709. */
export function toGray(picture) {
  if (picture.channels === 1) return picture;
  const gray = blankPicture(picture, 1);
  const [colours, shades] = [picture.data, gray.data];
  for (let to = 0, from = 0; to < shades.length; to++, from += 4) {
    shades[to] = (54 * colours[from] + 183 * colours[from + 1] + 19 * colours[from + 2] + 128) >> 8;
  }
  return gray;
}

/** The picture in four channels. */
export function toRgba(picture) {
  if (picture.channels === 4) return picture;
  const rgba = blankPicture(picture, 4);
  const [shades, colours] = [picture, rgba].map(pixelsOf);
  for (let at = 0; at < shades.length; at++) colours[at] = (shades[at] * 0x010101) | 0xff000000;
  return rgba;
}

// Decoding a grey JPEG of three channels leaves them this far apart at most.
const NEUTRAL_SPREAD = 4;

/** Whether any pixel has a colour that could be seen. */
export function hasColor({ data, channels }) {
  if (channels === 1) return false;
  for (let at = 0; at < data.length; at += 4) {
    const green = data[at + 1];
    if (Math.abs(data[at] - green) > NEUTRAL_SPREAD || Math.abs(data[at + 2] - green) > NEUTRAL_SPREAD)
      return true;
  }
  return false;
}
