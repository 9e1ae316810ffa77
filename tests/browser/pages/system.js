// What the browser puts in the place of the phone's pickers and share sheet.
import fs from 'node:fs/promises';
import { storedPaths } from '../support/storedPaths';

/** Answers the file chooser that `open` brings up. A file is a path or `{ name, mimeType, buffer }`. */
export async function chooseFiles(page, open, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
  await chooser.setFiles(files);
}

/** The `{ name, bytes }` of the file that `share` delivers. */
export async function receiveShare(page, share) {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  return { name: download.suggestedFilename(), bytes: await fs.readFile(await download.path()) };
}

/** The path of every file that the app has in the browser's storage. */
export const storedFiles = (page) => page.evaluate(storedPaths);
