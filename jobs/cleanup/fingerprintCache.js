import { moveFile, readText, writeFile } from '../../services/files';

// Change the name whenever the hashes change meaning.
const CACHE_FILE = 'cache/cleanup/fingerprints-1.json';

/** What earlier scans learned of the listed assets, unless they have been modified since. */
export async function openFingerprintCache(listed) {
  // A missing or damaged cache costs only time.
  const stored = await readText(CACHE_FILE)
    .then((text) => new Map(JSON.parse(text)))
    .catch(() => new Map());
  const entries = new Map();
  for (const { id, modifiedAt } of listed) {
    // Without a modification time, an edit would go unnoticed.
    if (modifiedAt !== null && stored.get(id)?.modifiedAt === modifiedAt) entries.set(id, stored.get(id));
  }
  let isChanged = entries.size !== stored.size;

  return {
    get: ({ id }) => entries.get(id),
    set({ id, modifiedAt }, facts) {
      entries.set(id, { ...facts, modifiedAt });
      isChanged = true;
    },
    async save() {
      if (!isChanged) return;
      isChanged = false;
      try {
        await writeFile(`${CACHE_FILE}.new`, JSON.stringify([...entries]));
        await moveFile(`${CACHE_FILE}.new`, CACHE_FILE);
      } catch {
        // A full disk is when the results are needed most.
        isChanged = true;
      }
    },
  };
}
