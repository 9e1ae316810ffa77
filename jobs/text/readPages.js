import { pagesOf } from '../../lib/pages/pageList';
import { documents } from '../../stores/library';
import { workOn } from '../documents/documentQueue';
import { pageReader } from './readPage';
import { readWords, writeWords } from './wordsFile';

// Storing rewrites all the words so far, so a long Document is read for longer in between.
const stintMs = (pagesRead) => Math.min(200 * pagesRead, 20_000);

const store = (document, wordsByPage) =>
  workOn(document, async ({ id, fileUri, text }) => {
    // Its pages may be others by now.
    if (fileUri !== document.fileUri) return;
    await documents.withFiles(id, async (newPath) =>
      documents.update(id, { text: { ...text, ...(await writeWords(newPath('json'), wordsByPage)) } }),
    );
  });

/** Reads the next few of a Document's unread pages. Those that are done are stored even if it is cancelled. */
export async function readPages(document, options) {
  const stored = await readWords(document.text?.uri);
  const wordsByPage = pagesOf(document).map((_, index) => stored[index] ?? null);
  const read = pageReader(document, options);
  const end = Date.now() + stintMs(document.text?.pagesRead ?? 0);
  try {
    for (let index; (index = wordsByPage.indexOf(null)) >= 0;) {
      wordsByPage[index] = await read(index);
      if (Date.now() > end) break;
    }
  } finally {
    if (wordsByPage.some((words, index) => words && !stored[index])) await store(document, wordsByPage);
  }
}
