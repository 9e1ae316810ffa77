import { PDFArray, PDFNull, PDFPageLeaf, PDFRef } from 'pdf-lib';
import { dictAt, isNamed, valueAt } from '../../pdf/objects';
import { dictsAt } from '../entries';
import { inSteps } from '../inSteps';
import { dropArticles } from './dropArticles';
import { dropContent } from './dropContent';
import { dropCopies } from './dropCopies';
import { dropFields } from './dropFields';
import { dropJumps } from './dropJumps';
import { dropTags } from './dropTags';

// These close up. In any other array an item's place has a meaning, so null takes it.
const PLAIN_LISTS = new Set(['/Annots', '/Kids', '/Fields', '/CO', '/Threads', '/Next', '/Ref', '/T']);

function dropAnnotations({ deletedPages, shown, gone }) {
  for (const annotation of deletedPages.flatMap((page) => dictsAt(page, 'Annots'))) {
    if (!shown.has(annotation)) gone.add(annotation);
  }
  for (const annotation of shown) {
    if (isNamed(valueAt(annotation, 'Subtype'), 'Popup') && gone.has(dictAt(annotation, 'Parent')))
      gone.add(annotation);
  }
}

/** Cuts every way to what is gone, also by keys that no standard names. Saving then leaves it out. */
async function cutReferences({ context, dicts }, gone, pause) {
  const resolve = (value) => (value instanceof PDFRef ? context.lookup(value) : value);
  const seen = new Set();
  function cutItems(list) {
    if (seen.has(list)) return;
    seen.add(list);
    list.array.forEach((item, place) => {
      const object = resolve(item);
      if (gone.has(object)) list.set(place, PDFNull);
      else if (object instanceof PDFArray) cutItems(object);
    });
  }
  await inSteps(dicts, pause, (dict) =>
    dict.dict.forEach((value, key) => {
      const object = resolve(value);
      if (gone.has(object)) dict.delete(key);
      else if (object instanceof PDFArray) {
        cutItems(object);
        if (PLAIN_LISTS.has(key.asString())) object.array = object.array.filter((item) => item !== PDFNull);
      }
    }),
  );
}

/**
 * Takes the pages that are not `kept` out of a source. Each step adds to `gone` what belonged to those
 * pages alone, and mends what stays; `shown` is the annotations of the pages that stay.
 */
export async function deletePages(source, kept, pause) {
  const nodes = source.pages.map(({ node }) => node);
  const deletedPages = nodes.filter((node) => !kept.has(node));
  if (deletedPages.length === 0) return;
  const keptPages = nodes.filter((node) => kept.has(node));
  const shown = new Set(keptPages.flatMap((page) => dictsAt(page, 'Annots')));
  // Earlier versions of a page may linger outside the page tree.
  const gone = new Set(source.dicts.filter((dict) => dict instanceof PDFPageLeaf && !kept.has(dict)));
  const deletion = { keptPages, deletedPages, shown, gone };

  dropAnnotations(deletion);
  dropFields(source, deletion);
  await dropJumps(source, deletion, pause);
  dropArticles(source, deletion);
  await dropContent(source, deletion, pause);
  await dropTags(source, deletion, pause);
  await dropCopies(source, pause);

  // A signature refers to the old catalog, and through it to all that the new one leaves behind.
  gone.add(source.catalog);
  await cutReferences(source, gone, pause);
  source.dicts = source.dicts.filter((dict) => !gone.has(dict));
}
