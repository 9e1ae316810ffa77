import fc from 'fast-check';
import { findZeroRuns } from '../../lib/zeroRuns';

const SEAM = 4 * 2 ** 20;

test('a run is found exactly, wherever it lies against the pieces that are read', async () => {
  const bytes = new Uint8Array(SEAM + 1001);
  const file = { size: bytes.length, read: async (start, length) => bytes.subarray(start, start + length) };
  const starts = fc.oneof(fc.nat(100), fc.integer({ min: SEAM - 400, max: SEAM + 700 }));
  const isFound = async (start, length) => {
    bytes.fill(1).fill(0, start, start + length);
    expect(await findZeroRuns(file)).toEqual([{ start, end: start + length }]);
  };
  await fc.assert(fc.asyncProperty(starts, fc.integer({ min: 128, max: 301 }), isFound), {
    seed: 3,
    examples: [[SEAM - 5, 128]],
  });
});
