import { isImagePage, pagesOf } from '../../lib/pages/pageList';
import { movedTo } from '../../lib/pages/pageOrder';
import { strings } from '../../locales';
import { drafts } from '../../stores/drafts';
import { confirm } from '../../stores/overlays';
import { withPages, withoutPage } from './draftRecord';

const changePages = (id, change) => drafts.update(id, (draft) => withPages(draft, change));

/** Sets on each page the fields that `change` gives for it, if any. */
export const changeEachPage = (id, change) =>
  changePages(id, (pages) =>
    pages.map((page) => {
      const fields = change(page);
      return fields ? { ...page, ...fields } : page;
    }),
  );

export const changePage = (id, pageId, change) =>
  changeEachPage(id, (page) => page.id === pageId && change(page));

export const setDraftTitle = (id, title) => drafts.update(id, { title });

export const setDraftFolder = (id, folderId) => drafts.update(id, { folderId });

export const movePage = (id, pageId, index) => changePages(id, (pages) => movedTo(pages, pageId, index));

export const rotatePage = (id, pageId) =>
  changePage(id, pageId, ({ rotation }) => ({ rotation: (rotation + 90) % 360 }));

export const filterPage = (id, pageId, filter) => changePage(id, pageId, () => ({ filter }));

export const filterAllPages = (id, filter) => changeEachPage(id, (page) => isImagePage(page) && { filter });

/** The last page stays. */
export const deletePage = (id, pageId) =>
  drafts.update(id, (draft) => pagesOf(draft).length > 1 && withoutPage(draft, pageId));

/** Puts the page that was deleted last back where it was. */
export const undoDelete = (id) =>
  drafts.update(id, (draft) => {
    const { index, page } = draft.deleted.at(-1) ?? {};
    const restore = (pages) => movedTo([...pages, page], page.id, index);
    return page && { ...withPages(draft, restore), deleted: draft.deleted.slice(0, -1) };
  });

/** Whether a draft holds nothing that its Document does not. */
export const isUnchanged = ({ isAsOpened, opened, title, folderId }) =>
  Boolean(isAsOpened) && title === opened.title && folderId === opened.folderId;

export const discardDraft = (id) => drafts.remove(id);

export function confirmDiscard(draft) {
  const { title, message } = strings.scan.discard[draft.documentId ? 'changes' : 'scan'];
  const confirmLabel = strings.common.discard;
  return confirm({ title, message: message(pagesOf(draft).length), confirmLabel, destructive: true });
}
