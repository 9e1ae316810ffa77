import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { actionsLeft, isEntitled } from '../lib/premium/allowance';
import { premium } from '../stores/premium';

function watchAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Tabs stay mounted for days, so the clock is read again whenever the user comes back to the screen. */
function usePremiumNow(select) {
  useIsFocused();
  useSyncExternalStore(watchAppState, () => AppState.currentState);
  return premium.useStore((state) => select(state, new Date()));
}

export const useHasPremium = () => usePremiumNow(({ entitlement }, now) => isEntitled(entitlement, now));

/** Infinity with Premium. */
export const useActionsLeft = () => usePremiumNow(actionsLeft);
