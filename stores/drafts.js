import { createCollection } from './createCollection';
import { isText } from './recordFormat';

/**
 * Scans that are not saved yet: `{ id, title, folderId, pages, documentId, partsSaved }`. `documentId` is the
 * id that the next saved Document will have, which is how a launch tells that a save went through.
 */
export const drafts = createCollection({
  name: 'draft',
  folder: 'drafts',
  isValid: ({ title, pages }) => isText(title) && pages.every((page) => isText(page.imageUri)),
});
