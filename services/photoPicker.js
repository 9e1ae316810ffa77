import { launchImageLibraryAsync } from 'expo-image-picker';
import { strings } from '../locales';
import { asCopies } from './pickedCopies';

/** As `pickFiles`, in the order tapped. The system's picker needs no permission. */
export async function pickPhotos(options) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 0,
    // At full quality both platforms hand over the file as it is, without encoding it again.
    quality: 1,
  });
  const nameOf = (fileName, index) => fileName ?? strings.scan.importing.unnamed(index + 1);
  // For a file of unknown type Android hands over the user's own.
  return asCopies(
    (assets ?? []).map(({ uri, fileName }, index) => ({ uri, name: nameOf(fileName, index) })),
    options,
  );
}
