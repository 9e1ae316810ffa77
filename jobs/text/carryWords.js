// How the words that were read on a page go with it into a draft and into another PDF.
import { isImagePage } from '../../lib/pages/pageList';
import { turnedBy } from '../../lib/words/pageWords';
import { copyFile, sizeOf } from '../../services/files';
import { documents } from '../../stores/library';
import { readWords, writeWords } from './wordsFile';

const placeIn = (uri, { index, crop }) => ({ uri, index, crop });

/** Copies a Document's words for a draft, if it has any, and gives a function from a page to its place there. */
export async function copyWords({ text }, newPath) {
  if (!text?.uri || !(await sizeOf(text.uri))) return null;
  const uri = newPath('json');
  await copyFile(text.uri, uri);
  return (page) => placeIn(uri, page);
}

/** The words of each page, of a draft or a Document. One with another crop than it was read with has none. */
export async function wordsOfPages(pages) {
  const files = new Map();
  const found = [];
  for (const page of pages) {
    const { uri, index, crop } = page.wordsAt ?? placeIn(documents.get(page.documentId)?.text?.uri, page);
    if (!files.has(uri)) files.set(uri, await readWords(uri));
    const isAsRead = String(crop ?? '') === String(page.crop ?? '');
    found.push((isAsRead && files.get(uri)[page.pdfPage ?? index]) || null);
  }
  return found;
}

/**
 * The `text` of a base whose pages, `placed`, were made from `sources`. With a scanned page among those,
 * the base gets its layer unasked.
 */
export async function textOfBase(folder, sources, placed, wordsByPage) {
  const carried = wordsByPage.map((words, at) => turnedBy(words, sources[at].rotation - placed[at].rotation));
  const file = carried.some(Boolean) && (await writeWords(`${folder}/words.json`, carried));
  return { ...file, wantsLayer: sources.some(isImagePage) };
}
