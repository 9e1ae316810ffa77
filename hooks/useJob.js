import { useCallback, useEffect, useRef, useState } from 'react';
import { reportError } from '../jobs/reportError';
import { holdReading } from '../stores/reading';

const IDLE = { busy: false, progress: null };

/**
 * Runs one job at a time for a screen: `run(({ signal, onProgress }) => ...)`. A second `run` while
 * busy does nothing, a failure goes to `onError`, and both give undefined. Leaving cancels the job,
 * unless it `outlivesScreen`.
 */
export function useJob({ outlivesScreen } = {}) {
  const [state, setState] = useState(IDLE);
  const running = useRef(null);
  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => (outlivesScreen ? undefined : cancel), [cancel, outlivesScreen]);

  const run = useCallback(async (job, onError = reportError) => {
    if (running.current) return undefined;
    const controller = (running.current = new AbortController());
    const onProgress = (done, total) => {
      if (running.current === controller) setState({ busy: true, progress: { done, total } });
    };
    setState({ busy: true, progress: null });
    const release = holdReading();
    try {
      return await job({ signal: controller.signal, onProgress });
    } catch (error) {
      onError(error);
      return undefined;
    } finally {
      release();
      running.current = null;
      setState(IDLE);
    }
  }, []);

  return { ...state, run, cancel };
}
