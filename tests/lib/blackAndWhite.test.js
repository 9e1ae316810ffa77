import fc from 'fast-check';
import { blackAndWhite } from '../../lib/bilevel/blackAndWhite';
import { meanOf } from '../../lib/numbers';
import { toGray } from '../../lib/pixels/gray';
import { litPage, patch, shadesIn, shadow } from '../support/litPages';

const TEXT = [60, 240, 940, 1400];

/** The share of a box's ink, or of its ground if more, that comes out wrong. `kindOf` tells them in even light. */
async function mistakes(page, box, kindOf) {
  const [truth, seen] = await Promise.all([litPage({ drawing: page.drawing }), litPage(page)]);
  const result = shadesIn(blackAndWhite(seen), box);
  const shades = { black: [], white: [] };
  shadesIn(toGray(truth), box).forEach((shade, at) => shades[kindOf(shade)]?.push(result[at]));
  return Math.max(meanOf(shades.black) / 255, 1 - meanOf(shades.white) / 255);
}

const blackAndWhiteAt = (black, white) => (shade) => (shade <= black ? 'black' : shade >= white && 'white');

function heading(left, middle, color) {
  const letter = (_, index) => `<path d="M${left + index * 24} ${middle - 10}v20m0-10h14m0-10v20"/>`;
  return `<g stroke="${color}" stroke-width="4">${Array.from({ length: 12 }, letter).join('')}</g>`;
}

test.each([
  ['a hard edge', shadow(0.18)],
  ['a blurred edge', shadow(0.18, 12, -0.7)],
  ['a soft edge', shadow(0.18, 200)],
  ['an edge along the lines', (x, y) => (y > 800 ? 0.18 : 1)],
  ['light all around it', (x, y) => (Math.hypot(x - 500, y - 800) < 300 ? 0.18 : 1)],
  ['nothing written in it', (x, y) => (y > 1350 ? 0.18 : 1)],
])('a deep shadow with %s turns white and leaves the text', async (_, light) => {
  expect(await mistakes({ light, noise: 4 }, TEXT, blackAndWhiteAt(70, 235))).toBeLessThan(0.01);
});

test('a bold heading stays solid, in a deep shadow too', async () => {
  const stems = [260, 340, 420, 680, 760, 840].map((left) => patch([left, 50, left + 50, 190], '#222'));
  const page = { drawing: stems.join(''), light: shadow(0.18), noise: 3 };
  expect(await mistakes(page, [230, 20, 950, 220], blackAndWhiteAt(70, 235))).toBeLessThan(0.005);
});

test.each([
  ['a blue band', '#24489a', [60, 560, 940, 640]],
  ['a narrow orange band', '#e8902a', [60, 578, 940, 622]],
  ['a tall red panel', '#b22', [60, 480, 940, 720]],
  ['a grey band from edge to edge', '#555', [0, 570, 1000, 630]],
  ['a dark page', '#345', [0, 0, 1000, 1414]],
])('a white heading on %s stays whole', async (_, fill, band) => {
  const drawing = patch([0, 440, 1000, 760]) + patch(band, fill) + heading(140, 600, 'white');
  expect(await mistakes({ drawing, noise: 3 }, [70, 582, 930, 618], blackAndWhiteAt(165, 240))).toBe(0);
});

test.each([
  ['a stroke of highlighter', '#f090c0', [100, 588, 600, 612]],
  ['a red panel', '#d55', [100, 540, 600, 660]],
])('dark text on %s stands on white', async (_, fill, band) => {
  const drawing = patch([0, 440, 1000, 760]) + patch(band, fill) + heading(140, 600, '#111');
  expect(await mistakes({ drawing, noise: 3 }, band, blackAndWhiteAt(30, 108))).toBeLessThan(0.01);
});

test('faint pencil survives in light and in shadow, and print from the other side does not', async () => {
  const pencil = heading(100, 600, '#c4c4c4') + heading(620, 600, '#c4c4c4');
  const drawing = patch([0, 440, 1000, 760]) + pencil + heading(100, 660, '#e0e0e0');
  const page = { drawing, light: shadow(0.4, 30), noise: 2 };
  expect(await mistakes(page, [60, 560, 940, 700], blackAndWhiteAt(198, 220))).toBeLessThan(0.03);
});

test('a picture of any size that is black and white already keeps every pixel', () => {
  const side = fc.integer({ min: 1, max: 60 });
  const keepsPixels = (width, height, seed) => {
    const isInk = (x, y) => (seed + x) % 7 < 2 || (seed + y) % 11 === 0;
    const data = Uint8Array.from({ length: width * height }, (_, at) =>
      isInk(at % width, Math.floor(at / width)) ? 0 : 255,
    );
    expect(blackAndWhite({ data, width, height, channels: 1 }).data.join()).toBe(data.join());
  };
  fc.assert(fc.property(side, side, fc.nat(1000), keepsPixels), { seed: 5, numRuns: 60 });
});

test('a page of 300 dpi keeps lines and dots of one pixel', () => {
  const [width, height] = [2481, 2500];
  const data = new Uint8Array(width * height).fill(230);
  for (let y = 7; y < height; y += 501) data.fill(40, y * width, (y + 1) * width);
  for (let y = 5; y < height; y += 89) for (let x = 3; x < width; x += 97) data[y * width + x] = 40;
  const result = blackAndWhite({ data, width, height, channels: 1 }).data;
  expect(result.findIndex((shade, at) => (shade === 0) !== (data[at] === 40))).toBe(-1);
});
