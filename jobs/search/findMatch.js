import { pagesOf } from '../../lib/pages/pageList';
import { bestMatch, excerptOf, matches, termsOf } from '../../lib/words/matching';
import { placedWord, turnedBy } from '../../lib/words/pageWords';
import { readPdfText } from '../../services/pdfRenderer';
import { readWords } from '../text/wordsFile';
import { pageTextsOf } from './storedText';

/** The `index` of the page of a record's text that matches a search best, and an `excerpt`; or null. */
export async function findMatch(record, query) {
  const [texts, terms] = [await pageTextsOf(record), termsOf(query)];
  const index = bestMatch(texts, terms);
  return index < 0 ? null : { index, excerpt: excerptOf(texts[index], terms) };
}

/** The words on a Document's page that match a search, with their boxes in fractions of the page. */
export async function findWordsOn(document, index, query) {
  const [page, terms] = [pagesOf(document)[index], termsOf(query)];
  const {
    own = '',
    lines = [],
    turn,
  } = turnedBy((await readWords(document.text?.uri))[index], page.rotation) ?? {};
  const range = { start: page.pdfPage, end: page.pdfPage + 1 };
  const ownWords = matches(own, terms) ? (await readPdfText(page.pdfUri, range)).flat(2) : [];
  return [...ownWords, ...lines.flat().map((word) => placedWord(word, turn))].filter(({ text }) =>
    matches(text, terms),
  );
}
