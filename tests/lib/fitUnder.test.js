import fc from 'fast-check';
import { LEVEL_NAMES, LEVELS, READABLE_FLOOR } from '../../config/compression';
import { fitUnder } from '../../lib/compression/fitUnder';
import { planParts } from '../../lib/compression/planParts';
import { LAST_STEP, encodingAt, stepOf } from '../../lib/compression/steps';
import { totalOf } from '../../lib/numbers';

const realSize = ({ bytes, fall }, step) => Math.round(bytes * fall ** (-step / LAST_STEP));

/** Fits pages that are expected to be `error` times their size, in a file with `hidden` bytes more. */
async function fit(pages, budget, hidden = 0) {
  const measure = jest.fn(async (index, step) => realSize(pages[index], step));
  const file = await fitUnder(budget, {
    curves: pages.map(
      ({ bytes, error }) =>
        (step) =>
          realSize({ bytes: bytes * error, fall: 8 }, step),
    ),
    measure,
    sizeWith: (sizes) => totalOf(sizes),
    write: async (steps) => ({
      steps,
      sizeBytes: hidden + totalOf(pages.map((page, at) => realSize(page, steps[at]))),
    }),
  });
  return { ...file, encoded: measure.mock.calls.length };
}

test('the steps pass through the levels and end at the floor', () => {
  for (const level of LEVEL_NAMES) expect(encodingAt(stepOf(level))).toMatchObject(LEVELS[level]);
  expect(encodingAt(LAST_STEP)).toMatchObject(READABLE_FLOOR);
});

test('however wrong the estimates, the file fills 85 to 100 % of any budget between Low and the floor', async () => {
  const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  const page = fc.record({ bytes: between(50e3, 2e6), fall: between(2, 20), error: between(0.4, 2.5) });
  const pageLists = fc.array(page, { minLength: 1, maxLength: 12 });

  async function fills(pages, place, hidden) {
    const [largest, smallest] = [0, LAST_STEP].map(
      (step) => hidden + totalOf(pages.map((each) => realSize(each, step))),
    );
    const budget = Math.round(smallest * (largest / smallest) ** place);
    const { sizeBytes } = await fit(pages, budget, hidden);
    expect(sizeBytes).toBeLessThanOrEqual(Math.max(budget, smallest));
    expect(sizeBytes).toBeGreaterThanOrEqual(Math.min(budget * 0.85, largest));
  }
  await fc.assert(fc.asyncProperty(pageLists, between(-0.2, 1.2), fc.nat(50e3), fills), {
    seed: 5,
    numRuns: 150,
  });
});

test('a good estimate encodes each page once, and a near miss only the last pages again', async () => {
  const pagesWith = (error) => Array.from({ length: 40 }, () => ({ bytes: 200e3, fall: 8, error }));
  const exact = await fit(pagesWith(1), 3e6);
  expect([exact.encoded, new Set(exact.steps).size]).toEqual([40, 1]);
  const { encoded, steps } = await fit(pagesWith(0.93), 3e6);
  expect(encoded).toBeLessThan(65);
  expect(steps[0]).toBeLessThan(steps[39]);
});

test('parts are few and even, and each counts a font that its pages share once', () => {
  const own = [400, 100, 100, 100, 100].map((bytes, index) => ({ bytes, users: [index] }));
  const shares = [...own, { bytes: 300, users: [0, 1, 2, 3, 4] }];
  expect(planParts({ sizeBytes: 1100, pageCount: 5 }, shares, 1050)).toEqual([
    { start: 0, end: 1 },
    { start: 1, end: 5 },
  ]);
});
