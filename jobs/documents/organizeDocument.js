import { oldestFirst } from '../../lib/ordering';
import { defaultTitle, typedTitle } from '../../lib/titles';
import { commit } from '../../stores/commit';
import { draftEditing, drafts } from '../../stores/drafts';
import { documents } from '../../stores/library';
import { changeDocument } from './changeDocument';
import { eachInTurn } from './eachInTurn';

/** Setting what is there already is no change, so the Document keeps its date and its place in the list. */
async function setField(id, name, value) {
  const document = documents.get(id);
  return document?.[name] === value ? document : changeDocument(id, { [name]: value });
}

export const renameDocument = async ({ id, createdAt }, text) =>
  setField(id, 'title', typedTitle(text, defaultTitle(createdAt)));

export const moveDocument = ({ id }, folderId) => setField(id, 'folderId', folderId);

/** Each comes to the top of the list, so the oldest goes first and they keep their order. */
export const moveDocuments = (chosen, folderId, options) =>
  eachInTurn(oldestFirst(chosen, 'updatedAt'), (document) => moveDocument(document, folderId), options);

/** A draft that edits it holds a copy of its pages, and goes in the same step. */
export function deleteDocument({ id }) {
  const draft = draftEditing(id);
  if (!draft) return documents.remove(id);
  const removeBoth = () =>
    commit(
      documents.change(id, () => null),
      drafts.change(draft.id, () => null),
    );
  return documents.withFiles(id, () => drafts.withFiles(draft.id, removeBoth));
}

export const deleteDocuments = (chosen, options) => eachInTurn(chosen, deleteDocument, options);
