import { getDocumentAsync } from 'expo-document-picker';

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];

/** `[{ uri, name }]`, empty on Cancel. Each is a temporary copy, for the caller to remove. */
export async function pickFiles(type = ['application/pdf', ...IMAGE_TYPES]) {
  const { assets } = await getDocumentAsync({
    type,
    multiple: true,
    copyToCacheDirectory: true,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
}
