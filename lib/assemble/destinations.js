import { PDFArray, PDFNumber } from 'pdf-lib';
import { dictAt, isNamed, valueAt } from '../pdf/objects';
import { removeEntries, setEntries } from './entries';
import { inSteps } from './inSteps';
import { spellingOf, treeEntries } from './names';

/** The array of a destination, which may come wrapped in a dictionary or an action. */
function arrayOf(destination) {
  const array = valueAt(destination, 'D') ?? destination;
  return array instanceof PDFArray ? array : undefined;
}

export const isJump = (action) => isNamed(valueAt(action, 'S'), 'GoTo');

/** The page that a destination or a jump leads to. Names must have been resolved. */
export const pageAt = (destination) => arrayOf(destination)?.lookup(0);

/** The `[name, destination]` pairs from both places where a file may keep them. */
export const namedDestinations = (catalog) => [
  ...(dictAt(catalog, 'Dests')?.entries() ?? []),
  ...treeEntries(dictAt(catalog, 'Names', 'Dests')).filter(([name]) => name.asBytes),
];

/** Points links, bookmarks and actions straight at their pages: names and page numbers change meaning. */
export async function resolveDestinations({ context, catalog, pages, dicts }, pause) {
  function pinned(destination) {
    const array = arrayOf(destination);
    const first = array?.get(0);
    const page = first instanceof PDFNumber && pages[first.asNumber()];
    if (page) array.set(0, page.ref);
    return array;
  }
  const named = new Map();
  await inSteps(namedDestinations(catalog), pause, ([name, destination]) =>
    named.set(spellingOf(name), pinned(context.lookup(destination))),
  );
  function resolve(dict, key) {
    const destination = valueAt(dict, key);
    if (destination?.asBytes) setEntries(dict, { [key]: named.get(spellingOf(destination)) });
    else if (destination instanceof PDFArray) pinned(destination);
  }
  resolve(catalog, 'OpenAction');
  await inSteps(dicts, pause, (dict) => resolve(dict, isJump(dict) ? 'D' : 'Dest'));
  // A name that led nowhere has left its jump without the destination that readers insist on.
  await inSteps(dicts, pause, (dict) => {
    const action = valueAt(dict, 'A');
    if (action && isJump(action) && !valueAt(action, 'D')) removeEntries(dict, ['A']);
  });
}
