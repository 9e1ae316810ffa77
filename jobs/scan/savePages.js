import { UserError } from '../../lib/errors';
import { UndecodableImage } from '../../lib/images/UndecodableImage';
import { packPages, pagesOf } from '../../lib/pages/pageList';
import { splitIntoParts } from '../../lib/pages/pageOrder';
import { partTitle } from '../../lib/pages/partTitle';
import { editRulesOf } from '../../lib/protection';
import { fittedTitle, typedTitle } from '../../lib/titles';
import { keyOf, withoutMarks } from '../../lib/watermark/marksOf';
import { strings } from '../../locales';
import { drafts } from '../../stores/drafts';
import { documents, folders } from '../../stores/library';
import { workOn } from '../documents/documentQueue';
import { publish } from '../documents/publish';
import { asItIs, compose } from '../pages/compose';
import { withScratchFolder } from '../scratch';

const namingFailures = (pages) => (page) =>
  asItIs(page).catch((error) => {
    if (!(error instanceof UndecodableImage)) throw error;
    throw new UserError(strings.scan.review.unreadablePage(pages.indexOf(page) + 1));
  });

/** A title or folder that the draft left alone follows the Document, which may have changed meanwhile. */
function fieldsOf(draft, document, isCopy) {
  const latest = (field) => (document && draft[field] === draft.opened[field] ? document : draft)[field];
  const title = latest('title');
  return {
    title: isCopy && title === document.title ? fittedTitle(title, strings.scan.copySuffix) : title,
    folderId: folders.get(latest('folderId'))?.id ?? null,
    source: document?.source ?? 'scan',
  };
}

/** A mark that was taken off the Document's pages meanwhile stays off. */
function pagesToSave({ pages, opened }, document) {
  const kept = new Set(document?.pages.flatMap(({ marks = [] }) => marks.map(keyOf)));
  const removed = (document && opened.pageMarks?.filter((mark) => !kept.has(keyOf(mark)))) ?? [];
  return pagesOf(withoutMarks({ pages, marks: [] }, removed));
}

/** A page without what only a draft needs. A photo that `shown` had yet to search stays whole. */
function asSeen({ awaitsSearch, isAutoCropped, undoneCrop, crop, ...page }, shown) {
  const isUnseen = isAutoCropped && shown.pages.some((seen) => seen.id === page.id && seen.awaitsSearch);
  return crop && !isUnseen ? { ...page, crop } : page;
}

async function saveParts(draft, document, { shown = draft, asNew, signal, onProgress }) {
  const isCopy = Boolean(document) && (asNew || editRulesOf(document, 'edit').copyOnly);
  const { title, ...fields } = fieldsOf(draft, document, isCopy);
  const { marks = [] } = document ?? draft;
  const pages = pagesToSave(draft, document).map((page) => asSeen(page, shown));
  const parts = splitIntoParts(pages);

  async function savePart(index, folder) {
    const id = index === 0 && !isCopy ? document?.id : undefined;
    const number = draft.partsSaved + index;
    const before = pages.indexOf(parts[index][0]);
    const composeBase = () =>
      compose(parts[index], folder, {
        signal,
        encode: namingFailures(parts[index]),
        onProgress: (done) => onProgress?.(before + done, pages.length),
      });
    const left = packPages(parts.slice(index + 1).flat());
    const rest = { ...draft, title, marks, documentId: null, pages: left, partsSaved: number + 1 };
    return publish(id && draft.isAsOpened ? document : await composeBase(), marks, {
      id,
      signal,
      fields: { ...fields, title: id ? title : partTitle(title, number, draft.partsSaved + parts.length) },
      alongside: [drafts.change(draft.id, () => (left.length > 0 ? rest : null))],
    });
  }

  const saved = [];
  for (const index of parts.keys()) saved.push(await withScratchFolder((folder) => savePart(index, folder)));
  return saved;
}

/**
 * Saves a draft to the Document that it edits, or as a new one where there is none, it is protected, or
 * `asNew` is set. Scanned pages beyond the limit of one become further Documents. Gives them all.
 * `shown` is the draft as it was on screen when Save was tapped.
 */
export async function savePages(id, typed, options = {}) {
  const draft = { ...drafts.get(id), title: typedTitle(typed) };
  const save = (document) => drafts.withFiles(id, () => saveParts(draft, document, options));
  const edited = documents.get(draft.documentId);
  return edited ? workOn(edited, save) : save();
}
