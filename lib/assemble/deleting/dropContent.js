import { PDFDict, PDFStream } from 'pdf-lib';
import { strings } from '../../../locales';
import { UserError } from '../../errors';
import { RESOURCE_KINDS, contentOf, createContentReader } from '../../pdf/drawnResources';
import { dictAt, reachable, valueAt, valuesOf } from '../../pdf/objects';
import { dictsAt } from '../entries';
import { inSteps } from '../inSteps';

const isStream = (object) => object instanceof PDFStream;
const listsIn = (resources) =>
  resources ? RESOURCE_KINDS.flatMap((kind) => dictAt(resources, kind) ?? []) : [];
const masksOf = (image) => [valueAt(image, 'SMask'), valueAt(image, 'Mask')].filter(isStream);

const appearancesOf = (annotation) =>
  [...valuesOf(dictAt(annotation, 'AP')), ...valuesOf(dictAt(annotation, 'MK'))]
    .flatMap((look) => (look instanceof PDFDict ? valuesOf(look) : look))
    .filter(isStream);

const streamsOf = (object) => [...contentOf(object), ...dictsAt(object, 'Annots').flatMap(appearancesOf)];

/** All that pages could draw, found without reading content: what holds each object, and which are `lists`. */
async function mapResources(pages, formResources, pause) {
  const holders = new Map(pages.map((page) => [page, []]));
  const lists = new Set();
  function partsOf(object) {
    if (lists.has(object)) return valuesOf(object);
    const own = listsIn(dictAt(object, 'Resources'));
    if (valueAt(object, 'Annots')) own.push(...listsIn(formResources));
    own.forEach((list) => lists.add(list));
    return [...own, ...streamsOf(object), ...masksOf(object)];
  }
  await inSteps(pages, pause, (page) => {
    const queue = [page];
    for (const holder of queue) {
      for (const part of partsOf(holder)) {
        if (!holders.has(part)) {
          holders.set(part, []);
          queue.push(part);
        }
        holders.get(part).push(holder);
      }
    }
  });
  return { holders, lists };
}

/** Takes out of `suspects` what a kept page draws, reading only pages that list one. Gives those it could not read. */
async function clearSuspects(suspects, { keptPages, holders, drawnOn }, pause) {
  const unread = new Set(keptPages);
  const unreadable = [];
  // Every page that leads to one of these has been read.
  const exhausted = new Set();
  for (const suspect of suspects) {
    const above = reachable([suspect], (object) =>
      exhausted.has(object) ? [] : (holders.get(object) ?? []),
    );
    for (const page of above) {
      if (!suspects.has(suspect)) break;
      if (!unread.delete(page)) continue;
      const { drawn, isComplete } = drawnOn(page);
      reachable(drawn, masksOf).forEach((object) => suspects.delete(object));
      if (!isComplete) unreadable.push(page);
      await pause();
    }
    if (suspects.has(suspect)) above.forEach((object) => exhausted.add(object));
  }
  return unreadable;
}

/** Drops the content, pictures and fonts that deleted pages list and no kept page draws. */
export async function dropContent({ catalog }, { keptPages, deletedPages, gone }, pause) {
  const formResources = dictAt(catalog, 'AcroForm', 'DR');
  const drawnBy = createContentReader();
  const drawnOn = (page) => drawnBy(streamsOf(page), [dictAt(page, 'Resources'), formResources]);
  const deleted = await mapResources(deletedPages, formResources, pause);
  const { holders, lists } = await mapResources(keptPages, formResources, pause);

  const suspects = new Set([...deleted.holders.keys()].filter((object) => !deleted.lists.has(object)));
  // Fields need these for what is typed later.
  for (const font of valuesOf(dictAt(formResources, 'Font')))
    if (contentOf(font).length === 0) suspects.delete(font);
  const unreadable = await clearSuspects(suspects, { keptPages, holders, drawnOn }, pause);

  // An unreadable page keeps all that it lists. If that includes a deleted page's picture, keeping it might
  // leak it and cutting it might spoil the page.
  const inDoubt = [...(await mapResources(unreadable, formResources, pause)).holders.keys()];
  const pictures = inDoubt.filter((object) => suspects.delete(object) && isStream(object));
  for (const page of pictures.length > 0 ? deletedPages : []) {
    const { drawn, isComplete } = drawnOn(page);
    if (!isComplete || pictures.some((picture) => drawn.has(picture)))
      throw new UserError(strings.pdfs.cannotDeleteCleanly);
    await pause();
  }

  for (const object of suspects) if (isStream(object)) gone.add(object);
  // A font or a layer may be needed in other ways, so it only leaves the lists.
  await inSteps([...lists, ...listsIn(formResources)], pause, (list) => {
    for (const name of list.keys()) if (suspects.has(list.lookup(name))) list.delete(name);
  });
}
