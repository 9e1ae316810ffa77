import fc from 'fast-check';
import { WHOLE_PICTURE, cropOf, moveCorner, moveEdge, turnCrop } from '../../lib/crop/editCrop';
import { areaOf, cross, depthOf, edgesOf, lineThrough, meetingOf } from '../../lib/crop/geometry';
import { straighten } from '../../lib/crop/straighten';
import { straightSize } from '../../lib/crop/straightSize';
import { withoutRim } from '../../lib/crop/withoutRim';
import { turn } from '../../lib/pixels/turn';
import { cornersSeen } from '../support/deskPhotos';

const RUNS = { seed: 14, numRuns: 150 };
const FRAME = { width: 3024, height: 4032 };
const SKEWED = [
  [0.2, 0.1],
  [0.8, 0.1],
  [0.9, 0.9],
  [0.1, 0.9],
];

const between = (min, max) =>
  fc.noBias(fc.integer({ min: min * 1000, max: max * 1000 })).map((n) => n / 1000);
const gray = (width, height, shadeAt) => ({
  data: Uint8Array.from({ length: width * height }, (_, at) => shadeAt(at % width, Math.floor(at / width))),
  width,
  height,
  channels: 1,
});

describe('editing a crop', () => {
  test('whatever is dragged, it stays inside the picture, convex, clockwise and fit to straighten', () => {
    const drag = fc.tuple(
      fc.constantFrom(moveCorner, moveEdge),
      fc.nat(3),
      fc.tuple(between(-1, 1.5), between(-1, 1.5)),
    );
    const staysValid = (drags) => {
      const crop = drags.reduce((before, [move, index, to]) => move(before, index, to), WHOLE_PICTURE);
      const edges = edgesOf(crop);
      expect(crop.flat().filter((part) => !(part >= 0 && part <= 1))).toEqual([]);
      expect(Math.min(...edges.map((edge, at) => cross(edges.at(at - 1).along, edge.along)))).toBeGreaterThan(
        0,
      );
      expect(areaOf(crop)).toBeGreaterThan(0.001);
      expect(Math.min(...Object.values(straightSize(FRAME, crop)))).toBeGreaterThan(50);
    };
    fc.assert(fc.property(fc.array(drag, { maxLength: 20 }), staysValid), RUNS);
  });

  test('a corner follows the finger, along the border too, and stops short of crossing', () => {
    expect(moveCorner(SKEWED, 0, [0.3, 0.25])).toEqual([[0.3, 0.25], ...SKEWED.slice(1)]);
    expect(moveCorner(SKEWED, 0, [-1, 0.25])[0]).toEqual([0, 0.25]);
    expect(moveCorner(WHOLE_PICTURE, 0, [1, 1])[0][0]).toBeCloseTo(0.48, 1);
  });

  test('an edge slides between its neighbours', () => {
    expect(moveEdge(SKEWED, 0, [0.3, 0.4])).toEqual([[0.15, 0.5], [0.85, 0.5], ...SKEWED.slice(2)]);
  });

  test('the whole picture is no crop', () => {
    const narrowed = moveEdge(WHOLE_PICTURE, 1, [-0.5, 0]);
    expect(cropOf(narrowed)).toBe(narrowed);
    expect(cropOf(moveEdge(narrowed, 1, [0.7, 0]))).toBeNull();
  });

  test.each([90, 180, 270])('turned by %i° with its picture, it holds the same pixels', (rotation) => {
    const picture = gray(20, 20, (x, y) => 3 * x + 9 * y);
    const size = { width: 15, height: 15 };
    const turned = straighten(turn(picture, rotation), turnCrop(SKEWED, rotation), size);
    const { data } = turn(straighten(picture, SKEWED, size), rotation);
    expect(Math.max(...data.map((shade, at) => Math.abs(shade - turned.data[at])))).toBeLessThanOrEqual(1);
    expect(turnCrop(turnCrop(SKEWED, rotation), -rotation)).toEqual(SKEWED);
  });

  test('an edge that trims a tilted sheet stays level with its lines of text', () => {
    const sheet = cornersSeen({ picture: { width: 210, height: 297 }, tilt: 30, axis: 50 }, FRAME);
    const [topLeft, topRight, bottomRight, bottomLeft] = moveEdge(sheet, 2, [0, -0.3]);
    const [top, , bottom] = edgesOf(sheet);
    // All that is level on the sheet runs to the point where its top and bottom meet.
    expect(depthOf(meetingOf(top, bottom), lineThrough(bottomRight, bottomLeft))).toBeCloseTo(0, 2);
    expect(areaOf([topLeft, topRight, bottomRight, bottomLeft])).toBeLessThan(0.7 * areaOf(sheet));
  });
});

describe('straightening', () => {
  function expectTrueShape(poses) {
    const isTrue = (pose) => {
      const { width, height } = straightSize(FRAME, cornersSeen(pose, FRAME));
      expect(Math.abs(height / width / (pose.picture.height / pose.picture.width) - 1)).toBeLessThan(0.03);
    };
    fc.assert(fc.property(fc.record({ tilt: between(0, 30), ...poses }), isTrue), RUNS);
  }

  test('gives any sheet its proportions, through any lens', () => {
    const picture = fc.record({ width: between(80, 300), height: between(80, 300) });
    expectTrueShape({ picture, axis: between(20, 70), focal: between(0.4, 1.5) });
  });

  test('gives A4 its proportions when the phone is only tipped, which hides the lens', () => {
    expectTrueShape({ picture: fc.constant({ width: 210, height: 297 }), focal: between(0.55, 0.78) });
  });

  test('a corner of a small A4 page that is a few pixels out does not change its shape', () => {
    const found = [
      [0.5463, 0.2898],
      [0.8768, 0.3981],
      [0.6085, 0.7584],
      [0.3019, 0.612],
    ];
    const { width, height } = straightSize(FRAME, found);
    expect(Math.abs(height / width / Math.SQRT2 - 1)).toBeLessThan(0.03);
  });

  test('a level crop copies its pixels exactly', () => {
    const shadeAt = (x, y) => (x * 37 + y * 101) % 256;
    const picture = gray(40, 20, shadeAt);
    const crop = moveEdge(WHOLE_PICTURE, 3, [0.25, 0]);
    expect(straighten(picture, crop, straightSize(picture, crop))).toEqual(
      gray(30, 20, (x, y) => shadeAt(x + 10, y)),
    );
  });

  test('only an edge that was moved loses its rim', () => {
    const [topLeft, topRight, , bottomLeft] = withoutRim(moveEdge(WHOLE_PICTURE, 3, [0.25, 0]), FRAME);
    expect([topLeft, topRight, bottomLeft].flat()).toEqual(
      [0.252, 0, 1, 0, 0.252, 1].map((part) => expect.closeTo(part, 5)),
    );
  });

  test('a small result averages fine lines, and does not hit or miss them', () => {
    const { data } = straighten(
      gray(400, 400, (x) => (x % 2) * 255),
      SKEWED,
      { width: 30, height: 30 },
    );
    expect(Math.max(...data) - Math.min(...data)).toBeLessThan(40);
  });
});
