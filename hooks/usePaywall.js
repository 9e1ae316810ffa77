import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { hasPremium } from '../jobs/premium/subscription';

/**
 * Gives `openPaywall(limit, carryOn)`. `limit` is the one that was reached ('actions' or 'transcription'),
 * if any. `carryOn` runs when the user comes back with Premium.
 */
export function usePaywall() {
  const waiting = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const carryOn = waiting.current;
      waiting.current = null;
      if (hasPremium()) carryOn?.();
    }, []),
  );

  return (limit, carryOn) => {
    waiting.current = carryOn;
    router.navigate({ pathname: '/paywall', params: limit ? { limit } : {} });
  };
}
