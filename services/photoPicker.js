import { launchImageLibraryAsync } from 'expo-image-picker';
import { strings } from '../locales';
import { copyFile, uriOf } from './files';
import { newId } from './ids';

// For a file of unknown type Android hands over the user's own, which the caller would remove.
async function asCopy(uri) {
  if (uri.startsWith('file:')) return uri;
  const path = `cache/ImagePicker/${newId()}`;
  await copyFile(uri, path);
  return uriOf(path);
}

/** As `pickFiles`, in the order tapped. The system's picker needs no permission. */
export async function pickPhotos() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 0,
    // At full quality both platforms hand over the file as it is, without encoding it again.
    quality: 1,
  });
  return Promise.all(
    (assets ?? []).map(async ({ uri, fileName }, index) => ({
      uri: await asCopy(uri),
      name: fileName ?? strings.scan.importing.unnamed(index + 1),
    })),
  );
}
