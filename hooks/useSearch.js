import { useEffect, useMemo } from 'react';
import { searchRecords } from '../lib/words/searchRecords';
import { useSearchIndex, wantSearchIndex } from '../stores/searchIndex';

/** The records `found` by title and then by their text, and whether the latter are still to come. */
export function useSearch(records, query) {
  const { byUri, isLoaded } = useSearchIndex();
  const hasQuery = Boolean(query.trim());
  useEffect(() => {
    if (hasQuery) wantSearchIndex();
  }, [hasQuery]);
  const found = useMemo(() => searchRecords(records, query, byUri), [records, query, byUri]);
  return { found, isSearching: hasQuery && !isLoaded };
}
