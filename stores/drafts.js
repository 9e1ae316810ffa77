import { createCollection } from './createCollection';
import { draftFromVersion1 } from './fromVersion1';
import { hasSource, isText } from './recordFormat';

/** Pages on their way to a new Document, or back to the one that `documentId` names. */
export const drafts = createCollection({
  name: 'draft',
  folder: 'drafts',
  upgrades: { 1: draftFromVersion1 },
  isValid: ({ title, pages }) => isText(title) && pages.every(hasSource),
});

export const draftEditing = (id) => drafts.all().find(({ documentId }) => documentId === id);
