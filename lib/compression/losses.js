/** A scan has none, even once it has lost its stored pages. */
export const mayHaveText = ({ pages, source }) => pages.length === 0 && source !== 'scan';

/** Whether a Document's marks exist only as part of its pages, and so are compressed with them. */
export const hasFixedMarks = ({ marks, unmarkedUri }) => marks.length > 0 && !unmarkedUri;

/** What goes for good if a compression result replaces its original. */
export function lossesOf({ original, bilevel, renderedPages }) {
  if (renderedPages.length === 0) return [];
  return ['detail', bilevel && 'colour', mayHaveText(original) && 'text'].filter(Boolean);
}
