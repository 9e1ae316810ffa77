import { MAX_TITLE_LENGTH } from '../config/library';
import { strings } from '../locales';
import { UserError } from './errors';
import { formatStamp } from './format';
import { countCharacters, firstCharacters, foldForSearch, singleLine } from './text';

export const defaultTitle = (date = new Date()) => strings.library.defaultTitle(formatStamp(date));

const withoutDigits = (text) => text.replace(/\d/g, '');

export const isDefaultTitle = (title) => withoutDigits(title) === withoutDigits(defaultTitle());

/** A title that the user typed: too long is an error, since cutting it would lose their words. */
export function typedTitle(text, fallback = defaultTitle()) {
  const title = singleLine(text);
  if (countCharacters(title) > MAX_TITLE_LENGTH) {
    throw new UserError(strings.common.errors.titleTooLong(MAX_TITLE_LENGTH));
  }
  return title || fallback;
}

/** A title that the app derives: cut so that it fits with its whole suffix, such as " (compressed)". */
export function fittedTitle(text, suffix = '') {
  const room = MAX_TITLE_LENGTH - countCharacters(suffix);
  return (firstCharacters(singleLine(text), room).trimEnd() || defaultTitle()) + suffix;
}

const foldedTitles = new WeakMap();

export function foldedTitle(record) {
  if (!foldedTitles.has(record)) foldedTitles.set(record, foldForSearch(record.title));
  return foldedTitles.get(record);
}

/** The records whose title holds every word of the query. */
export function searchByTitle(records, query) {
  const words = foldForSearch(query).split(/\s/).filter(Boolean);
  return words.reduce((found, word) => found.filter((record) => foldedTitle(record).includes(word)), records);
}
