import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { uriOf } from './files';

/** Adds an image file to the user's photos, with leave to add alone. False if that is refused. */
export async function saveImage(path) {
  const { granted } = await requestPermissionsAsync(true, ['photo']);
  if (granted) await Asset.create(await uriOf(path));
  return granted;
}
