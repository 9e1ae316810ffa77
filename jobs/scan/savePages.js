import { UserError } from '../../lib/errors';
import { UndecodableImage } from '../../lib/images/UndecodableImage';
import { packPages, pagesOf } from '../../lib/pages/pageList';
import { splitIntoParts } from '../../lib/pages/pageOrder';
import { partTitle } from '../../lib/pages/partTitle';
import { typedTitle } from '../../lib/titles';
import { strings } from '../../locales';
import { drafts } from '../../stores/drafts';
import { folders } from '../../stores/library';
import { publish } from '../documents/publish';
import { asItIs, compose } from '../pages/compose';
import { withScratchFolder } from '../scratch';

const namingFailures = (pages) => (page) =>
  asItIs(page).catch((error) => {
    if (!(error instanceof UndecodableImage)) throw error;
    throw new UserError(strings.scan.review.unreadablePage(pages.indexOf(page) + 1));
  });

/** Saves a draft as a Document, or as several when it has too many pages for one, and gives them. */
export async function savePages(id, typed, { signal, onProgress } = {}) {
  const title = typedTitle(typed);
  const draft = drafts.get(id);
  const pages = pagesOf(draft);
  const parts = splitIntoParts(pages);

  async function savePart(index, folder) {
    const number = draft.partsSaved + index;
    const before = pages.indexOf(parts[index][0]);
    const base = await compose(parts[index], folder, {
      signal,
      encode: namingFailures(parts[index]),
      onProgress: (done) => onProgress?.(before + done, pages.length),
    });
    const fields = {
      title: partTitle(title, number, draft.partsSaved + parts.length),
      source: 'scan',
      folderId: folders.get(draft.folderId)?.id ?? null,
    };
    const left = packPages(parts.slice(index + 1).flat());
    const rest = left.length > 0 ? { ...draft, pages: left, partsSaved: number + 1 } : null;
    return publish(base, [], { fields, signal, alongside: [drafts.change(id, () => rest)] });
  }

  const saved = [];
  await drafts.withFiles(id, async () => {
    for (const index of parts.keys())
      saved.push(await withScratchFolder((folder) => savePart(index, folder)));
  });
  return saved;
}
