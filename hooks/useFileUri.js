import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useState } from 'react';
import { uriOf } from '../services/files';

// Making a preview is heavy, and those scrolled out of view before their turn are skipped.
const inTurn = pLimit(3);

/**
 * `{ uri }` or `{ error }` of the file that `locate` finds or makes, asked again whenever `key` changes.
 * Meanwhile the last one stays, if it has the same `look`.
 */
export function useFileUri(key, locate, look = key) {
  const [found, setFound] = useState({});
  const locateNow = useEffectEvent(locate);

  useEffect(() => {
    let isWanted = true;
    inTurn(async () => isWanted && uriOf(await locateNow())).then(
      (uri) => isWanted && setFound({ look, uri }),
      (error) => isWanted && setFound({ look, error }),
    );
    return () => {
      isWanted = false;
    };
  }, [key, look]);

  return found.look === look ? found : {};
}
