import { pdfRun } from '../lib/pages/pageList';

export function documentFromVersion1({ unmarkedUri, marks, pages, ...document }) {
  const baseUri = unmarkedUri ?? document.fileUri;
  return {
    ...document,
    baseUri,
    // With no unmarked version, a mark is part of the pages.
    marks: unmarkedUri ? marks : [],
    pages: pages.length > 0 ? pages : [pdfRun(baseUri, document.pageCount)],
  };
}

/** Version 1 could not edit a Document, and kept the id that a new one would get. */
export const draftFromVersion1 = (draft) => ({ ...draft, documentId: null });
