import { nameOf } from '../../lib/locations';
import { newId } from '../../services/ids';
import { clearLibraryCaches, findLeftoverScans } from '../../services/scanner';
import { drafts } from '../../stores/drafts';
import { discardPicked } from '../importing/sortFiles';
import { reportError } from '../reportError';
import { newDraft, startDraft } from './addToDraft';

const pageOf = (imageUri) => ({ id: newId(), imageUri, rotation: 0, filter: 'original' });

const rebuildDraft = (id, newestFirst) =>
  newestFirst.length > 0 ? newDraft(id, { pages: newestFirst.map(pageOf).reverse() }) : null;

async function adoptLeftoverScans() {
  const taken = new Set(drafts.all().flatMap(({ pages }) => pages.map((page) => page.scannedAs)));
  const leftovers = await findLeftoverScans();
  await discardPicked(leftovers.filter(({ uri }) => taken.has(nameOf(uri))));
  await startDraft(leftovers.filter(({ uri }) => !taken.has(nameOf(uri))));
}

async function finishInterruptedWork() {
  await drafts.recover(rebuildDraft);
  await adoptLeftoverScans();
  await clearLibraryCaches();
}

/** Runs after the library has loaded. A full disk must not keep the app from opening. */
export async function loadDrafts() {
  await drafts.load();
  await finishInterruptedWork().catch(reportError);
}
