import fc from 'fast-check';
import { emptiesASet, extrasOf, uncheckedPairs, versionOf } from '../../lib/likeness/extras';
import { findGroups } from '../../lib/likeness/findGroups';
import { hashDistance } from '../../lib/likeness/perceptualHash';
import { similarSets } from '../../lib/likeness/similarSets';

function hashWithBits(bits) {
  const hash = [0, 0];
  for (const bit of bits) hash[bit >> 5] |= 1 << (bit & 31);
  return hash;
}

const photo = (id, fields) => ({
  id,
  digest: id,
  hash: [0, 0],
  takenAt: 0,
  width: 4,
  height: 3,
  bytes: 10,
  ...fields,
});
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

/** As after a scan that found each photo to repeat every other. */
function checked(assets) {
  const repeats = Object.fromEntries(assets.map((asset) => [versionOf(asset), true]));
  return assets.map((asset) => ({ ...asset, repeats }));
}

test('the extras are all of each set but its favourites, or but one', () => {
  const fields = fc.record({
    digest: fc.nat(5),
    hash: bits.map(hashWithBits),
    takenAt: fc.nat(120_000),
    isFavorite: fc.nat(5).map((roll) => roll === 0),
  });
  fc.assert(
    fc.property(
      fc.array(fields, { maxLength: 12 }),
      fc.constantFrom('duplicate', 'similar'),
      (list, kind) => {
        const group = findGroups(checked(list.map((each, id) => photo(id, each))), '')[kind];
        const extras = extrasOf(group);
        for (const set of group.sets) {
          const favorites = set.filter(({ isFavorite }) => isFavorite);
          expect(set.filter((each) => !extras.includes(each))).toEqual(favorites[0] ? favorites : [set[0]]);
        }
        expect(emptiesASet(group, new Set(extras.map(({ id }) => id)))).toBe(false);
      },
    ),
    { seed: 6, numRuns: 60 },
  );
});

test.each([
  ['a favourite over more pixels', { isFavorite: true }, { width: 40 }],
  ['more pixels over more bytes', { width: 40 }, { bytes: 99, isLive: true }],
  ['a Live Photo over a larger still', { isLive: true }, { bytes: 99 }],
  ['more bytes over the older', { bytes: 99 }, {}],
])('a set keeps %s', (_, better, worse) => {
  const assets = checked([photo('worse', worse), photo('better', better), photo('plain')]);
  expect(idsOf([extrasOf(findGroups(assets, '').similar)])).toEqual([['worse', 'plain']]);
});

test('a photo is no extra until it has been held against the best of its set as that is now', () => {
  const [best, other] = checked([photo('best'), photo('other')]);
  const { similar } = findGroups([{ ...best, modifiedAt: 2 }, other], '');
  expect(extrasOf(similar)).toEqual([]);
  expect(uncheckedPairs(similar)).toMatchObject([{ photo: { id: 'other' }, best: { id: 'best' } }]);
});
