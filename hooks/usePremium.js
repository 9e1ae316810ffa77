import { useIsFocused } from 'expo-router';
import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { actionsLeft, isEntitled, nextChangeAt } from '../lib/premium/allowance';
import { premium } from '../stores/premium';

function watchAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/**
 * Tabs stay mounted for days, so the clock is read again at midnight and at expiry. Timers stop while the
 * phone sleeps, so it is also read whenever the user comes back to the screen.
 */
function usePremiumNow(select) {
  useIsFocused();
  useSyncExternalStore(watchAppState, () => AppState.currentState);
  const [, readClock] = useReducer((count) => count + 1, 0);
  const changesAt = premium.useStore(({ entitlement }) => nextChangeAt(entitlement, new Date()).getTime());
  useEffect(() => {
    const timer = setTimeout(readClock, changesAt - Date.now());
    return () => clearTimeout(timer);
  });
  return premium.useStore((state) => select(state, new Date()));
}

export const useHasPremium = () => usePremiumNow(({ entitlement }, now) => isEntitled(entitlement, now));

/** Infinity with Premium. */
export const useActionsLeft = () => usePremiumNow(actionsLeft);
