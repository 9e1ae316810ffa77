import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { asCopies } from './pickedCopies';

export const IMAGE_TYPES = ['jpeg', 'png', 'heic', 'heif', 'webp', 'avif', 'x-adobe-dng'].map(
  (subtype) => `image/${subtype}`,
);

/**
 * `[{ uri, name }]`, empty on Cancel. Each is a temporary copy, for the caller to remove; one that could not
 * be made has `isUnread`.
 */
export async function pickFiles({
  types = ['application/pdf', ...IMAGE_TYPES],
  multiple = true,
  ...options
} = {}) {
  const { assets } = await getDocumentAsync({
    type: types,
    multiple,
    // On Android the picker would copy on the UI thread, and a large or cloud file would freeze the app.
    copyToCacheDirectory: Platform.OS !== 'android',
    base64: false,
  });
  return asCopies(assets ?? [], options);
}
