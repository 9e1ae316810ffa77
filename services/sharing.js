import { shareAsync } from 'expo-sharing';
import { uriOf } from './files';

/** iOS goes by the file's extension, Android by `mimeType`. Cancelling resolves like sending. */
export const openShareSheet = async (path, mimeType) => shareAsync(await uriOf(path), { mimeType });
