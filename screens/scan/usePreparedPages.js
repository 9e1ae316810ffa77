import { useIsFocused } from 'expo-router';
import { useBackgroundWork } from '../../hooks/useBackgroundWork';
import { useHoldsReading } from '../../hooks/useHoldsReading';
import { preparePages } from '../../jobs/scan/preparePages';
import { lookOf } from '../../lib/pages/savedPicture';

/** Does Save's heavy work ahead of time, except while `paused`. */
export function usePreparedPages(pages, paused) {
  useHoldsReading();
  // Moving or turning a page needs no new picture.
  const looks = [...new Set(pages.map(lookOf))].sort().join();
  useBackgroundWork(useIsFocused() && !paused && looks, (signal) => preparePages(pages, signal));
}
