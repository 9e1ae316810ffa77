import { MAX_PAGES } from '../../config/scan';

/** The pages in runs that each fit one Document. */
export const splitIntoParts = (pages) =>
  Array.from({ length: Math.ceil(pages.length / MAX_PAGES) }, (_, part) =>
    pages.slice(part * MAX_PAGES, (part + 1) * MAX_PAGES),
  );

export function movedTo(pages, id, index) {
  const others = pages.filter((page) => page.id !== id);
  return [...others.slice(0, index), ...pages.filter((page) => page.id === id), ...others.slice(index)];
}

/** The moves that would change a page's place, as `[name, new index]`. */
export const movesFrom = (index, count) =>
  Object.entries({ first: 0, earlier: index - 1, later: index + 1, last: count - 1 }).filter(
    ([, to]) => to !== index && to >= 0 && to < count,
  );
