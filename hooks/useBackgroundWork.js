import { useEffect, useEffectEvent } from 'react';

/** Runs `work(signal)` while `key` is truthy, and afresh whenever it changes. */
export function useBackgroundWork(key, work) {
  const start = useEffectEvent(work);
  useEffect(() => {
    if (!key) return undefined;
    const controller = new AbortController();
    start(controller.signal);
    return () => controller.abort();
  }, [key]);
}
