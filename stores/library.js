import { createCollection } from './createCollection';
import { documentFromVersion1 } from './fromVersion1';
import { hasSource, isDate, isText } from './recordFormat';

export const documents = createCollection({
  name: 'document',
  folder: 'documents',
  upgrades: { 1: documentFromVersion1 },
  isValid: ({ title, fileUri, baseUri, pageCount, sizeBytes, createdAt, updatedAt, pages, marks }) =>
    [title, fileUri, baseUri].every(isText) &&
    Number.isInteger(pageCount) &&
    Number.isInteger(sizeBytes) &&
    isDate(createdAt) &&
    isDate(updatedAt) &&
    Array.isArray(marks) &&
    pages.every(hasSource),
});

export const folders = createCollection({ name: 'folder', isValid: ({ name }) => isText(name) });
