// Pages under uneven light, as the pictures that filters take. Places are in units: a page is 1,000 wide.
import sharp from 'sharp';
import { meanOf } from '../../lib/numbers';
import { drawPage, randomNumbers } from './pageImages';

/** The light of a page whose right side, from a slanting edge `softness` wide, gets only `share` of it. */
export const shadow =
  (share, softness = 0, slant = 0.2) =>
  (x, y) => {
    const depth = Math.max(0, Math.min(1, 0.5 + (x - 500.25 + slant * (y - 700)) / softness));
    return 1 - (1 - share) * depth * depth * (3 - 2 * depth);
  };

/** A sharp image as a camera sees it under `light(x, y)`, through a colour `cast`, with `noise` added last. */
export async function underLight(page, { light = () => 1, cast = [1, 1, 1], noise = 0 }) {
  const raw = await page.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = raw.info;
  const data = new Uint8ClampedArray(raw.data);
  const random = randomNumbers(1);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      const share = light((x * 1000) / width, (y * 1000) / width);
      const grain = (random() - 0.5) * 2 * noise;
      for (let channel = 0; channel < 3; channel++) {
        data[at + channel] = data[at + channel] * share * cast[channel] + grain;
      }
    }
  }
  return { data, width, height, channels: 4 };
}

export async function litPage({ light, cast, noise, width = 1000, ...options }) {
  const page = await drawPage({ width, height: Math.round(width * 1.414), ...options });
  return underLight(page, { light, cast, noise });
}

export const sharpOf = ({ data, ...raw }) => sharp(data, { raw });

/** The shades of one channel inside `[left, top, right, bottom]`. */
export function shadesIn({ data, width, channels }, box, channel = 0) {
  const [left, top, right, bottom] = box.map((units) => Math.round((units * width) / 1000));
  const shades = new Uint8Array((right - left) * (bottom - top));
  for (let y = top, at = 0; y < bottom; y++) {
    for (let x = left; x < right; x++) shades[at++] = data[(y * width + x) * channels + channel];
  }
  return shades;
}

export const colorIn = (picture, box) => [0, 1, 2].map((channel) => meanOf(shadesIn(picture, box, channel)));

/** SVG that fills `[left, top, right, bottom]`, with the paper's own colour unless told. */
export const patch = ([left, top, right, bottom], fill = '#f4f2ee') =>
  `<rect x="${left}" y="${top}" width="${right - left}" height="${bottom - top}" fill="${fill}"/>`;
