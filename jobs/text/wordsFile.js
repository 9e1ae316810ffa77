// A Document's words are one file: a list with each page's (see lib/words/pageWords), or null until it is read.
import { isUnlaid } from '../../lib/words/pageWords';
import { writeFile } from '../../services/files';
import { readJson } from '../readJson';

/** A file that is lost or damaged has no words, and so never stands in the way of the pages. */
export const readWords = async (uri) => (uri && (await readJson(uri))) || [];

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
