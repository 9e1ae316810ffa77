import { useEffect, useEffectEvent } from 'react';
import { preparePages } from '../../jobs/scan/preparePages';
import { lookOf } from '../../lib/pages/savedPicture';

/** Does Save's heavy work ahead of time, except while `paused`. */
export function usePreparedPages(pages, paused) {
  const prepare = useEffectEvent((signal) => preparePages(pages, signal));

  // Moving or turning a page needs no new picture.
  const looks = [...new Set(pages.map(lookOf))].sort().join();
  useEffect(() => {
    if (paused) return undefined;
    const controller = new AbortController();
    prepare(controller.signal);
    return () => controller.abort();
  }, [paused, looks]);
}
