import { dictAt, isNamed, numberOf, valueAt } from '../pdf/objects';
import { setEntries, textOf } from './entries';
import { treeEntries } from './names';

/** Each page's `{ range, number }`. None if the labels only count the pages, as they should go on doing. */
function labelsOf({ context, catalog, pages }) {
  const entries = treeEntries(dictAt(catalog, 'PageLabels'));
  const starts = new Map(entries.map(([index, range]) => [numberOf(index), context.lookup(range)]));
  let range;
  let number = 0;
  const labels = pages.map((_, index) => {
    range = starts.get(index) ?? range;
    number = starts.has(index) ? (numberOf(valueAt(range, 'St')) ?? 1) : number + 1;
    return range && { range, number };
  });
  const isCount = (label, index) =>
    !label ||
    (label.number === index + 1 &&
      isNamed(valueAt(label.range, 'S'), 'D') &&
      !textOf(valueAt(label.range, 'P')));
  return labels.every(isCount) ? [] : labels;
}

/** A label such as "iv" is printed on its page, so it follows the page. Other pages show their place. */
export function mergePageLabels(context, sources, order) {
  const labels = new Map(sources.map((source) => [source, labelsOf(source)]));
  const placed = order.map(({ source, index }, place) => labels.get(source)[index] ?? { number: place + 1 });
  if (!placed.some(({ range }) => range)) return undefined;
  const ranges = placed.flatMap(({ range, number }, place) => {
    const before = placed[place - 1];
    if (before && before.range === range && before.number === number - 1) return [];
    const style = range ? { S: valueAt(range, 'S'), P: valueAt(range, 'P') } : { S: 'D' };
    return [place, setEntries(context.obj({ St: number }), style)];
  });
  return context.register(context.obj({ Nums: ranges }));
}
