// An image's pixels in its own colour space, as a list of pictures: one of one channel or of three, or
// four of one channel for CMYK.
import { toGray } from '../../pixels/gray';
import { blankPicture } from '../../pixels/picture';

/** For each value of a sample, the byte that it stands for in one component. */
function tableFor(component, { depth, decode, components }, palette) {
  const highest = 2 ** Math.min(depth, 8) - 1;
  const [from = 0, to = palette ? highest : 1] = decode.slice(palette ? 0 : 2 * component);
  return Uint8ClampedArray.from({ length: highest + 1 }, (_, sample) => {
    const value = from + ((to - from) * sample) / highest;
    if (!palette) return value * 255;
    const index = Math.max(0, Math.min(Math.round(value), Math.floor(palette.length / components) - 1));
    return palette[index * components + component];
  });
}

/** Rows of packed samples as plates, with the image's Decode array and `palette` applied. */
export function platesOf(bytes, format, palette) {
  const { width, height, depth, samples, components } = format;
  const channels = components === 3 ? 4 : 1;
  const plates = Array.from({ length: components === 4 ? 4 : 1 }, () => blankPicture(format, channels));
  if (components === 3) plates[0].data.fill(255);
  const stride = Math.ceil((width * samples * depth) / 8);
  const kept = Math.min(depth, 8);
  const mask = (1 << kept) - 1;
  for (let component = 0; component < components; component++) {
    const table = tableFor(component, format, palette);
    const { data } = plates[component % plates.length];
    for (let y = 0, to = component % channels; y < height; y++) {
      for (
        let x = 0, bit = (component % samples) * depth;
        x < width;
        x++, bit += samples * depth, to += channels
      ) {
        data[to] = table[(bytes[y * stride + (bit >> 3)] >> (8 - kept - (bit & 7))) & mask];
      }
    }
  }
  return plates;
}

/** A picture from the platform's decoder as the image's one plate. */
export function applyDecode(rgba, format) {
  const picture = format.components === 1 ? toGray(rgba) : rgba;
  if (format.decode.every((end, at) => end === at % 2)) return picture;
  const { data, channels } = picture;
  for (let component = 0; component < format.components; component++) {
    const table = tableFor(component, format);
    for (let at = component; at < data.length; at += channels) data[at] = table[data[at]];
  }
  return picture;
}

export function grayOfPlates(plates) {
  if (plates.length === 1) return toGray(plates[0]);
  const [cyan, magenta, yellow, black] = plates.map(({ data }) => data);
  // The PDF standard's own conversion.
  const data = black.map(
    (ink, at) => 255 - Math.min(255, 0.3 * cyan[at] + 0.59 * magenta[at] + 0.11 * yellow[at] + ink),
  );
  return { ...plates[0], data };
}
