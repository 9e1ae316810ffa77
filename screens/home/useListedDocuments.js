import { useMemo } from 'react';
import { newestFirst } from '../../lib/ordering';
import { searchByTitle } from '../../lib/titles';
import { documents } from '../../stores/library';

/** The Documents `listed` for a search in a folder, and how many more match `elsewhere`. */
export function useListedDocuments(query, folderId) {
  const all = documents.useAll();
  const sorted = useMemo(() => newestFirst(all, 'updatedAt'), [all]);
  const matches = useMemo(() => searchByTitle(sorted, query), [sorted, query]);
  const listed = useMemo(
    () => (folderId ? matches.filter((document) => document.folderId === folderId) : matches),
    [matches, folderId],
  );
  return { listed, elsewhere: query.trim() ? matches.length - listed.length : 0 };
}
