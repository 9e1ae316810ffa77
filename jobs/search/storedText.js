import { textOf } from '../../lib/words/pageWords';
import { readText } from '../../services/files';
import { readWords } from '../text/wordsFile';

/** The text of each page of a Document, or a Recording's transcript as one page. */
export const pageTextsOf = async ({ text, transcriptUri }) =>
  transcriptUri ? [await readText(transcriptUri)] : (await readWords(text?.uri)).map(textOf);
