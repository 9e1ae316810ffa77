import { counted } from './common';

const documentsAre = counted('document is', 'documents are');

export const text = {
  languages: {
    eng: 'English',
    fra: 'French',
    deu: 'German',
    ita: 'Italian',
    por: 'Portuguese',
    spa: 'Spanish',
    off: 'Off',
  },
  state: {
    reading: (done, total) => (total > 1 ? `Reading text, ${done} of ${total}` : 'Reading text'),
    searchable: 'Searchable',
    noText: 'No text found',
    failed: 'The text couldn’t be read',
  },
  makeSearchable: 'Make searchable',
  makingSearchable: 'Adding the text…',
  madeSearchable: 'The PDF can now be searched',
  copy: {
    question: { title: 'Make a searchable copy?', confirmLabel: 'Make copy' },
    overLimit: 'With its text, this PDF would be over the size that it was fitted under. It stays as it is.',
    suffix: ' (searchable)',
    saved: (title) => `Saved as “${title}”`,
  },
  copyText: 'Copy text',
  thisPage: (number) => `Page ${number}`,
  allPages: 'Whole document',
  copied: 'Text copied',
  notCopied: 'The text couldn’t be copied.',
  nothingToCopy: 'There is no text to copy.',
  stillReading: 'The text is still being read. Try again in a moment.',
  turnedOff: 'Text recognition is off. Turn it on in Settings.',
  useHeading: (heading) => `Name it “${heading}”`,
  searching: 'Searching…',
  notReadYet: (count) => `${documentsAre(count)} still being read, and may match later.`,
  notRead: (count) => `Text recognition is off, so ${documentsAre(count)} searched by title only.`,
  inRecordings: counted('recording matches', 'recordings match'),
  onPage: (number) => `Page ${number}: `,
  foundWord: (word) => `Found: ${word}`,
};
