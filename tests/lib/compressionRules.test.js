import fc from 'fast-check';
import sharp from 'sharp';
import { estimateSizes } from '../../lib/compression/estimateSizes';
import {
  byLevel,
  isWorthKeeping,
  percentSaved,
  strongerLevelWorthTrying,
} from '../../lib/compression/levels';
import { totalOf } from '../../lib/numbers';
import { Cancelled } from '../../lib/errors';
import { withoutMetadata } from '../../lib/images/withoutMetadata';
import { editRulesOf } from '../../lib/protection';

test('a saving of 5.0 % is kept, and one of 4.9 % or a byte under 5 % is not', () => {
  const verdicts = [950_000, 950_001, 951_000].map((after) => isWorthKeeping(1_000_000, after));
  expect(verdicts).toEqual([true, false, false]);
  expect(percentSaved(1000, 951)).toBe(4);
});

test('the level suggested is the gentlest stronger one that would pass', () => {
  const after = (level, sizes) =>
    strongerLevelWorthTrying(
      level,
      1000,
      byLevel((name) => ({ sizeBytes: sizes[name] })),
    );
  expect(after('low', { low: 900, medium: 950, strong: 500 })).toBe('medium');
  expect(after('low', { low: 990, medium: 951, strong: 500 })).toBe('strong');
  expect(after('strong', { low: 1, medium: 1, strong: 1 })).toBeUndefined();
});

test('only a file that has to be loaded whole is refused past 100 MB', () => {
  const refusalOf = (sizeBytes, pages) =>
    editRulesOf({ sizeBytes, pages, protection: null }, 'compress').refusal;
  expect(refusalOf(100e6, [{ pdfUri: 'a.pdf' }])).toBeNull();
  expect(refusalOf(100e6 + 1, [{ pdfUri: 'a.pdf' }])).toMatch('over 100 MB');
  expect(refusalOf(200e6, [{ imageUri: 'a.jpg' }])).toBeNull();
});

test('a JPEG loses its profile and notes, and no pixel', async () => {
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  const jpeg = await picture
    .withIccProfile('srgb')
    .withExif({ IFD0: { Make: 'Phone' } })
    .jpeg()
    .toBuffer();
  const bare = withoutMetadata(jpeg);
  const { icc, exif } = await sharp(bare).metadata();
  expect([icc, exif]).toEqual([undefined, undefined]);
  expect(await sharp(bare).raw().toBuffer()).toEqual(await sharp(jpeg, { ignoreIcc: true }).raw().toBuffer());
});

describe('estimates', () => {
  const GUESSED_SHARE = { low: 0.5, medium: 0.2, strong: 0.1 };
  const pagesOf = (sizes) =>
    sizes.map((bytes) => ({ bytes, guess: byLevel((level) => bytes * GUESSED_SHARE[level]) }));
  async function estimate(sizes, measure, options) {
    const estimates = await estimateSizes(
      { items: pagesOf(sizes), measure, maxProbed: 20, maxExact: 6 },
      options,
    );
    return byLevel((level) => Math.round(totalOf(estimates[level])));
  }
  const size = fc.integer({ min: 10_000, max: 2_000_000 });

  test('a short document is estimated exactly, however wrong the guesses', async () => {
    const page = fc.record({ bytes: size, low: size, medium: size, strong: size });
    const isExact = async (pages) => {
      const sizes = pages.map(({ bytes }) => bytes);
      const estimates = await estimate(sizes, async (index, level) => pages[index][level]);
      expect(estimates).toEqual(byLevel((level) => totalOf(pages.map((each) => each[level]))));
    };
    await fc.assert(fc.asyncProperty(fc.array(page, { maxLength: 6 }), isExact), { seed: 3, numRuns: 40 });
  });

  test('a long document learns its encoder, and text and photos apart, from a few pages', async () => {
    const sizes = Array.from({ length: 100 }, (_, index) => (index % 10 ? 200_000 : 1_500_000) + index * 300);
    const shares = {
      text: { low: 0.9, medium: 0.5, strong: 0.3 },
      photo: { low: 0.4, medium: 0.1, strong: 0.04 },
    };
    const realSize = (index, level) => sizes[index] * shares[index % 10 ? 'text' : 'photo'][level];
    const measure = jest.fn(async (index, level) => realSize(index, level));
    const onSizes = jest.fn();
    const estimates = await estimate(sizes, measure, { onSizes });

    for (const [level, bytes] of Object.entries(estimates)) {
      expect(Math.abs(bytes / totalOf(sizes.map((_, index) => realSize(index, level))) - 1)).toBeLessThan(
        0.01,
      );
    }
    expect(measure).toHaveBeenCalledTimes(20 + 6 * 2);
    expect(onSizes.mock.invocationCallOrder[0]).toBeLessThan(measure.mock.invocationCallOrder[1]);
  });

  test('no page is encoded after a cancel', async () => {
    const controller = new AbortController();
    const measure = jest.fn(async () => controller.abort() ?? 1);
    await expect(estimate([1, 2, 3], measure, { signal: controller.signal })).rejects.toThrow(Cancelled);
    expect(measure).toHaveBeenCalledTimes(1);
  });
});
