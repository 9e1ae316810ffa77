import { LARGE_VIDEO_BYTES } from '../../config/cleanup';
import { totalOf } from '../numbers';
import { bestOf } from './extras';
import { similarSets } from './similarSets';

/**
 * Sorts examined assets into the four cleanup groups, by kind. Each group has `assetIds`,
 * `totalBytes`, `computedAt` and its `assets`; duplicates and similar photos also have `sets`.
 */
export function findGroups(assets, computedAt) {
  const photos = assets.filter((asset) => !asset.isVideo);
  const dated = photos.filter((photo) => photo.takenAt !== null).sort((a, b) => a.takenAt - b.takenAt);
  const undated = photos.filter((photo) => photo.takenAt === null);
  const oldestFirst = dated.concat(undated);

  const group = (kind, members, sets = null) => ({
    kind,
    assetIds: members.map((asset) => asset.id),
    totalBytes: totalBytes(members),
    computedAt,
    assets: members,
    sets,
  });
  const groupOfSets = (kind, sets) => group(kind, sets.flat(), sets);
  const largeVideos = assets.filter((asset) => asset.isVideo && asset.bytes >= LARGE_VIDEO_BYTES);

  return {
    duplicate: groupOfSets('duplicate', byDigest(oldestFirst).filter(hasMatch).reverse()),
    similar: groupOfSets('similar', similarSets(dated).map(withoutCopies).filter(hasMatch).reverse()),
    largeVideo: group(
      'largeVideo',
      largeVideos.sort((a, b) => b.bytes - a.bytes),
    ),
    screenshot: group('screenshot', oldestFirst.filter((photo) => photo.isScreenshot).reverse()),
  };
}

export const totalBytes = (assets) => totalOf(assets, ({ bytes }) => bytes);

const hasMatch = (set) => set.length > 1;

function byDigest(photos) {
  const sets = new Map();
  for (const photo of photos) {
    if (sets.has(photo.digest)) sets.get(photo.digest).push(photo);
    else sets.set(photo.digest, [photo]);
  }
  return [...sets.values()];
}

// Exact copies are the business of Duplicates; listing them again would count their bytes twice.
const withoutCopies = (set) => byDigest(set).map(bestOf);
