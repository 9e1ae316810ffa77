import { claimStorage } from '../services/storageClaim';
import { codes } from '../stores/codes';
import { documents, folders } from '../stores/library';
import { premium } from '../stores/premium';
import { settings } from '../stores/settings';
import { recoverDocuments } from './documents/recoverDocuments';
import { refreshEntitlement } from './premium/subscription';
import { loadRecordings, recoverRecordings } from './recording/loadRecordings';
import { reportError } from './reportError';
import { loadDrafts } from './scan/loadDrafts';
import { discardScratch } from './scratch';

/** Reads every store, and finishes whatever a kill interrupted. */
export async function launch() {
  await claimStorage();
  const stores = [documents, folders, codes, settings, premium];
  await Promise.all([discardScratch(), loadRecordings(), ...stores.map((store) => store.load())]);
  await loadDrafts();
}

/** Work that can be slow or needs the PDF renderer, and so waits until the screens are up. */
export const recoverAfterLaunch = () =>
  Promise.all(
    [recoverDocuments, recoverRecordings, refreshEntitlement].map((recover) => recover().catch(reportError)),
  );
