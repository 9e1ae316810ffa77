import fc from 'fast-check';
import { pageSize, scaleForDpi } from '../../lib/pdf/pageSize';

const inMillimetres = ({ width, height }) =>
  [width, height].map((points) => Math.round((points / 72) * 25.4));

test.each([
  ['an A4 scan', 2480, 3508, [210, 297]],
  ['a scan 1.9 % off A4', 1000, 1441, [210, 297]],
  ['a scan 2.1 % off A4', 1000, 1444, [206, 297]],
  ['a Letter scan on its side', 3300, 2550, [279, 216]],
  ['a photo', 3000, 4000, [210, 280]],
  ['a square', 32, 32, [210, 210]],
  ['a long receipt', 500, 4000, [80, 640]],
  ['a strip longer than PDF allows', 10, 1000, [51, 5080]],
])('%s gets its page', (_, width, height, expected) => {
  expect(inMillimetres(pageSize({ width, height }))).toEqual(expected);
});

test('an image scaled for a dpi reaches it one way and exceeds it neither way', () => {
  const side = fc.integer({ min: 1, max: 12_000 });
  const property = fc.property(side, side, (width, height) => {
    const page = pageSize({ width, height });
    const scale = scaleForDpi({ width, height }, 150);
    const densities = [width / page.width, height / page.height].map((perPoint) => perPoint * scale * 72);
    expect(Math.max(...densities)).toBeCloseTo(150);
    expect(Math.min(...densities)).toBeGreaterThan(150 * 0.979);
  });
  fc.assert(property, { seed: 1 });
});
