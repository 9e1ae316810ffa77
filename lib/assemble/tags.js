import { PDFDict } from 'pdf-lib';
import { dictAt, numberOf, reachable, valueAt } from '../pdf/objects';
import { dictsAt, entryOf, itemsOf, setEntries, stringOf, textOf } from './entries';
import { inSteps } from './inSteps';
import { addEntries, createNameTree, treeEntries } from './names';

/** Pages, forms and annotations find their tags by a number. Each gets its place in `parents` for one. */
async function renumberParents({ catalog, dicts }, parents, pause) {
  const entries = treeEntries(dictAt(catalog, 'StructTreeRoot', 'ParentTree'));
  const tagsByNumber = new Map(entries.map(([key, tags]) => [numberOf(key), tags]));
  await inSteps(dicts, pause, (dict) => {
    for (const key of ['StructParents', 'StructParent']) {
      if (!entryOf(dict, key)) continue;
      const tags = tagsByNumber.get(numberOf(valueAt(dict, key)));
      setEntries(dict, { [key]: tags && parents.push(tags) - 1 });
    }
  });
}

function renameInTag(tag, { roles, classes, ids }) {
  const newId = (id) => (textOf(id) === undefined ? id : stringOf(ids.get(textOf(id)) ?? textOf(id)));
  const role = roles.get(valueAt(tag, 'S'));
  if (role) setEntries(tag, { S: role });
  if (classes.size > 0) setEntries(tag, { C: itemsOf(tag, 'C').map((name) => classes.get(name) ?? name) });
  if (entryOf(tag, 'ID')) setEntries(tag, { ID: newId(valueAt(tag, 'ID')) });
  if (!dictsAt(tag, 'A').some((attributes) => entryOf(attributes, 'Headers'))) return;
  // Cells may share their attributes, which must not be renamed twice.
  const withNewHeaders = (attributes) =>
    setEntries(attributes.clone(), { Headers: itemsOf(attributes, 'Headers').map(newId) });
  setEntries(tag, { A: dictsAt(tag, 'A').map(withNewHeaders) });
}

/** Each role with the standard one that it comes to, so that no chain runs through another file's roles. */
function finalRoles(roleMap) {
  const final = roleMap?.clone();
  for (const role of roleMap?.keys() ?? []) {
    final.set(role, [...reachable([role], (name) => [roleMap.lookup(name) ?? name])].at(-1));
  }
  return final;
}

/** One structure tree with the tags of every source, in the order of the sources. */
export async function mergeTags(context, sources, pause) {
  const roots = sources.map(({ catalog }) => dictAt(catalog, 'StructTreeRoot'));
  if (!roots.some(Boolean)) return undefined;
  const merged = context.obj({ Type: 'StructTreeRoot', RoleMap: {}, ClassMap: {} });
  const ref = context.register(merged);
  const idTree = createNameTree(context);
  const parents = [];
  for (const [place, source] of sources.entries()) {
    const root = roots[place];
    await renumberParents(source, parents, pause);
    const renamed = {
      roles: addEntries(dictAt(merged, 'RoleMap'), finalRoles(dictAt(root, 'RoleMap'))),
      classes: addEntries(dictAt(merged, 'ClassMap'), dictAt(root, 'ClassMap')),
      ids: idTree.add(treeEntries(dictAt(root, 'IDTree'))),
    };
    const tops = dictsAt(root, 'K');
    await inSteps([...reachable(tops, (tag) => dictsAt(tag, 'K'))], pause, (tag) =>
      renameInTag(tag, renamed),
    );
    for (const tag of tops)
      setEntries(tag, { Lang: entryOf(tag, 'Lang') ?? entryOf(source.catalog, 'Lang') });
  }
  const tops = roots
    .flatMap((root) => itemsOf(root, 'K'))
    .filter((kid) => context.lookup(kid) instanceof PDFDict);
  // A tagged PDF has a single tag at the top.
  const whole =
    tops.length > 1 ? context.register(context.obj({ S: 'Document', P: ref, K: tops })) : undefined;
  for (const top of tops) setEntries(context.lookup(top), { P: whole ?? ref });
  setEntries(merged, {
    K: whole ?? tops,
    ParentTree: context.register(context.obj({ Nums: parents.flatMap((tags, number) => [number, tags]) })),
    ParentTreeNextKey: parents.length,
    IDTree: idTree.write(),
    Namespaces: roots.flatMap((root) => itemsOf(root, 'Namespaces')),
  });
  return ref;
}
