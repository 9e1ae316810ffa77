// A photo library that a browser test or the demo fills with real image files.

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
  if (!confirm(`Allow Sheaf to delete ${ids.length} from the stand-in photo library?`)) return false;
  library().assets = library().assets.filter(({ id }) => !ids.includes(id));
  return true;
}
