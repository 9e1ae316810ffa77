import { strings } from '../locales';
import { claimStorage } from '../services/storageClaim';
import { codes } from '../stores/codes';
import { inTurn } from '../stores/commit';
import { drafts } from '../stores/drafts';
import { openJournal } from '../stores/journal';
import { documents, folders } from '../stores/library';
import { inform } from '../stores/overlays';
import { forgetPasswords } from '../stores/passwords';
import { premium } from '../stores/premium';
import { recordings } from '../stores/recordings';
import { settings } from '../stores/settings';
import { recoverDocuments } from './documents/recoverDocuments';
import { storeScansOnce } from './documents/storeScansOnce';
import { refreshEntitlement } from './premium/subscription';
import { loadRecordings, recoverRecordings } from './recording/loadRecordings';
import { reportError } from './reportError';
import { loadDrafts } from './scan/loadDrafts';
import { discardScratch } from './scratch';

/** Reads every store, and finishes whatever a kill interrupted. */
export async function launch() {
  forgetPasswords();
  await claimStorage();
  await inTurn(openJournal);
  const stores = [documents, folders, codes, settings, premium];
  await Promise.all([discardScratch(), loadRecordings(), ...stores.map((store) => store.load())]);
  await loadDrafts();
  if ([...stores, recordings, drafts].some((store) => store.hasNewer())) inform(strings.common.needsUpdate);
}

/** Work that can be slow or needs the PDF renderer, and so waits until the screens are up. */
export const recoverAfterLaunch = () =>
  Promise.all(
    [recoverDocuments, recoverRecordings, refreshEntitlement, storeScansOnce].map((recover) =>
      recover().catch(reportError),
    ),
  );
