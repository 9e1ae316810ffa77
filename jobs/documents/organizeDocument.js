import { defaultTitle, typedTitle } from '../../lib/titles';
import { documents } from '../../stores/library';
import { changeDocument } from './changeDocument';

export const renameDocument = async ({ id, createdAt }, text) =>
  changeDocument(id, { title: typedTitle(text, defaultTitle(createdAt)) });

export const moveDocument = ({ id }, folderId) => changeDocument(id, { folderId });

export const deleteDocument = ({ id }) => documents.remove(id);
