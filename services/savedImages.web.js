import { openShareSheet } from './sharing';

/** A desktop downloads the file, and a phone's share sheet offers to save it. */
export async function saveImage(path) {
  await openShareSheet(path, 'image/png');
  return true;
}
