import { UserError } from '../../lib/errors';
import { emptiesASet } from '../../lib/likeness/extras';
import { strings } from '../../locales';
import {
  deleteAssets,
  listAssets,
  requestPhotoAccess,
  systemConfirmsDeleting,
} from '../../services/photoLibrary';
import { removeAssets, useCleanup } from '../../stores/cleanup';
import { confirm } from '../../stores/overlays';

const words = strings.cleanup;

const idsOf = (assets) => new Set(assets.map(({ id }) => id));

/**
 * Deletes assets chosen in the group of `kind`. Gives those that are `gone` through this call, none if the
 * user declined, and how many of the chosen are `left` in the library.
 */
export async function deletePhotos(kind, ids) {
  // Without access the library lists as empty, as if all had been deleted elsewhere.
  if ((await requestPhotoAccess()) === 'none') throw new UserError(words.deniedWhy);
  if (!systemConfirmsDeleting() && !(await confirmOurselves(ids.size))) return { gone: [], left: ids.size };
  const doomed = await safeToDelete(kind, ids);

  let failure = null;
  const wasAccepted = await deleteAssets(doomed.map(({ id }) => id)).catch((error) => {
    failure = error;
  });

  // Even a refusal or a failure can come after some were deleted.
  const remaining = idsOf(await listAssets());
  const gone = doomed.filter(({ id }) => !remaining.has(id));
  if (gone.length > 0) removeAssets(idsOf(gone));
  else if (failure || wasAccepted) throw new UserError(words.nothingDeleted, { cause: failure });
  return { gone, left: [...ids].filter((id) => remaining.has(id)).length };
}

const confirmOurselves = (count) =>
  confirm({
    title: words.confirmTitle(count),
    message: words.confirmWhy,
    confirmLabel: strings.common.delete,
    destructive: true,
  });

// Making a photo a favourite need not change its date.
const hasChanged = (scanned, now) =>
  now?.modifiedAt !== scanned.modifiedAt || (now.isFavorite && !scanned.isFavorite);

/**
 * Checks the choice against the library as it is now: the photo to be kept may have been deleted or
 * edited in another app. A whole listing, because Android still answers for a photo in its bin.
 */
async function safeToDelete(kind, ids) {
  const listed = new Map((await listAssets()).map((asset) => [asset.id, asset]));
  const { assets, groups } = useCleanup.getState();
  if (emptiesASet(groups[kind], ids)) throw new UserError(words.keepOne);

  const lostIds = idsOf(assets.filter((asset) => hasChanged(asset, listed.get(asset.id))));
  if (lostIds.size > 0) removeAssets(lostIds);
  const doomed = assets.filter(({ id }) => ids.has(id) && !lostIds.has(id));
  const lostOneToKeep = (set) =>
    set.some(({ id }) => ids.has(id)) && set.some(({ id }) => !ids.has(id) && lostIds.has(id));
  if (doomed.length === 0 || groups[kind].sets?.some(lostOneToKeep)) {
    throw new UserError(words.libraryChanged);
  }
  return doomed;
}
