import { defaultTitle, typedTitle } from '../../lib/titles';
import { documents } from '../../stores/library';
import { changeDocument } from './changeDocument';

/** Setting what is there already is no change, so the Document keeps its date and its place in the list. */
async function setField(id, name, value) {
  const document = documents.get(id);
  return document?.[name] === value ? document : changeDocument(id, { [name]: value });
}

export const renameDocument = async ({ id, createdAt }, text) =>
  setField(id, 'title', typedTitle(text, defaultTitle(createdAt)));

export const moveDocument = ({ id }, folderId) => setField(id, 'folderId', folderId);

export const deleteDocument = ({ id }) => documents.remove(id);
