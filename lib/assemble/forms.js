import { PDFBool, PDFName, PDFStream } from 'pdf-lib';
import { dictAt, reachable, valueAt } from '../pdf/objects';
import { streamText } from '../pdf/streamText';
import { dictsAt, entryOf, itemsOf, setEntries, stringOf, textOf } from './entries';
import { addEntries, claimNames } from './names';

const CALL_WITH_FIELD_NAMES = /\b(getField\s*\(|resetForm\s*\(|AFSimple_Calculate\s*\([^,]*,)([^)]*)/g;
const NAME_IN_CALL = /(["',]\s*)([^"',]+)/g;

/** The fields whose names begin a full name. Some files have fields on their pages that no form lists. */
function topFields({ catalog, pages }) {
  const widgets = pages
    .flatMap(({ node }) => dictsAt(node, 'Annots'))
    .filter((annotation) => textOf(valueAt(annotation, 'Subtype')) === 'Widget');
  const roots = [...reachable(widgets, (field) => dictsAt(field, 'Parent'))].filter(
    (field) => !dictAt(field, 'Parent'),
  );
  const throughUnnamed = (field) => (textOf(valueAt(field, 'T')) ? [] : dictsAt(field, 'Kids'));
  return [...reachable([...dictsAt(catalog, 'AcroForm', 'Fields'), ...roots], throughUnnamed)].filter(
    (field) => textOf(valueAt(field, 'T')),
  );
}

/** Otherwise a total or a Reset button would work on the other form's fields. */
function renameInAction(action, newName) {
  const { context } = action;
  const kind = textOf(valueAt(action, 'S'));
  const key = { ResetForm: 'Fields', SubmitForm: 'Fields', Hide: 'T' }[kind];
  if (key) {
    const rename = (field) => (textOf(field) ? stringOf(newName(textOf(field))) : field);
    setEntries(action, { [key]: itemsOf(action, key).map(rename) });
  } else if (kind === 'JavaScript') {
    const code = valueAt(action, 'JS');
    const script = textOf(code) ?? streamText(code) ?? '';
    const changed = script.replace(
      CALL_WITH_FIELD_NAMES,
      (_, call, names) => call + names.replace(NAME_IN_CALL, (__, before, name) => before + newName(name)),
    );
    if (changed === script) return;
    setEntries(action, {
      JS: code instanceof PDFStream ? context.register(context.flateStream(changed)) : stringOf(changed),
    });
  }
}

/** Fields of one name share one value, so a later form's take other names. */
function renameFields(source, taken) {
  const fields = topFields(source);
  const names = fields.map((field) => textOf(valueAt(field, 'T')));
  const renamed = claimNames(
    taken,
    names.map((name) => name.split('.')[0]),
  );
  if (renamed.size === 0) return;
  const newName = (name) => name.replace(/^[^.]*/, (first) => renamed.get(first) ?? first);
  fields.forEach((field, place) => setEntries(field, { T: stringOf(newName(names[place])) }));
  for (const dict of source.dicts) renameInAction(dict, newName);
}

/** A form's default font and alignment go to its fields, since the next form has others. */
function handDownDefaults(form) {
  for (const field of dictsAt(form, 'Fields')) {
    for (const key of ['DA', 'Q']) setEntries(field, { [key]: entryOf(field, key) ?? entryOf(form, key) });
  }
}

function addResources(resources, { context, catalog, dicts }) {
  const own = dictAt(catalog, 'AcroForm', 'DR');
  for (const kind of (own?.keys() ?? []).map(textOf).filter((key) => dictAt(own, key))) {
    if (!dictAt(resources, kind)) setEntries(resources, { [kind]: context.obj({}) });
    const renamed = addEntries(dictAt(resources, kind), dictAt(own, kind));
    if (kind !== 'Font' || renamed.size === 0) continue;
    for (const dict of dicts) {
      const style = textOf(valueAt(dict, 'DA'));
      const changed = style?.replace(/\/([^\s/]+)/g, (token, name) => renamed.get(PDFName.of(name)) ?? token);
      if (changed !== style) setEntries(dict, { DA: stringOf(changed) });
    }
  }
}

/** One form with every source's fields. XFA describes a whole file, so it stays only with `keepXfa`. */
export async function mergeForms(context, sources, { keepXfa, pause }) {
  const forms = sources.flatMap(({ catalog }) => dictAt(catalog, 'AcroForm') ?? []);
  const taken = new Set();
  const resources = context.obj({});
  for (const source of sources) {
    renameFields(source, taken);
    addResources(resources, source);
    await pause();
  }
  if (forms.length === 0) return undefined;
  forms.forEach(handDownDefaults);
  const merged = setEntries(context.obj({}), {
    Fields: context.obj(forms.flatMap((form) => itemsOf(form, 'Fields'))),
    CO: forms.flatMap((form) => itemsOf(form, 'CO')),
    DR: resources,
    DA: forms.map((form) => entryOf(form, 'DA')).find(Boolean),
    NeedAppearances: forms.some((form) => valueAt(form, 'NeedAppearances') === PDFBool.True) || undefined,
    XFA: keepXfa ? entryOf(forms[0], 'XFA') : undefined,
  });
  return context.register(merged);
}
