import { READING_OFF } from '../../config/reading';
import { UserError } from '../../lib/errors';
import { textOf } from '../../lib/words/pageWords';
import { strings } from '../../locales';
import { copyText } from '../../services/clipboard';
import { useReading } from '../../stores/reading';
import { settings } from '../../stores/settings';
import { readWords } from './wordsFile';

/** Puts the text of the pages at `indexes` on the clipboard. */
export async function copyDocumentText({ id, text }, indexes) {
  const { turnedOff, stillReading, nothingToCopy, notCopied } = strings.text;
  const stored = await readWords(text?.uri);
  if (!indexes.every((index) => stored[index])) {
    if (settings.get().readingLanguage === READING_OFF) throw new UserError(turnedOff);
    throw useReading.getState().failures[id] ?? new UserError(stillReading);
  }
  const texts = indexes.map((index) => textOf(stored[index])).filter(Boolean);
  if (texts.length === 0) throw new UserError(nothingToCopy);
  if (!(await copyText(texts.join('\n\n')))) throw new UserError(notCopied);
}
