import { useEffect, useState } from 'react';
import { estimateDocument } from '../../jobs/compression/estimateDocument';

/**
 * `{ levels, settled, error }` for the Document, with the switches as they are. Finished estimates are kept,
 * so switching back costs nothing. While `paused`, the phone is left to the compression itself.
 */
export function useEstimates(document, { bilevel, keepText }, { open, paused }) {
  const [known, setKnown] = useState({});
  const key = `${document.fileUri} ${bilevel} ${keepText}`;
  const estimates = known[key] ?? {};
  const isWanted = !paused && !estimates.settled && !estimates.error;

  useEffect(() => {
    if (!isWanted) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const note = (value) => !signal.aborted && setKnown((before) => ({ ...before, [key]: value }));
    const onEstimate = (levels) => note({ levels });
    estimateDocument(document, { bilevel, keepText }, { open, signal, onEstimate }).then(
      (levels) => note({ levels, settled: true }),
      (error) => note({ error }),
    );
    return () => controller.abort();
  }, [document, bilevel, keepText, open, key, isWanted]);

  return estimates;
}
