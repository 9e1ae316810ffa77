import { PDFDict } from 'pdf-lib';
import { dictAt, isNamed, valueAt } from '../pdf/objects';
import { entryOf, itemsOf, removeEntries, setEntries } from './entries';

const FIELD_KEYS = ['Parent', 'FT', 'T', 'TU', 'TM', 'Ff', 'V', 'DV', 'RV', 'Opt', 'TI', 'I', 'MaxLen'];
const KEYS_OF_BOTH = ['DA', 'DS', 'Q', 'AA'];

/** A field that is its own widget can show in one place only, so the two are parted. */
function partField(ref, form, context) {
  const widget = context.lookup(ref);
  const field = context.obj({ Kids: [ref] });
  const fieldRef = context.register(field);
  for (const key of [...FIELD_KEYS, ...KEYS_OF_BOTH]) setEntries(field, { [key]: entryOf(widget, key) });
  for (const list of [valueAt(widget, 'Parent', 'Kids'), valueAt(form, 'Fields'), valueAt(form, 'CO')]) {
    const place = list?.indexOf?.(ref);
    if (place >= 0) list.set(place, fieldRef);
  }
  removeEntries(widget, FIELD_KEYS);
  setEntries(widget, { Parent: fieldRef });
}

function copyAnnotation(ref, { context, catalog }) {
  const annotation = context.lookup(ref);
  const isWidget = isNamed(valueAt(annotation, 'Subtype'), 'Widget');
  if (isWidget && valueAt(annotation, 'T')) partField(ref, dictAt(catalog, 'AcroForm'), context);
  const copy = context.register(annotation.clone());
  const field = isWidget && dictAt(annotation, 'Parent');
  if (field) setEntries(field, { Kids: [...itemsOf(field, 'Kids'), copy] });
  return copy;
}

/**
 * A second page with the same content and annotations of its own. A form field shows on both.
 * Tags, articles and links go on pointing at the first.
 */
export function repeatPage({ node: original }, source) {
  const { context } = source;
  const node = original.clone();
  const ref = context.register(node);
  const annotations = itemsOf(original, 'Annots').filter((item) => context.lookup(item) instanceof PDFDict);
  const copies = new Map(annotations.map((item) => [item, copyAnnotation(item, source)]));
  for (const copyRef of copies.values()) {
    const copy = setEntries(context.lookup(copyRef), { P: ref, StructParent: undefined });
    for (const key of ['Popup', 'Parent', 'IRT']) {
      const partner = copies.get(entryOf(copy, key));
      if (partner) setEntries(copy, { [key]: partner });
    }
  }
  setEntries(node, { Annots: [...copies.values()], StructParents: undefined, B: undefined });
  return { node, ref };
}
