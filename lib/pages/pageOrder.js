import { MAX_PAGES } from '../../config/scan';
import { strings } from '../../locales';
import { UserError } from '../errors';
import { withPlainDigits } from '../text';
import { isImagePage } from './pageList';

/** The pages in runs that each fit one Document. Pages of PDFs do not count. */
export function splitIntoParts(pages) {
  const parts = [];
  let images = 0;
  for (const page of pages) {
    if (isImagePage(page)) images++;
    (parts[Math.max(0, Math.ceil(images / MAX_PAGES) - 1)] ??= []).push(page);
  }
  return parts;
}

/** The index of the page whose number was typed. */
export function typedPlace(text, count) {
  const number = Number(/^\d+$/.exec(withPlainDigits(text).trim()));
  if (number < 1 || number > count) throw new UserError(strings.scan.review.moveTo.outOfRange(count));
  return number - 1;
}

export function movedTo(pages, id, index) {
  const others = pages.filter((page) => page.id !== id);
  return [...others.slice(0, index), ...pages.filter((page) => page.id === id), ...others.slice(index)];
}

/** The moves that would change a page's place, as `[name, new index]`. */
export const movesFrom = (index, count) =>
  Object.entries({ first: 0, earlier: index - 1, later: index + 1, last: count - 1 }).filter(
    ([, to]) => to !== index && to >= 0 && to < count,
  );
