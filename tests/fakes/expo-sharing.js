import fs from 'node:fs';
import path from 'node:path';
import { device, diskPath } from '../support/device';

let isOpen = false;

export async function shareAsync(uri, { mimeType }) {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
  if (isOpen) throw new Error('Another share request is being processed now.');
  const file = diskPath(uri);
  device.shared.push({ uri, mimeType, name: path.basename(file), bytes: fs.readFileSync(file) });
  isOpen = true;
  await new Promise((resolve) => setTimeout(resolve));
  isOpen = false;
}
