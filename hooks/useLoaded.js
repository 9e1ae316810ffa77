import { useEffect, useEffectEvent, useState } from 'react';

/**
 * What `load` resolves with, asked again whenever `key` changes, and nothing without a key. It is for extras
 * that a screen can do without: the last value stays until the next is there, and a failure gives none.
 */
export function useLoaded(key, load) {
  const [value, setValue] = useState();
  const loadNow = useEffectEvent(load);

  useEffect(() => {
    let isWanted = Boolean(key);
    const show = (loaded) => isWanted && setValue(loaded);
    if (isWanted) loadNow().then(show, () => show());
    return () => {
      isWanted = false;
    };
  }, [key]);

  return key ? value : undefined;
}
