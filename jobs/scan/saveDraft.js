import { UserError } from '../../lib/errors';
import { splitIntoParts } from '../../lib/scan/pageOrder';
import { partTitle } from '../../lib/scan/partTitle';
import { typedTitle } from '../../lib/titles';
import { strings } from '../../locales';
import { newId } from '../../services/ids';
import { drafts } from '../../stores/drafts';
import { documents, folders } from '../../stores/library';
import { createPagesDocument } from '../pages/createPagesDocument';
import { takePreparedImage } from './preparePages';

/** A draft's pages, less those that its Document already holds. */
export function unsavedPages({ documentId, pages }) {
  const saved = new Set(documents.get(documentId)?.pages.map((page) => page.id));
  return pages.filter((page) => !saved.has(page.id));
}

/** If the draft's Document exists, takes its pages out of the draft, and drops a draft left with none. */
export async function dropSavedPages(id) {
  const draft = drafts.get(id);
  if (!documents.get(draft.documentId)) return;
  const pages = unsavedPages(draft);
  if (pages.length === 0) return drafts.remove(id);
  await drafts.withFiles(id, () =>
    drafts.update(id, { pages, documentId: newId(), partsSaved: draft.partsSaved + 1 }),
  );
}

/** Saves a draft as a Document, or as several when it has too many pages for one, and gives them. */
export async function saveDraft(id, typed, { signal, onProgress } = {}) {
  const title = typedTitle(typed);
  await dropSavedPages(id);
  const { pages, partsSaved, folderId } = drafts.get(id);
  const parts = splitIntoParts(pages);
  const saved = [];
  for (const [index, part] of parts.entries()) {
    await dropSavedPages(id);
    const before = pages.indexOf(part[0]);
    const fields = {
      id: drafts.get(id).documentId,
      title: partTitle(title, partsSaved + index, partsSaved + parts.length),
      source: 'scan',
      folderId: folders.get(folderId)?.id ?? null,
    };
    const document = await createPagesDocument(fields, part, {
      signal,
      storeImage: takePreparedImage,
      onProgress: (done) => onProgress?.(before + done, pages.length),
      onUndecodable: (_, at) => {
        throw new UserError(strings.scan.review.unreadablePage(at + 1));
      },
    });
    saved.push(document);
  }
  // The scan is safe by now. Should this fail, the next launch drops the draft.
  await dropSavedPages(id).catch(() => {});
  return saved;
}
