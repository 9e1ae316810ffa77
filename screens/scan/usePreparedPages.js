import { useEffect, useEffectEvent } from 'react';
import { preparePages } from '../../jobs/scan/preparePages';

/** Does Save's heavy work ahead of time, except while `paused`. */
export function usePreparedPages(pages, paused) {
  const prepare = useEffectEvent((signal) => preparePages(pages, signal));

  // Pages are only added while it is paused, so no other edit need start it again.
  useEffect(() => {
    if (paused) return undefined;
    const controller = new AbortController();
    prepare(controller.signal);
    return () => controller.abort();
  }, [paused]);
}
