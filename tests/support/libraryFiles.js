import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { device } from './device';

/** Leaves a file in the 'cache' or 'document' folder, as a native library does, and gives its URI. */
export function putFile(root, name, bytes) {
  const file = path.join(device.root, root, name);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, bytes);
  return pathToFileURL(file).href;
}
