import { readText, sizeOf } from '../services/files';

/** For a file that can be made again: null where it is missing or damaged. */
export async function readJson(path) {
  const json = (await sizeOf(path)) && (await readText(path));
  try {
    return JSON.parse(json || 'null');
  } catch {
    return null;
  }
}
