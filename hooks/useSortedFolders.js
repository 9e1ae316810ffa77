import { useMemo } from 'react';
import { compareText } from '../lib/text';
import { documents, folders } from '../stores/library';

/** The folders by name, each with the `count` of its Documents. */
export function useSortedFolders() {
  const allFolders = folders.useAll();
  const allDocuments = documents.useAll();
  return useMemo(() => {
    const counts = new Map();
    for (const { folderId } of allDocuments) counts.set(folderId, (counts.get(folderId) ?? 0) + 1);
    return allFolders
      .map((folder) => ({ ...folder, count: counts.get(folder.id) ?? 0 }))
      .sort((a, b) => compareText(a.name, b.name));
  }, [allFolders, allDocuments]);
}
