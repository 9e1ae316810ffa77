import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { splitPart } from '../../lib/locations';
import { device, diskPath } from './device';

/** Leaves a file in the 'cache' or 'document' folder, as a native library does, and gives its URI. */
export function putFile(root, name, bytes) {
  const file = path.join(device.root, root, name);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, bytes);
  return pathToFileURL(file).href;
}

/** The bytes of a stored file, or of a part of one. */
export function bytesAt(location) {
  const { file, start, length = Infinity } = splitPart(location);
  return fs.readFileSync(diskPath(file)).subarray(start, start + length);
}
