import { dictAt, isNamed, valueAt } from '../pdf/objects';
import { dictsAt, entryOf, itemsOf, setEntries } from './entries';

function hiddenLayers({ layers, view }) {
  if (!isNamed(valueAt(view, 'BaseState'), 'OFF')) return itemsOf(view, 'OFF');
  const shown = new Set(itemsOf(view, 'ON'));
  return layers.filter((layer) => !shown.has(layer));
}

/** One configuration that shows each source's `layers` as its `view` does. */
function joinViews(context, parts, name) {
  const joined = setEntries(context.obj({}), { Name: name, OFF: parts.flatMap(hiddenLayers) });
  for (const key of ['ON', 'Order', 'AS', 'RBGroups', 'Locked']) {
    setEntries(joined, { [key]: parts.flatMap(({ view }) => itemsOf(view, key)) });
  }
  return joined;
}

export function mergeLayers(context, sources) {
  const all = sources.flatMap(({ catalog }) => dictAt(catalog, 'OCProperties') ?? []);
  if (all.length <= 1) return all[0];
  const usual = all.map((properties) => ({
    layers: itemsOf(properties, 'OCGs'),
    view: dictAt(properties, 'D'),
  }));
  const alternatives = all.flatMap((properties, owner) =>
    dictsAt(properties, 'Configs').map((view) => {
      const parts = usual.map((part, place) => (place === owner ? { ...part, view } : part));
      return joinViews(context, parts, entryOf(view, 'Name'));
    }),
  );
  return setEntries(context.obj({}), {
    OCGs: context.obj(usual.flatMap(({ layers }) => layers)),
    D: joinViews(context, usual, entryOf(usual[0].view, 'Name')),
    Configs: alternatives,
  });
}
