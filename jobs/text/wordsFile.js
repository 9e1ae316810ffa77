// A Document's words are one file: a list with each page's (see lib/words/pageWords), or null until it is read.
import { isUnlaid } from '../../lib/words/pageWords';
import { readText, sizeOf, writeFile } from '../../services/files';

/** A file that is lost or damaged has no words, and so never stands in the way of the pages. */
export async function readWords(uri) {
  if (!uri || !(await sizeOf(uri))) return [];
  const json = await readText(uri);
  try {
    return JSON.parse(json);
  } catch {
    return [];
  }
}

/** Gives what a record's `text` tells of them. */
export async function writeWords(uri, wordsByPage) {
  await writeFile(uri, JSON.stringify(wordsByPage));
  return {
    uri,
    pagesRead: wordsByPage.filter(Boolean).length,
    hasWords: wordsByPage.some((words) => words?.own || words?.lines),
    hasUnlaid: wordsByPage.some(isUnlaid),
  };
}
