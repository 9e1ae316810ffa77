import fc from 'fast-check';
import sharp from 'sharp';
import { hasColor, toGray, toRgba } from '../../lib/pixels/gray';
import { resize } from '../../lib/pixels/resize';
import { turn } from '../../lib/pixels/turn';

const side = fc.integer({ min: 1, max: 40 });
const channels = fc.constantFrom(1, 4);

function pictureOf(width, height, count, valueAt) {
  const data = Uint8Array.from({ length: width * height * count }, (_, at) => {
    const pixel = Math.floor(at / count);
    return at % count === 3 ? 255 : valueAt(pixel % width, Math.floor(pixel / width), at % count);
  });
  return { data, width, height, channels: count };
}

const mean = ({ data }) => data.reduce((sum, value) => sum + value, 0) / data.length;

test('a plain colour stays exactly that at any size', () => {
  const color = fc.uint8Array({ minLength: 3, maxLength: 3 });
  const property = fc.property(side, side, side, side, channels, color, (a, b, width, height, count, rgb) => {
    const plain = (...size) => pictureOf(...size, count, (x, y, channel) => rgb[channel]);
    expect(resize(plain(a, b), { width, height }, 1 + (a % 2) / 2)).toEqual(plain(width, height));
  });
  fc.assert(property, { seed: 1 });
});

test('a hairline keeps its ink when the picture shrinks, wherever it lies', () => {
  const property = fc.property(
    fc.integer({ min: 20, max: 79 }),
    fc.integer({ min: 10, max: 99 }),
    (at, width) => {
      const line = pictureOf(100, 4, 1, (x) => (x === at ? 255 : 0));
      expect(mean(resize(line, { width, height: 2 })) / mean(line)).toBeCloseTo(1, 0.7);
    },
  );
  fc.assert(property, { seed: 2 });
});

test.each([90, 180, 270])('turning by %d° agrees with libvips', async (rotation) => {
  const picture = pictureOf(5, 3, 4, (x, y, channel) => 40 * x + 10 * y + channel);
  const turned = sharp(picture.data, { raw: picture }).rotate(rotation);
  const { data, info } = await turned.raw().toBuffer({ resolveWithObject: true });
  const expected = { data: new Uint8Array(data), width: info.width, height: info.height, channels: 4 };
  expect(turn(picture, rotation)).toEqual(expected);
  expect(turn(toGray(picture), rotation)).toEqual(toGray(expected));
});

test('one faintly coloured pixel makes a picture coloured', () => {
  const gray = pictureOf(16, 16, 1, (x, y) => 16 * y + x);
  const picture = toRgba(gray);
  expect(toGray(picture)).toEqual(gray);
  expect(hasColor(picture)).toBe(false);
  picture.data[402] += 12;
  expect(hasColor(picture)).toBe(true);
});
