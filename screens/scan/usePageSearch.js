import { useIsFocused } from 'expo-router';
import { useBackgroundWork } from '../../hooks/useBackgroundWork';
import { reportError } from '../../jobs/reportError';
import { searchPhoto } from '../../jobs/scan/searchPhoto';

/** Looks for pages in a draft's photos, one at a time, except while `paused`. True until all are done. */
export function usePageSearch(draft, paused) {
  const next = draft?.pages.find((page) => page.awaitsSearch);
  const search = (signal) => searchPhoto(draft.id, next, signal).catch(reportError);
  useBackgroundWork(useIsFocused() && !paused && next?.id, search);
  return Boolean(next);
}
