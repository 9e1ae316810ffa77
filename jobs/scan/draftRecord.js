import { MAX_EDITABLE_BYTES } from '../../config/compression';
import { UserError } from '../../lib/errors';
import { totalOf } from '../../lib/numbers';
import { originsOf, pagesInReach } from '../../lib/pages/origins';
import { isPdfPage, packPages, pagesOf } from '../../lib/pages/pageList';
import { strings } from '../../locales';

export const newDraft = (id, fields) => ({
  id,
  title: '',
  folderId: null,
  documentId: null,
  partsSaved: 0,
  pages: [],
  ...fields,
});

/** A draft with the pages that `change` makes of its own. */
export const withPages = (draft, change) => ({
  ...draft,
  pages: packPages(change(pagesOf(draft))),
  isAsOpened: false,
});

/** A draft with `replacements` in the place of a page, which it remembers for Undo. */
export function withoutPage(draft, pageId, replacements = []) {
  const index = pagesOf(draft).findIndex(({ id }) => id === pageId);
  if (index < 0) return draft;
  return {
    ...withPages(draft, (pages) => pages.flatMap((page) => (page.id === pageId ? replacements : page))),
    deleted: [...(draft.deleted ?? []), { index, page: pagesOf(draft)[index] }],
  };
}

function pagesWithOrigin({ pages, name, protection, isSigned, pdfBytes }) {
  const origin = { name, bytes: pdfBytes, protections: [protection, isSigned && 'signed'].filter(Boolean) };
  return pagesOf({ pages }).map((page) => (isPdfPage(page) ? { ...page, origin } : page));
}

/** An addition is `{ pages }`, and for pages of a PDF its `name`, `protection`, `isSigned` and `pdfBytes`. */
export function withAdded(draft, additions, replacing) {
  const added = additions.flatMap(pagesWithOrigin);
  return replacing ? withoutPage(draft, replacing, added) : withPages(draft, (pages) => [...pages, ...added]);
}

/** Save holds all of a draft's PDFs in memory at once. */
export function throwIfNoRoom(draft, pdfBytes) {
  const { tooLarge } = strings.protection;
  const held = totalOf(originsOf(pagesInReach(draft)), ({ bytes }) => bytes);
  if (held + pdfBytes <= MAX_EDITABLE_BYTES) return;
  throw new UserError(tooLarge[held ? 'merge' : 'edit'](MAX_EDITABLE_BYTES / 1e6));
}
