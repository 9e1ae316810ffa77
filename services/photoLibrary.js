import { Image } from 'expo-image';
import {
  Asset,
  AssetField,
  MediaSubtype,
  MediaType,
  Query,
  getPermissionsAsync,
  presentPermissionsPicker,
  requestPermissionsAsync,
} from 'expo-media-library';
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';
const MEDIA = ['photo', 'video'];
const ANDROID_11 = 30;
const ANDROID_DELETE_LIMIT = 2000;
// Android has no flag for screenshots, and phone makers name the files in the phone's language.
const SCREENSHOT_PATH = /screen[ _-]?(shot|capture)/i;

export const hasPhotoLibrary = true;

/** iOS moves deleted assets to Recently Deleted, where they still take space. */
export const keepsRecentlyDeleted = isIos;

export const systemConfirmsDeleting = () => isIos || Platform.Version >= ANDROID_11;

/** Asks if need be, and answers 'all', 'limited' or 'none'. */
export async function requestPhotoAccess() {
  // With limited access, Android would open its picker at every request.
  const held = await getPermissionsAsync(false, MEDIA);
  return (held.granted ? held : await requestPermissionsAsync(false, MEDIA)).accessPrivileges;
}

export const chooseAccessiblePhotos = () => presentPermissionsPicker(MEDIA);

/** Every photo and video, newest first. One query, as pages would shift if the library changed meanwhile. */
export async function listAssets() {
  const rows = await new Query()
    .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
    .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
    .exeForMetadata();
  return rows.map((row) => ({
    id: row.id,
    name: row.filename ?? '',
    isVideo: row.mediaType === MediaType.VIDEO,
    isFavorite: row.isFavorite,
    width: row.width ?? 0,
    height: row.height ?? 0,
    durationMs: row.duration ?? 0,
    takenAt: row.creationTime ?? null,
    modifiedAt: row.modificationTime ?? null,
  }));
}

/** Android remembers decoded pictures by URI, and would answer for an edited photo with its old pixels. */
export const forgetDecodedPhotos = () => Image.clearMemoryCache();

export async function isScreenshot({ id }) {
  const asset = new Asset(id);
  if (isIos) return (await asset.getMediaSubtypes()).includes(MediaSubtype.SCREENSHOT);
  return SCREENSHOT_PATH.test(decodeURIComponent(await asset.getUri()));
}

export async function isLivePhoto({ id }) {
  return isIos && (await new Asset(id).getMediaSubtypes()).includes(MediaSubtype.LIVE_PHOTO);
}

export async function isInCloud({ id }) {
  return isIos && new Asset(id).getIsInCloud();
}

/**
 * The URI of the asset's file. Rejects if it is only in iCloud (the library is patched not to download).
 * Null for slow-motion video, which iOS would export in full to answer.
 */
export async function fileOf({ id, isVideo }) {
  const asset = new Asset(id);
  if (isIos && isVideo && (await asset.getMediaSubtypes()).includes(MediaSubtype.HIGH_FRAME_RATE)) {
    return null;
  }
  const [uri] = (await asset.getUri()).split('#');
  return uri;
}

/** False if the user declines. Old Android hides failures, so only a new listing shows what is gone. */
export async function deleteAssets(ids) {
  const batchSize = isIos ? ids.length : ANDROID_DELETE_LIMIT;
  try {
    for (let start = 0; start < ids.length; start += batchSize) {
      await Asset.delete(ids.slice(start, start + batchSize).map((id) => new Asset(id)));
    }
    return true;
  } catch (error) {
    if (wasDeclined(error)) return false;
    throw error;
  }
}

// iOS passes on PhotoKit's "user cancelled" error, whose number appears only in the message.
const wasDeclined = (error) => (isIos ? error.message.includes('3072') : error.code === 'ERR_PERMISSIONS');
