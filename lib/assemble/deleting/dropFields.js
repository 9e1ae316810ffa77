import { PDFName } from 'pdf-lib';
import { dictAt, isNamed, reachable, valueAt } from '../../pdf/objects';
import { dictsAt, itemsOf, removeEntries, setEntries } from '../entries';

const kidsOf = (field) => dictsAt(field, 'Kids');
const parentsOf = (field) => dictsAt(field, 'Parent');
const isWidget = (dict) => isNamed(valueAt(dict, 'Subtype'), 'Widget');
const lineOf = (field) => [...reachable([field], parentsOf)];
const isButton = (field) => lineOf(field).some((dict) => isNamed(valueAt(dict, 'FT'), 'Btn'));

/** A field that has lost widgets keeps a value only if one of the remaining `widgets` shows it. */
function dropUnshownValues(field, widgets, gone) {
  const kids = kidsOf(field);
  for (const key of ['V', 'DV', 'RV']) {
    const value = valueAt(field, key);
    if (!value) continue;
    const inherits = (widget) =>
      [...lineOf(widget), field].find(
        (dict) => dict === field || (valueAt(dict, 'T') && valueAt(dict, key)),
      ) === field;
    const shows = (widget) => !(value instanceof PDFName) || (dictAt(widget, 'AP', 'N')?.has(value) ?? true);
    if (!widgets.filter(inherits).some(shows)) removeEntries(field, [key]);
  }
  // Buttons list one value for each widget.
  if (isButton(field))
    setEntries(field, { Opt: itemsOf(field, 'Opt').filter((_, place) => !gone.has(kids[place])) });
}

/** A field goes when no kept page shows it. */
export function dropFields({ catalog }, { shown, gone }) {
  // Found from below, since a parent does not always list its widgets.
  const shownUnder = new Map();
  for (const widget of [...shown].filter(isWidget)) {
    for (const field of lineOf(widget)) {
      if (!shownUnder.has(field)) shownUnder.set(field, []);
      shownUnder.get(field).push(widget);
    }
  }
  const needed = new Set(shownUnder.keys());
  const affected = reachable([...gone].filter(isWidget), parentsOf);
  const visited = new Set();

  function visit(field) {
    if (visited.has(field)) return;
    visited.add(field);
    const kids = kidsOf(field);
    kids.forEach(visit);
    if (kids.some((kid) => needed.has(kid))) needed.add(field);
    if (kids.some((kid) => affected.has(kid)) || gone.has(valueAt(field, 'P'))) affected.add(field);
    if (!affected.has(field)) return;
    if (needed.has(field))
      dropUnshownValues(field, shownUnder.get(field) ?? kids.filter((kid) => shown.has(kid)), gone);
    else reachable([field], kidsOf).forEach((dict) => gone.add(dict));
  }
  [...dictsAt(catalog, 'AcroForm', 'Fields'), ...affected].forEach(visit);
}
