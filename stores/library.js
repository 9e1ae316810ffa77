import { createCollection } from './createCollection';
import { isDate, isText } from './recordFormat';

export const documents = createCollection({
  name: 'document',
  folder: 'documents',
  isValid: ({ title, fileUri, pageCount, sizeBytes, createdAt, updatedAt, pages, marks }) =>
    isText(title) &&
    isText(fileUri) &&
    Number.isInteger(pageCount) &&
    Number.isInteger(sizeBytes) &&
    isDate(createdAt) &&
    isDate(updatedAt) &&
    Array.isArray(marks) &&
    pages.every((page) => isText(page.imageUri)),
});

export const folders = createCollection({ name: 'folder', isValid: ({ name }) => isText(name) });
