// Pictures of pages, made on the spot. Each can be told by the colour of its top left corner.
import sharp from 'sharp';

const PAGE_COLORS = {
  red: [220, 30, 30],
  green: [30, 170, 60],
  blue: [30, 60, 220],
  yellow: [235, 200, 20],
};

/** Which of PAGE_COLORS, 'white' or 'black' a pixel is closest to. */
export function colorName(pixel) {
  const distance = ([, color]) => Math.hypot(...color.map((value, channel) => value - pixel[channel]));
  const known = Object.entries({ ...PAGE_COLORS, white: [255, 255, 255], black: [0, 0, 0] });
  return known.reduce((best, next) => (distance(next) < distance(best) ? next : best))[0];
}

export function randomNumbers(seed) {
  let state = seed + 1;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

// Rings of a letter's size, on a page 1,000 units wide.
function printedLines(random, height) {
  const letters = [];
  for (let y = 260; y < height - 80; y += 24) {
    for (let x = 90; x < 910; x += 10) {
      if (random() < 0.84) letters.push(`<ellipse cx="${x}" cy="${y}" rx="3.2" ry="${4 + random() * 3}"/>`);
    }
  }
  return `<g fill="none" stroke="#222" stroke-width="1.5">${letters.join('')}</g>`;
}

/**
 * A sharp pipeline of a page of print, whose top left corner (20 % of the width) has `color`. `grain` is
 * camera noise, which makes a JPEG as large as a real one. `drawing` is more SVG, 1,000 units wide.
 */
export async function drawPage({
  color = 'red',
  width = 420,
  height = 594,
  seed = 0,
  grain = 0,
  drawing = '',
} = {}) {
  const random = randomNumbers(seed);
  const units = (1000 * height) / width;
  const svg = `<svg width="${width}" height="${height}" viewBox="0 0 1000 ${units}">
    <rect width="1000" height="${units}" fill="#f4f2ee"/>
    <rect width="200" height="200" fill="rgb(${PAGE_COLORS[color]})"/>${printedLines(random, units)}${drawing}</svg>`;
  const pixels = await sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer();
  const clamped = new Uint8ClampedArray(pixels);
  for (let at = 0; grain > 0 && at < clamped.length; at++) clamped[at] += (random() - 0.5) * 2 * grain;
  return sharp(Buffer.from(clamped.buffer), { raw: { width, height, channels: 3 } });
}

/** The bytes of `drawPage` as a JPEG. */
export const pageJpeg = async (options) => (await drawPage(options)).jpeg({ quality: 92 }).toBuffer();

export const coloredPages = (...colors) => Promise.all(colors.map((color) => pageJpeg({ color })));

/** A HEIF file branded as HEIC. Its picture is AV1, the only kind that sharp can write and read. */
export async function pageHeic(options) {
  const bytes = await (await drawPage(options)).avif({ effort: 0 }).toBuffer();
  const brandsEnd = bytes.readUInt32BE(0);
  bytes.write(bytes.toString('latin1', 0, brandsEnd).replaceAll('avif', 'heic'), 'latin1');
  return bytes;
}

/** A DNG's structure around plain RGB, which sharp reads as a phone reads the sensor's data. */
export async function pageDng(options) {
  const { data, info } = await (await drawPage(options)).raw().toBuffer({ resolveWithObject: true });
  const header = Buffer.alloc(160);
  // Width, height, bits, no compression, RGB, the data's start, channels, its length, and the DNG version.
  const tags = {
    256: info.width,
    257: info.height,
    258: 8,
    259: 1,
    262: 2,
    273: header.length,
    277: 3,
    279: data.length,
    50706: 0x0401,
  };
  header.write(`II*\0\x08\0\0\0${String.fromCharCode(Object.keys(tags).length)}`);
  Object.entries(tags).forEach(([tag, value], index) => {
    const [kind, count] = tag === '50706' ? [1, 4] : [4, 1];
    header.set(new Uint8Array(Uint32Array.of((kind << 16) | tag, count, value).buffer), 10 + index * 12);
  });
  return Buffer.concat([header, data]);
}

/** A small PNG whose header claims another size. */
export async function pngClaiming(width, height) {
  const bytes = await (await drawPage()).png().toBuffer();
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return bytes;
}

/** A long page, such as a screenshot or a receipt, with lines of strokes so many pixels wide. */
export function stripJpeg({ width, height, stroke }) {
  const lines = [1, 2, 3, 4, 5].map((line) => `M40 ${Math.round((line * height) / 6)}H${width - 40}`);
  const svg = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="white"/>
    <path d="${lines.join('')}" stroke="#222" stroke-width="${stroke * 8}"
      stroke-dasharray="${stroke} ${stroke * 2.7}"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
