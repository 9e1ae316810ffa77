// Pages with known words in known places, as a printer or a camera gives them.
import path from 'node:path';
import { GlobalFonts, createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';
import { randomNumbers } from './pageImages';

for (const name of ['tinos', 'arimo', 'cousine']) {
  const file = `node_modules/@fontsource/${name}/files/${name}-latin-400-normal.woff2`;
  GlobalFonts.registerFromPath(path.resolve(file), name);
}

/**
 * Sets `blocks`, each `{ text, x, y, width, size }` in points, and gives the `image`, a PNG, and its `words`
 * with their boxes in fractions of the page. `skew` is in degrees.
 */
export function printPage(blocks, { width = 595, height = 842, dpi = 200, font = 'tinos', skew = 0 } = {}) {
  const canvas = createCanvas(Math.round((width * dpi) / 72), Math.round((height * dpi) / 72));
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#181818';
  context.scale(dpi / 72, dpi / 72);
  context.translate(width / 2, height / 2);
  context.rotate((skew * Math.PI) / 180);
  context.translate(-width / 2, -height / 2);

  const words = [];
  for (const { text, x: left = 20, y: top = 30, width: room = width - 2 * left, size = 11 } of blocks) {
    context.font = `${size}px ${font}`;
    let [x, y] = [left, top];
    for (const word of text.split(' ')) {
      const length = context.measureText(word).width;
      if (x > left && x + length > left + room) [x, y] = [left, y + 1.35 * size];
      context.fillText(word, x, y);
      const box = {
        x: x / width,
        y: (y - 0.75 * size) / height,
        width: length / width,
        height: size / height,
      };
      words.push({ text: word, ...box });
      x += length + context.measureText(' ').width;
    }
  }
  return { image: canvas.toBuffer('image/png'), words };
}

/** A printed page as a JPEG from a phone: soft, grainy, lit from one side, and with a hand's shadow. */
export async function photographed(image, seed = 0) {
  const random = randomNumbers(seed * 7919);
  const { data, info } = await sharp(image)
    .removeAlpha()
    .blur(0.9)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = new Uint8ClampedArray(data);
  const [angle, depth, softness] = [random() * 2 * Math.PI, 0.45 + 0.2 * random(), 0.004 + 0.04 * random()];
  const [across, down] = [Math.cos(angle), Math.sin(angle)];
  for (let y = 0, at = 0; y < info.height; y++) {
    for (let x = 0; x < info.width; x++) {
      const [u, v] = [x / info.width - 0.5, y / info.height - 0.5];
      const shade = Math.min(1, Math.max(0, (u * across + v * down - 0.05) / softness));
      const light = (0.8 - 0.2 * v) * (1 - depth * shade);
      const grain = (random() + random() - 1) * 10;
      for (const tint of [1, 0.96, 0.88]) pixels[at] = (20 + 0.92 * pixels[at++]) * light * tint + grain;
    }
  }
  return sharp(pixels, { raw: { ...info, premultiplied: false } })
    .jpeg({ quality: 85 })
    .toBuffer();
}

/** A slip of paper with one line on it, which is quick to read. */
export const printSlip = (text, options) =>
  printPage([{ text }], { width: 230, height: 60, dpi: 130, ...options });
