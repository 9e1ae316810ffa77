import { router, usePathname } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { reportImport } from '../../jobs/importing/reportImport';
import { reportError } from '../../jobs/reportError';
import { proposeCrops } from '../../jobs/scan/cropPages';
import { startEditing } from '../../jobs/scan/draftFromDocument';
import { findPhotographedPages } from '../../jobs/scan/findPhotographedPages';
import { strings } from '../../locales';
import { showToast } from '../../stores/overlays';

const { importing } = strings.scan;

async function straighten(document) {
  const { id } = await startEditing(document);
  await proposeCrops(id);
  router.push(`/scan/${id}`);
}

async function offerToStraighten(documents, signal) {
  const document = await findPhotographedPages(documents, signal);
  if (!document) return;
  const action = { label: importing.straighten, onPress: () => straighten(document).catch(reportError) };
  showToast({ title: importing.done(documents.length), detail: importing.pagesSeen, action });
}

/**
 * `report` is `reportImport`, whose notice gains an offer if the pictures turn out to show pages. Looking
 * for them ends with `stopLooking`, or when the user moves to another screen.
 */
export function useImportNotice() {
  const search = useRef(null);
  const stopLooking = useCallback(() => search.current?.abort(), []);
  const pathname = usePathname();
  useEffect(() => stopLooking, [pathname, stopLooking]);

  const report = useCallback((outcome, action) => {
    reportImport(outcome, action);
    search.current?.abort();
    search.current = new AbortController();
    offerToStraighten(outcome.documents, search.current.signal);
  }, []);
  return { report, stopLooking };
}
