import fc from 'fast-check';
import { findGroups } from '../../lib/likeness/findGroups';
import { emptiesASet, spareIds } from '../../lib/likeness/keepOne';
import { hashDistance } from '../../lib/likeness/perceptualHash';
import { similarSets } from '../../lib/likeness/similarSets';

function hashWithBits(bits) {
  const hash = [0, 0];
  for (const bit of bits) hash[bit >> 5] |= 1 << (bit & 31);
  return hash;
}

const photo = (id, fields) => ({ id, digest: id, hash: [0, 0], takenAt: 0, bytes: 10, ...fields });
const idsOf = (sets) => sets.map((set) => set.map(({ id }) => id));
const setsOf = (kind, assets) => idsOf(findGroups(assets, '')[kind].sets);
const bits = fc.uniqueArray(fc.nat(63), { maxLength: 7 });

test('the distance between hashes is the number of bits that differ', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(63), { maxLength: 64, size: 'max' }), (set) => {
      expect(hashDistance(hashWithBits(set), [0, 0])).toBe(set.length);
    }),
    { seed: 6 },
  );
});

test.each([
  [6, 60_000, [['a', 'b']]],
  [7, 0, []],
  [0, 60_001, []],
])('photos %i bits and %i ms apart form the similar sets %j', (distance, takenAt, sets) => {
  const hash = hashWithBits([0, 16, 32, 48, 1, 17, 63].slice(0, distance));
  expect(setsOf('similar', [photo('b', { hash, takenAt: takenAt + 1 }), photo('a', { takenAt: 1 })])).toEqual(
    sets,
  );
});

test('similar photos do not chain, in likeness or in time', () => {
  const drifting = [0, 4, 8].map((count, takenAt) =>
    photo(`${count} bits`, { hash: [2 ** count - 1, 0], takenAt }),
  );
  expect(setsOf('similar', drifting)).toEqual([['0 bits', '4 bits']]);

  const waiting = [0, 50, 100].map((seconds) => photo(`${seconds} s`, { takenAt: seconds * 1000 }));
  expect(setsOf('similar', waiting)).toEqual([['0 s', '50 s']]);
});

test('looking sets up finds what comparing with every set finds', () => {
  const shots = fc.array(fc.tuple(bits, fc.nat(150)), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(shots, (list) => {
      const photos = list
        .map(([set, seconds], id) => photo(id, { hash: hashWithBits(set), takenAt: seconds * 1000 }))
        .sort((a, b) => a.takenAt - b.takenAt);
      const expected = [];
      for (const next of photos) {
        const set = expected.find(
          ([first]) => next.takenAt - first.takenAt <= 60_000 && hashDistance(first.hash, next.hash) <= 6,
        );
        if (set) set.push(next);
        else expected.push([next]);
      }
      expect(idsOf(similarSets(photos)).sort()).toEqual(idsOf(expected.filter((set) => set[1])).sort());
    }),
    { seed: 6, numRuns: 60 },
  );
});

test('photos without a date can be duplicates but are never similar', () => {
  const assets = ['a', 'b', 'c'].map((id) => photo(id, { takenAt: null, digest: id === 'c' ? 'c' : 'same' }));
  expect(setsOf('duplicate', assets)).toEqual([['a', 'b']]);
  expect(setsOf('similar', assets)).toEqual([]);
});

test('exact copies are not listed again as similar', () => {
  const copies = [photo('a'), photo('copy', { digest: 'a' })];
  expect(setsOf('similar', copies)).toEqual([]);
  expect(setsOf('similar', [...copies, photo('retake')])).toEqual([['a', 'retake']]);
});

test('videos are large from 100 MB, largest first', () => {
  const videos = [99_999_999, 100_000_000, 300_000_000].map((bytes) => ({ id: bytes, bytes, isVideo: true }));
  expect(findGroups(videos, 'now').largeVideo).toMatchObject({
    kind: 'largeVideo',
    assetIds: [300_000_000, 100_000_000],
    totalBytes: 400_000_000,
    computedAt: 'now',
  });
});

test('a photo that has gone cannot be the one kept', () => {
  const groups = findGroups([photo('a'), photo('copy', { digest: 'a' })], '');
  expect(emptiesASet(groups, new Set(['copy']))).toBe(false);
  expect(emptiesASet(groups, new Set(['copy']), new Set(['a']))).toBe(true);
  expect(emptiesASet(groups, new Set(), new Set(['a', 'copy']))).toBe(false);
});

test('selecting all of any group spares favourites and one photo of every set', () => {
  const fields = fc.record({
    digest: fc.nat(5),
    hash: bits.map(hashWithBits),
    takenAt: fc.nat(120_000),
    isScreenshot: fc.boolean(),
    isFavorite: fc.nat(5).map((roll) => roll === 0),
  });
  const kind = fc.constantFrom('duplicate', 'similar', 'screenshot');
  fc.assert(
    fc.property(fc.array(fields, { maxLength: 12 }), kind, (list, chosen) => {
      const assets = list.map((each, id) => photo(id, each));
      const groups = findGroups(assets, '');
      const spare = spareIds(groups, chosen);
      for (const set of [...groups.duplicate.sets, ...groups.similar.sets]) {
        expect(set.some(({ id }) => !spare.has(id))).toBe(true);
      }
      expect(assets.filter(({ id, isFavorite }) => isFavorite && spare.has(id))).toEqual([]);
    }),
    { seed: 6, numRuns: 60 },
  );
});

test.each([
  ['a Live Photo', { isLive: true }],
  ['a larger file', { bytes: 9_000_000 }],
])('of two copies of a picture, %s is the one spared', (_, more) => {
  const copy = { digest: 1, takenAt: 0, bytes: 1000 };
  const [plain, richer, other] = [photo(0, copy), photo(1, { ...copy, ...more }), photo(2, copy)];
  const spare = spareIds(findGroups([plain, richer, other], ''), 'duplicate');
  expect(spare).toEqual(new Set([plain.id, other.id]));
});
