// Which photo of a set stays, and which others may go without a look.
import { SET_KINDS } from '../../config/cleanup';

// A Live Photo's film is not among its bytes.
const MERITS = [
  ({ isFavorite }) => Number(!!isFavorite),
  ({ width, height }) => width * height,
  ({ isLive }) => Number(!!isLive),
  ({ bytes }) => bytes,
];

const isBetter = (photo, rival) => MERITS.map((merit) => merit(photo) - merit(rival)).find(Boolean) > 0;

export const bestOf = (set) => set.reduce((best, photo) => (isBetter(photo, best) ? photo : best));

/** A photo's `repeats` says, under this key of another, whether it has nothing to read that the other lacks. */
export const versionOf = ({ id, modifiedAt, digest }) => `${id} ${modifiedAt} ${digest}`;

const pairsIn = (sets) =>
  sets.flatMap((set) => {
    const best = bestOf(set);
    return set
      .filter((photo) => photo !== best && !photo.isFavorite)
      .map((photo) => ({ photo, best, repeats: photo.repeats?.[versionOf(best)] }));
  });

/** `{ photo, best }` for each photo that has yet to be held against the best of its set. */
export const uncheckedPairs = ({ sets }) => pairsIn(sets).filter(({ repeats }) => repeats === undefined);

export const countUnchecked = (groups) => SET_KINDS.flatMap((kind) => uncheckedPairs(groups[kind])).length;

/** What a bulk selection takes from a group. It never takes a favourite. */
export function extrasOf({ sets, assets }) {
  if (!sets) return assets.filter(({ isFavorite }) => !isFavorite);
  return pairsIn(sets).flatMap(({ photo, repeats }) => (repeats ? [photo] : []));
}

/** How many more a bulk selection leaves than the user would expect. */
export function countPassedOver({ sets, assets }) {
  if (!sets) return assets.filter(({ isFavorite }) => isFavorite).length;
  return pairsIn(sets).filter(({ repeats }) => !repeats).length;
}

export const emptiesASet = ({ sets }, ids) => !!sets?.some((set) => set.every(({ id }) => ids.has(id)));
