import { fittedTitle } from '../../lib/titles';

export function newDocumentRecord({ title = '', ...fields }) {
  const now = new Date().toISOString();
  return {
    folderId: null,
    watermark: null,
    compressedFrom: null,
    protection: null,
    marks: [],
    createdAt: now,
    updatedAt: now,
    ...fields,
    title: fittedTitle(title),
  };
}
