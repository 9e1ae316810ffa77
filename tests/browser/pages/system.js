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

/** What the app's files under a path occupy. */
export async function storedBytes(page, under) {
  const paths = (await storedFiles(page)).filter((path) => path.startsWith(under));
  return page.evaluate(async (files) => {
    let total = 0;
    for (const names of files.map((path) => path.split('/'))) {
      let folder = await navigator.storage.getDirectory();
      for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
      total += (await (await folder.getFileHandle(names.at(-1))).getFile()).size;
    }
    return total;
  }, paths);
}
