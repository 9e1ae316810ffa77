import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { restorePurchases, subscribe } from '../jobs/premium/subscription';
import { describeError } from '../lib/errors';
import { strings } from '../locales';
import { haptics } from '../services/haptics';
import { showToast } from '../stores/overlays';
import { premium } from '../stores/premium';
import { useJob } from './useJob';

/** Subscribes or restores for a screen, which shows `problem`. `onActive` runs if Premium results. */
export function useStoreCall(onActive) {
  const { busy, run } = useJob();
  const [problem, setProblem] = useState(null);

  // A problem is old news once the user has left the screen, or the store has answered after all.
  useFocusEffect(
    useCallback(() => {
      setProblem(null);
      return premium.useStore.subscribe(
        (now, before) => now.entitlement !== before.entitlement && setProblem(null),
      );
    }, []),
  );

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
