import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { device, onNewDevice } from './device';
import { putFile } from './libraryFiles';

/** Each pick takes the next list of `{ name, bytes }` from `picks`, and with none left it is cancelled. */
export function createFakePicker(cacheFolder, nameField) {
  const picks = [];
  onNewDevice(() => picks.splice(0));

  const copy = ({ name, bytes }) => ({
    uri: putFile('cache', `${cacheFolder}/${randomUUID()}${path.extname(name)}`, bytes),
    [nameField]: name,
  });

  // One without `bytes` is in a cloud that cannot be reached.
  function original({ name, bytes }) {
    const file = path.join(device.root, 'outside', randomUUID());
    if (bytes !== undefined) fs.writeFileSync(file, bytes);
    return { uri: pathToFileURL(file).href.replace('file:', 'content:'), [nameField]: name };
  }

  async function pick(allowsSeveral, { givesOriginals } = {}) {
    const files = picks.shift()?.slice(0, allowsSeveral ? Infinity : 1);
    return { canceled: !files, assets: files?.map(givesOriginals ? original : copy) ?? null };
  }

  return { picks, pick };
}
