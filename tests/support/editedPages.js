import { startEditing } from '../../jobs/scan/draftFromDocument';
import { savePages } from '../../jobs/scan/savePages';
import { pagesOf } from '../../lib/pages/pageList';

/** `change(draftId, pageIds)` edits the Document's pages, which are then saved. */
export async function edited(document, change) {
  const draft = await startEditing(document);
  await change(
    draft.id,
    pagesOf(draft).map(({ id }) => id),
  );
  return (await savePages(draft.id, draft.title))[0];
}
