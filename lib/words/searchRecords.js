import { foldedTitle, searchByTitle } from '../titles';
import { holds, termsOf } from './matching';

/** The file with a Document's words or a Recording's transcript, if it has one. */
export const textUriOf = (record) => record.transcriptUri ?? record.text?.uri;

/** The records whose title matches, and after them those that have each word in their text or title. */
export function searchRecords(records, query, indexByUri) {
  const byTitle = searchByTitle(records, query);
  const terms = termsOf(query);
  if (terms.length === 0) return byTitle;
  const isListed = new Set(byTitle);
  const byText = records.filter((record) => {
    const index = !isListed.has(record) && indexByUri[textUriOf(record)];
    return index && terms.every((term) => holds(index, term) || holds(` ${foldedTitle(record)}`, term));
  });
  return [...byTitle, ...byText];
}
