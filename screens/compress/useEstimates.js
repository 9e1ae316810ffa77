import { useEffect, useState } from 'react';
import { estimateDocument } from '../../jobs/compression/estimateDocument';

/**
 * `{ sizes, settled, error }` for the Document, with the switch as it is. Finished estimates are kept, so
 * switching back costs nothing. While `paused`, the phone is left to the compression itself.
 */
export function useEstimates(document, bilevel, paused) {
  const [known, setKnown] = useState({});
  const key = `${document.fileUri} ${bilevel}`;
  const estimates = known[key] ?? {};
  const isWanted = !paused && !estimates.settled && !estimates.error;

  useEffect(() => {
    if (!isWanted) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const note = (value) => !signal.aborted && setKnown((before) => ({ ...before, [key]: value }));
    const onEstimate = (sizes, settled) => note({ sizes, settled });
    estimateDocument(document, { bilevel }, { signal, onEstimate }).catch((error) => note({ error }));
    return () => controller.abort();
  }, [document, bilevel, key, isWanted]);

  return estimates;
}
