import { useIsFocused } from 'expo-router';
import { useBackgroundWork } from '../../hooks/useBackgroundWork';
import { useHoldsReading } from '../../hooks/useHoldsReading';
import { preparePages, prepareSources } from '../../jobs/scan/preparePages';
import { lookOf } from '../../lib/pages/savedPicture';

/** Does Save's heavy work ahead of time, except while `paused`. While it `isSearching`, crops may yet change. */
export function usePreparedPages(pages, { paused, isSearching }) {
  useHoldsReading();
  // Moving or turning a page needs no new picture.
  const looks = [...new Set(pages.map(lookOf))].sort().join();
  const isFree = useIsFocused() && !paused;
  useBackgroundWork(isFree && isSearching && pages.length, (signal) => prepareSources(pages, signal));
  useBackgroundWork(isFree && !isSearching && looks, (signal) => preparePages(pages, signal));
}
