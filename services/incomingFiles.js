// Files from other apps arrive as links: file:// on iOS, content:// on Android, and a link of its own for
// Android's share sheet.
import { File } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import { removeFile } from './files';
import { asCopies } from './pickedCopies';

const FILE_LINK = /^(file|content):/i;
const SHARE_LINK = /^\w+:\/\/expo-sharing/;
// Where iOS puts its copy of a file that is opened in the app.
const IOS_INBOX = 'Inbox';

const bringsFiles = (link) => FILE_LINK.test(link) || SHARE_LINK.test(link);

/** For the router, which would take such a link for a screen and leave the one that is open. */
export function routeForLink({ path, initial }) {
  if (!bringsFiles(path)) return path;
  return initial ? '/' : null;
}

function takeShared() {
  // Without a share extension, iOS throws.
  if (Platform.OS !== 'android') return [];
  // The library can copy them itself, but keeps quiet about a copy that fails.
  const shared = getSharedPayloads().map(({ value }) => value);
  clearSharedPayloads();
  return shared.filter((uri) => FILE_LINK.test(uri));
}

function named(uri) {
  // `displayName` comes with our patch.
  const { displayName, name } = new File(uri);
  return { uri, name: displayName ?? name };
}

async function takeCopies(uris, options) {
  const files = uris.map(named);
  try {
    return await asCopies(files, { ...options, isUsersOwn: () => true });
  } finally {
    const inInbox = uris
      .filter((uri) => uri.startsWith('file:'))
      .map((uri) => `${IOS_INBOX}/${new File(uri).name}`);
    await Promise.allSettled(inInbox.map(removeFile));
  }
}

/**
 * Calls `onArrival(pick)` for the files that launched the app, and for any that come later. `pick` is as
 * `pickFiles`. Gives a function that stops.
 */
export function watchIncomingFiles(onArrival) {
  function receive(link) {
    // It would otherwise be there again when Android makes the screens anew.
    if (bringsFiles(link)) clearInitialURL();
    // What is shared while Android brings back an app that it had ended comes with no link at all.
    const uris = FILE_LINK.test(link) ? [link] : takeShared();
    if (uris.length > 0) onArrival((options) => takeCopies(uris, options));
  }
  const subscription = addEventListener('url', ({ url }) => receive(url));
  receive(getLinkingURL());
  return () => subscription.remove();
}
