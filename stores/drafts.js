import { createCollection } from './createCollection';

/**
 * Scans that are not saved yet: `{ id, title, folderId, pages, documentId, partsSaved }`. `documentId` is the
 * id that the next saved Document will have, which is how a launch tells that a save went through.
 */
export const drafts = createCollection({
  name: 'draft',
  folder: 'drafts',
  isValid: ({ title, pages }) =>
    typeof title === 'string' && pages.every((page) => typeof page.imageUri === 'string'),
});
