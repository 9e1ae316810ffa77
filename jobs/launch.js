import { claimStorage } from '../services/storageClaim';
import { codes } from '../stores/codes';
import { documents, folders } from '../stores/library';
import { premium } from '../stores/premium';
import { settings } from '../stores/settings';
import { recoverDocuments } from './documents/recoverDocuments';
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

/** Repairs that can be slow or need the PDF renderer, and so wait until the screens are up. */
export const recoverAfterLaunch = () =>
  Promise.all([recoverDocuments, recoverRecordings].map((recover) => recover().catch(reportError)));
