// A Document's marks lie on all its pages. A page that came from a marked Document brings `marks` of its own.

/** The same for marks that look the same. */
export const keyOf = ({ text, opacity, angle, color }) => JSON.stringify([text, opacity, angle, color]);

/** What a page shows, bottom first. Its own mark gives way to one of the Document's with the same text. */
export const marksOn = (page, marks) => [
  ...(page.marks ?? []).filter((own) => !marks.some(({ text }) => text === own.text)),
  ...marks,
];

/** Every mark that a Document shows, once. */
export function marksOf({ pages, marks }) {
  const own = marksOn({ marks: pages.flatMap((page) => page.marks ?? []) }, marks);
  return [...new Map(own.map((mark) => [keyOf(mark), mark])).values()];
}

export const canUnmark = (document) => marksOf(document).length > 0;

/** A Document's `pages` and `marks` without those `removed`. */
export function withoutMarks({ pages, marks }, removed) {
  const gone = new Set(removed.map(keyOf));
  const left = (shown) => shown.filter((mark) => !gone.has(keyOf(mark)));
  const ownLeft = (page) => left(marksOn(page, marks)).filter((mark) => !marks.includes(mark));
  return {
    pages: pages.map((page) => (page.marks ? { ...page, marks: ownLeft(page) } : page)),
    marks: left(marks),
  };
}

/** A Document as it is without any mark. */
export const unmarkedVersionOf = (document) => ({
  ...document,
  ...withoutMarks(document, marksOf(document)),
  fileUri: document.baseUri,
});
