import { PDFDict, PDFName, PDFStream } from 'pdf-lib';
import { allObjects, dictAt, isNamed, valueAt } from '../pdf/objects';

const PRIVATE_DATA = ['PieceInfo', 'SpiderInfo'];
// The document's own metadata stays: an electronic invoice is known by it.
const PAGE_EXTRAS = [...PRIVATE_DATA, 'Metadata', 'Thumb', 'Alternates'];

/** Drops thumbnails, what editors keep for themselves, and the metadata of pages, pictures and fonts. */
export function dropExtras({ context, catalog }) {
  for (const key of PRIVATE_DATA) catalog.delete(PDFName.of(key));
  for (const object of allObjects(context)) {
    const isPart = object instanceof PDFStream || isNamed(valueAt(object, 'Type'), 'Page');
    if (isPart)
      for (const key of PAGE_EXTRAS)
        (object instanceof PDFDict ? object : object.dict).delete(PDFName.of(key));
  }
}

/** Takes images and forms that nothing draws out of the lists of resources, given `surveyPages`' result. */
export function dropUndrawn({ pages, contents }) {
  if ([...contents.values()].includes(null)) return;
  const drawn = new Set(pages.flatMap((page) => [...page.drawn.keys()]));
  // Glyphs, and forms such as a button's icon, are drawn in ways that the survey does not follow.
  const unfollowed = [...contents].filter(([owner]) => owner instanceof PDFStream && !drawn.has(owner));
  const theirNames = new Set(unfollowed.flatMap(([, { uses }]) => uses.map(({ name }) => PDFName.of(name))));
  const lists = new Set(pages.map(({ resources }) => dictAt(resources, 'XObject')));
  for (const list of lists) {
    for (const name of list?.keys() ?? []) {
      if (!drawn.has(list.lookup(name)) && !theirNames.has(name)) list.delete(name);
    }
  }
}
