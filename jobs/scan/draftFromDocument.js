import { commonFolderOf } from '../../lib/commonFolder';
import { fileOf, inCopy } from '../../lib/locations';
import { isPdfPage, relocated } from '../../lib/pages/pageList';
import { fittedTitle } from '../../lib/titles';
import { marksOf, marksOn } from '../../lib/watermark/marksOf';
import { strings } from '../../locales';
import { copyFile, sizeOf } from '../../services/files';
import { newId } from '../../services/ids';
import { draftEditing, drafts } from '../../stores/drafts';
import { workOn } from '../documents/documentQueue';
import { eachInTurn } from '../documents/eachInTurn';
import { copyWords } from '../text/carryWords';
import { throwIfMissing } from '../throwIfMissing';
import { newDraft, throwIfNoRoom, withAdded } from './draftRecord';

/** A Document's pages on copies of its files, so that nothing done to it later can take them from a draft. */
async function copyPages(document, draft, newPath) {
  const { baseUri, protection, isSigned } = document;
  await throwIfMissing(baseUri);
  const pdfBytes = document.pages.some(isPdfPage) ? await sizeOf(baseUri) : 0;
  throwIfNoRoom(draft, pdfBytes);
  const baseCopy = newPath('pdf');
  const copies = new Map([[baseUri, baseCopy]]);
  function copyOf(location) {
    if (fileOf(location) === fileOf(baseUri)) return inCopy(location, baseCopy);
    return copies.set(location, newPath('jpg')).get(location);
  }
  const wordsAt = await copyWords(document, newPath);
  const pages = document.pages.map(({ documentId, index, ...page }) => ({
    ...relocated(page, copyOf),
    wordsAt: wordsAt?.({ ...page, index }),
  }));
  for (const [from, toPath] of copies) await copyFile(from, toPath);
  return { pages, name: document.title, protection, isSigned, pdfBytes };
}

/** The draft in which a Document's pages are edited: the one left for later, or else a new one. */
export const startEditing = (wanted) =>
  workOn(wanted, (document) => {
    const { id: documentId, title, folderId } = document;
    const opened = { title, folderId, pageMarks: marksOf({ pages: document.pages, marks: [] }) };
    const draft = newDraft(newId(), { documentId, title, folderId, opened });
    const open = async (newPath) =>
      drafts.add({ ...withAdded(draft, [await copyPages(document, draft, newPath)]), isAsOpened: true });
    return draftEditing(documentId) ?? drafts.withFiles(draft.id, open);
  });

/** Pages for the draft of another Document, each with the marks that it shows now. */
async function copyMarkedPages(document, draft, newPath) {
  const addition = await copyPages(document, draft, newPath);
  const pages = addition.pages.map((page) => ({
    ...page,
    id: newId(),
    marks: marksOn(page, document.marks),
  }));
  return { ...addition, pages };
}

/** Appends a Document's pages to a draft. */
export const addDocument = (id, wanted) =>
  workOn(wanted, (document) =>
    drafts.withFiles(id, async (newPath) => {
      const addition = await copyMarkedPages(document, drafts.get(id), newPath);
      return drafts.update(id, (draft) => withAdded(draft, [addition]));
    }),
  );

/** A draft of a new Document with the pages of all that are `chosen`, in that order. */
export function startMerging(chosen, options) {
  const title = fittedTitle(chosen[0].title, strings.selection.merge.suffix);
  let draft = newDraft(newId(), { title, folderId: commonFolderOf(chosen) ?? null });
  return drafts.withFiles(draft.id, async (newPath) => {
    async function append(document) {
      draft = withAdded(draft, [await copyMarkedPages(document, draft, newPath)]);
    }
    await eachInTurn(chosen, (wanted) => workOn(wanted, append), options);
    return drafts.add(draft);
  });
}
