// The rule that no set of matching photos is ever deleted whole. It spans groups: a screenshot can
// also be a duplicate, and a duplicate can also be in a similar set.

const allSets = (groups) => groups.duplicate.sets.concat(groups.similar.sets);

/** Whether deleting `ids` would take the last photo of a set. Photos in `lostIds` cannot be the one kept. */
export function emptiesASet(groups, ids, lostIds = new Set()) {
  return allSets(groups).some(
    (set) => set.some(({ id }) => ids.has(id)) && set.every(({ id }) => ids.has(id) || lostIds.has(id)),
  );
}

// The same picture can come with more: a Live Photo's film, or on Android a motion photo's, in a larger file.
const keeperOf = (set) =>
  set.find((photo) => photo.isFavorite) ??
  set.find((photo) => photo.isLive) ??
  set.reduce((best, photo) => (photo.digest === best.digest && photo.bytes > best.bytes ? photo : best));

/** Everything in a group except favourites and one photo of each set that has no favourite. */
export function spareIds(groups, kind) {
  const keepers = allSets(groups).map(keeperOf);
  const kept = new Set(keepers.map(({ id }) => id));
  const spare = groups[kind].assets.filter(({ id, isFavorite }) => !isFavorite && !kept.has(id));
  return new Set(spare.map(({ id }) => id));
}
