import { Asset } from 'expo-asset';
import { readBytes } from './files';

/** The bytes of an imported asset. The "download" is from the app's own bundle. */
export async function readBundledFile(asset) {
  const { localUri } = await Asset.fromModule(asset).downloadAsync();
  return readBytes(localUri);
}
