import fs from 'node:fs';
import path from 'node:path';
import { device, diskPath, powerOn } from './device';

/** Puts the library that a release made in this format version on the device, and gives what it holds. */
export function installLibrary(version) {
  const folder = path.join(__dirname, `../fixtures/library-v${version}`);
  const read = (name) => JSON.parse(fs.readFileSync(path.join(folder, name), 'utf8'));
  fs.cpSync(path.join(folder, 'document'), diskPath(''), { recursive: true });
  device.savedRecords = new Map(Object.entries(read('records.json')));
  powerOn();
  const records = new Map([...device.savedRecords].map(([key, text]) => [key, JSON.parse(text).record]));
  const fileAt = (stored) => fs.readFileSync(path.join(folder, 'document', stored));
  return { contents: read('contents.json'), records, fileAt };
}
