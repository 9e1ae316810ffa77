import { downsampleBilevel } from '../../lib/bilevel/downsample';

const SIDE = 120;
const SPACING = 7;

test.each([
  [80, 0],
  [60, 0],
  [45, 0],
  [60, 255],
])('at %i of 120 pixels, every hairline of shade %i stays, one pixel wide', (side, ink) => {
  const data = Uint8Array.from({ length: SIDE * SIDE }, (_, at) =>
    (at % SIDE) % SPACING === 4 ? ink : 255 - ink,
  );
  const smaller = downsampleBilevel(
    { data, width: SIDE, height: SIDE, channels: 1 },
    { width: side, height: side },
  );
  const inkInRow = (picture, width) =>
    picture.subarray(9 * width, 10 * width).filter((shade) => shade === ink).length;
  expect(inkInRow(smaller.data, side)).toBe(inkInRow(data, SIDE));
});
