import { isDefaultTitle } from '../../lib/titles';
import { headingOf } from '../../lib/words/heading';
import { readWords } from './wordsFile';

/** The heading of a Document that the user has not named, if it has one. */
export const suggestTitle = async ({ title, text }) =>
  isDefaultTitle(title) ? headingOf((await readWords(text?.uri))[0]) : null;
