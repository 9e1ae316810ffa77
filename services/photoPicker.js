import { launchImageLibraryAsync } from 'expo-image-picker';
import { strings } from '../locales';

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
  return (assets ?? []).map(({ uri, fileName }, index) => ({
    uri,
    name: fileName ?? strings.scan.importing.unnamed(index + 1),
  }));
}
