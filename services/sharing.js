import { shareAsync } from 'expo-sharing';
import { UserError } from '../lib/errors';
import { strings } from '../locales';
import { uriOf } from './files';

/** iOS goes by the file's extension, Android by `mimeType`. Cancelling resolves like sending. */
export async function openShareSheet(path, mimeType) {
  const { shareOpen, shareFailed } = strings.common.errors;
  await shareAsync(await uriOf(path), { mimeType }).catch((cause) => {
    throw new UserError(cause.code === 'ERR_SHARING_IN_PROGRESS' ? shareOpen : shareFailed, { cause });
  });
}
