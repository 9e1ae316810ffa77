import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';
import { readBytes } from './files';

const FILES = { regular: Inter_400Regular, bold: Inter_700Bold };

/** The bytes of Inter. The "download" is from the app's own bundle. */
export async function readPdfFont(weight) {
  const { localUri } = await Asset.fromModule(FILES[weight]).downloadAsync();
  return readBytes(localUri);
}
