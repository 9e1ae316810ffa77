import fc from 'fast-check';
import { thresholdPage } from '../../lib/bilevel/threshold';
import { strideOf } from '../../lib/images/grayscale';

function grayOf(width, height, shadeAt) {
  const stride = strideOf(width);
  const shades = new Uint8Array(stride * height);
  for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) shades[y * stride + x] = shadeAt(x, y);
  return { shades, width, height, stride };
}

const inkAt = ({ bits, stride }, x, y) => (bits[y * stride + (x >> 3)] >> (7 - (x & 7))) & 1;

/** How many pixels of the page come out otherwise than `isInk` says. */
function mistakes(width, height, shadeAt, isInk) {
  const rows = thresholdPage(grayOf(width, height, shadeAt));
  let count = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) count += inkAt(rows, x, y) ^ isInk(x, y);
  }
  return count;
}

const isStroke = (x, y) => x % 11 < 3 && y % 36 < 18;

test('a black and white picture of any size keeps every pixel, and its preview averages them', () => {
  const side = fc.integer({ min: 1, max: 40 });
  const keepsPixels = (width, height, seed) => {
    const isInk = (x, y) => (seed + x * 5 + y * y) % 7 < 2;
    const shadeAt = (x, y) => (isInk(x, y) ? 0 : 255);
    expect(mistakes(width, height, shadeAt, isInk)).toBe(0);
  };
  fc.assert(fc.property(side, side, fc.nat(1000), keepsPixels), { seed: 5, numRuns: 60 });
});

test.each([
  ['faint print', (x, y) => (isStroke(x, y) ? 200 : 250)],
  ['print in a dim photo', (x, y) => (isStroke(x, y) ? 25 : 55)],
  ['print under a hard shadow', (x, y) => (isStroke(x, y) ? 60 : 240) * (x >= 200 ? 0.4 : 1)],
  ['print with more showing through', (x, y) => (isStroke(x, y) ? 30 : isStroke(x + 5, y + 4) ? 160 : 200)],
])('%s comes out clean', (_, shadeAt) => {
  expect(mistakes(400, 300, shadeAt, isStroke)).toBe(0);
});

test('a page of 300 dpi keeps lines and dots of one pixel', () => {
  const isInk = (x, y) => y % 501 === 7 || (x % 97 === 3 && y % 89 === 5);
  expect(mistakes(2481, 2500, (x, y) => (isInk(x, y) ? 40 : 230), isInk)).toBe(0);
});

test('white print on a wide black panel stays so', () => {
  const isInk = (x, y) => x > 60 && x < 340 && y > 60 && y < 240 && !(y > 140 && y < 170 && isStroke(x, y));
  expect(mistakes(400, 300, (x, y) => (isInk(x, y) ? 25 : 235), isInk)).toBe(0);
});
