// A photo library for browser tests. tests/browser/pages/cleanup.js fills it with real image files.

const library = () => globalThis.photoLibraryStandIn ?? { access: 'all', assets: [] };

export const hasPhotoLibrary = true;
export const keepsRecentlyDeleted = false;
export const systemConfirmsDeleting = () => true;
export const requestPhotoAccess = async () => library().access;
export const chooseAccessiblePhotos = async () => {};
export const forgetDecodedPhotos = async () => {};
export const listAssets = async () => library().assets;
export const isLivePhoto = async () => false;

export const isScreenshot = async ({ name }) => name.startsWith('Screenshot');
export const isInCloud = async () => false;
export const fileOf = async ({ id, isVideo }) => (isVideo ? null : id);

/** The browser's own dialog takes the part of the system's confirmation. */
export async function deleteAssets(ids) {
  if (!confirm(`Delete ${ids.length}?`)) return false;
  library().assets = library().assets.filter(({ id }) => !ids.includes(id));
  return true;
}
