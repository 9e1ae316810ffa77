import { reachable, valueAt } from '../pdf/objects';
import { dictsAt, itemsOf, setEntries } from './entries';
import { inSteps } from './inSteps';

/** Screen readers follow the tags, so these are sorted by the first of `pages` that each appears on. */
export async function sortTags(root, pages, pause) {
  const places = new Map(pages.map((page, place) => [page, place]).reverse());
  const childrenFirst = [...reachable([root], (tag) => dictsAt(tag, 'K'))].reverse();
  await inSteps(childrenFirst, pause, (tag) => {
    const own = places.get(valueAt(tag, 'Pg'));
    // A tag without a page stays behind the one before it.
    let place;
    const kids = itemsOf(tag, 'K').map((item, was) => {
      place = places.get(root.context.lookup(item)) ?? own ?? place;
      return { item, place, was };
    });
    kids.sort((a, b) => (a.place ?? -1) - (b.place ?? -1) || a.was - b.was);
    if (kids.length > 1) setEntries(tag, { K: kids.map(({ item }) => item) });
    places.set(tag, kids.find((kid) => kid.place !== undefined)?.place ?? own);
  });
}
