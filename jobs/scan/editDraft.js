import { movedTo } from '../../lib/pages/pageOrder';
import { strings } from '../../locales';
import { drafts } from '../../stores/drafts';
import { confirm } from '../../stores/overlays';

const changePages = (id, change) => drafts.update(id, ({ pages }) => ({ pages: change(pages) }));

const changePage = (id, pageId, change) =>
  changePages(id, (pages) => pages.map((page) => (page.id === pageId ? { ...page, ...change(page) } : page)));

export const setDraftTitle = (id, title) => drafts.update(id, { title });

export const movePage = (id, pageId, index) => changePages(id, (pages) => movedTo(pages, pageId, index));

export const rotatePage = (id, pageId) =>
  changePage(id, pageId, ({ rotation }) => ({ rotation: (rotation + 90) % 360 }));

export const filterPage = (id, pageId, filter) => changePage(id, pageId, () => ({ filter }));

export const filterAllPages = (id, filter) =>
  changePages(id, (pages) => pages.map((page) => ({ ...page, filter })));

export const deletePage = (id, pageId) =>
  drafts.withFiles(id, () => changePages(id, (pages) => pages.filter((page) => page.id !== pageId)));

export const discardDraft = (id) => drafts.remove(id);

export const confirmDiscard = ({ pages }) =>
  confirm({
    title: strings.scan.discard.title,
    message: strings.scan.discard.message(pages.length),
    confirmLabel: strings.common.discard,
    destructive: true,
  });
