import { Directory, File } from 'expo-file-system';
import { Cancelled, UserError } from '../lib/errors';
import { strings } from '../locales';
import { uriOf } from './files';

/** Has the user choose a folder outside the app, and gives a function that puts a scratch file there. */
export async function chooseDestination() {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    throw /cancelled/.test(error.message) ? new Cancelled() : error;
  });
  // Android's content:// folders allow only this way: copying onto a file made there first deletes that
  // file, and a handle to one is closed whenever Java collects garbage.
  return async (path) =>
    new File(await uriOf(path)).copy(folder).catch((cause) => {
      throw new UserError(strings.backup.notSaved, { cause });
    });
}
