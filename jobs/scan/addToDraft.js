import { nameOf } from '../../lib/locations';
import { copyFile } from '../../services/files';
import { newId } from '../../services/ids';
import { drafts } from '../../stores/drafts';
import { settings } from '../../stores/settings';
import { reportRefusals } from '../importing/reportRefusals';
import { discardPicked, sortFiles } from '../importing/sortFiles';

export const newDraft = (id, fields) => ({
  id,
  title: '',
  folderId: null,
  documentId: null,
  partsSaved: 0,
  ...fields,
});

// The originals go only once the draft names its copies, so that a kill loses no page.
async function takePages(id, files, filter, commit) {
  const { images, refusals } = await sortFiles(files);
  async function copyAndCommit(newPath) {
    const pages = [];
    for (const { uri, type } of images) {
      const imageUri = newPath(type);
      await copyFile(uri, imageUri);
      pages.push({ id: newId(), imageUri, rotation: 0, filter, scannedAs: nameOf(uri) });
    }
    return commit(pages);
  }
  const draft = images.length > 0 ? await drafts.withFiles(id, copyAndCommit) : null;
  await discardPicked(files);
  reportRefusals(refusals);
  return draft;
}

/** Puts scanned pages on disk as a new draft, and gives it. With no usable page there is none. */
export function startDraft(files, folderId = null) {
  const id = newId();
  return takePages(id, files, settings.get().scanFilter, (pages) =>
    drafts.add(newDraft(id, { folderId, pages })),
  );
}

/** Appends pages, which take the filter of the draft's last page. */
export function addToDraft(id, files) {
  const { filter } = drafts.get(id).pages.slice(-1)[0];
  return takePages(id, files, filter, (added) =>
    drafts.update(id, ({ pages }) => ({ pages: [...pages, ...added] })),
  );
}
