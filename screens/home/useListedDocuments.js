import { useMemo } from 'react';
import { useSearch } from '../../hooks/useSearch';
import { newestFirst } from '../../lib/ordering';
import { documents } from '../../stores/library';

/** The Documents `listed` for a search in a folder, and how many more match `elsewhere`. */
export function useListedDocuments(query, folderId) {
  const all = documents.useAll();
  const sorted = useMemo(() => newestFirst(all, 'updatedAt'), [all]);
  const { found: matches, isSearching } = useSearch(sorted, query);
  const listed = useMemo(
    () => (folderId ? matches.filter((document) => document.folderId === folderId) : matches),
    [matches, folderId],
  );
  return { listed, isSearching, elsewhere: query.trim() ? matches.length - listed.length : 0 };
}
