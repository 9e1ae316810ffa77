import { UserError } from '../../lib/errors';
import { emptiesASet } from '../../lib/likeness/keepOne';
import { strings } from '../../locales';
import { deleteAssets, listAssets, systemConfirmsDeleting } from '../../services/photoLibrary';
import { removeAssets, useCleanup } from '../../stores/cleanup';
import { confirm } from '../../stores/overlays';

const words = strings.cleanup;

const idsOf = (assets) => new Set(assets.map(({ id }) => id));

/** Gives the scanned assets that are now gone from the library: none if the user declined. */
export async function deletePhotos(ids) {
  if (!systemConfirmsDeleting() && !(await confirmOurselves(ids.size))) return [];
  const doomed = await safeToDelete(ids);

  let failure = null;
  const wasAccepted = await deleteAssets(doomed.map(({ id }) => id)).catch((error) => {
    failure = error;
  });

  // Even a refusal or a failure can come after some were deleted.
  const remaining = idsOf(await listAssets());
  const gone = doomed.filter(({ id }) => !remaining.has(id));
  if (gone.length > 0) removeAssets(idsOf(gone));
  else if (failure) throw failure;
  else if (wasAccepted) throw new UserError(words.nothingDeleted);
  return gone;
}

const confirmOurselves = (count) =>
  confirm({
    title: words.confirmTitle(count),
    message: words.confirmWhy,
    confirmLabel: strings.common.delete,
    destructive: true,
  });

/**
 * Checks the choice against the library as it is now: the photo to be kept may have been deleted or
 * edited in another app. A whole listing, because Android still answers for a photo in its bin.
 */
async function safeToDelete(ids) {
  const modifiedAt = new Map((await listAssets()).map((asset) => [asset.id, asset.modifiedAt]));
  const { assets, groups } = useCleanup.getState();
  if (emptiesASet(groups, ids)) throw new UserError(words.keepOne);

  const lostIds = idsOf(assets.filter((asset) => modifiedAt.get(asset.id) !== asset.modifiedAt));
  if (lostIds.size > 0) removeAssets(lostIds);
  const doomed = assets.filter(({ id }) => ids.has(id) && !lostIds.has(id));
  if (doomed.length === 0 || emptiesASet(groups, idsOf(doomed), lostIds)) {
    throw new UserError(words.libraryChanged);
  }
  return doomed;
}
