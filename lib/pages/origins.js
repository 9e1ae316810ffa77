// In a draft, a page of a PDF has an `origin`: that file's `name`, `bytes` and `protections`.

/** The origin of each PDF that pages come from, with its `pdfUri`. */
export function originsOf(pages) {
  const byFile = new Map(pages.filter(({ origin }) => origin).map(({ pdfUri, origin }) => [pdfUri, origin]));
  return Array.from(byFile, ([pdfUri, origin]) => ({ ...origin, pdfUri }));
}

export const protectionsOf = ({ pages }) => [
  ...new Set(originsOf(pages).flatMap(({ protections }) => protections)),
];

/** A draft's pages, and those that Undo can bring back. */
export const pagesInReach = ({ pages, deleted = [] }) => [...pages, ...deleted.map(({ page }) => page)];
