import { extensionOf, nameOf } from '../../lib/locations';
import { newId } from '../../services/ids';
import { clearLibraryCaches, findLeftoverScans } from '../../services/scanner';
import { drafts } from '../../stores/drafts';
import { discardPicked } from '../importing/sortFiles';
import { reportError } from '../reportError';
import { startDraft } from './addToDraft';
import { newDraft } from './draftRecord';
import { discardDraft, isUnchanged } from './editDraft';

const pageOf = (imageUri) => ({ id: newId(), imageUri, rotation: 0, filter: 'original' });

// Its PDFs are copies of files that the user still has.
function rebuildDraft(id, newestFirst) {
  const images = newestFirst.filter((path) => extensionOf(path) !== 'pdf');
  return images.length > 0 ? newDraft(id, { pages: images.map(pageOf).reverse() }) : null;
}

async function adoptLeftoverScans() {
  const taken = new Set(drafts.all().flatMap(({ pages }) => pages.map((page) => page.scannedAs)));
  const leftovers = await findLeftoverScans();
  await discardPicked(leftovers.filter(({ uri }) => taken.has(nameOf(uri))));
  await startDraft(leftovers.filter(({ uri }) => !taken.has(nameOf(uri))));
}

async function finishInterruptedWork() {
  await drafts.recover(rebuildDraft);
  await adoptLeftoverScans();
  for (const { id } of drafts.all().filter(isUnchanged)) await discardDraft(id);
  await clearLibraryCaches();
}

/** Runs after the library has loaded. A full disk must not keep the app from opening. */
export async function loadDrafts() {
  await drafts.load();
  await finishInterruptedWork().catch(reportError);
}
