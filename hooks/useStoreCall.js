import { useState } from 'react';
import { restorePurchases, subscribe } from '../jobs/premium/subscription';
import { describeError } from '../lib/errors';
import { strings } from '../locales';
import { haptics } from '../services/haptics';
import { showToast } from '../stores/overlays';
import { useJob } from './useJob';

/** Subscribes or restores for a screen, which shows `problem`. `onActive` runs if Premium results. */
export function useStoreCall(onActive) {
  const { busy, run } = useJob();
  const [problem, setProblem] = useState(null);

  const call = (askStore, ifInactive) =>
    run(
      async ({ signal }) => {
        setProblem(null);
        if (!(await askStore())) return setProblem(ifInactive);
        haptics.success();
        showToast({ title: strings.premium.active });
        if (!signal.aborted) onActive?.();
      },
      (error) => {
        haptics.error();
        setProblem(describeError(error));
      },
    );

  return {
    busy,
    problem,
    // Cancelling in the store's own sheet needs no message.
    subscribe: (planId) => call(() => subscribe(planId), null),
    restore: () => call(restorePurchases, strings.premium.nothingToRestore),
  };
}
