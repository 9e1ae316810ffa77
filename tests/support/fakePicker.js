import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { onNewDevice } from './device';
import { putFile } from './libraryFiles';

/** Each pick takes the next list of `{ name, bytes }` from `picks`, and with none left it is cancelled. */
export function createFakePicker(cacheFolder, nameField) {
  const picks = [];
  onNewDevice(() => picks.splice(0));

  const copy = ({ name, bytes }) => ({
    uri: putFile('cache', `${cacheFolder}/${randomUUID()}${path.extname(name)}`, bytes),
    [nameField]: name,
  });

  async function pick(allowsSeveral) {
    const files = picks.shift()?.slice(0, allowsSeveral ? Infinity : 1);
    return { canceled: !files, assets: files?.map(copy) ?? null };
  }

  return { picks, pick };
}
