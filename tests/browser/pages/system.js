// What the browser puts in the place of the phone's pickers and share sheet.
import fs from 'node:fs/promises';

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
export function storedFiles(page) {
  return page.evaluate(async () => {
    async function filesIn(folder, prefix) {
      const paths = [];
      for await (const [name, entry] of folder) {
        if (entry.kind === 'file') paths.push(prefix + name);
        else paths.push(...(await filesIn(entry, `${prefix}${name}/`)));
      }
      return paths;
    }
    return (await filesIn(await navigator.storage.getDirectory(), '')).sort();
  });
}
